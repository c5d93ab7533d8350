import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { fillField, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createWaitingJob, invoiceWaitingJob } from '../support/server/waiting-factories';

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
  await fillField('Line 2 quantity', '3');
  await pressButton(/^Save/);

  expect(await screen.findByText('Waiting at pickup is €45.00 above the recorded €45.00')).toBeOnTheScreen();
});
