import { isInOrder } from '@fleetbook/domain/deliveries/stops.schemas';
import { calculateRoadDistanceKm } from '@fleetbook/domain/places/distance';
import { useStore } from '@tanstack/react-form';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';

import type { AppForm } from '../../../ui/form/use-app-form';
import { useNow } from '../../../ui/format/use-now';
import { toTimestamp, toWallClock } from '../../../ui/format/wall-clock';
import { FeasibilityNotice } from '../../alerts/feasibility-notice';
import type { DeliveryValues } from './delivery-values';
import { suggestWindowEnd } from './suggested-windows';

/** Renders nothing until both places are chosen, or while the times have an error of their own. */
export function ScheduleWarning({ form }: { form: AppForm<DeliveryValues> }): ReactElement | null {
  const now = useNow(millisecondsInMinute);
  const { pickup, dropoff, truckType } = useStore(form.store, (state) => state.values);
  if (pickup.place === null || dropoff.place === null || dropoff.windowEnd <= dropoff.windowStart)
    return null;

  const { timeZone } = dropoff.place;
  const windowStart = toTimestamp(pickup.windowStart, pickup.place.timeZone);
  const windowEnd = toTimestamp(dropoff.windowEnd, timeZone);
  if (windowStart === undefined || windowEnd === undefined || !isInOrder(windowStart, windowEnd)) return null;

  function moveWindow(earliestArrival: string): void {
    const wallClock = toWallClock(earliestArrival, timeZone);
    form.setFieldValue('dropoff.windowEnd', suggestWindowEnd(wallClock));
    form.setFieldValue('dropoff.windowStart', wallClock);
  }

  const haul = {
    truckType,
    distanceKm: calculateRoadDistanceKm(pickup.place, dropoff.place),
    pickup: { country: pickup.place.country, windowStart },
    dropoff: { country: dropoff.place.country, windowEnd },
  };
  return <FeasibilityNotice haul={haul} timeZone={timeZone} now={now} onMoveWindow={moveWindow} />;
}
