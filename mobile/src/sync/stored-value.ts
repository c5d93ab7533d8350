import type { z } from 'zod';

import type { KeyValueStorage } from '../ports/storage';

export interface StoredValue<Value> {
  /** Resolves with null when nothing is stored, or when the stored value no longer matches the schema. */
  read: () => Promise<Value | null>;
  write: (value: Value | null) => Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    read: async () => schema.safeParse(JSON.parse((await storage.getItem(key)) ?? 'null')).data ?? null,
    write: (value) =>
      value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)),
  };
}
