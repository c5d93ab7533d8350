import { type CapacityQuery, type Offer, offerSchema } from '@fleetbook/domain/capacity/capacity.schemas';
import { type CapacityHints, capacityHintsSchema } from '@fleetbook/domain/capacity/hints.schemas';
import { createPageSchema, type Page } from '@fleetbook/domain/common/common.schemas';
import { type Delivery, deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';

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

export function getCapacityHints(client: ApiClient, deliveryId: string): Promise<CapacityHints> {
  return client.send({
    method: 'GET',
    path: `/v1/deliveries/${deliveryId}/capacity-hints`,
    responseSchema: capacityHintsSchema,
  });
}

export function setCapacityAlert(client: ApiClient, deliveryId: string, isOn: boolean): Promise<Delivery> {
  return client.send({
    method: 'PUT',
    path: `/v1/deliveries/${deliveryId}/capacity-alert`,
    body: { isOn },
    responseSchema: deliverySchema,
  });
}
