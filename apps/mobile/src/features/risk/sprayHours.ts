import { addHours } from 'date-fns';

import { ENGINE_THRESHOLDS } from '../../api/generated/engineThresholds';
import { parseDate } from '../../formatting/dates';
import type { SprayAdvice, SprayHourCondition } from './types';

/** A good hour is `best` inside the advised window, and `late` from the deadline. */
export type SprayHourStatus = SprayHourCondition | 'best' | 'late';

export interface SprayPeriod {
  start: Date;
  end: Date;
  status: SprayHourStatus;
}

export const SPRAY_HOUR_LABELS: Record<SprayHourStatus, string> = {
  best: 'Best window',
  good: 'Fit for spraying',
  late: 'Past the deadline',
  rain: 'Rain',
  rain_soon: `Rain within ${ENGINE_THRESHOLDS.sprayWindow.dryingHours} h`,
  dark: 'Dark',
  windy: 'Too windy',
  hot: 'Too hot',
  unknown: 'No forecast',
};

function classifyGoodHour(start: Date, end: Date, { bestWindow, deadline }: SprayAdvice): SprayHourStatus {
  if (bestWindow && start < parseDate(bestWindow.endsAt) && end > parseDate(bestWindow.startsAt))
    return 'best';
  return deadline && end > parseDate(deadline) ? 'late' : 'good';
}

/** Returns the hours of the advice's strip that have not ended. */
export function listSprayHours(advice: SprayAdvice, now: Date): SprayPeriod[] {
  const { hourStrip } = advice;
  if (!hourStrip) return [];
  return hourStrip.conditions
    .map((condition, index) => {
      const start = addHours(parseDate(hourStrip.startsAt), index);
      const end = addHours(start, 1);
      return { start, end, status: condition === 'good' ? classifyGoodHour(start, end, advice) : condition };
    })
    .filter(({ end }) => end > now);
}

/** Merges consecutive hours of one status. */
export function mergeSprayHours(hours: readonly SprayPeriod[]): SprayPeriod[] {
  const periods: SprayPeriod[] = [];
  for (const hour of hours) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.status === hour.status) lastPeriod.end = hour.end;
    else periods.push({ ...hour });
  }
  return periods;
}
