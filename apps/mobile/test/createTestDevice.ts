import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { EntityName, EntityRecords, User } from '../src/api/types';
import { SESSION_TOKEN_KEY } from '../src/stores/createSessionManager';
import { useSessionStore } from '../src/stores/useSessionStore';
import { createFakeServer, type FakeServer, type RecordSet } from './createFakeServer';
import { createTestSyncEngine } from './createTestSyncEngine';
import { buildUser } from './factories/user';
import { createFakeServices, type FakeServices } from './services/createFakeServices';
import { openNodeDatabase } from './services/openNodeDatabase';

// Query results are delivered in microtasks, so that `act` flushes them with real or fake timers.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));
// The query cache's garbage collection timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

const getSyncEngine = () => useSessionStore.getState().session?.syncEngine;

export interface TestDeviceOptions {
  /** Stored on the server and, when signed in, already synced to the device. */
  records?: RecordSet;
  user?: User;
  isOnline?: boolean;
  isSignedIn?: boolean;
  services?: Partial<FakeServices>;
  server?: FakeServer;
}

/** Creates the services of one phone, connected to a fake server. Its storage survives a remount. */
export async function createTestDevice({
  records = {},
  user = buildUser(),
  isOnline = true,
  isSignedIn = true,
  services: serviceOverrides,
  server = createFakeServer(),
}: TestDeviceOptions = {}) {
  const connection = openNodeDatabase();
  const services = createFakeServices({ openDatabase: async () => connection, ...serviceOverrides });
  services.httpTransport = { ...services.httpTransport, adapter: server.adapter };

  server.putRecords({ user: [user], ...records });
  if (isSignedIn) {
    const api = { baseUrl: services.config.apiUrl, adapter: server.adapter };
    await (await createTestSyncEngine({ api, user, connection })).requestSync();
    await services.secureStore.setItem(SESSION_TOKEN_KEY, 'token-1');
    server.requests.length = 0;
  }

  function applyConnectivity(isConnected: boolean) {
    server.isReachable = isConnected;
    services.network.setOnline(isConnected);
  }
  applyConnectivity(isOnline);

  return {
    server,
    services,
    user,
    connection,
    /** Queues the records as a screen would, without starting a sync. */
    saveRecords: <Entity extends EntityName>(entity: Entity, entityRecords: EntityRecords[Entity][]) =>
      act(async () => getSyncEngine()?.saveRecords(entity, entityRecords)),
    syncNow: () => act(async () => getSyncEngine()?.requestSync()),
    setOnline: (isConnected: boolean) => act(async () => applyConnectivity(isConnected)),
  };
}
