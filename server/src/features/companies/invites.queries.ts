import { type Page, timestampSchema } from '@fleetbook/domain/common/common.schemas';
import type { Invite, InviteListQuery, Role } from '@fleetbook/domain/companies/companies.schemas';
import type { Insertable, SelectQueryBuilder } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { DB, Invites } from '../../database/tables.generated';

const ORDERING = {
  column: 'expiresAt',
  idColumn: 'id',
  direction: 'desc',
  valueSchema: timestampSchema,
} as const;

function selectInvites(database: Database): SelectQueryBuilder<DB, 'invites', Invite> {
  return database
    .selectFrom('invites')
    .select(['id', 'code', 'companyId', 'role', 'driverId', 'expiresAt', 'usedBy'])
    .select((builder) =>
      builder
        .selectFrom('drivers')
        .select('name')
        .whereRef('drivers.id', '=', 'invites.driverId')
        .as('driverName'),
    );
}

/** Selects the invites that can still be used. */
function selectOpenInvites(database: Database, now: Date): SelectQueryBuilder<DB, 'invites', Invite> {
  return selectInvites(database).where('usedBy', 'is', null).where('expiresAt', '>', now.toISOString());
}

export async function readOpenInvitePage(
  database: Database,
  filter: { companyId: string; role: Role | undefined },
  query: InviteListQuery,
  now: Date,
): Promise<Page<Invite>> {
  const invites = await selectOpenInvites(database, now)
    .where((builder) => builder.and({ ...filter, driverId: query.driverId }))
    .where(isAfterCursor(query.cursor, ORDERING))
    .orderBy('expiresAt', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return createPage(invites, query.limit, (invite) => ({ value: invite.expiresAt, id: invite.id }));
}

export function findInvite(
  database: Database,
  filter: { companyId: string; id: string } | { code: string; usedBy: string },
): Promise<Invite | undefined> {
  return selectInvites(database)
    .where((builder) => builder.and(filter))
    .executeTakeFirst();
}

export function findOpenInvite(database: Database, code: string, now: Date): Promise<Invite | undefined> {
  return selectOpenInvites(database, now).where('code', '=', code).executeTakeFirst();
}

export async function insertInviteIfAbsent(
  transaction: Transaction,
  invite: Insertable<Invites>,
): Promise<void> {
  await transaction
    .insertInto('invites')
    .values(invite)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** Returns false when a concurrent request has used or revoked the invite. */
export async function markInviteUsed(
  transaction: Transaction,
  inviteId: string,
  memberId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('invites')
    .set({ usedBy: memberId })
    .where('id', '=', inviteId)
    .where('usedBy', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function deleteUnusedInvites(
  transaction: Transaction,
  filter: { companyId: string; id?: string; driverId?: string; createdBy?: string },
): Promise<void> {
  await transaction
    .deleteFrom('invites')
    .where((builder) => builder.and(filter))
    .where('usedBy', 'is', null)
    .execute();
}

export async function deleteExpiredInvites(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('invites').where('expiresAt', '<=', now.toISOString()).execute();
}
