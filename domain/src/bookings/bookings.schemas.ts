import { z } from 'zod';

import { idSchema, noteSchema, pageQuerySchema } from '../common/common.schemas';
import { amountSchema, currencySchema } from '../common/money';
import { truckSchema } from '../fleet/trucks.schemas';

export const bookingStateSchema = z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']);
export type BookingState = z.infer<typeof bookingStateSchema>;

export const bookingInputSchema = z.object({
  id: idSchema.optional(),
  deliveryId: idSchema,
  slotId: idSchema,
  expectedPrice: amountSchema,
  /** The waiting rate that the search showed. When it is absent, any rate is accepted. */
  expectedWaitingRate: amountSchema.nullish(),
});
export type BookingInput = z.infer<typeof bookingInputSchema>;

/** `truckId` substitutes another truck at the same price. */
export const acceptanceSchema = z.object({ driverId: idSchema, truckId: idSchema.optional() });
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const reassignmentSchema = acceptanceSchema.partial();
export type Reassignment = z.infer<typeof reassignmentSchema>;

export const declineSchema = z.object({ reason: noteSchema.optional() });
export type Decline = z.infer<typeof declineSchema>;

export const handBackSchema = z.object({ reason: noteSchema.min(1, 'Tell the shipper why') });
export type HandBack = z.infer<typeof handBackSchema>;

export const bookingSchema = z.object({
  id: z.string(),
  deliveryId: z.string(),
  shipperId: z.string(),
  carrierId: z.string(),
  carrierName: z.string(),
  /** Null once the carrier has deleted the slot. */
  slotId: z.string().nullable(),
  truckId: z.string(),
  driverId: z.string().nullable(),
  price: z.string(),
  currency: currencySchema,
  state: bookingStateSchema,
  reason: z.string().nullable(),
  createdAt: z.string(),
  respondBy: z.string(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingListQuerySchema = pageQuerySchema.extend({
  deliveryId: idSchema.optional(),
  state: bookingStateSchema.optional(),
});
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;

/** The end of another job that overlaps the booking, or null. */
const busyUntilSchema = z.string().nullable();

/** The drivers and fitting trucks that the carrier can choose for a booking. */
export const assignmentOptionsSchema = z.object({
  drivers: z.array(
    z.object({ id: z.string(), name: z.string(), hasApp: z.boolean(), busyUntil: busyUntilSchema }),
  ),
  trucks: z.array(truckSchema.extend({ busyUntil: busyUntilSchema })),
});
export type AssignmentOptions = z.infer<typeof assignmentOptionsSchema>;
