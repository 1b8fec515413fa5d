import { isSameDay } from 'date-fns';

import { parseDate } from '../../../formatting/dates';
import { formatDiseaseList } from '../../../formatting/diseases';
import { joinSentences } from '../../../formatting/text';
import { formatClockPhrase, type WordingContext } from '../../../formatting/timePhrases';
import type { AdviceReason, SprayAdvice } from '../types';
import { formatReviewPhrase } from './adviceHeadline';
import { describeAdviceReason } from './adviceReasons';

type ReasonCode = AdviceReason['code'];

/** These are worded under the summary. */
const NOTE_CODES: readonly ReasonCode[] = [
  'infection_in_progress',
  'infection_curable',
  'curative_fallback',
  'rain_substituted',
];
/** These are worded by another part of the card, or only on the explanation screen. */
const OMITTED_CODES: readonly ReasonCode[] = ['no_spray_window', 're_entry_running', 'wetness_estimated'];

const PRODUCT_CLASS_NAMES: Record<NonNullable<SprayAdvice['productClass']>, string> = {
  protectant: 'a preventive product',
  rainfast: 'a rainfast product (penetrant or systemic)',
  curative: 'a curative product',
};

function isProtectionReason({ code }: AdviceReason): boolean {
  return code.startsWith('protection_');
}

/** The main reason and the one that best supports it. */
export function formatAdviceSummary(advice: SprayAdvice, context: WordingContext): string {
  const [mainReason, ...otherReasons] = advice.reasons;
  if (!mainReason) return '';
  const supportingReason = otherReasons.find(
    (reason) =>
      !NOTE_CODES.includes(reason.code) &&
      !OMITTED_CODES.includes(reason.code) &&
      !(isProtectionReason(mainReason) && isProtectionReason(reason)),
  );
  return joinSentences([
    describeAdviceReason(mainReason, context),
    supportingReason && describeAdviceReason(supportingReason, context),
    advice.state === 'monitor' && `Look again ${formatReviewPhrase(advice, context)}.`,
    advice.state === 'insufficient_data' &&
      'An infection could go unnoticed, so judge by the weather you see.',
  ]);
}

export function describeReEntryInterval(
  { reEntryUntil }: SprayAdvice,
  context: WordingContext,
): string | null {
  if (!reEntryUntil || parseDate(reEntryUntil) <= context.now) return null;
  return `Stay out of the vines until ${formatClockPhrase(reEntryUntil, context)} (re-entry interval).`;
}

/** What else the grower must know before acting. */
export function listAdviceNotes(advice: SprayAdvice, context: WordingContext): string[] {
  const notes = advice.reasons
    .slice(1)
    .filter((reason) => NOTE_CODES.includes(reason.code))
    .map((reason) => describeAdviceReason(reason, context));
  const reEntryWarning = describeReEntryInterval(advice, context);
  if (reEntryWarning) notes.push(reEntryWarning);
  if (advice.state !== 'insufficient_data' && advice.missingData.length > 0) {
    notes.push('Some weather data is missing, so the risk may be higher than shown.');
  }
  return notes;
}

/** Names the diseases that the advice covers and, for a spray, the class of product. */
export function formatAdviceScope({ diseases, productClass }: SprayAdvice): string {
  const diseaseList = formatDiseaseList(diseases);
  return productClass
    ? `Use ${PRODUCT_CLASS_NAMES[productClass]} against ${diseaseList}.`
    : `Advice for ${diseaseList}`;
}

export interface SprayWindowText {
  isAvailable: boolean;
  title: string;
  detail: string;
}

export function describeSprayWindow(
  { bestWindow }: SprayAdvice,
  { formatters, now }: WordingContext,
): SprayWindowText {
  if (!bestWindow) {
    return {
      isAvailable: false,
      title: 'No hour is fit for spraying in time',
      detail: 'use any dry, calm break',
    };
  }
  if (parseDate(bestWindow.endsAt) <= now) {
    return { isAvailable: false, title: 'The best window has passed', detail: 'use the next dry, calm hour' };
  }
  const start = parseDate(bestWindow.startsAt);
  const day = isSameDay(start, now) ? '' : `${formatters.formatDayName(start, now)} `;
  const { maxWindSpeedKmh } = bestWindow;
  return {
    isAvailable: true,
    title:
      start <= now
        ? `Best window now, until ${formatters.formatTime(bestWindow.endsAt)}`
        : `Best window ${day}${formatters.formatTimeRange(start, bestWindow.endsAt)}`,
    detail: `dry, wind ${maxWindSpeedKmh === null ? 'unknown' : formatters.formatWindSpeed(maxWindSpeedKmh)}`,
  };
}
