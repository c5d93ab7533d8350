import { deleteCurrentSession } from '@fleetbook/mobile/src/features/auth/auth.api';
import { acceptBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { linkDriver } from '@fleetbook/mobile/src/features/companies/account.api';
import { removeMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDialogs } from '../../dev/fakes/mobile/fake-dialogs';
import { openTrip } from '../support/mobile/driver-app';
import { renderApp } from '../support/mobile/render-app';
import { createTestDependencies, storeSession } from '../support/mobile/test-dependencies';
import { goOffline, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import {
  addDraft,
  addDriver,
  addDriverRecord,
  addMember,
  createCarrier,
  createPendingBooking,
  createShipper,
  recordStatus,
} from '../support/server/factories';

async function findTabLabels() {
  return (await screen.findAllByRole('tab')).map((tab) => tab.props.accessibilityLabel);
}

test('shows a shipper its four tabs', async () => {
  await renderApp({ user: await createShipper(server) });

  expect(await findTabLabels()).toEqual(['Deliveries', 'Map', 'Invoices', 'Account']);
});

test('shows a carrier its four tabs', async () => {
  await renderApp({ user: await createCarrier(server) });

  expect(await findTabLabels()).toEqual(['Requests', 'Fleet', 'Jobs', 'Invoices']);
});

test('adds the Drive tab for an admin who also drives', async () => {
  const carrier = await createCarrier(server);
  await linkDriver(carrier, { driverId: (await addDriverRecord(carrier)).id });

  await renderApp({ user: carrier });

  expect(await findTabLabels()).toEqual(['Requests', 'Fleet', 'Jobs', 'Invoices', 'Drive']);
});

test('opens Drive for an admin who reopens the app during their own trip', async () => {
  const { carrier, delivery, booking } = await createPendingBooking(server);
  const { id: driverId } = await addDriverRecord(carrier);
  await linkDriver(carrier, { driverId });
  await acceptBooking(carrier, booking.id, { driverId });
  await recordStatus(carrier, delivery.id, 'atPickup');
  const { dependencies, unmount } = await openTrip({ driver: carrier, delivery });
  await screen.findByText('Sharing location');
  unmount();

  await renderApp({ dependencies });

  expect(await screen.findByRole('tab', { name: 'Drive', selected: true })).toBeOnTheScreen();
});

test("counts a carrier's pending requests on its tab", async () => {
  const { carrier } = await createPendingBooking(server);

  await renderApp({ user: carrier });

  expect(await screen.findByRole('tab', { name: 'Requests, 1 waiting' })).toBeOnTheScreen();
});

test("opens a driver's jobs without a tab bar", async () => {
  const driver = await addDriver(await createCarrier(server));

  const app = await renderApp({ user: driver });

  await app.waitForPathname('/today');
  expect(screen.queryByRole('tab')).toBeNull();
});

test("sends a member home from a link to another role's screen", async () => {
  await renderApp({ user: await createCarrier(server), path: '/deliveries/new' });

  expect(await screen.findByRole('tab', { name: 'Requests', selected: true })).toBeOnTheScreen();
});

test('goes back to the tabs from a screen that a link opened', async () => {
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper);
  const app = await renderApp({ user: shipper, path: `/deliveries/${draft.id}` });

  await pressButton('Back');

  await app.waitForPathname('/deliveries');
});

test('offers the way home from an unknown link', async () => {
  const app = await renderApp({ user: await createShipper(server), path: '/no/such/screen' });

  await pressButton('Back to Fleetbook');

  await app.waitForPathname('/deliveries');
});

test('returns to sign-in with an explanation when the session was revoked', async () => {
  const shipper = await createShipper(server);
  const dependencies = createTestDependencies();
  await storeSession(dependencies, shipper);
  await deleteCurrentSession(shipper);

  await renderApp({ dependencies });

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

test('removes the Offline banner when the connection returns', async () => {
  const app = await renderApp({ user: await createShipper(server) });
  await screen.findByText('No deliveries yet');
  goOffline(app);
  await screen.findByText('Offline.');

  act(() => app.dependencies.network.setOnline(true));

  await waitFor(() => expect(screen.queryByText('Offline.')).not.toBeOnTheScreen());
});

test('recovers from a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Host = jest.fn(() => {
    throw new Error('Injected rendering error');
  });
  await renderApp({
    user: await createShipper(server),
    dependencies: { dialogs: { ...createFakeDialogs(), Host } },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  consoleError.mockRestore();
  Host.mockReturnValue(null);

  fireEvent.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'Deliveries' })).toBeOnTheScreen();
});

test('moves a removed member from an open screen to company setup', async () => {
  const admin = await createShipper(server);
  const dispatcher = await addMember(admin, { role: 'dispatcher' });
  const app = await renderApp({ user: dispatcher, path: '/deliveries/new' });

  await removeMember(admin, dispatcher.member.uid);

  await app.waitForPathname('/setup');
});
