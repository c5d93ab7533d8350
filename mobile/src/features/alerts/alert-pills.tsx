import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { getOpenProblems } from '@fleetbook/domain/problems/open-problems';
import { PROBLEM_LABELS } from '@fleetbook/domain/problems/problems.schemas';
import type { ReactElement } from 'react';

import { Pill } from '../../ui/pill';
import { useAlerts } from './use-alerts';

/** Says on a card why it needs attention. The parent lays the pills out. */
export function AlertPills({ delivery, now }: { delivery: Delivery; now: Date }): ReactElement {
  const alerts = useAlerts(delivery, now);
  const problemTypes = new Set(getOpenProblems(delivery).map(({ problem }) => problem.type));

  return (
    <>
      {[...problemTypes].map((type) => (
        <Pill key={type} tone="danger" label={PROBLEM_LABELS[type]} />
      ))}
      {alerts.includes('pickupMissed') && <Pill tone="warning" label="Pickup missed" />}
      {alerts.includes('late') && <Pill tone="warning" label="Running late" />}
      {alerts.includes('silent') && <Pill tone="warning" label="No signal" />}
    </>
  );
}
