import type { Station } from '../../src/features/stations/types';

export function buildStation(overrides: Partial<Station> = {}): Station {
  const { unitIds = ['unit-1'] } = overrides;
  const time = new Date(Date.now() - 4 * 60_000).toISOString();
  return {
    id: 'station-1',
    farmId: 'farm-1',
    externalId: 'WS-1',
    name: 'Winery mast',
    unitId: unitIds[0] ?? null,
    unitIds,
    createdAt: '2027-01-01T08:00:00Z',
    lastReadingAt: time,
    status: 'online',
    readingCount: 1440,
    latestValues: { time, airTempC: 18.4, relHumidityPct: 72, dayRainMm: 3.2, dayLeafWetnessMin: 270 },
    warnings: [],
    calibrations: unitIds.map((unitId) => ({ unitId, humidityBiasPct: 2, pairedHourCount: 336 })),
    preferredRainGauge: 'bucket',
    leafWetnessScale: 'percent',
    leafWetThresholdPct: 50,
    ...overrides,
  };
}
