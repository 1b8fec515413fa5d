import { millisecondsInHour } from 'date-fns/constants';

import { COLORS } from '../../constants/colors';
import type { Formatters } from '../../formatting/createFormatters';
import { getEpochMs, type DateInput } from '../../formatting/dates';
import type { BarSeries } from './types';

const MIN_SCALE_RAIN_MM = 3;

export interface RainSample {
  /** The end of the interval. */
  time: DateInput;
  rainMm: number | null;
}

export function createRainSeries(
  samples: readonly RainSample[],
  intervalHours: number,
  formatters: Formatters,
): BarSeries {
  return {
    label: 'Rain',
    color: COLORS.rain,
    points: samples.map(({ time, rainMm }) => ({ x: getEpochMs(time), y: rainMm })),
    intervalX: intervalHours * millisecondsInHour,
    unitSymbol: formatters.getUnitSymbol('rain'),
    minScaleY: MIN_SCALE_RAIN_MM,
    formatValue: formatters.formatRain,
  };
}
