import { getBooking, handBackBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTrip } from '../support/mobile/driver-app';
import { renderApp } from '../support/mobile/render-app';
import { chooseOption, pressButton, pressDialogButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createLateTrip, reportProblem, runAlertSweep } from '../support/server/alert-factories';
import {
  addDraft,
  createAssignedJob,
  createPendingBooking,
  createShipper,
  getTimeAfter,
} from '../support/server/factories';

const FEASIBILITY_WARNING = 'One driver cannot make these times';

function openDelivery(user, { delivery }) {
  return renderApp({ user, path: `/deliveries/${delivery.id}` });
}

function waitForLastEvent({ shipper, delivery }, expected) {
  return waitFor(async () =>
    expect((await getDelivery(shipper, delivery.id)).timeline.at(-1)).toMatchObject(expected),
  );
}

/** Leaves 4 hours for the 9 from Warsaw to Berlin. */
function buildInfeasibleInput() {
  return { dropoff: { windowStart: getTimeAfter(server, 4), windowEnd: getTimeAfter(server, 6) } };
}

async function openInfeasibleDraft() {
  const user = await createShipper(server);
  const draft = await addDraft(user, buildInfeasibleInput());
  await renderApp({ user, path: `/deliveries/${draft.id}/edit` });
  await screen.findByText(FEASIBILITY_WARNING);
}

describe('estimate and alerts', () => {
  test("shows the driver the arrival time of the shipper's card", async () => {
    const job = await createLateTrip(server);
    const shipperApp = await renderApp({ user: job.shipper });
    const cardText = (await screen.findByText(/^ETA /)).props.children;
    shipperApp.unmount();

    await openTrip(job);

    await waitFor(() => expect(screen.getByText(new RegExp(`^${cardText} · .* late$`))).toBeVisible());
  });

  test('marks an open card when the sweep raises an alert', async () => {
    const { shipper } = await createLateTrip(server);
    await renderApp({ user: shipper });
    await screen.findByText('In transit');

    await runAlertSweep(server);

    expect(await screen.findByText('Running late')).toBeVisible();
  });
});

describe('feasibility', () => {
  test('saves a draft in spite of the warning', async () => {
    await openInfeasibleDraft();

    await pressButton('Save draft');

    expect(await screen.findByText(/saved/)).toBeVisible();
  });

  test('ends the warning by moving the drop-off to the earliest arrival', async () => {
    await openInfeasibleDraft();

    await pressButton('Move the drop-off to that time');

    expect(screen.queryByText(FEASIBILITY_WARNING)).toBeNull();
  });

  test('gives the carrier the earliest arrival on the request', async () => {
    const { carrier } = await createPendingBooking(server, { deliveryInput: buildInfeasibleInput() });

    await renderApp({ user: carrier, path: '/requests' });

    expect(await screen.findByText(/^Earliest arrival/)).toBeVisible();
  });
});

describe('problems', () => {
  test('reports a problem in two taps', async () => {
    const job = await createAssignedJob(server);
    await openTrip(job);

    await pressButton('Report a problem');
    await pressButton('Report: Site closed');

    await waitForLastEvent(job, { problem: { type: 'siteClosed' } });
  });

  test('sends a report with a note and photo that was made offline, on reconnect', async () => {
    const job = await createAssignedJob(server);
    const { dependencies } = await openTrip(job);
    await pressButton('Report a problem');
    act(() => dependencies.network.setOnline(false));
    await pressButton('Add a note or photo first');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Two pallets tipped.');
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await pressButton('Report: Damage');
    await screen.findByText(/^Damage .* not sent yet$/);

    act(() => dependencies.network.setOnline(true));

    await waitForLastEvent(job, {
      note: 'Two pallets tipped.',
      problem: { type: 'damage', photoId: expect.any(String) },
    });
  });

  test('lets an office mark a problem as resolved', async () => {
    const job = await createAssignedJob(server);
    await reportProblem(job);
    await openDelivery(job.carrier, job);

    await pressButton('Mark as resolved');
    await pressDialogButton('Mark as resolved');

    expect(await screen.findByText('Problem resolved')).toBeVisible();
    expect(screen.queryByText(/^Breakdown · reported/)).toBeNull();
  });
});

describe('hand-back', () => {
  test('cancels the booking with the chosen reason', async () => {
    const job = await createAssignedJob(server);
    await openDelivery(job.carrier, job);

    await pressButton('Hand back job');
    await chooseOption('Truck broke down');
    await pressButton('Hand back');

    await screen.findByText(`${job.delivery.reference} handed back`);
    expect(await getBooking(job.shipper, job.booking.id)).toMatchObject({
      state: 'cancelled',
      reason: 'Truck broke down',
    });
  });

  test('offers the shipper Find capacity beside the reason', async () => {
    const job = await createAssignedJob(server);
    await handBackBooking(job.carrier, job.booking.id, { reason: 'No driver.' });

    await openDelivery(job.shipper, job);

    expect(await screen.findByText('“No driver.”')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Find capacity' })).toBeEnabled();
  });
});
