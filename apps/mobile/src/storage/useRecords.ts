import type { UseQueryResult } from '@tanstack/react-query';

import type { EntityName, EntityRecords } from '../api/types';
import { listRecords, type RecordFilter } from './recordQueries';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The query's data lists the matching records, newest first. */
export function useRecords<Entity extends EntityName>(
  entity: Entity,
  filter: RecordFilter = {},
): UseQueryResult<EntityRecords[Entity][]> {
  return useDatabaseQuery({
    queryKey: ['records', entity, filter.farmId, filter.unitId],
    topics: [entity],
    readData: (database) => listRecords(database, entity, filter),
  });
}
