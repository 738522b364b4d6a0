import AsyncStorage from '@react-native-async-storage/async-storage';

// The key has no account prefix, because a link can arrive before sign-in.
const STORAGE_KEY = 'pendingInviteCode';

export function loadPendingInviteCode(): Promise<string | null> {
  return AsyncStorage.getItem(STORAGE_KEY);
}

export function savePendingInviteCode(code: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, code);
}

export function clearPendingInviteCode(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
