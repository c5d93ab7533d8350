import { z } from 'zod';

import {
  countryCodeSchema,
  createRequiredTextSchema,
  latitudeSchema,
  longitudeSchema,
  noteSchema,
  phoneSchema,
  shortTextSchema,
  timestampSchema,
} from '../common/common.schemas';
import { isKnownPosition } from '../places/distance';

export const stopFieldsSchema = z.object({
  /** The street line, or the town's name when the street is not known yet. */
  address: createRequiredTextSchema('Enter the address'),
  lat: latitudeSchema,
  lng: longitudeSchema,
  windowStart: timestampSchema,
  windowEnd: timestampSchema,
  city: shortTextSchema.min(1).optional(),
  country: countryCodeSchema.optional(),
  contactName: shortTextSchema.nullish(),
  contactPhone: phoneSchema.nullish(),
  notes: noteSchema.nullish(),
});

/** Also true for an invalid timestamp, which has an error of its own. */
export function isInOrder(earlier: string, later: string): boolean {
  const isComparable = [earlier, later].every((time) => timestampSchema.safeParse(time).success);
  return !isComparable || Date.parse(earlier) < Date.parse(later);
}

export const stopInputSchema = stopFieldsSchema
  .refine(isKnownPosition, { path: ['address'], error: 'Choose a place from the list' })
  .refine((stop) => isInOrder(stop.windowStart, stop.windowEnd), {
    path: ['windowEnd'],
    error: 'Choose a time after the start',
  });
export type StopInput = z.infer<typeof stopInputSchema>;

export const stopSchema = z.object({
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  windowStart: z.string(),
  windowEnd: z.string(),
  city: z.string(),
  country: z.string(),
  timeZone: z.string(),
  /** True until the pin is moved from the town's centre to the site. */
  isTownCentre: z.boolean(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  notes: z.string().nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

export const stopKindSchema = z.enum(['pickup', 'dropoff']);

export type StopKind = z.infer<typeof stopKindSchema>;
