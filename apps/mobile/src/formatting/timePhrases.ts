import { differenceInCalendarDays, isSameDay, subHours } from 'date-fns';

import type { Formatters } from './createFormatters';
import { parseDate, type DateInput } from './dates';

/** What a function needs to word codes and metric numbers for the user. */
export interface WordingContext {
  formatters: Formatters;
  now: Date;
}

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const NIGHT_START_HOUR = 19;

/** After "before", "from" or "around": "19:00", "04:00 tomorrow", "07:00 on Friday". */
export function formatClockPhrase(time: DateInput, { formatters, now }: WordingContext): string {
  const clockTime = formatters.formatTime(time);
  return isSameDay(parseDate(time), now)
    ? clockTime
    : `${clockTime} ${formatters.formatDayPhrase(time, now)}`;
}

/** After "until": "19:00 today", "tomorrow", "Tue 15 Jun". */
export function formatEndPhrase(time: DateInput, { formatters, now }: WordingContext): string {
  const dayOffset = differenceInCalendarDays(parseDate(time), now);
  if (dayOffset === 0) return `${formatters.formatTime(time)} today`;
  return dayOffset === 1 ? 'tomorrow' : formatters.formatWeekdayDate(time, now);
}

/** An approximate time: "this afternoon", "tonight", "last night", "tomorrow", "on Friday". */
export function formatPeriodPhrase(input: DateInput, { formatters, now }: WordingContext): string {
  const time = parseDate(input);
  const hour = time.getHours();
  if (hour >= NIGHT_START_HOUR || hour < MORNING_START_HOUR) {
    // A night belongs to the day of its evening.
    const nightOffset = differenceInCalendarDays(
      subHours(time, MORNING_START_HOUR),
      subHours(now, MORNING_START_HOUR),
    );
    if (nightOffset === 0) return 'tonight';
    if (nightOffset === -1) return 'last night';
  } else if (isSameDay(time, now)) {
    return hour < AFTERNOON_START_HOUR ? 'this morning' : 'this afternoon';
  }
  return formatters.formatDayPhrase(time, now);
}
