import { z } from 'zod';

import { problemSchema } from '../problems/problems.schemas';
import { DRIVER_STATUSES } from './delivery-status';

const timelineEventTypeSchema = z.enum([
  'requested',
  'countered',
  'counterDeclined',
  'counterExpired',
  'accepted',
  'declined',
  'expired',
  'bookingCancelled',
  'handedBack',
  'cancelled',
  'driverChanged',
  'driverRemoved',
  'truckChanged',
  ...DRIVER_STATUSES,
  'arrivalUndone',
  'notDelivered',
  'problemReported',
  'problemResolved',
]);
export type TimelineEventType = z.infer<typeof timelineEventTypeSchema>;

export const timelineEventSchema = z.object({
  id: z.string(),
  type: timelineEventTypeSchema,
  /** When it happened, corrected for the phone's clock. */
  at: z.string(),
  bookingId: z.string().nullable(),
  carrierName: z.string().nullable(),
  /** The name of the office member who recorded a driver's status in the driver's stead. */
  recordedBy: z.string().nullable(),
  /** A reason, the new driver's name or the new truck's plate, depending on `type`. */
  note: z.string().nullable(),
  /** Set on a `problemReported` event. */
  problem: problemSchema.nullable(),
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;
