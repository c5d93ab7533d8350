import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { ListRow } from '../../ui/list-row';
import { useTrackerState, useTripRecorder } from './use-trip-recorder';

/** Offers the optional background permission, which lets the system restart tracking after it has closed the app. */
export function BackgroundPermissionRow(): ReactNode {
  const { dialogs, location } = useDependencies();
  const { tracker } = useTripRecorder();
  const { access } = useTrackerState();
  if (access?.foreground !== 'granted' || access.background !== 'undetermined') return null;

  async function requestPermission(): Promise<void> {
    const hasAgreed = await dialogs.confirm({
      title: 'Allow location all the time',
      message:
        'On a long drive your phone may close Fleetbook. With this setting it can start sharing your location again by itself. Nothing is shared between trips.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (!hasAgreed) return;
    await location.requestBackgroundPermission();
    await tracker.resumeTrip();
  }

  return (
    <ListRow
      icon={LocateFixed}
      title="Keep sharing on long drives"
      subtitle="Allow location all the time"
      hasChevron
      onPress={() => void requestPermission()}
    />
  );
}
