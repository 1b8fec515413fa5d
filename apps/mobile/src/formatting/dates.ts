import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameDay,
  isSameMonth,
  isSameYear,
  parseISO,
} from 'date-fns';

import { formatNumber } from './numbers';
import type { UnitSystem } from './quantities';
import { capitalizeFirstLetter, formatCount } from './text';

/** A Date, epoch milliseconds, an ISO 8601 instant, or an ISO date (read as local midnight). */
export type DateInput = Date | number | string;

export const HOURS_PER_DAY = 24;

const DATE_PATTERNS = {
  metric: { time: 'HH:mm', hour: 'HH:mm', monthDay: 'd MMM', date: 'd MMM yyyy', weekday: 'EEE' },
  us: { time: 'h:mm\u00a0a', hour: 'h a', monthDay: 'MMM d', date: 'MMM d, yyyy', weekday: 'EEE,' },
} satisfies Record<UnitSystem, Record<string, string>>;

const ADJACENT_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** A weekday name is unambiguous up to this many days from today. */
const WEEKDAY_NAME_RANGE_DAYS = 6;
const MAX_DURATION_IN_HOURS = 48;

export function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

export function getEpochMs(input: DateInput): number {
  return parseDate(input).getTime();
}

/** The local calendar date as the API writes it: "2027-06-15". */
export function formatIsoDate(input: DateInput): string {
  return format(parseDate(input), 'yyyy-MM-dd');
}

/** "40 min", "3.5 h", "11 h", "3 days" */
export function formatDuration(hours: number): string {
  if (hours > 0 && hours < 1) return `${formatNumber(hours * 60)} min`;
  if (hours <= MAX_DURATION_IN_HOURS) return `${formatNumber(hours, hours < 10 ? 1 : 0)} h`;
  return formatCount(Math.round(hours / HOURS_PER_DAY), 'day');
}

/** "just now", "4 min ago", "2 h ago", "5 days ago". A future `input` is "just now". */
export function formatAge(input: DateInput, now: Date): string {
  const minutes = differenceInMinutes(now, parseDate(input));
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${formatNumber(minutes)} min ago`;
  if (hours < MAX_DURATION_IN_HOURS) return `${formatNumber(hours)} h ago`;
  return `${formatCount(Math.floor(hours / HOURS_PER_DAY), 'day')} ago`;
}

export interface DateFormatters {
  /** "19:00" or "7:00 PM" */
  formatTime: (input: DateInput) => string;
  /** For axis labels: "19:00" or "7 PM" */
  formatHour: (input: DateInput) => string;
  /** "16:00–19:00" */
  formatTimeRange: (start: DateInput, end: DateInput) => string;
  /** "Tue" */
  formatWeekday: (input: DateInput) => string;
  /** "15 Jun" */
  formatMonthDay: (input: DateInput) => string;
  /** "15 Jun 2027" */
  formatDate: (input: DateInput) => string;
  /** "15 Jun 2027, 19:00" */
  formatDateTime: (input: DateInput) => string;
  /** "11–12 Jun", "30 May – 2 Jun" */
  formatDateRange: (start: DateInput, end: DateInput) => string;
  /** "Tue 15 Jun", with the year if it differs from that of `now`. */
  formatWeekdayDate: (input: DateInput, now: Date) => string;
  /** A label: "Today", "Yesterday", "Tomorrow", "Tue 15 Jun". */
  formatDay: (input: DateInput, now: Date) => string;
  /** A label: "Today, 16:30", "Fri 4 Jun, 07:00". */
  formatDayTime: (input: DateInput, now: Date) => string;
  /** After a preposition: "today", "tomorrow", "Friday", "Tue 15 Jun". */
  formatDayName: (input: DateInput, now: Date) => string;
  /** As an adverb: "today", "tomorrow", "on Friday", "on Tue 15 Jun". */
  formatDayPhrase: (input: DateInput, now: Date) => string;
}

/** Times are in the device's time zone. The US system has a 12-hour clock and month-first dates. */
export function createDateFormatters(unitSystem: UnitSystem): DateFormatters {
  const patterns = DATE_PATTERNS[unitSystem];
  const createFormatter = (pattern: string) => (input: DateInput) => format(parseDate(input), pattern);
  const formatTime = createFormatter(patterns.time);
  const formatMonthDay = createFormatter(patterns.monthDay);
  const formatDate = createFormatter(patterns.date);

  function formatDateRange(startInput: DateInput, endInput: DateInput): string {
    const start = parseDate(startInput);
    const end = parseDate(endInput);
    if (isSameDay(start, end)) return formatMonthDay(start);
    if (!isSameMonth(start, end)) return `${formatMonthDay(start)} – ${formatMonthDay(end)}`;
    return unitSystem === 'us'
      ? `${formatMonthDay(start)}–${format(end, 'd')}`
      : `${format(start, 'd')}–${formatMonthDay(end)}`;
  }

  function formatWeekdayDate(input: DateInput, now: Date): string {
    const date = parseDate(input);
    const datePattern = isSameYear(date, now) ? patterns.monthDay : patterns.date;
    return format(date, `${patterns.weekday} ${datePattern}`);
  }

  function formatDay(input: DateInput, now: Date): string {
    return capitalizeFirstLetter(findAdjacentDayName(input, now) ?? formatWeekdayDate(input, now));
  }

  function formatDayName(input: DateInput, now: Date): string {
    const date = parseDate(input);
    if (Math.abs(differenceInCalendarDays(date, now)) > WEEKDAY_NAME_RANGE_DAYS) {
      return formatWeekdayDate(date, now);
    }
    return findAdjacentDayName(date, now) ?? format(date, 'EEEE');
  }

  return {
    formatTime,
    formatHour: createFormatter(patterns.hour),
    formatTimeRange: (start, end) => `${formatTime(start)}–${formatTime(end)}`,
    formatWeekday: createFormatter('EEE'),
    formatMonthDay,
    formatDate,
    formatDateTime: (input) => `${formatDate(input)}, ${formatTime(input)}`,
    formatDateRange,
    formatWeekdayDate,
    formatDay,
    formatDayTime: (input, now) => `${formatDay(input, now)}, ${formatTime(input)}`,
    formatDayName,
    formatDayPhrase: (input, now) => findAdjacentDayName(input, now) ?? `on ${formatDayName(input, now)}`,
  };
}

function findAdjacentDayName(input: DateInput, now: Date): string | undefined {
  return ADJACENT_DAY_NAMES.get(differenceInCalendarDays(parseDate(input), now));
}
