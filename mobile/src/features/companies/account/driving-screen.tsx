import type { ReactNode } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { ErrorNotice } from '../../../sync/components/error-notice';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { useMember } from '../../../sync/use-session';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { navigateBack } from '../../../ui/screen/back-button';
import { FormScreen } from '../../../ui/screen/form-screen';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { useLinkDriver, useUnlinkDriver } from '../account.queries';
import { DriverChoiceFields } from '../members/driver-choice-fields';
import { useDriverChoice } from '../members/use-driver-choice';

export function DrivingScreen(): ReactNode {
  return useMember().driverId === null ? <StartDrivingScreen /> : <StopDrivingScreen />;
}

function StartDrivingScreen(): ReactNode {
  const linkDriver = useLinkDriver();
  const offlineReason = useOfflineReason('turn this on');
  const driverChoice = useDriverChoice(useMember().displayName, (driverId) =>
    linkDriver.mutateAsync({ driverId }),
  );
  const { form } = driverChoice;

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title="I drive too"
        footer={<form.SubmitButton label="Turn on driving" disabledReason={offlineReason} />}
      >
        <EmptyState
          isCompact
          illustration="truck"
          title="Take jobs yourself"
          text="You keep your office screens and get a Drive tab with your own trips."
        />
        <DriverChoiceFields
          {...driverChoice}
          label="Which driver are you?"
          newDriverLabel="Add me as a driver"
        />
      </FormScreen>
    </form.AppForm>
  );
}

function StopDrivingScreen(): ReactNode {
  const { dialogs } = useDependencies();
  const unlinkDriver = useUnlinkDriver();
  const offlineReason = useOfflineReason('turn this off');

  async function confirmUnlink(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Turn off driving?',
      message: 'The Drive tab goes away. Your upcoming jobs stay booked and need another driver.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (isConfirmed) unlinkDriver.mutate();
  }

  return (
    <StackScreen
      title="I drive too"
      footer={
        <>
          <ErrorNotice error={unlinkDriver.error} />
          <Button
            label="Turn off driving"
            variant="secondary"
            isLoading={unlinkDriver.isPending}
            disabledReason={offlineReason}
            onPress={() => void confirmUnlink()}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          illustration="truck"
          title="Driving is on"
          text="Choose yourself as the driver when you accept a request. The job appears in your Drive tab."
          action={{ label: 'Done', onPress: navigateBack }}
        />
      </ScrollContent>
    </StackScreen>
  );
}
