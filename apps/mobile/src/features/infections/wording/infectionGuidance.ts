import { parseDate } from '../../../formatting/dates';
import { joinSentences } from '../../../formatting/text';
import { formatClockPhrase, type WordingContext } from '../../../formatting/timePhrases';
import type { LogEntity } from '../../log/LogEntry';
import type { InfectionEvent, InfectionOutcome } from '../types';
import { SYMPTOM_TERMS } from './symptomTerms';

export interface InfectionGuidance {
  text: string;
  /** The form that records the advised work. */
  entryKind: LogEntity | null;
}

const OUTCOME_GUIDANCE: Record<InfectionOutcome, InfectionGuidance> = {
  cancelled: { text: 'Nothing. The leaves did not stay wet long enough to be infected.', entryKind: null },
  blocked: { text: 'Nothing. Your spray was working when the leaves got wet.', entryKind: null },
  cured: {
    text: 'Your curative spray came in time. Keep the vines protected before the next rain.',
    entryKind: null,
  },
  confirmed: {
    text: 'The disease is in the unit and can spread in any wet spell. Keep the vines protected and scout every week.',
    entryKind: 'scouting',
  },
  symptoms_absent: { text: 'Nothing. A scouting found no symptoms when they were due.', entryKind: null },
  expired: {
    text: 'This infection is too old to follow. Look for old symptoms on your next scouting.',
    entryKind: 'scouting',
  },
};

const NO_SPRAY_REASONS: Record<InfectionEvent['actionability'], string> = {
  actionable: '',
  too_weak: 'This infection is too weak to justify a spray.',
  too_little_rain: 'With so little rain and no recent symptoms, this infection does not justify a spray.',
  growth_stage: 'At this growth stage, this infection does not justify a spray.',
  low_index: 'Powdery mildew pressure is too low to justify a spray.',
};

/** "check the lower leaves on Friday" */
function describeInspection(
  { disease, symptomsFrom }: InfectionEvent,
  { formatters, now }: WordingContext,
): string {
  const instruction = `check ${SYMPTOM_TERMS[disease].inspectionTarget}`;
  if (!symptomsFrom) return `${instruction} as they ripen`;
  return `${instruction} ${parseDate(symptomsFrom) > now ? formatters.formatDayPhrase(symptomsFrom, now) : 'now'}`;
}

export function getInfectionGuidance(event: InfectionEvent, context: WordingContext): InfectionGuidance {
  const { stage, curativeDeadline } = event;
  const inspection = describeInspection(event, context);
  if (event.outcome) return OUTCOME_GUIDANCE[event.outcome];
  if (event.protected)
    return { text: 'Nothing for now. Your last spray should stop this infection.', entryKind: null };
  if (stage === 'symptoms_due' || stage === 'sporulating') {
    return {
      text: `Symptoms should be showing, so ${inspection}. Log what you find, even if it is nothing.`,
      entryKind: 'scouting',
    };
  }
  if (!event.actionable) {
    const isIncubating = stage === 'incubating';
    return {
      text: joinSentences([
        NO_SPRAY_REASONS[event.actionability],
        isIncubating && `To be sure, ${inspection}.`,
      ]),
      entryKind: isIncubating ? 'scouting' : null,
    };
  }
  if (stage === 'forecast') {
    return {
      text: `A preventive spray must be on the leaves before they get wet, around ${formatClockPhrase(event.startedAt, context)}. The unit’s advice says when to spray.`,
      entryKind: 'treatment',
    };
  }
  if (curativeDeadline && parseDate(curativeDeadline) > context.now) {
    return {
      text: `A curative product can stop it until ${formatClockPhrase(curativeDeadline, context)}; a contact product cannot. Without one, protect the vines before the next rain and ${inspection}.`,
      entryKind: 'treatment',
    };
  }
  const prognosis = curativeDeadline
    ? 'It is too late to cure this infection.'
    : 'No product cures this infection.';
  return {
    text: `${prognosis} Keep the vines protected before each rain, and ${inspection}.`,
    entryKind: 'scouting',
  };
}
