import { millisecondsInHour } from 'date-fns/constants';
import { useMemo, type ReactNode } from 'react';

import { COLORS } from '../../constants/colors';
import type { Formatters } from '../../formatting/createFormatters';
import { getEpochMs, HOURS_PER_DAY } from '../../formatting/dates';
import { formatNumber, formatPercent } from '../../formatting/numbers';
import { joinSentences } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { createFixedAxis, createTimeAxis, createValueAxis } from './axes';
import { createRainSeries, type RainSample } from './createRainSeries';
import { SeriesChart } from './SeriesChart';
import type { ChartData, ChartPoint } from './types';

/** Allows for the 25-hour day at the end of daylight saving time. */
const MAX_GAP_INTERVALS = 1.5;
const HUMIDITY_AXIS_MINIMA_PCT = [40, 20];

export interface WeatherSample extends RainSample {
  airTempC: number | null;
  relHumidityPct: number | null;
  isForecast?: boolean;
}

interface WeatherChartProps {
  samples: readonly WeatherSample[];
  start: Date;
  end: Date;
  now: Date;
  intervalHours?: number;
}

function createWeatherChartData(
  { samples, intervalHours, ...period }: Required<WeatherChartProps>,
  formatters: Formatters,
): ChartData {
  const createPoints = (getValue: (sample: WeatherSample) => number | null): ChartPoint[] =>
    samples.map((sample) => ({
      x: getEpochMs(sample.time),
      y: getValue(sample),
      isForecast: sample.isForecast,
    }));
  const temperaturePoints = createPoints(({ airTempC }) =>
    airTempC === null ? null : formatters.convertFromMetric('temperature', airTempC),
  );
  const humidityPoints = createPoints((sample) => sample.relHumidityPct);
  const minHumidityPct =
    HUMIDITY_AXIS_MINIMA_PCT.find((min) => humidityPoints.every(({ y }) => y === null || y >= min)) ?? 0;
  const maxGapX = intervalHours * millisecondsInHour * MAX_GAP_INTERVALS;
  const timeAxis = createTimeAxis({ ...period, formatters });
  // A daily sample ends at the next midnight.
  const formatSampleDay = (x: number): string => formatters.formatDay(x - 1, period.now);

  return {
    xAxis: intervalHours >= HOURS_PER_DAY ? { ...timeAxis, formatValue: formatSampleDay } : timeAxis,
    leftAxis: {
      ...createValueAxis(
        temperaturePoints.map(({ y }) => y),
        { formatTick: (value) => `${formatNumber(value)}°`, minStep: 5 },
      ),
      labelColor: COLORS.temperatureText,
    },
    rightAxis: {
      ...createFixedAxis([minHumidityPct, (minHumidityPct + 100) / 2, 100], formatPercent),
      labelColor: COLORS.humidityText,
    },
    lines: [
      {
        label: 'Temperature',
        color: COLORS.temperature,
        points: temperaturePoints,
        maxGapX,
        formatValue: (value) => `${formatNumber(value)} ${formatters.getUnitSymbol('temperature')}`,
      },
      {
        label: 'Humidity',
        color: COLORS.humidity,
        points: humidityPoints,
        maxGapX,
        axis: 'right',
        formatValue: formatPercent,
      },
    ],
    bars: createRainSeries(samples, intervalHours, formatters),
  };
}

function summarizeWeather(samples: readonly WeatherSample[], formatters: Formatters): string {
  const listValues = (field: 'airTempC' | 'relHumidityPct' | 'rainMm'): number[] =>
    samples.map((sample) => sample[field]).filter((value) => value !== null);
  const describeRange = (subject: string, values: number[], formatValue: (value: number) => string) =>
    values.length > 0 &&
    `${subject} from ${formatValue(Math.min(...values))} to ${formatValue(Math.max(...values))}.`;
  const rainValues = listValues('rainMm');

  return joinSentences([
    'Weather chart.',
    describeRange('Temperature', listValues('airTempC'), formatters.formatTemperature),
    describeRange('Humidity', listValues('relHumidityPct'), formatPercent),
    rainValues.length > 0 &&
      `Total rain ${formatters.formatRain(rainValues.reduce((sum, value) => sum + value))}.`,
  ]);
}

/** Temperature and humidity as lines over rain as bars, in the user's units. */
export function WeatherChart({ samples, start, end, now, intervalHours = 1 }: WeatherChartProps): ReactNode {
  const formatters = useFormatters();
  const data = useMemo(
    () => createWeatherChartData({ samples, start, end, now, intervalHours }, formatters),
    [samples, start, end, now, intervalHours, formatters],
  );
  return <SeriesChart data={data} summary={summarizeWeather(samples, formatters)} plotHeight={108} />;
}
