import { type Query, QueryCache, QueryClient } from '@tanstack/react-query';

import type { CrashReporter } from '../services/CrashReporter';
import type { ChangeTopic } from './ChangeTopic';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly ChangeTopic[] };
  }
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    // SQLite queries must run offline, and API calls must fail visibly instead of pausing.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        if (query.meta?.topics) crashReporter.reportError(error);
      },
    }),
  });
}

export async function refreshDatabaseQueries(
  queryClient: QueryClient,
  changedTopics: readonly ChangeTopic[],
): Promise<void> {
  const topicSet = new Set(changedTopics);
  const predicate = (query: Query): boolean =>
    query.meta?.topics?.some((topic) => topicSet.has('all') || topicSet.has(topic)) ?? false;

  // A form that mounts later must not take its initial values from a stale cached record.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // Invalidation alone reuses a first fetch that is in flight and may predate the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
