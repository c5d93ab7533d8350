import { requireFound } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { type Import, importSchema } from '@fleetbook/domain/imports/imports.schemas';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { Imports } from '../../database/tables.generated';
import type { Layout } from './file/layout';
import { readListedQuestions } from './questions.queries';
import { countRowsByState } from './rows.queries';

type ImportRecord = Selectable<Imports> & { layout: Layout };

export async function insertImport(transaction: Transaction, record: Insertable<Imports>): Promise<void> {
  await transaction.insertInto('imports').values(record).execute();
}

export async function insertImportFile(
  transaction: Transaction,
  importId: string,
  content: Buffer,
): Promise<void> {
  await transaction.insertInto('importFiles').values({ importId, content }).execute();
}

export async function readImportFile(database: Database, importId: string): Promise<Buffer> {
  const { content } = await database
    .selectFrom('importFiles')
    .select('content')
    .where('importId', '=', importId)
    .executeTakeFirstOrThrow();
  return content;
}

export async function readImportRecord(
  database: Database,
  member: Member,
  importId: string,
): Promise<ImportRecord> {
  const record = await database
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', importId)
    .where('shipperId', '=', member.companyId)
    .$narrowType<{ layout: Layout }>()
    .executeTakeFirst();
  return requireFound(record, 'import', importId);
}

/** The lock covers all imports of the company, because two of them can hold the same rows. */
export async function lockImport(
  transaction: Transaction,
  member: Member,
  importId: string,
): Promise<ImportRecord> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`imports:${member.companyId}`}, 0))`.execute(
    transaction,
  );
  return readImportRecord(transaction, member, importId);
}

export async function saveImport(
  transaction: Transaction,
  importId: string,
  update: Updateable<Imports>,
): Promise<void> {
  await transaction.updateTable('imports').set(update).where('id', '=', importId).execute();
}

export async function readImport(database: Database, member: Member, importId: string): Promise<Import> {
  const record = await readImportRecord(database, member, importId);
  const rowCountByState = await countRowsByState(database, importId);
  return importSchema.parse({
    ...record,
    ...record.layout,
    rowCount: Object.values(rowCountByState).reduce((sum, count) => sum + count),
    rowCountByState,
    questions: await readListedQuestions(database, importId),
  });
}

export async function deleteImportsUploadedBefore(database: Database, time: Date): Promise<void> {
  await database.deleteFrom('imports').where('uploadedAt', '<', time.toISOString()).execute();
}
