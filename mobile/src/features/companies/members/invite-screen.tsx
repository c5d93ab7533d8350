import type { Invite, Role } from '@fleetbook/domain/companies/companies.schemas';
import { ROLES_BY_COMPANY_TYPE } from '@fleetbook/domain/companies/roles';
import { type ReactNode, useState } from 'react';

import { ErrorNotice } from '../../../sync/components/error-notice';
import { useClientId } from '../../../sync/use-client-id';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { useMember } from '../../../sync/use-session';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Illustration } from '../../../ui/illustrations/illustration';
import { Column } from '../../../ui/layout';
import { FormScreen } from '../../../ui/screen/form-screen';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { Heading, Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { useCreateInvite } from '../companies.queries';
import { DriverChoiceFields } from './driver-choice-fields';
import { getInviteTitle, InviteActions, InviteCode } from './invite-code';
import { RolePicker } from './role-picker';
import { useDriverChoice } from './use-driver-choice';

export function InviteScreen(): ReactNode {
  const { companyType } = useMember();
  const { id } = useClientId();
  const createInvite = useCreateInvite();
  const offlineReason = useOfflineReason('create a code');
  const [role, setRole] = useState<Role>(companyType === 'shipper' ? 'dispatcher' : 'driver');
  const driverChoice = useDriverChoice('', (driverId) =>
    createInvite.mutateAsync({ id, role: 'driver', driverId }),
  );
  const { form } = driverChoice;

  if (createInvite.data) return <CreatedInviteScreen invite={createInvite.data} />;

  const buttonProps = { label: 'Create invite code', disabledReason: offlineReason };
  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title="Invite a member"
        footer={
          role === 'driver' ? (
            <form.SubmitButton {...buttonProps} />
          ) : (
            <>
              <ErrorNotice error={createInvite.error} />
              <Button
                {...buttonProps}
                isLoading={createInvite.isPending}
                onPress={() => createInvite.mutate({ id, role })}
              />
            </>
          )
        }
      >
        <Card style={{ gap: spacing.xs }}>
          <Text variant="label" tone="secondary">
            What will they do?
          </Text>
          <RolePicker roles={ROLES_BY_COMPANY_TYPE[companyType]} value={role} onChange={setRole} />
        </Card>
        {role === 'driver' && (
          <DriverChoiceFields {...driverChoice} label="Which driver?" newDriverLabel="A new driver" />
        )}
      </FormScreen>
    </form.AppForm>
  );
}

function CreatedInviteScreen({ invite }: { invite: Invite }): ReactNode {
  return (
    <StackScreen title="Invite created" footer={<InviteActions invite={invite} />}>
      <ScrollContent>
        <Column align="center" style={{ paddingVertical: spacing.md }}>
          <Illustration name="people" width={180} />
          <Heading align="center">{getInviteTitle(invite)}</Heading>
        </Column>
        <InviteCode invite={invite} variant="surface" />
      </ScrollContent>
    </StackScreen>
  );
}
