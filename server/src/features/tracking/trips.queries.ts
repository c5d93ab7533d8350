import type { Selectable } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { TimelineEvents } from '../../database/tables.generated';

export type EventRow = Selectable<TimelineEvents>;

export function readEventRows(database: Database, deliveryId: string): Promise<EventRow[]> {
  return database
    .selectFrom('timelineEvents')
    .selectAll()
    .where('deliveryId', '=', deliveryId)
    .orderBy('sequenceNumber')
    .execute();
}

export function findEventRow(database: Database, eventId: string): Promise<EventRow | undefined> {
  return database.selectFrom('timelineEvents').selectAll().where('id', '=', eventId).executeTakeFirst();
}

/** Locks the delivery's driver, if it has one, and returns its id. The lock order puts a driver before a delivery. */
export async function lockAssignedDriver(
  transaction: Transaction,
  deliveryId: string,
): Promise<string | null> {
  const driverId = transaction.selectFrom('deliveries').select('driverId').where('id', '=', deliveryId);
  const driver = await transaction
    .selectFrom('drivers')
    .select('id')
    .where('id', '=', driverId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return driver?.id ?? null;
}

/** Returns false when this driver's report on this booking is already recorded. */
export async function insertLateDriverReport(
  transaction: Transaction,
  report: { bookingId: string; driverId: string },
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('lateDriverReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export async function insertEndedTrip(
  transaction: Transaction,
  deliveryId: string,
  endedAt: Date,
): Promise<void> {
  await transaction.insertInto('endedTrips').values({ deliveryId, endedAt: endedAt.toISOString() }).execute();
}

export async function deleteLocationData(transaction: Transaction, deliveryIds: string[]): Promise<void> {
  await transaction.deleteFrom('lastPositions').where('deliveryId', 'in', deliveryIds).execute();
  await transaction.deleteFrom('pings').where('deliveryId', 'in', deliveryIds).execute();
}

/** Returns the delivery ids of the deleted rows. */
export async function deleteEndedTrips(
  transaction: Transaction,
  endedBy: Date,
  limit: number,
): Promise<string[]> {
  const dueIds = transaction
    .selectFrom('endedTrips')
    .select('deliveryId')
    .where('endedAt', '<=', endedBy.toISOString())
    .limit(limit);
  const trips = await transaction
    .deleteFrom('endedTrips')
    .where('deliveryId', 'in', dueIds)
    .returning('deliveryId')
    .execute();
  return trips.map((trip) => trip.deliveryId);
}
