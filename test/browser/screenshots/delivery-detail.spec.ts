import { declineBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { removeMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { cancelDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { closeTrip } from '@fleetbook/mobile/src/features/tracking/tracking.api';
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
import { pressButton, pressDialogButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import { createJobWithoutApp } from '../../support/server/booking-factories';
import {
  addDraft,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  createPendingBooking,
  createShipper,
  getTimeAfter,
  recordStatus,
} from '../../support/server/factories';
import { createJobLoadedAgo, postPings } from '../../support/server/tracking-factories';

const deliveryInput = {
  orderNumber: 'PO-77120',
  pickup: {
    contactName: 'Jan Mazur',
    contactPhone: '+48 22 555 01 02',
    notes: 'Gate 4. Ask for the goods-out office.',
  },
  dropoff: { contactName: 'J. Weber' },
};

function openDelivery(page, user, delivery) {
  return openApp(page, { user, path: `/deliveries/${delivery.id}` });
}

async function captureSheetEnd(page, screen, state) {
  await pressButton(page, 'Resize details');
  await page.getByText('Manage', { exact: true }).evaluate((heading) => {
    const scrollView = heading.closest('[tabindex="0"]');
    scrollView.scrollTop = scrollView.scrollHeight;
  });
  await capture(page, screen, state);
}

test('delivery before it is accepted', async ({ page }) => {
  const { shipper, carrier, booking, delivery } = await createPendingBooking(server, { deliveryInput });
  await openDelivery(page, shipper, await addDraft(shipper, deliveryInput));
  await captureWithText(page, 'Find capacity', 'delivery', 'draft');

  await openDelivery(page, shipper, delivery);
  await captureWithText(page, /Reply due by/, 'delivery', 'requested');

  await page.clock.setSystemTime(getTimeAfter(server, 5));
  await openDelivery(page, shipper, delivery);
  await captureWithText(page, 'Reply overdue', 'delivery', 'overdue');

  await declineBooking(carrier, booking.id, { reason: 'No driver free' });
  await captureWithText(page, 'Nordtrans declined', 'delivery', 'declined');
});

test('delivery before pickup', async ({ page }) => {
  const { shipper, carrier, driver, delivery } = await createAssignedJob(server, { deliveryInput });
  await openDelivery(page, shipper, delivery);
  await captureWithText(page, 'Marek Kowal', 'delivery', 'assigned');

  await removeMember(carrier, driver.member.uid);
  await captureWithText(page, 'No driver yet', 'delivery', 'booked');
  await captureSheetEnd(page, 'delivery', 'actions');

  await cancelDelivery(shipper, delivery.id);
  await openDelivery(page, shipper, delivery);
  await captureWithText(page, 'Delivery cancelled', 'delivery', 'cancelled');
});

test('delivery on the road', async ({ page }) => {
  const job = await createJobLoadedAgo(server, 4, { deliveryInput });
  await postPings(job, [
    { lat: 52.23, lng: 21.01, at: getTimeAfter(server, -3.9) },
    { lat: 51.9, lng: 19.6, at: getTimeAfter(server, -2.2) },
    { lat: 52.15, lng: 18.25, at: getTimeAfter(server, -0.9) },
    { lat: 52.33, lng: 17.4 },
  ]);
  await openDelivery(page, job.shipper, job.delivery);
  await captureWithText(page, /Arrives about/, 'delivery', 'in-transit');

  await setOffline(page);
  await captureWithText(page, /Offline/, 'delivery', 'offline');
  await setOffline(page, false);

  await pressButton(page, 'More actions');
  await pressDialogButton(page, 'Cancel delivery');
  await captureWithText(page, 'Too late to cancel', 'delivery', 'refused');

  await recordStatus(job.carrier, job.delivery.id, 'atDropoff');
  await openDelivery(page, job.shipper, job.delivery);
  await captureWithText(page, 'Recorded by Anna Nowak', 'delivery', 'at-dropoff');

  await recordStatus(job.driver, job.delivery.id, 'delivered');
  await captureWithText(page, /no damage/, 'delivery', 'delivered');
});

test('delivery without data', async ({ page }) => {
  const { shipper, delivery } = await createPendingBooking(server);
  await openDelivery(page, await createShipper(server), delivery);
  await captureWithText(page, 'No longer available', 'delivery', 'gone');

  await holdRequests(page, 'GET /v1/deliveries');
  await openDelivery(page, shipper, delivery);
  await expect(page.getByRole('heading', { name: 'Delivery' })).toBeVisible();
  await capture(page, 'delivery', 'loading');

  await failRequests(page, 'GET /v1/deliveries');
  await openDelivery(page, shipper, delivery);
  await captureWithText(page, 'Could not load', 'delivery', 'error');
});

test('delivery at the extremes', async ({ page }) => {
  const carrier = await createCarrier(server, {
    name: 'Międzynarodowy Transport i Spedycja Kowalczyk i Synowie',
  });
  const { shipper, delivery } = await createAssignedJob(server, { carrier, deliveryInput });
  await setNarrowViewport(page);
  await openDelivery(page, shipper, delivery);
  await captureWithText(page, 'Marek Kowal', 'delivery', 'narrow');
  await pressButton(page, 'Resize details');
  await doubleTextSize(page);
  await capture(page, 'delivery', 'large-text');
});

test('job before pickup', async ({ page }) => {
  const { carrier, delivery } = await createPendingBooking(server, { deliveryInput });
  await openDelivery(page, carrier, delivery);
  await captureWithText(page, /Reply in/, 'job-detail', 'request');

  await openDelivery(page, carrier, (await createJobWithoutApp(server, { carrier })).delivery);
  await captureWithText(page, 'Tomasz Wrona', 'job-detail', 'driver-without-app');

  const job = await createAssignedJob(server, { carrier });
  await removeMember(carrier, job.driver.member.uid);
  await openDelivery(page, carrier, job.delivery);
  await captureWithText(page, 'This job needs a driver', 'job-detail', 'needs-driver');
});

test('job on the road', async ({ page }) => {
  const { carrier, delivery } = await createJobInStatus(server, 'atPickup', { deliveryInput });
  await openDelivery(page, carrier, delivery);
  await captureSheetEnd(page, 'job-detail', 'actions');

  await pressButton(page, 'Close as not delivered');
  await pressButton(page, 'Close job');
  await captureWithText(page, 'Say why it was not delivered', 'job-detail', 'close-invalid');

  await closeTrip(carrier, delivery.id, { reason: 'Cargo not ready' });
  await openDelivery(page, carrier, delivery);
  await captureWithText(page, 'Nordtrans closed the trip', 'job-detail', 'not-delivered');

  await openDelivery(page, carrier, (await createJobInStatus(server, 'delivered', { carrier })).delivery);
  await captureWithText(page, 'Create invoice', 'job-detail', 'delivered');
});
