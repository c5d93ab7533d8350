import { z } from 'zod';

import { createRequiredTextSchema, idSchema, pageQuerySchema, phoneSchema } from '../common/common.schemas';

const driverFieldsSchema = z.object({
  name: createRequiredTextSchema('Enter the driver’s name'),
  licenceNo: createRequiredTextSchema('Enter the licence number'),
  phone: phoneSchema,
});

export const driverInputSchema = driverFieldsSchema.extend({ id: idSchema.optional() });
export type DriverInput = z.infer<typeof driverInputSchema>;

export const driverUpdateSchema = driverFieldsSchema.extend({ archived: z.boolean() }).partial();
export type DriverUpdate = z.infer<typeof driverUpdateSchema>;

export const driverSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  memberUid: z.string().nullable(),
  name: z.string(),
  licenceNo: z.string(),
  phone: z.string(),
  archived: z.boolean(),
});
export type Driver = z.infer<typeof driverSchema>;

export const driverListQuerySchema = pageQuerySchema.extend({ archived: z.stringbool().optional() });
export type DriverListQuery = z.infer<typeof driverListQuerySchema>;
