import type { DatabaseReader, LocalDatabase } from './LocalDatabase';

/** Upserts `hours` by time and marks the source as current at `revision`. */
export async function storeWeatherHours(
  database: LocalDatabase,
  sourceKey: string,
  revision: string,
  hours: readonly { time: string }[],
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      `INSERT INTO weather_sources (source_key, revision) VALUES (?, ?)
       ON CONFLICT DO UPDATE SET revision = excluded.revision`,
      [sourceKey, revision],
    );
    await transaction.executeStatement(
      `INSERT OR REPLACE INTO weather_hours (source_key, time, data)
       SELECT ?, value ->> 'time', value FROM json_each(?)`,
      [sourceKey, JSON.stringify(hours)],
    );
  });
}

/** Lists the hours from the ISO 8601 UTC instant `fromTime`, oldest first. */
export async function listWeatherHours<Hour extends { time: string }>(
  database: DatabaseReader,
  sourceKey: string,
  fromTime: string,
): Promise<Hour[]> {
  const rows = await database.selectRows<{ data: string }>(
    'SELECT data FROM weather_hours WHERE source_key = ? AND time >= ? ORDER BY time',
    [sourceKey, fromTime],
  );
  return rows.map((row) => JSON.parse(row.data) as Hour);
}

/** Maps each stored source key to its revision. */
export async function getWeatherRevisions(database: DatabaseReader): Promise<Map<string, string>> {
  const rows = await database.selectRows<{ sourceKey: string; revision: string }>(
    'SELECT source_key AS sourceKey, revision FROM weather_sources',
  );
  return new Map(rows.map((row) => [row.sourceKey, row.revision]));
}

/** Deletes every source that is not in `sourceKeys`, with its hours. */
export async function deleteOtherWeatherSources(
  database: LocalDatabase,
  sourceKeys: readonly string[],
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      'DELETE FROM weather_sources WHERE source_key NOT IN (SELECT value FROM json_each(?))',
      [JSON.stringify(sourceKeys)],
    ),
  );
}
