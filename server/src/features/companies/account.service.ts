import { ApiError } from '@fleetbook/domain/common/errors';
import type {
  DriverLink,
  Member,
  Profile,
  ProfileUpdate,
} from '@fleetbook/domain/companies/companies.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';

import type { RequestContext, SessionContext } from '../../context';
import { publishAccessChange } from '../events/publish';
import { eraseDriver, eraseUser } from './account.queries';
import { getCompany } from './companies.queries';
import { linkDriver, unlinkDriver } from './driver-link';
import { endMembership } from './end-membership';
import { publishMemberChange } from './member-events';
import { lockActor, lockMembership, saveMember } from './members.queries';

export async function getProfile({ database, session }: SessionContext): Promise<Profile> {
  const { userId, email, member } = session;
  return { id: userId, email, member, company: member && (await getCompany(database, member.companyId)) };
}

export function updateProfile({ database, member }: RequestContext, update: ProfileUpdate): Promise<Profile> {
  return database.transaction().execute(async (transaction) => {
    const actor = await lockActor(transaction, member);
    await saveMember(transaction, actor.uid, update);
    await publishMemberChange(transaction, actor);

    const company = await getCompany(transaction, actor.companyId);
    return { id: actor.userId, email: actor.email, member: { ...actor, ...update }, company };
  });
}

export function linkOwnDriver(
  { database, member }: RequestContext,
  { driverId }: DriverLink,
): Promise<Member> {
  return database.transaction().execute(async (transaction) => {
    const actor = await lockActor(transaction, member);
    requirePermission(actor, 'fleet.manage');
    if (actor.driverId === driverId) return actor;
    if (actor.driverId !== null) {
      throw new ApiError(
        'driver-already-linked',
        `Member ${actor.uid} is linked to driver ${actor.driverId}`,
      );
    }

    await linkDriver(transaction, actor, driverId);
    await publishMemberChange(transaction, actor);
    return { ...actor, driverId };
  });
}

export function unlinkOwnDriver(context: RequestContext): Promise<Member> {
  return context.database.transaction().execute(async (transaction) => {
    const actor = await lockActor(transaction, context.member);
    requirePermission(actor, 'fleet.manage');

    await unlinkDriver(context, transaction, actor);
    await publishMemberChange(transaction, actor);
    return { ...actor, driverId: null };
  });
}

export function leaveCompany(context: RequestContext): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await endMembership(context, transaction, await lockActor(transaction, context.member));
  });
}

export function deleteAccount(context: SessionContext): Promise<void> {
  const { database, session } = context;

  return database.transaction().execute(async (transaction) => {
    const membership = await lockMembership(transaction, session.userId);
    if (membership) {
      const member = await lockActor(transaction, membership);
      await endMembership({ ...context, member }, transaction, member);
      if (member.driverId !== null) await eraseDriver(transaction, member.companyId, member.driverId);
    }

    await eraseUser(transaction, session);
    await publishAccessChange(transaction, session.userId);
  });
}
