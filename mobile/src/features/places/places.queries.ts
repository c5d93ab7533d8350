import type { Stop } from '@fleetbook/domain/deliveries/stops.schemas';
import type { Place } from '@fleetbook/domain/places/places.schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '../../sync/use-api-query';
import { listEarlierStops } from '../deliveries/reuse.api';
import { searchPlaces } from './places.api';

export function usePlaces(query: string): UseQueryResult<Place[]> {
  return useApiQuery(['places', query], async (client) => (await searchPlaces(client, { query })).items, {
    enabled: query !== '',
    keepsPreviousData: true,
  });
}

export function useEarlierStops(query: string, enabled: boolean): UseQueryResult<Stop[]> {
  return useApiQuery(
    ['deliveries', 'earlierStops', query],
    async (client) => (await listEarlierStops(client, { query })).items,
    {
      enabled,
      keepsPreviousData: true,
    },
  );
}
