import type { TextVariant } from '../constants/fonts';

const DEFAULT_LINE_LENGTH = 20;

/** Each style serves titles that would take up to `maxLineCount` lines in the `header` style. */
const TITLE_STYLES = [
  { variant: 'header', maxLineCount: 1 },
  { variant: 'title', maxLineCount: 1.8 },
  { variant: 'heading', maxLineCount: 4 },
] as const;

/**
 * Selects a smaller style for a longer title, since titles contain names that users chose.
 * `lineLength` is the number of characters that fit one line in the `header` style.
 */
export function getTitleVariant(title: string, lineLength = DEFAULT_LINE_LENGTH): TextVariant {
  const style = TITLE_STYLES.find(({ maxLineCount }) => title.length <= maxLineCount * lineLength);
  return style?.variant ?? 'captionStrong';
}
