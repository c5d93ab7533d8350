import { createPageSchema, type Page } from '@fleetbook/domain/common/common.schemas';
import {
  type Driver,
  type DriverInput,
  type DriverListQuery,
  driverSchema,
  type DriverUpdate,
} from '@fleetbook/domain/fleet/drivers.schemas';

import type { ApiClient } from '../../sync/api-client';

export function listDrivers(client: ApiClient, query: Partial<DriverListQuery> = {}): Promise<Page<Driver>> {
  return client.send({
    method: 'GET',
    path: '/v1/drivers',
    query,
    responseSchema: createPageSchema(driverSchema),
  });
}

export function getDriver(client: ApiClient, driverId: string): Promise<Driver> {
  return client.send({ method: 'GET', path: `/v1/drivers/${driverId}`, responseSchema: driverSchema });
}

export function createDriver(client: ApiClient, input: DriverInput): Promise<Driver> {
  return client.send({ method: 'POST', path: '/v1/drivers', body: input, responseSchema: driverSchema });
}

export function updateDriver(client: ApiClient, driverId: string, update: DriverUpdate): Promise<Driver> {
  return client.send({
    method: 'PATCH',
    path: `/v1/drivers/${driverId}`,
    body: update,
    responseSchema: driverSchema,
  });
}
