import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { emitNextFix, openTrip } from '../support/mobile/driver-app';
import { server } from '../support/running-server';
import { createJobInStatus } from '../support/server/factories';
import { listPings } from '../support/server/tracking-factories';

test('syncs a status tapped in airplane mode, with no ping lost or out of order', async () => {
  const job = await createJobInStatus(server, 'inTransit');
  const { dependencies } = await openTrip(job);
  await screen.findByText('Sharing location');
  act(() => dependencies.network.setOnline(false));
  const fixes = [await emitNextFix(dependencies, 1), await emitNextFix(dependencies, 2)];
  fireEvent.press(screen.getByRole('button', { name: 'Arrived at drop-off' }));
  await screen.findByText(/Arrived at drop-off .* not sent yet/);
  fixes.push(await emitNextFix(dependencies, 3));

  act(() => dependencies.network.setOnline(true));

  await waitFor(async () => expect(await listPings(job.shipper, job.delivery.id)).toMatchObject(fixes));
  expect((await getDelivery(job.shipper, job.delivery.id)).status).toBe('atDropoff');
});
