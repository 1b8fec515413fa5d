import type { Schemas } from '../api/types';
import type { DatabaseReader, LocalDatabase } from './LocalDatabase';

/** One hour, shared by the units of a weather source. `time` is the end of the hour. */
export type UnitHour = Omit<Schemas['Reading'], 'id' | 'stationId' | 'unitId'>;

/** A source whose units have a newer risk snapshot than its stored hours. */
export interface OutdatedWeatherSource {
  sourceKey: string;
  /** Any unit of the source. */
  unitId: string;
  snapshotComputedAt: string;
  cursor: string | null;
}

export interface UnitHours {
  hours: UnitHour[];
  forecastFetchedAt: string | null;
}

const SNAPSHOT_SOURCES = `
  SELECT data ->> 'weatherSourceKey' AS source_key, id AS unit_id, max(data ->> 'computedAt') AS computed_at
  FROM records WHERE entity = 'riskSnapshot' GROUP BY source_key`;

export function listOutdatedWeatherSources(database: DatabaseReader): Promise<OutdatedWeatherSource[]> {
  return database.selectRows<OutdatedWeatherSource>(
    `SELECT source_key AS sourceKey, unit_id AS unitId, computed_at AS snapshotComputedAt, cursor
     FROM (${SNAPSHOT_SOURCES}) LEFT JOIN weather_sources USING (source_key)
     WHERE snapshot_computed_at IS NOT computed_at`,
  );
}

/** Replaces the changed past hours and the whole forecast, and deletes the expired hours. */
export async function storeWeatherHours(
  database: LocalDatabase,
  { sourceKey, snapshotComputedAt }: OutdatedWeatherSource,
  past: Schemas['UnitReadings'],
  forecast: Schemas['UnitForecast'],
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      `INSERT INTO weather_sources (source_key, snapshot_computed_at, cursor, forecast_fetched_at)
       VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET (snapshot_computed_at, cursor, forecast_fetched_at) =
         (excluded.snapshot_computed_at, excluded.cursor, excluded.forecast_fetched_at)`,
      [sourceKey, snapshotComputedAt, past.cursor, forecast.fetchedAt],
    );
    await transaction.executeStatement(
      'DELETE FROM weather_hours WHERE source_key = ? AND (time_s < unixepoch(?) OR time_s >= unixepoch(?))',
      [sourceKey, past.historyFrom, past.changedFrom],
    );
    // Both lists hold the running hour; the merged reading comes last and wins.
    await transaction.executeStatement(
      `INSERT OR REPLACE INTO weather_hours (source_key, time_s, data)
       SELECT ?, unixepoch(value ->> 'time'), json_remove(value, '$.id', '$.stationId', '$.unitId')
       FROM json_each(?) ORDER BY key`,
      [sourceKey, JSON.stringify([...forecast.readings, ...past.readings])],
    );
  });
}

/** Deletes the sources that no snapshot names, with their hours. */
export async function deleteUnusedWeatherSources(database: LocalDatabase): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      `DELETE FROM weather_sources WHERE source_key NOT IN (SELECT source_key FROM (${SNAPSHOT_SOURCES}))`,
    ),
  );
}

/** Returns the unit's known hours that end from `fromMs` to `toMs` inclusive, oldest first. */
export async function getUnitHours(
  database: DatabaseReader,
  unitId: string,
  fromMs: number,
  toMs: number,
): Promise<UnitHours> {
  const [source] = await database.selectRows<{ sourceKey: string; forecastFetchedAt: string | null }>(
    `SELECT source_key AS sourceKey, forecast_fetched_at AS forecastFetchedAt FROM weather_sources
     WHERE source_key = (SELECT data ->> 'weatherSourceKey' FROM records WHERE entity = 'riskSnapshot' AND id = ?)`,
    [unitId],
  );
  if (!source) return { hours: [], forecastFetchedAt: null };
  const rows = await database.selectRows<{ data: string }>(
    'SELECT data FROM weather_hours WHERE source_key = ? AND time_s BETWEEN ? AND ? ORDER BY time_s',
    [source.sourceKey, fromMs / 1000, toMs / 1000],
  );
  return {
    hours: rows.map((row) => JSON.parse(row.data) as UnitHour),
    forecastFetchedAt: source.forecastFetchedAt,
  };
}
