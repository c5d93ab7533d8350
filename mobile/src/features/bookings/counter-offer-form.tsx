import type { AssignmentOptions } from '@fleetbook/domain/bookings/bookings.schemas';
import { type CounterOfferInput, counterOfferInputSchema } from '@fleetbook/domain/bookings/counter-offer';
import { getFractionDigitCount } from '@fleetbook/domain/common/money';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { describeError } from '../../sync/describe-error';
import { useApiMutation } from '../../sync/use-api-mutation';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Card } from '../../ui/card';
import { useAppForm } from '../../ui/form/use-app-form';
import { useFormatter } from '../../ui/format/use-formatter';
import { KeyValueRow } from '../../ui/key-value-row';
import { navigateBack } from '../../ui/screen/back-button';
import { FormScreen } from '../../ui/screen/form-screen';
import { useToast } from '../../ui/toast';
import { DeliveryRoute } from '../deliveries/delivery-route';
import { DriverOptions } from './assignment/driver-options';
import { formatPriceBasis, type Quote } from './booking-labels';
import { createCounterOffer } from './counter-offer.api';

export const COUNTER_OFFER_TITLE = 'Offer another price';

interface CounterOfferFormProps {
  delivery: Delivery;
  bookingId: string;
  quote: Quote;
  drivers: AssignmentOptions['drivers'];
}

export function CounterOfferForm({
  delivery,
  bookingId,
  quote,
  drivers,
}: CounterOfferFormProps): ReactElement {
  const formatter = useFormatter();
  const toast = useToast();
  const offlineReason = useOfflineReason('send an offer');
  const mutation = useApiMutation(
    (client, input: CounterOfferInput) => createCounterOffer(client, bookingId, input),
    {
      invalidates: ['deliveries'],
    },
  );
  const form = useAppForm({
    defaultValues: { price: '', note: '', driverId: (drivers.length === 1 && drivers[0]?.id) || '' },
    schema: counterOfferInputSchema,
    describeError,
    onSubmit: async (input) => {
      await mutation.mutateAsync(input);
      toast.showSuccess(`Offer sent to ${delivery.shipperName}`);
      navigateBack();
    },
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen
        title={COUNTER_OFFER_TITLE}
        footer={<form.SubmitButton label="Send offer" disabledReason={offlineReason} />}
      >
        <Card>
          <DeliveryRoute delivery={delivery} />
          <KeyValueRow
            variant="item"
            label="Requested price"
            detail={formatPriceBasis(delivery.distanceKm, quote, formatter)}
            value={formatter.formatMoney(quote.price, quote.currency)}
          />
        </Card>
        <Card>
          <form.AppField name="price">
            {(field) => (
              <field.NumberField
                label="Your price"
                hint="You can make one offer. The truck stays open to others until it is accepted."
                kind="decimal"
                minimumFractionDigits={getFractionDigitCount(quote.currency)}
                suffix={quote.currency}
              />
            )}
          </form.AppField>
          <form.AppField name="note">
            {(field) => (
              <field.TextField
                label="Note for the shipper (optional)"
                placeholder="Tolls, a ferry, a night drive"
                multiline
              />
            )}
          </form.AppField>
        </Card>
        <Card>
          <form.AppField name="driverId">
            {(field) => (
              <field.CustomField label="Driver">
                <DriverOptions
                  drivers={drivers}
                  currentId={undefined}
                  selectedId={field.state.value}
                  onSelect={field.handleChange}
                  onAddDriver={() => router.push('/drivers/new')}
                />
              </field.CustomField>
            )}
          </form.AppField>
        </Card>
      </FormScreen>
    </form.AppForm>
  );
}
