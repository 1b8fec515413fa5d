import { ENGINE_THRESHOLDS } from '../../../api/generated/engineThresholds';
import { describeBbchStage } from '../../../constants/growthStages';
import type { Formatters } from '../../../formatting/createFormatters';
import { formatAge } from '../../../formatting/dates';
import { getDiseaseLabel, type Disease } from '../../../formatting/diseases';
import { formatPercent } from '../../../formatting/numbers';
import { formatCount, joinDetails } from '../../../formatting/text';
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

function describeWetness(
  { wetHours, tempC }: { wetHours: number; tempC: number },
  formatters: Formatters,
): string {
  return `${formatCount(wetHours, 'hour')} at ${formatters.formatTemperature(tempC)}`;
}

function describeDownyMildewRule(formatters: Formatters): string {
  const { minActionableRainMm, activeSymptomDays, downyMildew } = ENGINE_THRESHOLDS;
  const { mild, cool, flowering } = downyMildew;
  return `A spray is advised before at least ${formatters.formatRain(minActionableRainMm)} of rain that keeps the leaves wet long enough: ${describeWetness(mild, formatters)}, ${describeWetness(cool, formatters)}. At flowering, ${describeWetness(flowering, formatters)} is enough. Dew counts for ${formatCount(activeSymptomDays, 'day')} after a scouting finds the disease.`;
}

function describePowderyMildewRule({ formatTemperature }: Formatters): string {
  const { continuousHours, tempRangeC, actionableIndex } = ENGINE_THRESHOLDS.powderyMildew;
  const [minTempC, maxTempC] = tempRangeC;
  return `Its index rises on days with ${formatCount(continuousHours, 'hour')} in a row between ${formatTemperature(minTempC)} and ${formatTemperature(maxTempC)}. From visible flower clusters to bunch closure, a spray is advised at an index of ${actionableIndex}, and always at flowering.`;
}

function describeDiseaseRule(disease: Disease, formatters: Formatters): string {
  switch (disease) {
    case 'downy_mildew':
      return describeDownyMildewRule(formatters);
    case 'powdery_mildew':
      return describePowderyMildewRule(formatters);
    case 'botrytis':
      return `A spray is advised before rain that keeps flowers or closed bunches wet for about ${describeWetness(ENGINE_THRESHOLDS.botrytis, formatters)}, or longer when it is cooler.`;
    case 'black_rot':
      return `A spray is advised before rain that keeps young leaves and berries wet for about ${describeWetness(ENGINE_THRESHOLDS.blackRot, formatters)}, or longer when it is cooler.`;
  }
}

function describeSprayWeather({ formatWindSpeed, formatTemperature }: Formatters): string {
  const { maxWindSpeedKmh, maxTempC, dryingHours, rainTimingMarginHours } = ENGINE_THRESHOLDS.sprayWindow;
  return `Daylight, wind up to ${formatWindSpeed(maxWindSpeedKmh)}, at most ${formatTemperature(maxTempC)} and ${formatCount(dryingHours, 'dry hour')} afterwards. Where it can, the best window ends ${formatCount(rainTimingMarginHours, 'hour')} before the leaves get wet, because forecasts mistime rain.`;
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
      value: `A spray works until its days run out, rain washes it off or, before fruit set, new leaves outgrow it. It must cover ${formatPercent(ENGINE_THRESHOLDS.minCoveredAreaPct)} of the unit.`,
    },
    { label: 'Good spraying weather', value: describeSprayWeather(formatters) },
  ];
}
