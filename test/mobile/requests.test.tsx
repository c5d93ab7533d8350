import { cancelBooking, getBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { createCounterOffer } from '@fleetbook/mobile/src/features/bookings/counter-offer.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createFakeClock } from '../../dev/fakes/mobile/fake-clock';
import { renderApp } from '../support/mobile/render-app';
import { chooseOption, fillField, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createConflictingRequest } from '../support/server/booking-factories';
import {
  addDriverRecord,
  addTruck,
  createAssignedJob,
  createPendingBooking,
  getTimeAfter,
} from '../support/server/factories';

function createClockAfter(hours) {
  return createFakeClock(new Date(getTimeAfter(server, hours)));
}

async function openDeclineAfterConflict() {
  const { carrier } = await createConflictingRequest(server);
  await renderApp({ user: carrier, path: '/requests' });
  await pressButton(/^Accept D-/);
  await pressButton(/^Accept for/);
  await screen.findByText('Truck already booked');
  await pressButton(/^Decline (?!D-)/);
  await screen.findByText('Decline this request?');
}

test('a double tap on Accept accepts once', async () => {
  const { carrier, delivery } = await createPendingBooking(server);
  await addDriverRecord(carrier);
  await renderApp({ user: carrier, path: '/requests' });
  await pressButton(/^Accept D-/);
  const button = await screen.findByRole('button', { name: /^Accept for/ });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('All caught up');
  const { timeline } = await getDelivery(carrier, delivery.id);
  expect(timeline.map(({ type }) => type)).toEqual(['requested', 'accepted']);
});

test('a truck conflict is resolved by choosing another truck', async () => {
  const { carrier, booking } = await createConflictingRequest(server);
  const truck = await addTruck(carrier);
  await renderApp({ user: carrier, path: '/requests' });
  await pressButton(/^Accept D-/);
  await pressButton(/^Accept for/);

  await pressButton('Choose another truck');
  await chooseOption(new RegExp(truck.plate));
  await pressButton(/^Accept for/);

  await screen.findByText('All caught up');
  expect(await getBooking(carrier, booking.id)).toMatchObject({ state: 'accepted', truckId: truck.id });
});

test('a long list of drivers is searched without accents', async () => {
  const { carrier } = await createPendingBooking(server);
  const names = ['Łukasz Zając', ...Array.from({ length: 7 }, (_, index) => `Driver ${index}`)];
  await Promise.all(names.map((name) => addDriverRecord(carrier, { name })));
  await renderApp({ user: carrier, path: '/requests' });
  await pressButton(/^Accept D-/);

  await fillField('Search drivers', 'lukasz zajac');

  expect(screen.getByRole('radio')).toHaveTextContent(/Łukasz Zając/);
});

test('a request that is withdrawn under the open picker is refused there', async () => {
  const { shipper, carrier, booking } = await createPendingBooking(server);
  await addDriverRecord(carrier);
  await renderApp({ user: carrier, path: '/requests' });
  await pressButton(/^Accept D-/);
  await screen.findByRole('radio');
  await cancelBooking(shipper, booking.id);

  await pressButton(/^Accept for/);

  expect(await screen.findByText('This has just changed')).toBeOnTheScreen();
});

test('Decline after a truck conflict opens in the same modal window', async () => {
  await openDeclineAfterConflict();

  expect(screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible)).toHaveLength(1);
});

test("Android's back button returns from Decline to the truck conflict", async () => {
  await openDeclineAfterConflict();

  fireEvent(screen.getByText('Decline this request?'), 'requestClose');

  expect(await screen.findByText('Truck already booked')).toBeOnTheScreen();
});

test('Decline sends the reason', async () => {
  const { carrier, booking } = await createPendingBooking(server);
  await renderApp({ user: carrier, path: '/requests' });
  await pressButton(/^Decline D-/);
  await chooseOption('No driver free');

  await pressButton('Decline request');

  await screen.findByText('Request declined');
  expect(await getBooking(carrier, booking.id)).toMatchObject({
    state: 'declined',
    reason: 'No driver free',
  });
});

test('a search does not ask the carrier to answer its own counter-offer', async () => {
  const { carrier, booking, delivery } = await createPendingBooking(server);
  const { id: driverId } = await addDriverRecord(carrier);
  await createCounterOffer(carrier, booking.id, { price: '900.00', driverId });
  await createAssignedJob(server, { carrier });
  await renderApp({ user: carrier, path: '/jobs' });

  await pressButton('Search');
  await fillField('Search jobs', delivery.reference);

  expect(await screen.findByText('Waiting for their answer')).toBeOnTheScreen();
});

test('a driver who is added from the counter-offer form can be chosen in it', async () => {
  const { carrier, delivery } = await createPendingBooking(server);
  await renderApp({ user: carrier, path: `/jobs/${delivery.id}/counter-offer` });
  await pressButton('Add a driver');
  await fillField('Name', 'Piotr Zając');
  await fillField('Licence number', '01234/18/1465');
  await fillField('Phone', '+48 601 234 567');

  await pressButton('Save driver');

  expect(await screen.findByRole('radio', { name: /Piotr Zając/ })).toBeOnTheScreen();
});

test('Accept is disabled after the pickup window', async () => {
  const { carrier } = await createPendingBooking(server);

  await renderApp({ user: carrier, path: '/requests', dependencies: { clock: createClockAfter(7) } });

  expect(await screen.findByRole('button', { name: /^Accept D-/ })).toBeDisabled();
});
