import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { QueryList } from '../../../sync/components/query-list';
import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column, SplitRow } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { formatRoute } from '../../deliveries/delivery-labels';
import { CreateInvoiceButton } from '../create-invoice-button';
import { useUninvoicedJobs } from '../invoices.queries';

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
        <Column gap="none">
          <SplitRow align="flex-start">
            <Text variant="bodyStrong">{delivery.shipperName}</Text>
            {booking?.quote && (
              <Text variant="bodyStrong" tabular>
                {formatter.formatMoney(booking.quote.price, booking.quote.currency)}
              </Text>
            )}
          </SplitRow>
          <Text variant="caption" tone="secondary">
            {`${formatRoute(delivery)} · ${reference}`}
          </Text>
          {proof && (
            <Text variant="caption" tone="secondary">
              {`Delivered ${formatter.formatDayTime(proof.at, delivery.dropoff.timeZone)}`}
            </Text>
          )}
        </Column>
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
