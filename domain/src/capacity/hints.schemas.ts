import { z } from 'zod';

import { truckTypeSchema } from '../fleet/trucks.schemas';

/** A hint's `truckCount` stops here. */
export const MAX_HINT_TRUCK_COUNT = 100;

const hintFieldsSchema = z.object({ truckCount: z.number() });
const windowSchema = z.object({ windowStart: z.string(), windowEnd: z.string() });

/** Trucks that would match if one term of the delivery were different. */
const capacityHintSchema = z.discriminatedUnion('type', [
  hintFieldsSchema.extend({
    type: z.literal('otherDay'),
    dayOffset: z.number(),
    pickup: windowSchema,
    dropoff: windowSchema,
  }),
  hintFieldsSchema.extend({ type: z.literal('otherTruckType'), truckType: truckTypeSchema }),
  hintFieldsSchema.extend({ type: z.literal('lowerWeight'), maxPayloadKg: z.number() }),
  hintFieldsSchema.extend({ type: z.literal('fewerPallets'), maxPalletCapacity: z.number() }),
  hintFieldsSchema.extend({ type: z.literal('blockedCarriers') }),
]);
export type CapacityHint = z.infer<typeof capacityHintSchema>;

export const capacityHintsSchema = z.object({ hints: z.array(capacityHintSchema) });
export type CapacityHints = z.infer<typeof capacityHintsSchema>;

export const capacityAlertSchema = z.object({ isOn: z.boolean() });
export type CapacityAlert = z.infer<typeof capacityAlertSchema>;
