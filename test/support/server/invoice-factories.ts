import {
  createInvoice,
  issueInvoice,
  updateInvoice,
} from '@fleetbook/mobile/src/features/invoices/invoices.api';

import { createCarrier, createJobInStatus } from './factories';

export const GERMAN_COMPANY = {
  name: 'Spree Handel GmbH',
  taxId: 'DE136695976',
  timeZone: 'Europe/Berlin',
  address: { street: 'Beusselstraße 44', postalCode: '10553', city: 'Berlin', country: 'DE' },
};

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

export async function createInvoiceFrom(server, carrierInput, invoiceUpdate?) {
  return createIssuedInvoice(server, { carrier: await createCarrier(server, carrierInput), invoiceUpdate });
}
