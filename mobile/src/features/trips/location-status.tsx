import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { useFormatter } from '../../ui/format/use-formatter';
import { useNow } from '../../ui/format/use-now';
import { Notice } from '../../ui/notice';
import { FloatingPill } from '../../ui/pill';
import { useLocationPermission } from './use-location-permission';
import { useTrackerState, useTripRecorder } from './use-trip-recorder';

const NO_FIX_TIMEOUT_MS = 2 * 60_000;
const CHECK_INTERVAL_MS = 5000;

interface LocationProblem {
  title: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Why the current trip's location is not reaching the customer, or null. */
function useLocationProblem(): LocationProblem | null {
  const { links } = useDependencies();
  const { outbox, tracker } = useTripRecorder();
  const { trip, access } = useTrackerState();
  const requestPermission = useLocationPermission();
  const formatter = useFormatter();
  const now = useNow(CHECK_INTERVAL_MS);
  if (!trip?.sharing || access === null) return null;

  async function startSharing(): Promise<void> {
    await requestPermission();
    await tracker.resumeTrip();
    await outbox.flushIfDue();
  }

  const title = 'Location not shared';
  const consequence = 'The customer cannot see the truck. Your status updates still work.';
  const openSettings = { label: 'Open Settings', onPress: () => void links.openSettings() };

  if (access.foreground === 'denied') {
    return {
      title,
      text: `Fleetbook is not allowed to use your location. ${consequence}`,
      action: openSettings,
    };
  }
  if (!access.areServicesEnabled) {
    return { title, text: `Location is turned off on this phone. ${consequence}`, action: openSettings };
  }
  if (trip.sharing.state === 'off') {
    return {
      title,
      text: consequence,
      action: { label: 'Share location', onPress: () => void startSharing() },
    };
  }
  if (!access.isPrecise) {
    const text = 'Turn on precise location, so that the customer sees when you arrive.';
    return { title: 'Approximate location', text, action: openSettings };
  }

  const lastFixMs = Math.max(
    Date.parse(trip.sharing.since),
    Date.parse(trip.lastKeptFix?.at ?? trip.startedAt),
  );
  if (now.getTime() - lastFixMs < NO_FIX_TIMEOUT_MS) return null;
  return {
    title: 'No GPS signal',
    text: `This phone has had no position since ${formatter.formatShortDayTime(new Date(lastFixMs))}. Put it near the windscreen and turn off battery saving.`,
  };
}

export function LocationPill(): ReactNode {
  const problem = useLocationProblem();
  return <FloatingPill label={problem?.title ?? 'Sharing location'} tone={problem ? 'warning' : 'success'} />;
}

export function LocationNotice(): ReactNode {
  const problem = useLocationProblem();
  return problem && <Notice tone="warning" icon={MapPinOff} {...problem} />;
}
