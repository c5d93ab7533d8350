import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { Invoice, InvoiceState, InvoiceSummary } from '@fleetbook/domain/invoices/invoices.schemas';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '../../sync/api-client';
import { useApiMutation } from '../../sync/use-api-mutation';
import { type PagedQuery, useApiQuery, useListedRecord, usePagedQuery } from '../../sync/use-api-query';
import {
  deleteInvoice,
  getInvoice,
  getInvoiceSummary,
  listInvoices,
  listUninvoicedJobs,
} from './invoices.api';

export function useInvoices(state: InvoiceState | undefined): PagedQuery<Invoice> {
  return usePagedQuery(['invoices', 'list', state ?? 'all'], (client, cursor) =>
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

export function useInvoice(invoiceId: string): UseQueryResult<Invoice> {
  return useListedRecord('invoices', invoiceId, getInvoice);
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
  return useApiMutation(send, {
    invalidates: ['invoices'],
    getResultKey: (invoice) => ['invoices', 'detail', invoice.id],
  });
}

export function useDeleteInvoice(): UseMutationResult<object, Error, string> {
  return useApiMutation(deleteInvoice, { invalidates: ['invoices'] });
}
