import {
  createInvite,
  getProfile,
  listInvites,
} from '@fleetbook/mobile/src/features/companies/companies.api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { chooseOption, fillField, pressButton, pressDialogButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { addDriver, addMember, createCarrier, createShipper, createUser } from '../support/server/factories';

async function openInvite(admin, title) {
  const app = await renderApp({ user: admin, path: '/account/members' });
  await chooseOption('Open invites');
  await pressButton(title);
  return app;
}

test("starts company setup with the phone's country, currency and time zone", async () => {
  const localization = { locale: 'en-GB', country: 'UA', currency: 'UAH', timeZone: 'Europe/Kiev' };

  await renderApp({ user: await createUser(server), path: '/setup/company', dependencies: { localization } });

  expect(await screen.findByRole('button', { name: 'Country, Ukraine' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Currency, UAH/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Time zone, Kiev' })).toBeOnTheScreen();
});

test('lets a colleague join by pasting the whole shared invitation', async () => {
  const admin = await createShipper(server);
  await createInvite(admin, { role: 'dispatcher' });
  const adminApp = await openInvite(admin, /Dispatcher invite/);
  await pressButton('Share invite');
  const [invitation] = adminApp.dependencies.sharing.sharedItems;
  adminApp.unmount();
  const app = await renderApp({ user: await createUser(server), path: '/setup/join' });
  await fillField('Invite code', invitation.text);
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Jan Mazur');

  await pressButton('Join company');

  await app.waitForPathname('/deliveries');
});

test("copies the code of a new driver's invite", async () => {
  const admin = await createCarrier(server);
  const app = await renderApp({ user: admin, path: '/account/members/invite' });
  await fillField('Name', 'Piotr Zając');
  fireEvent.changeText(screen.getByLabelText('Licence number'), '01234/18/1465');
  fireEvent.changeText(screen.getByLabelText('Phone'), '+48 601 234 567');
  await pressButton('Create invite code');

  await pressButton('Copy');

  await screen.findByText('Copied');
  const [copiedCode] = app.dependencies.clipboard.copiedTexts;
  expect((await listInvites(admin)).items).toMatchObject([{ driverName: 'Piotr Zając', code: copiedCode }]);
});

test('removes a revoked invite from the list', async () => {
  const admin = await createShipper(server);
  await createInvite(admin, { role: 'dispatcher' });
  await openInvite(admin, /Dispatcher invite/);

  await pressButton('Revoke invite');
  await pressDialogButton('Revoke');

  expect(await screen.findByText('No open invites')).toBeOnTheScreen();
});

test("says what happens to a driver's jobs before the removal", async () => {
  const admin = await createCarrier(server);
  await addDriver(admin, { name: 'Marek Kowal' });
  await renderApp({ user: admin, path: '/account/members' });
  await pressButton(/Marek Kowal/);

  await pressButton('Remove from company');

  expect(await screen.findByText(/upcoming jobs stay booked and need another driver/)).toBeOnTheScreen();
});

test('takes a removed member off the list', async () => {
  const admin = await createShipper(server);
  await addMember(admin, { role: 'dispatcher', displayName: 'Jan Mazur' });
  await renderApp({ user: admin, path: '/account/members' });
  await pressButton(/Jan Mazur/);

  await pressButton('Remove from company');
  await pressDialogButton('Remove');

  await screen.findByText('Jan Mazur removed');
  await waitFor(() => expect(screen.queryByText('Jan Mazur')).not.toBeOnTheScreen());
});

test('sends a dispatcher home from a link to Members', async () => {
  const dispatcher = await addMember(await createShipper(server), { role: 'dispatcher' });

  const app = await renderApp({ user: dispatcher, path: '/account/members' });

  await app.waitForPathname('/deliveries');
});

test('saves a changed IBAN once it is confirmed', async () => {
  const admin = await createCarrier(server);
  await renderApp({ user: admin, path: '/account/company' });
  await fillField('IBAN (optional)', 'DE89 3704 0044 0532 0130 00');

  await pressButton('Save details');
  await pressDialogButton('Change IBAN');

  await screen.findByText('Details saved');
  expect((await getProfile(admin)).company.iban).toBe('DE89370400440532013000');
});

test('returns to company setup after leaving', async () => {
  const app = await renderApp({ user: await createShipper(server), path: '/account/leave' });

  await pressButton('Leave company');
  await pressDialogButton('Leave company');

  await app.waitForPathname('/setup');
});

test('returns to sign-in after deleting the account', async () => {
  const app = await renderApp({ user: await createShipper(server), path: '/account/delete' });

  await pressButton('Delete account');
  await pressDialogButton('Delete account');

  await app.waitForPathname('/sign-in');
});

test("ends another phone's session on signing out on all devices", async () => {
  const user = await createShipper(server);
  const otherPhone = await createUser(server, user.email);
  const app = await renderApp({ user, path: '/account' });

  await pressButton('Sign out on all devices');
  await pressDialogButton('Sign out');

  await app.waitForPathname('/sign-in');
  await expect(getProfile(otherPhone)).rejects.toMatchObject({ code: 'unauthenticated' });
});
