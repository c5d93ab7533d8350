import { getInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import {
  listPayments,
  recordTransfer,
  reverseTransfer,
} from '@fleetbook/mobile/src/features/payments/payments.api';
import { expect, test } from 'vitest';

import { createCarrier } from '../../support/server/factories';
import { watchInbox } from '../../support/server/inbox';
import { createIssuedInvoice } from '../../support/server/invoice-factories';
import {
  createPendingPayment,
  createRecordedTransfer,
  payInvoice,
} from '../../support/server/payment-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();
const RECEIVED_TODAY = { receivedDate: '2027-01-11' };

test('marks the invoice paid on the day of the transfer, in the carrier’s time zone', async () => {
  const { carrier, invoice } = await createIssuedInvoice(server);
  server.clock.advance({ days: 3 });

  await recordTransfer(carrier, invoice.id, { receivedDate: '2027-01-12' });

  expect(await getInvoice(carrier, invoice.id)).toMatchObject({
    state: 'paid',
    paidAt: '2027-01-11T23:00:00.000Z',
  });
});

test('returns the same transfer for a repeated request', async () => {
  const { carrier, invoice, payment } = await createRecordedTransfer(server);

  expect(await recordTransfer(carrier, invoice.id, { ...RECEIVED_TODAY, id: payment.id })).toEqual(payment);
});

test('refuses a day in the future', async () => {
  const { carrier, invoice } = await createIssuedInvoice(server);

  await expect(recordTransfer(carrier, invoice.id, { receivedDate: '2027-01-12' })).rejects.toMatchObject({
    fieldErrors: { receivedDate: 'Choose today or an earlier day' },
  });
});

test('refuses a transfer while a card payment is pending', async () => {
  const { carrier, invoice } = await createPendingPayment(server);

  await expect(recordTransfer(carrier, invoice.id, RECEIVED_TODAY)).rejects.toMatchObject({
    code: 'payment-pending',
  });
});

test('refuses a transfer that the shipper records', async () => {
  const { shipper, invoice } = await createIssuedInvoice(server);

  await expect(recordTransfer(shipper, invoice.id, RECEIVED_TODAY)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('keeps the transfer and adds one opposite entry, however often it is reversed', async () => {
  const { carrier, invoice, payment } = await createRecordedTransfer(server);

  await Promise.all([reverseTransfer(carrier, payment), reverseTransfer(carrier, payment)]);

  expect((await listPayments(carrier, invoice.id)).items).toMatchObject([
    { method: 'reversal', amount: `-${invoice.total}` },
    { method: 'transfer', amount: invoice.total, isReversed: true },
  ]);
});

test('makes the invoice overdue when a transfer is reversed after the due date', async () => {
  const { carrier, invoice, payment } = await createRecordedTransfer(server, {
    invoiceUpdate: { dueDate: '2027-01-12' },
  });
  server.clock.advance({ days: 2 });

  await reverseTransfer(carrier, payment);

  expect(await getInvoice(carrier, invoice.id)).toMatchObject({
    state: 'overdue',
    paidAt: null,
    paymentRef: null,
  });
});

test('accepts a card after a reversal', async () => {
  const job = await createRecordedTransfer(server);
  await reverseTransfer(job.carrier, job.payment);

  expect((await payInvoice(job)).status).toBe('succeeded');
});

test('notifies the shipper of a reversal', async () => {
  const { carrier, shipper, invoice, payment } = await createRecordedTransfer(server);
  const inbox = await watchInbox(shipper);

  await reverseTransfer(carrier, payment);

  expect(await inbox.readPushes()).toMatchObject([{ title: `Invoice ${invoice.number} is unpaid again` }]);
});

test('refuses to reverse a card payment', async () => {
  const job = await createIssuedInvoice(server);
  const payment = await payInvoice(job);

  await expect(reverseTransfer(job.carrier, payment)).rejects.toMatchObject({ code: 'invalid-transition' });
});

test('answers not-found to another carrier’s reversal', async () => {
  const { payment } = await createRecordedTransfer(server);

  await expect(reverseTransfer(await createCarrier(server), payment)).rejects.toMatchObject({
    code: 'not-found',
  });
});
