import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryList } from '../../../sync/components/query-list';
import { useCompany } from '../../../sync/use-session';
import { FilterChips } from '../../../ui/chips';
import { EmptyState } from '../../../ui/empty-state';
import { TabScreen } from '../../../ui/screen/tab-screen';
import { ExportInvoicesButton } from '../../exports/export-buttons';
import { AccountButton } from '../../navigation/account-button';
import { useInvoices, useInvoiceSummary } from '../invoices.queries';
import { InvoiceCard } from './invoice-card';
import { ALL_INVOICES, INVOICE_FILTERS, type InvoiceFilter } from './invoice-filters';
import { InvoiceOverview } from './invoice-overview';
import { UninvoicedJobList } from './uninvoiced-job-list';

const SEE_JOBS = { label: 'See jobs', onPress: (): void => router.navigate('/jobs') };
const SEE_DELIVERIES = { label: 'See deliveries', onPress: (): void => router.navigate('/deliveries') };

function selectFilter(filter: InvoiceFilter['value']): void {
  router.setParams({ filter });
}

export function InvoicesScreen(): ReactElement {
  const isCarrier = useCompany().type === 'carrier';
  const params = useLocalSearchParams<{ filter?: string }>();
  const filters = INVOICE_FILTERS.filter(({ isCarrierOnly }) => isCarrier || !isCarrierOnly);
  const filter = filters.find(({ value }) => value === params.filter) ?? ALL_INVOICES;

  const invoices = useInvoices(
    filter.value === 'all' || filter.value === 'uninvoiced' ? undefined : filter.value,
  );
  const { data: summary, refetch: refetchSummary } = useInvoiceSummary();
  const refetchWithSummary: typeof invoices.refetch = (options) => {
    void refetchSummary();
    return invoices.refetch(options);
  };

  const hasOverview =
    filter.value === 'all' && summary && (summary.balances.length > 0 || summary.uninvoicedJobCount > 0);
  const isAccountEmpty = filter.value === 'all' && invoices.data?.length === 0 && !hasOverview;
  const firstStep = isCarrier ? SEE_JOBS : SEE_DELIVERIES;
  const empty = (
    <EmptyState
      illustration="invoice"
      title={filter.emptyTitle}
      text={filter.emptyText}
      action={isAccountEmpty ? firstStep : undefined}
    />
  );
  const toolbar = (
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
  );

  return (
    <TabScreen
      title="Invoices"
      actions={
        <>
          {!isAccountEmpty && <ExportInvoicesButton />}
          <AccountButton />
        </>
      }
      toolbar={!isAccountEmpty && toolbar}
    >
      {filter.value === 'uninvoiced' ? (
        <UninvoicedJobList empty={empty} />
      ) : (
        <QueryList
          // Another filter starts at the top.
          key={filter.value}
          query={{ ...invoices, refetch: refetchWithSummary }}
          subject="your invoices"
          header={
            hasOverview && (
              <InvoiceOverview summary={summary} onShowUninvoicedJobs={() => selectFilter('uninvoiced')} />
            )
          }
          renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
          estimatedItemHeight={124}
          empty={empty}
        />
      )}
    </TabScreen>
  );
}
