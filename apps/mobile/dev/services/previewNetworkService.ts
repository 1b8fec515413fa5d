import type { NetworkService } from '../../src/services/NetworkService';

export const previewNetworkService: NetworkService = {
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
