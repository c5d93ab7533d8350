import { getTrackingLink } from '@fleetbook/mobile/src/features/tracking-links/tracking-links.api';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { createAssignedJob } from '../support/server/factories';
import { shareJob } from '../support/server/tracking-link-factories';
import { createWaitingJob, invoiceWaitingJob } from '../support/server/waiting-factories';

async function pressButton(name, container = screen) {
  fireEvent.press(await container.findByRole('button', { name }));
}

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
  await pressButton('Stop sharing', within(await screen.findByTestId('dialog')));

  await screen.findByText('Sharing stopped');
  expect((await server.fetch(url)).status).toBe(404);
});

test('shows the time on site and its billable part on the timeline', async () => {
  const { shipper, delivery } = await createWaitingJob(server);

  await renderApp({ user: shipper, path: `/deliveries/${delivery.id}` });

  expect(await screen.findByText(/On site 3 h \d+ min so far 1 h 30 min billable waiting/)).toBeOnTheScreen();
});

test('checks a waiting line that the carrier changed in the editor', async () => {
  const job = await createWaitingJob(server);
  const invoice = await invoiceWaitingJob(job);
  await renderApp({ user: job.carrier, path: `/invoices/${invoice.id}` });

  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Line 2 quantity'), '3');
  await pressButton(/^Save/);

  expect(await screen.findByText('Waiting at pickup is €45.00 above the recorded €45.00')).toBeOnTheScreen();
});
