import type { Page, PageQuery } from '@fleetbook/domain/common/common.schemas';
import { createFieldError } from '@fleetbook/domain/common/errors';
import type { ListedMember, Member, MemberUpdate } from '@fleetbook/domain/companies/companies.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { assertNotLastAdmin, assertRoleFitsCompany } from '@fleetbook/domain/companies/roles';

import type { RequestContext } from '../../context';
import { endMembership } from './end-membership';
import { deleteUnusedInvites } from './invites.queries';
import { publishMemberChange } from './member-events';
import {
  lockActor,
  readMember,
  readMemberPage,
  readRolesOfOtherMembers,
  saveMember,
} from './members.queries';

export function listMembers(
  { database, member }: RequestContext,
  query: PageQuery,
): Promise<Page<ListedMember>> {
  requirePermission(member, 'company.manage');
  return readMemberPage(database, member.companyId, query);
}

export function updateMember(
  { database, member: actor }: RequestContext,
  uid: string,
  { role }: MemberUpdate,
): Promise<Member> {
  return database.transaction().execute(async (transaction) => {
    requirePermission(await lockActor(transaction, actor), 'company.manage');
    const member = await readMember(transaction, actor.companyId, uid);
    if (member.role === role) return member;

    assertRoleFitsCompany(role, member.companyType);
    assertNotLastAdmin(member, await readRolesOfOtherMembers(transaction, member));
    if (role === 'driver' && member.driverId === null) {
      throw createFieldError('role', 'Only a member who has turned on "I drive too" can become a driver');
    }

    await saveMember(transaction, uid, { role });
    // A demoted member could regain the earlier role with a code that they created.
    const isDemotion = member.role === 'admin' || role === 'driver';
    if (isDemotion) await deleteUnusedInvites(transaction, { companyId: member.companyId, createdBy: uid });
    await publishMemberChange(transaction, member);
    return { ...member, role };
  });
}

export function removeMember(context: RequestContext, uid: string): Promise<void> {
  const { database, member: actor } = context;

  return database.transaction().execute(async (transaction) => {
    requirePermission(await lockActor(transaction, actor), 'company.manage');
    await endMembership(context, transaction, await readMember(transaction, actor.companyId, uid));
  });
}
