import {
  createPageSchema,
  emptyResponseSchema,
  type Page,
  type PageQuery,
} from '@fleetbook/domain/common/common.schemas';
import {
  type Company,
  type CompanyInput,
  companySchema,
  type CompanyUpdate,
  type Invite,
  type InviteInput,
  type InviteListQuery,
  inviteSchema,
  type ListedMember,
  listedMemberSchema,
  type Member,
  type MemberInput,
  memberSchema,
  type MemberUpdate,
  type Profile,
  profileSchema,
} from '@fleetbook/domain/companies/companies.schemas';

import type { ApiClient } from '../../sync/api-client';

export function getProfile(client: ApiClient): Promise<Profile> {
  return client.send({ method: 'GET', path: '/v1/me', responseSchema: profileSchema });
}

export function createCompany(client: ApiClient, input: CompanyInput): Promise<Company> {
  return client.send({ method: 'POST', path: '/v1/companies', body: input, responseSchema: companySchema });
}

export function updateCompany(client: ApiClient, companyId: string, update: CompanyUpdate): Promise<Company> {
  return client.send({
    method: 'PATCH',
    path: `/v1/companies/${companyId}`,
    body: update,
    responseSchema: companySchema,
  });
}

export function listInvites(client: ApiClient, query: Partial<InviteListQuery> = {}): Promise<Page<Invite>> {
  return client.send({
    method: 'GET',
    path: '/v1/invites',
    query,
    responseSchema: createPageSchema(inviteSchema),
  });
}

export function createInvite(client: ApiClient, input: InviteInput): Promise<Invite> {
  return client.send({ method: 'POST', path: '/v1/invites', body: input, responseSchema: inviteSchema });
}

export function revokeInvite(client: ApiClient, inviteId: string): Promise<object> {
  return client.send({
    method: 'DELETE',
    path: `/v1/invites/${inviteId}`,
    responseSchema: emptyResponseSchema,
  });
}

export function joinCompany(client: ApiClient, input: MemberInput): Promise<Member> {
  return client.send({ method: 'POST', path: '/v1/members', body: input, responseSchema: memberSchema });
}

export function listMembers(client: ApiClient, query: Partial<PageQuery> = {}): Promise<Page<ListedMember>> {
  return client.send({
    method: 'GET',
    path: '/v1/members',
    query,
    responseSchema: createPageSchema(listedMemberSchema),
  });
}

export function updateMember(client: ApiClient, uid: string, update: MemberUpdate): Promise<Member> {
  return client.send({
    method: 'PATCH',
    path: `/v1/members/${uid}`,
    body: update,
    responseSchema: memberSchema,
  });
}

export function removeMember(client: ApiClient, uid: string): Promise<object> {
  return client.send({ method: 'DELETE', path: `/v1/members/${uid}`, responseSchema: emptyResponseSchema });
}
