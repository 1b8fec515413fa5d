import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS, TONES } from '../constants/colors';
import { TEXT_STYLES, type TextVariant } from '../constants/fonts';

export const TEXT_COLORS = {
  text: COLORS.text,
  secondary: COLORS.textSecondary,
  primary: COLORS.primary,
  onPrimary: COLORS.onPrimary,
  low: TONES.low.text,
  medium: TONES.medium.text,
  high: TONES.high.text,
  info: TONES.info.text,
  unknown: TONES.unknown.text,
} as const;

export type TextColor = keyof typeof TEXT_COLORS;

const DEFAULT_COLORS: Partial<Record<TextVariant, TextColor>> = { title: 'primary', caption: 'secondary' };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', color, align, style, ...textProps }: AppTextProps): ReactNode {
  const textColor = TEXT_COLORS[color ?? DEFAULT_COLORS[variant] ?? 'text'];
  return (
    <Text {...textProps} style={[TEXT_STYLES[variant], { color: textColor, textAlign: align }, style]} />
  );
}
