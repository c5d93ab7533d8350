import { calculateHoldPeriod } from '@fleetbook/domain/bookings/booking-rules';
import { type Offer, SEARCH_RADIUS_KM } from '@fleetbook/domain/capacity/capacity.schemas';
import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { calculateBoundingBoxes } from '@fleetbook/domain/places/bounding-boxes';
import type { Coordinates } from '@fleetbook/domain/places/distance';
import { sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import { overlapsPeriod, selectHolds } from '../bookings/holds.queries';
import type { DeliveryRow } from '../deliveries/deliveries.queries';

/** What pricing and ranking need. A dense region has thousands of candidates, so it is kept narrow. */
type Candidate = Pick<Offer, 'slotId' | 'truckId' | 'ratePerKm' | 'minCharge' | 'currency'> & Coordinates;

export type OfferDetails = Pick<
  Offer,
  'slotId' | 'carrierId' | 'carrierName' | 'truckType' | 'payloadKg' | 'baseName' | 'isAlreadyRequested'
>;

/** Returns the published slots of the right type and date in the search radius's bounding box, with one index scan. */
export function readCandidates(
  database: Database,
  delivery: DeliveryRow,
  slotId?: string,
): Promise<Candidate[]> {
  const pickupDate = getLocalDate(delivery.pickup.windowStart, delivery.pickup.timeZone);
  const isInBoxes = calculateBoundingBoxes(delivery.pickup, SEARCH_RADIUS_KM).map(
    ({ west, south, east, north }) =>
      sql<SqlBool>`point(base_lng, base_lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );

  return database
    .selectFrom('slots')
    .select(['id as slotId', 'truckId', 'baseLat as lat', 'baseLng as lng'])
    .select(['ratePerKm', 'minCharge', 'currency'])
    .where('published', '=', sql.lit(true))
    .where((builder) => builder.or(isInBoxes))
    .where(sql<SqlBool>`daterange(from_date, to_date, '[]') @> ${pickupDate}::date`)
    .where('truckType', '=', delivery.truckType)
    .where((builder) => builder.and({ id: slotId }))
    .execute();
}

/**
 * Returns the details of the slots in `slotIds` whose truck fits the load and is free.
 * It runs after ranking has kept one slot per truck, so each condition must hold for all of a truck's slots alike.
 */
export function readAvailableSlots(
  database: Database,
  delivery: DeliveryRow,
  slotIds: string[],
): Promise<OfferDetails[]> {
  const period = calculateHoldPeriod(delivery);

  return database
    .selectFrom('slots')
    .innerJoin('trucks', 'trucks.id', 'slots.truckId')
    .select(['slots.id as slotId', 'slots.carrierId', 'slots.truckType', 'trucks.payloadKg', 'baseName'])
    .select(({ exists, selectFrom }) => [
      sql<string>`(select name from companies where id = slots.carrier_id)`.as('carrierName'),
      exists(
        selectFrom('bookings')
          .select('bookings.id')
          .whereRef('bookings.truckId', '=', 'slots.truckId')
          .where('state', '=', sql.lit('pending'))
          .where('shipperId', '=', delivery.shipperId)
          .where(overlapsPeriod(period)),
      )
        .$castTo<boolean>()
        .as('isAlreadyRequested'),
    ])
    .where('slots.id', '=', sql<string>`any(${slotIds})`)
    .where('trucks.payloadKg', '>=', delivery.weightKg)
    .where('trucks.archived', '=', false)
    .where(({ not, exists, ref }) =>
      not(
        exists(
          selectHolds(database)
            .where('bookings.truckId', '=', ref('slots.truckId'))
            .where(overlapsPeriod(period))
            // OFFSET forces one lookup per truck. Otherwise the planner can read every carrier's holds.
            .offset(0),
        ),
      ),
    )
    .execute();
}

export function findSlotTruck(
  database: Database,
  slotId: string,
): Promise<{ carrierId: string; truckId: string } | undefined> {
  return database
    .selectFrom('slots')
    .select(['carrierId', 'truckId'])
    .where('id', '=', slotId)
    .executeTakeFirst();
}
