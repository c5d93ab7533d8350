import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { TEST_CARDS } from '../../../dev/fakes/server/test-cards';
import { readBody } from './loopback-servers';

export const STRIPE_SECRETS = { secretKey: 'sk_test_loopback', webhookSecret: 'whsec_loopback' };

const CARD_ERROR_BY_NUMBER = {
  [TEST_CARDS.declined.number]: {
    type: 'card_error',
    code: 'card_declined',
    decline_code: 'generic_decline',
  },
  [TEST_CARDS.insufficientFunds.number]: {
    type: 'card_error',
    code: 'card_declined',
    decline_code: 'insufficient_funds',
  },
};

/**
 * Answers the requests that the adapter makes, after Stripe's documentation and the SDK's types.
 * `intercept(request, respond)` can replace an answer, or withhold it by returning undefined.
 */
export async function startLoopbackStripe() {
  const objects = new Map();
  const answerByIdempotencyKey = new Map();

  function createObject(prefix, fields) {
    const object = { id: `${prefix}_${randomUUID().slice(0, 13)}`, ...fields };
    objects.set(object.id, object);
    return { json: object };
  }

  function confirmIntent(intent, params) {
    const { cardNumber } = objects.get(params.payment_method);
    const error = CARD_ERROR_BY_NUMBER[cardNumber];
    if (error) {
      intent.last_payment_error = error;
      return {
        status: 402,
        json: { error: { ...error, message: 'Your card was declined.', payment_intent: intent } },
      };
    }
    if (cardNumber === TEST_CARDS.confirmation.number) {
      intent.status = 'requires_action';
      const redirect = { url: `https://bank.example/${intent.id}`, return_url: params.return_url };
      intent.next_action = { type: 'redirect_to_url', redirect_to_url: redirect };
    } else {
      stripe.completeIntent(intent.id);
    }
    return { json: intent };
  }

  function routeRequest({ path, params }) {
    if (path === '/v1/payment_intents') {
      const { amount, currency } = params;
      const state = {
        status: 'requires_payment_method',
        amount_received: 0,
        last_payment_error: null,
        next_action: null,
      };
      return createObject('pi', { object: 'payment_intent', amount: Number(amount), currency, ...state });
    }
    if (path === '/v1/payment_methods') return createObject('pm', { cardNumber: params['card[number]'] });
    if (path === '/v2/core/account_links')
      return { json: { url: `https://connect.example/${params.account}` } };
    if (path === '/v2/core/accounts') {
      return createObject('acct', {
        configuration: { merchant: { capabilities: { card_payments: { status: 'restricted' } } } },
      });
    }

    const [, id, action] = /\/((?:pi|acct)_[^/]+)\/?(\w*)$/.exec(path);
    const object = objects.get(id);
    if (action !== '' && ['succeeded', 'canceled'].includes(object.status)) {
      return {
        status: 400,
        json: { error: { type: 'invalid_request_error', code: 'payment_intent_unexpected_state' } },
      };
    }
    if (action === 'confirm') return confirmIntent(object, params);
    if (action === 'cancel') object.status = 'canceled';
    return { json: object };
  }

  function answerRequest(request) {
    const key = request.headers['idempotency-key'] ?? randomUUID();
    if (!answerByIdempotencyKey.has(key))
      answerByIdempotencyKey.set(key, structuredClone(routeRequest(request)));
    return answerByIdempotencyKey.get(key);
  }

  const server = createServer(async (incoming, response) => {
    const body = await readBody(incoming);
    if (body === undefined) return;
    const path = new URL(incoming.url, 'http://localhost').pathname;
    const params = path.startsWith('/v2')
      ? JSON.parse(body || '{}')
      : Object.fromEntries(new URLSearchParams(body));
    const request = { method: incoming.method, path, params, headers: incoming.headers };
    stripe.requests.push(request);

    const answer = stripe.intercept ? await stripe.intercept(request, answerRequest) : answerRequest(request);
    if (answer)
      response
        .writeHead(answer.status ?? 200, { 'Content-Type': 'application/json' })
        .end(JSON.stringify(answer.json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const stripe = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    intercept: undefined,
    listIntents: () => [...objects.values()].filter(({ object }) => object === 'payment_intent'),
    completeIntent(id, amount = objects.get(id).amount) {
      Object.assign(objects.get(id), { status: 'succeeded', amount_received: amount, next_action: null });
    },
    setCardPaymentsStatus(accountId, status) {
      objects.get(accountId).configuration.merchant.capabilities.card_payments.status = status;
    },
    reset() {
      Object.assign(stripe, { requests: [], intercept: undefined });
      for (const { id } of stripe.listIntents()) objects.delete(id);
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return stripe;
}
