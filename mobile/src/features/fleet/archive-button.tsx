import type { ReactNode } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { describeError } from '../../sync/describe-error';
import { hasErrorCode } from '../../sync/error-checks';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/toast';

interface ArchiveButtonProps {
  record: 'truck' | 'driver';
  /** The plate or the driver's name. */
  name: string;
  update: { mutateAsync: (update: { archived: boolean }) => Promise<unknown>; isPending: boolean };
}

export function ArchiveButton({
  record,
  name,
  update,
  consequences,
}: ArchiveButtonProps & { consequences: string }): ReactNode {
  const { dialogs } = useDependencies();
  const setArchived = useSetArchived({ record, name, update });

  async function confirmArchiving(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Archive ${name}?`,
      message: `${consequences} Past jobs and invoices stay, and you can restore the ${record} later.`,
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (isConfirmed) await setArchived(true);
  }

  return (
    <Button
      label={`Archive ${record}`}
      variant="dangerText"
      isLoading={update.isPending}
      disabledReason={useOfflineReason(`archive this ${record}`)}
      onPress={() => void confirmArchiving()}
    />
  );
}

export function RestoreButton({ record, name, update }: ArchiveButtonProps): ReactNode {
  const setArchived = useSetArchived({ record, name, update });
  return (
    <Button
      label={`Restore ${record}`}
      isLoading={update.isPending}
      disabledReason={useOfflineReason(`restore this ${record}`)}
      onPress={() => void setArchived(false)}
    />
  );
}

function useSetArchived({ record, name, update }: ArchiveButtonProps): (archived: boolean) => Promise<void> {
  const { dialogs } = useDependencies();
  const toast = useToast();

  return async (archived) => {
    try {
      await update.mutateAsync({ archived });
      toast.showSuccess(`${name} ${archived ? 'archived' : 'restored'}`);
    } catch (error) {
      await dialogs.showAlert(
        hasErrorCode(error, 'has-unfinished-job')
          ? {
              title: `${name} still has a job`,
              message: `Archive the ${record} once ${error.details?.reference ?? 'the job'} is delivered, or give that job to another ${record} in Jobs.`,
            }
          : describeError(error),
      );
    }
  };
}
