import type { SpriteName } from '../../../constants/art';
import type { Tone } from '../../../constants/colors';
import type { Formatters } from '../../../formatting/createFormatters';
import { formatPercent } from '../../../formatting/numbers';
import { capitalizeFirstLetter } from '../../../formatting/text';
import { formatClockPhrase, type WordingContext } from '../../../formatting/timePhrases';
import type { InfectionEvent, InfectionOutcome, InfectionStage } from '../types';
import { SYMPTOM_TERMS } from './symptomTerms';
import { describeWetnessCause } from './wetPeriod';

export interface InfectionStatus {
  title: string;
  detail: string;
  tone: Tone;
  sprite: SpriteName;
  /** Progress of the wetness or of the incubation. */
  progressPct?: number;
}

export const STAGE_SPRITES: Record<InfectionStage, SpriteName> = {
  forecast: 'leafForecast',
  in_progress: 'leafWet',
  incubating: 'leafIncubating',
  symptoms_due: 'leafSymptoms',
  sporulating: 'leafSporulating',
};

const OUTCOME_STATUSES: Record<InfectionOutcome, InfectionStatus> = {
  cancelled: {
    title: 'Did not happen',
    detail: 'The wet weather did not come',
    tone: 'unknown',
    sprite: 'leafHealthy',
  },
  blocked: { title: 'Blocked', detail: 'A spray protected the vines', tone: 'info', sprite: 'leafProtected' },
  cured: { title: 'Cured', detail: 'A curative spray came in time', tone: 'info', sprite: 'leafProtected' },
  confirmed: {
    title: 'Confirmed',
    detail: 'A scouting found symptoms',
    tone: 'high',
    sprite: 'leafSymptoms',
  },
  symptoms_absent: {
    title: 'No symptoms',
    detail: 'A scouting found none when they were due',
    tone: 'low',
    sprite: 'leafHealthy',
  },
  expired: {
    title: 'Not confirmed',
    detail: 'No scouting confirmed or cleared it',
    tone: 'unknown',
    sprite: 'scouting',
  },
};

export function formatSymptomDates(
  { symptomsFrom, symptomsTo }: InfectionEvent,
  formatters: Formatters,
): string | null {
  return symptomsFrom && formatters.formatDateRange(symptomsFrom, symptomsTo ?? symptomsFrom);
}

export function getSymptomLabel({ disease }: InfectionEvent): string {
  return capitalizeFirstLetter(SYMPTOM_TERMS[disease].name);
}

function describeOpenStage(event: InfectionEvent, context: WordingContext): Omit<InfectionStatus, 'sprite'> {
  const { formatters } = context;
  const urgentTone = event.actionable ? 'high' : 'medium';
  const symptomDates = formatSymptomDates(event, formatters);
  switch (event.stage) {
    case 'forecast':
      return {
        title: event.actionable ? 'Infection likely' : 'Infection possible',
        detail: capitalizeFirstLetter(
          `${describeWetnessCause(event.rainMm, formatters)} from ${formatClockPhrase(event.startedAt, context)}`,
        ),
        tone: urgentTone,
      };
    case 'in_progress':
      return {
        title: 'Infection under way',
        detail: `Complete around ${formatClockPhrase(event.infectedAt, context)}`,
        tone: urgentTone,
        progressPct: event.wetnessProgressPct,
      };
    case 'incubating':
      return {
        title: 'Incubating',
        detail: symptomDates
          ? `${getSymptomLabel(event)} expected ${symptomDates}`
          : 'It can stay hidden until the berries ripen',
        tone: 'medium',
        progressPct: event.incubationPct ?? undefined,
      };
    case 'symptoms_due':
      return {
        title: `${getSymptomLabel(event)} due`,
        detail: SYMPTOM_TERMS[event.disease].appearance,
        tone: 'medium',
      };
    case 'sporulating':
      return { title: 'Can spread', detail: 'White growth under the oil spots', tone: urgentTone };
  }
}

export function describeInfectionStatus(event: InfectionEvent, context: WordingContext): InfectionStatus {
  if (event.outcome) return OUTCOME_STATUSES[event.outcome];
  if (event.protected) {
    const { detail } = describeOpenStage({ ...event, stage: 'forecast' }, context);
    return { title: 'Covered by a spray', detail, tone: 'info', sprite: 'leafProtected' };
  }
  return { ...describeOpenStage(event, context), sprite: STAGE_SPRITES[event.stage] };
}

/** "Incubating, 60%" */
export function formatProgressTitle({
  title,
  progressPct,
}: Pick<InfectionStatus, 'title' | 'progressPct'>): string {
  return progressPct === undefined ? title : `${title}, ${formatPercent(progressPct)}`;
}

export function formatProtectionLabel(event: InfectionEvent): string {
  const openVerbs: Partial<Record<InfectionStage, string>> = { forecast: 'will be', in_progress: 'are' };
  const verb = (event.outcome ? undefined : openVerbs[event.stage]) ?? 'were';
  return `Vines ${verb} ${event.protected ? 'protected' : 'unprotected'}`;
}
