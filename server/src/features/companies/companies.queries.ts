import type { Company } from '@fleetbook/domain/companies/companies.schemas';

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
