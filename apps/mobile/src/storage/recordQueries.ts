import type { EntityName, EntityRecords } from '../api/types';
import type { DatabaseReader } from './LocalDatabase';

export interface RecordFilter {
  farmId?: string;
  unitId?: string;
}

/** Bounds on a record's date or time, compared as ISO 8601 text. */
export interface SortTimeRange {
  from: string;
  before: string;
}

/** Parses the `data` column of a row of `_entity`. */
export function parseRecord<Entity extends EntityName>(_entity: Entity, data: string): EntityRecords[Entity] {
  return JSON.parse(data) as EntityRecords[Entity];
}

export async function getRecord<Entity extends EntityName>(
  database: DatabaseReader,
  entity: Entity,
  id: string,
): Promise<EntityRecords[Entity] | null> {
  const [row] = await database.selectRows<{ data: string }>(
    'SELECT data FROM records WHERE entity = ? AND id = ?',
    [entity, id],
  );
  return row ? parseRecord(entity, row.data) : null;
}

function buildRecordQuery(
  entity: EntityName,
  { farmId, unitId }: RecordFilter,
  sortTimeRange?: SortTimeRange,
): { sql: string; parameters: string[] } {
  const conditions = ['entity = ?'];
  const parameters: string[] = [entity];
  if (farmId !== undefined) {
    conditions.push('farm_id = ?');
    parameters.push(farmId);
  }
  if (unitId !== undefined) {
    conditions.push('unit_id = ?');
    parameters.push(unitId);
  }
  if (sortTimeRange !== undefined) {
    conditions.push('sort_time >= ? AND sort_time < ?');
    parameters.push(sortTimeRange.from, sortTimeRange.before);
  }
  return { sql: `SELECT data FROM records WHERE ${conditions.join(' AND ')}`, parameters };
}

/** Lists the matching records, newest first. */
export async function listRecords<Entity extends EntityName>(
  database: DatabaseReader,
  entity: Entity,
  filter: RecordFilter = {},
  sortTimeRange?: SortTimeRange,
): Promise<EntityRecords[Entity][]> {
  const { sql, parameters } = buildRecordQuery(entity, filter, sortTimeRange);
  const rows = await database.selectRows<{ data: string }>(`${sql} ORDER BY sort_time DESC, id`, parameters);
  return rows.map((row) => parseRecord(entity, row.data));
}

/**
 * Returns the matching records in no defined order, parsing each when it is iterated. For a large
 * result, this avoids SQLite's sort in temporary files and lets a caller discard each parsed record.
 */
export async function scanRecords<Entity extends EntityName>(
  database: DatabaseReader,
  entity: Entity,
  filter: RecordFilter,
  sortTimeRange?: SortTimeRange,
): Promise<Iterable<EntityRecords[Entity]>> {
  const { sql, parameters } = buildRecordQuery(entity, filter, sortTimeRange);
  const rows = await database.selectRows<{ data: string }>(sql, parameters);
  return {
    *[Symbol.iterator]() {
      for (const row of rows) yield parseRecord(entity, row.data);
    },
  };
}
