import type { Member } from '@fleetbook/domain/companies/companies.schemas';

import type { AppDependencies } from '../../ports/dependencies';
import { readProfile, readToken } from '../session-storage';

export interface Credentials {
  ownerId: string;
  token: string;
}

export function getOwnerId(member: Member): string {
  return `${member.uid}/${member.companyId}`;
}

/** Reads the stored session, because the location task has no other. Rejects while the keychain is locked. */
export async function readCredentials({
  keyValueStorage,
  secureStorage,
}: Pick<AppDependencies, 'keyValueStorage' | 'secureStorage'>): Promise<Credentials | null> {
  const [profile, token] = await Promise.all([readProfile(keyValueStorage), readToken(secureStorage)]);
  return profile?.member && token !== null ? { ownerId: getOwnerId(profile.member), token } : null;
}
