import { type Page, test } from '@playwright/test';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { captureWithText } from '../../support/browser/capture-steps';
import { openApp } from '../../support/browser/open-app';
import {
  doubleTextSize,
  failRequests,
  setNarrowViewport,
  setOffline,
} from '../../support/browser/screen-states';
import { pressButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import {
  createAssignedJob,
  createJobInStatus,
  createShipper,
  getTimeAfter,
} from '../../support/server/factories';
import { createJobLoadedAgo, postPings } from '../../support/server/tracking-factories';
import { shareJob } from '../../support/server/tracking-link-factories';

async function createJobNearPoznan(given = {}, pingAgeHours = 0) {
  const job = await createJobLoadedAgo(server, 6, given);
  const { lat, lng } = PLACES.poznan;
  await postPings(job, [{ lat, lng, at: getTimeAfter(server, -pingAgeHours) }]);
  return job;
}

async function capturePage(page: Page, job, text: string, state: string) {
  await page.goto(await shareJob(job));
  await captureWithText(page, text, 'tracking-page', state);
}

test('tracking page', async ({ page }) => {
  const job = await createJobNearPoznan({ deliveryInput: { orderNumber: 'PO-77120' } });
  await capturePage(page, job, 'Near Poznań', 'default');
  await capturePage(page, await createAssignedJob(server), 'Truck booked', 'booked');
  await capturePage(page, await createJobInStatus(server, 'delivered'), 'handed over', 'delivered');

  await setOffline(page);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await captureWithText(page, 'No connection', 'tracking-page', 'offline');
  await setOffline(page, false);

  await page.goto(`${server.url}/track/ended`);
  await captureWithText(page, 'This link has ended', 'tracking-page', 'ended');

  await setNarrowViewport(page);
  const shipper = await createShipper(server, {
    name: 'Przedsiębiorstwo Handlowo-Usługowe Wielkopolska Żywność S.A.',
  });
  const dropoff = { windowStart: getTimeAfter(server, 2.2), windowEnd: getTimeAfter(server, 2.5) };
  const lateJob = await createJobNearPoznan({ shipper, deliveryInput: { dropoff } }, 0.3);
  await capturePage(page, lateJob, 'Last seen near', 'late-and-silent-narrow');

  await page.setViewportSize({ width: 1280, height: 860 });
  await capturePage(page, job, 'Near Poznań', 'desktop');
});

test('share tracking', async ({ page }) => {
  const { shipper, delivery } = await createJobNearPoznan();
  await openApp(page, { user: shipper, path: `/deliveries/${delivery.id}` });
  await captureWithText(page, 'Arrives about', 'share-tracking', 'button');

  await pressButton(page, 'Share tracking');
  await captureWithText(page, 'Create link', 'share-tracking', 'default');

  const restoreRequests = await failRequests(page, 'POST /v1/deliveries/*/tracking-link', 'tracking-ended');
  await pressButton(page, 'Create link');
  await captureWithText(page, 'Tracking has ended', 'share-tracking', 'refused');
  await restoreRequests();

  await pressButton(page, 'Create link');
  await captureWithText(page, 'Link active', 'share-tracking', 'shared');

  await setOffline(page);
  await captureWithText(page, 'to stop sharing', 'share-tracking', 'offline');
  await setOffline(page, false);

  await setNarrowViewport(page);
  await doubleTextSize(page);
  await captureWithText(page, 'Link active', 'share-tracking', 'large-text');
});
