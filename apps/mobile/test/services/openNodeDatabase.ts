import { DatabaseSync } from 'node:sqlite';

import type { SqlDatabase, SqlValue } from '../../src/services/SqlDatabase';

/** Opens a real SQLite database behind the interface that expo-sqlite implements on a phone. */
export function openNodeDatabase(path = ':memory:'): SqlDatabase {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });

  async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    // node:sqlite returns objects without a prototype; expo-sqlite returns plain objects.
    return database
      .prepare(sql)
      .all(...parameters)
      .map((row) => ({ ...row }) as Row);
  }

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => ({
      changes: Number(database.prepare(sql).run(...parameters).changes),
    }),
    getAllAsync,
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      (await getAllAsync<Row>(sql, parameters))[0] ?? null,
    closeAsync: async () => database.close(),
  };
}
