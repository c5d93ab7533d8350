import type { ImportAnswer } from '@fleetbook/domain/imports/imports.schemas';
import { sql, type SqlBool } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { Question } from './rows/row-reader';

const MAX_LISTED_QUESTION_COUNT = 100;

/** A question keeps the wording of the first row that raised it. */
export async function insertQuestions(
  transaction: Transaction,
  importId: string,
  questions: Question[],
): Promise<void> {
  if (questions.length === 0) return;
  await transaction
    .insertInto('importQuestions')
    .values(
      questions.map(({ id, title, options }) => ({ importId, id, title, options: JSON.stringify(options) })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function readListedQuestions(database: Database, importId: string): Promise<object[]> {
  return database
    .selectFrom('importQuestions')
    .select(['id', 'title', 'options', 'answer'])
    .where('importId', '=', importId)
    .orderBy(sql`answer is not null`)
    .orderBy('position')
    .limit(MAX_LISTED_QUESTION_COUNT)
    .execute();
}

export async function readAnswers(database: Database, importId: string): Promise<Map<string, string | null>> {
  const rows = await database
    .selectFrom('importQuestions')
    .select(['id', 'answer'])
    .where('importId', '=', importId)
    .where('answer', 'is not', null)
    .execute();
  return new Map(rows.map(({ id, answer }) => [id, answer]));
}

/** Returns false when the import has no such question, or the question no such option. */
export async function saveAnswer(
  transaction: Transaction,
  importId: string,
  { questionId, answer }: ImportAnswer,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('importQuestions')
    .set({ answer })
    .where('importId', '=', importId)
    .where('id', '=', questionId)
    .where(sql<SqlBool>`options @> ${JSON.stringify([{ value: answer }])}`)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function deleteOtherQuestions(
  transaction: Transaction,
  importId: string,
  keptQuestionId: string,
): Promise<void> {
  await transaction
    .deleteFrom('importQuestions')
    .where('importId', '=', importId)
    .where('id', '!=', keptQuestionId)
    .execute();
}
