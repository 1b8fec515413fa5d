import type { Farm } from '../../src/api/types';

export function buildFarm(overrides: Partial<Farm> = {}): Farm {
  return {
    id: 'farm-1',
    name: 'Colle Alto',
    region: 'Piedmont',
    ownerId: 'user-1',
    monitoredDiseases: ['downy_mildew', 'powdery_mildew'],
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
