import { getNotificationPreferences } from '@fleetbook/mobile/src/features/notifications/notifications.api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePush } from '../../dev/fakes/mobile/fake-push';
import { renderApp } from '../support/mobile/render-app';
import { pressButton, pressDialogButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createShipper } from '../support/server/factories';
import { createIssuedInvoice } from '../support/server/invoice-factories';

test('creates an Android channel for each category', async () => {
  const app = await renderApp({ user: await createShipper(server) });

  await waitFor(() =>
    expect(app.dependencies.push.channels.map(({ id }) => id)).toEqual(['bookings', 'trips', 'invoices']),
  );
});

test('requests the push token once at launch', async () => {
  const push = createFakePush();
  const getToken = jest.spyOn(push, 'getToken');

  await renderApp({ user: await createShipper(server), path: '/map', dependencies: { push } });

  await screen.findByText('No trucks on the road');
  expect(getToken).toHaveBeenCalledTimes(1);
});

test('does not ask for the permission again on the return from its prompt', async () => {
  const push = Object.assign(createFakePush(), { promptAnswer: 'undetermined' });
  const requestPermission = jest.spyOn(push, 'requestPermission');
  const app = await renderApp({ user: await createShipper(server), dependencies: { push } });
  await waitFor(() => expect(requestPermission).toHaveBeenCalled());
  await act(async () => app.dependencies.appLifecycle.setForeground(false));

  await act(async () => app.dependencies.appLifecycle.setForeground(true));

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('removes the displayed notifications at sign-out', async () => {
  const push = Object.assign(createFakePush(), { displayedTitles: ['D-1042 delivered'] });
  await renderApp({ user: await createShipper(server), path: '/account', dependencies: { push } });
  await pressButton('Sign out');

  await pressDialogButton('Sign out');

  await waitFor(() => expect(push.displayedTitles).toEqual([]));
});

test('opens the screen of a tapped push', async () => {
  const { shipper, invoice } = await createIssuedInvoice(server);
  const app = await renderApp({ user: shipper });
  await app.waitForPathname('/deliveries');

  act(() => app.dependencies.push.tapNotification({ path: `/invoices/${invoice.id}` }));

  expect(await screen.findByText(`Invoice ${invoice.number}`)).toBeOnTheScreen();
});

test('opens the screen of the push that started the app', async () => {
  const { shipper, invoice } = await createIssuedInvoice(server);
  const push = createFakePush();
  push.tapNotification({ path: `/invoices/${invoice.id}` });

  await renderApp({ user: shipper, dependencies: { push } });

  expect(await screen.findByText(`Invoice ${invoice.number}`)).toBeOnTheScreen();
});

test('saves a channel that the member turns off', async () => {
  const shipper = await createShipper(server);
  await renderApp({ user: shipper, path: '/account/notifications' });

  fireEvent(await screen.findByRole('switch', { name: 'Trips: Email' }), 'valueChange', false);

  await waitFor(async () =>
    expect((await getNotificationPreferences(shipper)).categories.trips).toEqual({
      push: true,
      email: false,
    }),
  );
});

test('offers Settings when notifications are denied', async () => {
  const push = Object.assign(createFakePush(), { permission: 'denied' });

  await renderApp({
    user: await createShipper(server),
    path: '/account/notifications',
    dependencies: { push },
  });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
