import { DefaultTheme, type Theme } from '@react-navigation/native';

import { COLORS } from '../constants/colors';

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.background },
};
