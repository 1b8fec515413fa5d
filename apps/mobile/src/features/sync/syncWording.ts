import { formatAge } from '../../formatting/dates';
import { formatCount } from '../../formatting/text';

export function describeLastSync(lastSyncedAt: string | null, now: Date): string {
  return lastSyncedAt === null ? 'Not updated yet' : `Last updated ${formatAge(lastSyncedAt, now)}`;
}

export function describePendingCount(pendingCount: number): string | null {
  return pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting` : null;
}

export function describeRejectionCount(rejectionCount: number): string | null {
  return rejectionCount > 0 ? `${formatCount(rejectionCount, 'change')} not saved` : null;
}
