import type { ImportProblem, ImportRowState } from '@fleetbook/domain/imports/imports.schemas';
import { sql, type SqlBool } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import { splitIntoChunks } from '../../split-into-chunks';
import type { DeliveryFields } from '../deliveries/delivery-fields';
import type { TableRow } from './file/read-table';
import type { CheckedRow } from './rows/check-row';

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
  for (const batch of splitIntoChunks(rows, ROW_BATCH_SIZE)) {
    await transaction
      .insertInto('importRows')
      .values(batch.map((row) => ({ importId, ...row })))
      .execute();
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
