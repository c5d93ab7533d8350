import { deleteCurrentSession } from '../features/auth/auth.api';
import type { AppDependencies } from '../ports/dependencies';
import { createApiClient } from './api-client';
import { hasErrorCode } from './error-checks';

const SIGNED_OUT_TOKEN_KEY = 'signed-out-token';

type RevocationDependencies = Pick<AppDependencies, 'secureStorage' | 'serverUrl' | 'fetch'>;

/** Sign-out works offline, so the token is kept until the server has revoked it and stopped its pushes. */
export function storeSignedOutToken({ secureStorage }: RevocationDependencies, token: string): Promise<void> {
  return secureStorage.setItem(SIGNED_OUT_TOKEN_KEY, token);
}

export async function revokeSignedOutToken(dependencies: RevocationDependencies): Promise<void> {
  const { secureStorage, serverUrl, fetch } = dependencies;
  const token = await secureStorage.getItem(SIGNED_OUT_TOKEN_KEY);
  if (token === null) return;

  try {
    await deleteCurrentSession(createApiClient({ baseUrl: serverUrl, fetch, getToken: async () => token }));
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
  await secureStorage.removeItem(SIGNED_OUT_TOKEN_KEY);
}
