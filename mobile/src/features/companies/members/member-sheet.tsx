import type { ListedMember } from '@fleetbook/domain/companies/companies.schemas';
import { ROLES_BY_COMPANY_TYPE } from '@fleetbook/domain/companies/roles';
import { type ReactNode, useState } from 'react';

import { ErrorNotice } from '../../../sync/components/error-notice';
import { useConfirmedWrite } from '../../../sync/use-confirmed-write';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { useMember } from '../../../sync/use-session';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/screen/sheet';
import { useToast } from '../../../ui/toast';
import { useChangeRole, useRemoveMember } from '../companies.queries';
import { ROLE_LABELS } from '../company-labels';
import { RolePicker } from './role-picker';

function describeRemoval({ role, driverId }: ListedMember): string {
  const sentences = [
    'They lose access at once. Past deliveries and invoices stay.',
    driverId !== null && 'Their upcoming jobs stay booked and need another driver.',
    role !== 'driver' && 'Invite codes that they created stop working.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function MemberSheet({ member, onClose }: { member: ListedMember; onClose: () => void }): ReactNode {
  const toast = useToast();
  const isSelf = useMember().uid === member.uid;
  const changeRole = useChangeRole(member.uid);
  const removeMember = useRemoveMember();
  const offlineReason = useOfflineReason('change members');
  const [role, setRole] = useState(member.role);
  // The Driver role needs a linked Driver record.
  const roles = ROLES_BY_COMPANY_TYPE[member.companyType].filter(
    (option) => option !== 'driver' || member.driverId !== null,
  );

  function closeWithMessage(message: string): void {
    onClose();
    toast.showSuccess(message);
  }

  function saveRole(): void {
    changeRole.mutate(role, { onSuccess: () => closeWithMessage(`Role changed to ${ROLE_LABELS[role]}`) });
  }

  const confirmRemoval = useConfirmedWrite(
    removeMember,
    {
      title: `Remove ${member.displayName}?`,
      message: describeRemoval(member),
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    () => closeWithMessage(`${member.displayName} removed`),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={member.displayName}
      subtitle={member.email}
      footer={
        <>
          <ErrorNotice error={changeRole.error} />
          <Button
            label="Change role"
            isDisabled={role === member.role}
            isLoading={changeRole.isPending}
            disabledReason={offlineReason}
            onPress={saveRole}
          />
          {!isSelf && (
            <Button
              label="Remove from company"
              variant="dangerText"
              size="medium"
              isDisabled={offlineReason !== undefined}
              isLoading={removeMember.isPending}
              onPress={() => void confirmRemoval(member.uid)}
            />
          )}
        </>
      }
    >
      <RolePicker roles={roles} value={role} onChange={setRole} />
      {isSelf && role !== 'admin' && !changeRole.isError && (
        <Notice tone="warning" text="You will no longer manage members. Only another admin can undo this." />
      )}
    </Sheet>
  );
}
