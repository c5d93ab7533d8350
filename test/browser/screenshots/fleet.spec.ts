import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { capture } from '../../support/browser/capture';
import { captureWithText } from '../../support/browser/capture-steps';
import { openApp } from '../../support/browser/open-app';
import {
  doubleTextSize,
  failRequests,
  holdRequests,
  setNarrowViewport,
  setOffline,
} from '../../support/browser/screen-states';
import { pressButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import {
  addDriverRecord,
  addSlot,
  addTruck,
  createAssignedJob,
  createCarrier,
  getTimeAfter,
} from '../../support/server/factories';

function getDateAfter(dayCount) {
  return getTimeAfter(server, dayCount * 24).slice(0, 10);
}

async function createFleet() {
  const user = await createCarrier(server);
  const truck = await addTruck(user, { plate: 'WX 1177C' });
  const slot = await addSlot(user, truck, { to: getDateAfter(8) });
  const { driver } = await createAssignedJob(server, { carrier: user, truck, slot });
  await addSlot(user, truck, { from: getDateAfter(11), to: getDateAfter(20), published: false });
  const reefer = await addTruck(user, { plate: 'WX 2040R', type: 'reefer', payloadKg: 22_000 });
  await addSlot(user, reefer, { to: getDateAfter(11) });
  const van = await addTruck(user, { plate: 'WX 9310V', type: 'van', payloadKg: 1400 });
  return { user, truck, van, slot, driver };
}

test('a new carrier', async ({ page }) => {
  await openApp(page, { user: await createCarrier(server), path: '/fleet?list=drivers' });
  await captureWithText(page, 'Add your first driver', 'fleet', 'empty-drivers');
  await page.getByRole('radio', { name: 'Trucks', exact: true }).click();
  await captureWithText(page, 'Add your first truck', 'fleet', 'empty');

  await pressButton(page, 'Add truck');
  await pressButton(page, 'Save truck');
  await captureWithText(page, 'Enter the number plate', 'truck-form', 'invalid');
  await page.getByLabel('Number plate').fill('wx 4821k');
  await page.getByLabel('Payload').fill('12 000');
  await pressButton(page, 'Save truck');
  await captureWithText(page, 'Next, add a driver', 'fleet', 'first-truck');

  await pressButton(page, 'Add driver');
  await pressButton(page, 'Save driver');
  await captureWithText(page, 'Enter the licence number', 'driver-form', 'invalid');
  await page.getByLabel('Name').fill('Marek Kowal');
  await page.getByLabel('Licence number').fill('01234/18/1465');
  await page.getByLabel('Phone', { exact: true }).fill('+48 601 234 567');
  await pressButton(page, 'Save driver');
  await captureWithText(page, 'Publish a slot to get requests', 'fleet', 'first-driver');

  await pressButton(page, 'Offer a truck');
  await pressButton(page, 'Publish slot');
  await captureWithText(page, 'Choose a place from the list', 'slot-form', 'invalid');
});

test('the truck list', async ({ page }) => {
  const { user } = await createFleet();
  await openApp(page, { user, path: '/fleet' });
  await captureWithText(page, 'WX 2040R', 'fleet', 'default');

  await setOffline(page);
  await setNarrowViewport(page);
  await capture(page, 'fleet', 'offline-narrow');
  await doubleTextSize(page);
  await capture(page, 'fleet', 'large-text');
});

test('a list that does not load', async ({ page }) => {
  const user = await createCarrier(server);
  await holdRequests(page, 'GET /v1/trucks');
  await openApp(page, { user, path: '/fleet' });
  await captureWithText(page, 'Archived trucks', 'fleet', 'loading');

  await failRequests(page, 'GET /v1/trucks');
  await openApp(page, { user, path: '/fleet' });
  await captureWithText(page, 'Could not load your trucks', 'fleet', 'error');

  await openApp(page, { user, path: `/slots/${randomUUID()}` });
  await captureWithText(page, 'No longer available', 'slot-form', 'gone');
});

test('a truck with a job', async ({ page }) => {
  const { user, truck } = await createFleet();
  await openApp(page, { user, path: `/trucks/${truck.id}` });
  await captureWithText(page, 'Not published', 'truck', 'default');

  await pressButton(page, 'Archive truck');
  await pressButton(page, 'Archive');
  await captureWithText(page, 'still has a job', 'truck', 'refused');
  await pressButton(page, 'OK');

  await pressButton(page, 'Edit truck');
  await page.getByLabel('Payload').fill('5000');
  await pressButton(page, 'Save truck');
  await captureWithText(page, 'would no longer fit', 'truck-form', 'refused');

  await openApp(page, { user, path: `/trucks/${truck.id}` });
  await expect(page.getByText('Not published')).toBeVisible();
  await doubleTextSize(page);
  await capture(page, 'truck', 'large-text');
});

test('archiving a truck', async ({ page }) => {
  const { user, van } = await createFleet();
  await openApp(page, { user, path: `/trucks/${van.id}` });
  await captureWithText(page, 'Not offered yet', 'truck', 'empty');

  await pressButton(page, 'Archive truck');
  await captureWithText(page, 'open requests are declined', 'truck', 'confirm-archive');
  await pressButton(page, 'Archive');
  await captureWithText(page, 'Restore truck', 'truck', 'archived');

  await openApp(page, { user, path: '/fleet?list=archivedTrucks' });
  await captureWithText(page, van.plate, 'fleet', 'archived');
});

test('slots', async ({ page }) => {
  const { user, truck, slot } = await createFleet();
  await openApp(page, { user, path: `/trucks/${truck.id}/new-slot` });
  await captureWithText(page, 'What a shipper pays', 'slot-form', 'new');
  await holdRequests(page, 'POST /v1/slots');
  await pressButton(page, 'Publish slot');
  await capture(page, 'slot-form', 'submitting');

  await openApp(page, { user, path: `/slots/${slot.id}` });
  await captureWithText(page, 'Delete slot', 'slot-form', 'edit');
  await setOffline(page);
  await setNarrowViewport(page);
  await captureWithText(page, 'Connect to the internet', 'slot-form', 'offline-narrow');
});

test('drivers', async ({ page }) => {
  const { user } = await createFleet();
  await addDriverRecord(user, { name: 'Olena Shevchuk', phone: '+48 502 118 904' });
  await addDriverRecord(user, { name: 'Przemysław Maksymilian Brzęczyszczykiewicz-Wojciechowski Jr.' });
  await openApp(page, { user, path: '/fleet?list=drivers' });
  await captureWithText(page, 'Olena Shevchuk', 'fleet', 'drivers');

  await page.getByText('Olena Shevchuk').click();
  await captureWithText(page, 'Invite to the app', 'driver', 'default');
  await pressButton(page, 'Edit driver');
  await captureWithText(page, 'Save driver', 'driver-form', 'edit');
  await pressButton(page, 'Save driver');

  await pressButton(page, 'Invite to the app');
  await captureWithText(page, 'Revoke invite', 'driver', 'invite');
});
