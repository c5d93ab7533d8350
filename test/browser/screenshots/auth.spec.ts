import { deleteCurrentSession } from '@fleetbook/mobile/src/features/auth/auth.api';
import { expect, test } from '@playwright/test';

import { FIXED_SIGN_IN_CODE } from '../../../dev/fakes/server/fixed-code-generator';
import { capture } from '../../support/browser/capture';
import { openApp } from '../../support/browser/open-app';
import {
  doubleTextSize,
  dropRequests,
  failRequests,
  holdRequests,
  setNarrowViewport,
} from '../../support/browser/screen-states';
import { server } from '../../support/running-server';
import { createShipper, createUser } from '../../support/server/factories';

const EMAIL = 'ewa.lis@mazoviafoods.example';

async function submitEmail(page, email = EMAIL) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

async function openSignIn(page) {
  await openApp(page);
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
}

async function openCodeScreen(page, email = EMAIL) {
  await openApp(page);
  await submitEmail(page, email);
  await expect(page.getByText('Check your email')).toBeVisible();
}

test('sign-in', async ({ page }) => {
  await openSignIn(page);
  await capture(page, 'sign-in', 'default');

  await submitEmail(page, 'ewa.lis@');
  await expect(page.getByText('Enter an email address')).toBeVisible();
  await capture(page, 'sign-in', 'invalid');

  await dropRequests(page, 'POST /v1/sign-in-codes');
  await submitEmail(page);
  await expect(page.getByText('Sign-in unavailable, retry')).toBeVisible();
  await capture(page, 'sign-in', 'offline');

  const retryAt = new Date(Date.now() + 20 * 60_000).toISOString();
  await failRequests(page, 'POST /v1/sign-in-codes', 'rate-limited', { details: { retryAt } });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Too many attempts')).toBeVisible();
  await capture(page, 'sign-in', 'refused');

  await holdRequests(page, 'POST /v1/sign-in-codes');
  await page.getByRole('button', { name: 'Retry' }).click();
  await capture(page, 'sign-in', 'submitting');
});

test('sign-in after a revoked session', async ({ page }) => {
  const user = await createUser(server);
  await deleteCurrentSession(user);
  await openApp(page, { storage: { 'session-token': user.token } });
  await expect(page.getByText('You were signed out')).toBeVisible();
  await capture(page, 'sign-in', 'signed-out');
});

test('sign-in at the extremes', async ({ page }) => {
  await openSignIn(page);
  await setNarrowViewport(page);
  await capture(page, 'sign-in', 'narrow');
  await doubleTextSize(page);
  await capture(page, 'sign-in', 'large-text');
});

test('sign-in code', async ({ page }) => {
  await openCodeScreen(page);
  const codeInput = page.getByLabel('Sign-in code');
  await codeInput.fill('482');
  await capture(page, 'sign-in-code', 'default');

  await codeInput.fill('482913');
  await expect(page.getByText('Wrong or expired code')).toBeVisible();
  await capture(page, 'sign-in-code', 'refused');

  await dropRequests(page, 'POST /v1/sessions');
  await codeInput.fill(FIXED_SIGN_IN_CODE);
  await expect(page.getByText('Sign-in unavailable, retry')).toBeVisible();
  await capture(page, 'sign-in-code', 'offline');

  await holdRequests(page, 'POST /v1/sessions');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Signing you in')).toBeVisible();
  await capture(page, 'sign-in-code', 'submitting');
});

test('sign-in code at the extremes', async ({ page }) => {
  await setNarrowViewport(page);
  await openCodeScreen(page, 'aleksandra.wojciechowska@dispatch.mazoviafoods.example');
  await capture(page, 'sign-in-code', 'narrow');
  await doubleTextSize(page);
  await capture(page, 'sign-in-code', 'large-text');
});

test('connecting', async ({ page }) => {
  const user = await createUser(server);
  await holdRequests(page, 'GET /v1/me');
  await openApp(page, { storage: { 'session-token': user.token } });
  await expect(page.getByText('Opening your account')).toBeVisible();
  await capture(page, 'connecting', 'loading');

  await dropRequests(page, 'GET /v1/me');
  await openApp(page, { storage: { 'session-token': user.token } });
  await expect(page.getByText('No connection')).toBeVisible();
  await capture(page, 'connecting', 'offline');
});

test('unknown link', async ({ page }) => {
  await openApp(page, { path: '/no/such/screen' });
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await capture(page, 'not-found', 'default');
});

test('rendering error', async ({ page }) => {
  await openApp(page, { user: await createShipper(server), path: '/deliveries' });
  await expect(page.getByText('No deliveries yet')).toBeVisible();
  await page.evaluate(() => {
    window.fleetbookPreview.dependencies.MapView = () => {
      throw new Error('Injected rendering failure of MapView');
    };
  });
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  // React logs the error that the boundary has caught.
  await page.clearConsoleMessages();
  await capture(page, 'error-boundary', 'default');
});
