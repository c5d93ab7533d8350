import { type Delivery, deliveryUpdateSchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { ReactElement } from 'react';

import { describeError } from '../../../sync/describe-error';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Card } from '../../../ui/card';
import { useAppForm } from '../../../ui/form/use-app-form';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { StopMarker } from '../../../ui/route-stops';
import { navigateBack } from '../../../ui/screen/back-button';
import { FormScreen } from '../../../ui/screen/form-screen';
import { Heading, Text } from '../../../ui/text';
import { useToast } from '../../../ui/toast';
import { useUpdateDelivery } from '../deliveries.queries';
import { formatAddress, formatStopWindow, STOP_LABELS } from '../delivery-labels';
import { ContactFields } from './contact-fields';
import { toContactInput, toDeliveryValues } from './delivery-values';

/** What can still change once a truck has been requested. */
export function ContactsForm({ delivery }: { delivery: Delivery }): ReactElement {
  const formatter = useFormatter();
  const toast = useToast();
  const offlineReason = useOfflineReason('save these changes');
  const update = useUpdateDelivery(delivery.id);
  const form = useAppForm({
    defaultValues: toDeliveryValues(delivery),
    schema: deliveryUpdateSchema,
    toInput: ({ pickup, dropoff }) => ({ pickup: toContactInput(pickup), dropoff: toContactInput(dropoff) }),
    describeError,
    onSubmit: async (input) => {
      await update.mutateAsync(input);
      toast.showSuccess('Contacts and notes saved');
      navigateBack();
    },
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title={`Edit ${delivery.reference}`}
        footer={<form.SubmitButton label="Save changes" disabledReason={offlineReason} />}
      >
        <Notice
          tone="info"
          text="Places, times and cargo are part of the booking. Contacts and notes can still change."
        />
        {(['pickup', 'dropoff'] as const).map((kind) => (
          <Card key={kind}>
            <Column gap="none">
              <Row>
                <StopMarker kind={kind} />
                <Heading variant="bodyStrong">{formatAddress(delivery[kind])}</Heading>
              </Row>
              <Text variant="caption" tone="secondary">
                {STOP_LABELS[kind]} · {formatStopWindow(delivery[kind], formatter)}
              </Text>
            </Column>
            <ContactFields form={form} kind={kind} />
          </Card>
        ))}
      </FormScreen>
    </form.AppForm>
  );
}
