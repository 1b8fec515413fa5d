import { useMemo } from 'react';

import type { Role, Treatment } from '../../api/types';
import { getRecord, listRecords } from '../../storage/recordQueries';
import type { DatabaseReader } from '../../storage/LocalDatabase';
import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { useSession } from '../../sync/DataContext';

type AuthoredRecord = Pick<Treatment, 'authorId'>;

/** Decides what a screen offers. The server enforces the same rules. */
export interface FarmPermissions {
  role: Role | null;
  isLoading: boolean;
  /** Edit or delete the farm, its units and its members. */
  canManageFarm: boolean;
  /** Link stations, and import scans and station files. */
  canManageDataSources: boolean;
  canLogEntries: boolean;
  canEditTreatment: (treatment: AuthoredRecord) => boolean;
  canEditScouting: (scouting: AuthoredRecord) => boolean;
}

export async function getFarmRole(
  database: DatabaseReader,
  farmId: string,
  userId: string,
): Promise<Role | null> {
  const memberships = await listRecords(database, 'membership', { farmId });
  const membership = memberships.find((item) => item.userId === userId && item.status === 'active');
  if (membership) return membership.role;
  // The server creates the owner's membership, so a farm that has not synced has none.
  const farm = await getRecord(database, 'farm', farmId);
  return farm?.ownerId === userId ? 'owner' : null;
}

/** Every permission is false while loading, and when `farmId` is absent. */
export function useFarmPermissions(farmId: string | null | undefined): FarmPermissions {
  const userId = useSession().user.id;
  const { data: role = null, isPending } = useDatabaseQuery({
    queryKey: ['farmRole', farmId],
    topics: ['farm', 'membership'],
    readData: async (database) => (farmId ? getFarmRole(database, farmId, userId) : null),
  });

  return useMemo(() => {
    const isOwner = role === 'owner';
    const isAuthor = (record: AuthoredRecord): boolean => role !== null && record.authorId === userId;
    return {
      role,
      isLoading: isPending,
      canManageFarm: isOwner,
      canManageDataSources: isOwner || role === 'technician',
      canLogEntries: role !== null,
      canEditTreatment: (treatment) => isOwner || role === 'technician' || isAuthor(treatment),
      canEditScouting: (scouting) => isOwner || role === 'agronomist' || isAuthor(scouting),
    };
  }, [role, isPending, userId]);
}
