import { endOfDay, subDays } from 'date-fns';

import { formatIsoDate, getEpochMs, parseDate, type DateInput } from '../../formatting/dates';
import { getSeasonStart } from '../treatments/getSeasonStart';

/** Inclusive ISO dates. */
export interface DateRange {
  from: string;
  to: string;
}

export const RANGE_PRESETS = [
  { value: 'thisSeason', label: 'This season' },
  { value: 'last30Days', label: 'Last 30 days' },
  { value: 'last7Days', label: 'Last 7 days' },
  { value: 'lastSeason', label: 'Last season' },
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number]['value'];

/** Accepts the two dates in either order. */
export function createDateRange(first: Date, second: Date): DateRange {
  const [from, to] = first <= second ? [first, second] : [second, first];
  return { from: formatIsoDate(from), to: formatIsoDate(to) };
}

export function getPresetRange(preset: RangePreset, now: Date, latitude: number): DateRange {
  const seasonStart = getSeasonStart(now, latitude);
  const lastSeasonEnd = subDays(seasonStart, 1);
  switch (preset) {
    case 'thisSeason':
      return createDateRange(seasonStart, now);
    case 'last30Days':
      return createDateRange(subDays(now, 29), now);
    case 'last7Days':
      return createDateRange(subDays(now, 6), now);
    case 'lastSeason':
      return createDateRange(getSeasonStart(lastSeasonEnd, latitude), lastSeasonEnd);
  }
}

export function createRangePredicate({ from, to }: DateRange): (time: DateInput) => boolean {
  const firstMs = getEpochMs(from);
  const lastMs = endOfDay(parseDate(to)).getTime();
  return (time) => {
    const epochMs = getEpochMs(time);
    return epochMs >= firstMs && epochMs <= lastMs;
  };
}
