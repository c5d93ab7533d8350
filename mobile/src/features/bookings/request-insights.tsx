import { PAYMENT_SAMPLE_SIZE, type PaymentRecord } from '@fleetbook/domain/bookings/request-insights';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { type Formatter, useFormatter } from '../../ui/format/use-formatter';
import { IconText } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { TemperatureLine } from '../deliveries/temperature-line';

/** The temperature that an open request needs, what it saves the carrier, and how promptly its shipper pays. */
export function RequestInsights({ delivery }: { delivery: Delivery }): ReactNode {
  const formatter = useFormatter();
  if (!delivery.requestInsights) return null;

  const { emptyKmSaved, paymentRecord } = delivery.requestInsights;
  return (
    <Column gap="xs">
      <TemperatureLine delivery={delivery} />
      {emptyKmSaved !== null && (
        <IconText
          icon={CornerDownLeft}
          tone={emptyKmSaved > 0 ? 'success' : 'secondary'}
          text={describeReturnLoad(emptyKmSaved, formatter)}
        />
      )}
      <IconText icon={Wallet} text={describePromptness(paymentRecord, formatter)} />
      {paymentRecord.overdueCount > 0 && (
        <IconText
          icon={TriangleAlert}
          tone="warning"
          text={describeOverdueInvoices(paymentRecord, formatter)}
        />
      )}
    </Column>
  );
}

function describeReturnLoad(emptyKmSaved: number, formatter: Formatter): string {
  return emptyKmSaved === 0
    ? 'Return load · does not lead towards your base'
    : `Return load · saves ${formatter.formatDistance(emptyKmSaved, 0)} of empty driving`;
}

function describePromptness(
  { averageDayCount, onTimeCount, paidCount }: PaymentRecord,
  formatter: Formatter,
): string {
  if (averageDayCount === null) return 'No payment record yet';

  const delay =
    averageDayCount === 0 ? 'the same day' : `in ${formatter.formatCount(averageDayCount, 'day')}`;
  return `Pays ${delay} · ${onTimeCount} of ${paidCount} invoices on time`;
}

function describeOverdueInvoices({ overdueCount }: PaymentRecord, formatter: Formatter): string {
  const invoices =
    overdueCount < PAYMENT_SAMPLE_SIZE
      ? formatter.formatCount(overdueCount, 'invoice')
      : `${overdueCount}+ invoices`;
  return `${invoices} overdue now`;
}
