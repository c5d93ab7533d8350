import { evaluateAlerts } from '@fleetbook/domain/alerts/alert-rules';

import type { Transaction } from '../../database/database';
import { type DeliveryRow, saveDelivery } from '../deliveries/deliveries.queries';
import { addAlertInputs } from './alerts.queries';

/**
 * Removes the alerts that an event has ended. It starts none: a status that was recorded offline arrives
 * before the pings that followed it, and the truck would appear silent.
 */
export async function clearEndedAlerts(
  transaction: Transaction,
  delivery: DeliveryRow,
  now: Date,
): Promise<DeliveryRow> {
  if (delivery.alerts.length === 0) return delivery;

  const monitoredRows = await addAlertInputs(transaction, [delivery]);
  const alerts = monitoredRows
    .flatMap((row) => evaluateAlerts(row, now))
    .filter((type) => delivery.alerts.includes(type));
  return saveDelivery(transaction, delivery.id, { alerts }, now);
}
