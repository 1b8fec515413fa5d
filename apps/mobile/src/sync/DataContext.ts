import { createContext, use } from 'react';

import type { SessionManager } from '../stores/createSessionManager';
import type { Session } from '../stores/useSessionStore';

export interface DataContextValue {
  sessionManager: SessionManager;
  session: Session | null;
}

export const DataContext = createContext<DataContextValue | null>(null);
export const IsOnlineContext = createContext(true);

export function useDataContext(): DataContextValue {
  const value = use(DataContext);
  if (value === null) throw new Error('useDataContext requires a DataProvider ancestor');
  return value;
}

export function useSession(): Session {
  const { session } = useDataContext();
  if (session === null) throw new Error('useSession requires a signed-in user');
  return session;
}

export function useSessionManager(): SessionManager {
  return useDataContext().sessionManager;
}

export function useIsOnline(): boolean {
  return use(IsOnlineContext);
}
