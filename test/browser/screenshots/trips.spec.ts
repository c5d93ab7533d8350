import { cancelDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from '@playwright/test';

import { capture } from '../../support/browser/capture';
import { openApp } from '../../support/browser/open-app';
import {
  doubleTextSize,
  dropRequests,
  failRequests,
  holdRequests,
  setNarrowViewport,
  setOffline,
} from '../../support/browser/screen-states';
import { server } from '../../support/running-server';
import {
  addDriver,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  getTimeAfter,
} from '../../support/server/factories';
import { postPings } from '../../support/server/tracking-factories';

const STOPS = {
  orderNumber: 'PO-77120',
  pickup: {
    contactName: 'Tomasz Wrona',
    contactPhone: '+48 22 555 01 20',
    notes: 'Dock 2. High-visibility vest required.',
  },
  dropoff: {
    contactName: 'J. Weber',
    contactPhone: '+49 30 5550 1200',
    notes: 'Gate 4. Ask for the goods-in office.',
  },
};
const LONG_TEXT = 'Aleja Bohaterów Września Tysiąc Dziewięćset Trzydziestego 128';

function click(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function waitForText(page, text) {
  return expect(page.getByText(text).locator('visible=true').first()).toBeVisible();
}

function setSwitch(page, name, isOn) {
  return page.evaluate(
    ([switchName, value]) => window.fleetbookPreview.setSwitch(switchName, value),
    [name, isOn],
  );
}

async function openAsDriver(page, { driver, delivery }, path = `/trips/${delivery.id}`) {
  await openApp(page, { user: driver, path });
  await page.waitForFunction(() => 'fleetbookPreview' in window);
  await setSwitch(page, 'denyLocation', false);
}

async function createJobInTransit(given = {}) {
  const job = await createJobInStatus(server, 'inTransit', { deliveryInput: STOPS, ...given });
  await postPings(job, [{ lat: 52.4, lng: 16.2 }]);
  return job;
}

async function drawSignature(page) {
  const pad = page.getByRole('img', { name: /^Signature/ });
  await pad.scrollIntoViewIfNeeded();
  const { x, y } = await pad.boundingBox();
  await page.mouse.move(x + 70, y + 75);
  await page.mouse.down();
  for (let step = 1; step <= 70; step++) {
    const amplitude = 34 - step * 0.42;
    await page.mouse.move(
      x + 60 + step * 3 + 10 * Math.cos(step / 2),
      y + 75 - amplitude * Math.sin(step / 2),
    );
  }
  await page.mouse.up();
}

test('today', async ({ page }) => {
  const { shipper, carrier, driver } = await createJobInStatus(server, 'delivered');
  const given = { shipper, carrier, driver };
  const job = await createJobInTransit(given);
  const buildStop = (address, lat, lng, hours) => ({
    address,
    lat,
    lng,
    windowStart: getTimeAfter(server, hours),
    windowEnd: getTimeAfter(server, hours + 2),
  });
  const deliveryInput = {
    pickup: buildStop('Hamburger Straße 40', 51.06, 13.69, 26),
    dropoff: buildStop('Průmyslová 11', 50.07, 14.53, 31),
    pallets: 12,
    weightKg: 5400,
  };
  await createAssignedJob(server, { ...given, deliveryInput });

  await openAsDriver(page, job, '/today');
  await waitForText(page, 'Delivered today');
  await capture(page, 'today', 'default');

  await setSwitch(page, 'denyLocation', true);
  await setOffline(page);
  await waitForText(page, 'Location not shared');
  await capture(page, 'today', 'offline-without-location');

  await setNarrowViewport(page);
  await doubleTextSize(page);
  await capture(page, 'today', 'narrow-large-text');
});

test('today without jobs', async ({ page }) => {
  const user = await addDriver(await createCarrier(server));
  const states = [
    ['loading', holdRequests, 'Today’s jobs'],
    ['error', failRequests, 'Could not load your jobs'],
    ['offline-no-cache', dropRequests, 'No connection'],
  ];
  for (const [state, interceptRequests, text] of states) {
    const restoreRequests = await interceptRequests(page, 'GET /v1/deliveries');
    await openApp(page, { user, path: '/today' });
    await waitForText(page, text);
    await capture(page, 'today', state);
    await restoreRequests();
  }

  await openApp(page, { user, path: '/today' });
  await waitForText(page, 'No jobs right now');
  await capture(page, 'today', 'empty');
});

test('trip before pickup', async ({ page }) => {
  const job = await createAssignedJob(server, { deliveryInput: STOPS });
  const releaseRequests = await holdRequests(page, 'GET /v1/deliveries');
  await openApp(page, { user: job.driver, path: `/trips/${job.delivery.id}` });
  await waitForText(page, 'Job');
  await capture(page, 'trip', 'loading');
  await releaseRequests();

  await openApp(page, { user: job.driver, path: `/trips/${job.delivery.id}` });
  await waitForText(page, 'Next stop');
  await capture(page, 'trip', 'assigned');

  await click(page, 'Arrived at pickup');
  await waitForText(page, 'Share your location during trips');
  await capture(page, 'trip', 'location-explanation');

  await click(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Undo Arrived at pickup' })).toBeVisible();
  await capture(page, 'trip', 'undo');

  await setSwitch(page, 'denyLocation', true);
  await waitForText(page, 'Open Settings');
  await capture(page, 'trip', 'location-denied');
});

test('trip in transit', async ({ page }) => {
  await openAsDriver(page, await createJobInTransit());
  await waitForText(page, 'Sharing location');
  await capture(page, 'trip', 'in-transit');

  await click(page, 'Resize details');
  await capture(page, 'trip', 'expanded');
  await click(page, 'Resize details');

  await setOffline(page);
  await click(page, 'Arrived at drop-off');
  await waitForText(page, 'Add proof of delivery');
  await expect(page.getByRole('button', { name: /^Undo/ })).toBeHidden();
  await capture(page, 'trip', 'offline');

  await page.getByRole('button', { name: /saved to send later/ }).click();
  await waitForText(page, 'Unsent updates');
  await capture(page, 'unsent-updates', 'waiting');

  await setOffline(page, false);
  await waitForText(page, 'Nothing left to send');
  await capture(page, 'unsent-updates', 'empty');
});

test('trip with long names', async ({ page }) => {
  const deliveryInput = { cargo: LONG_TEXT, dropoff: { ...STOPS.dropoff, address: LONG_TEXT } };
  await setNarrowViewport(page);
  await openAsDriver(page, await createJobInTransit({ deliveryInput }));
  await waitForText(page, 'Sharing location');
  await capture(page, 'trip', 'narrow-long-names');

  await page.setViewportSize({ width: 390, height: 844 });
  await doubleTextSize(page);
  await capture(page, 'trip', 'large-text');
});

test('trip that was cancelled offline', async ({ page }) => {
  const job = await createAssignedJob(server);
  await openAsDriver(page, job);
  await waitForText(page, 'Next stop');
  await setOffline(page);
  await click(page, 'Arrived at pickup');
  await click(page, 'Loaded');
  await waitForText(page, /Loaded .* not sent yet/);
  await cancelDelivery(job.shipper, job.delivery.id);
  await setOffline(page, false);
  await waitForText(page, 'Back to today’s jobs');
  await capture(page, 'trip', 'gone');

  await click(page, 'Back to today’s jobs');
  await waitForText(page, 'No jobs right now');
  await capture(page, 'today', 'refused');

  await click(page, 'See what was not sent');
  await waitForText(page, 'Try again');
  await capture(page, 'unsent-updates', 'refused');
});

test('proof of delivery', async ({ page }) => {
  await openAsDriver(page, await createJobInStatus(server, 'atDropoff'));
  await click(page, 'Add proof of delivery');
  await waitForText(page, 'Received by');
  await capture(page, 'proof', 'empty');

  await setSwitch(page, 'denyCamera', true);
  await click(page, 'Take a photo');
  await click(page, 'Delivered');
  await waitForText(page, 'Take a photo or write a note');
  await capture(page, 'proof', 'invalid-camera-denied');

  await setSwitch(page, 'denyCamera', false);
  await page.getByRole('textbox', { name: 'Received by' }).fill('J. Weber');
  await page.getByRole('textbox', { name: 'Note' }).fill('All 18 pallets, no damage.');
  await click(page, 'Take a photo');
  await click(page, 'Take a photo');
  await drawSignature(page);
  await expect(page.getByRole('button', { name: 'Clear signature' })).toBeVisible();
  await capture(page, 'proof', 'filled');

  await setNarrowViewport(page);
  await capture(page, 'proof', 'narrow');
  await page.setViewportSize({ width: 390, height: 844 });

  await setOffline(page);
  await click(page, 'Delivered');
  await waitForText(page, 'Saved on this phone');
  await capture(page, 'trip', 'delivered-offline');

  await setOffline(page, false);
  await waitForText(page, 'Proof sent');
  await waitForText(page, '2 photos · Signature · Note');
  await capture(page, 'trip', 'delivered');
});
