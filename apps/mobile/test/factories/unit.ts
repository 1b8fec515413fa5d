import type { VineyardUnit } from '../../src/api/types';

export function buildUnit(overrides: Partial<VineyardUnit> = {}): VineyardUnit {
  return {
    id: 'unit-1',
    farmId: 'farm-1',
    name: 'North slope',
    lat: 44.61,
    lon: 7.94,
    timeZone: 'Europe/Rome',
    areaHa: 3.2,
    variety: 'Nebbiolo',
    rowSpacingM: 2.5,
    vineSpacingM: 0.9,
    trainingSystem: 'Guyot',
    soilTexture: 'Clay loam',
    soilPh: null,
    organicMatterPct: null,
    bbchStage: 65,
    shootLengthCm: 60,
    stageObservedAt: '2026-06-01T08:00:00Z',
    stationId: null,
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
