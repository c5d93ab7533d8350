import { screenLinkSchema } from '@fleetbook/domain/notifications/notifications.schemas';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { useApiClient } from '../../sync/sync-provider';
import { useIsOffline } from '../../sync/use-is-offline';
import { useMember } from '../../sync/use-session';
import { listCategories } from './notification-categories';
import { registerPushToken } from './notifications.api';

/** Keeps the server's copy of this phone's push token current, and opens the screen of a tapped push. */
export function PushRegistration(): null {
  const { push, appLifecycle } = useDependencies();
  const client = useApiClient();
  const { role } = useMember();
  const isOffline = useIsOffline();
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (isOffline) return undefined;

    let registeredToken: string | undefined;
    const registerToken = async (token: string): Promise<void> => {
      if (token === registeredToken) return;
      await registerPushToken(client, { token });
      registeredToken = token;
    };
    const registerDevice = async (): Promise<void> => {
      await push.createChannels(listCategories(role));
      // Closing Android's prompt is a return to the app, and the permission can still be undetermined then.
      if ((await push.getPermission()) === 'undetermined' && !hasPromptedRef.current) {
        hasPromptedRef.current = true;
        await push.requestPermission();
      }
      if ((await push.getPermission()) === 'granted') await registerToken(await push.getToken());
    };
    // The lists stay correct without pushes, and the next return to the app tries again.
    const tryRegisterDevice = (): void => void registerDevice().catch(() => undefined);

    tryRegisterDevice();
    const unsubscribes = [
      push.subscribeToTokenChanges((token) => void registerToken(token).catch(() => undefined)),
      appLifecycle.subscribe((isForeground) => isForeground && tryRegisterDevice()),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [push, appLifecycle, client, role, isOffline]);

  useEffect(
    () =>
      push.subscribeToTaps((data) => {
        const link = screenLinkSchema.safeParse(data);
        if (link.success) router.navigate(link.data.path);
      }),
    [push],
  );

  return null;
}
