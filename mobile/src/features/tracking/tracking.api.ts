import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import { type Delivery, deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import {
  type LocationSharingInput,
  type PingBatch,
  type PingReceipt,
  pingReceiptSchema,
  type StatusChangeInput,
  type TripClosure,
} from '@fleetbook/domain/tracking/tracking.schemas';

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
