import type { NetworkService } from '../../src/services/NetworkService';

export interface FakeNetworkService extends NetworkService {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkService(isInitiallyOnline = true): FakeNetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
