import { expect, type Page, test } from '@playwright/test';

import { TEST_CARDS } from '../../../dev/fakes/server/test-cards';
import { capture } from '../../support/browser/capture';
import { openApp } from '../../support/browser/open-app';
import {
  doubleTextSize,
  dropRequests,
  failRequests,
  holdRequests,
  setNarrowViewport,
  setOffline,
} from '../../support/browser/screen-states';
import { pressDialogButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import { addMember, createCarrier } from '../../support/server/factories';
import { createIssuedInvoice } from '../../support/server/invoice-factories';
import { payInvoice } from '../../support/server/payment-factories';

const PAY_REQUEST = 'POST /v1/invoices/*/payments';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openCheckout(page: Page, given = {}) {
  const job = await createIssuedInvoice(server, { invoiceUpdate: { taxRate: '0.23' }, ...given });
  await openApp(page, { user: job.shipper, path: `/invoices/${job.invoice.id}/pay` });
  return job;
}

async function fillCard(page: Page, { number, expiry, cvc }) {
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiry date').fill(expiry);
  await page.getByLabel('Security code').fill(cvc);
}

async function payWithCard(page: Page, card) {
  await fillCard(page, card);
  await getButton(page, /^Pay €/).click();
}

async function captureScrolledToText(page: Page, text: string | RegExp, screen: string, state: string) {
  const element = page.getByText(text).filter({ visible: true }).last();
  await expect(element).toBeVisible();
  await element.scrollIntoViewIfNeeded();
  await capture(page, screen, state);
}

test('checkout from an empty form to a paid invoice', async ({ page }) => {
  await openCheckout(page);
  await captureScrolledToText(page, 'Card number', 'checkout', 'default');

  await payWithCard(page, { number: '378282246310006', expiry: '0120', cvc: '1' });
  await captureScrolledToText(page, 'Check the card number for a typo', 'checkout', 'invalid');

  await payWithCard(page, { ...TEST_CARDS.declined, number: '5555555555554444' });
  await captureScrolledToText(page, 'Card declined', 'checkout', 'declined');

  await payWithCard(page, TEST_CARDS.accepted);
  await captureScrolledToText(page, 'Invoice paid', 'checkout', 'paid');

  await getButton(page, 'Done').click();
  await captureScrolledToText(page, 'Card declined', 'invoice-payments', 'paid');
});

test('checkout with a bank confirmation', async ({ page }) => {
  await openCheckout(page);

  const firstPopup = page.waitForEvent('popup');
  await payWithCard(page, TEST_CARDS.confirmation);
  await (await firstPopup).close();
  await expect(getButton(page, 'Open bank confirmation')).toBeEnabled();
  await captureScrolledToText(page, 'Confirm with your bank', 'checkout', 'confirmation');

  await getButton(page, 'Cancel payment').click();
  await captureScrolledToText(page, 'Payment cancelled', 'checkout', 'cancelled');

  const secondPopup = page.waitForEvent('popup');
  await getButton(page, /^Pay €/).click();
  await (await secondPopup).getByRole('link', { name: 'Approve' }).click({ noWaitAfter: true });
  await expect(page.getByText('Invoice paid')).toBeVisible();
});

test('checkout while the bank has not answered', async ({ page }) => {
  const job = await createIssuedInvoice(server);
  // The server's sweep can settle the payment at any time, so the page keeps the list from before it.
  const payment = await payInvoice(job, TEST_CARDS.timeout);
  await page.route('**/v1/invoices/*/payments?*', (route) =>
    route.fulfill({ json: { items: [payment], nextCursor: null } }),
  );
  const invoice = { ...job.invoice, hasPendingPayment: true };
  await page.route(`**/v1/invoices/${invoice.id}`, (route) => route.fulfill({ json: invoice }));

  await openApp(page, { user: job.shipper, path: `/invoices/${invoice.id}` });
  await captureScrolledToText(page, 'Waiting for the bank', 'invoice-payments', 'pending');

  await getButton(page, 'View pending payment').click();
  await captureScrolledToText(page, 'Check again', 'checkout', 'pending');
});

test('checkout on a bad connection', async ({ page }) => {
  await openCheckout(page);
  await fillCard(page, TEST_CARDS.accepted);
  await setOffline(page);
  await captureScrolledToText(page, 'Connect to the internet to pay.', 'checkout', 'offline');
  await setOffline(page, false);

  const restoreRequests = await dropRequests(page, PAY_REQUEST);
  await getButton(page, /^Pay €/).click();
  await captureScrolledToText(page, 'Connection lost', 'checkout', 'connection-lost');
  await restoreRequests();

  await holdRequests(page, PAY_REQUEST);
  await getButton(page, /^Pay €/).click();
  await capture(page, 'checkout', 'submitting');
});

test('checkout before the invoice has loaded', async ({ page }) => {
  const restoreRequests = await holdRequests(page, 'GET /v1/invoices/*/payments');
  await openCheckout(page);
  await expect(page.getByText('Pay by card')).toBeVisible();
  await capture(page, 'checkout', 'loading');
  await restoreRequests();

  await failRequests(page, 'GET /v1/invoices/*/payments');
  await openCheckout(page);
  await captureScrolledToText(page, 'Could not load this invoice', 'checkout', 'error');
});

test('checkout on a narrow screen with large text', async ({ page }) => {
  await setNarrowViewport(page);
  const carrier = await createCarrier(server, {
    name: 'Przedsiębiorstwo Transportowo-Spedycyjne Nordtrans Sp. z o.o.',
  });
  await openCheckout(page, { carrier });
  await fillCard(page, TEST_CARDS.accepted);
  await capture(page, 'checkout', 'narrow');

  await doubleTextSize(page);
  await captureScrolledToText(page, 'Security code', 'checkout', 'large-text');
});

test('paying by transfer', async ({ page }) => {
  const { shipper, invoice } = await createIssuedInvoice(server);
  await openApp(page, { user: shipper, path: `/invoices/${invoice.id}` });
  await getButton(page, /^Copy IBAN/).click();
  await captureScrolledToText(page, /once the carrier records/, 'invoice-payments', 'bank-details');

  await page.route('**/payment-options', (route) => route.fulfill({ json: { acceptsCards: false } }));
  await openApp(page, { user: shipper, path: `/invoices/${invoice.id}` });
  await captureScrolledToText(page, /Card payment is not set up/, 'invoice-payments', 'transfer-only');

  await openApp(page, { user: shipper, path: `/invoices/${invoice.id}/pay` });
  await captureScrolledToText(page, 'Card payment is not set up', 'checkout', 'not-set-up');
});

test('recording and reversing a transfer', async ({ page }) => {
  const { carrier, invoice } = await createIssuedInvoice(server);
  await openApp(page, { user: carrier, path: `/invoices/${invoice.id}` });
  await getButton(page, 'Record a transfer').click();
  await captureScrolledToText(page, 'Received on', 'invoice-payments', 'record-transfer');

  await getButton(page, 'Mark as paid').click();
  await captureScrolledToText(page, 'Reverse transfer', 'invoice-payments', 'transfer-recorded');

  await getButton(page, 'Reverse transfer').click();
  await pressDialogButton(page, 'Reverse');
  await captureScrolledToText(page, /^Reversed$/, 'invoice-payments', 'transfer-reversed');
});

test('card payment setup', async ({ page }) => {
  const carrier = await createCarrier(server);
  const manager = await addMember(carrier, { role: 'carrierManager' });
  const states = [
    [carrier, 'notStarted', 'not-started', 'Get paid by card'],
    [manager, 'incomplete', 'incomplete-as-manager', 'Only an admin of your company can do this.'],
    [carrier, 'inReview', 'in-review', 'Stripe is checking your details'],
    [carrier, 'active', 'active', 'Card payments are on'],
    [carrier, 'rejected', 'rejected', 'Stripe cannot take cards for you'],
    [carrier, 'notConfigured', 'not-configured', 'Card payment is not set up'],
  ];

  for (const [user, status, state, expectedText] of states) {
    await page.route('**/v1/card-account', (route) => route.fulfill({ json: { status } }));
    await openApp(page, { user, path: '/account/card-payments' });
    await captureScrolledToText(page, expectedText, 'card-payments', state);
  }
});
