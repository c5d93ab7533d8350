import { getBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { createConflictingRequest } from '../support/server/booking-factories';

test('accepting an overlapping booking shows "Truck already booked" and leaves it pending', async () => {
  const { carrier, booking } = await createConflictingRequest(server);
  await renderApp({ user: carrier, path: '/requests' });
  fireEvent.press(await screen.findByRole('button', { name: /^Accept D-/ }));

  fireEvent.press(await screen.findByRole('button', { name: /^Accept for/ }));

  expect(await screen.findByText('Truck already booked')).toBeOnTheScreen();
  expect((await getBooking(carrier, booking.id)).state).toBe('pending');
});
