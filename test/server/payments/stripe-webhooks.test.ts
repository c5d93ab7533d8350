import Stripe from 'stripe';
import { describe, expect, test } from 'vitest';

import { watchInbox } from '../../support/server/inbox';
import { STRIPE_SECRETS } from '../../support/server/loopback-stripe';
import { createUnconfirmedPayment, readInvoiceState, startStripeTestServer } from './stripe-test-server';

const server = await startStripeTestServer();
const { stripe } = server;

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

describe('webhooks', () => {
  test('pays the invoice and notifies once when an event arrives twice', async () => {
    const job = await createUnconfirmedPayment(server);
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
    const job = await createUnconfirmedPayment(server);

    await sendWebhook(job.payment.processorId);

    expect(await readInvoiceState(job)).toBe('issued');
  });

  test('does not pay the invoice when another amount was charged', async () => {
    const job = await createUnconfirmedPayment(server);
    stripe.completeIntent(job.payment.processorId, 100);

    await sendWebhook(job.payment.processorId);

    expect(await readInvoiceState(job)).toBe('issued');
  });
});
