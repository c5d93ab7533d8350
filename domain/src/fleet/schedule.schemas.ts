import { z } from 'zod';

import { deliverySchema } from '../deliveries/deliveries.schemas';
import { slotSchema } from './slots.schemas';
import { truckSchema } from './trucks.schemas';

export const SCHEDULE_DAY_COUNT = 14;

/** In order of precedence: a day with a job is `booked` even when a published slot covers it. */
export const DAY_STATES = ['booked', 'offered', 'free'] as const;
export type DayState = (typeof DAY_STATES)[number];

const scheduleDaySchema = z.object({ date: z.string(), state: z.enum(DAY_STATES) });
export type ScheduleDay = z.infer<typeof scheduleDaySchema>;

export const listedTruckSchema = truckSchema.extend({
  /** SCHEDULE_DAY_COUNT days from today, in the carrier's time zone. */
  days: z.array(scheduleDaySchema),
});
export type ListedTruck = z.infer<typeof listedTruckSchema>;

export const truckDetailSchema = listedTruckSchema.extend({
  /** The unfinished accepted jobs, earliest pickup first. */
  jobs: z.array(
    deliverySchema.pick({ id: true, reference: true, status: true, pickup: true, dropoff: true }),
  ),
  /** The slot that ends last, which may be in the past. */
  lastSlot: slotSchema.nullable(),
});
export type TruckDetail = z.infer<typeof truckDetailSchema>;
