import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';

import { useDependencies } from '../../ports/dependencies';
import { describeError } from '../../sync/describe-error';
import { useToast } from '../../ui/toast';
import { useDeleteDelivery } from './deliveries.queries';
import { formatRoute } from './delivery-labels';

/** `deleteDraft` asks first, and returns to the list afterwards. */
export function useDeleteDraft(delivery: Delivery): {
  deleteDraft: () => Promise<void>;
  isDeleting: boolean;
} {
  const { dialogs } = useDependencies();
  const toast = useToast();
  const deletion = useDeleteDelivery();

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${delivery.reference}?`,
      message: `The draft ${formatRoute(delivery)} cannot be restored.`,
      confirmLabel: 'Delete draft',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await deletion.mutateAsync(delivery.id);
      toast.showSuccess(`Draft ${delivery.reference} deleted`);
      router.dismissTo('/deliveries');
    } catch (error) {
      await dialogs.showAlert(describeError(error));
    }
  }

  return { deleteDraft, isDeleting: deletion.isPending || deletion.isSuccess };
}
