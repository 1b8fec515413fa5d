import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import type { Services } from '../services/Services';
import { useServices } from '../services/useServices';
import { initializeDatabase } from '../storage/initializeDatabase';
import { createQueryClient } from '../storage/queryClient';
import { createSessionManager, type SessionManager } from '../stores/createSessionManager';
import { useCurrentUser } from '../stores/useCurrentUser';
import { useIsSessionExpired, useSessionStore } from '../stores/useSessionStore';
import { useSettingsStore } from '../stores/useSettingsStore';
import { DataContext, IsOnlineContext } from './DataContext';
import { useSyncTriggers } from './useSyncTriggers';

async function loadSessionManager(services: Services): Promise<SessionManager> {
  const database = await initializeDatabase(await services.openDatabase());
  const sessionManager = createSessionManager(services, database);
  await sessionManager.restoreSession();
  return sessionManager;
}

/** Returns null while loading, and throws a failure to the nearest error boundary. */
function useLoadedSessionManager(services: Services): SessionManager | null {
  const [result, setResult] = useState<{ value: SessionManager | null } | { error: unknown }>({
    value: null,
  });
  useEffect(() => {
    loadSessionManager(services).then(
      (value) => setResult({ value }),
      (error: unknown) => setResult({ error }),
    );
    return () => useSessionStore.getState().session?.syncEngine.stopEngine();
  }, [services]);

  if ('error' in result) throw result.error;
  return result.value;
}

function SessionEffects(): null {
  const { unitSystem } = useCurrentUser();
  useEffect(() => useSettingsStore.setState({ unitSystem }), [unitSystem]);
  useSyncTriggers();
  return null;
}

/**
 * Opens the database, restores the session and keeps it in sync. `children` mount once both are
 * ready, and remount with an empty query cache whenever `session.id` changes.
 */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { network, crashReporter } = services;
  const sessionManager = useLoadedSessionManager(services);
  const session = useSessionStore((state) => state.session);
  const isSessionExpired = useIsSessionExpired();
  const [anonymousQueryClient] = useState(() => createQueryClient(crashReporter));
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => network.subscribeToConnectivity(setIsOnline), [network]);
  useEffect(() => {
    if (isOnline) void sessionManager?.revokeEndedSession().catch(crashReporter.reportError);
  }, [isOnline, sessionManager, crashReporter]);

  const value = useMemo(() => sessionManager && { sessionManager, session }, [sessionManager, session]);
  if (value === null) return null;

  return (
    <DataContext value={value}>
      <IsOnlineContext value={isOnline}>
        <QueryClientProvider key={session?.id} client={session?.queryClient ?? anonymousQueryClient}>
          {session && !isSessionExpired && <SessionEffects />}
          {children}
        </QueryClientProvider>
      </IsOnlineContext>
    </DataContext>
  );
}
