import { useDependencies } from '../../ports/dependencies';

/** Returns a function that explains why location is needed and then shows the system prompt, if it is still open. */
export function useLocationPermission(): () => Promise<void> {
  const { dialogs, location } = useDependencies();

  return async () => {
    if ((await location.getAccess()).foreground !== 'undetermined') return;
    const hasAgreed = await dialogs.confirm({
      title: 'Share your location during trips',
      message:
        'Your office and the customer see where the truck is from pickup until you deliver, also while the phone is locked or Fleetbook is not on screen. Nothing is shared between trips.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (hasAgreed) await location.requestForegroundPermission();
  };
}
