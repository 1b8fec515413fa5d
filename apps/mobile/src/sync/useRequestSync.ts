import type { SyncEngine } from './createSyncEngine';
import { useSession } from './DataContext';

export function useRequestSync(): SyncEngine['requestSync'] {
  return useSession().syncEngine.requestSync;
}
