import { createInvite } from '@fleetbook/mobile/src/features/companies/companies.api';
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
import { pressDialogButton, pressLastButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import {
  addDriver,
  addDriverRecord,
  addMember,
  createCarrier,
  createJobInStatus,
  createShipper,
  createUser,
} from '../../support/server/factories';

const LONG_NAMES = {
  name: 'Przedsiębiorstwo Transportowo-Spedycyjne Wielkopolska Sp. z o.o.',
  displayName: 'Aleksandra Katarzyna Brzęczyszczykiewicz-Wojciechowska',
};

async function createTeam() {
  const carrier = await createCarrier(server);
  await addMember(carrier, { role: 'carrierManager', displayName: 'Tomasz Wójcik' });
  await addDriver(carrier);
  await addDriver(carrier, { name: 'Olena Shevchuk' });
  return carrier;
}

test('company setup', async ({ page }) => {
  await openApp(page, { user: await createUser(server), path: '/setup' });
  await captureWithText(page, 'Welcome to Fleetbook', 'setup', 'default');
  await pressLastButton(page, 'Delete account');
  await captureWithText(page, 'What happens', 'setup', 'delete-account');
  await pressLastButton(page, 'Back');

  await pressLastButton(page, 'Create a company');
  await captureWithText(page, 'What does your company do?', 'setup-company', 'empty');
  await pressLastButton(page, 'Create company');
  await captureWithText(page, 'Choose what your company does', 'setup-company', 'invalid');
  await page.getByRole('radio', { name: 'Carrier' }).click();
  await page.getByLabel('Company name').fill('Nordtrans');
  await page.getByLabel('Tax ID').fill('PL7740001454');
  await page.getByLabel('Street and number').fill('Poleczki 23');
  await page.getByLabel('Postal code').fill('02-822');
  await page.getByLabel('Town').fill('Warsaw');
  await page.getByLabel('Your name').fill('Anna Nowak');
  await pressLastButton(page, /^Time zone/);
  await captureWithText(page, 'Abidjan', 'setup-company', 'time-zones');
  await pressLastButton(page, 'Close');
  await holdRequests(page, 'POST /v1/companies');
  await pressLastButton(page, 'Create company');
  await capture(page, 'setup-company', 'submitting');
});

test('company setup with large text', async ({ page }) => {
  await setNarrowViewport(page);
  await openApp(page, { user: await createUser(server), path: '/setup' });
  await captureWithText(page, 'Welcome to Fleetbook', 'setup', 'narrow');
  await pressLastButton(page, 'Create a company');
  await expect(page.getByText('What does your company do?')).toBeVisible();
  await doubleTextSize(page);
  await capture(page, 'setup-company', 'large-text');
});

test('joining a company', async ({ page }) => {
  await openApp(page, { user: await createUser(server), path: '/setup' });
  await pressLastButton(page, 'Join with an invite code');
  await captureWithText(page, 'Join your company', 'setup-join', 'empty');
  await page.getByLabel('Invite code').fill('k7mq4xht');
  await page.getByLabel('Your name').fill('Marek Kowal');
  await pressLastButton(page, 'Join company');
  await captureWithText(page, 'This invite code does not work', 'setup-join', 'refused');
  await setOffline(page);
  await captureWithText(page, 'Connect to the internet', 'setup-join', 'offline');
});

test('account of each role', async ({ page }) => {
  await openApp(page, { user: await createShipper(server), path: '/account' });
  await captureWithText(page, 'Data credits', 'account', 'shipper');
  await openApp(page, { user: await createCarrier(server, { iban: null }), path: '/account/overview' });
  await captureWithText(page, 'Add an IBAN', 'account', 'carrier');
  await openApp(page, { user: await addDriver(await createCarrier(server)), path: '/account/overview' });
  await expect(page.getByText('Data credits')).toBeVisible();
  await setOffline(page);
  await captureWithText(page, 'Connect to the internet', 'account', 'driver-offline');
});

test('account with long names', async ({ page }) => {
  await setNarrowViewport(page);
  await openApp(page, { user: await createCarrier(server, LONG_NAMES), path: '/account/overview' });
  await captureWithText(page, 'Company and billing', 'account', 'long-names');
  await doubleTextSize(page);
  await capture(page, 'account', 'large-text');
});

test('profile and credits', async ({ page }) => {
  const user = await createShipper(server);
  await openApp(page, { user, path: '/account/profile' });
  await captureWithText(page, 'Your name', 'account-details', 'profile');
  await openApp(page, { user, path: '/account/credits' });
  await captureWithText(page, 'GeoNames', 'account-details', 'credits');
});

test('company and billing', async ({ page }) => {
  const carrier = await createCarrier(server);
  await openApp(page, {
    user: await addMember(carrier, { role: 'carrierManager' }),
    path: '/account/company',
  });
  await captureWithText(page, 'Only an admin', 'company', 'read-only');
  await openApp(page, { user: carrier, path: '/account/company' });
  await captureWithText(page, 'Billing address', 'company', 'default');
  await page.getByLabel('IBAN').fill('PL61 1090 1014 0000 0712 1981 2875');
  await pressLastButton(page, 'Save details');
  await captureWithText(page, 'Check the IBAN', 'company', 'invalid-iban');
  await page.getByLabel('IBAN').fill('DE89 3704 0044 0532 0130 00');
  await pressLastButton(page, 'Save details');
  await captureWithText(page, 'Change the IBAN?', 'company', 'iban-change');
});

test('members', async ({ page }) => {
  await openApp(page, { user: await createTeam(), path: '/account/members' });
  await captureWithText(page, 'Tomasz Wójcik', 'members', 'default');
  await pressLastButton(page, 'Marek Kowal');
  await captureWithText(page, 'Remove from company', 'members', 'member');
  await pressLastButton(page, 'Remove from company');
  await captureWithText(page, 'Remove Marek Kowal?', 'members', 'removal');
  await pressDialogButton(page, 'Remove');
  await captureWithText(page, 'Marek Kowal removed', 'members', 'removed');
  await pressLastButton(page, 'Anna Nowak');
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await pressLastButton(page, 'Change role');
  await captureWithText(page, 'The company needs an admin', 'members', 'last-admin');
});

test('members without data', async ({ page }) => {
  const user = await createCarrier(server);
  await holdRequests(page, 'GET /v1/members');
  await openApp(page, { user, path: '/account/members' });
  await captureWithText(page, 'Invite a member', 'members', 'loading');
  await failRequests(page, 'GET /v1/members');
  await openApp(page, { user, path: '/account/members' });
  await captureWithText(page, 'Could not load', 'members', 'error');
  await openApp(page, { user, path: '/account/overview' });
  await expect(page.getByText('Data credits')).toBeVisible();
  await setOffline(page);
  await pressLastButton(page, 'Members');
  await captureWithText(page, 'No connection', 'members', 'offline');
});

test('open invites', async ({ page }) => {
  const carrier = await createCarrier(server);
  await openApp(page, { user: carrier, path: '/account/members' });
  await page.getByRole('radio', { name: 'Open invites' }).click();
  await captureWithText(page, 'No open invites', 'invites', 'empty');

  const driver = await addDriverRecord(carrier, { name: 'Piotr Zając' });
  await createInvite(carrier, { role: 'carrierManager' });
  await createInvite(carrier, { role: 'driver', driverId: driver.id });
  await openApp(page, { user: carrier, path: '/account/members' });
  await page.getByRole('radio', { name: 'Open invites' }).click();
  await captureWithText(page, 'Manager invite', 'invites', 'default');
  await pressLastButton(page, 'Invite for Piotr Zając');
  await captureWithText(page, 'Revoke invite', 'invites', 'code');
  await setNarrowViewport(page);
  await capture(page, 'invites', 'code-narrow');
});

test('new invite', async ({ page }) => {
  const carrier = await createCarrier(server);
  await addDriverRecord(carrier, { name: 'Piotr Zając' });
  await openApp(page, { user: carrier, path: '/account/members/invite' });
  await page.getByRole('radio', { name: 'Piotr Zając' }).click();
  await capture(page, 'invites', 'new');
  await pressLastButton(page, 'Create invite code');
  await captureWithText(page, 'Invite created', 'invites', 'created');
});

test('I drive too', async ({ page }) => {
  await openApp(page, { user: await createCarrier(server), path: '/account/driving' });
  await captureWithText(page, 'Licence number', 'driving', 'off');
  await pressLastButton(page, 'Turn on driving');
  await captureWithText(page, 'Enter the licence number', 'driving', 'invalid');
  await page.getByLabel('Licence number').fill('01234/18/1465');
  await page.getByLabel('Phone', { exact: true }).fill('+48 601 234 567');
  await pressLastButton(page, 'Turn on driving');
  await captureWithText(page, 'Driving is on', 'driving', 'on');
});

test('leaving and deleting', async ({ page }) => {
  const user = await createCarrier(server);
  await openApp(page, { user, path: '/account/leave' });
  await captureWithText(page, /^Nordtrans closes$/, 'departure', 'leave-last-member');
  await openApp(page, { user, path: '/account/delete' });
  await captureWithText(page, /^Nordtrans closes$/, 'departure', 'delete-last-member');

  const { driver } = await createJobInStatus(server, 'inTransit');
  await openApp(page, { user: driver, path: '/account/delete' });
  await pressLastButton(page, 'Delete account');
  await pressDialogButton(page, 'Delete account');
  await captureWithText(page, 'A trip is in progress', 'departure', 'delete-during-trip');
});
