import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';

import { useFormatter } from '../../../ui/format/use-formatter';
import { IconBadge } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';

export function InvoiceProof({ invoice }: { invoice: Invoice }): ReactElement | null {
  const formatter = useFormatter();
  const { id, proof } = invoice.delivery;
  if (proof === null) return null;

  return (
    <Section>
      <ListRow
        leading={<IconBadge icon={PackageCheck} tone="success" />}
        title="Proof of delivery"
        subtitle={`Received by ${proof.recipient} on ${formatter.formatCalendarDate(invoice.supplyDate)}`}
        onPress={() => router.push(`/deliveries/${id}`)}
      />
    </Section>
  );
}
