import type { SpriteName } from '../../constants/art';
import type { Formatters } from '../../formatting/createFormatters';
import { formatDuration, HOURS_PER_DAY } from '../../formatting/dates';
import { formatNumber, formatPercent } from '../../formatting/numbers';
import { formatCount, joinSentences } from '../../formatting/text';
import type { UnitHour } from '../../storage/weatherHours';
import type { Stat } from './StatGrid';
import type { WeatherStatistics } from './weatherStatistics';

/** Wetness is counted in hours even where `formatDuration` would switch to days. */
export function formatWetHours(hours: number): string {
  return hours > HOURS_PER_DAY ? `${formatNumber(hours)} h` : formatDuration(hours);
}

export function summarizePeriod(
  { rainMm, wetHours }: WeatherStatistics,
  missingHourCount: number,
  { formatRain }: Formatters,
): { sprite: SpriteName; title: string; subtitle: string } {
  const isComplete = missingHourCount <= 0 && rainMm !== null && wetHours !== null;
  const wetHourCount = wetHours?.sum ?? 0;
  const drySprite = isComplete ? 'leafHealthy' : 'station';
  const dryTitle = isComplete ? 'Leaves stayed dry' : 'Not all hours are known';
  return {
    sprite: wetHourCount > 0 ? 'leafWet' : drySprite,
    title: wetHourCount > 0 ? `Leaves were wet for ${formatWetHours(wetHourCount)}` : dryTitle,
    subtitle: joinSentences([
      rainMm && (rainMm.sum > 0 ? `${formatRain(rainMm.sum)} of rain fell.` : 'No rain was recorded.'),
      missingHourCount > 0 && `No data for ${formatCount(missingHourCount, 'hour')}.`,
    ]),
  };
}

export function describeSources(hours: readonly UnitHour[]): string {
  const stationHours = hours.filter((hour) => hour.source === 'station');
  const forecastHourCount = hours.length - stationHours.length;
  const estimatedRainHourCount = stationHours.filter((hour) => hour.rainSource === 'forecast').length;
  if (stationHours.length === 0) return 'Estimated by the forecast service.';
  return joinSentences([
    forecastHourCount > 0
      ? `The forecast fills ${formatCount(forecastHourCount, 'hour')} without readings.`
      : 'Measured by your station.',
    estimatedRainHourCount > 0 &&
      `The rain of ${formatCount(estimatedRainHourCount, 'hour')} is the forecast's.`,
  ]);
}

function describeWetnessSource({ hourCount, wetnessSensorHourCount }: WeatherStatistics): string {
  if (wetnessSensorHourCount === 0) return 'Estimated';
  return wetnessSensorHourCount === hourCount ? 'Leaf sensor' : 'Partly estimated';
}

export function listPeriodStats(statistics: WeatherStatistics, formatters: Formatters): Stat[] {
  const { airTempC, relHumidityPct, rainMm, wetHours } = statistics;
  const formatDegrees = (valueC: number): string =>
    `${formatNumber(formatters.convertFromMetric('temperature', valueC))}°`;
  return [
    {
      label: 'Temperature',
      sprite: 'temperature',
      value: airTempC && formatters.formatQuantity('temperature', airTempC.mean, 1),
      detail: airTempC && `Mean · ${formatDegrees(airTempC.min)} to ${formatDegrees(airTempC.max)}`,
    },
    {
      label: 'Humidity',
      sprite: 'humidity',
      value: relHumidityPct && formatPercent(relHumidityPct.mean),
      detail: relHumidityPct && `Mean · up to ${formatPercent(relHumidityPct.max)}`,
    },
    {
      label: 'Rain',
      sprite: 'rain',
      value: rainMm && formatters.formatRain(rainMm.sum),
      detail: rainMm?.max ? `Up to ${formatters.formatRain(rainMm.max)} an hour` : 'Total',
    },
    {
      label: 'Wet leaves',
      sprite: 'leafWet',
      value: wetHours && formatWetHours(wetHours.sum),
      detail: describeWetnessSource(statistics),
    },
  ];
}
