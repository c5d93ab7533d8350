import { z } from 'zod';

import {
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  shortTextSchema,
} from '../common/common.schemas';
import { currencySchema } from '../common/money';

const slotFieldsSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  baseLat: latitudeSchema,
  baseLng: longitudeSchema,
  /** The server uses the nearest town when this is absent. */
  baseName: shortTextSchema.min(1).optional(),
  ratePerKm: z
    .string('Enter the rate per km')
    .regex(/^\d+(\.\d+)?$/, { error: 'Enter the rate per km', abort: true })
    .regex(/^\d{1,6}(\.|$)/, 'Enter a rate below 1,000,000')
    .regex(/^\d+(\.\d{1,4})?$/, 'Use at most 4 decimals')
    .regex(/[1-9]/, 'Enter a rate above 0'),
  minCharge: z
    .string('Enter an amount, or 0')
    .regex(/^\d+(\.\d+)?$/, { error: 'Enter an amount, or 0', abort: true })
    .regex(/^\d{1,9}(\.|$)/, 'Enter an amount below 1,000,000,000')
    .regex(/^\d+(\.\d{1,2})?$/, 'Use at most 2 decimals'),
  /** The truck also matches a pickup near the end of one of its jobs. */
  acceptsReturnLoads: z.boolean().optional(),
  /** Null when waiting is not charged. */
  waitingRatePerHour: z
    .string('Enter a rate, or leave it empty')
    .regex(/^\d{1,6}(\.\d{1,2})?$/, 'Enter a rate below 1,000,000, with at most 2 decimals')
    .regex(/[1-9]/, 'Enter a rate above 0, or leave it empty')
    .nullish(),
  published: z.boolean(),
});

export const slotInputSchema = slotFieldsSchema
  .extend({
    id: idSchema.optional(),
    truckId: z.uuid('Choose a truck'),
    published: z.boolean().default(false),
  })
  .refine((slot) => slot.to >= slot.from, { path: ['to'], error: 'Choose the first day or a later one' });
export type SlotInput = z.infer<typeof slotInputSchema>;

export const slotUpdateSchema = slotFieldsSchema.partial();
export type SlotUpdate = z.infer<typeof slotUpdateSchema>;

export const slotSchema = z.object({
  id: z.string(),
  carrierId: z.string(),
  truckId: z.string(),
  from: z.string(),
  to: z.string(),
  baseLat: z.number(),
  baseLng: z.number(),
  baseName: z.string(),
  ratePerKm: z.string(),
  minCharge: z.string(),
  waitingRatePerHour: z.string().nullable(),
  currency: currencySchema,
  acceptsReturnLoads: z.boolean(),
  published: z.boolean(),
});
export type Slot = z.infer<typeof slotSchema>;

export const slotListQuerySchema = pageQuerySchema.extend({
  truckId: idSchema.optional(),
  published: z.stringbool().optional(),
  endsOnOrAfter: dateSchema.optional(),
});
export type SlotListQuery = z.infer<typeof slotListQuerySchema>;
