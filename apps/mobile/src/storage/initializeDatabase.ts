import type { SqlDatabase } from '../services/SqlDatabase';
import { createLocalDatabase, type LocalDatabase } from './LocalDatabase';
import { applyMigrations } from './migrations';

export async function initializeDatabase(connection: SqlDatabase): Promise<LocalDatabase> {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  const database = createLocalDatabase(connection);
  await applyMigrations(database);
  return database;
}
