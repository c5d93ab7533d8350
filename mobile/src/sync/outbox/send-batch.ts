import { isInGroup } from '@fleetbook/domain/deliveries/delivery-status';

import { getDelivery } from '../../features/deliveries/deliveries.api';
import { sendProblemReport } from '../../features/problems/problems.api';
import { sendLocationSharing, sendPings, sendStatusChange } from '../../features/tracking/tracking.api';
import type { AppDependencies } from '../../ports/dependencies';
import type { StoredEntry } from '../../ports/outbox-store';
import type { ApiClient } from '../api-client';
import { createAcknowledgements } from './acknowledgements';
import { uploadPhoto } from './upload-photo';

/** The entries of one request. */
export type Batch = readonly [StoredEntry, ...StoredEntry[]];

/** Takes the leading pings of one job, or else the first entry alone. */
export function takeBatch([first, ...rest]: readonly StoredEntry[]): Batch | null {
  if (first === undefined) return null;
  if (first.entry.kind !== 'ping') return [first];

  const endIndex = rest.findIndex(
    ({ entry }) => entry.kind !== 'ping' || entry.deliveryId !== first.entry.deliveryId,
  );
  return [first, ...(endIndex === -1 ? rest : rest.slice(0, endIndex))];
}

/** Resolves once the server has acknowledged the batch. Every request can be repeated without effect. */
export async function sendBatch(
  client: ApiClient,
  { clock, keyValueStorage, photos }: Pick<AppDependencies, 'clock' | 'keyValueStorage' | 'photos'>,
  batch: Batch,
  onTripEnded: (deliveryId: string) => Promise<void>,
): Promise<void> {
  const { entry } = batch[0];
  const sentAt = clock.now().toISOString();

  switch (entry.kind) {
    case 'status': {
      const { id, status, at, proof } = entry;
      const delivery = await sendStatusChange(client, entry.deliveryId, { id, status, at, proof, sentAt });
      return createAcknowledgements(keyValueStorage).add(delivery);
    }
    case 'problem': {
      const { id, type, at, note, photoId } = entry;
      return void (await sendProblemReport(client, entry.deliveryId, {
        id,
        type,
        at,
        note,
        photoId,
        sentAt,
      }));
    }
    case 'ping': {
      const pings = batch.flatMap((stored) => (stored.entry.kind === 'ping' ? [stored.entry.fix] : []));
      const { discardedCount } = await sendPings(client, entry.deliveryId, { sentAt, pings });
      if (discardedCount === 0) return;
      // In the background no socket is open, so discarded pings are the only sign that the office ended the trip.
      const { status } = await getDelivery(client, entry.deliveryId);
      if (!isInGroup(status, 'onTheRoad')) await onTripEnded(entry.deliveryId);
      return;
    }
    case 'sharing':
      return void (await sendLocationSharing(client, entry.deliveryId, { state: entry.state }));
    case 'photo':
      return uploadPhoto(client, photos, entry);
  }
}
