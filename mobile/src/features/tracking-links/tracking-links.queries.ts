import type { TrackingLink } from '@fleetbook/domain/tracking-links/tracking-links.schemas';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '../../sync/api-client';
import { useApiMutation } from '../../sync/use-api-mutation';
import { useApiQuery } from '../../sync/use-api-query';
import { getTrackingLink } from './tracking-links.api';

function getLinkKey(deliveryId: string): ['deliveries', string, string] {
  return ['deliveries', 'trackingLink', deliveryId];
}

export function useTrackingLink(deliveryId: string): UseQueryResult<TrackingLink> {
  return useApiQuery(getLinkKey(deliveryId), (client) => getTrackingLink(client, deliveryId));
}

export function useTrackingLinkMutation(
  send: (client: ApiClient, deliveryId: string) => Promise<TrackingLink>,
): UseMutationResult<TrackingLink, Error, string> {
  return useApiMutation(send, {
    invalidates: ['deliveries'],
    getResultKey: (_link, deliveryId) => getLinkKey(deliveryId),
  });
}
