import { z } from 'zod';

import { createPageLimitSchema, pageQuerySchema } from '../common/common.schemas';
import { deliverySchema } from '../deliveries/deliveries.schemas';
import { stopSchema } from '../deliveries/stops.schemas';
import { timelineEventSchema } from '../deliveries/timeline.schemas';

const VEHICLE_PAGE_SIZE = 250;

const townSchema = stopSchema.pick({
  city: true,
  country: true,
  lat: true,
  lng: true,
  timeZone: true,
  windowStart: true,
  windowEnd: true,
});

/** The part of a delivery on the road that its marker, its row and its arrival estimate need. */
export const vehicleSchema = deliverySchema
  .pick({
    id: true,
    reference: true,
    status: true,
    truckType: true,
    distanceKm: true,
    lastPos: true,
    locationSharing: true,
  })
  .extend({
    pickup: townSchema,
    dropoff: townSchema,
    timeline: z.array(timelineEventSchema.pick({ type: true, at: true })),
  });
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleListQuerySchema = pageQuerySchema.extend({
  limit: createPageLimitSchema(VEHICLE_PAGE_SIZE),
});
