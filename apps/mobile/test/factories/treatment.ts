import type { Treatment } from '../../src/api/types';

export function buildTreatment(overrides: Partial<Treatment> = {}): Treatment {
  const id = overrides.id ?? 'treatment-1';
  return {
    id,
    farmId: 'farm-1',
    unitId: 'unit-1',
    authorId: 'user-1',
    applicationId: `application-of-${id}`,
    appliedAt: '2026-06-01T08:00:00Z',
    product: 'Copper 20 WG',
    activeIngredient: 'Copper hydroxide',
    dose: 2,
    doseUnit: 'kg/ha',
    areaHa: 3.2,
    targetDisease: 'downy_mildew',
    operator: '',
    notes: '',
    protectionDays: 10,
    bbchStage: null,
    authorisationNumber: '',
    copperContentPct: null,
    reEntryHours: null,
    preHarvestDays: null,
    createdAt: '2026-06-01T09:00:00Z',
    updatedAt: '2026-06-01T09:00:00Z',
    ...overrides,
  };
}
