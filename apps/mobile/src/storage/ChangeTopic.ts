import type { EntityName } from '../api/types';

/** A part of the database that queries depend on. A change to "all" reruns every query. */
export type ChangeTopic = EntityName | 'outbox' | 'rejections' | 'weatherHours' | 'all';

/** Resolves once the queries that depend on `topics` have been rerun. */
export type NotifyChange = (topics: readonly ChangeTopic[]) => Promise<void>;
