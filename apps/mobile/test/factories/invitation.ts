import type { Invitation } from '../../src/api/types';

export function buildInvitation(overrides: Partial<Invitation> = {}): Invitation {
  return {
    id: 'invitation-1',
    farmName: 'Quinta do Vale',
    invitedByName: 'Rui Costa',
    role: 'agronomist',
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
