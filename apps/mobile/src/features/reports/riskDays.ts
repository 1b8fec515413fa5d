import {
  eachDayOfInterval,
  eachMonthOfInterval,
  endOfMonth,
  endOfWeek,
  format,
  isSameMonth,
  parseISO,
  startOfWeek,
} from 'date-fns';

import type { EntityRecords } from '../../api/types';
import type { DisplayLevel } from '../../components/LevelBars';
import { formatIsoDate } from '../../formatting/dates';
import type { Disease } from '../../formatting/diseases';
import type { DateRange } from './dateRanges';

/** Highest first. Unknown outranks Low, so a day with missing data is never shown green. */
const LEVEL_PRECEDENCE: readonly DisplayLevel[] = ['high', 'medium', 'unknown', 'low'];
const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

export const REPORT_LEVELS: readonly DisplayLevel[] = ['high', 'medium', 'low', 'unknown'];
export const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** Maps each ISO date of a range to its level. */
export type RiskDays = ReadonlyMap<string, DisplayLevel>;

export interface CalendarDay {
  dayOfMonth: number;
  /** Undefined outside the report's range. */
  level: DisplayLevel | undefined;
}

export interface CalendarMonth {
  title: string;
  /** Monday to Sunday. Null pads the first and the last week. */
  weeks: (CalendarDay | null)[][];
}

/** Gives each local day the highest level of any of `diseases` on any summarised unit. */
export function computeRiskDays(
  summaries: Iterable<EntityRecords['riskSummary']>,
  diseases: readonly Disease[],
  range: DateRange,
): RiskDays {
  const levelsByDate = new Map<string, Set<DisplayLevel>>();
  for (const summary of summaries) {
    for (const day of summary.days) {
      const levels = levelsByDate.get(day.date) ?? new Set();
      for (const { disease, level } of day.diseases) {
        if (diseases.includes(disease)) levels.add(level ?? 'unknown');
      }
      levelsByDate.set(day.date, levels);
    }
  }
  const dates = eachDayOfInterval({ start: parseISO(range.from), end: parseISO(range.to) }).map(
    formatIsoDate,
  );
  return new Map(
    dates.map((date) => [
      date,
      LEVEL_PRECEDENCE.find((level) => levelsByDate.get(date)?.has(level)) ?? 'unknown',
    ]),
  );
}

export function countRiskDays(riskDays: RiskDays, level: DisplayLevel): number {
  return [...riskDays.values()].filter((dayLevel) => dayLevel === level).length;
}

export function buildCalendarMonths(riskDays: RiskDays, range: DateRange): CalendarMonth[] {
  return eachMonthOfInterval({ start: parseISO(range.from), end: parseISO(range.to) }).map((month) => {
    const days = eachDayOfInterval({
      start: startOfWeek(month, WEEK_OPTIONS),
      end: endOfWeek(endOfMonth(month), WEEK_OPTIONS),
    }).map((day) =>
      isSameMonth(day, month) ? { dayOfMonth: day.getDate(), level: riskDays.get(formatIsoDate(day)) } : null,
    );
    const weeks = Array.from({ length: days.length / 7 }, (_, index) => days.slice(index * 7, index * 7 + 7));
    return { title: format(month, 'MMMM yyyy'), weeks };
  });
}
