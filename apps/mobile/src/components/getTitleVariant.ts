import type { TextVariant } from '../constants/fonts';

const MAX_HEADER_LENGTH = 20;
const MAX_TITLE_LENGTH = 36;

/** Selects a smaller style for a longer title, since titles contain names that users chose. */
export function getTitleVariant(title: string, maxHeaderLength = MAX_HEADER_LENGTH): TextVariant {
  if (title.length <= maxHeaderLength) return 'header';
  return title.length <= MAX_TITLE_LENGTH ? 'title' : 'heading';
}
