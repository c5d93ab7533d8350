import { revokeTrackingLink } from '@fleetbook/mobile/src/features/tracking-links/tracking-links.api';
import { expect, type Page, test } from '@playwright/test';

import { setOffline } from '../support/browser/screen-states';
import { server } from '../support/running-server';
import { createJobInStatus, createShipper, recordStatus } from '../support/server/factories';
import { shareJob } from '../support/server/tracking-link-factories';

const REFRESH_INTERVAL_MS = 30_000;

async function openTrackingPage(page: Page, given = {}) {
  const job = await createJobInStatus(server, 'atDropoff', given);
  await page.clock.install();
  await page.goto(await shareJob(job));
  await expect(page.getByRole('heading', { name: 'The truck has arrived' })).toBeVisible();
  return job;
}

test('shows a new status without a reload', async ({ page }) => {
  const { driver, delivery } = await openTrackingPage(page);

  await recordStatus(driver, delivery.id, 'delivered');
  await page.clock.runFor(REFRESH_INTERVAL_MS);

  await expect(page.getByRole('heading', { name: /^Delivered/ })).toBeVisible();
});

test('ends an open page when the link is revoked', async ({ page }) => {
  const { shipper, delivery } = await openTrackingPage(page);

  await revokeTrackingLink(shipper, delivery.id);
  await page.clock.runFor(REFRESH_INTERVAL_MS);

  await expect(page.getByRole('heading', { name: 'This link has ended' })).toBeVisible();
});

test('keeps the last update without a connection', async ({ page }) => {
  await openTrackingPage(page);

  await setOffline(page);
  await page.clock.runFor(REFRESH_INTERVAL_MS);

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'The truck has arrived' })).toBeVisible();
});

test('requests nothing but itself', async ({ page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await openTrackingPage(page);

  expect(requestedUrls).toEqual([page.url()]);
});

test("shows markup in a user's text as text", async ({ page }) => {
  const name = '<img src="x"> & Sons';

  await openTrackingPage(page, { shipper: await createShipper(server, { name }) });

  await expect(page.getByText(name)).toBeVisible();
});
