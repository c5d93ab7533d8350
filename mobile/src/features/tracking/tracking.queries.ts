import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { isInGroup } from '@fleetbook/domain/deliveries/delivery-status';
import type { PhotoList } from '@fleetbook/domain/tracking/photos.schemas';
import type { Trail } from '@fleetbook/domain/tracking/tracking.schemas';
import type { Vehicle } from '@fleetbook/domain/tracking/vehicles.schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '../../sync/api-client';
import { useApiQuery } from '../../sync/use-api-query';
import { getTrail, listPhotos, listVehicles } from './tracking.api';

const TRAIL_REFETCH_INTERVAL_MS = 60_000;

/** The map shows every vehicle at once, so it reads all pages. */
async function listAllVehicles(client: ApiClient, cursor?: string): Promise<Vehicle[]> {
  const { items, nextCursor } = await listVehicles(client, cursor);
  return nextCursor === null ? items : [...items, ...(await listAllVehicles(client, nextCursor))];
}

export function useVehicles(): UseQueryResult<Vehicle[]> {
  return useApiQuery(['deliveries', 'vehicles'], (client) => listAllVehicles(client));
}

export function useTrail({
  id,
  status,
  lastPos,
}: Pick<Delivery, 'id' | 'status' | 'lastPos'>): UseQueryResult<Trail> {
  const isOnTheRoad = isInGroup(status, 'onTheRoad');
  return useApiQuery(['deliveries', 'trail', id], (client) => getTrail(client, id), {
    enabled: isOnTheRoad || lastPos !== null,
    refetchInterval: isOnTheRoad && TRAIL_REFETCH_INTERVAL_MS,
  });
}

export function useUploadedPhotos(deliveryId: string): UseQueryResult<PhotoList> {
  return useApiQuery(['deliveries', 'photos', deliveryId], (client) => listPhotos(client, deliveryId));
}
