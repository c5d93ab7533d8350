import { z } from 'zod';

import { carrierRecordSchema } from '../carriers/carriers.schemas';
import { pageQuerySchema } from '../common/common.schemas';
import { currencySchema } from '../common/money';
import { truckTypeSchema } from '../fleet/trucks.schemas';

export const SEARCH_RADIUS_KM = 150;

const offerSortSchema = z.enum(['price', 'distance', 'punctuality']);
export type OfferSort = z.infer<typeof offerSortSchema>;

export const capacityQuerySchema = pageQuerySchema.extend({ sort: offerSortSchema.default('price') });
export type CapacityQuery = z.infer<typeof capacityQuerySchema>;

export const offerSchema = z.object({
  slotId: z.string(),
  carrierId: z.string(),
  carrierName: z.string(),
  carrierRecord: carrierRecordSchema,
  isPreferred: z.boolean(),
  truckId: z.string(),
  truckType: truckTypeSchema,
  payloadKg: z.number(),
  palletCapacity: z.number().nullable(),
  baseName: z.string(),
  /** The truck ends another job near the pickup. The distance is then from the centre of that town. */
  isReturnLoad: z.boolean(),
  distanceToPickupKm: z.number(),
  ratePerKm: z.string(),
  minCharge: z.string(),
  waitingRatePerHour: z.string().nullable(),
  price: z.string(),
  isMinimumCharge: z.boolean(),
  currency: currencySchema,
  /** This shipper has a pending request for the truck that overlaps this delivery. */
  isAlreadyRequested: z.boolean(),
});
export type Offer = z.infer<typeof offerSchema>;
