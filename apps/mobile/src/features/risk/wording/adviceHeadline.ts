import { isSameDay } from 'date-fns';

import { parseDate } from '../../../formatting/dates';
import { formatClockPhrase, formatEndPhrase, type WordingContext } from '../../../formatting/timePhrases';
import { SYMPTOM_TERMS } from '../../infections/wording/symptomTerms';
import type { SprayAdvice } from '../types';

function parseFutureTime(time: string | null | undefined, now: Date): Date | null {
  return time && parseDate(time) > now ? parseDate(time) : null;
}

/**
 * Returns the time by which to spray: the end of a preventive spray's window, or else the deadline.
 * Null if the advice has neither, or both have passed since it was computed.
 */
export function findSprayByTime(advice: SprayAdvice, now: Date): Date | null {
  const windowEnd = advice.state === 'spray_preventive' ? advice.bestWindow?.endsAt : null;
  return parseFutureTime(windowEnd, now) ?? parseFutureTime(advice.deadline, now);
}

function formatSprayHeadline(advice: SprayAdvice, context: WordingContext, namesToday: boolean): string {
  const { formatters, now } = context;
  const sprayByTime = findSprayByTime(advice, now);
  if (!sprayByTime) return advice.deadline ? 'Spray deadline has passed' : 'Spray as soon as you can';
  if (advice.state === 'spray_curative')
    return `Curative spray by ${formatClockPhrase(sprayByTime, context)}`;
  const clockTime = formatters.formatTime(sprayByTime);
  return isSameDay(sprayByTime, now) && !namesToday
    ? `Spray before ${clockTime}`
    : `Spray ${formatters.formatDayName(sprayByTime, now)} before ${clockTime}`;
}

function formatScoutingHeadline({ diseases, reEntryUntil }: SprayAdvice, context: WordingContext): string {
  const [disease] = diseases;
  const subject = disease && diseases.length === 1 ? SYMPTOM_TERMS[disease].name : 'symptoms';
  const reEntryEnd = parseFutureTime(reEntryUntil, context.now);
  return `Check for ${subject} ${reEntryEnd ? `after ${formatClockPhrase(reEntryEnd, context)}` : 'today'}`;
}

function formatProtectedHeadline(advice: SprayAdvice, context: WordingContext): string {
  const protectionEnd = parseFutureTime(advice.protectedUntil, context.now);
  return protectionEnd
    ? `Protected until ${formatEndPhrase(protectionEnd, context)}`
    : 'Protection has run out';
}

/** The answer to "must I spray, and by when?" */
export function formatAdviceHeadline(advice: SprayAdvice, context: WordingContext): string {
  switch (advice.state) {
    case 'dormant':
      return 'Vines are dormant';
    case 'spray_preventive':
    case 'spray_curative':
      return formatSprayHeadline(advice, context, false);
    case 'scouting_due':
      return formatScoutingHeadline(advice, context);
    case 'insufficient_data':
      return advice.missingData.includes('past_weather')
        ? 'Weather data is missing'
        : 'The forecast is missing';
    case 'protected':
      return formatProtectedHeadline(advice, context);
    case 'monitor':
      return 'No spray for now';
    case 'no_action':
      return 'No spray needed';
  }
}

/** "tomorrow", "on Friday", "at 15:00" */
export function formatReviewPhrase(
  { lookAgainAt }: SprayAdvice,
  { formatters, now }: WordingContext,
): string {
  const reviewTime = parseFutureTime(lookAgainAt, now);
  if (!reviewTime) return 'today';
  return isSameDay(reviewTime, now)
    ? `at ${formatters.formatTime(reviewTime)}`
    : formatters.formatDayPhrase(reviewTime, now);
}

/** The headline for a unit row, which has no card around it to supply the day. */
export function formatAdviceLine(advice: SprayAdvice, context: WordingContext): string {
  if (advice.state === 'spray_preventive') return formatSprayHeadline(advice, context, true);
  if (advice.state === 'monitor') return `No spray yet, look again ${formatReviewPhrase(advice, context)}`;
  return formatAdviceHeadline(advice, context);
}
