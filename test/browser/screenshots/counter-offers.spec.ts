import { expect, test } from '@playwright/test';

import { capture } from '../../support/browser/capture';
import { openApp } from '../../support/browser/open-app';
import {
  doubleTextSize,
  failRequests,
  setNarrowViewport,
  setOffline,
} from '../../support/browser/screen-states';
import { server } from '../../support/running-server';
import { createCounteredBooking } from '../../support/server/counter-offer-factories';
import {
  addDraft,
  addDriver,
  addDriverRecord,
  createPendingBooking,
  createShipper,
} from '../../support/server/factories';

test('a carrier makes a counter-offer', async ({ page }) => {
  const { carrier, delivery } = await createPendingBooking(server);
  await addDriver(carrier);
  await addDriverRecord(carrier, { name: 'Olena Shevchuk' });
  await openApp(page, { user: carrier, path: '/requests' });
  await page.getByText('Offer another price').click();
  await page.getByRole('button', { name: 'Send offer' }).click();
  await expect(page.getByText('Choose a driver')).toBeVisible();
  await capture(page, 'counter-offer', 'invalid');

  await page.getByLabel('Your price').fill('910');
  await page.getByLabel('Note for the shipper').fill('Tolls add 73 euros on this route.');
  await page.getByRole('radio', { name: /Marek Kowal/ }).click();
  await capture(page, 'counter-offer', 'default');

  await page.getByRole('button', { name: 'Send offer' }).click();
  await expect(page.getByText('You offered €910.00')).toBeVisible();
  await capture(page, 'counter-offer', 'done');

  await openApp(page, { user: carrier, path: `/jobs/${delivery.id}/counter-offer` });
  await expect(page.getByText('Already answered')).toBeVisible();
  await capture(page, 'counter-offer', 'gone');
});

test('a shipper answers a counter-offer', async ({ page }) => {
  const { shipper } = await createCounteredBooking(server);
  await openApp(page, { user: shipper, path: '/deliveries' });
  await expect(page.getByText('Waiting for your answer')).toBeVisible();
  await capture(page, 'counter-answer', 'list');

  await page.getByText('D-1001').click();
  const acceptButton = page.getByRole('button', { name: 'Accept €910.00' });
  await expect(acceptButton).toBeVisible();
  await capture(page, 'counter-answer', 'default');

  const stopFailing = await failRequests(page, 'POST /v1/bookings/*/counter-offer/accept', 'truck-conflict');
  await acceptButton.click();
  await expect(page.getByText('Truck already booked')).toBeVisible();
  await capture(page, 'counter-answer', 'refused');
  await page.getByTestId('dialog').getByRole('button').click();
  await stopFailing();

  await acceptButton.click();
  await expect(page.getByText('Booked for €910.00')).toBeVisible();
  await expect(acceptButton).toBeHidden();
  await capture(page, 'counter-answer', 'done');
});

test('a counter-offer offline on a small screen', async ({ page }) => {
  const { shipper, delivery } = await createCounteredBooking(server);
  await openApp(page, { user: shipper, path: `/deliveries/${delivery.id}` });
  await expect(page.getByText('Tolls add')).toBeVisible();
  await setOffline(page);
  await capture(page, 'counter-answer', 'offline');

  await setNarrowViewport(page);
  await doubleTextSize(page);
  await capture(page, 'counter-answer', 'extremes');
});

test('the next draft and earlier stops', async ({ page }) => {
  const shipper = await createShipper(server);
  const { delivery } = await createPendingBooking(server, { shipper });
  await addDraft(shipper, {
    pickup: { contactName: 'Darek Mróz', notes: 'Ramp 2. Report at the gatehouse.' },
  });
  await openApp(page, { user: shipper, path: `/deliveries/${delivery.id}` });
  await expect(page.getByText('Book next draft')).toBeVisible();
  await capture(page, 'less-typing', 'next-draft');

  await openApp(page, { user: shipper, path: '/deliveries/new' });
  await page.getByRole('button', { name: /^Pickup(,|$)/ }).click();
  await expect(page.getByText('Your earlier stops')).toBeVisible();
  await capture(page, 'less-typing', 'earlier-stops');
});
