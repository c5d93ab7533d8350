/** Durable, unencrypted text storage. Compatible with TanStack Query's async persister. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/**
 * The keychain or keystore. Keys may contain only letters, digits, `.`, `-` and `_`.
 * `getItem` rejects before the first unlock after a reboot; a rejection does not mean "no value".
 */
export type SecureStorage = KeyValueStorage;
