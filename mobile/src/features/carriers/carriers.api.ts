import {
  type Carrier,
  type CarrierPreference,
  carrierSchema,
} from '@fleetbook/domain/carriers/carriers.schemas';
import { createPageSchema, type Page, type PageQuery } from '@fleetbook/domain/common/common.schemas';

import type { ApiClient } from '../../sync/api-client';

export function listMarkedCarriers(
  client: ApiClient,
  query: Partial<PageQuery> = {},
): Promise<Page<Carrier>> {
  return client.send({
    method: 'GET',
    path: '/v1/carriers',
    query,
    responseSchema: createPageSchema(carrierSchema),
  });
}

export function getCarrier(client: ApiClient, carrierId: string): Promise<Carrier> {
  return client.send({ method: 'GET', path: `/v1/carriers/${carrierId}`, responseSchema: carrierSchema });
}

export function setCarrierPreference(
  client: ApiClient,
  carrierId: string,
  preference: CarrierPreference,
): Promise<Carrier> {
  return client.send({
    method: 'PUT',
    path: `/v1/carriers/${carrierId}/preference`,
    body: { preference },
    responseSchema: carrierSchema,
  });
}
