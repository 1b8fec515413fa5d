import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import type { SessionCredentials, User } from '../api/types';
import type { SyncEngine } from '../sync/createSyncEngine';

/** Everything that belongs to one signed-in account. Nothing in it is shared with the next one. */
export interface Session extends SessionCredentials {
  id: string;
  syncEngine: SyncEngine;
  queryClient: QueryClient;
}

interface SessionState {
  /** Outlives its token, until the app closes or another account signs in. */
  session: Session | null;
  /** The user whose session expired and whose data and outbox are still on the device. */
  expiredUser: User | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, expiredUser: null }));

export function useHasSession(): boolean {
  return useSessionStore((state) => state.session !== null);
}

export function useIsSessionExpired(): boolean {
  return useSessionStore((state) => state.expiredUser !== null);
}
