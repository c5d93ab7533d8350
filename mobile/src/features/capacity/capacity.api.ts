import { type CapacityQuery, type Offer, offerSchema } from '@fleetbook/domain/capacity/capacity.schemas';
import { createPageSchema, type Page } from '@fleetbook/domain/common/common.schemas';

import type { ApiClient } from '../../sync/api-client';

export function searchCapacity(
  client: ApiClient,
  deliveryId: string,
  query: Partial<CapacityQuery> = {},
): Promise<Page<Offer>> {
  return client.send({
    method: 'GET',
    path: `/v1/deliveries/${deliveryId}/capacity`,
    query,
    responseSchema: createPageSchema(offerSchema),
  });
}
