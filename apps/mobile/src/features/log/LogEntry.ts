import type { EntityRecords } from '../../api/types';
import type { FarmPermissions } from '../members/useFarmPermissions';

export type LogEntity = 'treatment' | 'scouting';
export type LogEntry = EntityRecords[LogEntity];

export function canEditEntry(permissions: FarmPermissions, entity: LogEntity, entry: LogEntry): boolean {
  return entity === 'treatment' ? permissions.canEditTreatment(entry) : permissions.canEditScouting(entry);
}

export const READ_ONLY_MESSAGES: Record<LogEntity, string> = {
  treatment: 'Only its author, an owner or a technician can change this treatment.',
  scouting: 'Only its author, an owner or an agronomist can change this scouting.',
};
