import { addDays, startOfDay } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';

import type { UnitHour } from '../../storage/weatherHours';

export interface ValueStatistics {
  min: number;
  max: number;
  mean: number;
  sum: number;
}

/** A statistic is null when no hour has its value. */
export interface WeatherStatistics {
  airTempC: ValueStatistics | null;
  relHumidityPct: ValueStatistics | null;
  rainMm: ValueStatistics | null;
  wetHours: ValueStatistics | null;
  hourCount: number;
  stationHourCount: number;
  wetnessSensorHourCount: number;
}

/** The weather of one hour or one local day. */
export interface WeatherInterval {
  /** End of the interval, in epoch milliseconds. */
  time: number;
  airTempC: number | null;
  relHumidityPct: number | null;
  rainMm: number | null;
  wetHours: number | null;
  /** Most of its hours come from the forecast service. */
  isForecast: boolean;
}

function computeValueStatistics(values: readonly (number | null)[]): ValueStatistics | null {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return null;
  const sum = knownValues.reduce((total, value) => total + value);
  return {
    min: Math.min(...knownValues),
    max: Math.max(...knownValues),
    mean: sum / knownValues.length,
    sum,
  };
}

/** Returns the wet fraction of the hour: the sensor's, or else the server's estimate. */
function getWetHours(hour: UnitHour): number | null {
  if (hour.leafWetnessMin !== null) return hour.leafWetnessMin / minutesInHour;
  if (hour.isWet) return 1;
  return hour.relHumidityPct === null ? null : 0;
}

export function computeWeatherStatistics(hours: readonly UnitHour[]): WeatherStatistics {
  return {
    airTempC: computeValueStatistics(hours.map((hour) => hour.airTempC)),
    relHumidityPct: computeValueStatistics(hours.map((hour) => hour.relHumidityPct)),
    rainMm: computeValueStatistics(hours.map((hour) => hour.rainMm)),
    wetHours: computeValueStatistics(hours.map(getWetHours)),
    hourCount: hours.length,
    stationHourCount: hours.filter((hour) => hour.source === 'station').length,
    wetnessSensorHourCount: hours.filter((hour) => hour.leafWetnessMin !== null).length,
  };
}

/** Groups ascending `hours` by hour or by local day. The hour that ends at midnight closes its day. */
export function groupWeatherIntervals(
  hours: readonly UnitHour[],
  interval: 'hour' | 'day',
): WeatherInterval[] {
  const hoursByEnd = new Map<number, UnitHour[]>();
  for (const hour of hours) {
    const hourEndMs = Date.parse(hour.time);
    const endMs = interval === 'hour' ? hourEndMs : addDays(startOfDay(hourEndMs - 1), 1).getTime();
    hoursByEnd.set(endMs, [...(hoursByEnd.get(endMs) ?? []), hour]);
  }
  return [...hoursByEnd].map(([time, intervalHours]) => {
    const statistics = computeWeatherStatistics(intervalHours);
    return {
      time,
      airTempC: statistics.airTempC?.mean ?? null,
      relHumidityPct: statistics.relHumidityPct?.mean ?? null,
      rainMm: statistics.rainMm?.sum ?? null,
      wetHours: statistics.wetHours?.sum ?? null,
      isForecast: statistics.stationHourCount < statistics.hourCount / 2,
    };
  });
}
