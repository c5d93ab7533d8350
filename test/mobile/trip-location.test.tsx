import { reassignBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  emitNextFix,
  openTrip,
  restartApp,
  waitForCache,
  waitForServer,
  waitForTracking,
} from '../support/mobile/driver-app';
import { goOffline, pressButton, pressDialogButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { addDriver, createAssignedJob, createJobInStatus } from '../support/server/factories';

describe('location', () => {
  test('explains before the permission prompt, then tracks with the screen awake', async () => {
    const app = await openTrip(await createAssignedJob(server), { access: { foreground: 'undetermined' } });
    await pressButton('Arrived at pickup');
    await screen.findByText('Share your location during trips');
    expect(app.dependencies.location.access.foreground).toBe('undetermined');

    await pressDialogButton('Continue');

    await screen.findByText('Sharing location');
    await waitFor(() => expect(app.dependencies.keepAwake.isActive()).toBe(true));
  });

  test('offers Settings when the permission is denied', async () => {
    const app = await openTrip(await createJobInStatus(server, 'inTransit'), {
      access: { foreground: 'denied' },
    });

    await pressButton('Open Settings');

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
    await pressButton('Arrived at pickup');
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

    await pressButton('Sign out');

    expect(await screen.findByText(/This phone has 2 unsent updates/)).toBeOnTheScreen();
  });

  test('stops tracking', async () => {
    const app = await openSignOutDialog();
    await pressButton('Sign out');

    await pressDialogButton('Sign out');

    await waitForTracking(app, false);
  });
});
