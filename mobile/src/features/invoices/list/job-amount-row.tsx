import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SplitRow } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { formatRoute } from '../../deliveries/delivery-labels';

interface JobAmountRowProps {
  partyName: string;
  delivery: Pick<Invoice['delivery'], 'pickup' | 'dropoff' | 'reference'>;
  amountText: string | undefined;
  isVoid?: boolean;
}

export function JobAmountRow({
  partyName,
  delivery,
  amountText,
  isVoid = false,
}: JobAmountRowProps): ReactElement {
  return (
    <SplitRow align="flex-start">
      <Column gap="none" style={styles.description}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {partyName}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {`${formatRoute(delivery)} · ${delivery.reference}`}
        </Text>
      </Column>
      <Text
        variant="bodyStrong"
        tone={isVoid ? 'secondary' : 'primary'}
        tabular
        style={isVoid && styles.voidAmount}
      >
        {amountText}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  voidAmount: { textDecorationLine: 'line-through' },
});
