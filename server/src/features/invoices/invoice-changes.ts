import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import type { Updateable } from 'kysely';

import type { Transaction } from '../../database/database';
import type { Invoices } from '../../database/tables.generated';
import { publishChange } from '../events/publish';
import { saveInvoice } from './invoices.queries';

/** Tells both offices to refetch. A draft is published to its carrier only. */
export function publishInvoiceChange(transaction: Transaction, invoice: Invoice): Promise<void> {
  const companyIds = invoice.state === 'draft' ? [invoice.carrierId] : [invoice.carrierId, invoice.shipperId];
  return publishChange(transaction, 'invoices', invoice.id, { companyIds });
}

/** Saves and publishes a change of a locked invoice. */
export async function applyInvoiceChange(
  transaction: Transaction,
  invoiceId: string,
  update: Updateable<Invoices>,
): Promise<Invoice> {
  const invoice = await saveInvoice(transaction, invoiceId, update);
  await publishInvoiceChange(transaction, invoice);
  return invoice;
}
