import type { ImportProblem, ImportRowState } from '@fleetbook/domain/imports/imports.schemas';
import { sql, type SqlBool } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { TableRow } from './file/read-table';
import type { CheckedRow, DeliveryFields } from './rows/check-row';

export const ROW_BATCH_SIZE = 250;

/** A stored row, with the types of its JSON columns. */
export interface StoredRow extends TableRow {
  state: ImportRowState;
  problems: ImportProblem[];
  fields: DeliveryFields | null;
  deliveryId: string | null;
}

export async function insertRows(
  transaction: Transaction,
  importId: string,
  rows: TableRow[],
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROW_BATCH_SIZE) {
    const batch = rows.slice(index, index + ROW_BATCH_SIZE).map((row) => ({ importId, ...row }));
    await transaction.insertInto('importRows').values(batch).execute();
  }
}

export async function deleteRows(transaction: Transaction, importId: string): Promise<void> {
  await transaction.deleteFrom('importRows').where('importId', '=', importId).execute();
}

export function readRows(
  database: Database,
  importId: string,
  { state, afterRowNumber = 0, limit }: { state?: ImportRowState; afterRowNumber?: number; limit: number },
): Promise<StoredRow[]> {
  return database
    .selectFrom('importRows')
    .selectAll()
    .where((builder) => builder.and({ importId, state }))
    .where('rowNumber', '>', afterRowNumber)
    .orderBy('rowNumber')
    .limit(limit)
    .$castTo<StoredRow>()
    .execute();
}

export async function countRowsByState(
  database: Database,
  importId: string,
): Promise<Record<ImportRowState, number>> {
  const rows = await database
    .selectFrom('importRows')
    .select(['state', sql<number>`count(*)::int`.as('count')])
    .where('importId', '=', importId)
    .groupBy('state')
    .execute();
  const counts = Object.fromEntries(rows.map(({ state, count }) => [state, count]));
  return { unchecked: 0, ready: 0, duplicate: 0, problem: 0, ...counts };
}

/** An upsert finds each row by its key. The plan of a joined update depends on statistics that a new import lacks. */
export async function saveCheckedRows(
  transaction: Transaction,
  importId: string,
  rows: CheckedRow[],
): Promise<void> {
  await transaction
    .insertInto('importRows')
    .values(
      rows.map(({ rowNumber, problems, questions, fields = null, fingerprint = null }) => ({
        importId,
        rowNumber,
        cells: {},
        state: fields === null ? 'problem' : 'ready',
        problems: JSON.stringify(problems),
        questionIds: questions.map(({ id }) => id),
        fields,
        fingerprint,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['importId', 'rowNumber']).doUpdateSet(({ ref }) => ({
        state: ref('excluded.state'),
        problems: ref('excluded.problems'),
        questionIds: ref('excluded.questionIds'),
        fields: ref('excluded.fields'),
        fingerprint: ref('excluded.fingerprint'),
      })),
    )
    .execute();
}

export async function resetRowsWithQuestion(
  transaction: Transaction,
  importId: string,
  questionId: string,
): Promise<void> {
  await transaction
    .updateTable('importRows')
    .set({ state: 'unchecked', fields: null, fingerprint: null })
    .where('importId', '=', importId)
    .where(sql<SqlBool>`${questionId} = any(question_ids)`)
    .execute();
}

/**
 * Derives each valid row's delivery id (a version 8 UUID) from the company and the row's fingerprint, so a row is a
 * duplicate exactly when that delivery exists. Equal rows of one file are several truckloads: their count is in the id.
 */
export async function markDuplicates(
  transaction: Transaction,
  importId: string,
  shipperId: string,
): Promise<void> {
  await sql`
    with hashed as materialized (
      select import_id, row_number, encode(sha256(convert_to(
        ${shipperId} || fingerprint || rank() over (partition by fingerprint order by row_number), 'UTF8'
      )), 'hex') as hash
      from import_rows
      where import_id = ${importId} and fingerprint is not null
    ),
    identified as materialized (
      select import_id, row_number, new_id, coalesce(
        (select 'duplicate' from deliveries where id = new_id), 'ready'
      )::import_row_state as new_state
      from hashed, cast(left(hash, 12) || '8' || substr(hash, 13, 3) || '8' || substr(hash, 16, 15) as uuid) as new_id
    )
    update import_rows set delivery_id = new_id, state = new_state
    from identified
    where (import_rows.import_id, import_rows.row_number) = (identified.import_id, identified.row_number)
      and (delivery_id, state) is distinct from (new_id, new_state)
  `.execute(transaction);
}

/** Marks the ready rows that another import has created since `markDuplicates`. */
export async function markNewDuplicates(transaction: Transaction, importId: string): Promise<void> {
  await transaction
    .updateTable('importRows')
    .set({ state: 'duplicate' })
    .where('importId', '=', importId)
    .where('state', '=', 'ready')
    .where(sql<SqlBool>`(select true from deliveries where id = delivery_id)`)
    .execute();
}
