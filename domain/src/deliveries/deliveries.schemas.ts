import { z } from 'zod';

import { alertTypeSchema } from '../alerts/alerts.schemas';
import { bookingStateSchema } from '../bookings/bookings.schemas';
import { requestInsightsSchema } from '../bookings/request-insights';
import {
  createRequiredTextSchema,
  idSchema,
  pageQuerySchema,
  shortTextSchema,
} from '../common/common.schemas';
import { currencySchema } from '../common/money';
import { truckTypeSchema, weightKgSchema } from '../fleet/trucks.schemas';
import { locationSharingSchema, positionSchema, proofSchema } from '../tracking/tracking.schemas';
import { deliveryGroupSchema, deliveryStatusSchema } from './delivery-status';
import { isInOrder, stopFieldsSchema, stopInputSchema, stopSchema } from './stops.schemas';
import { checkTemperatureRange, temperatureSchema } from './temperature-range';
import { timelineEventSchema } from './timeline.schemas';

const cargoFieldsSchema = z.object({
  orderNumber: shortTextSchema.nullish(),
  cargo: createRequiredTextSchema('Describe the cargo'),
  weightKg: weightKgSchema,
  pallets: z
    .int('Enter the number of pallets')
    .min(0, 'Enter 0 or more pallets')
    .max(999, 'Enter at most 999 pallets'),
  truckType: truckTypeSchema,
  /** The range is kept for a reefer only. */
  minTemperatureC: temperatureSchema.nullish(),
  maxTemperatureC: temperatureSchema.nullish(),
});

export const deliveryInputSchema = cargoFieldsSchema
  .extend({ id: idSchema.optional(), pickup: stopInputSchema, dropoff: stopInputSchema })
  .refine(({ pickup, dropoff }) => isInOrder(pickup.windowStart, dropoff.windowStart), {
    path: ['dropoff', 'windowStart'],
    error: 'Choose a time after the pickup window starts',
  })
  .superRefine(checkTemperatureRange);
export type DeliveryInput = z.infer<typeof deliveryInputSchema>;

/** Absent fields, also within a stop, keep their values. */
export const deliveryUpdateSchema = cargoFieldsSchema
  .extend({ pickup: stopFieldsSchema.partial(), dropoff: stopFieldsSchema.partial() })
  .partial();
export type DeliveryUpdate = z.infer<typeof deliveryUpdateSchema>;

export const repeatInputSchema = z.object({ id: idSchema.optional() });
export type RepeatInput = z.infer<typeof repeatInputSchema>;

const currentBookingSchema = z.object({
  id: z.string(),
  state: bookingStateSchema,
  carrierId: z.string(),
  carrierName: z.string(),
  respondBy: z.string(),
  /** Null for a driver, who never sees prices. */
  quote: z
    .object({
      price: z.string(),
      currency: currencySchema,
      ratePerKm: z.string(),
      waitingRatePerHour: z.string().nullable(),
      isMinimumCharge: z.boolean(),
      distanceToPickupKm: z.number(),
      /** The carrier's other price, while it waits for the shipper's answer. */
      counterPrice: z.string().nullable(),
      counterNote: z.string().nullable(),
      /** `price` comes from an accepted counter-offer, and not from the rate. */
      isNegotiated: z.boolean(),
    })
    .nullable(),
  truck: z.object({ id: z.string(), plate: z.string(), type: truckTypeSchema, payloadKg: z.number() }),
  driver: z.object({ id: z.string(), name: z.string(), phone: z.string(), hasApp: z.boolean() }).nullable(),
});
export type CurrentBooking = z.infer<typeof currentBookingSchema>;

/** One resource serves all roles: a shipper's delivery, a carrier's request or job, and a driver's job. */
export const deliverySchema = z.object({
  id: z.string(),
  reference: z.string(),
  orderNumber: z.string().nullable(),
  shipperId: z.string(),
  shipperName: z.string(),
  pickup: stopSchema,
  dropoff: stopSchema,
  cargo: z.string(),
  weightKg: z.number(),
  pallets: z.number(),
  truckType: truckTypeSchema,
  minTemperatureC: z.number().nullable(),
  maxTemperatureC: z.number().nullable(),
  distanceKm: z.number(),
  status: deliveryStatusSchema,
  bookingId: z.string().nullable(),
  booking: currentBookingSchema.nullable(),
  /** Set for a carrier's office while the request is open. */
  requestInsights: requestInsightsSchema.nullable(),
  /** The shipper is notified when a matching slot is published. */
  hasCapacityAlert: z.boolean(),
  proof: proofSchema.nullable(),
  lastPos: positionSchema.nullable(),
  locationSharing: locationSharingSchema,
  /** What needs attention now, most urgent first. */
  alerts: z.array(alertTypeSchema),
  /** Oldest first. A carrier sees the events of its own booking only. */
  timeline: z.array(timelineEventSchema),
  updatedAt: z.string(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const deliveryListQuerySchema = pageQuerySchema.extend({
  group: deliveryGroupSchema.optional(),
  /** Each word must match the reference, the order number, either town or the other company's name. */
  query: shortTextSchema.optional(),
  /** Restricts an office member who also drives to their own jobs. */
  assignedToMe: z.stringbool().optional(),
});
export type DeliveryListQuery = z.infer<typeof deliveryListQuerySchema>;

export const MAX_DELIVERY_COUNT = 100;

/** Each count stops at MAX_DELIVERY_COUNT, so its cost does not grow with the company. */
export const deliveryCountsSchema = z.record(deliveryGroupSchema, z.number());
export type DeliveryCounts = z.infer<typeof deliveryCountsSchema>;
