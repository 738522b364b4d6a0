import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './services';

const TOKEN_KEY = 'sessionToken';

// Keeps the token out of backups, and readable when iOS launches the app on a locked phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
