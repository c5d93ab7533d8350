import type {
  Company,
  CompanyInput,
  CompanyUpdate,
  Invite,
  InviteInput,
  ListedMember,
  Member,
  MemberInput,
  Role,
} from '@fleetbook/domain/companies/companies.schemas';
import type { UseMutationResult } from '@tanstack/react-query';

import { useApiMutation } from '../../sync/use-api-mutation';
import { type PagedQuery, usePagedQuery } from '../../sync/use-api-query';
import {
  createCompany,
  createInvite,
  joinCompany,
  listInvites,
  listMembers,
  removeMember,
  revokeInvite,
  updateCompany,
  updateMember,
} from './companies.api';

export function useCreateCompany(): UseMutationResult<Company, Error, CompanyInput> {
  return useApiMutation(createCompany, { invalidates: ['profile'] });
}

export function useJoinCompany(): UseMutationResult<Member, Error, MemberInput> {
  return useApiMutation(joinCompany, { invalidates: ['profile'] });
}

export function useUpdateCompany(companyId: string): UseMutationResult<Company, Error, CompanyUpdate> {
  return useApiMutation((client, update: CompanyUpdate) => updateCompany(client, companyId, update), {
    invalidates: ['profile'],
  });
}

export function useMembers({ enabled = true } = {}): PagedQuery<ListedMember & { id: string }> {
  return usePagedQuery(
    ['members', 'list'],
    async (client, cursor) => {
      const { items, nextCursor } = await listMembers(client, { cursor });
      return { items: items.map((member) => ({ ...member, id: member.uid })), nextCursor };
    },
    { enabled },
  );
}

export function useChangeRole(uid: string): UseMutationResult<Member, Error, Role> {
  return useApiMutation((client, role: Role) => updateMember(client, uid, { role }), {
    invalidates: ['members', 'profile'],
  });
}

export function useRemoveMember(): UseMutationResult<object, Error, string> {
  return useApiMutation(removeMember, { invalidates: ['members', 'drivers', 'deliveries'] });
}

/** With `driverId`, that driver's open invite, of which there is at most one. */
export function useOpenInvites(driverId?: string): PagedQuery<Invite> {
  return usePagedQuery(['members', 'invites', { driverId }], (client, cursor) =>
    listInvites(client, { driverId, cursor }),
  );
}

export function useCreateInvite(): UseMutationResult<Invite, Error, InviteInput> {
  return useApiMutation(createInvite, { invalidates: ['members'] });
}

export function useRevokeInvite(): UseMutationResult<object, Error, string> {
  return useApiMutation(revokeInvite, { invalidates: ['members'] });
}
