import type { Formatters } from '../../../formatting/createFormatters';
import { formatDuration } from '../../../formatting/dates';
import { getDiseaseName } from '../../../formatting/diseases';
import { formatCount } from '../../../formatting/text';
import type { RiskAssessment, RiskDriver } from '../types';

export function formatDriverLabel({ code, value }: RiskDriver, formatters: Formatters): string {
  switch (code) {
    case 'primary_infection':
      return 'Primary infection';
    case 'wet_hours':
      return `Wet for ${formatDuration(value)}`;
    case 'mild_temperature':
      return `Mild, ${formatters.formatTemperature(value)}`;
    case 'canopy_stress':
      return 'Canopy stress';
    case 'symptoms_seen':
      return 'Symptoms seen';
    case 'favourable_days':
      return value > 0 ? formatCount(value, 'warm day') : 'Earlier warm days';
    case 'flower_wetness':
      return `Flowers wet for ${formatDuration(value)}`;
    case 'bunch_wetness':
      return `Bunches wet for ${formatDuration(value)}`;
    case 'leaf_wetness':
      return `Leaves wet for ${formatDuration(value)}`;
  }
}

/** Explains an assessment that has no drivers. */
export function describeZeroScore({ disease, susceptible, enoughData }: RiskAssessment): string {
  if (!susceptible) return `The vines cannot catch ${getDiseaseName(disease)} at this stage.`;
  return enoughData
    ? `The latest weather does not favour ${getDiseaseName(disease)}.`
    : 'Too little of the recent weather is known.';
}
