import { estimateArrival } from '@fleetbook/domain/tracking/arrival-estimate';
import type { Vehicle } from '@fleetbook/domain/tracking/vehicles.schemas';
import { millisecondsInMinute } from 'date-fns/constants';

import { useLivePosition } from '../../sync/use-live-position';
import { useFormatter } from '../../ui/format/use-formatter';
import { useNow } from '../../ui/format/use-now';
import type { Remark } from '../deliveries/delivery-summary';

const REFRESH_INTERVAL_MS = 30_000;

interface ArrivalTexts {
  /** "15:20" or "Tue 06:40", in the drop-off's time zone. Undefined without an estimate. */
  time?: string;
  /** "225 km". Undefined without an estimate. */
  remainingDistance?: string;
  /** "On time", "40 min late" or "No estimate yet". */
  punctuality: Remark;
}

/** The live estimate of the arrival at drop-off. Null unless the delivery is at pickup or in transit. */
export function useArrivalEstimate(delivery: Vehicle): ArrivalTexts | null {
  const formatter = useFormatter();
  const lastPos = useLivePosition(delivery);
  const now = useNow(REFRESH_INTERVAL_MS);
  if (delivery.status !== 'atPickup' && delivery.status !== 'inTransit') return null;

  const estimate = estimateArrival({ ...delivery, lastPos }, now);
  if (estimate === null) return { punctuality: { text: 'No estimate yet', tone: 'secondary' } };

  const { at, remainingKm, lateMinutes } = estimate;
  return {
    time: formatter.formatShortDayTime(at, delivery.dropoff.timeZone),
    remainingDistance: formatter.formatDistance(remainingKm, 0),
    punctuality:
      lateMinutes === 0
        ? { text: 'On time', tone: 'success' }
        : { text: `${formatter.formatDuration(lateMinutes * millisecondsInMinute)} late`, tone: 'warning' },
  };
}
