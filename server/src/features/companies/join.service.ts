import { ApiError } from '@fleetbook/domain/common/errors';
import type { Member, MemberInput } from '@fleetbook/domain/companies/companies.schemas';

import type { SessionContext } from '../../context';
import { consumeRateLimit } from '../auth/rate-limit';
import { lockCompany } from './companies.queries';
import { linkDriver } from './driver-link';
import { findInvite, findOpenInvite, markInviteUsed } from './invites.queries';
import { publishMemberChange } from './member-events';
import { insertMember, lockMembership, readMember } from './members.queries';

const MAX_ATTEMPTS_PER_USER_PER_HOUR = 10;

export async function joinCompany(
  context: SessionContext,
  { inviteCode, displayName }: MemberInput,
  ip: string,
): Promise<Member> {
  const { database, clock, settings, session } = context;
  await consumeRateLimit(context, `members:ip:${ip}`, settings.signInRequestsPerIpPerHour);
  await consumeRateLimit(context, `members:user:${session.userId}`, MAX_ATTEMPTS_PER_USER_PER_HOUR);
  const invalidCodeError = new ApiError(
    'invalid-invite-code',
    'The invite code is wrong, expired or already used',
  );

  return database.transaction().execute(async (transaction) => {
    const currentMember = await lockMembership(transaction, session.userId);
    if (currentMember) {
      const replayedInvite = await findInvite(transaction, { code: inviteCode, usedBy: currentMember.uid });
      if (replayedInvite) return currentMember;
      throw new ApiError('already-member', `User ${session.userId} already belongs to a company`);
    }

    const invite = await findOpenInvite(transaction, inviteCode, clock.now());
    if (!invite) throw invalidCodeError;
    const { companyId, role, driverId } = invite;

    await lockCompany(transaction, companyId);
    const uid = await insertMember(transaction, { userId: session.userId, companyId, role, displayName });
    if (!(await markInviteUsed(transaction, invite.id, uid))) throw invalidCodeError;
    if (driverId !== null) await linkDriver(transaction, { companyId, uid }, driverId);

    const member = await readMember(transaction, companyId, uid);
    await publishMemberChange(transaction, member);
    return member;
  });
}
