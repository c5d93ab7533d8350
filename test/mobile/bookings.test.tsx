import {
  acceptBooking,
  cancelBooking,
  declineBooking,
  getBooking,
} from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { createCounterOffer } from '@fleetbook/mobile/src/features/bookings/counter-offer.api';
import { linkDriver } from '@fleetbook/mobile/src/features/companies/account.api';
import { removeMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { toWallClock } from '@fleetbook/mobile/src/ui/format/wall-clock';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { createFakeClock } from '../../dev/fakes/mobile/fake-clock';
import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { createConflictingRequest, createJobWithoutApp } from '../support/server/booking-factories';
import {
  addDriverRecord,
  addTruck,
  createAssignedJob,
  createJobInStatus,
  createPendingBooking,
  getTimeAfter,
  recordStatus,
  requestBooking,
} from '../support/server/factories';

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function confirmDialog(name) {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

function openDelivery(user, delivery, dependencies = {}) {
  return renderApp({ user, path: `/deliveries/${delivery.id}`, dependencies });
}

function createClockAfter(hours) {
  return createFakeClock(new Date(getTimeAfter(server, hours)));
}

async function openDeclineAfterConflict() {
  const { carrier } = await createConflictingRequest(server);
  await renderApp({ user: carrier, path: '/requests' });
  await press(/^Accept D-/);
  await press(/^Accept for/);
  await screen.findByText('Truck already booked');
  await press(/^Decline (?!D-)/);
  await screen.findByText('Decline this request?');
}

describe('Requests', () => {
  test('a double tap on Accept accepts once', async () => {
    const { carrier, delivery } = await createPendingBooking(server);
    await addDriverRecord(carrier);
    await renderApp({ user: carrier, path: '/requests' });
    await press(/^Accept D-/);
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
    await press(/^Accept D-/);
    await press(/^Accept for/);

    await press('Choose another truck');
    await press(new RegExp(truck.plate), 'radio');
    await press(/^Accept for/);

    await screen.findByText('All caught up');
    expect(await getBooking(carrier, booking.id)).toMatchObject({ state: 'accepted', truckId: truck.id });
  });

  test('a long list of drivers is searched without accents', async () => {
    const { carrier } = await createPendingBooking(server);
    const names = ['Łukasz Zając', ...Array.from({ length: 7 }, (_, index) => `Driver ${index}`)];
    await Promise.all(names.map((name) => addDriverRecord(carrier, { name })));
    await renderApp({ user: carrier, path: '/requests' });
    await press(/^Accept D-/);

    fireEvent.changeText(await screen.findByLabelText('Search drivers'), 'lukasz zajac');

    expect(screen.getByRole('radio')).toHaveTextContent(/Łukasz Zając/);
  });

  test('a request that is withdrawn under the open picker is refused there', async () => {
    const { shipper, carrier, booking } = await createPendingBooking(server);
    await addDriverRecord(carrier);
    await renderApp({ user: carrier, path: '/requests' });
    await press(/^Accept D-/);
    await screen.findByRole('radio');
    await cancelBooking(shipper, booking.id);

    await press(/^Accept for/);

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
    await press(/^Decline D-/);
    await press('No driver free', 'radio');

    await press('Decline request');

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

    await press('Search');
    fireEvent.changeText(await screen.findByLabelText('Search jobs'), delivery.reference);

    expect(await screen.findByText('Waiting for their answer')).toBeOnTheScreen();
  });

  test('Accept is disabled after the pickup window', async () => {
    const { carrier } = await createPendingBooking(server);

    await renderApp({ user: carrier, path: '/requests', dependencies: { clock: createClockAfter(7) } });

    expect(await screen.findByRole('button', { name: /^Accept D-/ })).toBeDisabled();
  });
});

describe("a shipper's delivery", () => {
  test('an overdue request is withdrawn from the footer', async () => {
    const { shipper, delivery } = await createPendingBooking(server);
    await openDelivery(shipper, delivery, { clock: createClockAfter(5) });

    await press('Withdraw');
    await confirmDialog('Withdraw request');

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  test('the timeline keeps an earlier decline', async () => {
    const { shipper, carrier, slot, booking, delivery } = await createPendingBooking(server);
    await declineBooking(carrier, booking.id, { reason: 'No driver free' });
    await requestBooking(shipper, delivery, slot);

    await openDelivery(shipper, delivery);

    expect(await screen.findByText('Nordtrans: No driver free')).toBeOnTheScreen();
  });

  test("the timeline shows the office's and the driver's entry of a status as one step", async () => {
    const { shipper, carrier, driver, delivery } = await createAssignedJob(server);
    await recordStatus(carrier, delivery.id, 'atPickup');
    await recordStatus(driver, delivery.id, 'atPickup');

    await openDelivery(shipper, delivery);

    expect(await screen.findByText(/Recorded by Anna Nowak\s+Driver’s own entry/)).toBeOnTheScreen();
    expect(screen.getAllByText('Arrived at pickup')).toHaveLength(1);
  });

  test('a status change is announced to a screen reader', async () => {
    const { shipper, driver, delivery } = await createAssignedJob(server);
    await openDelivery(shipper, delivery);
    await screen.findByText('Assigned');

    await recordStatus(driver, delivery.id, 'atPickup');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        `${delivery.reference}: Arrived at pickup`,
      ),
    );
  });

  test('Call dials the driver', async () => {
    const { shipper, delivery } = await createAssignedJob(server);
    const app = await openDelivery(shipper, delivery);

    await press('Call Marek Kowal');

    expect(app.dependencies.links.openedLinks).toEqual([
      { type: 'phone', phoneNumber: delivery.booking.driver.phone },
    ]);
  });
});

describe("a carrier's job", () => {
  test('a job without a driver gets another', async () => {
    const { carrier, driver, delivery } = await createAssignedJob(server);
    await removeMember(carrier, driver.member.uid);
    await addDriverRecord(carrier, { name: 'Olena Shevchuk' });
    await openDelivery(carrier, delivery);

    await press('Choose a driver');
    await press(/Olena Shevchuk/, 'radio');
    await press('Assign driver');

    expect(await screen.findByRole('button', { name: 'Call Olena Shevchuk' })).toBeOnTheScreen();
  });

  test('a job that the owner drives leads to the trip', async () => {
    const { carrier, delivery, booking } = await createPendingBooking(server);
    const { id: driverId } = await addDriverRecord(carrier);
    await linkDriver(carrier, { driverId });
    await acceptBooking(carrier, booking.id, { driverId });
    const app = await openDelivery(carrier, delivery);

    await press('Open your trip');

    await app.waitForPathname(`/trips/${delivery.id}`);
  });

  test('a trip is handed over', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'inTransit');
    await addDriverRecord(carrier, { name: 'Olena Shevchuk' });
    await openDelivery(carrier, delivery);

    await press('Hand over to another driver');
    await press(/Olena Shevchuk/, 'radio');
    await press('Hand over');

    expect(await screen.findByRole('button', { name: 'Call Olena Shevchuk' })).toBeOnTheScreen();
  });

  test('a mistaken arrival is undone', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'atPickup');
    await openDelivery(carrier, delivery);

    await press(/^Undo/);
    await confirmDialog('Undo arrival');

    expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  });

  test('a trip is closed as not delivered with a reason', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'inTransit');
    await openDelivery(carrier, delivery);

    await press('Close as not delivered');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Gearbox failed');
    await press('Close job');

    expect(await screen.findByText('“Gearbox failed”')).toBeOnTheScreen();
  });
});

describe('recording a status for the driver', () => {
  async function pickTime(app, wallClock) {
    await press(/^When it happened/);
    await act(async () => app.dependencies.datePicker.pickValue(wallClock));
  }

  test('keeps the time at which it happened', async () => {
    const { carrier, delivery } = await createJobWithoutApp(server);
    const app = await openDelivery(carrier, delivery);
    const at = `${getTimeAfter(server, -1).slice(0, 16)}:00.000Z`;
    await press('Record “Arrived at pickup”');
    await pickTime(app, toWallClock(at, delivery.pickup.timeZone));

    await press('Record “Arrived at pickup”');

    await app.waitForPathname(`/deliveries/${delivery.id}`);
    const { timeline } = await getDelivery(carrier, delivery.id);
    expect(timeline.at(-1)).toMatchObject({ type: 'atPickup', at, recordedBy: 'Anna Nowak' });
  });

  test.each([
    [2, 'Choose a time that has passed'],
    [-2, 'Choose a time after the previous status'],
  ])('refuses a time %i hours from now', async (hours, message) => {
    const { carrier, delivery } = await createJobInStatus(server, 'atPickup');
    const app = await renderApp({ user: carrier, path: `/jobs/${delivery.id}/status` });
    await pickTime(app, toWallClock(getTimeAfter(server, hours), delivery.pickup.timeZone));

    await press('Record “Loaded”');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('saves the recipient and note of Delivered', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'atDropoff');
    await renderApp({ user: carrier, path: `/jobs/${delivery.id}/status` });
    fireEvent.changeText(await screen.findByLabelText('Received by'), 'J. Weber');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Confirmed by phone');

    await press('Record “Delivered”');

    await screen.findByText('“Delivered” recorded');
    const { proof } = await getDelivery(carrier, delivery.id);
    expect(proof).toMatchObject({ recipient: 'J. Weber', note: 'Confirmed by phone' });
  });
});
