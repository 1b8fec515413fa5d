import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '../constants/fonts';
import { LAYOUT } from '../constants/layout';
import { SPACING } from '../constants/spacing';
import { getTitleVariant } from './getTitleVariant';

/** Mean width of a character in the `header` text style. */
const HEADER_CHARACTER_WIDTH = 13.2;

/** Returns the style of a screen's title. `reservedWidth` is taken by other elements between the gutters. */
export function useTitleVariant(title: string, reservedWidth: number): TextVariant {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const titleWidth = windowWidth - 2 * SPACING.gutter - reservedWidth;
  const characterWidth = HEADER_CHARACTER_WIDTH * Math.min(fontScale, LAYOUT.maxCompactFontScale);
  return getTitleVariant(title, titleWidth / characterWidth);
}
