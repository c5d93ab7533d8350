import { hasWindowEnded } from '@fleetbook/domain/bookings/booking-rules';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Notice } from '../../ui/notice';
import { ProblemNotices } from '../problems/problem-notices';
import { FeasibilityNotice } from './feasibility-notice';
import { useAlerts } from './use-alerts';

/** What an office should act on, under the detail's headline. The headline itself covers a missed pickup. */
export function AlertNotices({ delivery, now }: { delivery: Delivery; now: Date }): ReactElement {
  const alerts = useAlerts(delivery, now);
  const { status, pickup, dropoff } = delivery;
  const isBeingPlanned = (status === 'draft' || status === 'requested') && !hasWindowEnded(pickup, now);

  return (
    <>
      {isBeingPlanned && <FeasibilityNotice haul={delivery} timeZone={dropoff.timeZone} now={now} />}
      <ProblemNotices delivery={delivery} />
      {alerts.includes('late') && (
        <Notice
          tone="warning"
          icon={Clock}
          title="Running late"
          text={`Let the site in ${dropoff.city} know.`}
        />
      )}
      {alerts.includes('silent') && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          title="No signal for over 30 minutes"
          text="The phone may be off or out of coverage. Call the driver."
        />
      )}
    </>
  );
}
