import { expect, test } from '@playwright/test';

import { capture } from '../../support/browser/capture';
import { openApp } from '../../support/browser/open-app';
import { doubleTextSize, failRequests, holdRequests, setOffline } from '../../support/browser/screen-states';
import { server } from '../../support/running-server';
import { addDriver, createCarrier, createShipper } from '../../support/server/factories';

const SCREEN = 'notifications';
const path = '/account/notifications';
const PREFERENCES_ROUTE = 'GET /v1/me/notification-preferences';

test('notification settings of a shipper', async ({ page }) => {
  await openApp(page, { user: await createShipper(server), path });
  await expect(page.getByText('Bookings', { exact: true })).toBeVisible();
  await capture(page, SCREEN, 'default');

  await setOffline(page);
  await capture(page, SCREEN, 'offline');

  await doubleTextSize(page);
  await capture(page, SCREEN, 'large-text');
});

test('notification settings of a driver who denied the permission', async ({ page }) => {
  await openApp(page, { user: await addDriver(await createCarrier(server)), path: '/account/overview' });
  await expect(page.getByText('Notifications')).toBeVisible();
  await page.evaluate(() => (globalThis.fleetbookPreview.dependencies.push.permission = 'denied'));
  await page.getByText('Notifications').click();
  await expect(page.getByText('Open Settings')).toBeVisible();
  await capture(page, SCREEN, 'permission-denied');
});

test('notification settings while loading', async ({ page }) => {
  await holdRequests(page, PREFERENCES_ROUTE);
  await openApp(page, { user: await createShipper(server), path });
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await capture(page, SCREEN, 'loading');
});

test('notification settings that fail to load', async ({ page }) => {
  await failRequests(page, PREFERENCES_ROUTE);
  await openApp(page, { user: await createShipper(server), path });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, SCREEN, 'error');
});
