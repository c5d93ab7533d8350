import { cancelDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/mobile/fake-clock';
import { openTrip, restartApp, waitForCache, waitForServer } from '../support/mobile/driver-app';
import { goOffline, pressButton, pressDialogButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createAssignedJob, createJobInStatus, getTimeAfter } from '../support/server/factories';

function buildWindows(startHours) {
  const buildWindow = (hours) => ({
    windowStart: getTimeAfter(server, hours),
    windowEnd: getTimeAfter(server, hours + 2),
  });
  return { pickup: buildWindow(startHours), dropoff: buildWindow(startHours + 10) };
}

describe('today’s jobs', () => {
  test('lists the current trip, then unfinished earlier jobs, upcoming ones and none of an earlier day’s deliveries', async () => {
    const delivered = await createJobInStatus(server, 'delivered');
    const given = { carrier: delivered.carrier, driver: delivered.driver, shipper: delivered.shipper };
    await createAssignedJob(server, given);
    await createAssignedJob(server, { ...given, deliveryInput: buildWindows(120) });
    await createJobInStatus(server, 'inTransit', { ...given, deliveryInput: buildWindows(24) });

    await openTrip(delivered, {
      path: '/today',
      dependencies: { clock: createFakeClock(getTimeAfter(server, 48)) },
    });

    await screen.findByText('Current trip');
    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Today’s jobs',
      'Current trip',
      'Unfinished from earlier',
      'Upcoming',
    ]);
  });

  test('opens a job after a failed refetch and an offline cold start two days later', async () => {
    const job = await createAssignedJob(server);
    const app = await openTrip(job, { path: '/today' });
    await waitForCache(app, job.delivery.id);
    goOffline(app);
    await act(() => screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh());
    app.dependencies.clock.advance(48 * 3_600_000);

    await restartApp(app);
    fireEvent.press(await screen.findByText(job.delivery.reference));

    expect(await screen.findByRole('button', { name: 'Arrived at pickup' })).toBeEnabled();
  });
});

describe('the status button', () => {
  test('records one status for a double tap', async () => {
    const job = await createJobInStatus(server, 'atPickup');
    const app = await openTrip(job);
    const button = await screen.findByRole('button', { name: 'Loaded' });
    goOffline(app);

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await screen.findByRole('button', { name: 'Arrived at drop-off' })).toBeOnTheScreen();
    await pressButton(/saved to send later/);
    await screen.findByText('Unsent updates');
    expect(screen.getAllByText('Loaded')).toHaveLength(1);
  });

  test('takes back a stray tap with Undo', async () => {
    await openTrip(await createJobInStatus(server, 'atPickup'));
    await pressButton('Loaded');

    await pressButton('Undo Loaded');

    expect(await screen.findByRole('button', { name: 'Loaded' })).toBeOnTheScreen();
  });

  test('sends the status by itself once Undo has expired', async () => {
    const job = await createJobInStatus(server, 'atPickup');
    await openTrip(job);

    await pressButton('Loaded');

    await waitForServer(job, { status: 'inTransit' });
    expect(screen.queryByRole('button', { name: 'Undo Loaded' })).toBeNull();
  });

  test('asks before an arrival more than 12 hours early', async () => {
    await openTrip(await createAssignedJob(server, { deliveryInput: buildWindows(13) }));

    await pressButton('Arrived at pickup');

    expect(await screen.findByText('Already there?')).toBeOnTheScreen();
  });

  test('does not start a second trip', async () => {
    const { carrier, driver } = await createJobInStatus(server, 'inTransit');

    await openTrip(await createAssignedJob(server, { carrier, driver }));

    await screen.findByText(/Finish your current trip/);
    expect(screen.getByRole('button', { name: 'Arrived at pickup' })).toBeDisabled();
  });

  test('shows Offline and keeps the status when its request gets no answer', async () => {
    const fetch = (url, init) =>
      url.endsWith('/status-changes') ? Promise.reject(new Error('Aborted')) : server.fetch(url, init);
    const app = await openTrip(await createJobInStatus(server, 'atPickup'), { dependencies: { fetch } });
    await pressButton('Loaded');
    await screen.findByRole('button', { name: 'Undo Loaded' });

    act(() => app.dependencies.appLifecycle.setForeground(false));

    expect(await screen.findByText(/Offline\. \d updates? saved/)).toBeOnTheScreen();
  });
});

describe('the stop', () => {
  test.each([
    ['the address while the pin is the town centre', {}, { address: 'Annopol 17, Warsaw, PL' }],
    ['the coordinates of a moved pin', { lat: 52.3, lng: 21.02 }, { lat: 52.3, lng: 21.02 }],
  ])('navigates to %s', async (_name, pickup, destination) => {
    const app = await openTrip(await createAssignedJob(server, { deliveryInput: { pickup } }));

    await pressButton('Navigate');

    expect(app.dependencies.links.openedLinks).toEqual([{ type: 'route', destination }]);
  });

  test('calls the drop-off’s contact once the truck is loaded', async () => {
    const deliveryInput = {
      pickup: { contactPhone: '+48 22 100 200' },
      dropoff: { contactPhone: '+49 30 300 400' },
    };
    const app = await openTrip(await createJobInStatus(server, 'inTransit', { deliveryInput }));

    await pressButton('Call site');

    expect(app.dependencies.links.openedLinks).toEqual([{ type: 'phone', phoneNumber: '+49 30 300 400' }]);
  });
});

describe('a job that was cancelled while the driver was offline', () => {
  async function reconnectAfterCancellation() {
    const job = await createAssignedJob(server);
    const app = await openTrip(job);
    await screen.findByRole('button', { name: 'Arrived at pickup' });
    goOffline(app);
    await pressButton('Arrived at pickup');
    await screen.findByText('Sharing location');
    await cancelDelivery(job.shipper, job.delivery.id);
    act(() => app.dependencies.network.setOnline(true));
  }

  test('is shown as cancelled', async () => {
    await reconnectAfterCancellation();

    await screen.findByRole('button', { name: 'Back to today’s jobs' });
    expect(await screen.findByText('This job was cancelled')).toBeOnTheScreen();
  });

  test('keeps its entries in the unsent list until the driver deletes them', async () => {
    await reconnectAfterCancellation();
    // The trip screen has a button of the same name until the refetch replaces that screen.
    await screen.findByRole('button', { name: 'Back to today’s jobs' });
    await pressButton('See what was not sent');
    await pressButton('Delete');

    await pressDialogButton('Delete updates');

    expect(await screen.findByText('Nothing left to send')).toBeOnTheScreen();
  });
});
