import type { Role } from '../../api/types';

export const ROLES = ['agronomist', 'technician', 'owner'] as const satisfies readonly Role[];

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  agronomist: 'Agronomist',
  technician: 'Technician',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Can do everything, including editing or deleting the farm, its units and its members.',
  agronomist: 'Sees the whole farm, logs treatments and scoutings, and can edit any scouting.',
  technician:
    'Sees the whole farm, logs treatments and scoutings, can edit any treatment, links stations and imports scans.',
};

export const ROLE_OPTIONS = ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DESCRIPTIONS[role],
}));
