import { useSession } from '../sync/DataContext';
import type { DatabaseReader } from './LocalDatabase';

export function useDatabase(): DatabaseReader {
  return useSession().syncEngine.database;
}
