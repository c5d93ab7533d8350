import { ENCODING_QUESTION_ID } from '@fleetbook/domain/imports/imports.schemas';
import type { Logger } from 'pino';

import type { Transaction } from '../../database/database';
import { detectLayout } from './file/layout';
import { readTable } from './file/read-table';
import { readImportFile, saveImport } from './imports.queries';
import { deleteOtherQuestions } from './questions.queries';
import { deleteRows, insertRows } from './rows.queries';

/** Replaces the import's rows, and the questions that they raised, with those of its file in `encoding`. */
export async function changeEncoding(
  transaction: Transaction,
  logger: Logger,
  importId: string,
  encoding: string,
): Promise<void> {
  const table = await readTable(await readImportFile(transaction, importId), logger, encoding);
  await saveImport(transaction, importId, { layout: await detectLayout(table) });
  await deleteOtherQuestions(transaction, importId, ENCODING_QUESTION_ID);
  await deleteRows(transaction, importId);
  await insertRows(transaction, importId, table.rows);
}
