import { openNodeDatabase } from '../../test/services/openNodeDatabase';
import { createLocalDatabase } from './LocalDatabase';

async function createDatabase() {
  const connection = openNodeDatabase();
  await connection.execAsync('CREATE TABLE items (value INTEGER)');
  return createLocalDatabase(connection);
}

test('a concurrent query does not see the rows of a transaction that is rolled back', async () => {
  const database = await createDatabase();
  let concurrentRows;

  const result = database.runTransaction(async (transaction) => {
    await transaction.executeStatement('INSERT INTO items VALUES (1)');
    concurrentRows = database.selectRows('SELECT value FROM items');
    await transaction.executeStatement('INSERT INTO missing_table VALUES (2)');
  });

  await expect(result).rejects.toThrow('no such table');
  expect(await concurrentRows).toEqual([]);
});

test('concurrent transactions run one after the other', async () => {
  const database = await createDatabase();
  const insertTwice = (value: number) =>
    database.runTransaction(async (transaction) => {
      await transaction.executeStatement('INSERT INTO items VALUES (?)', [value]);
      await transaction.executeStatement('INSERT INTO items VALUES (?)', [value]);
    });

  await Promise.all([insertTwice(1), insertTwice(2)]);

  expect(await database.selectRows('SELECT group_concat(value) AS list FROM items')).toEqual([
    { list: '1,1,2,2' },
  ]);
});
