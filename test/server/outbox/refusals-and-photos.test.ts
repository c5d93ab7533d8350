import { cancelDelivery, getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from 'vitest';

import { createDriverPhone } from '../../support/server/driver-phone';
import { createAssignedJob, createJobInStatus, recordStatus } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { fetchPhoto, listPings } from '../../support/server/tracking-factories';

const server = await startTestServer();

async function deliverWithPhoto() {
  const job = await createJobInStatus(server, 'atDropoff');
  const phone = await createDriverPhone(job);
  const { photoId } = await phone.photos.addPhoto('camera');
  await phone.tap('delivered', { proof: { recipient: 'J. Weber', photoIds: [photoId] } });
  return { ...job, phone, photoId };
}

function assignNextJob({ carrier, driver }) {
  return createAssignedJob(server, { carrier, driver });
}

async function getStatus({ shipper, delivery }) {
  return (await getDelivery(shipper, delivery.id)).status;
}

function interceptPhotos(phone, answer) {
  phone.intercept = (request, send) => (request.resource === 'photos' ? answer() : send());
}

test('shows the shipper the photo of an offline delivery after a restart and a reconnect', async () => {
  const { phone, photoId, shipper, delivery } = await deliverWithPhoto();
  phone.network.setOnline(false);
  await phone.flush();
  phone.restart();
  phone.network.setOnline(true);

  await phone.flush();

  expect((await getDelivery(shipper, delivery.id)).proof.photoIds).toEqual([photoId]);
  expect((await fetchPhoto(shipper, delivery.id, photoId)).status).toBe(200);
});

test('deletes the photo file once the server has acknowledged it', async () => {
  const { phone } = await deliverWithPhoto();

  await phone.flush();

  expect(phone.photos.files.size).toBe(0);
});

test('keeps the photo when a captive portal answers its upload with 200', async () => {
  const { phone, photoId } = await deliverWithPhoto();
  interceptPhotos(phone, () => new Response('<h1>Welcome</h1>'));

  await phone.flush();

  expect(await phone.listUnsent()).toEqual([['photo', 1, null]]);
  expect(await phone.photos.hasPhoto(photoId)).toBe(true);
});

test('sends a later job’s status while a photo upload hangs', async () => {
  const job = await deliverWithPhoto();
  const nextJob = await assignNextJob(job);
  interceptPhotos(job.phone, () => new Promise(() => undefined));
  await job.phone.tap('atPickup', { job: nextJob.delivery });

  void job.phone.flush();

  await expect.poll(() => getStatus(nextJob), { timeout: 15_000 }).toBe('atPickup');
});

test.each([
  ['photo-missing', (phone) => phone.photos.files.clear()],
  [
    'payload-too-large',
    (phone) => interceptPhotos(phone, () => new Response('<h1>413</h1>', { status: 413 })),
  ],
])('sets a photo aside as %s and still syncs the statuses and a later job', async (refusal, causeFailure) => {
  const job = await deliverWithPhoto();
  const nextJob = await assignNextJob(job);
  await job.phone.tap('atPickup', { job: nextJob.delivery });
  causeFailure(job.phone);

  await job.phone.flush();

  expect(await job.phone.listUnsent()).toEqual([['photo', 1, refusal]]);
  expect([await getStatus(job), await getStatus(nextJob)]).toEqual(['delivered', 'atPickup']);
});

test('sets aside the entries of a job that was cancelled meanwhile, and stops tracking', async () => {
  const job = await createAssignedJob(server);
  const phone = await createDriverPhone(job);
  await phone.tap('atPickup');
  await phone.drive(2);
  await cancelDelivery(job.shipper, job.delivery.id);

  await phone.flush();

  expect(await phone.listUnsent()).toEqual([
    ['atPickup', 1, 'job-cancelled'],
    ['sharing', 1, 'job-cancelled'],
    ['ping', 2, 'job-cancelled'],
  ]);
  expect(await phone.location.isTracking()).toBe(false);
});

test('syncs the next job behind a cancelled one', async () => {
  const job = await createAssignedJob(server);
  const nextJob = await assignNextJob(job);
  const phone = await createDriverPhone(job);
  await phone.tap('atPickup');
  await phone.tap('atPickup', { job: nextJob.delivery });
  await cancelDelivery(job.shipper, job.delivery.id);

  await phone.flush();

  expect(await getStatus(nextJob)).toBe('atPickup');
  expect(await phone.location.isTracking()).toBe(true);
});

test('sends refused entries again on retry', async () => {
  const openTrip = await createJobInStatus(server, 'atDropoff');
  const job = await assignNextJob(openTrip);
  const phone = await createDriverPhone(job);
  await phone.tap('atPickup');
  await phone.drive(2);
  await phone.flush();
  await recordStatus(openTrip.carrier, openTrip.delivery.id, 'delivered');

  await phone.retry();

  expect(await getStatus(job)).toBe('atPickup');
  expect(await listPings(job.shipper, job.delivery.id)).toHaveLength(2);
});
