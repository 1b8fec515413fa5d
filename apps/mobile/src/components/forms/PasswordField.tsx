import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { LAYOUT } from '../../constants/layout';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const toggleLabel = isRevealed ? 'Hide' : 'Show';
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...fieldProps}
      secureTextEntry={!isRevealed}
      suffix={
        <Touchable
          aria-label={toggleLabel}
          accessibilityHint={fieldProps.label}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        >
          <AppText variant="caption">{toggleLabel}</AppText>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: LAYOUT.touchTarget,
    minHeight: LAYOUT.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
