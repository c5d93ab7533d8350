import type { Slot } from '@fleetbook/domain/fleet/slots.schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { useConfirmedWrite } from '../../../sync/use-confirmed-write';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { useCompany } from '../../../sync/use-session';
import { Button } from '../../../ui/button';
import { navigateBack } from '../../../ui/screen/back-button';
import { FormScreen } from '../../../ui/screen/form-screen';
import { Text } from '../../../ui/text';
import { useToast } from '../../../ui/toast';
import { useDeleteSlot, useUpdateSlot } from '../fleet.mutations';
import { useSlot } from '../fleet.queries';
import { SlotFields } from './slot-fields';
import { getSlotValues } from './slot-values';
import { useSlotForm } from './use-slot-form';

export function EditSlotScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useSlot(id)} title="Edit slot" subject="this slot">
      {(slot) => <EditSlotForm slot={slot} />}
    </QueryScreen>
  );
}

function EditSlotForm({ slot }: { slot: Slot }): ReactNode {
  const toast = useToast();
  const offlineReason = useOfflineReason('change this slot');
  const updateSlot = useUpdateSlot(slot.id);
  const deleteSlot = useDeleteSlot();
  const isDeleting = deleteSlot.isPending || deleteSlot.isSuccess;

  const form = useSlotForm(slot.truckId, getSlotValues(slot, useCompany()), async (input) => {
    // The form has no `published` field, so the schema's default must not reach the server.
    await updateSlot.mutateAsync({ ...input, published: undefined });
    toast.showSuccess('Slot saved');
    navigateBack();
  });

  const confirmDeletion = useConfirmedWrite(
    deleteSlot,
    {
      title: 'Delete this slot?',
      message: 'Shippers can no longer book it. Requests and jobs that you already have stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    () => {
      toast.showSuccess('Slot deleted');
      navigateBack();
    },
  );

  return (
    <form.AppForm>
      {!isDeleting && <form.DiscardWarning />}
      <FormScreen
        title="Edit slot"
        footer={<form.SubmitButton label="Save slot" disabledReason={offlineReason} />}
      >
        <SlotFields form={form} currency={slot.currency} />
        <Text variant="caption" tone="secondary" align="center">
          Existing requests and jobs keep their price.
        </Text>
        <Button
          label="Delete slot"
          variant="dangerText"
          isLoading={isDeleting}
          isDisabled={offlineReason !== undefined}
          onPress={() => void confirmDeletion(slot.id)}
        />
      </FormScreen>
    </form.AppForm>
  );
}
