import { UNIT_SYMBOLS } from '@fleetbook/domain/invoices/invoice-labels';
import { calculateLineAmount } from '@fleetbook/domain/invoices/invoice-totals';
import type { Invoice, InvoiceLine } from '@fleetbook/domain/invoices/invoices.schemas';
import type { ReactElement } from 'react';

import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { KeyValueRow } from '../../../ui/key-value-row';
import { Divider } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { InvoiceSums } from '../invoice-sums';

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactElement {
  const { formatMoney, formatNumber } = useFormatter();
  const { lines, currency, taxNote } = invoice;

  function describePrice({ qty, unit, unitPrice }: InvoiceLine): string {
    const quantity = unit ? `${formatNumber(qty)} ${UNIT_SYMBOLS[unit]}` : formatNumber(qty);
    return `${quantity} × ${formatMoney(unitPrice, currency)}`;
  }

  return (
    <Card>
      {lines.map((line, index) => (
        <KeyValueRow
          key={index}
          variant="item"
          label={line.label}
          detail={describePrice(line)}
          value={formatMoney(calculateLineAmount(line, currency), currency)}
        />
      ))}
      <Divider />
      <InvoiceSums invoice={invoice} />
      {taxNote !== null && (
        <Text variant="caption" tone="secondary">
          {taxNote}
        </Text>
      )}
    </Card>
  );
}
