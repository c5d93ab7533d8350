import type { InvoiceState } from '@fleetbook/domain/invoices/invoices.schemas';
import { router, useLocalSearchParams } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement, ReactNode } from 'react';

import { QueryList } from '../../../sync/components/query-list';
import { useCompany } from '../../../sync/use-session';
import { FilterChips } from '../../../ui/chips';
import { EmptyState } from '../../../ui/empty-state';
import { useFormatter } from '../../../ui/format/use-formatter';
import { IconBadge } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { TabScreen } from '../../../ui/screen/tab-screen';
import { Section } from '../../../ui/section';
import { AccountButton } from '../../navigation/account-button';
import { useInvoices, useInvoiceSummary } from '../invoices.queries';
import { BalanceCard } from './balance-card';
import { InvoiceCard } from './invoice-card';
import { ALL_INVOICES, INVOICE_FILTERS, type InvoiceFilter } from './invoice-filters';
import { UninvoicedJobList } from './uninvoiced-job-list';

function selectFilter(filter: InvoiceFilter['value']): void {
  router.setParams({ filter });
}

export function InvoicesScreen(): ReactElement {
  const isCarrier = useCompany().type === 'carrier';
  const { formatCount } = useFormatter();
  const { data: summary } = useInvoiceSummary();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filters = INVOICE_FILTERS.filter(({ isCarrierOnly }) => isCarrier || !isCarrierOnly);
  const filter = filters.find(({ value }) => value === params.filter) ?? ALL_INVOICES;

  const empty = <EmptyState illustration="invoice" title={filter.emptyTitle} text={filter.emptyText} />;
  const hasOverview = summary && (summary.balances.length > 0 || summary.uninvoicedJobCount > 0);
  const overview = hasOverview && (
    <>
      {summary.balances.length > 0 && (
        <BalanceCard label={isCarrier ? 'Outstanding' : 'To pay'} balances={summary.balances} />
      )}
      {summary.uninvoicedJobCount > 0 && (
        <Section>
          <ListRow
            leading={<IconBadge icon={PackageCheck} tone="accent" />}
            title={`${formatCount(summary.uninvoicedJobCount, 'job')} to invoice`}
            subtitle="Delivered, with proof"
            onPress={() => selectFilter('uninvoiced')}
          />
        </Section>
      )}
    </>
  );

  return (
    <TabScreen
      title="Invoices"
      actions={<AccountButton />}
      toolbar={
        <FilterChips
          label="State"
          options={filters.map(({ value, label, countKey }) => ({
            value,
            label,
            count: countKey && summary?.[countKey],
          }))}
          value={filter.value}
          onChange={selectFilter}
        />
      }
    >
      {filter.value === 'uninvoiced' ? (
        <UninvoicedJobList empty={empty} />
      ) : (
        <InvoiceList
          // Another filter starts at the top.
          key={filter.value}
          state={filter.value === 'all' ? undefined : filter.value}
          header={filter.value === 'all' && overview}
          empty={empty}
        />
      )}
    </TabScreen>
  );
}

interface InvoiceListProps {
  state: InvoiceState | undefined;
  header: ReactNode;
  empty: ReactNode;
}

function InvoiceList({ state, ...slots }: InvoiceListProps): ReactElement {
  return (
    <QueryList
      query={useInvoices(state)}
      subject="your invoices"
      renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
      estimatedItemHeight={124}
      {...slots}
    />
  );
}
