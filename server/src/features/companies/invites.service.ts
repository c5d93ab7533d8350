import { randomInt, randomUUID } from 'node:crypto';

import type { Page } from '@fleetbook/domain/common/common.schemas';
import { ApiError, requireFound } from '@fleetbook/domain/common/errors';
import {
  type Invite,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  type InviteInput,
  type InviteListQuery,
  type Member,
  type Role,
} from '@fleetbook/domain/companies/companies.schemas';
import { hasPermission, requirePermission } from '@fleetbook/domain/companies/permissions';
import { assertRoleFitsCompany } from '@fleetbook/domain/companies/roles';
import { addHours } from 'date-fns/addHours';

import type { RequestContext } from '../../context';
import { publishChange } from '../events/publish';
import { lockUnlinkedDriver } from './driver-link';
import { deleteUnusedInvites, findInvite, insertInviteIfAbsent, readOpenInvitePage } from './invites.queries';
import { lockActor } from './members.queries';

/** Without the characters that people confuse: 0 and O, 1 and I and L, 2 and Z, 5 and S, 8 and B, U and V. */
const CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** An admin manages every invite, and a carrier's manager only those of drivers. */
function requireInvitePermission(member: Member, invitedRole: Role): void {
  const isDriverInvite = invitedRole === 'driver' && member.companyType === 'carrier';
  requirePermission(member, isDriverInvite ? 'fleet.manage' : 'company.manage');
}

export function listInvites(
  { database, clock, member }: RequestContext,
  query: InviteListQuery,
): Promise<Page<Invite>> {
  requireInvitePermission(member, 'driver');
  const role = hasPermission(member, 'company.manage') ? undefined : 'driver';
  return readOpenInvitePage(database, { companyId: member.companyId, role }, query, clock.now());
}

/** A driver's new invite replaces the earlier one. */
export function createInvite(
  { database, clock, member }: RequestContext,
  input: InviteInput,
): Promise<Invite> {
  const { id = randomUUID(), role, driverId } = input;
  const { companyId } = member;

  return database.transaction().execute(async (transaction) => {
    const actor = await lockActor(transaction, member);
    requireInvitePermission(actor, role);
    assertRoleFitsCompany(role, member.companyType);

    const replayedInvite = await findInvite(transaction, { companyId, id });
    if (replayedInvite) {
      requireInvitePermission(actor, replayedInvite.role);
      return replayedInvite;
    }

    if (driverId !== undefined) {
      await lockUnlinkedDriver(transaction, companyId, driverId);
      await deleteUnusedInvites(transaction, { companyId, driverId });
    }
    await insertInviteIfAbsent(transaction, {
      id,
      code: generateInviteCode(),
      companyId,
      role,
      driverId,
      createdBy: member.uid,
      expiresAt: addHours(clock.now(), INVITE_LIFETIME_DAYS * 24).toISOString(),
    });
    await publishChange(transaction, 'members', id, { companyIds: [companyId] });
    return requireFound(await findInvite(transaction, { companyId, id }), 'invite', id);
  });
}

export function revokeInvite({ database, member }: RequestContext, id: string): Promise<void> {
  requireInvitePermission(member, 'driver');
  const { companyId } = member;

  return database.transaction().execute(async (transaction) => {
    const actor = await lockActor(transaction, member);
    const invite = requireFound(await findInvite(transaction, { companyId, id }), 'invite', id);
    requireInvitePermission(actor, invite.role);
    if (invite.usedBy !== null)
      throw new ApiError('invalid-transition', `Invite ${id} has already been used`);

    await deleteUnusedInvites(transaction, { companyId, id });
    await publishChange(transaction, 'members', id, { companyIds: [companyId] });
  });
}
