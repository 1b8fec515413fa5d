import type { UnitHour } from '../../src/storage/weatherHours';
import type { FakeServer } from '../createFakeServer';

export function buildUnitHour(overrides: Partial<UnitHour> = {}): UnitHour {
  const { source = 'station' } = overrides;
  return {
    time: '2027-06-09T09:00:00Z',
    airTempC: 18,
    relHumidityPct: 70,
    rainMm: 0,
    leafWetnessMin: null,
    windSpeedKmh: 8,
    isWet: false,
    source,
    rainSource: source,
    ...overrides,
  };
}

/** Serves the `hours` up to the snapshot's time as readings, and the later ones as the forecast. */
export function serveUnitHours(
  server: FakeServer,
  snapshot: { unitId: string; weatherSourceKey: string; computedAt: string },
  hours: UnitHour[],
  { historyFrom = '2001-01-01T00:00:00Z', changedFrom = '2001-01-01T00:00:00Z' } = {},
) {
  const isPast = (hour: UnitHour) => Date.parse(hour.time) <= Date.parse(snapshot.computedAt);
  server.setRoute(`GET /units/${snapshot.unitId}/readings`, () => ({
    data: {
      sourceKey: snapshot.weatherSourceKey,
      cursor: `cursor-${snapshot.computedAt}`,
      historyFrom,
      changedFrom,
      readings: hours.filter((hour) => isPast(hour) || hour.source === 'station'),
    },
  }));
  server.setRoute(`GET /units/${snapshot.unitId}/forecast`, () => ({
    data: {
      fetchedAt: snapshot.computedAt,
      ageMinutes: 0,
      readings: hours.filter((hour) => !isPast(hour) && hour.source === 'forecast'),
    },
  }));
}
