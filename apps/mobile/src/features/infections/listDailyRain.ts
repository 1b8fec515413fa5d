import { addDays, startOfDay } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';

import type { Schemas } from '../../api/types';
import type { RainSample } from '../../components/charts/createRainSeries';
import { type DateInput, getEpochMs, parseDate } from '../../formatting/dates';
import type { UnitHour } from '../../storage/weatherHours';
import type { InfectionEvent } from './types';

interface RainAmount {
  startMs: number;
  rainMm: number;
}

interface DailyRainInputs {
  /** They include the hour that was running at `computedAt`. */
  pastDays: readonly Schemas['DailySummary'][];
  computedAt: string;
  /** In ascending order of time. */
  hours: readonly UnitHour[];
  /** Of one disease, so that their wet periods do not overlap. */
  events: readonly InfectionEvent[];
}

function getDayEndMs(time: DateInput): number {
  return addDays(startOfDay(parseDate(time)), 1).getTime();
}

/** Events are forecast further ahead than the stored hours. Returns the rain of theirs that `hourlyRain` lacks. */
function listLaterEventRain(
  events: readonly InfectionEvent[],
  hourlyRain: readonly RainAmount[],
  computedAtMs: number,
): RainAmount[] {
  const lastHour = hourlyRain.at(-1);
  const horizonMs = lastHour ? lastHour.startMs + millisecondsInHour : computedAtMs;
  return events
    .filter((event) => getEpochMs(event.startedAt) >= computedAtMs && getEpochMs(event.endedAt) > horizonMs)
    .map((event) => {
      const eventStartMs = getEpochMs(event.startedAt);
      const countedRainMm = hourlyRain
        .filter(({ startMs }) => startMs >= eventStartMs)
        .reduce((sum, { rainMm }) => sum + rainMm, 0);
      return { startMs: Math.max(eventStartMs, horizonMs), rainMm: event.rainMm - countedRainMm };
    })
    .filter(({ rainMm }) => rainMm > 0);
}

/** Returns the past and the forecast rain of each day, oldest first. */
export function listDailyRain({ pastDays, computedAt, hours, events }: DailyRainInputs): RainSample[] {
  const computedAtMs = getEpochMs(computedAt);
  const hourlyRain = hours.flatMap(({ time, rainMm }) => {
    const startMs = getEpochMs(time) - millisecondsInHour;
    return rainMm !== null && startMs >= computedAtMs ? [{ startMs, rainMm }] : [];
  });

  const samplesByTime = new Map<number, RainSample>();
  for (const { date, rainMm } of pastDays) {
    const time = getDayEndMs(date);
    samplesByTime.set(time, { time, rainMm });
  }
  for (const { startMs, rainMm } of [
    ...hourlyRain,
    ...listLaterEventRain(events, hourlyRain, computedAtMs),
  ]) {
    const time = getDayEndMs(startMs);
    const sample = samplesByTime.get(time) ?? { time, rainMm: null };
    samplesByTime.set(time, { ...sample, forecastRainMm: (sample.forecastRainMm ?? 0) + rainMm });
  }
  return [...samplesByTime.values()].sort(
    (first, second) => getEpochMs(first.time) - getEpochMs(second.time),
  );
}
