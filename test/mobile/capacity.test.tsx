import { listBookings } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { updateSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { goOffline, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { addIsolatedDraft, addOffer, buildWindows } from '../support/server/capacity-factories';
import { addDraft, createCarrier, createShipper, requestBooking } from '../support/server/factories';

/** A draft of 500 km, with one offer of €675.00. */
async function createSearch() {
  const [shipper, carrier] = await Promise.all([createShipper(server), createCarrier(server)]);
  const draft = await addIsolatedDraft(shipper);
  const { slot } = await addOffer(carrier, draft);
  return { shipper, carrier, draft, slot };
}

function openSearch({ shipper, draft }) {
  return renderApp({ user: shipper, path: `/deliveries/${draft.id}/capacity` });
}

function findBookButton() {
  return screen.findByRole('button', { name: 'Book Nordtrans for €675.00' });
}

test('makes one request for a double tap on Book, and opens the delivery', async () => {
  const search = await createSearch();
  const app = await openSearch(search);
  const button = await findBookButton();

  fireEvent.press(button);
  fireEvent.press(button);

  await app.waitForPathname(`/deliveries/${search.draft.id}`);
  expect((await listBookings(search.shipper)).items).toMatchObject([{ state: 'pending', price: '675.00' }]);
});

test('returns to the list from a delivery that was booked from its own screen', async () => {
  const { shipper, draft } = await createSearch();
  const app = await renderApp({ user: shipper, path: '/deliveries?group=draft' });
  fireEvent.press(await screen.findByText(draft.reference));
  await pressButton('Find capacity');
  fireEvent.press(await findBookButton());
  await app.waitForPathname(`/deliveries/${draft.id}`);

  await pressButton('Back');

  await app.waitForPathname('/deliveries');
});

test('books at a changed price only once the shipper has confirmed it', async () => {
  const search = await createSearch();
  await openSearch(search);
  const button = await findBookButton();
  await updateSlot(search.carrier, search.slot.id, { ratePerKm: '1.50' });
  fireEvent.press(button);
  await screen.findByText('Nordtrans now charges €750.00 instead of €675.00.');

  fireEvent.press(screen.getByRole('button', { name: 'Book for €750.00' }));

  await screen.findByText('Request sent to Nordtrans');
  expect((await listBookings(search.shipper)).items).toMatchObject([{ price: '750.00' }]);
});

test('explains and removes an offer that the carrier has withdrawn', async () => {
  const search = await createSearch();
  await openSearch(search);
  const button = await findBookButton();
  await updateSlot(search.carrier, search.slot.id, { published: false });

  fireEvent.press(button);

  expect(await screen.findByText('This truck is no longer offered')).toBeOnTheScreen();
  expect(await screen.findByText('No trucks available')).toBeOnTheScreen();
});

test('calls no offer the lowest against one in another currency', async () => {
  const search = await createSearch();
  await addOffer(await createCarrier(server, { currency: 'PLN' }), search.draft);

  await openSearch(search);

  expect(await screen.findByText('Prices in PLN')).toBeOnTheScreen();
  // The one match is the sort option.
  expect(screen.getAllByText(/Lowest price/)).toHaveLength(1);
});

test('disables Book offline', async () => {
  const app = await openSearch(await createSearch());
  await findBookButton();

  goOffline(app);

  expect(await screen.findByText('Connect to the internet to book a truck.')).toBeOnTheScreen();
  expect(await findBookButton()).toBeDisabled();
});

test('enables Book once the open request is withdrawn', async () => {
  const search = await createSearch();
  await requestBooking(search.shipper, search.draft, search.slot);
  await openSearch(search);
  expect(await findBookButton()).toBeDisabled();

  fireEvent.press(screen.getByRole('button', { name: 'Withdraw request' }));

  await waitFor(async () => expect(await findBookButton()).toBeEnabled());
});

test('leads to the form when the pickup window has ended', async () => {
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper, buildWindows(server, -1));
  const app = await openSearch({ shipper, draft });
  await screen.findByText('The pickup time has passed');

  fireEvent.press(screen.getByRole('button', { name: 'Edit delivery' }));

  await app.waitForPathname(`/deliveries/${draft.id}/edit`);
});
