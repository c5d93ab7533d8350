import type { Invite } from '@fleetbook/domain/companies/companies.schemas';
import type { Driver } from '@fleetbook/domain/fleet/drivers.schemas';
import { type ReactNode, useState } from 'react';

import { ErrorNotice } from '../../../sync/components/error-notice';
import { useClientId } from '../../../sync/use-client-id';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { useCreateInvite, useOpenInvites } from '../../companies/companies.queries';
import { InviteCodeSheet } from '../../companies/members/invite-code-sheet';

export function DriverInviteCard({ driver }: { driver: Driver }): ReactNode {
  const formatter = useFormatter();
  const offlineReason = useOfflineReason('invite this driver');
  const { id, renewId } = useClientId();
  const invites = useOpenInvites(driver.id);
  const createInvite = useCreateInvite();
  const [shownInvite, setShownInvite] = useState<Invite | null>(null);
  const openInvite = invites.data?.[0];

  function inviteDriver(): void {
    createInvite.mutate(
      { id, role: 'driver', driverId: driver.id },
      {
        onSuccess: (invite) => {
          renewId();
          setShownInvite(invite);
        },
      },
    );
  }

  return (
    <Card>
      <Column gap="xs">
        <Heading variant="bodyStrong">
          {openInvite ? 'Waiting for them to join' : 'Get them on the app'}
        </Heading>
        <Text variant="caption" tone="secondary">
          {openInvite
            ? `Their invite code works until ${formatter.formatDayTime(openInvite.expiresAt)}.`
            : 'With the app, a driver sees their jobs and shares the truck’s position. Without it, you record each status yourself.'}
        </Text>
      </Column>
      <ErrorNotice error={createInvite.error} />
      {openInvite ? (
        <Button
          label="Show invite code"
          variant="secondary"
          size="medium"
          onPress={() => setShownInvite(openInvite)}
        />
      ) : (
        <Button
          label="Invite to the app"
          size="medium"
          // A new invite replaces the open one, so wait until it is known whether there is one.
          isLoading={createInvite.isPending || invites.isLoading}
          disabledReason={offlineReason}
          onPress={inviteDriver}
        />
      )}
      {shownInvite && <InviteCodeSheet invite={shownInvite} onClose={() => setShownInvite(null)} />}
    </Card>
  );
}
