import type { MonitoredDelivery } from '@fleetbook/domain/alerts/alert-rules';
import type { AlertType } from '@fleetbook/domain/alerts/alerts.schemas';
import { sql, type SqlBool } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { DeliveryRow } from '../deliveries/deliveries.queries';
import { readTimelineEvents } from '../deliveries/timeline.queries';
import { readLastPositions } from '../tracking/positions.queries';

export type MonitoredRow = DeliveryRow & MonitoredDelivery;

/** Returns the next jobs, by id, for which time alone can start or end an alert. */
export function readMonitoredJobs(
  database: Database,
  now: Date,
  { afterId, limit }: { afterId: string | undefined; limit: number },
): Promise<DeliveryRow[]> {
  return (
    database
      .selectFrom('deliveries')
      .selectAll()
      // The predicate of the partial index deliveries_monitored.
      .where(sql<SqlBool>`status in ('booked', 'assigned', 'atPickup', 'inTransit')`)
      .where(({ eb }) =>
        eb('status', 'in', ['atPickup', 'inTransit']).or('pickupStart', '<=', now.toISOString()),
      )
      .where(afterId === undefined ? sql<SqlBool>`true` : sql<SqlBool>`id > ${afterId}`)
      .orderBy('id')
      .limit(limit)
      .execute()
  );
}

/** Adds what the alert rules read, with a fixed number of queries. */
export async function addAlertInputs(database: Database, rows: DeliveryRow[]): Promise<MonitoredRow[]> {
  if (rows.length === 0) return [];

  const deliveryIds = rows.map((row) => row.id);
  const driverIds = rows.flatMap((row) => row.driverId ?? []);
  const events = await readTimelineEvents(database, deliveryIds);
  const positions = await readLastPositions(database, deliveryIds);
  const driversWithApp = await database
    .selectFrom('drivers')
    .select('id')
    .where(sql<SqlBool>`id = any(${driverIds}::uuid[])`)
    .where('memberId', 'is not', null)
    .execute();

  return rows.map((row) => ({
    ...row,
    timeline: events.filter(({ deliveryId }) => deliveryId === row.id),
    lastPos: positions.get(row.id) ?? null,
    hasDriverApp: driversWithApp.some(({ id }) => id === row.driverId),
  }));
}

/** Returns false when the offices have already been notified of this alert on this booking. */
export async function insertNotifiedAlert(
  transaction: Transaction,
  alert: { bookingId: string; type: AlertType },
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('notifiedAlerts')
    .values(alert)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}
