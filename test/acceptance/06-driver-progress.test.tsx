import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeLocation } from '../../dev/fakes/mobile/fake-location';
import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { createAssignedJob } from '../support/server/factories';

/** Taps Arrived at pickup and then Loaded, and returns the driver's phone once the server has both. */
async function startTrip({ shipper, driver, delivery }) {
  const location = createFakeLocation();
  location.access.foreground = 'granted';
  const phone = await renderApp({
    user: driver,
    path: `/trips/${delivery.id}`,
    dependencies: { location, clock: { now: () => new Date() } },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Arrived at pickup' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Loaded' }));
  await waitFor(async () => expect((await getDelivery(shipper, delivery.id)).status).toBe('inTransit'));
  return phone;
}

function waitForMarkerAt({ lat, lng }) {
  return waitFor(() =>
    expect(screen.getByTestId('vehicle-marker-live')).toHaveAccessibilityValue({ text: `${lat},${lng}` }),
  );
}

test("after Arrived at pickup and Loaded, the delivery is in transit and its marker moves on the shipper's map", async () => {
  const job = await createAssignedJob(server);
  const phone = await startTrip(job);
  // Only one app renders at a time. The driver's location task needs no screen, and keeps running.
  phone.unmount();
  await renderApp({ user: job.shipper, path: '/map' });
  await screen.findByText('No position yet');

  for (const position of [
    { lat: 52.23, lng: 21.01 },
    { lat: 52.23, lng: 21.005 },
  ]) {
    await act(() => phone.dependencies.location.emitFixes([{ ...position, at: new Date().toISOString() }]));

    await waitForMarkerAt(position);
  }
});
