import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { QueryList } from '../../../sync/components/query-list';
import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { CreateInvoiceButton } from '../create-invoice-button';
import { useUninvoicedJobs } from '../invoices.queries';
import { JobAmountRow } from './job-amount-row';

export function UninvoicedJobList({ empty }: { empty: ReactNode }): ReactElement {
  return (
    <QueryList
      query={useUninvoicedJobs()}
      subject="your delivered jobs"
      renderItem={(delivery) => <UninvoicedJobCard delivery={delivery} />}
      empty={empty}
    />
  );
}

function UninvoicedJobCard({ delivery }: { delivery: Delivery }): ReactElement {
  const formatter = useFormatter();
  const { booking, proof, reference } = delivery;

  return (
    <Card>
      <Touchable onPress={() => router.push(`/deliveries/${delivery.id}`)}>
        <JobAmountRow
          partyName={delivery.shipperName}
          delivery={delivery}
          amountText={
            booking?.quote ? formatter.formatMoney(booking.quote.price, booking.quote.currency) : undefined
          }
        />
        {proof && (
          <Text variant="caption" tone="secondary">
            {`Delivered ${formatter.formatDayTime(proof.at, delivery.dropoff.timeZone)}`}
          </Text>
        )}
      </Touchable>
      {booking && (
        <CreateInvoiceButton
          bookingId={booking.id}
          variant="secondary"
          size="medium"
          accessibilityLabel={`Create invoice for ${reference}`}
        />
      )}
    </Card>
  );
}
