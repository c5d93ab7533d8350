import { createPageSchema, emptyResponseSchema, type Page } from '@fleetbook/domain/common/common.schemas';
import {
  type Delivery,
  type DeliveryCounts,
  deliveryCountsSchema,
  type DeliveryInput,
  type DeliveryListQuery,
  deliverySchema,
  type DeliveryUpdate,
} from '@fleetbook/domain/deliveries/deliveries.schemas';

import type { ApiClient } from '../../sync/api-client';

export function listDeliveries(
  client: ApiClient,
  query: Partial<DeliveryListQuery> = {},
): Promise<Page<Delivery>> {
  return client.send({
    method: 'GET',
    path: '/v1/deliveries',
    query,
    responseSchema: createPageSchema(deliverySchema),
  });
}

export function getDelivery(client: ApiClient, deliveryId: string): Promise<Delivery> {
  return client.send({ method: 'GET', path: `/v1/deliveries/${deliveryId}`, responseSchema: deliverySchema });
}

export function createDelivery(client: ApiClient, input: DeliveryInput): Promise<Delivery> {
  return client.send({ method: 'POST', path: '/v1/deliveries', body: input, responseSchema: deliverySchema });
}

export function updateDelivery(
  client: ApiClient,
  deliveryId: string,
  update: DeliveryUpdate,
): Promise<Delivery> {
  return client.send({
    method: 'PATCH',
    path: `/v1/deliveries/${deliveryId}`,
    body: update,
    responseSchema: deliverySchema,
  });
}

export function deleteDelivery(client: ApiClient, deliveryId: string): Promise<object> {
  return client.send({
    method: 'DELETE',
    path: `/v1/deliveries/${deliveryId}`,
    responseSchema: emptyResponseSchema,
  });
}

export function cancelDelivery(client: ApiClient, deliveryId: string): Promise<Delivery> {
  return client.send({
    method: 'POST',
    path: `/v1/deliveries/${deliveryId}/cancel`,
    responseSchema: deliverySchema,
  });
}

export function getDeliveryCounts(client: ApiClient): Promise<DeliveryCounts> {
  return client.send({ method: 'GET', path: '/v1/delivery-counts', responseSchema: deliveryCountsSchema });
}
