import { randomUUID } from 'node:crypto';

import {
  deleteInvoice,
  getInvoice,
  updateInvoice,
  voidInvoice,
} from '@fleetbook/mobile/src/features/invoices/invoices.api';
import {
  cancelPayment,
  getCardAccount,
  getPaymentOptions,
  listPayments,
  refreshPayment,
} from '@fleetbook/mobile/src/features/payments/payments.api';
import { sweepPendingPayments } from '@fleetbook/server/features/payments/payments.jobs';
import { expect, onTestFinished, test } from 'vitest';

import { TEST_CARDS } from '../../../dev/fakes/server/test-cards';
import { collectOutcomes } from '../../support/server/collect-outcomes';
import { createShipper } from '../../support/server/factories';
import { watchInbox } from '../../support/server/inbox';
import { createDraftInvoice, createIssuedInvoice } from '../../support/server/invoice-factories';
import { createPendingPayment, payInvoice } from '../../support/server/payment-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();
const gateway = server.context.paymentGateway;

function countCharges({ invoice }) {
  return [...gateway.charges.values()].filter(
    ({ state, returnUrl }) => state.status === 'succeeded' && returnUrl.includes(invoice.id),
  ).length;
}

async function listStatuses({ shipper, invoice }) {
  return (await listPayments(shipper, invoice.id)).items.map((payment) => payment.status);
}

function readInvoice({ shipper, invoice }) {
  return getInvoice(shipper, invoice.id);
}

test('marks the invoice paid and keeps the card’s brand and last four digits', async () => {
  const job = await createIssuedInvoice(server);

  const payment = await payInvoice(job);

  expect(payment).toMatchObject({
    status: 'succeeded',
    amount: job.invoice.total,
    cardBrand: 'Visa',
    cardLastFour: '4242',
  });
  expect(await readInvoice(job)).toMatchObject({ state: 'paid', paymentRef: payment.processorId });
});

test('notifies the carrier of the payment', async () => {
  const job = await createIssuedInvoice(server);
  const inbox = await watchInbox(job.carrier);

  await payInvoice(job);

  expect(await inbox.readPushes()).toMatchObject([{ title: `Invoice ${job.invoice.number} is paid` }]);
});

test('accepts another card after a decline and lists both attempts, newest first', async () => {
  const job = await createIssuedInvoice(server);
  await payInvoice(job, TEST_CARDS.declined);

  await payInvoice(job);

  expect(await listStatuses(job)).toEqual(['succeeded', 'failed']);
});

test('pages the attempts', async () => {
  const job = await createIssuedInvoice(server);
  const firstPayment = await payInvoice(job, TEST_CARDS.declined);
  await payInvoice(job);
  const { nextCursor } = await listPayments(job.shipper, job.invoice.id, { limit: 1 });

  const page = await listPayments(job.shipper, job.invoice.id, { limit: 1, cursor: nextCursor });

  expect(page).toEqual({ items: [firstPayment], nextCursor: null });
});

test('charges once for 20 concurrent Pay requests', async () => {
  const job = await createIssuedInvoice(server);

  const outcomes = await collectOutcomes(Array.from({ length: 20 }, () => payInvoice(job)));

  expect(outcomes.filter((outcome) => !['payment-pending', 'invalid-transition'].includes(outcome))).toEqual([
    'ok',
  ]);
  expect(countCharges(job)).toBe(1);
});

test('answers every one of 20 concurrent requests with the same id, and charges once', async () => {
  const job = await createIssuedInvoice(server);
  const id = randomUUID();

  await Promise.all(Array.from({ length: 20 }, () => payInvoice(job, TEST_CARDS.accepted, id)));

  expect(await listStatuses(job)).toEqual(['succeeded']);
  expect(countCharges(job)).toBe(1);
});

test('leaves the invoice issued with a pending payment after a gateway timeout', async () => {
  const job = await createIssuedInvoice(server);

  await payInvoice(job, TEST_CARDS.timeout);

  expect(await readInvoice(job)).toMatchObject({ state: 'issued', hasPendingPayment: true });
});

test('reconciles a timed-out payment instead of charging again', async () => {
  const job = await createIssuedInvoice(server);
  await payInvoice(job, TEST_CARDS.timeout);

  await expect(payInvoice(job)).rejects.toMatchObject({ code: 'invalid-transition' });

  expect((await readInvoice(job)).state).toBe('paid');
  expect(countCharges(job)).toBe(1);
});

test('submits no card when the payment is cancelled while its charge is being created', async () => {
  const job = await createIssuedInvoice(server);
  const { createCharge } = gateway;
  onTestFinished(() => void (gateway.createCharge = createCharge));
  gateway.createCharge = async (request) => {
    await cancelPayment(job.shipper, { id: request.paymentId, invoiceId: job.invoice.id });
    return createCharge(request);
  };

  const payment = await payInvoice(job);

  expect(payment.status).toBe('failed');
  expect(countCharges(job)).toBe(0);
});

test.each([
  [true, { status: 'succeeded', confirmationUrl: null }],
  [false, { status: 'failed', failureReason: 'confirmationFailed' }],
])('settles a bank confirmation that is approved: %s', async (isApproved, expected) => {
  const { shipper, payment } = await createPendingPayment(server);
  gateway.answerConfirmation(payment.processorId, isApproved);

  expect(await refreshPayment(shipper, payment)).toMatchObject(expected);
});

test('accepts another card once the payer has cancelled the confirmation', async () => {
  const job = await createPendingPayment(server);
  await cancelPayment(job.shipper, job.payment);

  expect((await payInvoice(job)).status).toBe('succeeded');
});

test.each([
  [29, 'pending'],
  [30, 'failed'],
])('after %i minutes the sweep leaves an unfinished confirmation %s', async (minutes, expectedStatus) => {
  const job = await createPendingPayment(server);
  server.clock.advance({ minutes });

  await sweepPendingPayments(server.context);

  expect(await listStatuses(job)).toEqual([expectedStatus]);
});

test('hides the bank’s confirmation page from the carrier', async () => {
  const { carrier, invoice } = await createPendingPayment(server);

  expect((await listPayments(carrier, invoice.id)).items).toMatchObject([{ confirmationUrl: null }]);
});

test.each([
  ['pay', payInvoice],
  ['void', ({ carrier, invoice }) => voidInvoice(carrier, invoice.id)],
])('refuses to %s an invoice with a pending payment', async (_action, send) => {
  await expect(send(await createPendingPayment(server))).rejects.toMatchObject({ code: 'payment-pending' });
});

test.each([
  ['void', voidInvoice],
  ['delete', deleteInvoice],
  ['edit', (carrier, id) => updateInvoice(carrier, id, { taxRate: '0.08' })],
])('refuses to %s a paid invoice', async (_action, send) => {
  const job = await createIssuedInvoice(server);
  await payInvoice(job);

  await expect(send(job.carrier, job.invoice.id)).rejects.toMatchObject({ status: 409 });
});

test('refuses to pay a draft', async () => {
  await expect(payInvoice(await createDraftInvoice(server))).rejects.toMatchObject({ code: 'not-found' });
});

test('refuses a payment by the carrier', async () => {
  const { carrier, invoice } = await createIssuedInvoice(server);

  await expect(payInvoice({ shipper: carrier, invoice })).rejects.toMatchObject({ code: 'forbidden' });
});

test.each([
  ['pay', (shipper, { invoice }) => payInvoice({ shipper, invoice })],
  ['list', (shipper, { invoice }) => listPayments(shipper, invoice.id)],
  ['cancel', (shipper, { payment }) => cancelPayment(shipper, payment)],
  [
    'replay',
    async (shipper, { payment }) =>
      payInvoice(await createIssuedInvoice(server, { shipper }), undefined, payment.id),
  ],
])('answers not-found to another shipper’s request to %s', async (_action, send) => {
  const job = await createPendingPayment(server);

  await expect(send(await createShipper(server), job)).rejects.toMatchObject({ code: 'not-found' });
});

test('refuses the eleventh attempt on an invoice in an hour', async () => {
  const job = await createIssuedInvoice(server);
  for (let index = 0; index < 10; index++) await payInvoice(job, TEST_CARDS.declined);

  await expect(payInvoice(job)).rejects.toMatchObject({ code: 'rate-limited' });
});

test('reports card payment as not set up on a server without a gateway', async () => {
  const job = await createIssuedInvoice(server);
  server.context.paymentGateway = null;
  onTestFinished(() => void (server.context.paymentGateway = gateway));

  expect(await getPaymentOptions(job.shipper, job.invoice.id)).toEqual({ acceptsCards: false });
  expect(await getCardAccount(job.carrier)).toEqual({ status: 'notConfigured' });
  await expect(payInvoice(job)).rejects.toMatchObject({ code: 'card-payment-unavailable' });
});
