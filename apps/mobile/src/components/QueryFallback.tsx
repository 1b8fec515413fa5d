import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';

interface QueryState {
  isPending: boolean;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryState;
  /** What the query reads, in the user's words: "unit", "treatment". */
  subject?: string;
  skeletonHeights?: readonly number[];
}

/** Fills a screen or tab whose database query has no data: it is pending, has failed, or found no record. */
export function QueryFallback({ query, subject = 'record', skeletonHeights }: QueryFallbackProps): ReactNode {
  return (
    <ScrollContent>
      {query.isPending && <Skeleton heights={skeletonHeights} />}
      {query.error && (
        <ErrorState message="The records on this phone could not be read." onRetry={() => query.refetch()} />
      )}
      {!query.isPending && !query.error && (
        <EmptyState
          sprite="vineDormant"
          title={`This ${subject} is gone`}
          message="It was deleted, or you no longer have access to it."
        />
      )}
    </ScrollContent>
  );
}
