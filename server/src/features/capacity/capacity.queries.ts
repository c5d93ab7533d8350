import { calculateHoldPeriod } from '@fleetbook/domain/bookings/booking-rules';
import { type Offer, SEARCH_RADIUS_KM } from '@fleetbook/domain/capacity/capacity.schemas';
import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { calculateBoundingBoxes } from '@fleetbook/domain/places/bounding-boxes';
import { sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import { overlapsPeriod, selectHolds } from '../bookings/holds.queries';
import type { DeliveryRow } from '../deliveries/deliveries.queries';

type Candidate = Omit<Offer, 'price' | 'isMinimumCharge' | 'distanceToPickupKm'> & {
  baseLat: number;
  baseLng: number;
};

/** Returns the published slots of fitting, free trucks whose base is in the search radius's bounding box. */
export function readCandidates(
  database: Database,
  delivery: DeliveryRow,
  slotId?: string,
): Promise<Candidate[]> {
  const period = calculateHoldPeriod(delivery);
  const pickupDate = getLocalDate(delivery.pickup.windowStart, delivery.pickup.timeZone);
  const isInBoxes = calculateBoundingBoxes(delivery.pickup, SEARCH_RADIUS_KM).map(
    ({ west, south, east, north }) =>
      sql<SqlBool>`point(base_lng, base_lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );

  return database
    .selectFrom('slots')
    .innerJoin('trucks', 'trucks.id', 'slots.truckId')
    .innerJoin('companies', 'companies.id', 'slots.carrierId')
    .select(['slots.id as slotId', 'slots.carrierId', 'companies.name as carrierName'])
    .select(['slots.truckId', 'slots.truckType', 'trucks.payloadKg'])
    .select(['baseName', 'baseLat', 'baseLng', 'ratePerKm', 'minCharge', 'slots.currency'])
    .select(({ exists, selectFrom }) =>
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
    )
    .where('published', '=', sql.lit(true))
    .where((builder) => builder.or(isInBoxes))
    .where(sql<SqlBool>`daterange(from_date, to_date, '[]') @> ${pickupDate}::date`)
    .where('slots.truckType', '=', delivery.truckType)
    .where('trucks.payloadKg', '>=', delivery.weightKg)
    .where('trucks.archived', '=', false)
    .where(({ not, exists, ref }) =>
      not(
        exists(
          selectHolds(database)
            .where('bookings.truckId', '=', ref('slots.truckId'))
            .where(overlapsPeriod(period)),
        ),
      ),
    )
    .where((builder) => builder.and({ 'slots.id': slotId }))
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
