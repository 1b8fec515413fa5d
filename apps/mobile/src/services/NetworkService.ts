import type { Unsubscribe } from './Unsubscribe';

export interface NetworkService {
  /** Calls `listener` with the current state soon after subscription, then on every change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
