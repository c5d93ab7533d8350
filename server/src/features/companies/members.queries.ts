import { type Page, type PageQuery, shortTextSchema } from '@fleetbook/domain/common/common.schemas';
import { ApiError, requireFound } from '@fleetbook/domain/common/errors';
import type { ListedMember, Member, Role } from '@fleetbook/domain/companies/companies.schemas';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { DB } from '../../database/tables.generated';
import { lockCompany } from './companies.queries';

const ORDERING = {
  column: 'members.displayName',
  idColumn: 'members.id',
  direction: 'asc',
  valueSchema: shortTextSchema,
} as const;

export type MemberRow = ListedMember & { userId: string };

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
    .where('members.active', '=', sql.lit(true));
}

function selectMemberRows(
  database: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'members' | 'companies' | 'users', MemberRow> {
  return selectMembers(database)
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id as userId', 'users.email'])
    .where('members.companyId', '=', companyId);
}

export async function readMemberPage(
  database: Database,
  companyId: string,
  query: PageQuery,
): Promise<Page<MemberRow>> {
  const members = await selectMemberRows(database, companyId)
    .where(isAfterCursor(query.cursor, ORDERING))
    .orderBy('members.displayName')
    .orderBy('members.id')
    .limit(query.limit + 1)
    .execute();
  return createPage(members, query.limit, (member) => ({ value: member.displayName, id: member.uid }));
}

function findMember(database: Database, companyId: string, uid: string): Promise<MemberRow | undefined> {
  return selectMemberRows(database, companyId).where('members.id', '=', uid).executeTakeFirst();
}

export async function readMember(database: Database, companyId: string, uid: string): Promise<MemberRow> {
  return requireFound(await findMember(database, companyId, uid), 'member', uid);
}

export async function readRolesOfOtherMembers(database: Database, member: Member): Promise<Role[]> {
  const rows = await database
    .selectFrom('members')
    .select('role')
    .distinct()
    .where('companyId', '=', member.companyId)
    .where('active', '=', true)
    .where('id', '!=', member.uid)
    .execute();
  return rows.map((row) => row.role);
}

/**
 * Locks the actor's company and returns the actor as they are now: a concurrent request may have demoted or
 * removed them since authentication.
 */
export async function lockActor(transaction: Transaction, { companyId, uid }: Member): Promise<MemberRow> {
  await lockCompany(transaction, companyId);
  const actor = await findMember(transaction, companyId, uid);
  if (!actor) throw new ApiError('membership-required', `Member ${uid} has been removed`);
  return actor;
}

/** Locks the user row, so that concurrent requests cannot give the user two memberships. */
export async function lockMembership(transaction: Transaction, userId: string): Promise<Member | undefined> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new ApiError('unauthenticated', `User ${userId} has been deleted`);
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

export async function saveMember(
  transaction: Transaction,
  uid: string,
  update: Partial<Pick<Member, 'role' | 'displayName' | 'active'>>,
): Promise<void> {
  await transaction.updateTable('members').set(update).where('id', '=', uid).execute();
}

export async function saveDriverLink(
  transaction: Transaction,
  driverId: string,
  memberId: string | null,
): Promise<void> {
  await transaction.updateTable('drivers').set({ memberId }).where('id', '=', driverId).execute();
}
