import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { getNewerPosition } from '@fleetbook/domain/tracking/signal-state';
import type { Position } from '@fleetbook/domain/tracking/tracking.schemas';
import { useStore } from 'zustand';

import { useSync } from './sync-provider';

/** The newer of the socket's position and `lastPos`. Re-renders the caller only for this delivery. */
export function useLivePosition({ id, lastPos }: Pick<Delivery, 'id' | 'lastPos'>): Position | null {
  const livePosition = useStore(useSync().livePositions, (positions) => positions[id]);
  return getNewerPosition(lastPos, livePosition);
}
