import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useSync } from '../../sync/sync-provider';
import { useIsOffline } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScreenFrame } from '../../ui/screen/screen-frame';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { useSignOut } from './use-sign-out';

/** Shown while the phone has a token but no profile: after a reinstall, or a sign-in that lost its connection. */
export function ConnectingScreen(): ReactNode {
  const refresh = useMutation({ mutationFn: useSync().session.refreshProfile });
  const isOffline = useIsOffline();
  const signOut = useSignOut();

  return (
    <ScreenFrame header={null}>
      <ScrollContent>
        <EmptyState
          illustration={isOffline ? 'offline' : 'truck'}
          title={isOffline ? 'No connection' : 'Opening your account'}
          text={
            isOffline
              ? 'You are signed in. Your account opens as soon as you are back online.'
              : 'This usually takes a moment.'
          }
          action={{ label: 'Retry', isLoading: refresh.isPending, onPress: refresh.mutate }}
        />
        <Button variant="text" label="Sign out" onPress={() => void signOut()} />
      </ScrollContent>
    </ScreenFrame>
  );
}
