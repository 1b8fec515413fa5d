import { describeBbchStage } from '../../../constants/growthStages';
import { formatDuration } from '../../../formatting/dates';
import { capitalizeFirstLetter } from '../../../formatting/text';
import type { WordingContext } from '../../../formatting/timePhrases';
import type { InfectionEvent } from '../types';
import { RAIN_SUBSTITUTED_NOTE, WETNESS_ESTIMATED_NOTE } from './wetPeriod';

const SPORE_SOURCES: Record<InfectionEvent['paths'][number], string> = {
  rain_splash: 'The soil (primary)',
  oospore_cohort: 'The soil (primary)',
  secondary: 'Earlier oil spots (secondary)',
  ascospore: 'The bark (primary)',
  wetness: 'Old berries and debris',
};

export function listInfectionFacts(
  event: InfectionEvent,
  { formatters, now }: WordingContext,
): { label: string; value: string }[] {
  return [
    { label: 'Strength', value: capitalizeFirstLetter(event.strength) },
    { label: 'Spores from', value: [...new Set(event.paths.map((path) => SPORE_SOURCES[path]))].join('\n') },
    { label: 'Wet from', value: formatters.formatDayTime(event.startedAt, now) },
    {
      label: 'Wet for',
      value: `${formatDuration(event.wetHours)} at ${formatters.formatTemperature(event.meanTempC)}`,
    },
    { label: 'Rain', value: formatters.formatRain(event.rainMm) },
    { label: 'Growth stage', value: describeBbchStage(event.bbchStage) },
  ];
}

export function listInfectionCaveats({ wetnessEstimated, rainSubstituted }: InfectionEvent): string[] {
  return [
    ...(wetnessEstimated ? [WETNESS_ESTIMATED_NOTE] : []),
    ...(rainSubstituted ? [RAIN_SUBSTITUTED_NOTE] : []),
  ];
}
