import { useCallback } from 'react';

import type { SyncEngine } from './createSyncEngine';
import { useSession } from './DataContext';

/** Returns a function that deletes a record and its descendants locally and then starts a sync. */
export function useDeleteRecord(): SyncEngine['deleteRecord'] {
  const { deleteRecord, requestSync } = useSession().syncEngine;
  return useCallback(
    async (entity, id) => {
      await deleteRecord(entity, id);
      void requestSync();
    },
    [deleteRecord, requestSync],
  );
}
