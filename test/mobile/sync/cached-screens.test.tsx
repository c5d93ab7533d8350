import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeNetwork } from '../../../dev/fakes/mobile/fake-network';
import { renderApp } from '../../support/mobile/render-app';
import { server } from '../../support/running-server';
import { createPendingBooking, createShipper } from '../../support/server/factories';

test('opens a list from the cache on a cold start offline', async () => {
  const { shipper, delivery } = await createPendingBooking(server);
  const { dependencies, unmount } = await renderApp({ user: shipper });
  await waitFor(() => expect(dependencies.keyValueStorage.entries.get('query-cache')).toContain(delivery.id));
  unmount();
  dependencies.network.setOnline(false);

  await renderApp({ dependencies });

  expect(await screen.findByText(delivery.reference)).toBeOnTheScreen();
  expect(screen.getByText('Offline.')).toBeOnTheScreen();
});

test('shows a change that was made while the phone was offline', async () => {
  const shipper = await createShipper(server);
  const { dependencies } = await renderApp({ user: shipper });
  await screen.findByText('No deliveries yet');
  act(() => dependencies.network.setOnline(false));
  const { delivery } = await createPendingBooking(server, { shipper });

  act(() => dependencies.network.setOnline(true));

  expect(await screen.findByText(delivery.reference)).toBeOnTheScreen();
});

test('does not announce saved data on a list that has none', async () => {
  const network = createFakeNetwork();
  network.setOnline(false);

  await renderApp({ user: await createShipper(server), dependencies: { network } });

  await screen.findByText('No connection');
  expect(screen.queryByText(/Showing saved data/)).toBeNull();
});
