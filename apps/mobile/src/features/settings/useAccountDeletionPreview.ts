import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../api/types';
import { useIsOnline, useSession } from '../../sync/DataContext';

type AccountDeletionPreview = Schemas['AccountDeletionPreview'];

/**
 * Fetches the farms that would be deleted with the account. It syncs first, so that the server knows
 * every unsent farm and an exported spray register holds every member's treatments.
 */
export function useAccountDeletionPreview(): UseQueryResult<AccountDeletionPreview> {
  const { apiClient, requestSync, statusStore } = useSession().syncEngine;

  return useQuery({
    queryKey: ['accountDeletionPreview'],
    async queryFn() {
      const previousSyncedAt = statusStore.getState().lastSyncedAt;
      await requestSync();
      const { lastError, lastSyncedAt } = statusStore.getState();
      const hasPulled = lastSyncedAt !== previousSyncedAt;
      if (lastError && !hasPulled) throw lastError;
      return (await apiClient.get<AccountDeletionPreview>('/account/deletion-preview')).data;
    },
    enabled: useIsOnline(),
    gcTime: 0,
  });
}
