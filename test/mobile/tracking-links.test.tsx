import { getTrackingLink } from '@fleetbook/mobile/src/features/tracking-links/tracking-links.api';
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { pressButton, pressDialogButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createAssignedJob } from '../support/server/factories';
import { shareJob } from '../support/server/tracking-link-factories';

test('hands a new tracking link to the share sheet', async () => {
  const { shipper, delivery } = await createAssignedJob(server);
  const app = await renderApp({ user: shipper, path: `/deliveries/${delivery.id}` });

  await pressButton('Share tracking');
  await pressButton('Create link');
  await pressButton('Share link');

  const { url } = await getTrackingLink(shipper, delivery.id);
  await waitFor(() => expect(JSON.stringify(app.dependencies.sharing.sharedItems)).toContain(url));
});

test('ends the tracking link with Stop sharing', async () => {
  const job = await createAssignedJob(server);
  const url = await shareJob(job);
  await renderApp({ user: job.shipper, path: `/deliveries/${job.delivery.id}` });

  await pressButton('Share tracking');
  await pressButton('Stop sharing');
  await pressDialogButton('Stop sharing');

  await screen.findByText('Sharing stopped');
  expect((await server.fetch(url)).status).toBe(404);
});
