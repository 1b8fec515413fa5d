import { useMemo } from 'react';

import type { Membership, Role, Treatment } from '../../api/types';
import type { DatabaseReader } from '../../storage/LocalDatabase';
import { getRecord, listRecords } from '../../storage/recordQueries';
import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { useSession } from '../../sync/DataContext';

type AuthoredRecord = Pick<Treatment, 'authorId'>;
type Permission = Membership['permissions'][number];

interface FarmAccess {
  role: Role;
  permissions: readonly Permission[] | 'all';
}

/** Decides what a screen offers. The server enforces the same permissions. */
export interface FarmPermissions {
  role: Role | null;
  isLoading: boolean;
  /** Edit or delete the farm, its units and its members. */
  canManageFarm: boolean;
  /** Link stations, and import scans and station files. */
  canManageDataSources: boolean;
  canEditTreatment: (treatment: AuthoredRecord) => boolean;
  canEditScouting: (scouting: AuthoredRecord) => boolean;
}

async function getFarmAccess(
  database: DatabaseReader,
  farmId: string,
  userId: string,
): Promise<FarmAccess | null> {
  const memberships = await listRecords(database, 'membership', { farmId });
  const ownMembership = memberships.find((membership) => membership.userId === userId);
  if (ownMembership) return ownMembership;
  // The server creates the owner's membership, so a farm that has not synced has none.
  const farm = await getRecord(database, 'farm', farmId);
  return farm?.ownerId === userId ? { role: 'owner', permissions: 'all' } : null;
}

/** Every permission is false while loading, and when `farmId` is absent. */
export function useFarmPermissions(farmId: string | null | undefined): FarmPermissions {
  const userId = useSession().user.id;
  const { data: access, isPending } = useDatabaseQuery({
    queryKey: ['farmAccess', farmId],
    topics: ['farm', 'membership'],
    readData: async (database) => (farmId ? getFarmAccess(database, farmId, userId) : null),
  });

  return useMemo(() => {
    const permissions = access?.permissions ?? [];
    const hasPermission = (permission: Permission): boolean =>
      permissions === 'all' || permissions.includes(permission);
    const canLogEntries = hasPermission('write_own_log_entries');
    const canEditOwnEntry = (entry: AuthoredRecord): boolean => canLogEntries && entry.authorId === userId;
    return {
      role: access?.role ?? null,
      isLoading: isPending,
      canManageFarm: hasPermission('manage_farm'),
      canManageDataSources: hasPermission('manage_data_sources'),
      canEditTreatment: (treatment) => hasPermission('edit_any_treatment') || canEditOwnEntry(treatment),
      canEditScouting: (scouting) => hasPermission('edit_any_scouting') || canEditOwnEntry(scouting),
    };
  }, [access, isPending, userId]);
}
