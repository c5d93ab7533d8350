import { createPageSchema, type Page } from '@fleetbook/domain/common/common.schemas';
import { type Place, type PlaceQuery, placeSchema } from '@fleetbook/domain/places/places.schemas';

import type { ApiClient } from '../../sync/api-client';

export function searchPlaces(client: ApiClient, query: PlaceQuery): Promise<Page<Place>> {
  return client.send({
    method: 'GET',
    path: '/v1/places',
    query,
    responseSchema: createPageSchema(placeSchema),
  });
}
