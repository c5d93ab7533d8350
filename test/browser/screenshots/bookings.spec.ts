import { removeMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { test } from '@playwright/test';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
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
import { createConflictingRequest, createJobWithoutApp } from '../../support/server/booking-factories';
import {
  addDriver,
  addDriverRecord,
  addTruck,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  createPendingBooking,
  createShipper,
  getTimeAfter,
} from '../../support/server/factories';

test('requests', async ({ page }) => {
  const { carrier } = await createPendingBooking(server, {
    deliveryInput: { pickup: { lat: 52.3, lng: 21.02 } },
  });
  await createPendingBooking(server, {
    carrier,
    shipper: await createShipper(server, { name: 'Odra Paper' }),
    deliveryInput: {
      pickup: { windowStart: getTimeAfter(server, 26), windowEnd: getTimeAfter(server, 28) },
      dropoff: {
        lat: PLACES.lodz.lat,
        lng: PLACES.lodz.lng,
        windowStart: getTimeAfter(server, 30),
        windowEnd: getTimeAfter(server, 33),
      },
      weightKg: 950,
      pallets: 2,
    },
  });
  await openApp(page, { user: carrier, path: '/requests' });
  await captureWithText(page, 'Odra Paper', 'requests', 'default');

  await pressButton(page, /^Accept/);
  await captureWithText(page, 'No drivers yet', 'requests', 'no-drivers');
  await pressButton(page, 'Close');

  await pressButton(page, /^Decline/);
  await page.getByRole('radio', { name: 'No driver free' }).click();
  await capture(page, 'requests', 'decline');
  await pressButton(page, 'Close');

  await setOffline(page);
  await captureWithText(page, 'Connect to the internet to reply.', 'requests', 'offline');
  await setOffline(page, false);

  await page.clock.setSystemTime(getTimeAfter(server, 7));
  await openApp(page, { user: carrier, path: '/requests' });
  await captureWithText(page, 'Reply overdue', 'requests', 'overdue');
});

test('requests without data', async ({ page }) => {
  const user = await createCarrier(server);
  await openApp(page, { user, path: '/requests' });
  await captureWithText(page, 'No requests yet', 'requests', 'empty');
  await openApp(page, { user, path: '/jobs' });
  await captureWithText(page, 'No jobs yet', 'jobs', 'empty');

  await holdRequests(page, 'GET /v1/deliveries');
  await openApp(page, { user, path: '/requests' });
  await captureWithText(page, 'Requests', 'requests', 'loading');

  await failRequests(page, 'GET /v1/deliveries');
  await openApp(page, { user, path: '/requests' });
  await captureWithText(page, 'Could not load', 'requests', 'error');
});

test('requests at the extremes', async ({ page }) => {
  const shipper = await createShipper(server, {
    name: 'Przedsiębiorstwo Produkcyjno-Handlowe Mazowieckie Przetwory',
  });
  const { carrier } = await createPendingBooking(server, { shipper });
  await setNarrowViewport(page);
  await openApp(page, { user: carrier, path: '/requests' });
  await captureWithText(page, /Przetwory/, 'requests', 'narrow');
  await doubleTextSize(page);
  await capture(page, 'requests', 'large-text');
});

test('driver picker', async ({ page }) => {
  const { carrier } = await createConflictingRequest(server);
  await addDriver(carrier);
  await addDriver(carrier, { name: 'Olena Shevchuk' });
  await addTruck(carrier, { payloadKg: 14_000 });
  await openApp(page, { user: carrier, path: '/requests' });
  await pressButton(page, /^Accept/);
  await page.getByRole('radio', { name: /Marek Kowal/ }).click();
  await capture(page, 'driver-picker', 'default');

  await pressButton(page, /^Accept for/);
  await captureWithText(page, 'Truck already booked', 'driver-picker', 'refused');

  await pressButton(page, 'Choose another truck');
  await captureWithText(page, 'Choose a truck', 'driver-picker', 'trucks');
  await page.getByRole('radio', { name: /14,000 kg/ }).click();
  await holdRequests(page, 'POST /v1/bookings/*/accept');
  await pressButton(page, /^Accept for/);
  await capture(page, 'driver-picker', 'submitting');

  for (const name of ['Adam Bąk', 'Iwona Duda', 'Łukasz Gajda', 'Karel Novák', 'Zofia Mróz']) {
    await addDriverRecord(carrier, { name });
  }
  await openApp(page, { user: carrier, path: '/requests' });
  await pressButton(page, /^Accept/);
  await captureWithText(page, 'Adam Bąk', 'driver-picker', 'searchable');
});

test('jobs', async ({ page }) => {
  const { carrier, shipper } = await createJobInStatus(server, 'inTransit');
  const { driver } = await createAssignedJob(server, { carrier, shipper });
  await removeMember(carrier, driver.member.uid);
  await createJobWithoutApp(server, { carrier, shipper });
  await openApp(page, { user: carrier, path: '/jobs' });
  await captureWithText(page, 'Needs a driver', 'jobs', 'default');

  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await captureWithText(page, 'Nothing cancelled', 'jobs', 'empty-filter');
});

test('record status', async ({ page }) => {
  const { carrier, delivery } = await createJobInStatus(server, 'atDropoff');
  await openApp(page, { user: carrier, path: `/jobs/${delivery.id}/status` });
  await captureWithText(page, 'When it happened', 'record-status', 'default');

  await pressButton(page, 'Record “Delivered”');
  await captureWithText(page, 'Enter the recipient’s name', 'record-status', 'invalid');
});
