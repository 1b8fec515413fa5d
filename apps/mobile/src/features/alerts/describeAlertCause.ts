import { LEVEL_LABELS } from '../../components/LevelBadge';
import type { SpriteName } from '../../constants/art';
import { parseDate } from '../../formatting/dates';
import { formatPercent } from '../../formatting/numbers';
import { capitalizeFirstLetter, joinSentences } from '../../formatting/text';
import {
  formatClockPhrase,
  formatEndPhrase,
  formatPeriodPhrase,
  type WordingContext,
} from '../../formatting/timePhrases';
import type { InfectionEvent } from '../infections/types';
import { formatSymptomDates, getSymptomLabel, STAGE_SPRITES } from '../infections/wording/infectionStatus';
import { SYMPTOM_TERMS } from '../infections/wording/symptomTerms';
import { describeWetnessCause, describeWetPeriod } from '../infections/wording/wetPeriod';
import { formatDriverLabel } from '../risk/wording/drivers';
import { describePassedLimit } from '../risk/wording/protection';
import type { Alert, AlertCause } from './types';

export interface AlertText {
  headline: string;
  detail: string;
  sprite: SpriteName;
}

function describeScore({ score, drivers }: AlertCause, { formatters }: WordingContext): string {
  const labels = drivers.map((driver) =>
    formatDriverLabel(driver, formatters).replace(/^./, (letter) => letter.toLowerCase()),
  );
  return labels.length > 0 ? `Score ${score}: ${labels.join('; ')}.` : `Score ${score}.`;
}

function describeScoreCause(cause: AlertCause, context: WordingContext): AlertText {
  const { protection, event, scoreLevel } = cause;
  const { formatters, now } = context;
  const risk = `${LEVEL_LABELS[scoreLevel]} risk`;
  if (protection.state === 'compromised') {
    const detail = `The last spray was ${describePassedLimit(protection, formatters)}. ${describeScore(cause, context)}`;
    return { headline: `${risk}, and protection is lost.`, detail, sprite: 'leafWet' };
  }
  if (cause.code !== 'score_protected' || !protection.window) {
    return { headline: `${risk}, unprotected.`, detail: describeScore(cause, context), sprite: 'alert' };
  }
  const spray = `The spray from ${formatters.formatDayName(protection.window.startsAt, now)}`;
  return {
    headline: `${risk}, but protected.`,
    detail: event
      ? `${spray} covers ${describeWetnessCause(event.rainMm, formatters)} ${formatPeriodPhrase(event.startedAt, context)}.`
      : `${spray} should hold until ${formatEndPhrase(protection.window.endsAt, context)}.`,
    sprite: 'leafProtected',
  };
}

function describeCompletedInfection(event: InfectionEvent, context: WordingContext): string {
  const { curativeDeadline } = event;
  const symptomDates = formatSymptomDates(event, context.formatters);
  return joinSentences([
    curativeDeadline && parseDate(curativeDeadline) > context.now
      ? `A curative spray can stop it until ${formatClockPhrase(curativeDeadline, context)}.`
      : 'The vines were unprotected.',
    symptomDates && `${getSymptomLabel(event)} are expected ${symptomDates}.`,
  ]);
}

function describeEventCause(
  code: AlertCause['code'],
  event: InfectionEvent,
  context: WordingContext,
): AlertText | null {
  const wetnessCause = capitalizeFirstLetter(describeWetnessCause(event.rainMm, context.formatters));
  const sprite = STAGE_SPRITES[event.stage];
  switch (code) {
    case 'infection_forecast':
      return {
        headline: `Infection likely ${formatPeriodPhrase(event.startedAt, context)}.`,
        detail: `${wetnessCause} is forecast from ${context.formatters.formatTime(event.startedAt)} and the vines will be unprotected.`,
        sprite,
      };
    case 'infection_in_progress':
      return {
        headline: `Infection under way: ${formatPercent(event.wetnessProgressPct)}.`,
        detail: `It should be complete around ${formatClockPhrase(event.infectedAt, context)}, and the vines are unprotected.`,
        sprite,
      };
    case 'infection_incubating':
      return {
        headline: `Probably infected ${formatPeriodPhrase(event.infectedAt, context)}.`,
        detail: describeCompletedInfection(event, context),
        sprite,
      };
    case 'symptoms_due':
      return {
        headline: `${getSymptomLabel(event)} are due.`,
        detail: `Check ${SYMPTOM_TERMS[event.disease].inspectionTarget} and log a scouting.`,
        sprite,
      };
    default:
      return null;
  }
}

const ENDED_CAUSE_TEXTS: Partial<Record<AlertCause['code'], AlertText>> = {
  infection_covered: {
    headline: 'Covered by a spray.',
    detail: 'A logged treatment deals with this infection.',
    sprite: 'leafProtected',
  },
  infection_cancelled: {
    headline: 'No infection after all.',
    detail: 'The weather turned out drier than first forecast.',
    sprite: 'leafHealthy',
  },
  risk_eased: {
    headline: 'The risk has eased.',
    detail: 'It is below your alert threshold again.',
    sprite: 'sun',
  },
};

/** The cause of a resolved alert no longer updates, so it is worded as a record and not as news. */
function describePastCause(cause: AlertCause, context: WordingContext): AlertText {
  const { event, code } = cause;
  const { formatters } = context;
  if (!event || code === 'score_protected' || code === 'score_unprotected') {
    return {
      headline: `The risk was ${cause.scoreLevel}.`,
      detail: describeScore(cause, context),
      sprite: 'alert',
    };
  }
  return {
    headline: `Infection warning for ${formatters.formatMonthDay(event.infectedAt)}.`,
    detail: `${describeWetPeriod(event, formatters)}.`,
    sprite: STAGE_SPRITES[event.stage],
  };
}

export function describeAlertCause({ cause, resolvedAt }: Alert, context: WordingContext): AlertText {
  const endedCauseText = ENDED_CAUSE_TEXTS[cause.code];
  if (endedCauseText) return endedCauseText;
  if (resolvedAt) return describePastCause(cause, context);
  return (
    (cause.event && describeEventCause(cause.code, cause.event, context)) ??
    describeScoreCause(cause, context)
  );
}
