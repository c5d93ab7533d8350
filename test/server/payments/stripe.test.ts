import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { cancelPayment, listPayments } from '@fleetbook/mobile/src/features/payments/payments.api';
import { sweepPendingPayments } from '@fleetbook/server/features/payments/payments.jobs';
import { describe, expect, onTestFinished, test } from 'vitest';

import { TEST_CARDS } from '../../../dev/fakes/server/test-cards';
import { dumpDatabase } from '../../support/server/dump-database';
import { createClient } from '../../support/server/factories';
import { createIssuedInvoice } from '../../support/server/invoice-factories';
import { payInvoice } from '../../support/server/payment-factories';
import {
  createOnboardedCarrier,
  createPayableInvoice,
  createUnconfirmedPayment,
  readInvoiceState,
  startStripeTestServer,
} from './stripe-test-server';

const server = await startStripeTestServer();
const { stripe, logLines } = server;

const SERVER_ERROR = { status: 500, json: { error: { type: 'api_error' } } };

describe('charges', () => {
  test('creates the intent, then the card, then confirms, each on the carrier’s account with its own key', async () => {
    const job = await createPayableInvoice(server);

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
      const carrier = await createOnboardedCarrier(server, { currency });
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
      const payment = await payInvoice(await createPayableInvoice(server), TEST_CARDS[reason]);

      expect(payment).toMatchObject({ status: 'failed', failureReason: reason });
    },
  );

  test('reports an amount that Stripe refuses', async () => {
    const job = await createPayableInvoice(server);
    const refusal = {
      status: 400,
      json: { error: { type: 'invalid_request_error', code: 'amount_too_large' } },
    };
    stripe.intercept = (request, respond) =>
      request.path === '/v1/payment_intents' ? refusal : respond(request);

    expect(await payInvoice(job)).toMatchObject({ status: 'failed', failureReason: 'amountOutOfRange' });
  });

  test('keeps the payment pending when the confirmation answers 500', async () => {
    const job = await createPayableInvoice(server);
    stripe.intercept = (request, respond) =>
      request.path.endsWith('/confirm') ? SERVER_ERROR : respond(request);

    expect((await payInvoice(job)).status).toBe('pending');
  });

  test('cancels, after two minutes, an intent that no card reached', async () => {
    const job = await createPayableInvoice(server);
    stripe.intercept = (request, respond) =>
      request.path.endsWith('/confirm') ? SERVER_ERROR : respond(request);
    await payInvoice(job);
    server.clock.advance({ minutes: 2 });

    await sweepPendingPayments(server.context);

    expect(stripe.listIntents()).toMatchObject([{ status: 'canceled' }]);
    expect((await listPayments(job.shipper, job.invoice.id)).items).toMatchObject([{ status: 'failed' }]);
  });

  test('pays the invoice when the bank confirms just before the payer cancels', async () => {
    const job = await createUnconfirmedPayment(server);
    stripe.completeIntent(job.payment.processorId);

    await cancelPayment(job.shipper, job.payment);

    expect(await readInvoiceState(job)).toBe('paid');
  });

  test('pays the invoice once when a server is killed between the charge and its record', async () => {
    const job = await createPayableInvoice(server);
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
    const job = await createPayableInvoice(server);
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
