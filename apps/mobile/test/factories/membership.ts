import type { Membership } from '../../src/api/types';

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: 'membership-1',
    farmId: 'farm-1',
    userId: 'user-1',
    displayName: 'Giulia Ferrero',
    inviteEmail: 'giulia@example.com',
    role: 'owner',
    status: 'active',
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
