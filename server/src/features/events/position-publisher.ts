import { setTimeout as sleep } from 'node:timers/promises';

import type { Position } from '@fleetbook/domain/tracking/tracking.schemas';

import type { ServerContext } from '../../context';
import type { DeliveryRow } from '../deliveries/deliveries.queries';
import { type PositionUpdate, publishPositions } from './publish';

const COALESCING_WINDOW_MS = 25;

export interface PositionPublisher {
  /** Call it after the position has been committed. */
  publishPosition: (
    delivery: Pick<DeliveryRow, 'id' | 'shipperId' | 'carrierId' | 'driverId'>,
    position: Position,
  ) => void;
  /** Resolves when every position given so far has been sent. */
  flush: () => Promise<void>;
}

/** Sends each delivery's newest position once per window, because a NOTIFY in every transaction serializes commits. */
export function createPositionPublisher({ database, logger }: ServerContext): PositionPublisher {
  const pendingUpdates = new Map<string, PositionUpdate>();
  let lastSend = Promise.resolve();

  async function sendPendingUpdates(): Promise<void> {
    await sleep(COALESCING_WINDOW_MS);
    const updates = [...pendingUpdates.values()];
    pendingUpdates.clear();
    try {
      await publishPositions(database, updates);
    } catch (error) {
      logger.warn({ err: error }, `Cannot publish ${updates.length} positions`);
    }
  }

  return {
    publishPosition({ id, shipperId, carrierId, driverId }, { lat, lng, speedKph, heading, at }) {
      // One send at a time keeps a delivery's positions in order.
      if (pendingUpdates.size === 0) lastSend = lastSend.then(sendPendingUpdates);
      pendingUpdates.set(id, {
        position: { deliveryId: id, lat, lng, speedKph, heading, at },
        audience: {
          companyIds: carrierId === null ? [shipperId] : [shipperId, carrierId],
          driverIds: driverId === null ? [] : [driverId],
        },
      });
    },
    flush: () => lastSend,
  };
}
