import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeLinks } from '../../dev/fakes/mobile/fake-links';
import { TEST_CARDS } from '../../dev/fakes/server/test-cards';
import { payWithCard } from '../support/mobile/checkout';
import { renderApp } from '../support/mobile/render-app';
import { goOffline, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createIssuedInvoice } from '../support/server/invoice-factories';
import { createRecordedTransfer } from '../support/server/payment-factories';

async function openCheckout(dependencies = {}) {
  const { shipper, invoice } = await createIssuedInvoice(server);
  return renderApp({ user: shipper, path: `/invoices/${invoice.id}/pay`, dependencies });
}

function createBank(answer: 'approve' | 'reject') {
  return createFakeLinks(({ url }) => server.fetch(`${url}?answer=${answer}`));
}

/** The first Pay request with `cardNumber` reaches the server, and the connection drops before any answer. */
async function openCheckoutThatDisconnects(cardNumber = TEST_CARDS.accepted.number) {
  let hasDisconnected = false;
  const app = await openCheckout({
    fetch: (url, init) => {
      if (hasDisconnected || !init.body?.includes(cardNumber)) return server.fetch(url, init);
      hasDisconnected = true;
      // Offline at once: a live update could otherwise show the payment before its response is lost.
      goOffline(app);
      return server.fetch(url, init);
    },
  });
  return app;
}

test('pays with another card after showing why the first was declined', async () => {
  await openCheckout();
  await payWithCard(TEST_CARDS.insufficientFunds);
  await screen.findByText('Not enough funds');

  await payWithCard(TEST_CARDS.accepted);

  expect(await screen.findByText('Invoice paid')).toBeOnTheScreen();
});

test('pays once the bank has confirmed', async () => {
  await openCheckout({ links: createBank('approve') });

  await payWithCard(TEST_CARDS.confirmation);

  expect(await screen.findByText('Invoice paid')).toBeOnTheScreen();
});

test('returns to the filled form when the bank confirmation fails', async () => {
  await openCheckout({ links: createBank('reject') });

  await payWithCard(TEST_CARDS.confirmation);

  expect(await screen.findByText('Not confirmed with the bank')).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4000 0027 6000 3184');
});

test('shows the outcome of a payment whose response was lost, once back online', async () => {
  const app = await openCheckoutThatDisconnects();
  await payWithCard(TEST_CARDS.accepted);
  await screen.findByText('Connection lost');

  act(() => app.dependencies.network.setOnline(true));

  expect(await screen.findByText('Invoice paid')).toBeOnTheScreen();
});

test('does not show an earlier decline as the outcome of a payment whose response was lost', async () => {
  await openCheckoutThatDisconnects();
  await payWithCard(TEST_CARDS.declined);
  await screen.findByText('Card declined');

  await payWithCard(TEST_CARDS.accepted);

  await screen.findByText('Connection lost');
  expect(screen.queryByText(/Nothing was charged/)).not.toBeOnTheScreen();
});

test('pays with another card after a decline whose response was lost', async () => {
  const app = await openCheckoutThatDisconnects(TEST_CARDS.declined.number);
  await payWithCard(TEST_CARDS.declined);
  await screen.findByText('Connection lost');
  act(() => app.dependencies.network.setOnline(true));
  await screen.findByText('Card declined');

  await payWithCard(TEST_CARDS.accepted);

  expect(await screen.findByText('Invoice paid')).toBeOnTheScreen();
});

test('stores the card number nowhere on the phone when the connection drops at Pay', async () => {
  const { network, keyValueStorage, secureStorage, outboxStore } = (await openCheckoutThatDisconnects())
    .dependencies;
  const writes = [jest.spyOn(keyValueStorage, 'setItem'), jest.spyOn(secureStorage, 'setItem')];
  writes.push(
    ...Object.keys(outboxStore)
      .filter((name) => typeof outboxStore[name] === 'function')
      .map((name) => jest.spyOn(outboxStore, name)),
  );
  const getWrittenText = () => JSON.stringify(writes.map((write) => write.mock.calls));

  await payWithCard(TEST_CARDS.accepted);
  await screen.findByText('Connection lost');
  act(() => network.setOnline(true));

  // The cache is written with a delay. The stored attempt shows that a write has followed the failed request.
  await waitFor(() => expect(getWrittenText()).toContain('cardLastFour'));
  expect(getWrittenText()).not.toMatch(/4242 ?4242/);
});

test('copies the IBAN without spaces', async () => {
  const { shipper, invoice } = await createIssuedInvoice(server);
  const app = await renderApp({ user: shipper, path: `/invoices/${invoice.id}` });

  await pressButton(/^Copy IBAN/);

  await screen.findByText('IBAN copied');
  expect(app.dependencies.clipboard.copiedTexts).toEqual(['PL61109010140000071219812874']);
});

test('lists a transfer that the carrier records', async () => {
  const { carrier, invoice } = await createIssuedInvoice(server);
  await renderApp({ user: carrier, path: `/invoices/${invoice.id}` });
  await pressButton('Record a transfer');

  await pressButton('Mark as paid');

  expect(await screen.findByText('Bank transfer')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Reverse transfer' })).toBeOnTheScreen();
});

test('shows both entries after the carrier reverses a transfer', async () => {
  const { carrier, invoice } = await createRecordedTransfer(server);
  const app = await renderApp({ user: carrier, path: `/invoices/${invoice.id}` });
  await pressButton('Reverse transfer');

  await act(async () => app.dependencies.dialogs.pressButton('Reverse'));

  expect(await screen.findByText('Reversed')).toBeOnTheScreen();
  expect(screen.getByText('Recorded by mistake')).toBeOnTheScreen();
});
