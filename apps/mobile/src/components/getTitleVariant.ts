import type { TextVariant } from '../constants/fonts';

const MAX_HEADER_LENGTH = 20;
const MAX_TITLE_LENGTH = 36;

/** Selects a smaller style for a longer title, since titles contain names that users chose. */
export function getTitleVariant(title: string): TextVariant {
  if (title.length <= MAX_HEADER_LENGTH) return 'header';
  return title.length <= MAX_TITLE_LENGTH ? 'title' : 'heading';
}
