import type { User } from '../api/types';
import type { DatabaseReader, LocalDatabase, Transaction } from './LocalDatabase';
import { getRecord } from './recordQueries';
import { storeChanges } from './serverRecords';

export interface SyncState {
  userId: string;
  cursor: string | null;
  lastSyncedAt: string | null;
}

/** Resolves to null when the database belongs to no account. */
export async function getSyncState(database: DatabaseReader): Promise<SyncState | null> {
  const [state] = await database.selectRows<SyncState>(
    'SELECT user_id AS userId, cursor, last_synced_at AS lastSyncedAt FROM sync_state',
  );
  return state ?? null;
}

/** Returns the user whose data the database holds. */
export async function getDatabaseOwner(database: DatabaseReader): Promise<User | null> {
  const state = await getSyncState(database);
  return state && getRecord(database, 'user', state.userId);
}

/** Assigns an empty database to `user`. */
export async function setDatabaseOwner(database: LocalDatabase, user: User): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await transaction.executeStatement('INSERT INTO sync_state (user_id) VALUES (?)', [user.id]);
    await storeChanges(transaction, [{ entity: 'user', id: user.id, deleted: false, record: user }]);
  });
}

export async function storeCursor(transaction: Transaction, cursor: string): Promise<void> {
  await transaction.executeStatement('UPDATE sync_state SET cursor = ?', [cursor]);
}

export async function storeLastSyncedAt(transaction: Transaction, time: string): Promise<void> {
  await transaction.executeStatement('UPDATE sync_state SET last_synced_at = ?', [time]);
}

/** Deletes the rows of every table, so that a table added later cannot leak between accounts. */
export async function clearDatabase(database: LocalDatabase): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const tables = await transaction.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
    );
    await transaction.executeScript(tables.map(({ name }) => `DELETE FROM "${name}";`).join(''));
  });
}
