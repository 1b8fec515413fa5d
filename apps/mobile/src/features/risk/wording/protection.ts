import { differenceInHours } from 'date-fns';

import type { Tone } from '../../../constants/colors';
import type { Formatters } from '../../../formatting/createFormatters';
import { formatAge, formatDuration, parseDate } from '../../../formatting/dates';
import { getDiseaseName } from '../../../formatting/diseases';
import { formatNumber, formatPercent } from '../../../formatting/numbers';
import { formatCount } from '../../../formatting/text';
import { formatEndPhrase, type WordingContext } from '../../../formatting/timePhrases';
import type { ProtectionLimit, ProtectionStatus } from '../types';

interface ProtectionText {
  tone: Tone;
  title: string;
  message: string;
}

const FIRST_LIMIT_MESSAGES: Record<ProtectionLimit, string> = {
  time: 'The spray should last its full period.',
  rain: 'The forecast rain will wash the spray off first.',
  growth: 'New leaves will outgrow the spray first.',
  area: 'Part of the unit is unsprayed.',
};

/** "washed off by 32 mm": why a spray no longer works inside its protection days. */
export function describePassedLimit(status: ProtectionStatus, formatters: Formatters): string {
  switch (status.window?.limit) {
    case 'rain':
      return `washed off by ${formatters.formatRain(status.rainSinceMm ?? 0)}`;
    case 'growth':
      return `outgrown by ${formatCount(Math.round(status.newLeaves ?? 0), 'new leaf', 'new leaves')}`;
    default:
      return `on only ${formatPercent(status.coveredAreaPct ?? 0)} of the area`;
  }
}

export function describeProtection(status: ProtectionStatus, context: WordingContext): ProtectionText {
  const { window: protectionWindow, state, disease } = status;
  if (!protectionWindow) {
    const message = `No treatment logged this season acts on ${getDiseaseName(disease)}.`;
    return { tone: 'unknown', title: 'Not protected', message };
  }
  if (state === 'compromised') {
    const title = `Protected, but ${describePassedLimit(status, context.formatters)}`;
    return { tone: 'medium', title, message: 'The advice counts the vines as unprotected.' };
  }
  // The end may have passed since the server computed an effective state.
  if (parseDate(protectionWindow.endsAt) <= context.now) {
    const message = `The last spray stopped working ${formatAge(protectionWindow.endsAt, context.now)}.`;
    return { tone: 'unknown', title: 'Not protected', message };
  }
  const title = `Protected until ${formatEndPhrase(protectionWindow.endsAt, context)}`;
  return { tone: 'info', title, message: FIRST_LIMIT_MESSAGES[protectionWindow.limit] };
}

export interface ProtectionReserve {
  label: string;
  remainingText: string;
  remainingPct: number;
}

/** What is left of each limit that applies to the last spray. */
export function listProtectionReserves(
  status: ProtectionStatus,
  { formatters, now }: WordingContext,
): ProtectionReserve[] {
  const { window: protectionWindow, rainLeftMm, rainLimitMm, newLeavesLeft, newLeafLimit } = status;
  if (!protectionWindow) return [];
  const nominalEnd = parseDate(protectionWindow.nominalEndsAt);
  const hoursLeft = differenceInHours(nominalEnd, now, { roundingMethod: 'ceil' });
  if (hoursLeft <= 0) return [];

  const reserves = [
    {
      label: 'Time',
      remainingText: `${formatDuration(hoursLeft)} left`,
      remainingPct: (100 * hoursLeft) / differenceInHours(nominalEnd, parseDate(protectionWindow.startsAt)),
    },
  ];
  if (rainLeftMm !== null && rainLimitMm) {
    reserves.push({
      label: 'Rain',
      remainingText: `${formatters.formatRain(rainLeftMm)} of ${formatters.formatRain(rainLimitMm)} left`,
      remainingPct: (100 * rainLeftMm) / rainLimitMm,
    });
  }
  if (newLeavesLeft !== null && newLeafLimit) {
    reserves.push({
      label: 'Growth',
      remainingText: `${formatNumber(newLeavesLeft, 1)} of ${formatNumber(newLeafLimit, 1)} new leaves left`,
      remainingPct: (100 * newLeavesLeft) / newLeafLimit,
    });
  }
  return reserves;
}
