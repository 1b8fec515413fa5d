const MAX_STEM_LENGTH = 60;

/** Keeps letters, digits and the extension, so that a name typed by a user cannot form a path. */
export function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const words = fileName.slice(0, extensionIndex).match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['RowRose'];
  const stem = Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('');
  return stem + fileName.slice(extensionIndex);
}
