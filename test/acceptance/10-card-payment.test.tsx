import { randomUUID } from 'node:crypto';

import { getInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { registerPushToken } from '@fleetbook/mobile/src/features/notifications/notifications.api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_CARDS } from '../../dev/fakes/server/test-cards';
import { payWithCard } from '../support/mobile/checkout';
import { renderApp } from '../support/mobile/render-app';
import { server } from '../support/running-server';
import { createIssuedInvoice } from '../support/server/invoice-factories';

test('paying with the test card marks the invoice paid and notifies the carrier', async () => {
  const { shipper, carrier, invoice } = await createIssuedInvoice(server);
  const token = `ExponentPushToken[${randomUUID()}]`;
  await registerPushToken(carrier, { token });
  await renderApp({ user: shipper, path: `/invoices/${invoice.id}` });
  fireEvent.press(await screen.findByRole('button', { name: /^Pay €/ }));

  await payWithCard(TEST_CARDS.accepted);

  expect(await screen.findByText('Invoice paid')).toBeOnTheScreen();
  expect((await getInvoice(carrier, invoice.id)).state).toBe('paid');
  await waitFor(async () => {
    const response = await server.fetch(`${server.url}/dev/pushes?${new URLSearchParams({ token })}`);
    const titles = (await response.json()).items.map((push) => push.title);
    expect(titles).toContain(`Invoice ${invoice.number} is paid`);
  });
});
