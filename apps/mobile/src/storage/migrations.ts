import type { LocalDatabase } from './LocalDatabase';

const DERIVED_COLUMNS = `
  farm_id TEXT GENERATED ALWAYS AS (iif(entity = 'farm', id, data ->> 'farmId')) STORED,
  unit_id TEXT GENERATED ALWAYS AS (iif(entity = 'unit', id, data ->> 'unitId')) STORED,
  sort_time TEXT GENERATED ALWAYS AS (coalesce(
    data ->> 'appliedAt', data ->> 'date', data ->> 'takenAt',
    data ->> 'startedAt', data ->> 'month', data ->> 'createdAt'
  )) STORED`;

/**
 * `server_records` mirrors the change feed and `outbox` holds the local mutations. Screens read the
 * view `records`, in which a record's latest mutation overrides its server state. A pull therefore
 * cannot overwrite a queued mutation, and removing a rejected mutation restores the server state,
 * including the descendants of a unit or farm whose deletion was rejected.
 */
const INITIAL_SCHEMA = `
  CREATE TABLE sync_state (
    user_id TEXT PRIMARY KEY,
    cursor TEXT,
    last_synced_at TEXT
  );

  CREATE TABLE server_records (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    ${DERIVED_COLUMNS},
    -- The server has restarted the change feed and has not delivered this record again yet.
    is_stale INTEGER NOT NULL DEFAULT 0,
    data TEXT NOT NULL,
    PRIMARY KEY (entity, id)
  );
  CREATE INDEX stale_server_records ON server_records (entity) WHERE is_stale;
  CREATE INDEX server_records_by_farm ON server_records (farm_id, entity, sort_time);
  CREATE INDEX server_records_by_unit ON server_records (unit_id, entity, sort_time);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    mutation_id TEXT NOT NULL UNIQUE,
    operation TEXT NOT NULL CHECK (operation IN ('upsert', 'delete')),
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    ${DERIVED_COLUMNS},
    -- The farm or unit whose records this mutation removes from the view.
    cascade_id TEXT,
    -- An accepted mutation stays until a pull has delivered its result.
    is_accepted INTEGER NOT NULL DEFAULT 0,
    data TEXT NOT NULL
  );
  CREATE INDEX outbox_by_record ON outbox (entity, id, sequence);

  CREATE VIEW records AS
    SELECT * FROM (
      SELECT entity, id, farm_id, unit_id, sort_time, data
      FROM server_records AS stored
      WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE entity = stored.entity AND id = stored.id)
      UNION ALL
      SELECT entity, id, farm_id, unit_id, sort_time, data
      FROM outbox AS queued
      WHERE operation = 'upsert' AND NOT EXISTS (
        SELECT 1 FROM outbox
        WHERE entity = queued.entity AND id = queued.id AND sequence > queued.sequence
      )
    )
    WHERE coalesce(farm_id, '') NOT IN (SELECT cascade_id FROM outbox WHERE cascade_id NOT NULL)
      AND coalesce(unit_id, '') NOT IN (SELECT cascade_id FROM outbox WHERE cascade_id NOT NULL);

  CREATE TABLE rejections (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('upsert', 'delete', 'photo')),
    sequence INTEGER NOT NULL UNIQUE,
    message TEXT NOT NULL,
    unit_name TEXT,
    data TEXT NOT NULL,
    PRIMARY KEY (entity, id, kind)
  );

  CREATE TABLE uploaded_photos (
    local_uri TEXT PRIMARY KEY,
    url TEXT NOT NULL,
    has_local_file INTEGER NOT NULL DEFAULT 1
  );

  CREATE TABLE weather_sources (
    source_key TEXT PRIMARY KEY,
    snapshot_computed_at TEXT NOT NULL,
    cursor TEXT NOT NULL,
    forecast_fetched_at TEXT
  );

  CREATE TABLE weather_hours (
    source_key TEXT NOT NULL REFERENCES weather_sources ON DELETE CASCADE,
    time_s INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (source_key, time_s)
  ) WITHOUT ROWID;
`;

/** Append only: the script at index N upgrades a database from `user_version` N to N + 1. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export async function applyMigrations(
  database: LocalDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const [row] = await transaction.selectRows<{ user_version: number }>('PRAGMA user_version');
    const schemaVersion = row?.user_version ?? 0;
    if (schemaVersion >= migrations.length) return;
    for (const script of migrations.slice(schemaVersion)) {
      await transaction.executeScript(script);
    }
    await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
