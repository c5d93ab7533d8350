import { acceptBooking, declineBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { linkDriver } from '@fleetbook/mobile/src/features/companies/account.api';
import { removeMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { toWallClock } from '@fleetbook/mobile/src/ui/format/wall-clock';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeClock } from '../../dev/fakes/mobile/fake-clock';
import { renderApp } from '../support/mobile/render-app';
import { chooseOption, fillField, pressButton, pressDialogButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createJobWithoutApp } from '../support/server/booking-factories';
import {
  addDriverRecord,
  createAssignedJob,
  createJobInStatus,
  createPendingBooking,
  getTimeAfter,
  recordStatus,
  requestBooking,
} from '../support/server/factories';

function openDelivery(user, delivery, dependencies = {}) {
  return renderApp({ user, path: `/deliveries/${delivery.id}`, dependencies });
}

function createClockAfter(hours) {
  return createFakeClock(new Date(getTimeAfter(server, hours)));
}

describe("a shipper's delivery", () => {
  test('an overdue request is withdrawn from the footer', async () => {
    const { shipper, delivery } = await createPendingBooking(server);
    await openDelivery(shipper, delivery, { clock: createClockAfter(5) });

    await pressButton('Withdraw');
    await pressDialogButton('Withdraw request');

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

    await pressButton('Call Marek Kowal');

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

    await pressButton('Choose a driver');
    await chooseOption(/Olena Shevchuk/);
    await pressButton('Assign driver');

    expect(await screen.findByRole('button', { name: 'Call Olena Shevchuk' })).toBeOnTheScreen();
  });

  test('a job that the owner drives leads to the trip', async () => {
    const { carrier, delivery, booking } = await createPendingBooking(server);
    const { id: driverId } = await addDriverRecord(carrier);
    await linkDriver(carrier, { driverId });
    await acceptBooking(carrier, booking.id, { driverId });
    const app = await openDelivery(carrier, delivery);

    await pressButton('Open your trip');

    await app.waitForPathname(`/trips/${delivery.id}`);
  });

  test('a trip is handed over', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'inTransit');
    await addDriverRecord(carrier, { name: 'Olena Shevchuk' });
    await openDelivery(carrier, delivery);

    await pressButton('Hand over to another driver');
    await chooseOption(/Olena Shevchuk/);
    await pressButton('Hand over');

    expect(await screen.findByRole('button', { name: 'Call Olena Shevchuk' })).toBeOnTheScreen();
  });

  test('a mistaken arrival is undone', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'atPickup');
    await openDelivery(carrier, delivery);

    await pressButton(/^Undo/);
    await pressDialogButton('Undo arrival');

    expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  });

  test('a trip is closed as not delivered with a reason', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'inTransit');
    await openDelivery(carrier, delivery);

    await pressButton('Close as not delivered');
    await fillField('Reason', 'Gearbox failed');
    await pressButton('Close job');

    expect(await screen.findByText('“Gearbox failed”')).toBeOnTheScreen();
  });
});

describe('recording a status for the driver', () => {
  async function pickTime(app, wallClock) {
    await pressButton(/^When it happened/);
    await act(async () => app.dependencies.datePicker.pickValue(wallClock));
  }

  test('keeps the time at which it happened', async () => {
    const { carrier, delivery } = await createJobWithoutApp(server);
    const app = await openDelivery(carrier, delivery);
    const at = `${getTimeAfter(server, -1).slice(0, 16)}:00.000Z`;
    await pressButton('Record “Arrived at pickup”');
    await pickTime(app, toWallClock(at, delivery.pickup.timeZone));

    await pressButton('Record “Arrived at pickup”');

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

    await pressButton('Record “Loaded”');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('saves the recipient and note of Delivered', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'atDropoff');
    await renderApp({ user: carrier, path: `/jobs/${delivery.id}/status` });
    await fillField('Received by', 'J. Weber');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Confirmed by phone');

    await pressButton('Record “Delivered”');

    await screen.findByText('“Delivered” recorded');
    const { proof } = await getDelivery(carrier, delivery.id);
    expect(proof).toMatchObject({ recipient: 'J. Weber', note: 'Confirmed by phone' });
  });
});
