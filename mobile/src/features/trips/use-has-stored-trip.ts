import { useEffect, useState } from 'react';

import { getOwnerId } from '../../sync/outbox/outbox-owner';
import { useSessionState } from '../../sync/use-session';
import { useTripRecorder } from './use-trip-recorder';

/** Whether this phone was tracking a trip of the signed-in member. Undefined until the storage is read. */
export function useHasStoredTrip(): boolean | undefined {
  const { tracker } = useTripRecorder();
  const member = useSessionState((state) => state.profile?.member);
  const [tripOwnerId, setTripOwnerId] = useState<string | null>();

  useEffect(() => {
    tracker.readTrip().then(
      (trip) => setTripOwnerId(trip?.ownerId ?? null),
      () => setTripOwnerId(null),
    );
  }, [tracker]);

  if (!member?.driverId) return false;
  return tripOwnerId === undefined ? undefined : tripOwnerId === getOwnerId(member);
}
