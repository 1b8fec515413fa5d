import { randomUUID } from 'node:crypto';

import type { User } from '../src/api/types';
import type { SqlDatabase } from '../src/services/SqlDatabase';
import { initializeDatabase } from '../src/storage/initializeDatabase';
import { getSyncState, setDatabaseOwner } from '../src/storage/syncState';
import { createSyncEngine, type SyncEngineOptions } from '../src/sync/createSyncEngine';
import { buildUser } from './factories/user';
import { createFakePhotoService } from './services/createFakePhotoService';
import { openNodeDatabase } from './services/openNodeDatabase';

export interface TestSyncEngineOptions extends Partial<SyncEngineOptions> {
  api: SyncEngineOptions['api'];
  user?: User;
  /** Pass the connection of a stopped engine to simulate an app restart. */
  connection?: SqlDatabase;
}

/** Creates the production sync engine on node:sqlite, without React. */
export async function createTestSyncEngine({
  user = buildUser(),
  connection = openNodeDatabase(),
  ...options
}: TestSyncEngineOptions) {
  const database = await initializeDatabase(connection);
  if ((await getSyncState(database)) === null) await setDatabaseOwner(database, user);
  return createSyncEngine({
    userId: user.id,
    database,
    photos: createFakePhotoService(),
    ids: { createId: randomUUID },
    getNowMs: () => Date.now(),
    notifyChange: async () => undefined,
    postPullSteps: [],
    crashReporter: {
      reportError(error) {
        throw error;
      },
    },
    ...options,
  });
}
