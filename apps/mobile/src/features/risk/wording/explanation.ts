import { describeBbchStage } from '../../../constants/growthStages';
import type { Formatters } from '../../../formatting/createFormatters';
import { formatAge } from '../../../formatting/dates';
import { getDiseaseLabel, type Disease } from '../../../formatting/diseases';
import { formatPercent } from '../../../formatting/numbers';
import { joinDetails } from '../../../formatting/text';
import type { WordingContext } from '../../../formatting/timePhrases';
import { getForecastWetThresholdPct } from '../../weather/getForecastWetThresholdPct';
import type { RiskSnapshot } from '../types';
import { describeProtection } from './protection';

export interface ExplanationRow {
  label: string;
  value: string;
}

function createRows(entries: readonly [label: string, value: string | false | null][]): ExplanationRow[] {
  return entries.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function describeOosporeMaturity({ oosporeMaturity }: RiskSnapshot, formatters: Formatters): string | null {
  if (!oosporeMaturity) return null;
  const { maturedOn, maturityPct } = oosporeMaturity;
  return maturedOn
    ? `Mature since ${formatters.formatMonthDay(maturedOn)}`
    : `${formatPercent(maturityPct)} mature`;
}

export function listMonitoredDiseases({ assessments }: RiskSnapshot): Disease[] {
  return assessments.filter((assessment) => assessment.monitored).map((assessment) => assessment.disease);
}

export function listVineInputs(snapshot: RiskSnapshot, context: WordingContext): ExplanationRow[] {
  const { formatters, now } = context;
  const { bbchStage, estimated, observedAt, shootLengthCm } = snapshot.growthStage;
  const monitoredDiseases = listMonitoredDiseases(snapshot);
  return [
    ...createRows([
      ['Growth stage', `${describeBbchStage(bbchStage)}${estimated ? ' (estimated)' : ''}`],
      ['Stage last observed', observedAt ? formatters.formatDay(observedAt, now) : 'Not this season'],
      ['Shoot length', shootLengthCm !== null && formatters.formatShootLength(shootLengthCm)],
      ['Winter spores', describeOosporeMaturity(snapshot, formatters)],
    ]),
    ...snapshot.protection
      .filter((status) => monitoredDiseases.includes(status.disease))
      .map((status) => ({
        label: getDiseaseLabel(status.disease),
        value: describeProtection(status, context).title,
      })),
  ];
}

export function listWeatherInputs(
  snapshot: RiskSnapshot,
  { formatters, now }: WordingContext,
): ExplanationRow[] {
  const { source, stationId, lastReadingAt, forecastFetchedAt, humidityBiasPct, isGaugeBlocked } =
    snapshot.weather;
  const { airTempC, relHumidityPct, leavesWet } = snapshot.currentConditions;
  const forecastSource = stationId ? 'Forecast (the station is silent)' : 'Forecast (no station linked)';
  return createRows([
    ['Source', source === 'station' ? 'Your station' : forecastSource],
    [
      'Latest hour',
      joinDetails([
        airTempC !== null && formatters.formatTemperature(airTempC),
        relHumidityPct !== null && formatPercent(relHumidityPct),
        leavesWet !== null && (leavesWet ? 'wet leaves' : 'dry leaves'),
      ]),
    ],
    ['Last station reading', lastReadingAt && formatAge(lastReadingAt, now)],
    ['Rain gauge', isGaugeBlocked && 'Possibly blocked'],
    ['Forecast updated', forecastFetchedAt ? formatAge(forecastFetchedAt, now) : 'Not yet'],
    [
      'Calibration',
      humidityBiasPct !== null &&
        `Forecast hours are wet from ${formatPercent(getForecastWetThresholdPct(humidityBiasPct))} humidity`,
    ],
    ['Advice updated', formatAge(snapshot.computedAt, now)],
  ]);
}

function describeDiseaseRule(disease: Disease, { formatRain, formatTemperature }: Formatters): string {
  switch (disease) {
    case 'downy_mildew':
      return `A spray is advised before at least ${formatRain(2.5)} of rain that keeps the leaves wet long enough: 5 hours at ${formatTemperature(20)}, 10 hours at ${formatTemperature(10)}. At flowering, half that time is enough. Dew counts for 21 days after a scouting finds the disease.`;
    case 'powdery_mildew':
      return `Its index rises on days with 6 hours in a row between ${formatTemperature(21)} and ${formatTemperature(30)}. From visible flower clusters to bunch closure, a spray is advised at an index of 60, and always at flowering.`;
    case 'botrytis':
      return `A spray is advised before rain that keeps flowers or closed bunches wet for about 13 hours at ${formatTemperature(20)}, or longer when it is cooler.`;
    case 'black_rot':
      return `A spray is advised before rain that keeps young leaves and berries wet for about 11 hours at ${formatTemperature(20)}, or longer when it is cooler.`;
  }
}

/** The engine's thresholds in the grower's words, for the monitored diseases. */
export function listAdviceRules(snapshot: RiskSnapshot, formatters: Formatters): ExplanationRow[] {
  return [
    ...listMonitoredDiseases(snapshot).map((disease) => ({
      label: getDiseaseLabel(disease),
      value: describeDiseaseRule(disease, formatters),
    })),
    {
      label: 'Protection',
      value:
        'A spray works until its days run out, rain washes it off or, before fruit set, new leaves outgrow it. It must cover 90% of the unit.',
    },
    {
      label: 'Good spraying weather',
      value: `Daylight, wind up to ${formatters.formatWindSpeed(19)}, at most ${formatters.formatTemperature(28)} and 2 dry hours afterwards. Where it can, the best window ends 6 hours before the leaves get wet, because forecasts mistime rain.`,
    },
  ];
}
