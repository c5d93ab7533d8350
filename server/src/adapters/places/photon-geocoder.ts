import { latitudeSchema, longitudeSchema } from '@fleetbook/domain/common/common.schemas';
import type { Place } from '@fleetbook/domain/places/places.schemas';
import type { Logger } from 'pino';
import { z } from 'zod';

import type { Geocoder } from '../../ports/geocoder';

const MAX_RESULT_COUNT = 8;
const DEFAULT_TIMEOUT_MS = 3000;

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([longitudeSchema, latitudeSchema]) }),
  properties: z
    .object({
      type: z.string(),
      name: z.string(),
      street: z.string(),
      housenumber: z.string(),
      postcode: z.string(),
      city: z.string(),
      state: z.string(),
      countrycode: z.string(),
    })
    .partial(),
});

interface PhotonOptions {
  url: string;
  /** Supplies time zones and nearest towns, and the results when Photon fails or finds nothing. */
  dataset: Geocoder;
  logger: Logger;
  timeoutMs?: number;
}

export function createPhotonGeocoder(options: PhotonOptions): Geocoder {
  const { dataset, logger } = options;
  return {
    findTowns: dataset.findTowns,
    findNearestTown: dataset.findNearestTown,
    searchPlaces: async (query) => {
      try {
        const places = await searchPhoton(options, query);
        if (places.length > 0) return places;
      } catch (error) {
        logger.warn({ err: error }, 'Photon search failed; using the bundled dataset');
      }
      return dataset.searchPlaces(query);
    },
  };
}

async function searchPhoton(
  { url, dataset, timeoutMs = DEFAULT_TIMEOUT_MS }: PhotonOptions,
  query: string,
): Promise<Place[]> {
  if (query === '') return [];

  const parameters = new URLSearchParams({ q: query, limit: String(MAX_RESULT_COUNT) });
  for (const layer of ['house', 'street', 'city']) parameters.append('layer', layer);
  const response = await fetch(`${url}/api?${parameters}`, { signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok) throw new Error(`Photon answered with HTTP ${response.status}`);

  const { features } = z.object({ features: z.array(featureSchema) }).parse(await response.json());
  return Promise.all(features.map((feature) => convertFeature(dataset, feature)));
}

async function convertFeature(
  dataset: Geocoder,
  { geometry, properties }: z.infer<typeof featureSchema>,
): Promise<Place> {
  const [lng, lat] = geometry.coordinates;
  const town = await dataset.findNearestTown({ lat, lng });
  // A town takes the dataset's centre, by which a stop is recognised as not yet pinned.
  if (properties.type === 'city') return { ...town, name: properties.name ?? town.name };

  const streetAndNumber = [properties.street, properties.housenumber].filter(Boolean).join(' ');
  return {
    name: properties.city ?? town.name,
    region: properties.state ?? null,
    country: properties.countrycode?.toUpperCase() ?? town.country,
    lat,
    lng,
    timeZone: town.timeZone,
    street: [properties.name, streetAndNumber, properties.postcode].filter(Boolean).join(', ') || null,
  };
}
