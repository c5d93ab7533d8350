import { createPageSchema, type Page } from '@fleetbook/domain/common/common.schemas';
import {
  type ListedTruck,
  listedTruckSchema,
  type TruckDetail,
  truckDetailSchema,
} from '@fleetbook/domain/fleet/schedule.schemas';
import {
  type Truck,
  type TruckInput,
  type TruckListQuery,
  truckSchema,
  type TruckUpdate,
} from '@fleetbook/domain/fleet/trucks.schemas';

import type { ApiClient } from '../../sync/api-client';

export function listTrucks(
  client: ApiClient,
  query: Partial<TruckListQuery> = {},
): Promise<Page<ListedTruck>> {
  return client.send({
    method: 'GET',
    path: '/v1/trucks',
    query,
    responseSchema: createPageSchema(listedTruckSchema),
  });
}

export function getTruck(client: ApiClient, truckId: string): Promise<TruckDetail> {
  return client.send({ method: 'GET', path: `/v1/trucks/${truckId}`, responseSchema: truckDetailSchema });
}

export function createTruck(client: ApiClient, input: TruckInput): Promise<Truck> {
  return client.send({ method: 'POST', path: '/v1/trucks', body: input, responseSchema: truckSchema });
}

export function updateTruck(client: ApiClient, truckId: string, update: TruckUpdate): Promise<Truck> {
  return client.send({
    method: 'PATCH',
    path: `/v1/trucks/${truckId}`,
    body: update,
    responseSchema: truckSchema,
  });
}
