import { z } from 'zod';

import { createRequiredTextSchema, idSchema, pageQuerySchema } from '../common/common.schemas';

export const TRUCK_TYPES = ['van', 'rigid', 'tractor', 'reefer', 'flatbed'] as const;
export const truckTypeSchema = z.enum(TRUCK_TYPES, 'Choose a truck type');
export type TruckType = z.infer<typeof truckTypeSchema>;

export const weightKgSchema = z
  .number('Enter the weight')
  .positive('Enter a weight above 0 kg')
  .max(200_000, 'Enter at most 200,000 kg');

const truckFieldsSchema = z.object({
  plate: createRequiredTextSchema('Enter the number plate')
    .max(20, 'Use at most 20 characters')
    .regex(/[^\s-]/, 'Enter the number plate')
    .toUpperCase(),
  type: truckTypeSchema,
  payloadKg: weightKgSchema,
  /** A truck without it is offered for any number of pallets. */
  palletCapacity: z
    .int('Enter a whole number of pallets')
    .min(1, 'Enter 1 or more pallets, or leave this empty')
    .max(999, 'Enter at most 999 pallets')
    .nullish(),
});

export const truckInputSchema = truckFieldsSchema.extend({ id: idSchema.optional() });
export type TruckInput = z.infer<typeof truckInputSchema>;

export const truckUpdateSchema = truckFieldsSchema.extend({ archived: z.boolean() }).partial();
export type TruckUpdate = z.infer<typeof truckUpdateSchema>;

export const truckSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  plate: z.string(),
  type: truckTypeSchema,
  payloadKg: z.number(),
  palletCapacity: z.number().nullable(),
  archived: z.boolean(),
});
export type Truck = z.infer<typeof truckSchema>;

export const truckListQuerySchema = pageQuerySchema.extend({ archived: z.stringbool().optional() });
export type TruckListQuery = z.infer<typeof truckListQuerySchema>;
