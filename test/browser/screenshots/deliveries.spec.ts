import { declineBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { sendPings } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import { expect, test } from '@playwright/test';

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
import { pressButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import { buildWindows } from '../../support/server/capacity-factories';
import {
  addDraft,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  createPendingBooking,
  createShipper,
  getTimeAfter,
} from '../../support/server/factories';

function buildStop({ lat, lng }, startHours, endHours) {
  const getFullHour = (hours) => `${getTimeAfter(server, hours).slice(0, 13)}:00:00Z`;
  return { lat, lng, windowStart: getFullHour(startHours), windowEnd: getFullHour(endHours) };
}

async function createBusyShipper() {
  const shipper = await createShipper(server);
  const addJob = async (createJob, name, pickup, dropoff) =>
    createJob({
      shipper,
      carrier: await createCarrier(server, { name }),
      deliveryInput: { pickup, dropoff },
    });
  const createPending = (given) => createPendingBooking(server, given);

  const { driver, delivery } = await addJob(
    (given) => createJobInStatus(server, 'inTransit', given),
    'Nordtrans',
    buildStop(PLACES.warsaw, -1, 2),
    buildStop(PLACES.berlin, 5, 9),
  );
  const now = getTimeAfter(server, 0);
  await sendPings(driver, delivery.id, { sentAt: now, pings: [{ lat: 52.4, lng: 16.9, at: now }] });
  await addJob(
    (given) => createJobInStatus(server, 'atPickup', given),
    'Vistula Cargo',
    buildStop(PLACES.lodz, 0, 2),
    buildStop(PLACES.prague, 4, 7),
  );
  await addJob(
    createPending,
    'Baltic Haul',
    buildStop(PLACES.gdansk, 48, 50),
    buildStop(PLACES.vienna, 72, 76),
  );
  const declined = await addJob(
    createPending,
    'Międzynarodowe Przedsiębiorstwo Spedycyjno-Transportowe Odra',
    buildStop(PLACES.wroclaw, 24, 26),
    buildStop(PLACES.lisbon, 120, 124),
  );
  await declineBooking(declined.carrier, declined.booking.id, { reason: 'No driver that day' });
  await addDraft(shipper, buildWindows(server, -1));
  return shipper;
}

test('delivery list', async ({ page }) => {
  await openApp(page, { user: await createBusyShipper() });
  await expect(page.getByText('On time')).toBeVisible();
  await capture(page, 'deliveries', 'default');

  await page.getByRole('radio', { name: 'Drafts 2' }).click();
  await expect(page.getByText(/declined/)).toBeVisible();
  await capture(page, 'deliveries', 'drafts');

  await page.getByRole('radio', { name: 'Delivered' }).click();
  await expect(page.getByText('Nothing delivered yet')).toBeVisible();
  await capture(page, 'deliveries', 'empty-filter');

  await pressButton(page, 'Search');
  await page.getByLabel('Search deliveries').fill('oslo');
  await expect(page.getByText('No matches')).toBeVisible();
  await capture(page, 'deliveries', 'empty-search');

  await page.getByLabel('Search deliveries').fill('lodz');
  await expect(page.getByText('Łódź, PL')).toBeVisible();
  await capture(page, 'deliveries', 'search');

  await pressButton(page, 'Close search');
  await page.getByRole('radio', { name: 'Active 3' }).click();
  await setOffline(page);
  await setNarrowViewport(page);
  await expect(page.getByText('Offline.')).toBeVisible();
  await capture(page, 'deliveries', 'offline-narrow');

  await doubleTextSize(page);
  await capture(page, 'deliveries', 'large-text');
});

test('long delivery list', async ({ page }) => {
  const user = await createShipper(server);
  await Promise.all(Array.from({ length: 40 }, () => addDraft(user)));
  const lastDraft = await addDraft(user, buildWindows(server, 5));
  await openApp(page, { user, path: '/deliveries?group=draft' });
  await expect(page.getByRole('radio', { name: 'Drafts 41' })).toBeVisible();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(lastDraft.reference)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await capture(page, 'deliveries', 'last-page');
});

test('delivery list without data', async ({ page }) => {
  const user = await createShipper(server);
  await openApp(page, { user });
  await expect(page.getByText('No deliveries yet')).toBeVisible();
  await capture(page, 'deliveries', 'empty');

  await addDraft(user);
  await holdRequests(page, 'GET /v1/deliveries');
  await openApp(page, { user });
  await expect(page.getByRole('radio', { name: 'Drafts 1' })).toBeVisible();
  await capture(page, 'deliveries', 'loading');

  await failRequests(page, 'GET /v1/deliveries');
  await openApp(page, { user });
  await expect(page.getByText('Could not load your deliveries')).toBeVisible();
  await capture(page, 'deliveries', 'error');
});

test('new delivery', async ({ page }) => {
  await openApp(page, { user: await createShipper(server) });
  await pressButton(page, 'New delivery');
  await expect(page.getByLabel('Cargo')).toBeVisible();
  await capture(page, 'delivery-form', 'new');

  await pressButton(page, 'Find capacity');
  await expect(page.getByText('Describe the cargo')).toBeVisible();
  await capture(page, 'delivery-form', 'invalid');

  await page.getByLabel('Cargo').fill('Packaged food');
  await pressButton(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await capture(page, 'delivery-form', 'discard');
});

test('place picker', async ({ page }) => {
  const searchField = page.getByRole('textbox', { name: 'Town or address' });
  await openApp(page, { user: await createShipper(server), path: '/deliveries/new' });
  await pressButton(page, 'Pickup, Town or address');
  await expect(page.getByText('Find the town')).toBeVisible();
  await capture(page, 'place-picker', 'empty');

  await searchField.fill('Atlantis');
  await expect(page.getByText('No place found')).toBeVisible();
  await capture(page, 'place-picker', 'no-result');

  const restoreRequests = await dropRequests(page, 'GET /v1/places');
  await searchField.fill('Brno');
  await expect(page.getByText('No connection')).toBeVisible();
  await capture(page, 'place-picker', 'offline');

  await restoreRequests();
  await searchField.fill('P');
  await expect(page.getByText('Poznań')).toBeVisible();
  await capture(page, 'place-picker', 'results');

  await page.getByText('Poznań').click();
  await page.getByLabel('Street and number').fill('Głogowska 14');
  await capture(page, 'place-picker', 'pin');
});

test('edit delivery', async ({ page }) => {
  const { shipper: user, delivery } = await createAssignedJob(server);
  const draft = await addDraft(user, {
    pickup: buildStop(PLACES.warsaw, 24, 26),
    dropoff: { ...buildStop(PLACES.lisbon, 120, 124), address: 'Rua do Açúcar 76' },
  });
  await openApp(page, { user, path: `/deliveries/${delivery.id}/edit` });
  await expect(page.getByLabel('Pickup contact name')).toBeVisible();
  await capture(page, 'delivery-form', 'contacts');

  await openApp(page, { user, path: `/deliveries/${draft.id}/edit` });
  await expect(page.getByLabel('Cargo')).toBeVisible();
  await capture(page, 'delivery-form', 'edit');

  await failRequests(page, 'PATCH /v1/deliveries', 'delivery-not-editable');
  await pressButton(page, 'Save draft');
  await page.getByLabel('Order number').scrollIntoViewIfNeeded();
  await expect(page.getByText('This delivery is no longer a draft')).toBeVisible();
  await capture(page, 'delivery-form', 'refused');

  await holdRequests(page, 'PATCH /v1/deliveries');
  await pressButton(page, 'Find capacity');
  await capture(page, 'delivery-form', 'submitting');

  await openApp(page, { user, path: `/deliveries/${draft.id}/edit` });
  await expect(page.getByLabel('Cargo')).toBeVisible();
  await setOffline(page);
  await setNarrowViewport(page);
  await expect(page.getByText(/^Connect to the internet/)).toBeVisible();
  await capture(page, 'delivery-form', 'offline-narrow');
});
