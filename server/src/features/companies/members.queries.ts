import type { Member, Role } from '@fleetbook/domain/companies/companies.schemas';
import type { SelectQueryBuilder } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { DB } from '../../database/tables.generated';

export function selectMembers(database: Database): SelectQueryBuilder<DB, 'members' | 'companies', Member> {
  return database
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    .select((builder) => [
      'members.id as uid',
      'members.companyId',
      'companies.type as companyType',
      'members.role',
      'members.displayName',
      'members.active',
      builder
        .selectFrom('drivers')
        .select('drivers.id')
        .whereRef('drivers.memberId', '=', 'members.id')
        .as('driverId'),
    ])
    .where('members.active', '=', true);
}

/** Locks the user row, so that concurrent requests cannot give the user two memberships. */
export async function lockMembership(transaction: Transaction, userId: string): Promise<Member | undefined> {
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  return selectMembers(transaction).where('members.userId', '=', userId).executeTakeFirst();
}

export async function insertMember(
  transaction: Transaction,
  values: { userId: string; companyId: string; role: Role; displayName: string },
): Promise<string> {
  const { id } = await transaction
    .insertInto('members')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
