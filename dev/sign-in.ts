import { sessionSchema } from '@fleetbook/domain/auth/auth.schemas';
import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import {
  type ApiClient,
  type ApiClientOptions,
  createApiClient,
} from '@fleetbook/mobile/src/sync/api-client';

import { FIXED_SIGN_IN_CODE } from './fakes/server/fixed-code-generator';

export interface ServerAddress {
  url: string;
  fetch?: ApiClientOptions['fetch'];
}

export function createClient(server: ServerAddress, token: string | null = null): ApiClient {
  return createApiClient({ baseUrl: server.url, fetch: server.fetch ?? fetch, getToken: async () => token });
}

/** Signs in to a server that issues the fixed code. */
export async function signIn(server: ServerAddress, email: string): Promise<ApiClient & { token: string }> {
  const { send } = createClient(server);
  await send({
    method: 'POST',
    path: '/v1/sign-in-codes',
    body: { email },
    responseSchema: emptyResponseSchema,
  });
  const body = { email, code: FIXED_SIGN_IN_CODE };
  const { token } = await send({ method: 'POST', path: '/v1/sessions', body, responseSchema: sessionSchema });
  return { ...createClient(server, token), token };
}
