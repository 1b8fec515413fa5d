import type { User } from '../../src/api/types';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'giulia@example.com',
    displayName: 'Giulia Ferrero',
    alertThreshold: 'high',
    unitSystem: 'metric',
    createdAt: '2026-01-01T00:00:00Z',
    updatedAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
