import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '@/platform/services';
import type { Session, User } from '@/shared/api/types';
import { decodeRow, encodeRow } from '@/shared/sync/storage/rowFormat';

const USER_KEY = 'session/user';

export async function saveUser(user: User): Promise<void> {
  await AsyncStorage.setItem(USER_KEY, encodeRow(user));
}

async function loadUser(): Promise<User | null> {
  const text = await AsyncStorage.getItem(USER_KEY);
  try {
    return text === null ? null : (decodeRow('user', text) as User);
  } catch {
    // Signing in again replaces the unreadable row, and finds the account's queue intact.
    return null;
  }
}

export async function saveSession(tokenStore: TokenStore, { token, user }: Session): Promise<void> {
  await tokenStore.setToken(token);
  await saveUser(user);
}

export async function clearSession(tokenStore: TokenStore): Promise<void> {
  await AsyncStorage.removeItem(USER_KEY);
  await tokenStore.clearToken();
}

/** Reads the session without a request, so that the app starts signed in while offline. */
export async function loadSession(tokenStore: TokenStore): Promise<Session | null> {
  const [token, user] = await Promise.all([tokenStore.getToken(), loadUser()]);
  if (token && user) return { token, user };
  // The iOS keychain survives a reinstall and AsyncStorage does not.
  if (token) await tokenStore.clearToken();
  return null;
}
