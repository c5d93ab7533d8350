import {
  type TrackingLink,
  trackingLinkSchema,
} from '@fleetbook/domain/tracking-links/tracking-links.schemas';

import type { ApiClient } from '../../sync/api-client';

function sendLinkRequest(
  client: ApiClient,
  method: 'GET' | 'POST' | 'DELETE',
  deliveryId: string,
): Promise<TrackingLink> {
  const path = `/v1/deliveries/${deliveryId}/tracking-link`;
  return client.send({ method, path, responseSchema: trackingLinkSchema });
}

export function getTrackingLink(client: ApiClient, deliveryId: string): Promise<TrackingLink> {
  return sendLinkRequest(client, 'GET', deliveryId);
}

export function createTrackingLink(client: ApiClient, deliveryId: string): Promise<TrackingLink> {
  return sendLinkRequest(client, 'POST', deliveryId);
}

export function revokeTrackingLink(client: ApiClient, deliveryId: string): Promise<TrackingLink> {
  return sendLinkRequest(client, 'DELETE', deliveryId);
}
