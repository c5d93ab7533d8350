import { z } from 'zod';

import type { OutboxStore, StoredEntry } from '../ports/outbox-store';
import { getQueueName, outboxEntrySchema } from '../sync/outbox/outbox-entry';

type SqlParameters = (string | number | null)[];

/** The part of expo-sqlite's SQLiteDatabase that the store uses. */
interface Database {
  execSync: (sql: string) => void;
  getFirstSync: (sql: string) => unknown;
  runAsync: (sql: string, parameters: SqlParameters) => Promise<unknown>;
  getAllAsync: (sql: string, parameters: SqlParameters) => Promise<unknown[]>;
}

/** `user_version` counts the applied migrations. Append to this list; never edit a released item. */
const MIGRATIONS = [
  `create table entries (
     sequence integer primary key autoincrement,
     owner_id text not null,
     queue_name text not null,
     delivery_id text not null,
     kind text not null,
     entry text not null,
     refusal text
   ) strict;
   create index entries_by_queue on entries (owner_id, queue_name, sequence) where refusal is null;
   create index entries_by_job on entries (owner_id, delivery_id);`,
];

const entryRowSchema = z.object({
  sequence: z.number(),
  entry: z.string().transform((json) => outboxEntrySchema.parse(JSON.parse(json))),
  refusal: z.string().nullable(),
});
const groupRowSchema = entryRowSchema.extend({ count: z.number() });

/** Every operation is one statement, so concurrent callers need no transaction. */
export function createSqliteOutboxStore(database: Database): OutboxStore {
  migrateDatabase(database);

  async function readRows<Row>(
    schema: z.ZodType<Row>,
    sql: string,
    parameters: SqlParameters,
  ): Promise<Row[]> {
    return z.array(schema).parse(await database.getAllAsync(sql, parameters));
  }

  return {
    async append(ownerId, entries) {
      const rows = entries.map((entry) => ({ queueName: getQueueName(entry), entry }));
      await database.runAsync(
        `insert into entries (owner_id, queue_name, delivery_id, kind, entry)
         select ?, value ->> '$.queueName', value ->> '$.entry.deliveryId', value ->> '$.entry.kind',
           value -> '$.entry'
         from json_each(?) order by key`,
        [ownerId, JSON.stringify(rows)],
      );
    },
    readPending: (ownerId, queueName, limit) =>
      readRows(
        entryRowSchema,
        `select sequence, entry, refusal from entries
         where owner_id = ? and queue_name = ? and refusal is null order by sequence limit ?`,
        [ownerId, queueName, limit],
      ),
    readJobEntries: (ownerId, deliveryId) =>
      readRows(
        entryRowSchema,
        'select sequence, entry, refusal from entries where owner_id = ? and delivery_id = ? order by sequence',
        [ownerId, deliveryId],
      ),
    // With min(), SQLite takes the other selected columns from the row that holds the minimum.
    readGroups: (ownerId) =>
      readRows(
        groupRowSchema,
        `select min(sequence) as sequence, entry, refusal, count(*) as count from entries where owner_id = ?
         group by delivery_id, kind, refusal, iif(kind in ('status', 'problem'), entries.sequence, null)
         order by 1`,
        [ownerId],
      ),
    async setRefusal(entries, refusal) {
      await database.runAsync(
        'update entries set refusal = ? where sequence in (select value from json_each(?))',
        [refusal, formatSequences(entries)],
      );
    },
    async remove(entries) {
      await database.runAsync('delete from entries where sequence in (select value from json_each(?))', [
        formatSequences(entries),
      ]);
    },
  };
}

function migrateDatabase(database: Database): void {
  const row = z.object({ user_version: z.number() }).parse(database.getFirstSync('pragma user_version'));
  MIGRATIONS.forEach((migration, index) => {
    if (index < row.user_version) return;
    database.execSync(`begin; ${migration} pragma user_version = ${index + 1}; commit;`);
  });
}

function formatSequences(entries: readonly StoredEntry[]): string {
  return JSON.stringify(entries.map(({ sequence }) => sequence));
}
