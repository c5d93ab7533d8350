import { randomBytes, randomUUID } from 'node:crypto';

import { ApiError } from '@fleetbook/domain/common/errors';
import type { Invite, InviteInput, Member, MemberInput } from '@fleetbook/domain/companies/companies.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { addDays } from 'date-fns/addDays';

import type { RequestContext, SessionContext } from '../../context';
import { insertMember, selectMembers } from './members.queries';

// TODO(accounts): happy path only, so that the test factories work.
export function createInvite(
  { database, clock, member }: RequestContext,
  input: InviteInput,
): Promise<Invite> {
  requirePermission(member, 'company.manage');
  return database
    .insertInto('invites')
    .values({
      id: randomUUID(),
      ...input,
      code: randomBytes(4).toString('hex').toUpperCase(),
      companyId: member.companyId,
      expiresAt: addDays(clock.now(), 7).toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function joinCompany({ database, session }: SessionContext, input: MemberInput): Promise<Member> {
  return database.transaction().execute(async (transaction) => {
    const invite = await transaction
      .selectFrom('invites')
      .selectAll()
      .where('code', '=', input.inviteCode)
      .executeTakeFirst();
    if (!invite)
      throw new ApiError('invalid-invite-code', 'The invite code is wrong, expired or already used');
    const memberId = await insertMember(transaction, {
      userId: session.userId,
      companyId: invite.companyId,
      role: invite.role,
      displayName: input.displayName,
    });
    await transaction.updateTable('drivers').set({ memberId }).where('id', '=', invite.driverId).execute();
    return selectMembers(transaction).where('members.id', '=', memberId).executeTakeFirstOrThrow();
  });
}
