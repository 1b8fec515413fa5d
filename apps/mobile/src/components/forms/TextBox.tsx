import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { COLORS } from '../../constants/colors';
import { TEXT_STYLES } from '../../constants/fonts';
import { SPACING } from '../../constants/spacing';
import { AppText } from '../AppText';
import { inputStyles } from './inputStyles';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  prefix?: ReactNode;
  /** A string, such as a unit symbol, is drawn as a caption. */
  suffix?: ReactNode;
  isInvalid?: boolean;
}

export function TextBox({
  prefix,
  suffix,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputStyles.box, isFocused && inputStyles.focused, isInvalid && inputStyles.invalid]}>
      {prefix}
      <TextInput
        placeholderTextColor={COLORS.placeholder}
        cursorColor={COLORS.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {typeof suffix === 'string' ? <AppText variant="caption">{suffix}</AppText> : suffix}
    </View>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it displaces the text of a single-line input on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TEXT_STYLES.input.fontFamily,
    fontSize: TEXT_STYLES.input.fontSize,
    color: COLORS.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
