import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import type { Payment } from '@fleetbook/domain/payments/payments.schemas';
import type { ReactElement } from 'react';

import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { KeyValueRow } from '../../../ui/key-value-row';
import { Divider } from '../../../ui/layout';
import { formatPaymentMethod } from '../payment-labels';

export function PaymentSummary({ invoice, payment }: { invoice: Invoice; payment: Payment }): ReactElement {
  const { formatMoney, formatDayTime } = useFormatter();
  return (
    <Card>
      <KeyValueRow label="To" value={invoice.carrier.name} />
      <KeyValueRow label="Invoice" value={invoice.number} />
      <KeyValueRow label="Method" value={formatPaymentMethod(payment)} />
      <KeyValueRow label="Time" value={formatDayTime(payment.at)} />
      <Divider />
      <KeyValueRow variant="total" label="Amount" value={formatMoney(payment.amount, payment.currency)} />
    </Card>
  );
}
