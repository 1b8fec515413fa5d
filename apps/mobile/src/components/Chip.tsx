import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../constants/colors';
import { LAYOUT } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const selectionState = role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      {...selectionState}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon}
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'primary'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: LAYOUT.touchTarget,
    minWidth: LAYOUT.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
  // A scrolling row sets no width limit, so a long label would be wider than the screen.
  label: { flexShrink: 1, maxWidth: 252 },
});
