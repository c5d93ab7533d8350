import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type { Page } from '@fleetbook/domain/common/common.schemas';
import { ApiError, createFieldError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import {
  ENCODING_QUESTION_ID,
  type Import,
  type ImportAnswer,
  type ImportRow,
  type ImportRowListQuery,
} from '@fleetbook/domain/imports/imports.schemas';

import type { RequestContext } from '../../context';
import { changeEncoding } from './change-encoding';
import { markDuplicates } from './duplicates.queries';
import { createEncodingQuestion } from './file/encoding-question';
import { detectLayout } from './file/layout';
import { readTable } from './file/read-table';
import {
  insertImport,
  insertImportFile,
  lockImport,
  readImport,
  readImportRecord,
  saveImport,
} from './imports.queries';
import { insertQuestions, readAnswers, saveAnswer } from './questions.queries';
import {
  countRowsByState,
  insertRows,
  readRows,
  resetRowsWithQuestion,
  ROW_BATCH_SIZE,
  saveCheckedRows,
  type StoredRow,
} from './rows.queries';
import { cacheGeocoder } from './rows/cache-geocoder';
import { type CheckedRow, checkRow } from './rows/check-row';
import { quoteCell } from './rows/row-reader';

/** Stores the file's rows unchecked. */
export async function uploadImport(
  context: RequestContext,
  fileName: string,
  bytes: Buffer,
): Promise<Import> {
  const { database, clock, logger, member } = context;
  requirePermission(member, 'deliveries.manage');
  const table = await readTable(bytes, logger);
  const layout = await detectLayout(table);
  const id = randomUUID();

  return database.transaction().execute(async (transaction) => {
    const uploadedAt = clock.now().toISOString();
    await insertImport(transaction, { id, shipperId: member.companyId, fileName, layout, uploadedAt });
    await insertRows(transaction, id, table.rows);
    if (table.hasLegacyEncoding) {
      await insertImportFile(transaction, id, bytes);
      await insertQuestions(transaction, id, [createEncodingQuestion(bytes)]);
    }
    return readImport(transaction, member, id);
  });
}

/** Checks one batch. The client repeats the call until no row is unchecked, which is also its measure of progress. */
export async function checkNextRows(context: RequestContext, importId: string): Promise<Import> {
  const { database, member } = context;
  requirePermission(member, 'deliveries.manage');
  const { layout, revision } = await readImportRecord(database, member, importId);
  const answerByQuestionId = await readAnswers(database, importId);
  const geocoder = cacheGeocoder(context.geocoder);

  const checkedRows: CheckedRow[] = [];
  for (const row of await readRows(database, importId, { state: 'unchecked', limit: ROW_BATCH_SIZE })) {
    checkedRows.push(await checkRow({ geocoder, layout, answerByQuestionId }, row));
    // Cached towns resolve without I/O, so other requests would otherwise wait for the whole batch.
    await setImmediate();
  }
  if (checkedRows.length === 0) return readImport(database, member, importId);

  return database.transaction().execute(async (transaction) => {
    const current = await lockImport(transaction, member, importId);
    if (current.revision === revision) {
      await saveImport(transaction, importId, { revision: revision + 1 });
      await saveCheckedRows(transaction, importId, checkedRows);
      await insertQuestions(
        transaction,
        importId,
        checkedRows.flatMap((row) => row.questions),
      );
      const { unchecked } = await countRowsByState(transaction, importId);
      if (unchecked === 0) await markDuplicates(transaction, importId, member.companyId);
    }
    return readImport(transaction, member, importId);
  });
}

/** The rows that raised the question become unchecked again. */
export function answerQuestion(
  { database, logger, member }: RequestContext,
  importId: string,
  answer: ImportAnswer,
): Promise<Import> {
  requirePermission(member, 'deliveries.manage');

  return database.transaction().execute(async (transaction) => {
    const { createdCount, revision } = await lockImport(transaction, member, importId);
    if (createdCount !== null) {
      throw new ApiError('invalid-transition', `Cannot answer a question of confirmed import ${importId}`);
    }
    if (!(await saveAnswer(transaction, importId, answer))) {
      throw createFieldError('answer', 'Choose one of the options');
    }
    if (answer.questionId === ENCODING_QUESTION_ID) {
      await changeEncoding(transaction, logger, importId, answer.answer);
    } else {
      await resetRowsWithQuestion(transaction, importId, answer.questionId);
    }
    await saveImport(transaction, importId, { revision: revision + 1 });
    return readImport(transaction, member, importId);
  });
}

export async function listImportRows(
  { database, member }: RequestContext,
  importId: string,
  { state, cursor, limit }: ImportRowListQuery,
): Promise<Page<ImportRow>> {
  requirePermission(member, 'deliveries.manage');
  await readImportRecord(database, member, importId);

  const rows = await readRows(database, importId, {
    state,
    afterRowNumber: Number(cursor ?? 0),
    limit: limit + 1,
  });
  const items = rows.slice(0, limit).map(describeRow);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.rowNumber) : null };
}

function describeRow({ rowNumber, state, cells, fields, problems }: StoredRow): ImportRow {
  const route = [cells['pickup.town'], cells['dropoff.town']].map(quoteCell).filter(Boolean).join(' → ');
  const summary = [quoteCell(cells.orderNumber), route].filter(Boolean).join(' · ');
  return { rowNumber, state, summary, delivery: fields, problems };
}
