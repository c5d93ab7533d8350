import { assertNotLastAdmin } from '@fleetbook/domain/companies/roles';

import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { closeCompany } from './close-company';
import { unlinkDriver } from './driver-link';
import { deleteUnusedInvites } from './invites.queries';
import { publishMemberChange } from './member-events';
import { type MemberRow, readRolesOfOtherMembers, saveMember } from './members.queries';

/** Removal, leaving and account deletion all go through here. The caller holds the company's lock. */
export async function endMembership(
  context: RequestContext,
  transaction: Transaction,
  member: MemberRow,
): Promise<void> {
  const otherRoles = await readRolesOfOtherMembers(transaction, member);
  if (otherRoles.length === 0) await closeCompany(context, transaction, member);
  else assertNotLastAdmin(member, otherRoles);

  await unlinkDriver(context, transaction, member);
  // The member knows these codes and could return with one.
  await deleteUnusedInvites(transaction, { companyId: member.companyId, createdBy: member.uid });
  await saveMember(transaction, member.uid, { active: false });
  await publishMemberChange(transaction, member);
}
