import { createExpoNotifier } from '@fleetbook/server/adapters/expo-notifier';
import { expect, onTestFinished, test } from 'vitest';

import { startHttpServer } from '../../support/server/loopback-servers';

const MESSAGE = {
  token: 'ExponentPushToken[a]',
  title: 'Loaded',
  body: 'On the way',
  channelId: 'trips',
  data: { type: 'status' },
};
const UNREGISTERED = {
  status: 'error',
  message: 'Not registered',
  details: { error: 'DeviceNotRegistered' },
};

const acceptAll = ({ body }) => ({
  json: { data: body.map(({ to }) => ({ status: 'ok', id: `receipt-${to}` })) },
});

async function startNotifier(respond, options = {}) {
  const server = await startHttpServer(respond);
  onTestFinished(server.close);
  return { ...server, notifier: createExpoNotifier({ url: server.url, ...options }) };
}

test('posts a visible, high-priority message with the access token', async () => {
  const { notifier, requests } = await startNotifier(acceptAll, { accessToken: 'secret' });

  await notifier.sendPushes([MESSAGE]);

  const { token, ...content } = MESSAGE;
  expect(requests).toMatchObject([
    {
      url: { pathname: '/--/api/v2/push/send' },
      headers: { authorization: 'Bearer secret' },
      body: [{ ...content, to: token, priority: 'high' }],
    },
  ]);
});

test('sends at most 100 messages a request', async () => {
  const { notifier, requests } = await startNotifier(acceptAll);

  await notifier.sendPushes(Array(250).fill(MESSAGE));

  expect(requests.map(({ body }) => body.length)).toEqual([100, 100, 50]);
});

test('returns the outcome of each ticket in order', async () => {
  const tickets = [
    { status: 'ok', id: 'r1' },
    UNREGISTERED,
    { status: 'error', details: { error: 'MessageRateExceeded' } },
  ];
  const { notifier } = await startNotifier(() => ({ json: { data: tickets } }));

  expect(await notifier.sendPushes([MESSAGE, MESSAGE, MESSAGE])).toEqual([
    { status: 'ok', receiptId: 'r1' },
    { status: 'unregistered' },
    { status: 'failed', reason: 'MessageRateExceeded' },
  ]);
});

test('returns the receipts that are ready', async () => {
  const { notifier } = await startNotifier(() => ({ json: { data: { r1: UNREGISTERED } } }));

  expect(await notifier.getReceipts(['r1', 'r2'])).toEqual({ r1: { status: 'unregistered' } });
});

test('rejects when the service answers 429', async () => {
  const { notifier } = await startNotifier(() => ({
    status: 429,
    json: { errors: [{ code: 'TOO_MANY_REQUESTS' }] },
  }));

  await expect(notifier.sendPushes([MESSAGE])).rejects.toThrow('HTTP 429');
});

test('rejects when the service never answers', async () => {
  const { notifier } = await startNotifier(() => undefined, { timeoutMs: 50 });

  await expect(notifier.sendPushes([MESSAGE])).rejects.toMatchObject({ name: 'TimeoutError' });
});
