import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { emitNextFix, openTrip } from '../support/mobile/driver-app';
import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { createAssignedJob } from '../support/server/factories';

test("Arrived at pickup and Loaded put the delivery in transit, and its marker moves on the shipper's map", async () => {
  const job = await createAssignedJob(server);
  const driverApp = await openTrip(job);

  fireEvent.press(await screen.findByRole('button', { name: 'Arrived at pickup' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Loaded' }));

  await waitFor(async () =>
    expect((await getDelivery(job.shipper, job.delivery.id)).status).toBe('inTransit'),
  );
  // Only one app renders at a time. The driver's location task needs no screen, and keeps running.
  driverApp.unmount();
  await renderApp({ user: job.shipper, path: '/map' });
  await screen.findByText('No position yet');
  for (const index of [0, 1]) {
    const { lat, lng } = await emitNextFix(driverApp.dependencies, index);
    await waitFor(() =>
      expect(screen.getByTestId('vehicle-marker-live')).toHaveAccessibilityValue({ text: `${lat},${lng}` }),
    );
  }
});
