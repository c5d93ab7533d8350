import { DRIVER_STATUSES } from '@fleetbook/domain/deliveries/delivery-status';
import { problemTypeSchema } from '@fleetbook/domain/problems/problems.schemas';
import { z } from 'zod';

// Entries written by earlier releases must stay readable, so these schemas describe the stored shape and
// not the API's input rules. A change of shape needs a migration in the SQLite adapter.

export const jobIdentitySchema = z.object({
  deliveryId: z.string(),
  /** Names the job in the list of refused entries, after the server has stopped returning it. */
  jobName: z.string(),
});
export type JobIdentity = z.infer<typeof jobIdentitySchema>;

export const fixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  at: z.string(),
  speedKph: z.number().nullable(),
  heading: z.number().nullable(),
  accuracyMeters: z.number().nullable(),
});

const statusEntrySchema = jobIdentitySchema.extend({
  kind: z.literal('status'),
  /** The idempotency key. */
  id: z.string(),
  status: z.enum(DRIVER_STATUSES),
  at: z.string(),
  proof: z
    .object({
      recipient: z.string(),
      note: z.string().optional(),
      photoIds: z.array(z.string()).optional(),
      signature: z.string().optional(),
    })
    .optional(),
});
export type StatusEntry = z.infer<typeof statusEntrySchema>;

const problemEntrySchema = jobIdentitySchema.extend({
  kind: z.literal('problem'),
  /** The idempotency key. */
  id: z.string(),
  type: problemTypeSchema,
  at: z.string(),
  note: z.string().optional(),
  photoId: z.string().optional(),
});

export const outboxEntrySchema = z.discriminatedUnion('kind', [
  statusEntrySchema,
  problemEntrySchema,
  jobIdentitySchema.extend({ kind: z.literal('ping'), fix: fixSchema }),
  jobIdentitySchema.extend({ kind: z.literal('sharing'), state: z.enum(['on', 'off']) }),
  jobIdentitySchema.extend({ kind: z.literal('photo'), photoId: z.string() }),
]);
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export type QueueName = 'updates' | 'photos';

export function getQueueName(entry: OutboxEntry): QueueName {
  return entry.kind === 'photo' ? 'photos' : 'updates';
}
