import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secureTokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

beforeEach(() => secureTokenStore.setToken('token-1'));

it('returns the stored token', async () => {
  expect(await secureTokenStore.getToken()).toBe('token-1');
});

it('returns null once the token is cleared', async () => {
  await secureTokenStore.clearToken();

  expect(await secureTokenStore.getToken()).toBeNull();
});

it('keeps the token out of backups', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token-1', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
