import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import { DEFAULT_NOTIFICATION_PREFERENCES } from '@fleetbook/domain/notifications/notifications.schemas';
import { declineBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import {
  registerPushToken,
  updateNotificationPreferences,
} from '@fleetbook/mobile/src/features/notifications/notifications.api';
import { afterEach, expect, test, vi } from 'vitest';

import { addMember, createCarrier, createPendingBooking } from '../../support/server/factories';
import { runDelayedTasks, watchInbox } from '../../support/server/inbox';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer((context) => {
  context.logger.level = 'silent';
});
const { mailer, notifier } = server.context;

afterEach(() => vi.restoreAllMocks());

async function createWatchedCarrier() {
  const carrier = await createCarrier(server);
  return { carrier, inbox: await watchInbox(carrier) };
}

const countMessages = async (inbox) => ({
  pushes: (await inbox.readPushes()).length,
  emails: (await inbox.readEmails()).length,
});

test('skips the channel that a member turned off for the category', async () => {
  const { carrier, inbox } = await createWatchedCarrier();
  const categories = {
    ...DEFAULT_NOTIFICATION_PREFERENCES.categories,
    bookings: { push: true, email: false },
  };
  await updateNotificationPreferences(carrier, { categories, ownDeliveriesOnly: false });

  await createPendingBooking(server, { carrier });

  expect(await countMessages(inbox)).toEqual({ pushes: 1, emails: 0 });
});

test("skips a colleague's delivery for a dispatcher who follows only their own", async () => {
  const { shipper, carrier, booking } = await createPendingBooking(server);
  const dispatcher = await addMember(shipper, { role: 'dispatcher' });
  await updateNotificationPreferences(dispatcher, {
    ...DEFAULT_NOTIFICATION_PREFERENCES,
    ownDeliveriesOnly: true,
  });
  const inbox = await watchInbox(dispatcher);

  await declineBooking(carrier, booking.id);

  expect(await countMessages(inbox)).toEqual({ pushes: 0, emails: 0 });
});

test('retries a failed email without repeating the push', async () => {
  const { carrier, inbox } = await createWatchedCarrier();
  await createPendingBooking(server, { carrier });
  vi.spyOn(mailer, 'sendEmail').mockRejectedValueOnce(new Error('SMTP is down'));
  await server.runQueuedTasks();

  await runDelayedTasks(server);

  expect(await countMessages(inbox)).toEqual({ pushes: 1, emails: 1 });
});

test('retries a failed push without repeating the email', async () => {
  const { carrier, inbox } = await createWatchedCarrier();
  await createPendingBooking(server, { carrier });
  vi.spyOn(notifier, 'sendPushes').mockResolvedValueOnce([
    { status: 'failed', reason: 'MessageRateExceeded' },
  ]);
  await server.runQueuedTasks();

  await runDelayedTasks(server);

  expect(await countMessages(inbox)).toEqual({ pushes: 1, emails: 1 });
});

test.each([
  ['ticket', { status: 'unregistered' }],
  ['receipt', { status: 'ok', receiptId: 'r1' }],
])('stops pushing to a token whose %s says that the app is gone', async (_source, ticket) => {
  const { carrier, inbox } = await createWatchedCarrier();
  vi.spyOn(notifier, 'sendPushes').mockResolvedValueOnce([ticket]);
  vi.spyOn(notifier, 'getReceipts').mockResolvedValue({ r1: { status: 'unregistered' } });
  await createPendingBooking(server, { carrier });
  await server.runQueuedTasks();
  await runDelayedTasks(server);

  await createPendingBooking(server, { carrier });

  expect(await inbox.readPushes()).toEqual([]);
});

test('gives a token to the last member who registered it', async () => {
  const { carrier, inbox } = await createWatchedCarrier();
  await registerPushToken(await createCarrier(server), { token: inbox.token });

  await createPendingBooking(server, { carrier });

  expect(await inbox.readPushes()).toEqual([]);
});

test('stops pushing to a phone that signed out', async () => {
  const { shipper, carrier, booking } = await createPendingBooking(server);
  const inbox = await watchInbox(shipper);
  await shipper.send({ method: 'DELETE', path: '/v1/sessions/current', responseSchema: emptyResponseSchema });

  await declineBooking(carrier, booking.id);

  expect(await inbox.readPushes()).toEqual([]);
});

test('keeps a push with the longest reason under 4,096 bytes', async () => {
  const { shipper, carrier, booking } = await createPendingBooking(server);
  const inbox = await watchInbox(shipper);

  await declineBooking(carrier, booking.id, { reason: '🚚'.repeat(1000) });

  const [push] = await inbox.readPushes();
  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
});

test("redirects an email's button into the app", async () => {
  const response = await fetch(`${server.url}/open?path=/invoices/42`, { redirect: 'manual' });

  expect(response.headers.get('location')).toBe('fleetbook://invoices/42');
});
