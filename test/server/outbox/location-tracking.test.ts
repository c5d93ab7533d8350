import { reassignBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { writeProfile } from '@fleetbook/mobile/src/sync/session-storage';
import { expect, test } from 'vitest';

import { createDriverPhone, createTrackingPhone } from '../../support/server/driver-phone';
import {
  addDriver,
  createAssignedJob,
  createJobInStatus,
  getTimeAfter,
  recordStatus,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { listPings } from '../../support/server/tracking-factories';

const server = await startTestServer();

async function startTrip(status = 'inTransit') {
  const job = await createJobInStatus(server, status);
  return { ...job, phone: await createTrackingPhone(job) };
}

async function countPings({ shipper, delivery }) {
  return (await listPings(shipper, delivery.id)).length;
}

async function getLocationSharing({ shipper, delivery }) {
  return (await getDelivery(shipper, delivery.id)).locationSharing;
}

test('sends a ping every 30 s during 20 minutes at the dock', async () => {
  const trip = await startTrip('atPickup');

  await trip.phone.drive(600, { intervalSeconds: 2 });

  expect(await countPings(trip)).toBe(40);
});

test('continues from the last kept fix in a process that the location task started', async () => {
  const trip = await startTrip();
  const [firstTime] = await trip.phone.drive(1);
  trip.phone.restart();

  const times = await trip.phone.drive(3, { intervalSeconds: 10 });

  expect((await listPings(trip.shipper, trip.delivery.id)).map(({ at }) => at)).toEqual([
    firstTime,
    times[2],
  ]);
});

test('resumes tracking after a restart', async () => {
  const { phone } = await startTrip();
  await phone.location.stopTracking();
  phone.restart();

  await phone.resumeTrip();

  expect(await phone.location.isTracking()).toBe(true);
});

test('does not send a cached fix from before the trip', async () => {
  const { phone } = await startTrip();

  await phone.location.emitFixes([{ lat: 50, lng: 19, at: getTimeAfter(server, -1) }]);

  expect(phone.requests).toEqual([]);
});

test('tracks from an arrival at pickup that is still unsent', async () => {
  const phone = await createDriverPhone(await createAssignedJob(server));
  phone.network.setOnline(false);

  await phone.tap('atPickup');

  expect(await phone.location.isTracking()).toBe(true);
});

test('stops tracking at a Delivered that is still unsent', async () => {
  const { phone } = await startTrip('atDropoff');
  phone.network.setOnline(false);

  await phone.tap('delivered');

  expect(await phone.location.isTracking()).toBe(false);
});

test('stops tracking in the background after the job went to another driver', async () => {
  const { phone, carrier, booking } = await startTrip();
  const otherDriver = await addDriver(carrier, { name: 'Olena Shevchuk' });
  await reassignBooking(carrier, booking.id, { driverId: otherDriver.member.driverId });

  await phone.drive(1, { intervalSeconds: 600 });

  expect(await phone.location.isTracking()).toBe(false);
});

test('stops tracking in the background after the office recorded Delivered', async () => {
  const { phone, carrier, delivery } = await startTrip('atDropoff');
  await recordStatus(carrier, delivery.id, 'delivered');

  await phone.drive(1, { intervalSeconds: 600 });

  expect(await phone.location.isTracking()).toBe(false);
});

test('records nothing and stops when the location task runs after sign-out', async () => {
  const { phone } = await startTrip();
  await writeProfile(phone.keyValueStorage, null);

  await phone.drive(1);

  expect(await phone.listUnsent()).toEqual([]);
  expect(await phone.location.isTracking()).toBe(false);
});

test.each([
  ['permission is denied', { foreground: 'denied' }],
  ['location services are off', { areServicesEnabled: false }],
])('sends the status and tells the shipper when %s', async (_name, access) => {
  const job = await createAssignedJob(server);
  const phone = await createDriverPhone(job);
  Object.assign(phone.location.access, access);

  await phone.tap('atPickup');
  await phone.flush();

  expect(await getDelivery(job.shipper, job.delivery.id)).toMatchObject({
    status: 'atPickup',
    locationSharing: 'off',
  });
});

test('tells the shipper when permission is granted again', async () => {
  const job = await createAssignedJob(server);
  const phone = await createDriverPhone(job);
  phone.location.access.foreground = 'denied';
  await phone.tap('atPickup');
  phone.location.access.foreground = 'granted';

  await phone.resumeTrip();
  await phone.flush();

  expect(await getLocationSharing(job)).toBe('on');
});
