import { capitalizeFirstLetter } from '../../formatting/text';
import type { RejectionKind } from '../../sync/rejections';

/** "Treatment not saved" */
export function getRejectionTitle(kind: RejectionKind, subject: string): string {
  if (kind === 'photo') return 'Photo not saved';
  return `${capitalizeFirstLetter(subject)} not ${kind === 'delete' ? 'removed' : 'saved'}`;
}
