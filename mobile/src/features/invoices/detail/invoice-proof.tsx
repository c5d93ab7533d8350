import { calculateFreightDifference } from '@fleetbook/domain/invoices/invoice-totals';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useFormatter } from '../../../ui/format/use-formatter';
import { IconBadge, IconText } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { spacing } from '../../../ui/tokens';

export function InvoiceProof({ invoice }: { invoice: Invoice }): ReactElement {
  const formatter = useFormatter();
  const { id, proof } = invoice.delivery;

  return (
    <Section>
      {proof && (
        <ListRow
          leading={<IconBadge icon={PackageCheck} tone="success" />}
          title="Proof of delivery"
          subtitle={`Received by ${proof.recipient} on ${formatter.formatCalendarDate(invoice.supplyDate)}`}
          onPress={() => router.push(`/deliveries/${id}`)}
        />
      )}
      <Column style={{ paddingVertical: spacing.md }}>
        <FreightCheck invoice={invoice} />
      </Column>
    </Section>
  );
}

function FreightCheck({ invoice }: { invoice: Invoice }): ReactElement {
  const { formatMoney } = useFormatter();
  const difference = calculateFreightDifference(invoice);

  if (difference.eq(0))
    return <IconText icon={CircleCheck} iconTone="success" text="Freight matches the booked price" />;
  const amount = formatMoney(difference.abs().toFixed(), invoice.currency);
  const bookedPrice = formatMoney(invoice.bookedPrice, invoice.currency);
  return (
    <IconText
      icon={TriangleAlert}
      tone="warning"
      text={`Freight is ${amount} ${difference.gt(0) ? 'above' : 'below'} the booked ${bookedPrice}`}
    />
  );
}
