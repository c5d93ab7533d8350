import { sendLocationSharing } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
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
  createCarrier,
  createJobInStatus,
  createShipper,
  getTimeAfter,
  recordStatus,
} from '../../support/server/factories';
import { createJobLoadedAgo, postPings, putPhoto } from '../../support/server/tracking-factories';

function createTrip(companies, from, to, windowEndHours = 18) {
  const dropoff = {
    lat: to.lat,
    lng: to.lng,
    windowStart: getTimeAfter(server, 2.5),
    windowEnd: getTimeAfter(server, windowEndHours),
  };
  return createJobLoadedAgo(server, 4, {
    ...companies,
    deliveryInput: { pickup: { lat: from.lat, lng: from.lng }, dropoff },
  });
}

/** One truck on time, one late and one silent. */
async function createFleetOnTheRoad() {
  const companies = { shipper: await createShipper(server), carrier: await createCarrier(server) };
  const onTime = await createTrip(companies, PLACES.warsaw, PLACES.berlin);
  const late = await createTrip(companies, PLACES.berlin, PLACES.prague, 3);
  const silent = await createTrip(companies, PLACES.lodz, PLACES.prague);
  await postPings(onTime, [{ lat: 52.33, lng: 17.4, heading: 272, at: getTimeAfter(server, -12 / 3600) }]);
  await postPings(late, [{ lat: 51.95, lng: 13.75, heading: 165, at: getTimeAfter(server, -20 / 3600) }]);
  await postPings(silent, [{ lat: 50.8, lng: 16.6, at: getTimeAfter(server, -0.1) }]);
  return companies;
}

test('map', async ({ page }) => {
  const { shipper } = await createFleetOnTheRoad();
  await openApp(page, { user: shipper, path: '/map' });
  await expect(page.getByTestId('vehicle-marker-stale')).toBeVisible();
  await capture(page, 'map', 'default');

  await setOffline(page);
  await expect(page.getByText('Showing the last known positions.')).toBeVisible();
  await capture(page, 'map', 'offline');
  await setOffline(page, false);

  await setNarrowViewport(page);
  await openApp(page, { user: shipper, path: '/map' });
  await expect(page.getByText('3 on the road')).toBeVisible();
  await capture(page, 'map', 'narrow');
  await page.getByRole('button', { name: 'Resize details' }).click();
  await doubleTextSize(page);
  await capture(page, 'map', 'large-text');
});

test("carrier's map, with trucks that have no marker", async ({ page }) => {
  const companies = await createFleetOnTheRoad();
  await createTrip(companies, PLACES.warsaw, PLACES.prague);
  const { driver, delivery } = await createTrip(companies, PLACES.lodz, PLACES.berlin);
  await sendLocationSharing(driver, delivery.id, { state: 'off' });

  await openApp(page, { user: companies.carrier, path: '/jobs/map' });
  await expect(page.getByText('Location not shared')).toBeVisible();
  await capture(page, 'jobs-map', 'default');
  await page.getByRole('button', { name: 'Resize details' }).click();
  await capture(page, 'jobs-map', 'expanded');
});

const STATES_WITHOUT_DATA = [
  { state: 'empty', text: 'No trucks on the road' },
  { state: 'error', text: 'Could not load the trucks', interceptRequests: failRequests },
  { state: 'offline-empty', text: 'as soon as you are back online', interceptRequests: dropRequests },
  { state: 'loading', text: 'Invoices', interceptRequests: holdRequests },
];

for (const { state, text, interceptRequests } of STATES_WITHOUT_DATA) {
  test(`map, ${state}`, async ({ page }) => {
    await interceptRequests?.(page, 'GET /v1/');
    await openApp(page, { user: await createShipper(server), path: '/map' });
    await expect(page.getByText(text)).toBeVisible();
    await capture(page, 'map', state);
  });
}

function drawPallet(boxColor) {
  const boxes = [0, 1, 2, 3, 4, 5].map(
    (index) =>
      `<rect x="${155 + (index % 2) * 300}" y="${300 + Math.floor(index / 2) * 210}" width="290" height="200" fill="${boxColor}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
    <rect width="900" height="1200" fill="#9AA3AD"/><rect y="860" width="900" height="340" fill="#5F666E"/>
    ${boxes.join('')}<rect x="130" y="930" width="640" height="70" fill="#7A5A36"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

test('proof of delivery', async ({ page }) => {
  const { shipper, carrier, driver, delivery } = await createJobInStatus(server, 'atDropoff');
  const photoIds = [crypto.randomUUID(), crypto.randomUUID(), crypto.randomUUID()];
  await putPhoto(driver, delivery.id, photoIds[0], await drawPallet('#C9A36A'));
  await putPhoto(driver, delivery.id, photoIds[1], await drawPallet('#E4DFD3'));
  await recordStatus(carrier, delivery.id, 'delivered', {
    proof: { recipient: 'Gate 4', note: 'Confirmed by phone.' },
  });
  const signature = 'M40 85L60 30L68 90L95 52L118 80L150 45L165 78L205 60L262 52';
  await recordStatus(driver, delivery.id, 'delivered', {
    proof: { recipient: 'J. Weber', photoIds, signature },
  });

  await openApp(page, { user: shipper, path: `/deliveries/${delivery.id}` });
  await page.getByRole('button', { name: 'Resize details' }).click();
  await expect(page.getByText('Still uploading')).toBeInViewport();
  await capture(page, 'proof', 'uploading');

  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await expect(page.getByRole('img', { name: 'Photo taken by the driver' })).toBeVisible();
  await capture(page, 'proof', 'photo');
});
