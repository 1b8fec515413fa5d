import type { UseQueryResult } from '@tanstack/react-query';

import type { EntityName, EntityRecords } from '../api/types';
import { getRecord } from './recordQueries';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The query's data is null when the record does not exist or `id` is absent. */
export function useRecord<Entity extends EntityName>(
  entity: Entity,
  id: string | null | undefined,
): UseQueryResult<EntityRecords[Entity] | null> {
  return useDatabaseQuery({
    queryKey: ['record', entity, id],
    topics: [entity],
    readData: async (database) => (id ? getRecord(database, entity, id) : null),
  });
}
