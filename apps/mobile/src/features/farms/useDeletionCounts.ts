import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../api/useApiClient';
import { useDatabase } from '../../storage/useDatabase';
import { useIsOnline } from '../../sync/DataContext';
import { useRequestSync } from '../../sync/useRequestSync';
import {
  countLocalRecords,
  mergeCounts,
  type DeletionCounts,
  type DeletionScope,
  type ServerCounts,
} from './deletionCounts';

/** Counts what a deletion removes: on the device, and on the server if it answers. */
export function useDeletionCounts(scope: DeletionScope): UseQueryResult<DeletionCounts> {
  const apiClient = useApiClient();
  const database = useDatabase();
  const requestSync = useRequestSync();
  const isOnline = useIsOnline();

  async function fetchServerCounts(): Promise<ServerCounts> {
    // Unsent entries must reach the server before it counts.
    await requestSync();
    const path = scope.unitId ? `/units/${scope.unitId}` : `/farms/${scope.farmId}`;
    return (await apiClient.get<ServerCounts>(`${path}/deletion-counts`)).data;
  }

  async function loadCounts(): Promise<DeletionCounts> {
    const serverCounts = isOnline ? await fetchServerCounts().catch(() => null) : null;
    const localCounts = await countLocalRecords(database, scope);
    return serverCounts ? mergeCounts(localCounts, serverCounts) : localCounts;
  }

  return useQuery({
    queryKey: ['deletionCounts', scope.farmId, scope.unitId, isOnline],
    queryFn: loadCounts,
    gcTime: 0,
  });
}
