import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { allowAmountWrap } from '../../../ui/format/allow-amount-wrap';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column } from '../../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { radii, spacing } from '../../../ui/tokens';
import { InvoicePill } from '../invoice-pill';

/** A longer amount does not fit on a 320 pt screen at the largest size. */
const MAX_LARGE_AMOUNT_LENGTH = 11;

export function InvoiceAmount({ invoice, partyName }: { invoice: Invoice; partyName: string }): ReactElement {
  const amount = useFormatter().formatMoney(invoice.total, invoice.currency);
  const isVoid = invoice.state === 'void';

  return (
    <Column gap="xs" align="center" style={styles.container}>
      <Text variant="caption" tone="secondary" align="center">
        {partyName}
      </Text>
      <Text
        variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'title' : 'amount'}
        tone={isVoid ? 'secondary' : 'primary'}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={isVoid && styles.voidAmount}
      >
        {allowAmountWrap(amount)}
      </Text>
      <InvoicePill invoice={invoice} />
    </Column>
  );
}

export function InvoiceSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="sm" align="center" style={styles.container}>
        <SkeletonBlock width={96} height={16} />
        <SkeletonBlock width={190} height={44} />
        <SkeletonBlock width={96} height={26} radius={13} />
      </Column>
      <SkeletonBlock height={190} radius={radii.card} />
      <SkeletonBlock height={120} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
  voidAmount: { textDecorationLine: 'line-through' },
});
