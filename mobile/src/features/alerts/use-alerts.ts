import { evaluateAlerts } from '@fleetbook/domain/alerts/alert-rules';
import type { AlertType } from '@fleetbook/domain/alerts/alerts.schemas';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';

import { useLivePosition } from '../../sync/use-live-position';

/** The server's alerts, without those that a live position has ended since its last sweep. */
export function useAlerts(delivery: Delivery, now: Date): AlertType[] {
  const lastPos = useLivePosition(delivery);
  if (delivery.alerts.length === 0) return [];

  const hasDriverApp = delivery.booking?.driver?.hasApp ?? false;
  return evaluateAlerts({ ...delivery, lastPos, hasDriverApp }, now).filter((type) =>
    delivery.alerts.includes(type),
  );
}
