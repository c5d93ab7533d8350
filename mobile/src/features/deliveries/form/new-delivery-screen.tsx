import type { DeliveryInput } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { useClientId } from '../../../sync/use-client-id';
import type { SubmitIntent } from '../../../ui/form/form-context';
import { toCalendarDate } from '../../../ui/format/wall-clock';
import { useToast } from '../../../ui/toast';
import { useCreateDelivery } from '../deliveries.queries';
import { createNewValues } from './delivery-values';
import { DraftForm } from './draft-form';

export function NewDeliveryScreen(): ReactElement {
  const { clock, localization } = useDependencies();
  const toast = useToast();
  const { id } = useClientId();
  const creation = useCreateDelivery();
  const [defaultValues] = useState(() => createNewValues(toCalendarDate(clock.now(), localization.timeZone)));

  async function saveDraft(input: DeliveryInput, intent: SubmitIntent): Promise<void> {
    const { reference } = await creation.mutateAsync({ ...input, id });

    if (intent === 'primary') {
      router.replace(`/deliveries/${id}/capacity`);
    } else {
      toast.showSuccess(`Draft ${reference} saved`);
      router.dismissTo('/deliveries?group=draft');
    }
  }

  return <DraftForm title="New delivery" isNew defaultValues={defaultValues} onSubmit={saveDraft} />;
}
