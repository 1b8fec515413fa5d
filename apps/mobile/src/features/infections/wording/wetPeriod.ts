import type { Formatters } from '../../../formatting/createFormatters';
import { formatDuration } from '../../../formatting/dates';

/** Below this total, a wet period is worded as dew or damp air. */
const MIN_NAMED_RAIN_MM = 1;

interface WetPeriodTotals {
  rainMm: number;
  wetHours: number;
  meanTempC: number;
}

/** "14 mm of rain" or "a long damp spell" */
export function describeWetnessCause(rainMm: number | null, formatters: Formatters): string {
  return rainMm !== null && rainMm >= MIN_NAMED_RAIN_MM
    ? `${formatters.formatRain(rainMm)} of rain`
    : 'a long damp spell';
}

/** "18 mm of rain, leaves wet 11 h at 18 °C" */
export function describeWetPeriod(
  { rainMm, wetHours, meanTempC }: WetPeriodTotals,
  formatters: Formatters,
): string {
  const rain = rainMm > 0 ? `${formatters.formatRain(rainMm)} of rain` : 'No rain';
  return `${rain}, leaves wet ${formatDuration(wetHours)} at ${formatters.formatTemperature(meanTempC)}`;
}

export const WETNESS_ESTIMATED_NOTE = 'Leaf wetness is estimated from humidity and rain, not measured.';
export const RAIN_SUBSTITUTED_NOTE = 'The rain gauge may be blocked, so the forecast’s rain is used.';
