import type { Scouting } from '../../src/api/types';

export function buildScouting(overrides: Partial<Scouting> = {}): Scouting {
  return {
    id: 'scouting-1',
    farmId: 'farm-1',
    unitId: 'unit-1',
    authorId: 'user-1',
    date: '2026-06-01',
    symptoms: false,
    disease: 'downy_mildew',
    incidencePct: 0,
    severityPct: 0,
    bbchStage: null,
    photoUrls: [],
    notes: '',
    createdAt: '2026-06-01T09:00:00Z',
    updatedAt: '2026-06-01T09:00:00Z',
    ...overrides,
  };
}
