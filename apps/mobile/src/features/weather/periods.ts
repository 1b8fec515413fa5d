import { addDays, startOfDay, subHours } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';

import { HOURS_PER_DAY } from '../../formatting/dates';
import type { UnitHour } from '../../storage/weatherHours';

export const PERIODS = {
  day: { label: 'Day', title: 'Last 24 hours', dayCount: 1 },
  week: { label: 'Week', title: 'Last 7 days', dayCount: 7 },
  month: { label: 'Month', title: 'Last 30 days', dayCount: 30 },
} as const;

export type PeriodName = keyof typeof PERIODS;

export const PERIOD_OPTIONS = (['day', 'week', 'month'] as const).map((value) => ({
  value,
  label: PERIODS[value].label,
}));

/** The period holds the hours that end after `start`, up to `end`. */
export interface Period {
  name: PeriodName;
  start: Date;
  /** End of the running hour. */
  end: Date;
  /** End of the running day, for charts of daily values. */
  dayEnd: Date;
}

export function getPeriod(name: PeriodName, now: Date): Period {
  const end = new Date(Math.ceil(now.getTime() / millisecondsInHour) * millisecondsInHour);
  const dayEnd = addDays(startOfDay(now), 1);
  const start = name === 'day' ? subHours(end, HOURS_PER_DAY) : addDays(dayEnd, -PERIODS[name].dayCount);
  return { name, start, end, dayEnd };
}

/** Counts the period's completed hours that are absent from `periodHours`. */
export function countMissingHours(period: Period, periodHours: readonly UnitHour[], now: Date): number {
  const countEpochHours = (time: Date): number => Math.floor(time.getTime() / millisecondsInHour);
  const completedHours = periodHours.filter((hour) => Date.parse(hour.time) <= now.getTime());
  return countEpochHours(now) - countEpochHours(period.start) - completedHours.length;
}
