import { voidInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { expect, type Page, test } from '@playwright/test';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { capture } from '../../support/browser/capture';
import { openApp } from '../../support/browser/open-app';
import {
  doubleTextSize,
  failRequests,
  holdRequests,
  setNarrowViewport,
  setOffline,
} from '../../support/browser/screen-states';
import { pressDialogButton, pressLastButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import {
  createCarrier,
  createJobInStatus,
  createShipper,
  getTimeAfter,
} from '../../support/server/factories';
import {
  createDraftInvoice,
  createIssuedInvoice,
  GERMAN_COMPANY,
} from '../../support/server/invoice-factories';

const LONG_NAME = 'Przedsiębiorstwo Handlowo-Usługowe Wielkopolska Żywność S.A.';

const WITH_WAITING_TIME = {
  deliveryInput: { orderNumber: 'PO-77120' },
  invoiceUpdate: {
    lines: [
      { label: 'Freight Warsaw → Berlin', qty: 1, unitPrice: '837.14' },
      { label: 'Waiting time at drop-off', qty: 1.5, unit: 'hour', unitPrice: '30.00' },
    ],
    taxRate: '0.23',
  },
};

/** The sweep runs on a schedule, which a test on the real clock cannot wait for, so the responses are rewritten. */
function showAsOverdue(page: Page, invoice) {
  const overdueFields = { state: 'overdue', dueDate: getTimeAfter(server, -6 * 24).slice(0, 10) };
  const rewriteValue = (_key, value) => {
    if (value?.id === invoice.id) return { ...value, ...overdueFields };
    if (value?.outstanding && value.currency === invoice.currency)
      return { ...value, overdue: invoice.total };
    return value?.balances ? { ...value, overdueCount: 1, issuedCount: value.issuedCount - 1 } : value;
  };
  return page.route('**/v1/invoices{,/*,?*}', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: JSON.parse(await response.text(), rewriteValue) });
  });
}

test('invoice list', async ({ page }) => {
  const { carrier, shipper, invoice: voided } = await createIssuedInvoice(server);
  await voidInvoice(carrier, voided.id);
  const { invoice } = await createIssuedInvoice(server, { carrier, shipper, ...WITH_WAITING_TIME });
  await createIssuedInvoice(server, { carrier, shipper: await createShipper(server, GERMAN_COMPANY) });
  await createJobInStatus(server, 'delivered', {
    carrier,
    shipper: await createShipper(server, { name: LONG_NAME }),
  });
  await createDraftInvoice(server, {
    carrier,
    shipper,
    deliveryInput: { dropoff: { lat: PLACES.lodz.lat, lng: PLACES.lodz.lng } },
  });
  await createIssuedInvoice(server, {
    shipper,
    carrier: await createCarrier(server, { name: 'Vistula Cargo', currency: 'PLN' }),
  });
  await showAsOverdue(page, invoice);

  await openApp(page, { user: shipper, path: '/invoices' });
  await expect(page.getByText('Vistula Cargo')).toBeVisible();
  await capture(page, 'invoices', 'shipper');

  await openApp(page, { user: carrier, path: '/invoices' });
  await expect(page.getByText('Spree Handel GmbH')).toBeVisible();
  await capture(page, 'invoices', 'carrier');

  await pressLastButton(page, /jobs to invoice/);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await capture(page, 'invoices', 'to-invoice');

  await page.getByRole('radio', { name: 'Paid' }).click();
  await expect(page.getByText('No paid invoices')).toBeVisible();
  await capture(page, 'invoices', 'empty-filter');

  await page.getByRole('radio', { name: 'All' }).click();
  await setOffline(page);
  await capture(page, 'invoices', 'offline');

  await setNarrowViewport(page);
  await doubleTextSize(page);
  await capture(page, 'invoices', 'narrow-large-text');
});

test('invoice list without content', async ({ page }) => {
  const shipper = await createShipper(server);
  await openApp(page, { user: shipper, path: '/invoices' });
  await expect(page.getByText('No invoices yet')).toBeVisible();
  await capture(page, 'invoices', 'empty');

  await holdRequests(page, 'GET /v1/invoices');
  await openApp(page, { user: shipper, path: '/invoices' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'invoices', 'loading');

  await failRequests(page, 'GET /v1/invoices');
  await openApp(page, { user: shipper, path: '/invoices' });
  await expect(page.getByRole('button', { name: /Retry|Try again/ })).toBeVisible();
  await capture(page, 'invoices', 'error');
});

test("shipper's invoice", async ({ page }) => {
  const { carrier, shipper, invoice } = await createIssuedInvoice(server, WITH_WAITING_TIME);
  const path = `/invoices/${invoice.id}`;

  await openApp(page, { user: shipper, path });
  await expect(page.getByText('Proof of delivery')).toBeVisible();
  await capture(page, 'invoice', 'due');

  await setOffline(page);
  await capture(page, 'invoice', 'offline');
  await setOffline(page, false);

  await voidInvoice(carrier, invoice.id);
  await openApp(page, { user: shipper, path });
  await expect(page.getByText(/nothing to pay/)).toBeVisible();
  await capture(page, 'invoice', 'void');

  await openApp(page, { user: await createShipper(server), path });
  await expect(page.getByRole('heading')).toHaveCount(2);
  await capture(page, 'invoice', 'gone');

  await holdRequests(page, 'GET /v1/invoices');
  await openApp(page, { user: shipper, path });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'invoice', 'loading');
});

test('overdue invoice with long values', async ({ page }) => {
  const { shipper, invoice } = await createIssuedInvoice(server, {
    carrier: await createCarrier(server, { name: LONG_NAME, currency: 'HUF' }),
    invoiceUpdate: {
      lines: [{ label: `Freight for ${LONG_NAME}`, qty: 620.1, unit: 'km', unitPrice: '2450' }],
      taxRate: '0.27',
    },
  });
  await showAsOverdue(page, invoice);
  await setNarrowViewport(page);

  await openApp(page, { user: shipper, path: `/invoices/${invoice.id}` });
  await expect(page.getByText(/days overdue/)).toBeVisible();
  await capture(page, 'invoice', 'overdue-narrow');

  await doubleTextSize(page);
  await capture(page, 'invoice', 'overdue-narrow-large-text');
});

test("carrier's invoice", async ({ page }) => {
  const { carrier, invoice } = await createDraftInvoice(server);
  await openApp(page, { user: carrier, path: `/invoices/${invoice.id}` });
  await expect(page.getByText('Proof of delivery')).toBeVisible();
  await capture(page, 'invoice-carrier', 'draft');

  await pressLastButton(page, 'Send invoice');
  await capture(page, 'invoice-carrier', 'send-confirmation');

  await pressDialogButton(page, 'Send');
  await expect(page.getByText(/0001 sent/)).toBeVisible();
  await capture(page, 'invoice-carrier', 'sent');

  await page.getByRole('button', { name: 'Void invoice' }).scrollIntoViewIfNeeded();
  await capture(page, 'invoice-carrier', 'details');

  await failRequests(page, 'POST /v1/invoices/*/void', 'payment-pending');
  await pressLastButton(page, 'Void invoice');
  await pressDialogButton(page, 'Void');
  await expect(page.getByText('Payment pending')).toBeVisible();
  await capture(page, 'invoice-carrier', 'void-refused');

  await openApp(page, { user: carrier, path: `/invoices/${invoice.id}/edit` });
  await expect(page.getByText('This invoice has been sent')).toBeVisible();
  await capture(page, 'invoice-editor', 'already-sent');
});

test('invoice editor', async ({ page }) => {
  const { carrier, invoice } = await createDraftInvoice(server, WITH_WAITING_TIME);
  const path = `/invoices/${invoice.id}/edit`;
  await openApp(page, { user: carrier, path });
  await expect(page.getByLabel('Line 2 price')).toBeVisible();
  await capture(page, 'invoice-editor', 'default');

  await page.getByRole('switch').click();
  await page.getByText('Total', { exact: true }).scrollIntoViewIfNeeded();
  await capture(page, 'invoice-editor', 'reverse-charge');

  await pressLastButton(page, 'Add line');
  await pressLastButton(page, /Save draft/);
  await expect(page.getByText('Describe the line')).toBeVisible();
  await capture(page, 'invoice-editor', 'invalid');

  await pressLastButton(page, 'Remove line 3');
  await holdRequests(page, 'PATCH /v1/invoices');
  await pressLastButton(page, /Save draft/);
  await capture(page, 'invoice-editor', 'submitting');

  await setNarrowViewport(page);
  await openApp(page, { user: carrier, path });
  await expect(page.getByLabel('Line 1 price')).toBeVisible();
  await setOffline(page);
  await capture(page, 'invoice-editor', 'offline-narrow');

  await setOffline(page, false);
  await expect(page.getByText(/Connect to the internet/)).toBeHidden();
  await doubleTextSize(page);
  await capture(page, 'invoice-editor', 'narrow-large-text');
});

test("a delivery's link to its invoice", async ({ page }) => {
  const { shipper, delivery } = await createIssuedInvoice(server);
  await openApp(page, { user: shipper, path: `/deliveries/${delivery.id}` });
  await expect(page.getByRole('button', { name: /^Invoice/ })).toBeVisible();
  await capture(page, 'job-invoice', 'sent');
});
