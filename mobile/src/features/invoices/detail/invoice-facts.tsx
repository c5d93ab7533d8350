import type { Invoice, InvoiceParty } from '@fleetbook/domain/invoices/invoices.schemas';
import type { ReactElement } from 'react';

import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { KeyValueRow } from '../../../ui/key-value-row';
import { Column, Divider } from '../../../ui/layout';
import { SectionTitle } from '../../../ui/section';
import { Text } from '../../../ui/text';

export function InvoiceFacts({ invoice }: { invoice: Invoice }): ReactElement {
  const { formatCalendarDate } = useFormatter();
  const { issueDate, dueDate, delivery } = invoice;

  return (
    <Column gap="sm">
      <SectionTitle title="Details" />
      <Card>
        {issueDate !== null && <KeyValueRow label="Issued" value={formatCalendarDate(issueDate, 'full')} />}
        <KeyValueRow label="Due date" value={formatCalendarDate(dueDate, 'full')} />
        <KeyValueRow label="Delivery" value={delivery.reference} />
        {delivery.orderNumber ? <KeyValueRow label="Order number" value={delivery.orderNumber} /> : null}
        <Divider />
        <Party label="From" party={invoice.carrier} />
        <Party label="Bill to" party={invoice.shipper} />
      </Card>
    </Column>
  );
}

function Party({
  label,
  party: { name, taxId, address },
}: {
  label: string;
  party: InvoiceParty;
}): ReactElement {
  return (
    <Column gap="none" accessible>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="bodyMedium">{name}</Text>
      <Text variant="caption" tone="secondary">
        {`${address.street}, ${address.postalCode} ${address.city}, ${address.country}\nTax ID ${taxId}`}
      </Text>
    </Column>
  );
}
