import { useEffect, useEffectEvent } from 'react';
import { shallow } from 'zustand/shallow';

import { useDependencies } from '../../ports/dependencies';
import { getOwnerId } from '../../sync/outbox/outbox-owner';
import { useSync } from '../../sync/sync-provider';
import { getJobIdentity } from './job';
import { useCurrentTrip } from './trips.queries';
import { useOwnerId, useTrackerState, useTripRecorder } from './use-trip-recorder';

const ACCESS_CHECK_INTERVAL_MS = 15_000;

/** Keeps location tracking and the screen on exactly while a job is on the road. */
export function useTripTracking(): void {
  const { appLifecycle, keepAwake, location } = useDependencies();
  const { outbox, tracker } = useTripRecorder();
  const { session } = useSync();
  const ownerId = useOwnerId();
  const currentTrip = useCurrentTrip();
  const currentTripId = currentTrip && currentTrip.id;
  const isTracking = useTrackerState().trip !== null;

  const matchCurrentTrip = useEffectEvent(async () => {
    if (currentTrip === undefined) await tracker.resumeTrip();
    else if (currentTrip === null) await tracker.endTrip();
    else await tracker.startTrip(ownerId, getJobIdentity(currentTrip));
    await outbox.flushIfDue();
  });

  useEffect(() => {
    void matchCurrentTrip();
    return appLifecycle.subscribe((isForeground) => isForeground && void matchCurrentTrip());
  }, [appLifecycle, currentTripId]);

  useEffect(() => {
    if (isTracking) return keepAwake.activate();
  }, [keepAwake, isTracking]);

  // The location switch in the quick settings changes access without an app state event.
  useEffect(() => {
    if (!isTracking) return;
    const timer = setInterval(async () => {
      if (!shallow(await location.getAccess(), tracker.store.getState().access)) await matchCurrentTrip();
    }, ACCESS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [location, tracker, isTracking]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity, and the trip must continue then.
      const member = session.store.getState().profile?.member;
      if (!member?.driverId || getOwnerId(member) !== ownerId) void tracker.endTrip();
    },
    [session, tracker, ownerId],
  );
}
