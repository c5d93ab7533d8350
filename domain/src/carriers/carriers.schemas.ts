import { z } from 'zod';

export const carrierRecordSchema = z.object({
  deliveredCount: z.number(),
  onTimeCount: z.number(),
  handedBackCount: z.number(),
});
export type CarrierRecord = z.infer<typeof carrierRecordSchema>;

const carrierPreferenceSchema = z.enum(['preferred', 'standard', 'blocked']);
export type CarrierPreference = z.infer<typeof carrierPreferenceSchema>;

export const carrierPreferenceInputSchema = z.object({ preference: carrierPreferenceSchema });
export type CarrierPreferenceInput = z.infer<typeof carrierPreferenceInputSchema>;

/** A carrier as a shipper sees it. `preference` is that shipper's own, and the carrier is not told. */
export const carrierSchema = z.object({
  id: z.string(),
  name: z.string(),
  taxId: z.string(),
  city: z.string(),
  country: z.string(),
  createdAt: z.string(),
  record: carrierRecordSchema,
  preference: carrierPreferenceSchema,
});
export type Carrier = z.infer<typeof carrierSchema>;
