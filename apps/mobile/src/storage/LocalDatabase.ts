import type { SqlDatabase, SqlValue } from '../services/SqlDatabase';

export interface DatabaseReader {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends DatabaseReader {
  /** Resolves to the number of changed rows. */
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  executeScript(sql: string): Promise<void>;
}

export interface LocalDatabase extends DatabaseReader {
  /** `operation` must use only `transaction`; a call on the database inside it deadlocks. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

/**
 * Serialises all access to `connection`. A SQLite transaction belongs to the connection, so a
 * concurrent query would otherwise read uncommitted rows or be rolled back with it.
 */
export function createLocalDatabase(connection: SqlDatabase): LocalDatabase {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const transaction: Transaction = {
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    executeStatement: async (sql, parameters = []) => (await connection.runAsync(sql, parameters)).changes,
    executeScript: (sql) => connection.execAsync(sql),
  };

  return {
    selectRows: (sql, parameters) => enqueueOperation(() => transaction.selectRows(sql, parameters)),
    runTransaction: (operation) =>
      enqueueOperation(async () => {
        await connection.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await operation(transaction);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK fails if SQLite has already rolled back, as it does on a full disk.
          await connection.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** Returns a handle on `database` that rejects every operation once `signal` is aborted. */
export function createRevocableDatabase(database: LocalDatabase, signal: AbortSignal): LocalDatabase {
  function getDatabase(): LocalDatabase {
    if (signal.aborted) throw new Error('The database handle was revoked');
    return database;
  }
  return {
    selectRows: async (sql, parameters) => getDatabase().selectRows(sql, parameters),
    runTransaction: async (operation) => getDatabase().runTransaction(operation),
  };
}
