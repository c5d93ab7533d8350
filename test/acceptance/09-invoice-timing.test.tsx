import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { createJobInStatus } from '../support/server/factories';

test('blocks Create invoice while the delivery is in transit', async () => {
  const { carrier, delivery } = await createJobInStatus(server, 'inTransit');

  await renderApp({ user: carrier, path: `/deliveries/${delivery.id}` });

  expect(await screen.findByRole('button', { name: 'Create invoice' })).toBeDisabled();
  expect(screen.getByText('You can invoice this job once it is delivered.')).toBeOnTheScreen();
});

test('prefills the booked price once the delivery is delivered', async () => {
  const { carrier, delivery, booking } = await createJobInStatus(server, 'delivered');
  await renderApp({ user: carrier, path: `/deliveries/${delivery.id}` });

  fireEvent.press(await screen.findByRole('button', { name: 'Create invoice' }));

  expect(await screen.findByText(`1 × €${booking.price}`)).toBeOnTheScreen();
});
