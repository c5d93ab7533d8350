import { acceptBooking, declineBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { sendPings } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import { act, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { router } from 'expo-router';

import { createFakeClock } from '../../dev/fakes/mobile/fake-clock';
import { renderApp } from '../support/mobile/render-app';
import { chooseOption, fillField, goOffline, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import {
  addDraft,
  addDriverRecord,
  createJobInStatus,
  createPendingBooking,
  createShipper,
  getTimeAfter,
} from '../support/server/factories';

async function searchDeliveries(text) {
  await pressButton('Search');
  await fillField('Search deliveries', text);
}

test('tells an empty filter from an empty account', async () => {
  const shipper = await createShipper(server);
  await addDraft(shipper);

  await renderApp({ user: shipper });

  expect(await screen.findByRole('radio', { name: 'Drafts 1' })).toBeOnTheScreen();
  expect(await screen.findByText('No active deliveries')).toBeOnTheScreen();
});

test('finds a delivery outside the selected filter', async () => {
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper, { orderNumber: 'PO-7731' });
  await renderApp({ user: shipper });

  await searchDeliveries('7731');

  expect(await screen.findByText(draft.reference)).toBeOnTheScreen();
});

test('says when a search matches nothing', async () => {
  const { shipper } = await createPendingBooking(server);
  await renderApp({ user: shipper });

  await searchDeliveries('Oslo');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('shows an acceptance without a refresh', async () => {
  const { shipper, carrier, booking } = await createPendingBooking(server);
  const driver = await addDriverRecord(carrier);
  await renderApp({ user: shipper });
  await screen.findByText('Waiting for carrier');

  await acceptBooking(carrier, booking.id, { driverId: driver.id });

  expect(await screen.findByText('Assigned')).toBeOnTheScreen();
});

test('shows a request as overdue after its reply time', async () => {
  const { shipper } = await createPendingBooking(server);

  await renderApp({ user: shipper, dependencies: { clock: createFakeClock(addHours(new Date(), 5)) } });

  expect(await screen.findByText('Reply overdue')).toBeOnTheScreen();
});

test("shows the carrier's reason on a declined draft", async () => {
  const { shipper, carrier, booking } = await createPendingBooking(server);
  await declineBooking(carrier, booking.id, { reason: 'No driver' });
  await renderApp({ user: shipper });

  await chooseOption('Drafts 1');

  expect(await screen.findByText('Nordtrans declined: No driver')).toBeOnTheScreen();
});

test('shows the arrival estimate once the first position arrives', async () => {
  const { shipper, driver, delivery } = await createJobInStatus(server, 'inTransit');
  await renderApp({ user: shipper });
  await screen.findByText('No position yet');

  const now = getTimeAfter(server, 0);
  await sendPings(driver, delivery.id, { sentAt: now, pings: [{ lat: 52.4, lng: 16.9, at: now }] });

  expect(await screen.findByText(/^ETA /)).toBeOnTheScreen();
  expect(screen.getByText('On time')).toBeOnTheScreen();
});

test('opens a listed delivery offline that was never opened before', async () => {
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper);
  const app = await renderApp({ user: shipper, path: '/deliveries?group=draft' });
  await screen.findByText(draft.reference);
  goOffline(app);

  act(() => router.push(`/deliveries/${draft.id}/edit`));

  expect(await screen.findByLabelText('Cargo')).toHaveDisplayValue('Packaged food');
});
