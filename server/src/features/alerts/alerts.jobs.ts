import { isDeepStrictEqual } from 'node:util';

import { evaluateAlerts } from '@fleetbook/domain/alerts/alert-rules';
import type { AlertType } from '@fleetbook/domain/alerts/alerts.schemas';
import { estimateArrival } from '@fleetbook/domain/tracking/arrival-estimate';

import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { type DeliveryRow, lockDeliveryById, saveDelivery } from '../deliveries/deliveries.queries';
import { publishDeliveryChange } from '../deliveries/delivery-events';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { addAlertInputs, insertNotifiedAlert, type MonitoredRow, readMonitoredJobs } from './alerts.queries';

const JOBS_PER_BATCH = 100;

/** Starts and ends the alerts that depend on time and position. It locks only the jobs whose alerts change. */
export async function sweepAlerts({ database, clock }: ServerContext): Promise<void> {
  let rows: DeliveryRow[] = [];
  do {
    const now = clock.now();
    rows = await readMonitoredJobs(database, now, { afterId: rows.at(-1)?.id, limit: JOBS_PER_BATCH });

    for (const job of await addAlertInputs(database, rows)) {
      if (isDeepStrictEqual(evaluateAlerts(job, now), job.alerts)) continue;
      await database.transaction().execute((transaction) => updateAlerts(transaction, job.id, now));
    }
  } while (rows.length === JOBS_PER_BATCH);
}

async function updateAlerts(transaction: Transaction, deliveryId: string, now: Date): Promise<void> {
  const [job] = await addAlertInputs(transaction, [await lockDeliveryById(transaction, deliveryId)]);
  if (job === undefined) return;

  const alerts = evaluateAlerts(job, now);
  await publishDeliveryChange(transaction, await saveDelivery(transaction, deliveryId, { alerts }, now));
  for (const type of alerts) await notifyOnce(transaction, job, type, now);
}

async function notifyOnce(
  transaction: Transaction,
  job: MonitoredRow,
  type: AlertType,
  now: Date,
): Promise<void> {
  const { bookingId, driverId } = job;
  // Each problem sends its own notification when it is reported.
  if (type === 'problem' || bookingId === null) return;
  if (!(await insertNotifiedAlert(transaction, { bookingId, type }))) return;

  await enqueueNotification(transaction, {
    type,
    bookingId,
    driverIds: driverId === null ? [] : [driverId],
    actorUid: null,
    note: null,
    estimatedArrival: estimateArrival(job, now)?.at,
  });
}
