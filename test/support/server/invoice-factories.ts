import {
  createInvoice,
  issueInvoice,
  updateInvoice,
} from '@fleetbook/mobile/src/features/invoices/invoices.api';

import { createJobInStatus } from './factories';

/**
 * Returns a delivered job with its `invoice`. `given` is that of createJobInStatus,
 * and `given.invoiceUpdate` sets lines, taxRate or dueDate.
 */
export async function createDraftInvoice(server, given = {}) {
  const job = await createJobInStatus(server, 'delivered', given);
  const draft = await createInvoice(job.carrier, { bookingId: job.booking.id });
  const invoice = given.invoiceUpdate
    ? await updateInvoice(job.carrier, draft.id, given.invoiceUpdate)
    : draft;
  return { ...job, invoice };
}

export async function createIssuedInvoice(server, given = {}) {
  const job = await createDraftInvoice(server, given);
  return { ...job, invoice: await issueInvoice(job.carrier, job.invoice.id) };
}
