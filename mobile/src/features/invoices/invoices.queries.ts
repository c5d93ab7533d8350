import type { Page } from '@fleetbook/domain/common/common.schemas';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { Invoice, InvoiceState, InvoiceSummary } from '@fleetbook/domain/invoices/invoices.schemas';
import {
  type InfiniteData,
  type QueryKey,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '../../sync/api-client';
import { useApiClient } from '../../sync/sync-provider';
import { useApiMutation } from '../../sync/use-api-mutation';
import { type PagedQuery, useApiQuery, usePagedQuery } from '../../sync/use-api-query';
import {
  deleteInvoice,
  getInvoice,
  getInvoiceSummary,
  listInvoices,
  listUninvoicedJobs,
} from './invoices.api';

const LIST_KEY = ['invoices', 'list'] as const;

function getDetailKey(invoiceId: string): QueryKey {
  return ['invoices', 'detail', invoiceId];
}

export function useInvoices(state: InvoiceState | undefined): PagedQuery<Invoice> {
  return usePagedQuery([...LIST_KEY, state ?? 'all'], (client, cursor) =>
    listInvoices(client, { state, cursor }),
  );
}

export function useInvoiceSummary(): UseQueryResult<InvoiceSummary> {
  return useApiQuery(['invoices', 'summary'], getInvoiceSummary);
}

export function useUninvoicedJobs(): PagedQuery<Delivery> {
  return usePagedQuery(['invoices', 'uninvoicedJobs'], (client, cursor) =>
    listUninvoicedJobs(client, { cursor }),
  );
}

/** Starts from the cached lists, so a listed invoice opens at once, and offline. */
export function useInvoice(invoiceId: string): UseQueryResult<Invoice> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(invoiceId),
    queryFn: () => getInvoice(client, invoiceId),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Invoice>>>({ queryKey: LIST_KEY })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
        .find(({ id }) => id === invoiceId),
    initialDataUpdatedAt: 0,
  });
}

/** The booking's non-void invoice, or null when it has none. */
export function useBookingInvoice(bookingId: string): UseQueryResult<Invoice | null> {
  return useApiQuery(['invoices', 'booking', bookingId], async (client) => {
    const { items } = await listInvoices(client, { bookingId });
    return items.find(({ state }) => state !== 'void') ?? null;
  });
}

/** A write that returns the invoice, which the screen then shows without waiting for a refetch. */
export function useInvoiceMutation<Input>(
  send: (client: ApiClient, input: Input) => Promise<Invoice>,
): UseMutationResult<Invoice, Error, Input> {
  const queryClient = useQueryClient();
  return useApiMutation(send, {
    invalidates: ['invoices'],
    onSuccess: (invoice) => queryClient.setQueryData(getDetailKey(invoice.id), invoice),
  });
}

export function useDeleteInvoice(): UseMutationResult<object, Error, string> {
  return useApiMutation(deleteInvoice, { invalidates: ['invoices'] });
}
