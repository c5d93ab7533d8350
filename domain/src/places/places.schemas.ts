import { z } from 'zod';

import { shortTextSchema } from '../common/common.schemas';

export const placeQuerySchema = z.object({ query: shortTextSchema });
export type PlaceQuery = z.infer<typeof placeQuerySchema>;

export const placeSchema = z.object({
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  /** The street line, when the query was a whole address. */
  street: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;
