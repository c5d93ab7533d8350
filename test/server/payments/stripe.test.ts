import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { getInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import {
  cancelPayment,
  createOnboardingLink,
  getCardAccount,
  getPaymentOptions,
  listPayments,
} from '@fleetbook/mobile/src/features/payments/payments.api';
import { createStripeGateway } from '@fleetbook/server/adapters/stripe/stripe-gateway';
import { sweepPendingPayments } from '@fleetbook/server/features/payments/payments.jobs';
import { pino } from 'pino';
import Stripe from 'stripe';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { TEST_CARDS } from '../../../dev/fakes/server/test-cards';
import { dumpDatabase } from '../../support/server/dump-database';
import { addMember, createCarrier, createClient } from '../../support/server/factories';
import { watchInbox } from '../../support/server/inbox';
import { createIssuedInvoice } from '../../support/server/invoice-factories';
import { startLoopbackStripe, STRIPE_SECRETS } from '../../support/server/loopback-stripe';
import { createPendingPayment, payInvoice } from '../../support/server/payment-factories';
import { startTestServer } from '../../support/server/test-server';

const logLines = [];
const stripe = await startLoopbackStripe();
const server = await startTestServer((context) => {
  // It has no serializer that drops an error's fields, so it logs more than the server's own logger.
  const logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
  context.logger = logger;
  context.paymentGateway = createStripeGateway({ ...STRIPE_SECRETS, apiUrl: stripe.url, logger });
});
beforeEach(stripe.reset);
afterAll(stripe.close);

const SERVER_ERROR = { status: 500, json: { error: { type: 'api_error' } } };

async function createOnboardedCarrier(overrides = {}, status = 'active') {
  const carrier = await createCarrier(server, overrides);
  const accountId = (await createOnboardingLink(carrier)).url.split('/').at(-1);
  stripe.setCardPaymentsStatus(accountId, status);
  return { ...carrier, accountId };
}

async function createPayableInvoice() {
  return createIssuedInvoice(server, { carrier: await createOnboardedCarrier() });
}

async function createUnconfirmedPayment() {
  return createPendingPayment(server, { carrier: await createOnboardedCarrier() });
}

async function readInvoiceState({ shipper, invoice }) {
  return (await getInvoice(shipper, invoice.id)).state;
}

function sendWebhook(processorId, secret = STRIPE_SECRETS.webhookSecret) {
  const object = { id: processorId, object: 'payment_intent' };
  // Indented as Stripe's payloads are, so a signature over re-serialized JSON would not match.
  const payload = JSON.stringify(
    { id: 'evt_1', object: 'event', type: 'payment_intent.succeeded', data: { object } },
    null,
    2,
  );
  return fetch(`${server.url}/v1/webhooks/payments`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json; charset=utf-8',
      'Stripe-Signature': Stripe.webhooks.generateTestHeaderString({ payload, secret }),
    },
    body: payload,
  });
}

describe('charges', () => {
  test('creates the intent, then the card, then confirms, each on the carrier’s account with its own key', async () => {
    const job = await createPayableInvoice();

    const payment = await payInvoice(job);

    const expectRequest = (path, step, params) => ({
      path,
      params,
      headers: { 'stripe-account': job.carrier.accountId, 'idempotency-key': `${payment.id}:${step}` },
    });
    expect(payment.status).toBe('succeeded');
    expect(stripe.requests.filter(({ path }) => path.startsWith('/v1'))).toMatchObject([
      expectRequest('/v1/payment_intents', 'intent', {
        currency: 'eur',
        'allowed_payment_method_types[0]': 'card',
        'metadata[payment_id]': payment.id,
      }),
      expectRequest('/v1/payment_methods', 'method', {
        'card[number]': '4242424242424242',
        'card[exp_month]': '12',
        'card[cvc]': '123',
      }),
      expectRequest(`/v1/payment_intents/${payment.processorId}/confirm`, 'confirm', {
        return_url: `fleetbook://invoices/${job.invoice.id}/pay`,
      }),
    ]);
  });

  test.each([
    {
      currency: 'EUR',
      prices: [
        [1.5, '10.01'],
        [1.5, '10.01'],
      ],
      taxRate: '0.23',
      expectedAmount: 3695,
    },
    { currency: 'JPY', prices: [[100.1, '155']], taxRate: '0', expectedAmount: 15_516 },
    { currency: 'HUF', prices: [[1, '1000.00']], taxRate: '0', expectedAmount: 100_000 },
    { currency: 'ISK', prices: [[1.5, '333']], taxRate: '0', expectedAmount: 50_000 },
  ])(
    'charges $expectedAmount of Stripe’s units for a $currency invoice',
    async ({ currency, prices, taxRate, expectedAmount }) => {
      const lines = prices.map(([qty, unitPrice]) => ({ label: 'Freight', qty, unitPrice }));
      const carrier = await createOnboardedCarrier({ currency });
      const job = await createIssuedInvoice(server, { carrier, invoiceUpdate: { lines, taxRate } });

      const payment = await payInvoice(job);

      expect(payment.status).toBe('succeeded');
      expect(stripe.listIntents()).toMatchObject([
        { amount: expectedAmount, currency: currency.toLowerCase() },
      ]);
    },
  );

  test.each(['declined', 'insufficientFunds'])(
    'reports a 402 answer with the reason "%s"',
    async (reason) => {
      const payment = await payInvoice(await createPayableInvoice(), TEST_CARDS[reason]);

      expect(payment).toMatchObject({ status: 'failed', failureReason: reason });
    },
  );

  test('reports an amount that Stripe refuses', async () => {
    const job = await createPayableInvoice();
    const refusal = {
      status: 400,
      json: { error: { type: 'invalid_request_error', code: 'amount_too_large' } },
    };
    stripe.intercept = (request, respond) =>
      request.path === '/v1/payment_intents' ? refusal : respond(request);

    expect(await payInvoice(job)).toMatchObject({ status: 'failed', failureReason: 'amountOutOfRange' });
  });

  test('keeps the payment pending when the confirmation answers 500', async () => {
    const job = await createPayableInvoice();
    stripe.intercept = (request, respond) =>
      request.path.endsWith('/confirm') ? SERVER_ERROR : respond(request);

    expect((await payInvoice(job)).status).toBe('pending');
  });

  test('cancels, after two minutes, an intent that no card reached', async () => {
    const job = await createPayableInvoice();
    stripe.intercept = (request, respond) =>
      request.path.endsWith('/confirm') ? SERVER_ERROR : respond(request);
    await payInvoice(job);
    server.clock.advance({ minutes: 2 });

    await sweepPendingPayments(server.context);

    expect(stripe.listIntents()).toMatchObject([{ status: 'canceled' }]);
    expect((await listPayments(job.shipper, job.invoice.id)).items).toMatchObject([{ status: 'failed' }]);
  });

  test('pays the invoice when the bank confirms just before the payer cancels', async () => {
    const job = await createUnconfirmedPayment();
    stripe.completeIntent(job.payment.processorId);

    await cancelPayment(job.shipper, job.payment);

    expect(await readInvoiceState(job)).toBe('paid');
  });

  test('pays the invoice once when a server is killed between the charge and its record', async () => {
    const job = await createPayableInvoice();
    const childArguments = [server.databaseUrl, stripe.url, server.clock.now().toISOString()];
    const child = spawn(
      process.execPath,
      ['--import', 'tsx', 'test/support/server/stripe-server-process.ts', ...childArguments],
      {
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    onTestFinished(() => void child.kill());
    const [url] = await once(createInterface(child.stdout), 'line');
    stripe.intercept = (request, respond) => {
      const answer = respond(request);
      return request.path.endsWith('/confirm') ? void child.kill('SIGKILL') : answer;
    };
    const shipper = createClient({ url }, job.shipper.token);
    await expect(payInvoice({ ...job, shipper })).rejects.toThrow('No JSON response');

    await sweepPendingPayments(server.context);

    expect(await readInvoiceState(job)).toBe('paid');
    expect(stripe.listIntents()).toMatchObject([{ status: 'succeeded' }]);
    expect((await listPayments(job.shipper, job.invoice.id)).items).toMatchObject([{ status: 'succeeded' }]);
  }, 60_000);

  test('leaves the card number in no table, job or log line', async () => {
    const job = await createPayableInvoice();
    const { number } = TEST_CARDS.accepted;
    const refusal = {
      status: 400,
      json: { error: { type: 'invalid_request_error', message: `Invalid value: ${number}` } },
    };
    stripe.intercept = (request, respond) =>
      request.path === '/v1/payment_methods' ? refusal : respond(request);
    await payInvoice(job);
    stripe.intercept = undefined;
    await expect(payInvoice(job, { ...TEST_CARDS.accepted, cvc: '1' })).rejects.toMatchObject({
      code: 'invalid-input',
    });

    await payInvoice(job);

    const records = `${await dumpDatabase(server)}\n${logLines.join('')}`;
    expect(records).toContain('Visa,4242,');
    expect(records).toContain('invoicePaid');
    expect(records).toContain('A Stripe request failed');
    expect(records).not.toContain(number);
  });
});

describe('webhooks', () => {
  test('pays the invoice and notifies once when an event arrives twice', async () => {
    const job = await createUnconfirmedPayment();
    const inbox = await watchInbox(job.carrier);
    stripe.completeIntent(job.payment.processorId);

    await Promise.all([sendWebhook(job.payment.processorId), sendWebhook(job.payment.processorId)]);

    expect(await readInvoiceState(job)).toBe('paid');
    expect(await inbox.readPushes()).toHaveLength(1);
  });

  test('refuses an event with a wrong signature', async () => {
    const response = await sendWebhook('pi_any', 'whsec_other');

    expect(await response.json()).toMatchObject({ code: 'invalid-signature' });
  });

  test('acknowledges an event about an intent that Fleetbook did not create', async () => {
    expect((await sendWebhook('pi_other')).status).toBe(200);
  });

  test('takes the payment status from the intent and not from the event', async () => {
    const job = await createUnconfirmedPayment();

    await sendWebhook(job.payment.processorId);

    expect(await readInvoiceState(job)).toBe('issued');
  });

  test('does not pay the invoice when another amount was charged', async () => {
    const job = await createUnconfirmedPayment();
    stripe.completeIntent(job.payment.processorId, 100);

    await sendWebhook(job.payment.processorId);

    expect(await readInvoiceState(job)).toBe('issued');
  });
});

describe('onboarding', () => {
  test('creates one account for direct charges, however many links are asked for', async () => {
    const carrier = await createOnboardedCarrier();

    await createOnboardingLink(carrier);

    expect(stripe.requests.filter(({ path }) => path === '/v2/core/accounts')).toMatchObject([
      {
        params: {
          dashboard: 'full',
          identity: { country: 'pl' },
          defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
          configuration: { merchant: { capabilities: { card_payments: { requested: true } } } },
        },
      },
    ]);
  });

  test('leads from the onboarding’s return address back to the app', async () => {
    await createOnboardedCarrier();
    const { pathname } = new URL(stripe.requests.at(-1).params.use_case.account_onboarding.return_url);

    const response = await fetch(`${server.url}${pathname}`, { redirect: 'manual' });

    expect(response.headers.get('location')).toBe('fleetbook://account/card-payments');
  });

  test.each([
    ['restricted', 'incomplete'],
    ['pending', 'inReview'],
    ['active', 'active'],
    ['rejected', 'rejected'],
  ])('reports the capability status "%s" as "%s"', async (capabilityStatus, status) => {
    expect(await getCardAccount(await createOnboardedCarrier({}, capabilityStatus))).toEqual({ status });
  });

  test('refuses a link to a manager', async () => {
    const manager = await addMember(await createCarrier(server), { role: 'carrierManager' });

    await expect(createOnboardingLink(manager)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('offers no card payment for a carrier without an account', async () => {
    const { shipper, invoice } = await createIssuedInvoice(server);

    expect(await getPaymentOptions(shipper, invoice.id)).toEqual({ acceptsCards: false });
  });

  test('refuses to charge for a carrier that is still in review', async () => {
    const job = await createIssuedInvoice(server, { carrier: await createOnboardedCarrier({}, 'pending') });

    await expect(payInvoice(job)).rejects.toMatchObject({ code: 'card-payment-unavailable' });
  });
});
