import type { KeyValueStorage } from '@fleetbook/mobile/src/ports/storage';

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, reads reject, as the keychain's do before the first unlock. */
  isLocked: boolean;
}

export function createFakeStorage(entries = new Map<string, string>()): FakeStorage {
  const storage: FakeStorage = {
    entries,
    isLocked: false,
    async getItem(key) {
      if (storage.isLocked) throw new Error(`Cannot read "${key}" while the storage is locked`);
      return entries.get(key) ?? null;
    },
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
  return storage;
}
