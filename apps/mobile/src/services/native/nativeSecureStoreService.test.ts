import { setItemAsync } from 'expo-secure-store';

import { nativeSecureStoreService } from './nativeSecureStoreService';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

it('excludes a stored value from migration to another device', async () => {
  await nativeSecureStoreService.setItem('session', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'secret', { keychainAccessible: 1 });
});
