import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { addIsolatedDraft, addOffer } from '../support/server/capacity-factories';
import { createCarrier, createShipper } from '../support/server/factories';

test('shows the minimum charge of 200.00 for 100 km at 1.50 a km', async () => {
  const [shipper, carrier] = await Promise.all([createShipper(server), createCarrier(server)]);
  const draft = await addIsolatedDraft(shipper, { distanceKm: 100 });
  await addOffer(carrier, draft, { slot: { ratePerKm: '1.50', minCharge: '200' } });

  await renderApp({ user: shipper, path: `/deliveries/${draft.id}/capacity` });

  expect(await screen.findByText('€200.00')).toBeOnTheScreen();
  expect(screen.getByText(/· 100\.0 km ·/)).toBeOnTheScreen();
  expect(screen.getByText('Minimum charge')).toBeOnTheScreen();
});
