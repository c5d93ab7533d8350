import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';

import { useConfirmedWrite } from '../../sync/use-confirmed-write';
import { useToast } from '../../ui/toast';
import { useDeleteDelivery } from './deliveries.queries';
import { formatRoute } from './delivery-labels';

/** `deleteDraft` asks first, and returns to the list afterwards. */
export function useDeleteDraft(delivery: Delivery): {
  deleteDraft: () => Promise<void>;
  isDeleting: boolean;
} {
  const toast = useToast();
  const deletion = useDeleteDelivery();

  const question = {
    title: `Delete ${delivery.reference}?`,
    message: `The draft ${formatRoute(delivery)} cannot be restored.`,
    confirmLabel: 'Delete draft',
    isDestructive: true,
  };
  const confirmDeletion = useConfirmedWrite(deletion, question, () => {
    toast.showSuccess(`Draft ${delivery.reference} deleted`);
    router.dismissTo('/deliveries');
  });

  return {
    deleteDraft: () => confirmDeletion(delivery.id),
    isDeleting: deletion.isPending || deletion.isSuccess,
  };
}
