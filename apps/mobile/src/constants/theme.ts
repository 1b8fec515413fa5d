import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLORS, TONES } from './colors';
import { FONTS } from './fonts';

const baseFonts = configureFonts({
  config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export const PAPER_THEME: MD3Theme = {
  ...MD3LightTheme,
  fonts: { ...baseFonts, labelLarge: { ...baseFonts.labelLarge, fontFamily: FONTS.extraBold } },
  colors: {
    ...MD3LightTheme.colors,
    primary: COLORS.primary,
    onPrimary: COLORS.onPrimary,
    primaryContainer: TONES.low.fill,
    onPrimaryContainer: COLORS.primary,
    secondary: COLORS.primaryMuted,
    secondaryContainer: COLORS.track,
    onSecondaryContainer: COLORS.primary,
    background: COLORS.background,
    onBackground: COLORS.text,
    surface: COLORS.surface,
    onSurface: COLORS.text,
    surfaceVariant: COLORS.track,
    onSurfaceVariant: COLORS.textSecondary,
    outline: COLORS.inputBorder,
    outlineVariant: COLORS.track,
    error: COLORS.danger,
    backdrop: COLORS.backdrop,
    inverseSurface: COLORS.text,
    inverseOnSurface: COLORS.background,
    inversePrimary: TONES.low.border,
    elevation: {
      level0: 'transparent',
      level1: COLORS.surface,
      level2: COLORS.surface,
      level3: COLORS.surface,
      level4: COLORS.surface,
      level5: COLORS.surface,
    },
  },
};
