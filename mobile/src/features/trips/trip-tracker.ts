import { selectPings } from '@fleetbook/domain/trips/ping-sampling';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '../../ports/dependencies';
import type { LocationAccess, LocationFix } from '../../ports/location';
import type { Outbox } from '../../sync/outbox/outbox';
import { fixSchema, type JobIdentity, jobIdentitySchema } from '../../sync/outbox/outbox-entry';
import { getOwnerId } from '../../sync/outbox/outbox-owner';
import { readProfile } from '../../sync/session-storage';
import { createStoredValue } from '../../sync/stored-value';

const activeTripSchema = z.object({
  ownerId: z.string(),
  job: jobIdentitySchema,
  startedAt: z.string(),
  lastKeptFix: fixSchema.nullable(),
  /** The last state put in the outbox, and when it began. */
  sharing: z.object({ state: z.enum(['on', 'off']), since: z.string() }).nullable(),
});
type ActiveTrip = z.infer<typeof activeTripSchema>;

export interface TrackerState {
  trip: ActiveTrip | null;
  /** Null until it has been checked for a trip. */
  access: LocationAccess | null;
}

export interface TripTracker {
  store: StoreApi<TrackerState>;
  /** Reads the stored trip, which `store` holds only after the first update. */
  readTrip: () => Promise<ActiveTrip | null>;
  /** Starts tracking the job, or continues if it is the stored trip. */
  startTrip: (ownerId: string, job: JobIdentity) => Promise<void>;
  /** Stops tracking. With `deliveryId`, only if that job is the stored trip. */
  endTrip: (deliveryId?: string) => Promise<void>;
  /** Makes the phone's tracking match the stored trip and the current permission. */
  resumeTrip: () => Promise<void>;
  recordFixes: (fixes: LocationFix[]) => Promise<void>;
}

/** The trip is stored, because the location task can start in a new process with no screen mounted. */
export function createTripTracker(dependencies: AppDependencies, append: Outbox['append']): TripTracker {
  const { location, clock, keyValueStorage } = dependencies;
  const storedTrip = createStoredValue(keyValueStorage, 'active-trip', activeTripSchema);
  const store = createStore<TrackerState>(() => ({ trip: null, access: null }));
  let previousUpdate: Promise<unknown> = Promise.resolve();

  /** Updates run one at a time: a late batch of fixes must not write back a trip that has just ended. */
  function updateTrip(update: (trip: ActiveTrip | null) => Promise<ActiveTrip | null>): Promise<void> {
    const result = previousUpdate.then(async () => {
      const trip = await update(await storedTrip.read());
      await storedTrip.write(trip);
      store.setState({ trip });
      if (trip === null) await location.stopTracking();
    });
    previousUpdate = result.catch(() => undefined);
    return result;
  }

  async function startSharing(trip: ActiveTrip): Promise<ActiveTrip> {
    const access = await location.getAccess();
    store.setState({ access });
    // The outcome is read back: Android also rejects a start from the background while tracking runs.
    await location.startTracking().catch(() => undefined);
    const isAvailable = access.foreground === 'granted' && access.areServicesEnabled;
    const state = isAvailable && (await location.isTracking()) ? 'on' : 'off';
    if (state === trip.sharing?.state) return trip;

    await append(trip.ownerId, [{ ...trip.job, kind: 'sharing', state }]);
    return { ...trip, sharing: { state, since: clock.now().toISOString() } };
  }

  return {
    store,
    readTrip: storedTrip.read,
    startTrip: (ownerId, job) =>
      updateTrip((trip) =>
        startSharing(
          trip?.ownerId === ownerId && trip.job.deliveryId === job.deliveryId
            ? trip
            : { ownerId, job, startedAt: clock.now().toISOString(), lastKeptFix: null, sharing: null },
        ),
      ),
    endTrip: (deliveryId) =>
      updateTrip(async (trip) =>
        deliveryId === undefined || deliveryId === trip?.job.deliveryId ? null : trip,
      ),
    resumeTrip: () => updateTrip(async (trip) => trip && startSharing(trip)),
    recordFixes: (fixes) =>
      updateTrip(async (trip) => {
        const member = (await readProfile(keyValueStorage))?.member;
        if (trip === null || !member || getOwnerId(member) !== trip.ownerId) return null;
        // The system's first fix can be a cached one from before the trip.
        const tripFixes = fixes.filter(
          (fix) => trip.lastKeptFix !== null || Date.parse(fix.at) >= Date.parse(trip.startedAt),
        );
        const pings = selectPings(tripFixes, trip.lastKeptFix);
        const lastKeptFix = pings.at(-1);
        if (lastKeptFix === undefined) return trip;

        await append(
          trip.ownerId,
          pings.map((fix) => ({ ...trip.job, kind: 'ping', fix })),
        );
        return { ...trip, lastKeptFix };
      }),
  };
}
