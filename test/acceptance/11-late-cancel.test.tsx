import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { createAssignedJob, createJobInStatus, recordStatus } from '../support/server/factories';

test('Cancel is refused once the driver is at the pickup', async () => {
  const { shipper, delivery } = await createJobInStatus(server, 'atPickup');
  await renderApp({ user: shipper, path: `/deliveries/${delivery.id}` });

  fireEvent.press(await screen.findByRole('button', { name: /^Cancel delivery/ }));

  expect(await screen.findByText('Too late to cancel')).toBeOnTheScreen();
  expect((await getDelivery(shipper, delivery.id)).status).toBe('atPickup');
});

test('Cancel is refused when the driver arrives while the shipper is confirming', async () => {
  const { shipper, driver, delivery } = await createAssignedJob(server);
  await renderApp({ user: shipper, path: `/deliveries/${delivery.id}` });
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel delivery' }));
  await recordStatus(driver, delivery.id, 'atPickup');

  fireEvent.press(
    within(await screen.findByTestId('dialog')).getByRole('button', { name: 'Cancel delivery' }),
  );

  expect(await screen.findByText('Too late to cancel')).toBeOnTheScreen();
  expect((await getDelivery(shipper, delivery.id)).status).toBe('atPickup');
});
