import type { DriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import type { ProofInput } from '@fleetbook/domain/tracking/tracking.schemas';

import type { AppDependencies } from '../../ports/dependencies';
import { createOutbox, type Outbox } from '../../sync/outbox/outbox';
import type { JobIdentity, OutboxEntry, StatusEntry } from '../../sync/outbox/outbox-entry';
import { createTripTracker, type TripTracker } from './trip-tracker';

export interface TripRecorder {
  outbox: Outbox;
  tracker: TripTracker;
  /** Resolves once the status is durable. It stays held, and can be undone, until the next `outbox.flush`. */
  recordStatus: (
    ownerId: string,
    job: JobIdentity,
    status: DriverStatus,
    proof?: ProofInput,
  ) => Promise<void>;
  undoHeldStatus: (ownerId: string) => Promise<void>;
}

/** Call once while the entry module loads: it defines the location task, which runs with no screen mounted. */
export function createTripRecorder(dependencies: AppDependencies): TripRecorder {
  const { clock, idGenerator, location } = dependencies;
  const outbox = createOutbox(dependencies, (deliveryId) => tracker.endTrip(deliveryId));
  const tracker: TripTracker = createTripTracker(dependencies, outbox.append);

  location.registerFixHandler(async (fixes) => {
    await tracker.recordFixes(fixes);
    await outbox.flushIfDue();
  });

  return {
    outbox,
    tracker,
    async recordStatus(ownerId, job, status, proof) {
      const at = clock.now().toISOString();
      const entry: StatusEntry = { ...job, kind: 'status', id: idGenerator.generateId(), status, at, proof };
      const photos = (proof?.photoIds ?? []).map((photoId): OutboxEntry => ({
        ...job,
        kind: 'photo',
        photoId,
      }));

      outbox.store.setState({ heldStatus: status === 'delivered' ? null : entry });
      await outbox.append(ownerId, [entry, ...photos]);
      await (status === 'delivered' ? tracker.endTrip(job.deliveryId) : tracker.startTrip(ownerId, job));
    },
    async undoHeldStatus(ownerId) {
      const { heldStatus } = outbox.store.getState();
      if (heldStatus === null) return;

      // Without its arrival there was no trip, so the pings recorded since then are deleted too.
      const isTripStart = heldStatus.status === 'atPickup';
      if (isTripStart) await tracker.endTrip(heldStatus.deliveryId);
      await outbox.discard(
        ownerId,
        heldStatus.deliveryId,
        ({ entry }) => isTripStart || (entry.kind === 'status' && entry.id === heldStatus.id),
      );
      outbox.store.setState({ heldStatus: null });
    },
  };
}
