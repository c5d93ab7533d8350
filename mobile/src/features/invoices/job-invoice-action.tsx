import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { getInvoiceTitle } from '@fleetbook/domain/invoices/invoice-labels';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';

import { useCompany } from '../../sync/use-session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useFormatter } from '../../ui/format/use-formatter';
import { Icon } from '../../ui/icon';
import { Column, Row, SplitRow } from '../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { radii, sizes } from '../../ui/tokens';
import { CreateInvoiceButton } from './create-invoice-button';
import { InvoicePill } from './invoice-pill';
import { useBookingInvoice } from './invoices.queries';

/** For a sheet: the job's invoice, or the carrier's way to create it. Renders nothing when neither applies. */
export function JobInvoiceAction({ delivery }: { delivery: Delivery }): ReactElement | null {
  const isCarrier = useCompany().type === 'carrier';
  const { booking, status } = delivery;

  if (booking?.state !== 'accepted') return null;
  if (status === 'delivered') return <DeliveredJobInvoice bookingId={booking.id} isCarrier={isCarrier} />;
  if (!isCarrier) return null;
  return (
    <Button
      label="Create invoice"
      icon={FilePlus}
      variant="secondary"
      onPress={() => undefined}
      disabledReason="You can invoice this job once it is delivered."
    />
  );
}

function DeliveredJobInvoice({
  bookingId,
  isCarrier,
}: {
  bookingId: string;
  isCarrier: boolean;
}): ReactElement | null {
  const formatter = useFormatter();
  const { data: invoice, isLoading } = useBookingInvoice(bookingId);

  if (!invoice) {
    if (!isCarrier) return null;
    return isLoading ? (
      <Skeleton>
        <SkeletonBlock height={sizes.button} radius={radii.button} />
      </Skeleton>
    ) : (
      <CreateInvoiceButton bookingId={bookingId} />
    );
  }

  return (
    <Card variant="muted" onPress={() => router.push(`/invoices/${invoice.id}`)}>
      <Row>
        <SplitRow fill>
          <Column gap="none">
            <Text variant="caption" tone="secondary">
              {getInvoiceTitle(invoice)}
            </Text>
            <Text variant="bodyStrong" tabular>
              {formatter.formatMoney(invoice.total, invoice.currency)}
            </Text>
          </Column>
          <InvoicePill invoice={invoice} />
        </SplitRow>
        <Icon icon={ChevronRight} size={18} tone="secondary" />
      </Row>
    </Card>
  );
}
