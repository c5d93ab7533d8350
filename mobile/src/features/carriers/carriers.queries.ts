import type { Carrier, CarrierPreference } from '@fleetbook/domain/carriers/carriers.schemas';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useApiMutation } from '../../sync/use-api-mutation';
import { type PagedQuery, useApiQuery, usePagedQuery } from '../../sync/use-api-query';
import { getCarrier, listMarkedCarriers, setCarrierPreference } from './carriers.api';

// The server announces a changed preference as a change of the deliveries, whose offers it affects.
const DETAIL_KEY = ['deliveries', 'carrier'] as const;

export function useMarkedCarriers(): PagedQuery<Carrier> {
  return usePagedQuery(['deliveries', 'markedCarriers'], (client, cursor) =>
    listMarkedCarriers(client, { cursor }),
  );
}

export function useCarrier(carrierId: string): UseQueryResult<Carrier> {
  return useApiQuery([...DETAIL_KEY, carrierId], (client) => getCarrier(client, carrierId));
}

export function useSetCarrierPreference(
  carrierId: string,
): UseMutationResult<Carrier, Error, CarrierPreference> {
  return useApiMutation(
    (client, preference: CarrierPreference) => setCarrierPreference(client, carrierId, preference),
    {
      invalidates: ['deliveries'],
      getResultKey: () => [...DETAIL_KEY, carrierId],
    },
  );
}
