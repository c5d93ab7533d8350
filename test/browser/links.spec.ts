import { expect, test } from '@playwright/test';

import { FIXED_SIGN_IN_CODE } from '../../dev/fakes/server/fixed-code-generator';
import { openApp } from '../support/browser/open-app';
import { server } from '../support/running-server';
import { addDraft, createShipper } from '../support/server/factories';

async function signInFromDeliveryLink(page) {
  const shipper = await createShipper(server);
  const path = `/deliveries/${(await addDraft(shipper)).id}`;
  await openApp(page, { path });
  await page.getByRole('textbox', { name: 'Email' }).fill(shipper.email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Sign-in code').fill(FIXED_SIGN_IN_CODE);
  return path;
}

test('opens a link that arrived before sign-in', async ({ page }) => {
  const path = await signInFromDeliveryLink(page);

  await expect(page).toHaveURL(path);
});

test('goes back to the tabs from a link that arrived before sign-in', async ({ page }) => {
  await expect(page).toHaveURL(await signInFromDeliveryLink(page));

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Deliveries', selected: true })).toBeVisible();
});
