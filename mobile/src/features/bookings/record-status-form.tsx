import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { DRIVER_STATUSES, type DriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import type { StatusChangeInput } from '@fleetbook/domain/tracking/tracking.schemas';
import { getStatusTime } from '@fleetbook/domain/tracking/trip-history';
import { type ReactElement, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { describeError } from '../../sync/describe-error';
import { useClientId } from '../../sync/use-client-id';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Card } from '../../ui/card';
import { useAppForm } from '../../ui/form/use-app-form';
import { useFormatter } from '../../ui/format/use-formatter';
import { toCalendarDate, toTimestamp, toWallClock } from '../../ui/format/wall-clock';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressSteps } from '../../ui/progress-steps';
import { navigateBack } from '../../ui/screen/back-button';
import { FormScreen } from '../../ui/screen/form-screen';
import { Heading, Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useDeliveryMutation } from '../deliveries/deliveries.queries';
import { formatAddress } from '../deliveries/delivery-labels';
import { sendStatusChange } from '../tracking/tracking.api';
import { TRIP_STEPS } from './booking-labels';
import { createOfficeEntrySchema } from './office-entry-schema';

const STEP_LABELS = DRIVER_STATUSES.map((status) => TRIP_STEPS[status].label);

interface RecordStatusFormProps {
  title: string;
  delivery: Delivery;
  status: DriverStatus;
}

export function RecordStatusForm({ title, delivery, status }: RecordStatusFormProps): ReactElement {
  const { clock } = useDependencies();
  const formatter = useFormatter();
  const toast = useToast();
  const { id } = useClientId();
  const offlineReason = useOfflineReason('record a status');
  const mutation = useDeliveryMutation((client, change: StatusChangeInput) =>
    sendStatusChange(client, delivery.id, change),
  );

  const { label, stopKind } = TRIP_STEPS[status];
  const { timeZone } = delivery[stopKind];
  const stepIndex = DRIVER_STATUSES.indexOf(status);
  const previousStatus = DRIVER_STATUSES[stepIndex - 1];
  const previousAt = previousStatus && getStatusTime(delivery.timeline, previousStatus);
  const [defaultValues] = useState({
    at: toWallClock(clock.now(), timeZone),
    proof: { recipient: '', note: '' },
  });

  const form = useAppForm({
    defaultValues,
    schema: createOfficeEntrySchema(clock, previousAt),
    toInput: ({ at, proof }) => ({
      at: toTimestamp(at, timeZone),
      proof: status === 'delivered' ? proof : undefined,
    }),
    describeError,
    onSubmit: async (entry) => {
      await mutation.mutateAsync({ ...entry, id, status, sentAt: clock.now().toISOString() });
      toast.showSuccess(`“${label}” recorded`);
      navigateBack();
    },
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title={title}
        footer={<form.SubmitButton label={`Record “${label}”`} disabledReason={offlineReason} />}
      >
        <Card>
          <Column gap="none">
            <Heading>{label}</Heading>
            <Text variant="caption" tone="secondary">
              {`${delivery.reference} · ${formatAddress(delivery[stopKind])}`}
            </Text>
          </Column>
          <ProgressSteps steps={STEP_LABELS} completedCount={stepIndex + 1} />
          <form.AppField name="at">
            {(field) => (
              <field.DateTimeField
                label="When it happened"
                timeZone={timeZone}
                maximumDate={toCalendarDate(clock.now(), timeZone)}
              />
            )}
          </form.AppField>
          {previousStatus && previousAt && (
            <Text variant="caption" tone="secondary">
              {`${TRIP_STEPS[previousStatus].label}: ${formatter.formatDayTime(previousAt, timeZone)}`}
            </Text>
          )}
        </Card>
        {status === 'delivered' && (
          <Card>
            <form.AppField name="proof.recipient">
              {(field) => <field.TextField label="Received by" autoCapitalize="words" />}
            </form.AppField>
            <form.AppField name="proof.note">
              {(field) => (
                <field.TextField label="Note" placeholder="Confirmed by phone, no damage" multiline />
              )}
            </form.AppField>
          </Card>
        )}
        <Notice
          tone="info"
          text={`The timeline will show that you recorded this for ${delivery.booking?.driver?.name ?? 'the driver'}.`}
        />
      </FormScreen>
    </form.AppForm>
  );
}
