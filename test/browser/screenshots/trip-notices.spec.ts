import { test } from '@playwright/test';

import { captureWithText } from '../../support/browser/capture-steps';
import { openApp } from '../../support/browser/open-app';
import { failRequests } from '../../support/browser/screen-states';
import { pressButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import { createJobInStatus } from '../../support/server/factories';

async function openTrip(page, access) {
  const { driver, delivery } = await createJobInStatus(server, 'inTransit');
  await openApp(page, { user: driver, path: `/trips/${delivery.id}` });
  await page.waitForFunction(() => 'fleetbookPreview' in window);
  await page.evaluate((changes) => {
    const { appLifecycle, location } = window.fleetbookPreview.dependencies;
    appLifecycle.setForeground(false);
    Object.assign(location.access, { foreground: 'granted' }, changes);
    appLifecycle.setForeground(true);
  }, access);
}

test('trip with an approximate location', async ({ page }) => {
  await openTrip(page, { isPrecise: false });
  await captureWithText(page, 'Turn on precise location', 'trip', 'approximate-location');
});

test('trip that offers the background permission', async ({ page }) => {
  await openTrip(page, { background: 'undetermined' });
  await pressButton(page, 'Resize details');
  await pressButton(page, /^Keep sharing on long drives/);
  await captureWithText(page, 'On a long drive your phone', 'trip', 'background-permission');
});

test('trip whose updates are delayed', async ({ page }) => {
  await failRequests(page, 'POST /v1/deliveries/*/status-changes');
  await openTrip(page, {});
  await pressButton(page, 'Arrived at drop-off');
  await captureWithText(page, 'Still sending', 'trip', 'still-sending');
});
