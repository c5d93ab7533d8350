import type { Profile } from '@fleetbook/domain/companies/companies.schemas';
import { createStore, type StoreApi } from 'zustand';

import { getProfile } from '../features/companies/companies.api';
import type { AppDependencies } from '../ports/dependencies';
import type { ApiClient } from './api-client';
import { coalesceCalls } from './coalesce-calls';
import { hasErrorCode } from './error-checks';
import type { QueryCache } from './query-cache';
import { readProfile, readToken, TOKEN_KEY, writeProfile } from './session-storage';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Null while signed out, and after sign-in until the server has supplied it. */
  profile: Profile | null;
  /** Whether the server, not the user, ended the last session. */
  hasExpired: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  getToken: () => Promise<string | null>;
  /** Opens the stored session and its cache without any request. */
  restore: () => Promise<void>;
  begin: (token: string) => Promise<void>;
  /** Deletes the token, profile and cache from the phone. The outbox is kept. */
  end: (hasExpired?: boolean) => Promise<void>;
  /** Fetches the profile. Its `unauthenticated` answer is the only error that ends the session. */
  refreshProfile: () => Promise<void>;
}

interface SessionOptions extends Pick<AppDependencies, 'secureStorage' | 'keyValueStorage'> {
  queryCache: QueryCache;
  createClient: (getToken: Session['getToken']) => ApiClient;
}

/** Identifies what a cache may hold. It includes the role, because a driver must not see cached prices. */
export function getMembershipKey(profile: Profile | null): string | null {
  const member = profile?.member;
  return member ? `${member.uid}/${member.companyId}/${member.role}` : null;
}

export function createSession(options: SessionOptions): Session {
  const { secureStorage, keyValueStorage, queryCache, createClient } = options;
  const store = createStore<SessionState>(() => ({ status: 'restoring', profile: null, hasExpired: false }));
  /** Undefined until the secure storage has been read successfully. */
  let token: string | null | undefined;

  async function getToken(): Promise<string | null> {
    if (token === undefined) token = await readToken(secureStorage);
    return token;
  }

  async function restoreSession(): Promise<void> {
    const profile = await readProfile(keyValueStorage);
    const isSignedIn = await getToken().then(
      (storedToken) => storedToken !== null,
      () => profile !== null,
    );
    const membershipKey = getMembershipKey(profile);
    if (isSignedIn && membershipKey !== null) await queryCache.open(membershipKey);
    store.setState(isSignedIn ? { status: 'signedIn', profile } : { status: 'signedOut' });
  }

  async function beginSession(newToken: string): Promise<void> {
    await writeProfile(keyValueStorage, null);
    await secureStorage.setItem(TOKEN_KEY, newToken);
    token = newToken;
    // On failure the app shows the connection screen, which retries.
    await refreshProfile().catch(() => undefined);
    store.setState({ status: 'signedIn', hasExpired: false });
  }

  async function endSession(hasExpired = false): Promise<void> {
    token = null;
    store.setState({ status: 'signedOut', profile: null, hasExpired });
    await Promise.all([
      secureStorage.removeItem(TOKEN_KEY),
      writeProfile(keyValueStorage, null),
      queryCache.clear(),
    ]);
  }

  async function applyProfile(profile: Profile): Promise<void> {
    const writes = [writeProfile(keyValueStorage, profile)];
    const membershipKey = getMembershipKey(profile);
    if (membershipKey !== getMembershipKey(store.getState().profile)) {
      writes.push(queryCache.clear());
      if (membershipKey !== null) writes.push(queryCache.open(membershipKey));
    }
    store.setState({ status: 'signedIn', profile });
    await Promise.all(writes);
  }

  const refreshProfile = coalesceCalls(async () => {
    const requestToken = await getToken();
    if (requestToken === null) return;
    // A late answer for an earlier token must not affect the current session.
    try {
      const profile = await getProfile(createClient(async () => requestToken));
      if (token === requestToken) await applyProfile(profile);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      if (token === requestToken) await endSession(true);
    }
  });

  return { store, getToken, restore: restoreSession, begin: beginSession, end: endSession, refreshProfile };
}
