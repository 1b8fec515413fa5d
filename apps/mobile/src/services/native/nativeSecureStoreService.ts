import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStoreService } from '../SecureStoreService';

// A session belongs to one device, so a backup must not restore its token on another.
const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStoreService: SecureStoreService = {
  getItem: (key) => getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, STORE_OPTIONS),
  deleteItem: (key) => deleteItemAsync(key, STORE_OPTIONS),
};
