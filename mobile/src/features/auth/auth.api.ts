import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';

import type { ApiClient } from '../../sync/api-client';

export function deleteCurrentSession(client: ApiClient): Promise<object> {
  return client.send({ method: 'DELETE', path: '/v1/sessions/current', responseSchema: emptyResponseSchema });
}
