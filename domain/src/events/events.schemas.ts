import { z } from 'zod';

import { positionSchema } from '../tracking/tracking.schemas';

/** The server sends a heartbeat at this interval; a client that hears nothing for twice as long reconnects. */
export const HEARTBEAT_INTERVAL_MS = 20_000;

/** The close code of a socket whose session or membership is not valid. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** The first and only message that a client sends. It keeps the token out of the URL. */
export const clientMessageSchema = z.object({ type: z.literal('authenticate'), token: z.string().max(200) });
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const resourceSchema = z.enum([
  'profile',
  'members',
  'trucks',
  'drivers',
  'slots',
  'deliveries',
  'invoices',
]);
export type Resource = z.infer<typeof resourceSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('changed'), resource: resourceSchema, id: z.string() }),
  z.object({
    type: z.literal('positions'),
    positions: z.array(positionSchema.extend({ deliveryId: z.string() })),
  }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
