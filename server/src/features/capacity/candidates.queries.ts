import { type Offer, SEARCH_RADIUS_KM } from '@fleetbook/domain/capacity/capacity.schemas';
import { calculateEmptyKmSaved, RETURN_LOAD_MAX_GAP_DAYS } from '@fleetbook/domain/capacity/return-load';
import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { calculateBoundingBoxes } from '@fleetbook/domain/places/bounding-boxes';
import type { Coordinates } from '@fleetbook/domain/places/distance';
import { subHours } from 'date-fns/subHours';
import { type Expression, type NotNull, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import type { DB } from '../../database/tables.generated';
import type { DeliveryRow } from '../deliveries/deliveries.queries';

type SlotTerms = Pick<Offer, 'slotId' | 'carrierId' | 'truckId' | 'ratePerKm' | 'minCharge' | 'currency'>;

/**
 * What pricing and ranking need, with the truck's starting point.
 * A dense region has thousands of candidates, so it is kept narrow.
 */
export interface Candidate extends SlotTerms, Coordinates {
  /** Set for a return load only. The shipper must not see it: it depends on the other job. */
  emptyKmSaved?: number;
}

/** Selects the published slots of the delivery's truck type. */
function selectOpenSlots(
  database: Database,
  { truckType }: DeliveryRow,
  slotId: string | undefined,
): SelectQueryBuilder<DB, 'slots', SlotTerms> {
  return database
    .selectFrom('slots')
    .select(['slots.id as slotId', 'slots.carrierId', 'slots.truckId'])
    .select(['slots.ratePerKm', 'slots.minCharge', 'slots.currency'])
    .where('published', '=', sql.lit(true))
    .where('truckType', '=', truckType)
    .where((builder) => builder.and({ 'slots.id': slotId }));
}

function getPickupDate({ pickup }: DeliveryRow): string {
  return getLocalDate(pickup.windowStart, pickup.timeZone);
}

function isInSearchBox(point: Expression<unknown>, pickup: Coordinates): Expression<SqlBool> {
  const conditions = calculateBoundingBoxes(pickup, SEARCH_RADIUS_KM).map(
    ({ west, south, east, north }) =>
      sql`${point} <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Returns the slots whose base is in the search radius's bounding box, with one index scan. */
export function readBaseCandidates(
  database: Database,
  delivery: DeliveryRow,
  slotId?: string,
): Promise<Candidate[]> {
  return selectOpenSlots(database, delivery, slotId)
    .select(['baseLat as lat', 'baseLng as lng'])
    .where(sql<SqlBool>`daterange(from_date, to_date, '[]') @> ${getPickupDate(delivery)}::date`)
    .where(isInSearchBox(sql`point(base_lng, base_lat)`, delivery.pickup))
    .execute();
}

/** Returns the return-load slots whose truck ends its last job before the pickup in that box. */
export async function readReturnCandidates(
  database: Database,
  delivery: DeliveryRow,
  slotId?: string,
): Promise<Candidate[]> {
  const { windowStart, windowEnd } = delivery.pickup;
  const pickupDate = getPickupDate(delivery);
  const rows = await selectOpenSlots(database, delivery, slotId)
    .innerJoin('bookings as job', 'job.truckId', 'slots.truckId')
    .select(['job.endLat as lat', 'job.endLng as lng', 'baseLat', 'baseLng'])
    .where('acceptsReturnLoads', '=', sql.lit(true))
    // Not a daterange: the planner would then scan slots_search, without a location, once per job.
    .where('fromDate', '<=', pickupDate)
    .where('toDate', '>=', pickupDate)
    .where('job.state', '=', sql.lit('accepted'))
    .where('job.endsAt', '>=', subHours(windowStart, 24 * RETURN_LOAD_MAX_GAP_DAYS).toISOString())
    .where('job.endsAt', '<', windowEnd)
    .where(isInSearchBox(sql`point(job.end_lng, job.end_lat)`, delivery.pickup))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('bookings as laterJob')
            .select('laterJob.id')
            .whereRef('laterJob.truckId', '=', 'job.truckId')
            .where('laterJob.state', '=', sql.lit('accepted'))
            .whereRef('laterJob.endsAt', '>', 'job.endsAt')
            .where('laterJob.endsAt', '<', windowEnd)
            // OFFSET forces one lookup per truck. Otherwise the planner can read every carrier's jobs.
            .offset(0),
        ),
      ),
    )
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();

  return rows.map(({ baseLat, baseLng, ...candidate }) => ({
    ...candidate,
    emptyKmSaved: calculateEmptyKmSaved(
      { jobEnd: candidate, base: { lat: baseLat, lng: baseLng } },
      delivery,
    ),
  }));
}
