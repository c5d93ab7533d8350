import type { TruckDetail } from '@fleetbook/domain/fleet/schedule.schemas';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { useClientId } from '../../../sync/use-client-id';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { useCompany } from '../../../sync/use-session';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Row } from '../../../ui/layout';
import { Plate } from '../../../ui/plate';
import { navigateBack } from '../../../ui/screen/back-button';
import { FormScreen } from '../../../ui/screen/form-screen';
import { Text } from '../../../ui/text';
import { useToast } from '../../../ui/toast';
import { formatTruckCapacity } from '../fleet-labels';
import { useCreateSlot } from '../fleet.mutations';
import { useTruck } from '../fleet.queries';
import { useCompanyDate } from '../use-company-date';
import { SlotFields } from './slot-fields';
import { getNewSlotValues } from './slot-values';
import { useSlotForm } from './use-slot-form';

export function NewSlotScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useTruck(id)} title="New slot" subject="this truck">
      {(truck) => <NewSlotForm truck={truck} />}
    </QueryScreen>
  );
}

function NewSlotForm({ truck }: { truck: TruckDetail }): ReactNode {
  const company = useCompany();
  const formatter = useFormatter();
  const toast = useToast();
  const today = useCompanyDate();
  const offlineReason = useOfflineReason('save this slot');
  const { id } = useClientId();
  const createSlot = useCreateSlot();
  // Saving changes `truck.lastSlot`, which must not move the dates while the screen closes.
  const [defaultValues] = useState(() => getNewSlotValues(truck.lastSlot, company, today));

  const form = useSlotForm(truck.id, defaultValues, async (input, intent) => {
    const { published } = await createSlot.mutateAsync({ ...input, id, published: intent === 'primary' });
    toast.showSuccess(published ? 'Slot published' : 'Slot saved, not published');
    navigateBack();
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title="New slot"
        footer={
          <form.SubmitButton label="Publish slot" secondaryLabel="Save only" disabledReason={offlineReason} />
        }
      >
        <Row wrap justify="center">
          <Plate plate={truck.plate} />
          <Text variant="caption" tone="secondary">
            {formatTruckCapacity(truck, formatter)}
          </Text>
        </Row>
        <SlotFields form={form} currency={company.currency} />
      </FormScreen>
    </form.AppForm>
  );
}
