import { format, isValid, parse, parseISO } from 'date-fns';

import type { TimestampCandidates } from './types';

const UNIX_TIME_PATTERN = /^\d{10}(\d{3})?$/;
const TIME_SUFFIX_PATTERN =
  /[T\s,]+(\d{1,2})(:\d{2}(?::\d{2}(?:[.,]\d+)?)?)\s*(?:([AP])\.?M\.?)?\s*(Z|UTC|GMT)?\s*([+-]\d{2}(?::?\d{2})?)?$/i;
const TWO_DIGIT_YEAR_REFERENCE = new Date(2050, 0, 1);
const MIN_FOUR_DIGIT_YEAR = 1000;

// Separators are replaced by spaces before these formats apply.
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const DAY_FIRST_FORMATS = [...UNAMBIGUOUS_FORMATS, 'd M yy', 'd M yyyy'];
const MONTH_FIRST_FORMATS = [...UNAMBIGUOUS_FORMATS, 'M d yy', 'M d yyyy'];

type IsoDateCandidates = Record<keyof TimestampCandidates, string>;

/** Returns null if `text` is no date. A time without a zone is in the device's time zone. */
export type TimestampParser = (text: string) => TimestampCandidates | null;

function convertToIsoTime(timeMatch: RegExpExecArray | null): string {
  if (timeMatch === null) return '00:00';
  const [, hourText, minutesAndSeconds, meridiem, utcName, offset] = timeMatch;
  const afternoonHours = meridiem?.toUpperCase() === 'P' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  return `${String(hour).padStart(2, '0')}${minutesAndSeconds}${offset ?? (utcName ? 'Z' : '')}`;
}

/** Returns '' if no format fits. */
function convertToIsoDate(dateText: string, dateFormats: string[]): string {
  const spacedDateText = dateText.replace(/[-/.,\s]+/g, ' ').trim();
  const date = dateFormats
    .map((dateFormat) => parse(spacedDateText, dateFormat, TWO_DIGIT_YEAR_REFERENCE))
    .find((candidate) => isValid(candidate) && candidate.getFullYear() >= MIN_FOUR_DIGIT_YEAR);
  return date ? format(date, 'yyyy-MM-dd') : '';
}

function convertToIsoDates(dateText: string): IsoDateCandidates {
  const dayFirst = convertToIsoDate(dateText, DAY_FIRST_FORMATS);
  // Locales that separate with dots all write the day first.
  return {
    dayFirst,
    monthFirst: dateText.includes('.') ? dayFirst : convertToIsoDate(dateText, MONTH_FIRST_FORMATS),
  };
}

/** Creates a parser for one file. It caches dates, because matching formats is slow and a file has few. */
export function createTimestampParser(): TimestampParser {
  const isoDatesByText = new Map<string, IsoDateCandidates>();

  return (text) => {
    if (UNIX_TIME_PATTERN.test(text)) {
      const epochMs = Number(text.padEnd(13, '0'));
      return { dayFirst: epochMs, monthFirst: epochMs };
    }
    const timeMatch = TIME_SUFFIX_PATTERN.exec(text);
    const dateText = text.slice(0, timeMatch?.index);
    const isoDates = isoDatesByText.get(dateText) ?? convertToIsoDates(dateText);
    isoDatesByText.set(dateText, isoDates);

    const isoTime = convertToIsoTime(timeMatch);
    const dayFirst = parseISO(`${isoDates.dayFirst}T${isoTime}`).getTime();
    const monthFirst = parseISO(`${isoDates.monthFirst}T${isoTime}`).getTime();
    return Number.isNaN(dayFirst) && Number.isNaN(monthFirst) ? null : { dayFirst, monthFirst };
  };
}
