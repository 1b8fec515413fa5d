import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChangeTopic } from './ChangeTopic';
import type { DatabaseReader } from './LocalDatabase';
import { useDatabase } from './useDatabase';

export interface DatabaseQueryOptions<Data> {
  /** Must contain every value that `readData` depends on. */
  queryKey: QueryKey;
  topics: readonly ChangeTopic[];
  readData: (database: DatabaseReader) => Promise<Data>;
  /** Keeps the previous key's data until the new key's data is read. */
  keepsPreviousData?: boolean;
}

/** Reads from SQLite, and again whenever one of `topics` changes. */
export function useDatabaseQuery<Data>({
  queryKey,
  topics,
  readData,
  keepsPreviousData = false,
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['database', ...queryKey],
    queryFn: () => readData(database),
    meta: { topics },
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
