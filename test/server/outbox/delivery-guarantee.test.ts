import { deleteCurrentSession } from '@fleetbook/mobile/src/features/auth/auth.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, onTestFinished, test, vi } from 'vitest';

import {
  answerWithError,
  createDriverPhone,
  createTrackingPhone,
  loseResponse,
} from '../../support/server/driver-phone';
import { addDriver, createAssignedJob, createJobInStatus, createUser } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { listPings } from '../../support/server/tracking-factories';

const server = await startTestServer();

async function startTrip() {
  const job = await createJobInStatus(server, 'inTransit');
  return { ...job, phone: await createTrackingPhone(job) };
}

async function getStatus({ shipper, delivery }) {
  return (await getDelivery(shipper, delivery.id)).status;
}

async function listPingTimes({ shipper, delivery }) {
  return (await listPings(shipper, delivery.id)).map(({ at }) => at);
}

function useFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
}

test('sends statuses and pings in the order in which they were recorded', async () => {
  const { phone } = await startTrip();
  phone.network.setOnline(false);
  await phone.drive(3);
  await phone.tap('atDropoff');
  await phone.drive(2);
  await phone.tap('delivered');
  phone.network.setOnline(true);

  await phone.flush();

  expect(phone.requests.map(({ body }) => body.status ?? body.pings.length)).toEqual([
    3,
    'atDropoff',
    2,
    'delivered',
  ]);
});

test('stores four pings when A, B, C lose their response and are sent again with D', async () => {
  const trip = await startTrip();
  trip.phone.intercept = loseResponse;
  const firstTimes = await trip.phone.drive(3);
  trip.phone.intercept = undefined;

  const lastTimes = await trip.phone.drive(1);

  expect(await listPingTimes(trip)).toEqual([...firstTimes, ...lastTimes]);
});

test('syncs the rest of the batch and Delivered behind a ping with latitude 91', async () => {
  const trip = await startTrip();
  const { phone } = trip;
  await phone.tap('atDropoff');
  const [impossibleFix, validFix] = phone.buildFixes(2);
  await phone.location.emitFixes([{ ...impossibleFix, lat: 91 }, validFix]);
  await phone.tap('delivered');

  await phone.flush();

  expect(await listPingTimes(trip)).toEqual([validFix.at]);
  expect(await getStatus(trip)).toBe('delivered');
});

test.each([
  ['401', answerWithError(401, 'unauthenticated')],
  ['429', answerWithError(429, 'rate-limited')],
  ['500', answerWithError(500, 'internal-error')],
  ['a proxy’s 404 page', () => new Response('<h1>Not found</h1>', { status: 404 })],
  ['a captive portal’s HTML with 200', () => new Response('<h1>Welcome</h1>')],
])('keeps every entry pending when the answer is %s', async (_name, answer) => {
  const { phone } = await startTrip();
  phone.intercept = answer;
  await phone.tap('atDropoff');
  await phone.drive(2);

  await phone.flush();

  expect(await phone.listUnsent()).toEqual([
    ['atDropoff', 1, null],
    ['ping', 2, null],
  ]);
});

test('makes no request after a 401', async () => {
  const { phone, driver } = await startTrip();
  await deleteCurrentSession(driver);
  await phone.drive(1);

  await phone.flush();

  expect(phone.requests).toHaveLength(1);
});

test('resumes after a 401 when the same user signs in again', async () => {
  const trip = await startTrip();
  await deleteCurrentSession(trip.driver);
  const times = await trip.phone.drive(1);
  await trip.phone.signIn(await createUser(server, trip.driver.email));

  await trip.phone.flush();

  expect(await listPingTimes(trip)).toEqual(times);
});

test('times out and keeps the entry when the server never answers', async () => {
  const { phone } = await startTrip();
  await phone.tap('atDropoff');
  phone.intercept = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  useFakeTimeouts();

  await Promise.all([phone.flush(), vi.advanceTimersByTimeAsync(15_000)]);

  expect(await phone.listUnsent()).toEqual([['atDropoff', 1, null]]);
});

test('sends the 7,200 pings of 8 offline hours in order, in 15 requests', async () => {
  const trip = await startTrip();
  const { phone } = trip;
  phone.network.setOnline(false);
  const times = await phone.drive(7200, { intervalSeconds: 4, stepMeters: 100.1 });
  phone.network.setOnline(true);

  await phone.flush();

  expect(phone.requests).toHaveLength(15);
  expect(phone.requests.flatMap(({ body }) => body.pings.map(({ at }) => at))).toEqual(times);
  expect(await listPingTimes(trip)).toEqual(times);
});

test('applies a status once when the app is killed between the tap and the response', async () => {
  const { phone, shipper, delivery } = await startTrip();
  await phone.tap('atDropoff');
  await new Promise((resolve) => {
    phone.intercept = (_request, send) => new Promise(() => send().then(resolve));
    void phone.flush();
  });
  phone.intercept = undefined;
  phone.restart();

  await phone.flush();

  const { timeline } = await getDelivery(shipper, delivery.id);
  expect(timeline.filter(({ type }) => type === 'atDropoff')).toHaveLength(1);
  expect(await phone.listUnsent()).toEqual([]);
});

test('sends nothing of one driver while another is signed in', async () => {
  const { phone, carrier, driver } = await startTrip();
  await phone.tap('atDropoff');
  await phone.signIn(await addDriver(carrier, { name: 'Olena Shevchuk' }));

  await phone.flush();

  expect(phone.requests).toEqual([]);
  expect(await phone.listUnsent(driver.member)).toEqual([['atDropoff', 1, null]]);
});

test('queues pings while the token cannot be read because the phone is locked', async () => {
  const { phone } = await startTrip();
  phone.secureStorage.isLocked = true;

  await phone.drive(2);

  expect(await phone.listUnsent()).toEqual([['ping', 2, null]]);
});

test('does not send from the location task during the backoff', async () => {
  const { phone } = await startTrip();
  phone.intercept = answerWithError(429, 'rate-limited');
  await phone.drive(1);

  await phone.drive(1, { intervalSeconds: 0.5, stepMeters: 200 });

  expect(phone.requests).toHaveLength(1);
});

test('retries by itself, with growing delays, while the app is open', async () => {
  const { phone } = await startTrip();
  await phone.tap('atDropoff');
  useFakeTimeouts();
  const attemptSeconds = [];
  let elapsedSeconds = 0;
  phone.intercept = () => {
    attemptSeconds.push(elapsedSeconds);
    throw new TypeError('Network request failed');
  };

  onTestFinished(phone.open());
  for (; attemptSeconds.length < 5; elapsedSeconds += 1) await vi.advanceTimersByTimeAsync(1000);

  expect(attemptSeconds[1] - attemptSeconds[0]).toBeLessThanOrEqual(2);
  expect(attemptSeconds[4] - attemptSeconds[3]).toBeGreaterThanOrEqual(7);
});

test('sends when the app returns to the foreground', async () => {
  const trip = await startTrip();
  onTestFinished(trip.phone.open());
  await trip.phone.flush();
  await trip.phone.tap('atDropoff');

  trip.phone.appLifecycle.setForeground(true);

  await expect.poll(() => getStatus(trip), { timeout: 15_000 }).toBe('atDropoff');
});

test('never sends an undone status, and keeps the pings behind it', async () => {
  const trip = await startTrip();
  await trip.phone.tap('atDropoff');
  const times = await trip.phone.drive(1);

  await trip.phone.undo();
  await trip.phone.flush();

  expect(await getStatus(trip)).toBe('inTransit');
  expect(await listPingTimes(trip)).toEqual(times);
});

test('leaves no trip behind when the arrival at pickup is undone', async () => {
  const phone = await createDriverPhone(await createAssignedJob(server));
  await phone.tap('atPickup');
  await phone.drive(1);

  await phone.undo();

  expect(await phone.listUnsent()).toEqual([]);
  expect(await phone.location.isTracking()).toBe(false);
});
