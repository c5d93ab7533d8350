import { screen } from '@testing-library/react-native';

import { openTrip, restartApp, waitForServer, waitForTracking } from '../support/mobile/driver-app';
import { fillField, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createJobInStatus } from '../support/server/factories';

async function openProof() {
  const job = await createJobInStatus(server, 'atDropoff');
  const app = await openTrip(job);
  await pressButton('Add proof of delivery');
  await fillField('Received by', 'J. Weber');
  return { job, app };
}

async function takePhoto(number) {
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: `Remove photo ${number}` });
}

test('needs a photo or a note', async () => {
  await openProof();

  await pressButton('Delivered');

  expect(await screen.findByText('Take a photo or write a note')).toBeOnTheScreen();
});

test('delivers with a photo, and ends tracking', async () => {
  const { job, app } = await openProof();
  await takePhoto(1);

  await pressButton('Delivered');

  await screen.findByText('Proof sent');
  await waitForServer(job, {
    status: 'delivered',
    proof: { recipient: 'J. Weber', photoIds: [expect.any(String)] },
  });
  await waitForTracking(app, false);
});

test('offers no sixth photo', async () => {
  await openProof();

  for (const number of [1, 2, 3, 4, 5]) await takePhoto(number);

  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
});

test('keeps the typed text and the photo when the app is killed', async () => {
  const { job, app } = await openProof();
  await takePhoto(1);

  await restartApp(app, `/trips/${job.delivery.id}/proof`);

  expect(await screen.findByLabelText('Received by')).toHaveDisplayValue('J. Weber');
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

test('tells the driver when a queued photo’s file is missing', async () => {
  const { app } = await openProof();
  await takePhoto(1);
  app.dependencies.photos.files.clear();

  await pressButton('Delivered');

  expect(await screen.findByText('A photo is no longer on this phone')).toBeOnTheScreen();
});
