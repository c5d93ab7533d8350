import { z } from 'zod';

import { pageQuerySchema } from '../common/common.schemas';
import { currencySchema } from '../common/money';
import { truckTypeSchema } from '../fleet/trucks.schemas';

export const SEARCH_RADIUS_KM = 150;

const offerSortSchema = z.enum(['price', 'distance']);
export type OfferSort = z.infer<typeof offerSortSchema>;

export const capacityQuerySchema = pageQuerySchema.extend({ sort: offerSortSchema.default('price') });
export type CapacityQuery = z.infer<typeof capacityQuerySchema>;

export const offerSchema = z.object({
  slotId: z.string(),
  carrierId: z.string(),
  carrierName: z.string(),
  truckId: z.string(),
  truckType: truckTypeSchema,
  payloadKg: z.number(),
  baseName: z.string(),
  distanceToPickupKm: z.number(),
  ratePerKm: z.string(),
  minCharge: z.string(),
  price: z.string(),
  isMinimumCharge: z.boolean(),
  currency: currencySchema,
  /** This shipper has a pending request for the truck that overlaps this delivery. */
  isAlreadyRequested: z.boolean(),
});
export type Offer = z.infer<typeof offerSchema>;
