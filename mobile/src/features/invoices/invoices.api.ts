import {
  createPageSchema,
  emptyResponseSchema,
  type Page,
  type PageQuery,
} from '@fleetbook/domain/common/common.schemas';
import { type Delivery, deliverySchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import {
  type Invoice,
  type InvoiceInput,
  type InvoiceListQuery,
  invoiceSchema,
  type InvoiceSummary,
  invoiceSummarySchema,
  type InvoiceUpdate,
} from '@fleetbook/domain/invoices/invoices.schemas';

import type { ApiClient } from '../../sync/api-client';

export function listInvoices(
  client: ApiClient,
  query: Partial<InvoiceListQuery> = {},
): Promise<Page<Invoice>> {
  return client.send({
    method: 'GET',
    path: '/v1/invoices',
    query,
    responseSchema: createPageSchema(invoiceSchema),
  });
}

export function getInvoiceSummary(client: ApiClient): Promise<InvoiceSummary> {
  return client.send({ method: 'GET', path: '/v1/invoices/summary', responseSchema: invoiceSummarySchema });
}

export function listUninvoicedJobs(
  client: ApiClient,
  query: Partial<PageQuery> = {},
): Promise<Page<Delivery>> {
  return client.send({
    method: 'GET',
    path: '/v1/uninvoiced-jobs',
    query,
    responseSchema: createPageSchema(deliverySchema),
  });
}

export function getInvoice(client: ApiClient, invoiceId: string): Promise<Invoice> {
  return client.send({ method: 'GET', path: `/v1/invoices/${invoiceId}`, responseSchema: invoiceSchema });
}

export function createInvoice(client: ApiClient, input: InvoiceInput): Promise<Invoice> {
  return client.send({ method: 'POST', path: '/v1/invoices', body: input, responseSchema: invoiceSchema });
}

export function updateInvoice(client: ApiClient, invoiceId: string, update: InvoiceUpdate): Promise<Invoice> {
  return client.send({
    method: 'PATCH',
    path: `/v1/invoices/${invoiceId}`,
    body: update,
    responseSchema: invoiceSchema,
  });
}

export function deleteInvoice(client: ApiClient, invoiceId: string): Promise<object> {
  return client.send({
    method: 'DELETE',
    path: `/v1/invoices/${invoiceId}`,
    responseSchema: emptyResponseSchema,
  });
}

export function issueInvoice(client: ApiClient, invoiceId: string): Promise<Invoice> {
  return client.send({
    method: 'POST',
    path: `/v1/invoices/${invoiceId}/issue`,
    responseSchema: invoiceSchema,
  });
}

export function voidInvoice(client: ApiClient, invoiceId: string): Promise<Invoice> {
  return client.send({
    method: 'POST',
    path: `/v1/invoices/${invoiceId}/void`,
    responseSchema: invoiceSchema,
  });
}

export function getInvoicePdfUrl(client: ApiClient, invoiceId: string): string {
  return `${client.baseUrl}/v1/invoices/${invoiceId}/pdf`;
}
