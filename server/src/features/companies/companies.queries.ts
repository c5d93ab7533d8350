import type { Company, CompanyUpdate } from '@fleetbook/domain/companies/companies.schemas';

import type { Database, Transaction } from '../../database/database';

export function getCompany(database: Database, companyId: string): Promise<Company> {
  return database.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
}

/** Returns undefined when the id is taken. */
export function insertCompany(transaction: Transaction, company: Company): Promise<Company | undefined> {
  return transaction
    .insertInto('companies')
    .values(company)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Serializes the changes of one company's members and invites. Take it after the user's lock and before any truck's. */
export async function lockCompany(transaction: Transaction, companyId: string): Promise<void> {
  await transaction
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .execute();
}

export function saveCompany(transaction: Transaction, id: string, update: CompanyUpdate): Promise<Company> {
  return transaction
    .updateTable('companies')
    .set({ ...update, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
