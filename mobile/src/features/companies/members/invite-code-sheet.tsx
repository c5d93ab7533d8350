import type { Invite } from '@fleetbook/domain/companies/companies.schemas';
import type { ReactNode } from 'react';

import { useConfirmedWrite } from '../../../sync/use-confirmed-write';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/screen/sheet';
import { useToast } from '../../../ui/toast';
import { useRevokeInvite } from '../companies.queries';
import { getInviteTitle, InviteActions, InviteCode } from './invite-code';

interface InviteCodeSheetProps {
  invite: Invite;
  onClose: () => void;
}

/** Shows an open invite with Copy, Share and Revoke. It is open while it is mounted. */
export function InviteCodeSheet({ invite, onClose }: InviteCodeSheetProps): ReactNode {
  const toast = useToast();
  const revokeInvite = useRevokeInvite();
  const offlineReason = useOfflineReason('revoke it');

  const confirmRevocation = useConfirmedWrite(
    revokeInvite,
    {
      title: 'Revoke this invite?',
      message: 'The code stops working at once.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    },
    () => {
      onClose();
      toast.showSuccess('Invite revoked');
    },
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={getInviteTitle(invite)}
      footer={
        <>
          <InviteActions invite={invite} />
          <Button
            label="Revoke invite"
            variant="dangerText"
            size="medium"
            isLoading={revokeInvite.isPending}
            disabledReason={offlineReason}
            onPress={() => void confirmRevocation(invite.id)}
          />
        </>
      }
    >
      <InviteCode invite={invite} variant="muted" />
    </Sheet>
  );
}
