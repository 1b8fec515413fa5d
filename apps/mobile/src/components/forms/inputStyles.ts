import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/colors';
import { LAYOUT } from '../../constants/layout';
import { RADIUS, SPACING } from '../../constants/spacing';

/** The outlined box that text inputs and picker buttons share. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: LAYOUT.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.surface,
  },
  focused: { borderColor: COLORS.primary, boxShadow: `0 0 0 1px ${COLORS.primary}` },
  invalid: { borderColor: COLORS.danger, boxShadow: `0 0 0 1px ${COLORS.danger}` },
});
