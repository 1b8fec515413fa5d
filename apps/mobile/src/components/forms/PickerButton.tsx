import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { SpriteName } from '../../constants/art';
import { SPACING } from '../../constants/spacing';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { Sprite } from '../Sprite';
import { Touchable } from '../Touchable';
import { inputStyles } from './inputStyles';

interface PickerButtonProps {
  label: string;
  /** The current choice; an empty string shows `placeholder`. */
  valueText: string;
  placeholder?: string;
  sprite?: SpriteName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like a text input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder = 'Choose',
  sprite,
  isInvalid = false,
  onPress,
}: PickerButtonProps): ReactNode {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}, ${valueText || placeholder}`}
      onPress={openPicker}
      style={[inputStyles.box, isInvalid && inputStyles.invalid, styles.button]}
    >
      {sprite && <Sprite name={sprite} style={styles.sprite} />}
      <AppText variant="input" color={valueText ? 'text' : 'secondary'} style={styles.text}>
        {valueText || placeholder}
      </AppText>
      <Glyph name="menu-down" size={20} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: 0, paddingRight: SPACING.xs },
  sprite: { marginRight: SPACING.sm },
  text: { flex: 1, paddingVertical: SPACING.xxs },
});
