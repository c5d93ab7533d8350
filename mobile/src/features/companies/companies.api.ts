import {
  type Company,
  type CompanyInput,
  companySchema,
  type Invite,
  type InviteInput,
  inviteSchema,
  type Member,
  type MemberInput,
  memberSchema,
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

export function createInvite(client: ApiClient, input: InviteInput): Promise<Invite> {
  return client.send({ method: 'POST', path: '/v1/invites', body: input, responseSchema: inviteSchema });
}

export function joinCompany(client: ApiClient, input: MemberInput): Promise<Member> {
  return client.send({ method: 'POST', path: '/v1/members', body: input, responseSchema: memberSchema });
}
