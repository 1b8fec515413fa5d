import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '../constants/colors';
import { LAYOUT } from '../constants/layout';
import { RADIUS, SPACING } from '../constants/spacing';
import { AppText, TEXT_COLORS, type TextColor } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';
import { useExclusiveAction } from './useExclusiveAction';

interface ButtonColors {
  backgroundColor: string;
  borderColor: string;
  textColor: TextColor;
}

const VARIANT_COLORS = {
  primary: { backgroundColor: COLORS.primary, borderColor: COLORS.primary, textColor: 'onPrimary' },
  secondary: { backgroundColor: COLORS.surface, borderColor: COLORS.primary, textColor: 'primary' },
  text: { backgroundColor: 'transparent', borderColor: 'transparent', textColor: 'primary' },
  danger: { backgroundColor: COLORS.danger, borderColor: COLORS.danger, textColor: 'onPrimary' },
  dangerOutline: { backgroundColor: COLORS.surface, borderColor: COLORS.danger, textColor: 'high' },
} as const satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  const backgroundColor = variant === 'text' ? 'transparent' : COLORS.disabled;
  return { backgroundColor, borderColor: backgroundColor, textColor: 'secondary' };
}

export interface ButtonAction {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
}

interface AppButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  glyph?: GlyphName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactNode {
  const { isRunning, runAction } = useExclusiveAction(onPress);
  const isBusy = isLoading || isRunning;
  const { textColor, ...containerColors } = getButtonColors(variant, isDisabled);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[styles.button, (isCompact || variant === 'text') && styles.compact, containerColors, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={TEXT_COLORS[textColor]} />}
      {!isBusy && glyph && <Glyph name={glyph} size={20} color={textColor} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: LAYOUT.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  compact: { minHeight: LAYOUT.touchTarget, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
