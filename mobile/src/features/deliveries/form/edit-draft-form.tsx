import type { Delivery, DeliveryInput } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useIsOffline } from '../../../sync/use-is-offline';
import type { SubmitIntent } from '../../../ui/form/form-context';
import { IconButton } from '../../../ui/icon-button';
import { navigateBack } from '../../../ui/screen/back-button';
import { useToast } from '../../../ui/toast';
import { useUpdateDelivery } from '../deliveries.queries';
import { useDeleteDraft } from '../use-delete-draft';
import { toDeliveryValues } from './delivery-values';
import { DraftForm } from './draft-form';

export function EditDraftForm({ delivery }: { delivery: Delivery }): ReactElement {
  const toast = useToast();
  const isOffline = useIsOffline();
  const update = useUpdateDelivery(delivery.id);
  const { deleteDraft, isDeleting } = useDeleteDraft(delivery);

  async function saveDraft(input: DeliveryInput, intent: SubmitIntent): Promise<void> {
    await update.mutateAsync(input);
    if (intent === 'primary') {
      router.dismissTo(`/deliveries/${delivery.id}/capacity`);
    } else {
      toast.showSuccess(`Draft ${delivery.reference} saved`);
      navigateBack();
    }
  }

  return (
    <DraftForm
      title={`Edit ${delivery.reference}`}
      defaultValues={toDeliveryValues(delivery)}
      onSubmit={saveDraft}
      hasDiscardWarning={!isDeleting}
      action={
        <IconButton
          icon={Trash}
          label="Delete draft"
          isLoading={isDeleting}
          isDisabled={isOffline}
          onPress={() => void deleteDraft()}
        />
      }
    />
  );
}
