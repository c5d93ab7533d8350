import { payByCard, recordTransfer } from '@fleetbook/mobile/src/features/payments/payments.api';

import { TEST_CARDS } from '../../../dev/fakes/server/test-cards';
import { createIssuedInvoice } from './invoice-factories';

/** Pays the job's invoice as its shipper. */
export function payInvoice({ shipper, invoice }, card = TEST_CARDS.accepted, id?) {
  return payByCard(shipper, invoice.id, { id, card });
}

/** Returns an invoiced job with a `payment` that waits for the bank's confirmation. */
export async function createPendingPayment(server, given = {}) {
  const job = await createIssuedInvoice(server, given);
  return { ...job, payment: await payInvoice(job, TEST_CARDS.confirmation) };
}

/** Returns an invoiced job with a `payment` that the carrier recorded as a transfer. */
export async function createRecordedTransfer(server, given = {}) {
  const job = await createIssuedInvoice(server, given);
  const payment = await recordTransfer(job.carrier, job.invoice.id, { receivedDate: job.invoice.issueDate });
  return { ...job, payment };
}
