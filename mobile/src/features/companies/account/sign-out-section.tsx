import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { ErrorNotice } from '../../../sync/components/error-notice';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Spinner } from '../../../ui/spinner';
import { useSignOut } from '../../auth/use-sign-out';
import { useUnsentUpdatesWarning } from '../../trips/unsent-updates';
import { useSignOutEverywhere } from '../account.queries';

export function SignOutSection(): ReactNode {
  const { dialogs } = useDependencies();
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  const offlineReason = useOfflineReason('do this');
  const unsentUpdatesWarning = useUnsentUpdatesWarning();

  async function confirmSignOut(title: string, consequence: string, onConfirm: () => unknown): Promise<void> {
    const message = unsentUpdatesWarning ?? consequence;
    if (await dialogs.confirm({ title, message, confirmLabel: 'Sign out', isDestructive: true })) onConfirm();
  }

  return (
    <>
      <Section title="Sign-in">
        <ListRow
          icon={LogOut}
          title="Sign out"
          hasChevron={false}
          onPress={() =>
            void confirmSignOut('Sign out?', 'You can sign in again with a code by email.', signOut)
          }
        />
        <ListRow
          icon={MonitorSmartphone}
          title="Sign out on all devices"
          subtitle={offlineReason}
          hasChevron={false}
          trailing={signOutEverywhere.isPending && <Spinner label="Signing out" />}
          isDisabled={offlineReason !== undefined || signOutEverywhere.isPending}
          onPress={() =>
            void confirmSignOut(
              'Sign out on all devices?',
              'Every phone loses access at once, including this one.',
              signOutEverywhere.mutate,
            )
          }
        />
      </Section>
      <ErrorNotice error={signOutEverywhere.error} />
    </>
  );
}
