import { createPageSchema, type Page, emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import { type Delivery, deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { type PhotoList, photoListSchema } from '@fleetbook/domain/tracking/photos.schemas';
import {
  type LocationSharingInput,
  type PingBatch,
  type PingReceipt,
  pingReceiptSchema,
  type StatusChangeInput,
  type Trail,
  trailSchema,
  type TripClosure,
} from '@fleetbook/domain/tracking/tracking.schemas';
import { type Vehicle, vehicleSchema } from '@fleetbook/domain/tracking/vehicles.schemas';

import type { ApiClient } from '../../sync/api-client';

export function sendStatusChange(
  client: ApiClient,
  deliveryId: string,
  change: StatusChangeInput,
): Promise<Delivery> {
  return client.send({
    method: 'POST',
    path: `/v1/deliveries/${deliveryId}/status-changes`,
    body: change,
    responseSchema: deliverySchema,
  });
}

export function sendPings(client: ApiClient, deliveryId: string, batch: PingBatch): Promise<PingReceipt> {
  return client.send({
    method: 'POST',
    path: `/v1/deliveries/${deliveryId}/pings`,
    body: batch,
    responseSchema: pingReceiptSchema,
  });
}

export function sendLocationSharing(
  client: ApiClient,
  deliveryId: string,
  input: LocationSharingInput,
): Promise<object> {
  return client.send({
    method: 'PUT',
    path: `/v1/deliveries/${deliveryId}/location-sharing`,
    body: input,
    responseSchema: emptyResponseSchema,
  });
}

export function undoArrival(client: ApiClient, deliveryId: string): Promise<Delivery> {
  return client.send({
    method: 'POST',
    path: `/v1/deliveries/${deliveryId}/undo-arrival`,
    responseSchema: deliverySchema,
  });
}

export function closeTrip(client: ApiClient, deliveryId: string, closure: TripClosure): Promise<Delivery> {
  return client.send({
    method: 'POST',
    path: `/v1/deliveries/${deliveryId}/close`,
    body: closure,
    responseSchema: deliverySchema,
  });
}

export function listVehicles(client: ApiClient, cursor?: string): Promise<Page<Vehicle>> {
  return client.send({
    method: 'GET',
    path: '/v1/vehicles',
    query: { cursor },
    responseSchema: createPageSchema(vehicleSchema),
  });
}

export function getTrail(client: ApiClient, deliveryId: string): Promise<Trail> {
  return client.send({
    method: 'GET',
    path: `/v1/deliveries/${deliveryId}/trail`,
    responseSchema: trailSchema,
  });
}

export function listPhotos(client: ApiClient, deliveryId: string): Promise<PhotoList> {
  return client.send({
    method: 'GET',
    path: `/v1/deliveries/${deliveryId}/photos`,
    responseSchema: photoListSchema,
  });
}

/** PUT uploads the image, and GET downloads it. */
export function getPhotoPath(deliveryId: string, photoId: string): string {
  return `/v1/deliveries/${deliveryId}/photos/${photoId}`;
}
