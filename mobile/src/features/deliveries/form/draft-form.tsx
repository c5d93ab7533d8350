import { type DeliveryInput, deliveryInputSchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { ReactElement, ReactNode } from 'react';

import { describeError } from '../../../sync/describe-error';
import { useOfflineReason } from '../../../sync/use-is-offline';
import type { SubmitIntent } from '../../../ui/form/form-context';
import { useAppForm } from '../../../ui/form/use-app-form';
import { FormScreen } from '../../../ui/screen/form-screen';
import { CargoCard } from './cargo-card';
import { type DeliveryValues, FIELD_NAME_BY_PATH, toDeliveryInput } from './delivery-values';
import { createWindowFollower } from './follow-windows';
import { ScheduleWarning } from './schedule-warning';
import { StopCard } from './stop-card';

interface DraftFormProps {
  title: string;
  defaultValues: DeliveryValues;
  isNew?: boolean;
  /** The intent `primary` is Find capacity, and `secondary` is Save draft. */
  onSubmit: (input: DeliveryInput, intent: SubmitIntent) => Promise<void>;
  /** A button at the end of the header. */
  action?: ReactNode;
  hasDiscardWarning?: boolean;
}

export function DraftForm({
  title,
  defaultValues,
  isNew = false,
  onSubmit,
  action,
  hasDiscardWarning = true,
}: DraftFormProps): ReactElement {
  const offlineReason = useOfflineReason('save this delivery');
  const form = useAppForm({
    defaultValues,
    schema: deliveryInputSchema,
    toInput: toDeliveryInput,
    fieldNameByPath: FIELD_NAME_BY_PATH,
    describeError,
    onSubmit,
  });
  const follower = createWindowFollower(form, isNew);

  return (
    <form.AppForm>
      {hasDiscardWarning && <form.DiscardWarning />}
      <FormScreen
        title={title}
        action={action}
        footer={
          <form.SubmitButton
            label="Find capacity"
            secondaryLabel="Save draft"
            disabledReason={offlineReason}
          />
        }
      >
        <StopCard form={form} kind="pickup" follower={follower} />
        <StopCard form={form} kind="dropoff" follower={follower} />
        <ScheduleWarning form={form} />
        <CargoCard form={form} />
      </FormScreen>
    </form.AppForm>
  );
}
