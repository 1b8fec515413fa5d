import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import { type ApiClientOptions, createApiClient, REQUEST_TIMEOUT_MS } from '../api/createApiClient';
import type { EntityName } from '../api/types';
import type { CrashReporter } from '../services/CrashReporter';
import { createRevocableDatabase, type DatabaseReader } from '../storage/LocalDatabase';
import { getSyncState } from '../storage/syncState';
import { deleteRecord, type RecordInput, saveRecords } from './localWrites';
import { deleteUploadedPhotoFiles } from './photoUploads';
import { pullChanges } from './pullChanges';
import { pushMutations } from './pushMutations';
import { dismissRejection, type Rejection } from './rejections';
import type { PostPullStep, SyncContext } from './SyncContext';

/** Applies after a timeout, because a full page or batch may never fit the default on a weak connection. */
const EXTENDED_TIMEOUT_MS = 60_000;

export interface SyncEngineStatus {
  isSyncing: boolean;
  /** Null until the first pull has finished. */
  lastSyncedAt: string | null;
  /** The failure of the latest sync, or null if it succeeded. */
  lastError: Error | null;
  /** The number of mutations sent since the engine was created. */
  sentMutationCount: number;
}

export interface SyncEngine {
  database: DatabaseReader;
  apiClient: AxiosInstance;
  statusStore: StoreApi<SyncEngineStatus>;
  saveRecords: <Entity extends EntityName>(
    entity: Entity,
    records: readonly RecordInput<Entity>[],
  ) => Promise<void>;
  deleteRecord: (entity: EntityName, id: string) => Promise<void>;
  dismissRejection: (rejection: Rejection) => Promise<void>;
  /** Resolves after a sync that started after the call. A failure is stored in `lastError`. */
  requestSync: () => Promise<void>;
  /** Cancels the requests in flight and revokes the engine's database access for good. */
  stopEngine: () => void;
}

export interface SyncEngineOptions extends Omit<SyncContext, 'apiClient'> {
  api: Omit<ApiClientOptions, 'signal'>;
  crashReporter: CrashReporter;
  postPullSteps: readonly PostPullStep[];
}

/** Creates the sync engine of one session. It has no dependency on React or React Native. */
export async function createSyncEngine({
  api,
  crashReporter,
  postPullSteps,
  ...options
}: SyncEngineOptions): Promise<SyncEngine> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const database = createRevocableDatabase(options.database, signal);
  const apiClient = createApiClient({ ...api, signal });
  const context: SyncContext = { ...options, database, apiClient };

  const readLastSyncedAt = async (): Promise<string | null> =>
    (await getSyncState(database))?.lastSyncedAt ?? null;
  const lastSyncedAt = await readLastSyncedAt();
  const statusStore = createStore<SyncEngineStatus>(() => ({
    isSyncing: false,
    lastSyncedAt,
    lastError: null,
    sentMutationCount: 0,
  }));

  function getTimeoutMs(): number {
    const { lastError } = statusStore.getState();
    return lastError instanceof ApiError && lastError.kind === 'timeout'
      ? EXTENDED_TIMEOUT_MS
      : REQUEST_TIMEOUT_MS;
  }

  function runPush(): Promise<void> {
    return pushMutations(context, getTimeoutMs(), (sentCount) =>
      statusStore.setState((status) => ({ sentMutationCount: status.sentMutationCount + sentCount })),
    );
  }

  async function runPull(): Promise<void> {
    await pullChanges(context, getTimeoutMs());
    statusStore.setState({ lastSyncedAt: await readLastSyncedAt() });
    for (const runStep of postPullSteps) await runStep(context);
    await deleteUploadedPhotoFiles(context);
  }

  async function captureError(runPhase: () => Promise<void>): Promise<Error | null> {
    try {
      await runPhase();
      return null;
    } catch (error) {
      if (!(error instanceof ApiError) && !signal.aborted) crashReporter.reportError(error);
      return error instanceof Error ? error : new Error(String(error));
    }
  }

  async function runSync(): Promise<void> {
    statusStore.setState({ isSyncing: true });
    const pushError = await captureError(runPush);
    // An upload that keeps failing must not keep alerts and advice from the device.
    const pullError = await captureError(runPull);
    statusStore.setState({ isSyncing: false, lastError: pushError ?? pullError });
  }

  let latestSync = Promise.resolve();
  let isSyncQueued = false;

  /** Runs one sync at a time. Requests made during a sync share the next one. */
  function requestSync(): Promise<void> {
    if (!isSyncQueued) {
      isSyncQueued = true;
      latestSync = latestSync.then(() => {
        isSyncQueued = false;
        return runSync();
      });
    }
    return latestSync;
  }

  return {
    database,
    apiClient,
    statusStore,
    saveRecords: (entity, records) => saveRecords(context, entity, records),
    deleteRecord: (entity, id) => deleteRecord(context, entity, id),
    dismissRejection: (rejection) => dismissRejection(context, rejection),
    requestSync,
    stopEngine: () => abortController.abort(),
  };
}
