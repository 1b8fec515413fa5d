import { differenceInHours, eachDayOfInterval, eachHourOfInterval } from 'date-fns';

import type { DateFormatters } from '../../formatting/dates';
import type { Axis, AxisTick, XAxis } from './types';

const STEP_MULTIPLIERS = [1, 2, 3, 5, 10, 20, 30];
const X_TICK_COUNT = 5;
const MAX_HOURS_WITH_HOUR_TICKS = 72;

interface ValueAxisOptions {
  formatTick: (value: number) => string;
  sectionCount?: number;
  /** Lower bound of the distance between ticks; it keeps a constant series from collapsing the axis. */
  minStep?: number;
}

/** Creates the narrowest axis of `sectionCount` round steps that contains every known value. */
export function createValueAxis(
  values: readonly (number | null)[],
  { formatTick, sectionCount = 2, minStep = 1 }: ValueAxisOptions,
): Axis {
  const knownValues = values.filter((value) => value !== null);
  const lowestValue = knownValues.length > 0 ? Math.min(...knownValues) : 0;
  const highestValue = Math.max(lowestValue, ...knownValues);
  const exactStep = Math.max((highestValue - lowestValue) / sectionCount, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const getAxisMin = (step: number): number => {
    const alignment = step >= 10 * magnitude ? 5 * magnitude : step;
    return Math.floor(lowestValue / alignment) * alignment;
  };
  const step =
    STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
      (candidate) =>
        candidate >= exactStep && getAxisMin(candidate) + sectionCount * candidate >= highestValue,
    ) ?? exactStep;
  const tickValues = Array.from({ length: sectionCount + 1 }, (_, index) => getAxisMin(step) + index * step);
  return createFixedAxis(tickValues, formatTick);
}

/** Creates an axis that spans the given tick values. */
export function createFixedAxis(tickValues: readonly number[], formatTick: (value: number) => string): Axis {
  return {
    min: Math.min(...tickValues),
    max: Math.max(...tickValues),
    ticks: tickValues.map((value) => ({ value, label: formatTick(value) })),
  };
}

interface TimeAxisOptions {
  start: Date;
  end: Date;
  now: Date;
  formatters: DateFormatters;
  /** Days between ticks. By default, a period of days has about five ticks. */
  tickIntervalDays?: number;
}

export function createTimeAxis(options: TimeAxisOptions): XAxis {
  const { start, end, now, formatters } = options;
  const hasHourTicks = differenceInHours(end, start) <= MAX_HOURS_WITH_HOUR_TICKS;
  return {
    min: start.getTime(),
    max: end.getTime(),
    ticks: (hasHourTicks ? createHourTicks(options) : createDayTicks(options)).filter(
      (tick) => tick.value >= start.getTime(),
    ),
    formatValue: (x) => formatters.formatDayTime(x, now),
    nowX: now >= start && now <= end ? now.getTime() : undefined,
  };
}

function createHourTicks({ start, end, formatters }: TimeAxisOptions): AxisTick[] {
  const intervalHours = differenceInHours(end, start) <= 30 ? 6 : 12;
  return eachHourOfInterval({ start, end })
    .filter((hour) => hour.getHours() % intervalHours === 0)
    .map((hour) => ({
      value: hour.getTime(),
      label: hour.getHours() === 0 ? formatters.formatWeekday(hour) : formatters.formatHour(hour),
    }));
}

function createDayTicks({ start, end, formatters, tickIntervalDays }: TimeAxisOptions): AxisTick[] {
  const days = eachDayOfInterval({ start, end }).slice(1);
  const intervalDays = tickIntervalDays ?? Math.ceil(days.length / X_TICK_COUNT);
  const formatTick = intervalDays <= 2 ? formatters.formatWeekday : formatters.formatMonthDay;
  return days
    .filter((_, index) => index % intervalDays === 0)
    .map((day) => ({ value: day.getTime(), label: formatTick(day) }));
}
