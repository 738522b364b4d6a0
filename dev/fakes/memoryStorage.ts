import type { KeyValueStorage } from '@/shared/sync/storage/keyValueStorage';

/** Returns the part of AsyncStorage that the data layer uses, over `rows`. */
export function createMemoryStorage(rows = new Map<string, string>()): KeyValueStorage {
  return {
    // SQLite returns keys in index order, not in the order of insertion.
    getAllKeys: async () => [...rows.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, text]) => rows.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}
