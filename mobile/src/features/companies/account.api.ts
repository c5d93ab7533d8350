import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import {
  type DriverLink,
  type Member,
  memberSchema,
  type Profile,
  profileSchema,
  type ProfileUpdate,
} from '@fleetbook/domain/companies/companies.schemas';

import type { ApiClient } from '../../sync/api-client';

export function updateProfile(client: ApiClient, update: ProfileUpdate): Promise<Profile> {
  return client.send({ method: 'PATCH', path: '/v1/me', body: update, responseSchema: profileSchema });
}

export function deleteAccount(client: ApiClient): Promise<object> {
  return client.send({ method: 'DELETE', path: '/v1/me', responseSchema: emptyResponseSchema });
}

export function leaveCompany(client: ApiClient): Promise<object> {
  return client.send({ method: 'DELETE', path: '/v1/me/membership', responseSchema: emptyResponseSchema });
}

export function linkDriver(client: ApiClient, link: DriverLink): Promise<Member> {
  return client.send({ method: 'PUT', path: '/v1/me/driver', body: link, responseSchema: memberSchema });
}

export function unlinkDriver(client: ApiClient): Promise<Member> {
  return client.send({ method: 'DELETE', path: '/v1/me/driver', responseSchema: memberSchema });
}

export function deleteAllSessions(client: ApiClient): Promise<object> {
  return client.send({ method: 'DELETE', path: '/v1/sessions', responseSchema: emptyResponseSchema });
}
