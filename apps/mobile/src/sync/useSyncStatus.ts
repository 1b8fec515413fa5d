import { useStore } from 'zustand';

import type { SyncEngineStatus } from './createSyncEngine';
import { useIsOnline, useSession } from './DataContext';

export interface SyncStatus extends SyncEngineStatus {
  isOnline: boolean;
}

export function useSyncStatus(): SyncStatus {
  const status = useStore(useSession().syncEngine.statusStore);
  return { ...status, isOnline: useIsOnline() };
}
