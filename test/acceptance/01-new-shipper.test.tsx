import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { createUser } from '../support/server/factories';

test('shows "No deliveries yet" to a new user who creates a shipper company', async () => {
  const app = await renderApp({ user: await createUser(server) });
  fireEvent.press(await screen.findByRole('button', { name: /Create a company/ }));
  fireEvent.press(await screen.findByRole('radio', { name: /Shipper/ }));
  fireEvent.changeText(screen.getByLabelText('Company name'), 'Mazovia Foods');
  fireEvent.changeText(screen.getByLabelText('Tax ID'), 'PL5260250274');
  fireEvent.changeText(screen.getByLabelText('Street and number'), 'Annopol 17');
  fireEvent.changeText(screen.getByLabelText('Postal code'), '03-236');
  fireEvent.changeText(screen.getByLabelText('Town'), 'Warsaw');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ewa Lis');

  fireEvent.press(screen.getByRole('button', { name: 'Create company' }));

  expect(await screen.findByText('No deliveries yet')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/deliveries');
});
