import { useCallback } from 'react';

import type { SyncEngine } from './createSyncEngine';
import { useSession } from './DataContext';

/** Returns a function that saves records locally in one transaction and then starts a sync. */
export function useSaveRecords(): SyncEngine['saveRecords'] {
  const { saveRecords, requestSync } = useSession().syncEngine;
  return useCallback(
    async (entity, records) => {
      await saveRecords(entity, records);
      void requestSync();
    },
    [saveRecords, requestSync],
  );
}
