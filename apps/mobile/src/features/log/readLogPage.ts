import { formatIsoDate } from '../../formatting/dates';
import type { DatabaseReader } from '../../storage/LocalDatabase';
import { parseRecord } from '../../storage/recordQueries';
import { createSearchPatterns } from './createSearchPatterns';
import type { LogEntity, LogEntry } from './LogEntry';

export interface LogFilter {
  entity: LogEntity | null;
  unitId: string | null;
  searchText: string;
}

interface DatedEntry {
  entry: LogEntry;
  unitName: string | null;
  /** ISO date in the device's time zone. */
  day: string;
  /** Orders the entries of one day. A scouting has no time of day, so its creation time is used. */
  epochMs: number;
}

export interface LogRow extends DatedEntry {
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export interface LogPage {
  rows: LogRow[];
  hasMore: boolean;
}

const LOG_ENTITIES: readonly LogEntity[] = ['treatment', 'scouting'];

const SEARCH_CONDITION = `AND concat_ws(' ',
  unitName, data ->> 'product', data ->> 'activeIngredient', data ->> 'operator', data ->> 'notes',
  replace(coalesce(data ->> 'targetDisease', data ->> 'disease'), '_', ' ')
) GLOB ? `;

async function readNewestEntries(
  database: DatabaseReader,
  farmId: string,
  { entity, unitId, searchText }: LogFilter & { entity: LogEntity },
  limit: number,
): Promise<DatedEntry[]> {
  const searchPatterns = createSearchPatterns(searchText);
  const rows = await database.selectRows<{ data: string; unitName: string | null }>(
    `WITH units AS MATERIALIZED (
       SELECT unit_id, data ->> 'name' AS unitName FROM records WHERE entity = 'unit' AND farm_id = ?
     )
     SELECT data, unitName, sort_time, data ->> 'createdAt' AS createdAt, data ->> 'product' AS product, id
     FROM records LEFT JOIN units USING (unit_id)
     WHERE entity = ? AND ${unitId ? 'unit_id' : 'farm_id'} = ? ${SEARCH_CONDITION.repeat(searchPatterns.length)}
     ORDER BY sort_time DESC, ${entity === 'scouting' ? 'createdAt DESC' : 'unitName, product'}, id
     LIMIT ?`,
    [farmId, entity, unitId ?? farmId, ...searchPatterns, limit],
  );

  return rows.map(({ data, unitName }) => {
    const entry = parseRecord(entity, data);
    const epochMs = Date.parse('appliedAt' in entry ? entry.appliedAt : entry.createdAt);
    return { entry, unitName, epochMs, day: 'date' in entry ? entry.date : formatIsoDate(epochMs) };
  });
}

function compareNewestFirst(first: DatedEntry, second: DatedEntry): number {
  if (first.day === second.day) return second.epochMs - first.epochMs;
  return first.day < second.day ? 1 : -1;
}

/** Reads the newest `limit` entries that match `filter`. One query per entity lets SQLite use its index order. */
export async function readLogPage(
  database: DatabaseReader,
  farmId: string,
  filter: LogFilter,
  limit: number,
): Promise<LogPage> {
  const entities = filter.entity ? [filter.entity] : LOG_ENTITIES;
  const entryLists = await Promise.all(
    entities.map((entity) => readNewestEntries(database, farmId, { ...filter, entity }, limit + 1)),
  );
  const entries = entryLists.flat().sort(compareNewestFirst);

  const rows = entries.slice(0, limit).map((datedEntry, index) => ({
    ...datedEntry,
    isFirstOfDay: entries[index - 1]?.day !== datedEntry.day,
    isLastOfDay: entries[index + 1]?.day !== datedEntry.day,
  }));
  return { rows, hasMore: entries.length > limit };
}
