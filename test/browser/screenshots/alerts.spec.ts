import { randomUUID } from 'node:crypto';

import { handBackBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { capture } from '../../support/browser/capture';
import { captureWithText } from '../../support/browser/capture-steps';
import { openApp } from '../../support/browser/open-app';
import {
  doubleTextSize,
  failRequests,
  setNarrowViewport,
  setOffline,
} from '../../support/browser/screen-states';
import { pressButton, pressDialogButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import { createLateTrip, reportProblem, runAlertSweep } from '../../support/server/alert-factories';
import {
  addDraft,
  createAssignedJob,
  createCarrier,
  createPendingBooking,
  createShipper,
  getTimeAfter,
} from '../../support/server/factories';
import { createJobLoadedAgo, postPings, putPhoto } from '../../support/server/tracking-factories';

/** Warsaw to Munich takes more than one day's driving. */
const INFEASIBLE_INPUT = {
  dropoff: { address: 'Schäftlarnstraße 10', lat: PLACES.munich.lat, lng: PLACES.munich.lng },
};

async function createSilentTrip(given) {
  const job = await createJobLoadedAgo(server, 3, given);
  await postPings(job, [{ lat: 52.3, lng: 19.2, at: getTimeAfter(server, -0.8) }]);
  return job;
}

async function createMissedPickup(given) {
  const windowEnd = getTimeAfter(server, 5 / 3600);
  const pickup = { windowStart: getTimeAfter(server, -2), windowEnd };
  const job = await createAssignedJob(server, { ...given, deliveryInput: { pickup } });
  await expect.poll(() => Date.now(), { timeout: 10_000 }).toBeGreaterThan(Date.parse(windowEnd));
  return job;
}

async function reportBreakdown(job) {
  const photoId = randomUUID();
  const image = sharp({ create: { width: 640, height: 480, channels: 3, background: '#8a93a3' } });
  await putPhoto(job.driver, job.delivery.id, photoId, await image.jpeg().toBuffer());
  await reportProblem(job, { note: 'Flat tyre on the A2. Roadside service comes in an hour.', photoId });
}

function openDelivery(page, user, { delivery }) {
  return openApp(page, { user, path: `/deliveries/${delivery.id}` });
}

test('alerts on the list and the detail', async ({ page }) => {
  const parties = { shipper: await createShipper(server), carrier: await createCarrier(server) };
  await createAssignedJob(server, parties);
  const late = await createLateTrip(server, parties);
  const silent = await createSilentTrip(parties);
  const missed = await createMissedPickup(parties);
  await reportBreakdown(late);
  await runAlertSweep(server);

  await openApp(page, { user: parties.shipper });
  await captureWithText(page, 'Running late', 'alerts', 'deliveries');
  await openApp(page, { user: parties.carrier, path: '/jobs' });
  await setNarrowViewport(page);
  await captureWithText(page, 'Pickup missed', 'alerts', 'jobs-narrow');
  await doubleTextSize(page);
  await capture(page, 'alerts', 'jobs-large-text');

  await page.setViewportSize(test.info().project.use.viewport);
  await openDelivery(page, parties.shipper, silent);
  await captureWithText(page, 'No signal for over 30 minutes', 'alerts', 'silent');
  await openDelivery(page, parties.carrier, missed);
  await captureWithText(page, 'Pickup missed', 'alerts', 'pickup-missed');
  await openDelivery(page, parties.shipper, late);
  await captureWithText(page, 'Running late', 'alerts', 'late-with-problem');

  await pressButton(page, 'Mark as resolved');
  await captureWithText(page, 'Mark as resolved?', 'alerts', 'resolve-question');
  await pressDialogButton(page, 'Mark as resolved');
  await pressButton(page, 'Resize details');
  await captureWithText(page, 'Problem: Breakdown', 'alerts', 'resolved-timeline');
});

test('reporting a problem', async ({ page }) => {
  const { driver, delivery } = await createLateTrip(server);
  await openApp(page, { user: driver, path: `/trips/${delivery.id}` });
  await page.waitForFunction(() => 'fleetbookPreview' in window);
  await page.evaluate(() => window.fleetbookPreview.setSwitch('denyLocation', false));
  await expect(page.getByText('Sharing location')).toBeVisible();
  await captureWithText(page, /^ETA/, 'problems', 'trip');

  await pressButton(page, 'Report a problem');
  await captureWithText(page, 'Goods refused', 'problems', 'sheet');

  await pressButton(page, 'Add a note or photo first');
  await page.getByRole('textbox', { name: 'Note' }).fill('Flat tyre on the A2.');
  await capture(page, 'problems', 'details');
  await pressButton(page, 'Take a photo');
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await capture(page, 'problems', 'details-filled');

  await pressButton(page, 'Report: Breakdown');
  await captureWithText(page, /sent to both offices/, 'problems', 'sent');

  await setOffline(page);
  await pressButton(page, 'Report a problem');
  await pressButton(page, 'Report: Delay');
  await captureWithText(page, /not sent yet/, 'problems', 'offline');

  await setNarrowViewport(page);
  await pressButton(page, 'Report a problem');
  await captureWithText(page, /back online/, 'problems', 'offline-narrow');
  await doubleTextSize(page);
  await capture(page, 'problems', 'large-text');
});

test('feasibility warning', async ({ page }) => {
  const { shipper, carrier, delivery } = await createPendingBooking(server, {
    deliveryInput: INFEASIBLE_INPUT,
  });
  const draft = await addDraft(shipper, INFEASIBLE_INPUT);

  await openApp(page, { user: shipper, path: `/deliveries/${draft.id}/edit` });
  await page.getByText(/Earliest arrival/).scrollIntoViewIfNeeded();
  await capture(page, 'feasibility', 'form');
  await openApp(page, { user: carrier, path: '/requests' });
  await captureWithText(page, /Earliest arrival/, 'feasibility', 'request');
  await openDelivery(page, carrier, { delivery });
  await captureWithText(page, /Earliest arrival/, 'feasibility', 'request-detail');
});

test('handing a job back', async ({ page }) => {
  const job = await createAssignedJob(server);
  await openDelivery(page, job.carrier, job);
  await pressButton(page, 'Resize details');
  await pressButton(page, 'Hand back job');
  await captureWithText(page, 'Hand this job back?', 'hand-back', 'default');

  const submitButton = page.getByRole('dialog').getByRole('button', { name: 'Hand back' });
  await submitButton.click();
  await captureWithText(page, 'Tell the shipper why', 'hand-back', 'invalid');

  await failRequests(page, 'POST /v1/bookings/*/hand-back', 'hand-back-too-late');
  await page.getByRole('radio', { name: 'Truck broke down' }).click();
  await submitButton.click();
  await captureWithText(page, 'Too late to hand back', 'hand-back', 'refused');

  await setOffline(page);
  await captureWithText(page, /Connect to the internet to hand/, 'hand-back', 'offline');
  await setOffline(page, false);

  await handBackBooking(job.carrier, job.booking.id, { reason: 'The truck failed its inspection.' });
  await openDelivery(page, job.shipper, job);
  await captureWithText(page, 'Nordtrans handed it back', 'hand-back', 'shipper-detail');
  await openApp(page, { user: job.shipper, path: '/deliveries?group=draft' });
  await captureWithText(page, /handed it back/, 'hand-back', 'shipper-list');
});
