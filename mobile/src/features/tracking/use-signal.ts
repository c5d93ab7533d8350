import { getSignalState, type SignalState } from '@fleetbook/domain/tracking/signal-state';
import type { Position } from '@fleetbook/domain/tracking/tracking.schemas';
import type { Vehicle } from '@fleetbook/domain/tracking/vehicles.schemas';

import { useLivePosition } from '../../sync/use-live-position';
import { useNow } from '../../ui/format/use-now';

/** How often an age on screen advances, and so how soon a silent marker turns grey. */
export const AGE_REFRESH_INTERVAL_MS = 5000;

interface Signal {
  state: SignalState;
  position: Position | null;
  now: Date;
}

export function useSignal(delivery: Pick<Vehicle, 'id' | 'lastPos' | 'locationSharing'>): Signal {
  const position = useLivePosition(delivery);
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  return { state: getSignalState(delivery, position, now), position, now };
}
