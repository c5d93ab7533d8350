import type { HoldPeriod } from '@fleetbook/domain/bookings/booking-rules';
import type { AssignmentOptions } from '@fleetbook/domain/bookings/bookings.schemas';
import { ApiError } from '@fleetbook/domain/common/errors';
import { STATUSES_BY_GROUP } from '@fleetbook/domain/deliveries/delivery-status';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { DB } from '../../database/tables.generated';
import type { DeliveryRow } from '../deliveries/deliveries.queries';
import type { BookingRow } from './bookings.queries';

/** Selects the bookings that hold a truck and driver. The literals match the partial indexes. */
export function selectHolds(database: Database): SelectQueryBuilder<DB, 'bookings', object> {
  return database
    .selectFrom('bookings')
    .where(sql<SqlBool>`bookings.state = 'accepted' and not bookings.is_delivered`);
}

export function overlapsPeriod({ start, end }: HoldPeriod): Expression<SqlBool> {
  return sql`tstzrange(hold_start, hold_end) && tstzrange(${start}, ${end})`;
}

/** The SQL form of `canCarry`, on the table `trucks`. */
export function fitsLoad({ truckType, weightKg, pallets }: DeliveryRow): Expression<SqlBool> {
  return sql`
    trucks.type = ${truckType} and trucks.payload_kg >= ${weightKg}
    and (trucks.pallet_capacity is null or trucks.pallet_capacity >= ${pallets})
  `;
}

export function readUnfinishedJobs(
  database: Database,
  holder: { truckId: string } | { driverId: string },
): Promise<DeliveryRow[]> {
  const deliveryIds = selectHolds(database)
    .select('deliveryId')
    .where((builder) => builder.and(holder));
  return database.selectFrom('deliveries').selectAll().where('id', 'in', deliveryIds).orderBy('id').execute();
}

/** Selects the end of the latest other hold that overlaps `booking`. */
function selectBusyUntil(
  database: Database,
  booking: BookingRow,
): SelectQueryBuilder<DB, 'bookings', { busyUntil: string | null }> {
  return selectHolds(database)
    .select(sql<string | null>`max(hold_end)`.as('busyUntil'))
    .where('bookings.id', '!=', booking.id)
    .where(overlapsPeriod({ start: new Date(booking.holdStart), end: new Date(booking.holdEnd) }));
}

export async function readTruckBusyUntil(
  database: Database,
  booking: BookingRow,
  truckId: string,
): Promise<string | null> {
  const { busyUntil } = await selectBusyUntil(database, booking)
    .where('truckId', '=', truckId)
    .executeTakeFirstOrThrow();
  return busyUntil;
}

export async function readAssignmentOptions(
  database: Database,
  booking: BookingRow,
  delivery: DeliveryRow,
): Promise<AssignmentOptions> {
  const drivers = await database
    .selectFrom('drivers')
    .select(({ ref }) => [
      'id',
      'name',
      sql<boolean>`member_id is not null`.as('hasApp'),
      selectBusyUntil(database, booking).where('bookings.driverId', '=', ref('drivers.id')).as('busyUntil'),
    ])
    .where('companyId', '=', booking.carrierId)
    .where('archived', '=', false)
    .orderBy('name')
    .execute();

  const trucks = await database
    .selectFrom('trucks')
    .selectAll()
    .select(({ ref }) =>
      selectBusyUntil(database, booking).where('bookings.truckId', '=', ref('trucks.id')).as('busyUntil'),
    )
    .where('companyId', '=', booking.carrierId)
    .where('archived', '=', false)
    .where(fitsLoad(delivery))
    .orderBy('plate')
    .execute();

  return { drivers, trucks };
}

/** A driver has one trip in progress at a time. The caller holds the driver's lock. */
export async function assertNoTripInProgress(transaction: Transaction, driverId: string): Promise<void> {
  const trip = await transaction
    .selectFrom('deliveries')
    .select(['id', 'reference'])
    .where('driverId', '=', driverId)
    .where('status', 'in', STATUSES_BY_GROUP.onTheRoad)
    .executeTakeFirst();
  if (trip) {
    throw new ApiError('trip-in-progress', `Driver ${driverId} is on the trip of delivery ${trip.id}`, {
      details: { reference: trip.reference },
    });
  }
}
