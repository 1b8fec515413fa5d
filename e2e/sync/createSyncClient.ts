import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';

import type { EntityName, Schemas, SessionCredentials } from '../../apps/mobile/src/api/types';
import type { SqlDatabase } from '../../apps/mobile/src/services/SqlDatabase';
import { listRecords } from '../../apps/mobile/src/storage/recordQueries';
import type { Mutation } from '../../apps/mobile/src/sync/outbox';
import { createTestSyncEngine } from '../../apps/mobile/test/createTestSyncEngine';
import { createFakePhotoService } from '../../apps/mobile/test/services/createFakePhotoService';
import { openNodeDatabase } from '../../apps/mobile/test/services/openNodeDatabase';

export const FAULT_KINDS = ['dropRequest', 'dropResponse', 'restartOnResponse', 'restartOnCommit'] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** The number of requests or commits that succeed before the fault. */
  skipCount: number;
  /** The fault repeats until the end of the sync. */
  isPersistent?: boolean;
}

/** A mutation that reached the server, whether or not the client received its result. */
export interface Delivery {
  mutation: Mutation;
  status: number;
  requestedAtMs: number;
  respondedAtMs: number;
}

interface SyncClientOptions {
  baseUrl: string;
  account: SessionCredentials;
  clockSkewMs?: number;
}

/** Runs the app's sync engine on node:sqlite against the real server, with injectable faults. */
export async function createSyncClient({ baseUrl, account, clockSkewMs = 0 }: SyncClientOptions) {
  const sendRequest = getAdapter('http');
  const storage = openNodeDatabase();
  const photos = createFakePhotoService();
  const deliveries: Delivery[] = [];
  let fault: Fault | null = null;
  const pullCallbacks: (() => Promise<void>)[] = [];

  function isFaultDue(kind: Fault['kind']): boolean {
    if (fault?.kind !== kind) return false;
    fault.skipCount -= 1;
    return fault.isPersistent ? fault.skipCount < 0 : fault.skipCount === -1;
  }

  const adapter: AxiosAdapter = async (config) => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!client.isOnline || isFaultDue('dropRequest')) throw networkError;

    const requestedAtMs = Date.now();
    const response = await sendRequest({ ...config, proxy: false });
    if (config.method === 'post' && config.url === '/sync') {
      const { mutations } = JSON.parse(config.data);
      const { results }: Schemas['MutationResults'] = JSON.parse(response.data);
      results.forEach(({ status }, index) =>
        deliveries.push({ mutation: mutations[index], status, requestedAtMs, respondedAtMs: Date.now() }),
      );
    }
    if (config.method === 'get') await pullCallbacks.pop()?.();
    if (isFaultDue('dropResponse')) throw networkError;
    if (isFaultDue('restartOnResponse')) client.engine.stopEngine();
    return response;
  };

  const connection: SqlDatabase = {
    ...storage,
    async execAsync(sql) {
      if (sql === 'COMMIT' && isFaultDue('restartOnCommit')) {
        client.engine.stopEngine();
        throw new Error('The process ended before COMMIT');
      }
      await storage.execAsync(sql);
    },
  };

  const createEngine = () =>
    createTestSyncEngine({
      api: { baseUrl, adapter, token: account.token },
      user: account.user,
      connection,
      photos,
      getNowMs: () => Date.now() + clockSkewMs,
    });

  const client = {
    user: account.user,
    engine: await createEngine(),
    isOnline: true,
    photos,
    deliveries,
    listRecords: <Entity extends EntityName>(entity: Entity) => listRecords(client.engine.database, entity),
    /** Syncs, and throws if the sync fails. */
    async syncNow(): Promise<void> {
      await client.engine.requestSync();
      const { lastError } = client.engine.statusStore.getState();
      if (lastError) throw lastError;
    },
    /** Runs `writeRecord` while the response of the pull is in flight. */
    async syncWithWrite(writeRecord: () => Promise<void>): Promise<void> {
      pullCallbacks.push(writeRecord);
      await client.syncNow();
    },
    async syncWithFault(injectedFault: Fault): Promise<void> {
      fault = { ...injectedFault };
      await client.engine.requestSync();
      fault = null;
      if (injectedFault.kind.startsWith('restart')) {
        client.engine.stopEngine();
        client.engine = await createEngine();
      }
    },
  };
  return client;
}

export type SyncClient = Awaited<ReturnType<typeof createSyncClient>>;
