import { PING_RETENTION_MS } from '@fleetbook/domain/tracking/ping-filter';
import { subMilliseconds } from 'date-fns';

import type { ServerContext } from '../../context';
import { archivePresences } from '../waiting/waiting.service';
import { deleteEndedTrips, deleteLocationData } from './trips.queries';

const TRIPS_PER_TRANSACTION = 20;

/** Deletes the pings and the last position of each trip 90 days after it ended. */
export async function sweepExpiredPings({ database, clock }: ServerContext): Promise<void> {
  const endedBy = subMilliseconds(clock.now(), PING_RETENTION_MS);

  let tripCount: number;
  do {
    tripCount = await database.transaction().execute(async (transaction) => {
      const deliveryIds = await deleteEndedTrips(transaction, endedBy, TRIPS_PER_TRANSACTION);
      for (const deliveryId of deliveryIds) await archivePresences(transaction, deliveryId);
      if (deliveryIds.length > 0) await deleteLocationData(transaction, deliveryIds);
      return deliveryIds.length;
    });
  } while (tripCount === TRIPS_PER_TRANSACTION);
}
