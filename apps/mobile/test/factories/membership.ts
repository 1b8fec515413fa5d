import type { Membership } from '../../src/api/types';

const MEMBER_PERMISSIONS = ['read_farm', 'write_own_log_entries'] as const;
const ROLE_PERMISSIONS: Record<Membership['role'], Membership['permissions']> = {
  owner: [
    ...MEMBER_PERMISSIONS,
    'edit_any_treatment',
    'edit_any_scouting',
    'manage_data_sources',
    'manage_farm',
  ],
  agronomist: [...MEMBER_PERMISSIONS, 'edit_any_scouting'],
  technician: [...MEMBER_PERMISSIONS, 'edit_any_treatment', 'manage_data_sources'],
};

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: 'membership-1',
    farmId: 'farm-1',
    userId: 'user-1',
    displayName: 'Giulia Ferrero',
    inviteEmail: 'giulia@example.com',
    role: 'owner',
    status: 'active',
    permissions: ROLE_PERMISSIONS[overrides.role ?? 'owner'],
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
