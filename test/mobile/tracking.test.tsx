import { getPhotoPath, sendLocationSharing } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePhotos } from '../../dev/fakes/mobile/fake-photos';
import { renderApp } from '../support/mobile/render-app';
import { goOffline, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createJobInStatus, createShipper, getTimeAfter, recordStatus } from '../support/server/factories';
import { createJobLoadedAgo, postPings } from '../support/server/tracking-factories';

async function openMapWithMarker(given?) {
  const job = await createJobLoadedAgo(server, 1, given);
  await postPings(job);
  const app = await renderApp({ user: job.shipper, path: '/map' });
  return { job, app, marker: await screen.findByTestId('vehicle-marker-live') };
}

test('says so when no truck is on the road', async () => {
  await renderApp({ user: await createShipper(server), path: '/map' });

  expect(await screen.findByText('No trucks on the road')).toBeOnTheScreen();
});

test('has no marker before the first position, and the row says why', async () => {
  const { shipper } = await createJobInStatus(server, 'inTransit');

  await renderApp({ user: shipper, path: '/map' });

  expect(await screen.findByText('No position yet')).toBeOnTheScreen();
  expect(screen.queryByTestId(/vehicle-marker/)).toBeNull();
});

test('says when the driver does not share the location', async () => {
  const { carrier, driver, delivery } = await createJobInStatus(server, 'inTransit');
  await sendLocationSharing(driver, delivery.id, { state: 'off' });

  await renderApp({ user: carrier, path: '/jobs/map' });

  expect(await screen.findByText('Location not shared')).toBeOnTheScreen();
});

test('says how late the truck will be', async () => {
  const dropoff = { windowStart: getTimeAfter(server, 3), windowEnd: getTimeAfter(server, 4) };

  await openMapWithMarker({ deliveryInput: { dropoff } });

  expect(screen.getByText(/^5 h \d+ min late$/)).toBeOnTheScreen();
});

test('turns a marker grey when its truck falls silent', async () => {
  const { app } = await openMapWithMarker();

  app.dependencies.clock.advance(6 * 60_000);

  expect(await screen.findByTestId('vehicle-marker-stale')).toHaveTextContent(/6 min/);
});

test('opens the delivery from its marker', async () => {
  const { job, app, marker } = await openMapWithMarker();

  fireEvent.press(marker);

  await app.waitForPathname(`/deliveries/${job.delivery.id}`);
});

test('keeps the markers offline, under a banner', async () => {
  const { app } = await openMapWithMarker();

  goOffline(app);

  expect(await screen.findByText(/Showing the last known positions/)).toBeOnTheScreen();
  expect(screen.getByTestId('vehicle-marker-live')).toBeOnTheScreen();
});

test('removes a truck once it has delivered', async () => {
  const { job } = await openMapWithMarker();

  for (const status of ['atDropoff', 'delivered']) await recordStatus(job.driver, job.delivery.id, status);

  expect(await screen.findByText('No trucks on the road')).toBeOnTheScreen();
});

describe('the proof of delivery', () => {
  /** The photos are taken, and stay on the driver's phone until `uploadPhoto` is called. */
  async function deliverWithPhotos(photoCount) {
    const { shipper, driver, delivery } = await createJobInStatus(server, 'atDropoff');
    const photos = createFakePhotos(server);
    const results = await Promise.all(Array.from({ length: photoCount }, () => photos.addPhoto('camera')));
    const photoIds = results.map((result) => result.photoId);
    await recordStatus(driver, delivery.id, 'delivered', { proof: { recipient: 'J. Weber', photoIds } });

    const uploadPhoto = (photoId) =>
      photos.uploadPhoto({
        photoId,
        url: server.url + getPhotoPath(delivery.id, photoId),
        headers: { Authorization: `Bearer ${driver.token}` },
        timeoutMs: 15_000,
      });
    const openDelivery = () => renderApp({ user: shipper, path: `/deliveries/${delivery.id}` });
    return { photoIds, uploadPhoto, openDelivery };
  }

  test('replaces "Still uploading" with the photo when it arrives', async () => {
    const { photoIds, uploadPhoto, openDelivery } = await deliverWithPhotos(1);
    await openDelivery();
    await screen.findByText('Still uploading');

    await uploadPhoto(photoIds[0]);

    await waitFor(() => expect(screen.queryByText('Still uploading')).toBeNull());
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('steps through the photos full screen', async () => {
    const { photoIds, uploadPhoto, openDelivery } = await deliverWithPhotos(2);
    await Promise.all(photoIds.map(uploadPhoto));
    await openDelivery();
    await pressButton('Photo 1 of 2');

    await pressButton('Next photo');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });
});
