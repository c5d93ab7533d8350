import { formatIban } from '@fleetbook/domain/companies/iban';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { useFormatter } from '../../ui/format/use-formatter';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useToast } from '../../ui/toast';

const TITLE = 'Pay by bank transfer';

export function BankDetails({ invoice }: { invoice: Invoice }): ReactElement {
  const { formatMoney } = useFormatter();
  const { carrier, number, total, currency } = invoice;

  if (carrier.iban === null) {
    return (
      <Section title={TITLE}>
        <ListRow
          title="No bank details on this invoice"
          subtitle={`Ask ${carrier.name} for its account, and quote ${number} with the transfer.`}
        />
      </Section>
    );
  }
  return (
    <Section title={TITLE} footnote="The invoice shows as paid once the carrier records your transfer.">
      <CopyRow label="Recipient" text={carrier.name} />
      <CopyRow label="IBAN" text={carrier.iban} displayText={formatIban(carrier.iban)} />
      {number !== null && <CopyRow label="Reference" text={number} />}
      <CopyRow label="Amount" text={total} displayText={formatMoney(total, currency)} />
    </Section>
  );
}

interface CopyRowProps {
  label: string;
  text: string;
  displayText?: string;
}

function CopyRow({ label, text, displayText = text }: CopyRowProps): ReactElement {
  const { clipboard } = useDependencies();
  const toast = useToast();

  async function copyText(): Promise<void> {
    await clipboard.copyText(text);
    toast.showSuccess(`${label} copied`);
  }

  return (
    <ListRow
      title={displayText}
      subtitle={label}
      trailing={<Icon icon={Copy} size={18} tone="accent" />}
      accessibilityLabel={`Copy ${label}, ${displayText}`}
      onPress={() => void copyText()}
    />
  );
}
