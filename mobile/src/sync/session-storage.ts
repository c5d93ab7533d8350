import { type Profile, profileSchema } from '@fleetbook/domain/companies/companies.schemas';

import type { KeyValueStorage, SecureStorage } from '../ports/storage';
import { createStoredValue } from './stored-value';

export const TOKEN_KEY = 'session-token';
const PROFILE_KEY = 'profile';

/** Rejects while the phone is locked after a reboot, which does not mean that the user is signed out. */
export function readToken(secureStorage: SecureStorage): Promise<string | null> {
  return secureStorage.getItem(TOKEN_KEY);
}

/** Returns null for an unreadable profile too: the server supplies it again. */
export function readProfile(storage: KeyValueStorage): Promise<Profile | null> {
  return createStoredValue(storage, PROFILE_KEY, profileSchema)
    .read()
    .catch(() => null);
}

export function writeProfile(storage: KeyValueStorage, profile: Profile | null): Promise<void> {
  return createStoredValue(storage, PROFILE_KEY, profileSchema).write(profile);
}
