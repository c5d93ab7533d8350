import type { Page, PageQuery } from '@fleetbook/domain/common/common.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { Invoice, InvoiceListQuery, InvoiceSummary } from '@fleetbook/domain/invoices/invoices.schemas';

import type { RequestContext } from '../../context';
import { addDetails } from '../deliveries/delivery-details';
import { readInvoice, readInvoicePage } from './invoices.queries';
import { type InvoicePdf, renderInvoicePdf } from './pdf/render-invoice-pdf';
import { readInvoiceSummary, readUninvoicedJobPage } from './summary.queries';

export function listInvoices(
  { database, member }: RequestContext,
  query: InvoiceListQuery,
): Promise<Page<Invoice>> {
  requirePermission(member, 'prices.read');
  return readInvoicePage(database, member, query);
}

export function getInvoice({ database, member }: RequestContext, invoiceId: string): Promise<Invoice> {
  requirePermission(member, 'prices.read');
  return readInvoice(database, member, invoiceId);
}

export async function getInvoicePdf(context: RequestContext, invoiceId: string): Promise<InvoicePdf> {
  const invoice = await getInvoice(context, invoiceId);
  return renderInvoicePdf(context.database, invoice.id);
}

export function getInvoiceSummary({ database, member }: RequestContext): Promise<InvoiceSummary> {
  requirePermission(member, 'prices.read');
  return readInvoiceSummary(database, member);
}

export async function listUninvoicedJobs(
  { database, member }: RequestContext,
  query: PageQuery,
): Promise<Page<Delivery>> {
  requirePermission(member, 'invoices.manage');
  const { items, nextCursor } = await readUninvoicedJobPage(database, member, query);
  return { items: await addDetails(database, member, items), nextCursor };
}
