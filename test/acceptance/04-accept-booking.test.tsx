import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { addDriverRecord, createPendingBooking } from '../support/server/factories';

/** Opens the app once, as a user has before the first push, and returns the token that it registered. */
async function registerPhone(user) {
  let isRegistered = false;
  const fetch = async (url, init) => {
    const response = await server.fetch(url, init);
    isRegistered ||= response.ok && String(url).endsWith('/push-token');
    return response;
  };
  const phone = await renderApp({ user, dependencies: { fetch } });
  await waitFor(() => expect(isRegistered).toBe(true));
  phone.unmount();
  return phone.dependencies.push.token;
}

async function listPushes(token) {
  const response = await server.fetch(`${server.url}/dev/pushes?token=${encodeURIComponent(token)}`);
  return (await response.json()).items;
}

async function acceptWithDriver(carrier, driverName) {
  await addDriverRecord(carrier, { name: 'Marek Kowal' });
  await addDriverRecord(carrier, { name: driverName });
  const phone = await renderApp({ user: carrier, path: '/requests' });
  fireEvent.press(await screen.findByRole('button', { name: /^Accept D-/ }));
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(driverName) }));
  fireEvent.press(screen.getByRole('button', { name: /^Accept for/ }));
  await screen.findByText('All caught up');
  phone.unmount();
}

test("after the carrier accepts, the shipper's delivery is assigned with the driver's name", async () => {
  const { shipper, carrier, delivery } = await createPendingBooking(server);

  await acceptWithDriver(carrier, 'Olena Shevchuk');

  await renderApp({ user: shipper, path: `/deliveries/${delivery.id}` });
  expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  expect(screen.getByText('Olena Shevchuk')).toBeOnTheScreen();
});

test("after the carrier accepts, the shipper's phone receives a push", async () => {
  const { shipper, carrier } = await createPendingBooking(server);
  const token = await registerPhone(shipper);

  await acceptWithDriver(carrier, 'Olena Shevchuk');

  await waitFor(async () =>
    expect(await listPushes(token)).toMatchObject([
      { title: expect.stringContaining('Booking accepted'), body: expect.stringContaining('Olena Shevchuk') },
    ]),
  );
});
