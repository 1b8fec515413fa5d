import { millisecondsInHour } from 'date-fns/constants';

import { COLORS } from '../../constants/colors';
import type { Formatters } from '../../formatting/createFormatters';
import { formatDuration, getEpochMs, type DateInput } from '../../formatting/dates';
import type { BarSeries } from './types';

const MIN_SCALE_RAIN_MM = 3;

export interface RainSample {
  /** The end of the interval. */
  time: DateInput;
  rainMm: number | null;
  /** Expected in the interval, in addition to `rainMm`. */
  forecastRainMm?: number;
}

/** "14 mm over 8 h": the consecutive rainy hours that contain the wettest one. */
function describeHeaviestRain(hours: readonly RainSample[], formatters: Formatters): string {
  const amountsMm = hours.map(({ rainMm }) => rainMm ?? 0);
  const peakIndex = amountsMm.indexOf(Math.max(...amountsMm));
  const endIndex = [...amountsMm, 0].indexOf(0, peakIndex);
  const runMm = amountsMm.slice(amountsMm.lastIndexOf(0, peakIndex) + 1, endIndex);
  return `${formatters.formatRain(runMm.reduce((sum, rainMm) => sum + rainMm, 0))} over ${formatDuration(runMm.length)}`;
}

export function createRainSeries(
  samples: readonly RainSample[],
  intervalHours: number,
  formatters: Formatters,
): BarSeries {
  return {
    label: 'Rain',
    color: COLORS.rain,
    points: samples.map(({ time, rainMm, forecastRainMm }) => ({
      x: getEpochMs(time),
      y: rainMm,
      forecastY: forecastRainMm,
    })),
    intervalX: intervalHours * millisecondsInHour,
    unitSymbol: formatters.getUnitSymbol('rain'),
    minScaleY: MIN_SCALE_RAIN_MM,
    formatValue: formatters.formatRain,
    peakLabel: intervalHours === 1 ? describeHeaviestRain(samples, formatters) : undefined,
  };
}
