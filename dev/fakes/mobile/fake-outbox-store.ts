import type { EntryGroup, OutboxStore, StoredEntry } from '@fleetbook/mobile/src/ports/outbox-store';
import { getQueueName } from '@fleetbook/mobile/src/sync/outbox/outbox-entry';

interface Row extends StoredEntry {
  ownerId: string;
}

/** `rows` holds one JSON row per sequence number. */
export function createFakeOutboxStore(rows = new Map<string, string>()): OutboxStore {
  let lastSequence = Math.max(0, ...[...rows.keys()].map(Number));

  function readRows(): Row[] {
    return [...rows.values()]
      .map((json): Row => JSON.parse(json))
      .sort((first, second) => first.sequence - second.sequence);
  }

  function readEntries(ownerId: string): StoredEntry[] {
    return readRows()
      .filter((row) => row.ownerId === ownerId)
      .map(({ sequence, entry, refusal }) => ({ sequence, entry, refusal }));
  }

  function writeRow(row: Row): void {
    rows.set(String(row.sequence), JSON.stringify(row));
  }

  return {
    async append(ownerId, entries) {
      for (const entry of entries) {
        lastSequence += 1;
        writeRow({ sequence: lastSequence, ownerId, entry, refusal: null });
      }
    },
    readPending: async (ownerId, queueName, limit) =>
      readEntries(ownerId)
        .filter(({ entry, refusal }) => refusal === null && getQueueName(entry) === queueName)
        .slice(0, limit),
    readJobEntries: async (ownerId, deliveryId) =>
      readEntries(ownerId).filter(({ entry }) => entry.deliveryId === deliveryId),
    async readGroups(ownerId) {
      const groupsByKey = new Map<string, EntryGroup>();
      for (const { sequence, entry, refusal } of readEntries(ownerId)) {
        const isUngrouped = entry.kind === 'status' || entry.kind === 'problem';
        const key = [entry.deliveryId, entry.kind, refusal, isUngrouped && sequence].join();
        const group = groupsByKey.get(key) ?? { sequence, entry, refusal, count: 0 };
        groupsByKey.set(key, { ...group, count: group.count + 1 });
      }
      return [...groupsByKey.values()];
    },
    async setRefusal(entries, refusal) {
      const sequences = new Set(entries.map(({ sequence }) => sequence));
      for (const row of readRows()) {
        if (sequences.has(row.sequence)) writeRow({ ...row, refusal });
      }
    },
    remove: async (entries) => entries.forEach(({ sequence }) => rows.delete(String(sequence))),
  };
}
