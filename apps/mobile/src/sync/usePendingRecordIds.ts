import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { listPendingRecordIds } from './outbox';

const EMPTY_SET: ReadonlySet<string> = new Set();

/** Returns the ids of the records that have a mutation which the server has not accepted. */
export function usePendingRecordIds(): ReadonlySet<string> {
  const { data } = useDatabaseQuery({
    queryKey: ['pendingRecordIds'],
    topics: ['outbox'],
    readData: async (database) => new Set(await listPendingRecordIds(database)),
  });
  return data ?? EMPTY_SET;
}
