import { type SlotInput, slotInputSchema } from '@fleetbook/domain/fleet/slots.schemas';

import { describeError } from '../../../sync/describe-error';
import type { SubmitIntent } from '../../../ui/form/form-context';
import { type AppForm, useAppForm } from '../../../ui/form/use-app-form';
import type { SlotValues } from './slot-values';

export function useSlotForm(
  truckId: string,
  defaultValues: SlotValues,
  onSubmit: (input: SlotInput, intent: SubmitIntent) => Promise<void>,
): AppForm<SlotValues> {
  return useAppForm({
    defaultValues,
    schema: slotInputSchema,
    toInput: ({ base, ...values }) => ({
      ...values,
      truckId,
      waitingRatePerHour: values.waitingRatePerHour || null,
      baseLat: base?.lat,
      baseLng: base?.lng,
      baseName: base?.name,
    }),
    fieldNameByPath: { baseLat: 'base', baseLng: 'base', baseName: 'base' },
    describeError,
    onSubmit,
  });
}
