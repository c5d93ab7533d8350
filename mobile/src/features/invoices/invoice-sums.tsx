import { getTaxName } from '@fleetbook/domain/invoices/invoice-labels';
import { convertToPercent } from '@fleetbook/domain/invoices/invoice-totals';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import type { ReactElement } from 'react';

import { useFormatter } from '../../ui/format/use-formatter';
import { KeyValueRow } from '../../ui/key-value-row';

/** The subtotal, tax and total rows of a card. */
export function InvoiceSums({ invoice }: { invoice: Invoice }): ReactElement {
  const { formatMoney, formatNumber } = useFormatter();
  const { subtotal, tax, total, taxRate, isReverseCharge, currency } = invoice;
  const rate = isReverseCharge ? 'reverse charge' : `${formatNumber(convertToPercent(taxRate))}%`;

  return (
    <>
      <KeyValueRow label="Subtotal" value={formatMoney(subtotal, currency)} />
      <KeyValueRow label={`${getTaxName(invoice)} ${rate}`} value={formatMoney(tax, currency)} />
      <KeyValueRow variant="total" label="Total" value={formatMoney(total, currency)} />
    </>
  );
}
