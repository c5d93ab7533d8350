import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useSync } from '../../sync/sync-provider';
import { useIsOffline } from '../../sync/use-is-offline';
import { MessageScreen } from '../../ui/screen/message-screen';

/** Replaces the navigator after a rendering error. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { queryClient } = useSync().queryCache;
  const isOffline = useIsOffline();
  useEffect(() => hideSplashScreen(), []);

  function restartNavigator(): void {
    // Cached data can be the cause, but offline it is all that the user has.
    if (!isOffline) queryClient.clear();
    void retry();
  }

  return (
    <MessageScreen
      illustration="error"
      title="Something went wrong"
      text="Fleetbook ran into a problem on this screen. Everything you saved is safe."
      action={{ label: 'Retry', onPress: restartNavigator }}
    />
  );
}
