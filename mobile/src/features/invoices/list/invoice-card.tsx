import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCompany } from '../../../sync/use-session';
import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { SplitRow } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { InvoicePill } from '../invoice-pill';
import { JobAmountRow } from './job-amount-row';

export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactElement {
  const { formatMoney } = useFormatter();
  const otherParty = useCompany().type === 'carrier' ? invoice.shipper : invoice.carrier;

  return (
    <Card onPress={() => router.push(`/invoices/${invoice.id}`)}>
      <SplitRow>
        <InvoicePill invoice={invoice} />
        <Text variant="caption" tone="secondary">
          {invoice.number}
        </Text>
      </SplitRow>
      <JobAmountRow
        partyName={otherParty.name}
        delivery={invoice.delivery}
        amountText={formatMoney(invoice.total, invoice.currency)}
        isVoid={invoice.state === 'void'}
      />
    </Card>
  );
}
