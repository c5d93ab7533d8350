import { randomUUID } from 'node:crypto';

import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_JOB } from '@fleetbook/domain/tracking/photos.schemas';
import { cancelBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { listPhotos } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  addDriver,
  addSlot,
  addTruck,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  createShipper,
  requestBooking,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { fetchPhoto, handOver, putPhoto } from '../../support/server/tracking-factories';

const server = await startTestServer();
const PHOTO_ID = randomUUID();

function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: '#b08d57' } }).jpeg();
}

async function uploadImage({ driver, delivery }, image = createImage(), photoId = PHOTO_ID) {
  return putPhoto(driver, delivery.id, photoId, await image.toBuffer());
}

async function readPhotoMetadata({ shipper, delivery }) {
  const response = await fetchPhoto(shipper, delivery.id, PHOTO_ID);
  return sharp(await response.arrayBuffer()).metadata();
}

test.each(['atDropoff', 'delivered'])('serves the shipper a photo uploaded in status %s', async (status) => {
  const job = await createJobInStatus(server, status);

  await uploadImage(job);

  expect(await readPhotoMetadata(job)).toMatchObject({ format: 'jpeg', width: 40, height: 20 });
});

test('lists the photos that have arrived', async () => {
  const job = await createJobInStatus(server, 'delivered');

  await uploadImage(job);

  expect(await listPhotos(job.shipper, job.delivery.id)).toEqual({ photoIds: [PHOTO_ID] });
});

test('turns a photo with EXIF orientation 6 upright', async () => {
  const job = await createJobInStatus(server, 'delivered');

  await uploadImage(job, createImage().withMetadata({ orientation: 6 }));

  expect(await readPhotoMetadata(job)).toMatchObject({ width: 20, height: 40 });
});

test('removes GPS tags', async () => {
  const job = await createJobInStatus(server, 'delivered');

  await uploadImage(
    job,
    createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 13/1 0/1' } }),
  );

  expect((await readPhotoMetadata(job)).exif).toBeUndefined();
});

test('acknowledges a second upload of an id and keeps the first', async () => {
  const job = await createJobInStatus(server, 'delivered');
  await uploadImage(job);

  const response = await uploadImage(job, createImage(99, 99));

  expect(response.status).toBe(200);
  expect((await readPhotoMetadata(job)).width).toBe(40);
});

test.each([
  ['text', 'invalid-photo', async () => 'not an image'],
  ['an empty body', 'invalid-photo', async () => ''],
  [
    'a truncated JPEG',
    'invalid-photo',
    async () => (await createImage(900, 900).toBuffer()).subarray(0, 1000),
  ],
  ['an SVG', 'invalid-photo', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['over 50 megapixels', 'invalid-photo', () => createImage(7100, 7100).toBuffer()],
  ['over 10 MB', 'payload-too-large', async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
])('refuses %s with %s', async (_body, code, createBody) => {
  const { driver, delivery } = await createJobInStatus(server, 'delivered');

  const response = await putPhoto(driver, delivery.id, PHOTO_ID, await createBody());

  expect(await response.json()).toMatchObject({ code });
});

test('refuses a body that is not an image type', async () => {
  const { driver, delivery } = await createJobInStatus(server, 'delivered');

  const response = await putPhoto(driver, delivery.id, PHOTO_ID, '{}', 'application/json');

  expect(response.status).toBe(415);
});

test('bounds the number of photos of a job', async () => {
  const job = await createJobInStatus(server, 'delivered');

  await Promise.all(
    Array.from({ length: MAX_PHOTOS_PER_JOB + 2 }, () => uploadImage(job, createImage(), randomUUID())),
  );

  expect((await listPhotos(job.shipper, job.delivery.id)).photoIds).toHaveLength(MAX_PHOTOS_PER_JOB);
});

test('refuses an upload by the shipper', async () => {
  const { shipper, delivery } = await createJobInStatus(server, 'delivered');

  expect((await uploadImage({ driver: shipper, delivery })).status).toBe(403);
});

test('tells a former driver that the job is reassigned', async () => {
  const job = await createJobInStatus(server, 'atDropoff');
  await handOver(job);

  const response = await uploadImage(job);

  expect(await response.json()).toMatchObject({ code: 'job-reassigned' });
});

test.each([
  ['another shipper', () => createShipper(server)],
  ['another carrier', () => createCarrier(server)],
  ['another driver', (job) => addDriver(job.carrier)],
])('hides a photo from %s', async (_user, createViewer) => {
  const job = await createJobInStatus(server, 'delivered');
  await uploadImage(job);

  const response = await fetchPhoto(await createViewer(job), job.delivery.id, PHOTO_ID);

  expect(response.status).toBe(404);
});

test("hides a photo from the delivery's next carrier", async () => {
  const job = await createAssignedJob(server);
  await uploadImage(job);
  await cancelBooking(job.shipper, job.booking.id);
  const nextCarrier = await createCarrier(server);
  await requestBooking(job.shipper, job.delivery, await addSlot(nextCarrier, await addTruck(nextCarrier)));

  const response = await fetchPhoto(nextCarrier, job.delivery.id, PHOTO_ID);

  expect(response.status).toBe(404);
});
