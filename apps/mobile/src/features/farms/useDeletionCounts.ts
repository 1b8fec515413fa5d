import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../api/useApiClient';
import { useDatabase } from '../../storage/useDatabase';
import { useIsOnline } from '../../sync/DataContext';
import { useRequestSync } from '../../sync/useRequestSync';
import { countLocalRecords, type DeletionCounts, type DeletionScope } from './deletionCounts';

/** Counts what a deletion removes: on the server if it answers, otherwise on the device. */
export function useDeletionCounts(scope: DeletionScope): UseQueryResult<DeletionCounts> {
  const apiClient = useApiClient();
  const database = useDatabase();
  const requestSync = useRequestSync();
  const isOnline = useIsOnline();

  async function fetchServerCounts(): Promise<DeletionCounts> {
    // Unsent entries must reach the server before it counts.
    await requestSync();
    const path = scope.unitId ? `/units/${scope.unitId}` : `/farms/${scope.farmId}`;
    return (await apiClient.get<DeletionCounts>(`${path}/deletion-counts`)).data;
  }

  const readLocalCounts = (): Promise<DeletionCounts> => countLocalRecords(database, scope);

  return useQuery({
    queryKey: ['deletionCounts', scope.farmId, scope.unitId, isOnline],
    queryFn: () => (isOnline ? fetchServerCounts().catch(readLocalCounts) : readLocalCounts()),
    gcTime: 0,
  });
}
