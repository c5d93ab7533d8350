import type { InvoiceSummary } from '@fleetbook/domain/invoices/invoices.schemas';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';

import { useCompany } from '../../../sync/use-session';
import { useFormatter } from '../../../ui/format/use-formatter';
import { IconBadge } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { BalanceCard } from './balance-card';

interface InvoiceOverviewProps {
  summary: InvoiceSummary;
  onShowUninvoicedJobs: () => void;
}

export function InvoiceOverview({
  summary: { balances, uninvoicedJobCount },
  onShowUninvoicedJobs,
}: InvoiceOverviewProps): ReactElement {
  const isCarrier = useCompany().type === 'carrier';
  const { formatCount } = useFormatter();

  return (
    <>
      {balances.length > 0 && (
        <BalanceCard label={isCarrier ? 'Outstanding' : 'To pay'} balances={balances} />
      )}
      {uninvoicedJobCount > 0 && (
        <Section>
          <ListRow
            leading={<IconBadge icon={PackageCheck} tone="accent" />}
            title={`${formatCount(uninvoicedJobCount, 'job')} to invoice`}
            subtitle="Delivered, with proof"
            onPress={onShowUninvoicedJobs}
          />
        </Section>
      )}
    </>
  );
}
