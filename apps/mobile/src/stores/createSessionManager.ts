import type { AxiosInstance } from 'axios';

import { hasHttpStatus } from '../api/ApiError';
import { createApiClient, replaceApiToken } from '../api/createApiClient';
import type { SessionCredentials, User } from '../api/types';
import type { Services } from '../services/Services';
import type { LocalDatabase } from '../storage/LocalDatabase';
import { createQueryClient, refreshDatabaseQueries } from '../storage/queryClient';
import { clearDatabase, getDatabaseOwner, setDatabaseOwner } from '../storage/syncState';
import { createSyncEngine } from '../sync/createSyncEngine';
import { listPendingRecordIds } from '../sync/outbox';
import { POST_PULL_STEPS } from '../sync/postPullSteps';
import { type Session, useSessionStore } from './useSessionStore';
import { useSettingsStore } from './useSettingsStore';

export const SESSION_TOKEN_KEY = 'sessionToken';
/** Holds the token of an offline sign-out until the server has revoked it and its push token. */
const UNREVOKED_TOKEN_KEY = 'unrevokedSessionToken';

export interface SessionManager {
  anonymousApiClient: AxiosInstance;
  /** Resumes the stored session without a network request. */
  restoreSession: () => Promise<void>;
  /**
   * Clears the device first unless its data belongs to `credentials.user`. An expired session of
   * that user is renewed in place, so its screens keep their state.
   */
  startSession: (credentials: SessionCredentials) => Promise<void>;
  /** Clears the device, including the outbox. It works offline. */
  endSession: () => Promise<void>;
  /** Revokes the token of an ended session. It is retried by the next call if it fails. */
  revokeEndedSession: () => Promise<void>;
  countPendingRecords: () => Promise<number>;
}

export function createSessionManager(services: Services, database: LocalDatabase): SessionManager {
  const { secureStore, photos, ids, notifications, crashReporter } = services;
  const transport = { baseUrl: services.config.apiUrl, adapter: services.httpTransport.adapter };

  async function activateSession({ token, user }: SessionCredentials): Promise<void> {
    const sessionId = ids.createId();
    const queryClient = createQueryClient(crashReporter);
    const syncEngine = await createSyncEngine({
      userId: user.id,
      database,
      api: {
        ...transport,
        token,
        onUnauthorized: () => void expireSession(sessionId).catch(crashReporter.reportError),
      },
      photos,
      ids,
      crashReporter,
      getNowMs: () => Date.now(),
      notifyChange: (topics) => refreshDatabaseQueries(queryClient, topics),
      postPullSteps: POST_PULL_STEPS,
    });
    useSettingsStore.setState({ unitSystem: user.unitSystem });
    useSessionStore.setState({
      session: { id: sessionId, token, user, syncEngine, queryClient },
      expiredUser: null,
    });
  }

  function deactivateSession(expiredUser: User | null): void {
    const { session } = useSessionStore.getState();
    session?.syncEngine.stopEngine();
    session?.queryClient.clear();
    useSessionStore.setState({ session: null, expiredUser });
  }

  async function expireSession(sessionId: string): Promise<void> {
    const { session, expiredUser } = useSessionStore.getState();
    // A repeated 401 must not delete the token that a new sign-in is storing.
    if (session?.id !== sessionId || expiredUser !== null) return;
    useSessionStore.setState({ expiredUser: session.user });
    await secureStore.deleteItem(SESSION_TOKEN_KEY);
  }

  function renewSession(session: Session, { token, user }: SessionCredentials): void {
    replaceApiToken(session.syncEngine.apiClient, token);
    useSessionStore.setState({ session: { ...session, token, user }, expiredUser: null });
  }

  async function clearDevice(): Promise<void> {
    await clearDatabase(database);
    await secureStore.deleteItem(SESSION_TOKEN_KEY);
    await photos.deleteAllPhotos();
    await notifications.dismissAllNotifications();
  }

  async function revokeEndedSession(): Promise<void> {
    const token = await secureStore.getItem(UNREVOKED_TOKEN_KEY);
    if (token === null) return;
    try {
      await createApiClient({ ...transport, token }).post('/auth/logout');
    } catch (error) {
      if (!hasHttpStatus(error, [401])) return;
    }
    await secureStore.deleteItem(UNREVOKED_TOKEN_KEY);
  }

  return {
    anonymousApiClient: createApiClient(transport),
    async restoreSession() {
      const [token, user] = await Promise.all([
        secureStore.getItem(SESSION_TOKEN_KEY),
        getDatabaseOwner(database),
      ]);
      if (token !== null && user !== null) await activateSession({ token, user });
      else deactivateSession(user);
    },
    async startSession(credentials) {
      const owner = await getDatabaseOwner(database);
      if (owner?.id !== credentials.user.id) {
        deactivateSession(owner);
        await clearDevice();
        await setDatabaseOwner(database, credentials.user);
      }
      await secureStore.setItem(SESSION_TOKEN_KEY, credentials.token);
      const { session } = useSessionStore.getState();
      if (session) renewSession(session, credentials);
      else await activateSession(credentials);
    },
    async endSession() {
      const { session } = useSessionStore.getState();
      if (session) await secureStore.setItem(UNREVOKED_TOKEN_KEY, session.token);
      deactivateSession(null);
      await clearDevice();
      void revokeEndedSession().catch(crashReporter.reportError);
    },
    revokeEndedSession,
    countPendingRecords: async () => (await listPendingRecordIds(database)).length,
  };
}
