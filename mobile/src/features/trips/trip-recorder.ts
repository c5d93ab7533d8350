import type { DriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import type { ProblemDetails } from '@fleetbook/domain/problems/problems.schemas';
import type { ProofInput } from '@fleetbook/domain/tracking/tracking.schemas';

import type { AppDependencies } from '../../ports/dependencies';
import { registerBackgroundFlush } from '../../sync/outbox/background-flush';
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
  /** Resolves once the report is durable. It sends nothing. */
  recordProblem: (ownerId: string, job: JobIdentity, details: ProblemDetails) => Promise<void>;
}

/** Call once while the entry module loads: it defines the background tasks, which run with no screen mounted. */
export function createTripRecorder(dependencies: AppDependencies): TripRecorder {
  const { backgroundTask, clock, idGenerator, location } = dependencies;
  const outbox = createOutbox(dependencies, (deliveryId) => tracker.endTrip(deliveryId));
  const tracker: TripTracker = createTripTracker(dependencies, outbox.append);

  registerBackgroundFlush(dependencies, outbox);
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
      const photos = (proof?.photoIds ?? []).map((photoId) => createPhotoEntry(job, photoId));

      outbox.store.setState({ heldStatus: status === 'delivered' ? null : entry });
      await outbox.append(ownerId, [entry, ...photos]);
      await (status === 'delivered' ? tracker.endTrip(job.deliveryId) : tracker.startTrip(ownerId, job));
      await backgroundTask.schedule();
    },
    async undoHeldStatus(ownerId) {
      const { heldStatus } = outbox.store.getState();
      if (heldStatus === null) return;

      // Without its arrival there was no trip, so the pings recorded since then are deleted too.
      const isTripStart = heldStatus.status === 'atPickup';
      if (isTripStart) await tracker.endTrip(heldStatus.deliveryId);
      await outbox.discard(ownerId, heldStatus.deliveryId, ({ entry }) => {
        if (entry.kind === 'problem' || entry.kind === 'photo') return false;
        return isTripStart || (entry.kind === 'status' && entry.id === heldStatus.id);
      });
      outbox.store.setState({ heldStatus: null });
    },
    recordProblem(ownerId, job, details) {
      const at = clock.now().toISOString();
      const entry: OutboxEntry = { ...job, ...details, kind: 'problem', id: idGenerator.generateId(), at };
      const photos = details.photoId === undefined ? [] : [createPhotoEntry(job, details.photoId)];
      return outbox.append(ownerId, [entry, ...photos]);
    },
  };
}

function createPhotoEntry(job: JobIdentity, photoId: string): OutboxEntry {
  return { ...job, kind: 'photo', photoId };
}
