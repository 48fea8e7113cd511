import type { KeyValueStorage } from '@/core/storage/key-value-storage';

export interface FakeStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  /** While true, every write rejects as on a phone with no free space. */
  isFull: boolean;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  const storage: FakeStorage = {
    items,
    isFull: false,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      if (storage.isFull) throw new Error(`Disk is full; key ${key} not set`);
      items.set(key, value);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
  return storage;
}
