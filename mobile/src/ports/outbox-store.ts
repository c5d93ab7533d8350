import type { OutboxEntry, QueueName } from '../sync/outbox/outbox-entry';

export interface StoredEntry {
  /** Increases with each appended entry. */
  sequence: number;
  entry: OutboxEntry;
  /** Why the entry was refused; null while it is pending. */
  refusal: string | null;
}

/** The oldest of `count` entries with the same job, kind and refusal. A status or problem is never grouped. */
export interface EntryGroup extends StoredEntry {
  count: number;
}

/** Durable storage for the outbox. Each write is atomic, and each read returns the oldest entries first. */
export interface OutboxStore {
  append: (ownerId: string, entries: readonly OutboxEntry[]) => Promise<void>;
  readPending: (ownerId: string, queueName: QueueName, limit: number) => Promise<StoredEntry[]>;
  /** Pending and refused entries of both queues. */
  readJobEntries: (ownerId: string, deliveryId: string) => Promise<StoredEntry[]>;
  readGroups: (ownerId: string) => Promise<EntryGroup[]>;
  /** A null `refusal` makes the entries pending again, at their original positions. */
  setRefusal: (entries: readonly StoredEntry[], refusal: string | null) => Promise<void>;
  remove: (entries: readonly StoredEntry[]) => Promise<void>;
}
