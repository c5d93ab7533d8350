import { createPageSchema, type Page } from '@fleetbook/domain/common/common.schemas';
import {
  type Delivery,
  deliverySchema,
  type RepeatInput,
} from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type Stop, stopSchema } from '@fleetbook/domain/deliveries/stops.schemas';
import type { PlaceQuery } from '@fleetbook/domain/places/places.schemas';

import type { ApiClient } from '../../sync/api-client';

export function repeatDelivery(
  client: ApiClient,
  deliveryId: string,
  input: RepeatInput = {},
): Promise<Delivery> {
  return client.send({
    method: 'POST',
    path: `/v1/deliveries/${deliveryId}/repeats`,
    body: input,
    responseSchema: deliverySchema,
  });
}

export function listEarlierStops(client: ApiClient, query: PlaceQuery): Promise<Page<Stop>> {
  return client.send({
    method: 'GET',
    path: '/v1/earlier-stops',
    query,
    responseSchema: createPageSchema(stopSchema),
  });
}
