import { reassignBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { cancelDelivery, getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/mobile/fake-clock';
import { emitNextFix, openTrip } from '../support/mobile/driver-app';
import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { addDriver, createAssignedJob, createJobInStatus, getTimeAfter } from '../support/server/factories';

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function pressInDialog(name) {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

function waitForServer({ shipper, delivery }, expected) {
  return waitFor(async () => expect(await getDelivery(shipper, delivery.id)).toMatchObject(expected));
}

function waitForTracking({ dependencies }, isTracking) {
  return waitFor(async () => expect(await dependencies.location.isTracking()).toBe(isTracking));
}

function goOffline({ dependencies }) {
  act(() => dependencies.network.setOnline(false));
}

/** The cache is written at most once a second. */
function waitForCache({ dependencies }, text) {
  return waitFor(() => expect(dependencies.keyValueStorage.entries.get('query-cache')).toContain(text));
}

function restartApp(app, path = '/') {
  app.unmount();
  return renderApp({ dependencies: app.dependencies, path });
}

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
    await press(/saved to send later/);
    await screen.findByText('Unsent updates');
    expect(screen.getAllByText('Loaded')).toHaveLength(1);
  });

  test('takes back a stray tap with Undo', async () => {
    await openTrip(await createJobInStatus(server, 'atPickup'));
    await press('Loaded');

    await press('Undo Loaded');

    expect(await screen.findByRole('button', { name: 'Loaded' })).toBeOnTheScreen();
  });

  test('sends the status by itself once Undo has expired', async () => {
    const job = await createJobInStatus(server, 'atPickup');
    await openTrip(job);

    await press('Loaded');

    await waitForServer(job, { status: 'inTransit' });
    expect(screen.queryByRole('button', { name: 'Undo Loaded' })).toBeNull();
  });

  test('asks before an arrival more than 12 hours early', async () => {
    await openTrip(await createAssignedJob(server, { deliveryInput: buildWindows(13) }));

    await press('Arrived at pickup');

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
    await press('Loaded');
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

    await press('Navigate');

    expect(app.dependencies.links.openedLinks).toEqual([{ type: 'route', destination }]);
  });

  test('calls the drop-off’s contact once the truck is loaded', async () => {
    const deliveryInput = {
      pickup: { contactPhone: '+48 22 100 200' },
      dropoff: { contactPhone: '+49 30 300 400' },
    };
    const app = await openTrip(await createJobInStatus(server, 'inTransit', { deliveryInput }));

    await press('Call site');

    expect(app.dependencies.links.openedLinks).toEqual([{ type: 'phone', phoneNumber: '+49 30 300 400' }]);
  });
});

describe('location', () => {
  test('explains before the permission prompt, then tracks with the screen awake', async () => {
    const app = await openTrip(await createAssignedJob(server), { access: { foreground: 'undetermined' } });
    await press('Arrived at pickup');
    await screen.findByText('Share your location during trips');
    expect(app.dependencies.location.access.foreground).toBe('undetermined');

    await pressInDialog('Continue');

    await screen.findByText('Sharing location');
    await waitFor(() => expect(app.dependencies.keepAwake.isActive()).toBe(true));
  });

  test('offers Settings when the permission is denied', async () => {
    const app = await openTrip(await createJobInStatus(server, 'inTransit'), {
      access: { foreground: 'denied' },
    });

    await press('Open Settings');

    expect(app.dependencies.links.openedLinks).toEqual([{ type: 'settings' }]);
  });

  test('starts sharing when the driver returns from Settings', async () => {
    const job = await createJobInStatus(server, 'inTransit');
    const app = await openTrip(job, { access: { areServicesEnabled: false } });
    await waitForServer(job, { locationSharing: 'off' });
    app.dependencies.location.access.areServicesEnabled = true;

    act(() => app.dependencies.appLifecycle.setForeground(true));

    await waitForServer(job, { locationSharing: 'on' });
  });

  test('resumes after an offline restart, from a status that is still unsent', async () => {
    const job = await createAssignedJob(server);
    const app = await openTrip(job, { path: '/today' });
    await waitForCache(app, job.delivery.id);
    goOffline(app);
    fireEvent.press(screen.getByText(job.delivery.reference));
    await press('Arrived at pickup');
    await waitForTracking(app, true);
    await app.dependencies.location.stopTracking();

    await restartApp(app);

    await screen.findByText('Current trip');
    await waitForTracking(app, true);
  });

  test('tells the driver when no fix has arrived after a restart', async () => {
    const app = await openTrip(await createJobInStatus(server, 'inTransit'));
    await screen.findByText('Sharing location');
    await emitNextFix(app.dependencies, 1);
    app.dependencies.clock.advance(3 * 60_000);

    await restartApp(app);

    expect(await screen.findByText('No GPS signal')).toBeOnTheScreen();
  });

  test('stops, and tells the driver, when the trip is handed to another driver', async () => {
    const job = await createJobInStatus(server, 'inTransit');
    const otherDriver = await addDriver(job.carrier, { name: 'Olena Shevchuk' });
    const app = await openTrip(job);
    await waitForServer(job, { locationSharing: 'on' });

    await reassignBooking(job.carrier, job.booking.id, { driverId: otherDriver.member.driverId });

    expect(await screen.findByText('This job is no longer yours')).toBeOnTheScreen();
    await waitForTracking(app, false);
  });
});

describe('sign-out', () => {
  async function openSignOutDialog() {
    const job = await createJobInStatus(server, 'inTransit');
    const app = await openTrip(job, { path: '/account/overview' });
    await waitForServer(job, { locationSharing: 'on' });
    await waitForTracking(app, true);
    return app;
  }

  test('warns with the count of unsent updates', async () => {
    const app = await openSignOutDialog();
    await emitNextFix(app.dependencies, 1);
    goOffline(app);
    await emitNextFix(app.dependencies, 2);
    await emitNextFix(app.dependencies, 3);

    await press('Sign out');

    expect(await screen.findByText(/This phone has 2 unsent updates/)).toBeOnTheScreen();
  });

  test('stops tracking', async () => {
    const app = await openSignOutDialog();
    await press('Sign out');

    await pressInDialog('Sign out');

    await waitForTracking(app, false);
  });
});

describe('proof of delivery', () => {
  async function openProof() {
    const job = await createJobInStatus(server, 'atDropoff');
    const app = await openTrip(job);
    await press('Add proof of delivery');
    fireEvent.changeText(await screen.findByLabelText('Received by'), 'J. Weber');
    return { job, app };
  }

  async function takePhoto(number) {
    await waitFor(() => expect(screen.getByRole('button', { name: 'Take a photo' })).toBeEnabled());
    await press('Take a photo');
    await screen.findByRole('button', { name: `Remove photo ${number}` });
  }

  test('needs a photo or a note', async () => {
    await openProof();

    await press('Delivered');

    expect(await screen.findByText('Take a photo or write a note')).toBeOnTheScreen();
  });

  test('delivers with a photo, and ends tracking', async () => {
    const { job, app } = await openProof();
    await takePhoto(1);

    await press('Delivered');

    await screen.findByText('Proof sent');
    await waitForServer(job, {
      status: 'delivered',
      proof: { recipient: 'J. Weber', photoIds: [expect.any(String)] },
    });
    await waitForTracking(app, false);
  });

  test('offers no sixth photo', async () => {
    await openProof();

    for (const number of [1, 2, 3, 4, 5]) await takePhoto(number);

    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  });

  test('keeps the typed text and the photo when the app is killed', async () => {
    const { job, app } = await openProof();
    await takePhoto(1);

    await restartApp(app, `/trips/${job.delivery.id}/proof`);

    expect(await screen.findByLabelText('Received by')).toHaveDisplayValue('J. Weber');
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  test('tells the driver when a queued photo’s file is missing', async () => {
    const { app } = await openProof();
    await takePhoto(1);
    app.dependencies.photos.files.clear();

    await press('Delivered');

    expect(await screen.findByText('A photo is no longer on this phone')).toBeOnTheScreen();
  });
});

describe('a job that was cancelled while the driver was offline', () => {
  async function reconnectAfterCancellation() {
    const job = await createAssignedJob(server);
    const app = await openTrip(job);
    await screen.findByRole('button', { name: 'Arrived at pickup' });
    goOffline(app);
    await press('Arrived at pickup');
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
    await press('See what was not sent');
    await press('Delete');

    await pressInDialog('Delete updates');

    expect(await screen.findByText('Nothing left to send')).toBeOnTheScreen();
  });
});
