import type { Formatters } from '../../../formatting/createFormatters';
import { formatPercent } from '../../../formatting/numbers';
import { formatCount } from '../../../formatting/text';
import type { SymptomForecast } from '../types';

type SymptomReason = SymptomForecast['reasons'][number];

const RAISING_CODES: readonly SymptomReason['code'][] = [
  'rainy_weather',
  'infection_days',
  'mild_temperature',
  'symptoms_on_farm',
];

export function raisesSymptomChance({ code }: SymptomReason): boolean {
  return RAISING_CODES.includes(code);
}

export function describeSymptomChance({ probability }: SymptomForecast): string {
  const chance = probability < 0.01 ? 'Under 1%' : formatPercent(probability * 100);
  return `${chance} chance of finding the first oil spots of downy mildew within a week.`;
}

export function describeSymptomReason(
  { code, value, windowDays }: SymptomReason,
  formatters: Formatters,
): string {
  const period = `the last ${formatCount(windowDays, 'day')}`;
  switch (code) {
    case 'rainy_weather':
      return `${formatters.formatRain(value)} of rain in ${period}`;
    case 'dry_weather':
      return value > 0 ? `Only ${formatters.formatRain(value)} of rain in ${period}` : `No rain in ${period}`;
    case 'infection_days':
      return `${formatCount(value, 'mild, rainy day')} in ${period}`;
    case 'mild_temperature':
      return `Mild weather, ${formatters.formatTemperature(value)} over ${period}`;
    case 'low_temperature':
      return `Cool weather, ${formatters.formatTemperature(value)} over ${period}`;
    case 'high_temperature':
      return `A long warm spell, ${formatters.formatTemperature(value)} over ${period}`;
    case 'symptoms_on_farm':
      return `${formatCount(value, 'scouting')} with symptoms on this farm in ${period}`;
    case 'clean_scoutings':
      return `${formatCount(value, 'clean scouting')} on this farm in ${period}`;
  }
}
