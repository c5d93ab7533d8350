import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCompany } from '../../../sync/use-session';
import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column, SplitRow } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { formatRoute } from '../../deliveries/delivery-labels';
import { InvoicePill } from '../invoice-pill';

export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactElement {
  const formatter = useFormatter();
  const otherParty = useCompany().type === 'carrier' ? invoice.shipper : invoice.carrier;
  const isVoid = invoice.state === 'void';

  return (
    <Card onPress={() => router.push(`/invoices/${invoice.id}`)}>
      <SplitRow>
        <InvoicePill invoice={invoice} />
        <Text variant="caption" tone="secondary">
          {invoice.number}
        </Text>
      </SplitRow>
      <SplitRow align="flex-start">
        <Column gap="none" style={styles.description}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {otherParty.name}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {`${formatRoute(invoice.delivery)} · ${invoice.delivery.reference}`}
          </Text>
        </Column>
        <Text
          variant="bodyStrong"
          tone={isVoid ? 'secondary' : 'primary'}
          tabular
          style={isVoid && styles.voidAmount}
        >
          {formatter.formatMoney(invoice.total, invoice.currency)}
        </Text>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  voidAmount: { textDecorationLine: 'line-through' },
});
