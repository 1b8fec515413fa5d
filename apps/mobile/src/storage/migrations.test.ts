import { openNodeDatabase } from '../../test/services/openNodeDatabase';
import { initializeDatabase } from './initializeDatabase';
import { createLocalDatabase } from './LocalDatabase';
import { applyMigrations } from './migrations';

const CREATE_TABLE = 'CREATE TABLE items (value INTEGER); INSERT INTO items VALUES (1);';
const ADD_COLUMN = "ALTER TABLE items ADD COLUMN label TEXT DEFAULT 'new'";

test('an upgrade applies only the new migrations and keeps the data', async () => {
  const database = createLocalDatabase(openNodeDatabase());
  await applyMigrations(database, [CREATE_TABLE]);

  await applyMigrations(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await database.selectRows('SELECT * FROM items')).toEqual([{ value: 1, label: 'new' }]);
});

test('a failed upgrade leaves the previous schema', async () => {
  const database = createLocalDatabase(openNodeDatabase());
  await applyMigrations(database, [CREATE_TABLE]);

  await expect(applyMigrations(database, [CREATE_TABLE, ADD_COLUMN, 'INVALID'])).rejects.toThrow(
    'syntax error',
  );

  expect(await database.selectRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  expect(await database.selectRows('SELECT * FROM items')).toEqual([{ value: 1 }]);
});

test.each([
  ['farm_id', 'server_records_by_farm'],
  ['unit_id', 'server_records_by_unit'],
])('a query of the records view by %s uses %s', async (columnName, indexName) => {
  const database = await initializeDatabase(openNodeDatabase());

  const plan = await database.selectRows(
    `EXPLAIN QUERY PLAN SELECT data FROM records
     WHERE entity IN ('treatment', 'scouting') AND ${columnName} = 'id' ORDER BY sort_time DESC`,
  );

  expect(JSON.stringify(plan)).toContain(`SEARCH stored USING INDEX ${indexName}`);
});
