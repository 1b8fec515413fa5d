import type { SecureStoreService } from '../../src/services/SecureStoreService';

export interface FakeSecureStoreService extends SecureStoreService {
  items: Map<string, string>;
}

export function createFakeSecureStoreService(): FakeSecureStoreService {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async deleteItem(key) {
      items.delete(key);
    },
  };
}
