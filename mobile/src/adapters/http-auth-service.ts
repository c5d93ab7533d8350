import { sessionSchema } from '@fleetbook/domain/auth/auth.schemas';
import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';

import type { AuthService } from '../ports/auth-service';
import type { AppDependencies } from '../ports/dependencies';
import { createApiClient } from '../sync/api-client';

export function createHttpAuthService({
  serverUrl,
  fetch,
}: Pick<AppDependencies, 'serverUrl' | 'fetch'>): AuthService {
  const client = createApiClient({ baseUrl: serverUrl, fetch, getToken: async () => null });
  return {
    async requestCode(email) {
      await client.send({
        method: 'POST',
        path: '/v1/sign-in-codes',
        body: { email },
        responseSchema: emptyResponseSchema,
      });
    },
    async verifyCode(email, code) {
      const session = await client.send({
        method: 'POST',
        path: '/v1/sessions',
        body: { email, code },
        responseSchema: sessionSchema,
      });
      return session.token;
    },
  };
}
