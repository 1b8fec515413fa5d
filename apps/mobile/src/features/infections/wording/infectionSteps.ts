import type { WordingContext } from '../../../formatting/timePhrases';
import type { InfectionEvent, InfectionStage } from '../types';
import {
  describeInfectionStatus,
  formatSymptomDates,
  getSymptomLabel,
  STAGE_SPRITES,
  type InfectionStatus,
} from './infectionStatus';
import { SYMPTOM_TERMS } from './symptomTerms';
import { describeWetPeriod } from './wetPeriod';

const STAGES: readonly InfectionStage[] = [
  'forecast',
  'in_progress',
  'incubating',
  'symptoms_due',
  'sporulating',
];

interface StepText extends Pick<InfectionStatus, 'title' | 'detail' | 'progressPct'> {
  timeLabel: string;
}

export interface InfectionStep extends StepText, Pick<InfectionStatus, 'sprite'> {
  state: 'completed' | 'current' | 'upcoming';
}

function describeWarningStep(event: InfectionEvent, context: WordingContext): StepText | null {
  const timeLabel = event.firstWarnedAt && context.formatters.formatDayTime(event.firstWarnedAt, context.now);
  if (event.stage === 'forecast' && !event.outcome) {
    const { detail } = describeInfectionStatus(event, context);
    return { title: timeLabel ? 'Warned' : 'Forecast', detail, timeLabel: timeLabel ?? 'Now' };
  }
  return timeLabel ? { title: 'Warned', detail: 'An infection looked likely', timeLabel } : null;
}

function describeWetnessStep(event: InfectionEvent, context: WordingContext): StepText {
  const { formatters, now } = context;
  const detail = describeWetPeriod(event, formatters);
  if (event.outcome === 'cancelled' || event.protected) {
    const isForecast = event.outcome === 'cancelled' || event.stage === 'forecast';
    return {
      title: isForecast ? 'Wetness expected' : 'Leaves wet',
      detail,
      timeLabel: formatters.formatDayTime(event.startedAt, now),
    };
  }
  if (event.stage === 'in_progress' && !event.outcome) {
    return { ...describeInfectionStatus(event, context), title: 'Under way', timeLabel: 'Now' };
  }
  const title = event.stage === 'forecast' ? 'Infection' : 'Infected';
  return { title, detail, timeLabel: formatters.formatDayTime(event.infectedAt, now) };
}

function describeIncubationStep({
  stage,
  outcome,
  incubationPct,
  symptomsFrom,
}: InfectionEvent): StepText | null {
  const detail = symptomsFrom ? 'Growing inside the leaf, not visible yet' : 'Hidden until the berries ripen';
  if (stage === 'symptoms_due' || stage === 'sporulating') {
    return { title: 'Incubated', detail: 'It grew unseen inside the leaf', timeLabel: '' };
  }
  if (outcome) return null;
  return stage === 'incubating'
    ? { title: 'Incubating', detail, timeLabel: 'Now', progressPct: incubationPct ?? undefined }
    : { title: 'Incubation', detail, timeLabel: '' };
}

function describeSymptomStep(event: InfectionEvent, { formatters }: WordingContext): StepText | null {
  const timeLabel = formatSymptomDates(event, formatters);
  if (!timeLabel) return null;
  const isDue = event.stage === 'symptoms_due' || event.stage === 'sporulating';
  return {
    title: `${getSymptomLabel(event)}${isDue ? ' due' : ''}`,
    detail: SYMPTOM_TERMS[event.disease].appearance,
    timeLabel,
  };
}

function describeSporulationStep(event: InfectionEvent, { formatters }: WordingContext): StepText | null {
  const earliestTime = event.sporulationAt ?? event.symptomsFrom;
  if (event.disease !== 'downy_mildew' || !earliestTime) return null;
  const isWaitingForWeather = event.stage === 'symptoms_due' && !event.sporulationAt;
  return {
    title: 'Can spread',
    detail: 'White growth after a humid night',
    timeLabel: isWaitingForWeather ? 'Not yet' : `From ${formatters.formatMonthDay(earliestTime)}`,
  };
}

const STEP_DESCRIBERS: Record<
  InfectionStage,
  (event: InfectionEvent, context: WordingContext) => StepText | null
> = {
  forecast: describeWarningStep,
  in_progress: describeWetnessStep,
  incubating: describeIncubationStep,
  symptoms_due: describeSymptomStep,
  sporulating: describeSporulationStep,
};

/** A protected or cancelled event never passes its wet period, and a closed one stops at its last stage. */
function listShownStages(event: InfectionEvent): readonly InfectionStage[] {
  if (event.protected || event.outcome === 'cancelled') return ['forecast', 'in_progress'];
  return event.outcome ? STAGES.slice(0, STAGES.indexOf(event.stage) + 1) : STAGES;
}

function getStepState(stage: InfectionStage, event: InfectionEvent): InfectionStep['state'] {
  if (event.outcome || STAGES.indexOf(stage) < STAGES.indexOf(event.stage)) return 'completed';
  return stage === event.stage ? 'current' : 'upcoming';
}

/** The course of one infection: what has happened, where it stands, and what comes next. */
export function listInfectionSteps(event: InfectionEvent, context: WordingContext): InfectionStep[] {
  const steps = listShownStages(event).flatMap((stage): InfectionStep[] => {
    const text = STEP_DESCRIBERS[stage](event, context);
    return text ? [{ ...text, sprite: STAGE_SPRITES[stage], state: getStepState(stage, event) }] : [];
  });
  if (!event.outcome) return steps;
  const timeLabel = event.outcomeAt ? context.formatters.formatDay(event.outcomeAt, context.now) : '';
  return [...steps, { ...describeInfectionStatus(event, context), timeLabel, state: 'current' }];
}
