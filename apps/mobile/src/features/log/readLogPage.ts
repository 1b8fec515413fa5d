import type { SqlValue } from '../../services/SqlDatabase';
import type { DatabaseReader } from '../../storage/LocalDatabase';
import { parseRecord } from '../../storage/recordQueries';
import { createSearchPatterns } from './createSearchPatterns';
import type { LogEntity, LogEntry } from './LogEntry';

export interface LogFilter {
  entity: LogEntity | null;
  unitId: string | null;
  searchText: string;
}

export interface LogRow {
  entry: LogEntry;
  unitName: string | null;
  /** ISO date in the device's time zone. */
  day: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export interface LogPage {
  rows: LogRow[];
  hasMore: boolean;
}

interface StoredRow {
  entity: LogEntity;
  data: string;
  unitName: string | null;
  day: string;
}

const SEARCHED_TEXT = `concat_ws(' ',
  unitName, data ->> 'product', data ->> 'activeIngredient', data ->> 'operator', data ->> 'notes',
  replace(coalesce(data ->> 'targetDisease', data ->> 'disease'), '_', ' ')
)`;

/** Reads the newest `limit` entries that match `filter`. A scouting has no time, so its creation orders it within its day. */
export async function readLogPage(
  database: DatabaseReader,
  farmId: string,
  { entity, unitId, searchText }: LogFilter,
  limit: number,
): Promise<LogPage> {
  const searchPatterns = createSearchPatterns(searchText);
  const conditions = [
    unitId ? 'unit_id = ?' : 'farm_id = ?',
    'entity IN (?, ?)',
    ...searchPatterns.map(() => `${SEARCHED_TEXT} GLOB ?`),
  ];
  const conditionValues: SqlValue[] = [
    unitId ?? farmId,
    entity ?? 'treatment',
    entity ?? 'scouting',
    ...searchPatterns,
  ];

  const storedRows = await database.selectRows<StoredRow>(
    `WITH units AS MATERIALIZED (
       SELECT unit_id, data ->> 'name' AS unitName FROM records WHERE entity = 'unit' AND farm_id = ?
     )
     SELECT entity, data, unitName, iif(entity = 'treatment', date(sort_time, 'localtime'), sort_time) AS day
     FROM records LEFT JOIN units USING (unit_id)
     WHERE ${conditions.join(' AND ')}
     ORDER BY day DESC, iif(entity = 'treatment', sort_time, data ->> 'createdAt') DESC, unitName, id
     LIMIT ?`,
    [farmId, ...conditionValues, limit + 1],
  );

  const rows = storedRows.slice(0, limit).map((row, index) => ({
    entry: parseRecord(row.entity, row.data),
    unitName: row.unitName,
    day: row.day,
    isFirstOfDay: storedRows[index - 1]?.day !== row.day,
    isLastOfDay: storedRows[index + 1]?.day !== row.day,
  }));
  return { rows, hasMore: storedRows.length > limit };
}
