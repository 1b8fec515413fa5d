import { ENGINE_THRESHOLDS } from '../../../api/generated/engineThresholds';
import { formatAge } from '../../../formatting/dates';
import { getDiseaseName } from '../../../formatting/diseases';
import { formatNumber, formatPercent } from '../../../formatting/numbers';
import { capitalizeFirstLetter, formatCount } from '../../../formatting/text';
import {
  formatClockPhrase,
  formatEndPhrase,
  formatPeriodPhrase,
  type WordingContext,
} from '../../../formatting/timePhrases';
import { SYMPTOM_TERMS } from '../../infections/wording/symptomTerms';
import {
  describeWetnessCause,
  describeWetPeriod,
  RAIN_SUBSTITUTED_NOTE,
  WETNESS_ESTIMATED_NOTE,
} from '../../infections/wording/wetPeriod';
import type { AdviceReason, ProtectionLimit } from '../types';

/** Formats each field of `reason`. A field that its code does not fill becomes empty text. */
function createPhrases(reason: AdviceReason, context: WordingContext) {
  const { formatters, now } = context;
  const formatField = <Value>(value: Value | null, formatValue: (value: Value) => string): string =>
    value === null ? '' : formatValue(value);

  return {
    limit: reason.limit ?? 'time',
    disease: formatField(reason.disease, getDiseaseName),
    symptoms: formatField(reason.disease, (disease) => SYMPTOM_TERMS[disease].name),
    period: formatField(reason.time, (time) => formatPeriodPhrase(time, context)),
    day: formatField(reason.time, (time) => formatters.formatDayPhrase(time, now)),
    age: formatField(reason.time, (time) => formatAge(time, now)),
    until: formatField(reason.time, (time) => formatEndPhrase(time, context)),
    clockTime: formatField(reason.time, (time) => formatClockPhrase(time, context)),
    endClockTime: formatField(reason.endTime, (time) => formatClockPhrase(time, context)),
    dateRange: formatField(reason.time, (time) => formatters.formatDateRange(time, reason.endTime ?? time)),
    wetnessCause: describeWetnessCause(reason.rainMm, formatters),
    rain: reason.rainMm ? `${formatters.formatRain(reason.rainMm)} of rain` : 'no rain',
    percent: formatField(reason.percent, formatPercent),
    isPercentZero: reason.percent === 0,
    score: formatField(reason.score, formatNumber),
    newLeaves: formatField(reason.newLeaves, (count) =>
      formatCount(Math.round(count), 'new leaf', 'new leaves'),
    ),
  };
}

type SentenceTemplate = (phrases: ReturnType<typeof createPhrases>) => string;

const PROTECTION_ENDED_TEMPLATES: Record<ProtectionLimit, SentenceTemplate> = {
  time: ({ age }) => `The last spray ran out ${age}.`,
  rain: ({ rain }) => `The last spray was washed off by ${rain}.`,
  growth: ({ newLeaves }) => `Each shoot has grown ${newLeaves} since the last spray.`,
  area: ({ percent }) => `The last spray covered only ${percent} of the unit.`,
};

const PROTECTION_ENDING_TEMPLATES: Record<ProtectionLimit, SentenceTemplate> = {
  time: ({ period }) => `The last spray runs out ${period}.`,
  rain: ({ period }) => `Rain is expected to wash the last spray off ${period}.`,
  growth: ({ period }) => `New leaves will outgrow the last spray ${period}.`,
  area: PROTECTION_ENDED_TEMPLATES.area,
};

const PROTECTION_DURATIONS: Record<ProtectionLimit, string> = {
  time: 'for its full period',
  rain: 'until the forecast rain washes it off',
  growth: 'until new leaves outgrow it',
  area: 'for its full period',
};

const REASON_TEMPLATES: Record<AdviceReason['code'], SentenceTemplate> = {
  infection_forecast: ({ disease, period, wetnessCause }) =>
    `${disease} is likely to infect ${period}, with ${wetnessCause}.`,
  infection_covered: ({ period, wetnessCause }) =>
    `Protection should hold through ${wetnessCause} ${period}.`,
  infection_minor: ({ disease, period }) =>
    `A ${disease} infection is possible ${period}, but it would not justify a spray.`,
  infection_in_progress: ({ disease, percent, clockTime }) =>
    `A ${disease} infection is under way: ${percent}, complete around ${clockTime}.`,
  infection_curable: ({ disease, period, endClockTime }) =>
    `${disease} probably infected ${period}; a curative product can stop it until ${endClockTime}.`,
  infection_incubating: ({ disease, percent, symptoms, dateRange }) =>
    dateRange
      ? `A ${disease} infection is incubating (${percent}), with ${symptoms} expected ${dateRange}.`
      : `A ${disease} infection may be hidden in the bunches.`,
  symptoms_due: ({ disease, symptoms, dateRange }) =>
    `${symptoms} from a ${disease} infection are due (${dateRange}).`,
  curative_fallback: ({ symptoms, dateRange }) =>
    `No curative product? Protect the vines before the next rain and check for ${symptoms} ${dateRange || 'in a week'}.`,
  wetness_estimated: () => WETNESS_ESTIMATED_NOTE,
  rain_substituted: () => RAIN_SUBSTITUTED_NOTE,
  not_treated: ({ disease }) => `No spray against ${disease} is logged this season.`,
  protection_ended: (phrases) => PROTECTION_ENDED_TEMPLATES[phrases.limit](phrases),
  protection_ending: (phrases) => PROTECTION_ENDING_TEMPLATES[phrases.limit](phrases),
  protection_holds: ({ disease, limit }) =>
    `The last spray should work against ${disease} ${PROTECTION_DURATIONS[limit]}.`,
  powdery_index_high: ({ score, day }) =>
    day
      ? `Warm days favour powdery mildew: its index will be ${score} ${day}.`
      : `Warm days favour powdery mildew: its index is ${score}.`,
  powdery_at_flowering: ({ day }) =>
    `The vines ${day ? `will be in flower ${day}` : 'are in flower'}, when powdery mildew does the most harm.`,
  score_elevated: ({ disease, score }) =>
    `The ${disease} score is high (${score}), but no infection that needs a spray is expected.`,
  no_spray_window: () => 'No hour before the deadline is fit for spraying.',
  symptom_forecast_elevated: ({ percent, symptoms }) =>
    `The chance of finding the first ${symptoms} within a week is ${percent}.`,
  symptoms_found: ({ disease, day }) => `A scouting found ${disease} ${day}.`,
  not_scouted: ({ age }) =>
    age ? `The last scouting was ${age}.` : 'Nobody has scouted for it this season.',
  re_entry_running: ({ clockTime }) => `The re-entry interval runs until ${clockTime}.`,
  past_weather_missing: ({ percent, isPercentZero }) =>
    isPercentZero
      ? `There is no weather data for the last ${ENGINE_THRESHOLDS.coverageWindowHours} hours.`
      : `The weather is known for only ${percent} of the last ${ENGINE_THRESHOLDS.coverageWindowHours} hours.`,
  forecast_missing: ({ percent, isPercentZero }) =>
    isPercentZero
      ? 'No forecast has arrived.'
      : `The forecast covers only ${percent} of the next ${ENGINE_THRESHOLDS.coverageWindowHours} hours.`,
  no_infection_forecast: ({ until, rain }) =>
    `No infection is expected. The forecast runs until ${until} and shows ${rain}.`,
  no_susceptible_tissue: () =>
    'There is no green growth for a disease to infect. Advice starts again at budburst.',
};

export function describeAdviceReason(reason: AdviceReason, context: WordingContext): string {
  return capitalizeFirstLetter(REASON_TEMPLATES[reason.code](createPhrases(reason, context)));
}

/** Returns the weather behind a reason that is about one infection. */
function describeReasonWeather(
  { code, rainMm, wetHours, meanTempC }: AdviceReason,
  { formatters }: WordingContext,
): string | null {
  const isAboutInfection = code.startsWith('infection_') || code === 'symptoms_due';
  if (!isAboutInfection || rainMm === null || wetHours === null || meanTempC === null) return null;
  return describeWetPeriod({ rainMm, wetHours, meanTempC }, formatters);
}

/** Words every reason. A sentence that several diseases share is listed once. */
export function listDistinctReasons(
  reasons: readonly AdviceReason[],
  context: WordingContext,
): { sentence: string; weather: string | null }[] {
  return reasons
    .map((reason) => ({
      sentence: describeAdviceReason(reason, context),
      weather: describeReasonWeather(reason, context),
    }))
    .filter(
      ({ sentence }, index, entries) => entries.findIndex((entry) => entry.sentence === sentence) === index,
    );
}
