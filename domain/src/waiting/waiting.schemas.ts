import { z } from 'zod';

import { stopKindSchema } from '../deliveries/stops.schemas';

/** The result of `assessPresence`. */
const presenceSchema = z.enum(['confirmed', 'townOnly', 'elsewhere', 'incomplete', 'noLocation']);
export type Presence = z.infer<typeof presenceSchema>;

const stopVisitSchema = z.object({
  stopKind: stopKindSchema,
  arrivedAt: z.string(),
  /** When the free hours start: the later of the arrival and the window's start. */
  countedFrom: z.string(),
  /** The time of Loaded or Delivered. */
  leftAt: z.string(),
  isLateArrival: z.boolean(),
  billableHours: z.number(),
});
export type StopVisit = z.infer<typeof stopVisitSchema>;

const stopEvidenceSchema = stopVisitSchema.extend({ presence: presenceSchema });
export type StopEvidence = z.infer<typeof stopEvidenceSchema>;

export const waitingEvidenceSchema = z.object({
  /** The booking's rate. Null when waiting is not charged. */
  waitingRatePerHour: z.string().nullable(),
  stops: z.array(stopEvidenceSchema),
});
export type WaitingEvidence = z.infer<typeof waitingEvidenceSchema>;
