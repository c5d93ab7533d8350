import type { Place } from '@fleetbook/domain/places/places.schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '../../sync/use-api-query';
import { searchPlaces } from './places.api';

export function usePlaces(query: string): UseQueryResult<Place[]> {
  return useApiQuery(['places', query], async (client) => (await searchPlaces(client, { query })).items, {
    enabled: query !== '',
    keepsPreviousData: true,
  });
}
