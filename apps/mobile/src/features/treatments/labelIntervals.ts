import { addDays, addHours, max } from 'date-fns';

import type { Treatment } from '../../api/types';

/** The nominal end. Rain and growth can end effective protection sooner. */
export function getProtectionEnd({
  appliedAt,
  protectionDays,
}: Pick<Treatment, 'appliedAt' | 'protectionDays'>): Date {
  return addHours(appliedAt, protectionDays * 24);
}

export function getReEntryTime({
  appliedAt,
  reEntryHours,
}: Pick<Treatment, 'appliedAt' | 'reEntryHours'>): Date | null {
  return reEntryHours === null ? null : addHours(appliedAt, reEntryHours);
}

/** Returns the end of the last pre-harvest interval, or null if no treatment records one. */
export function getEarliestHarvestDate(
  treatments: readonly Pick<Treatment, 'appliedAt' | 'preHarvestDays'>[],
): Date | null {
  const intervalEnds = treatments.flatMap(({ appliedAt, preHarvestDays }) =>
    preHarvestDays === null ? [] : addDays(appliedAt, preHarvestDays),
  );
  return intervalEnds.length > 0 ? max(intervalEnds) : null;
}
