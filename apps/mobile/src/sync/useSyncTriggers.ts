import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { subscribeToForeground } from '../services/subscribeToForeground';
import { useServices } from '../services/useServices';
import { useIsOnline, useSession } from './DataContext';

const POLL_INTERVAL_MS = 60_000;
/** The server recomputes risk in the background after a write, so the first pull precedes it. */
const FOLLOW_UP_DELAYS_MS = [3_000, 8_000, 20_000];

/** Syncs on start, reconnection, foreground and push, every minute, and soon after each write. */
export function useSyncTriggers(): void {
  const { notifications } = useServices();
  const { requestSync, statusStore } = useSession().syncEngine;
  const isOnline = useIsOnline();
  const sentMutationCount = useStore(statusStore, (status) => status.sentMutationCount);
  const startSync = useCallback(() => void requestSync(), [requestSync]);

  useEffect(() => {
    if (isOnline) startSync();
  }, [isOnline, startSync]);

  useEffect(() => notifications.subscribeToReceived(startSync), [notifications, startSync]);

  useEffect(() => {
    const intervalId = setInterval(() => {
      if (AppState.currentState !== 'background') startSync();
    }, POLL_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(startSync);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [startSync]);

  useEffect(() => {
    if (sentMutationCount === 0) return undefined;
    const timeoutIds = FOLLOW_UP_DELAYS_MS.map((delayMs) => setTimeout(startSync, delayMs));
    return () => timeoutIds.forEach(clearTimeout);
  }, [sentMutationCount, startSync]);
}
