import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { addIsolatedDraft, addOffer } from '../support/server/capacity-factories';
import { createCarrier, createShipper } from '../support/server/factories';

test('lists only the 12,000 kg truck for a draft of 8,000 kg', async () => {
  const [shipper, carrier] = await Promise.all([createShipper(server), createCarrier(server)]);
  const draft = await addIsolatedDraft(shipper, { weightKg: 8000 });
  await addOffer(carrier, draft, { truck: { payloadKg: 5000 } });
  await addOffer(carrier, draft, { truck: { payloadKg: 12_000 } });
  await renderApp({ user: shipper, path: `/deliveries/${draft.id}/edit` });

  fireEvent.press(await screen.findByRole('button', { name: 'Find capacity' }));

  expect(await screen.findByText('Rigid · 12,000 kg')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Book / })).toHaveLength(1);
});
