import { issueInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { type Page, test } from '@playwright/test';

import { captureWithText } from '../../support/browser/capture-steps';
import { openApp } from '../../support/browser/open-app';
import { doubleTextSize, failRequests, setNarrowViewport } from '../../support/browser/screen-states';
import { pressButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import {
  addDraft,
  addSlot,
  addTruck,
  createCarrier,
  createPendingBooking,
  createShipper,
} from '../../support/server/factories';
import {
  createWaitingJob,
  createWaitingSlot,
  invoiceWaitingJob,
  postWaitingPings,
} from '../../support/server/waiting-factories';

async function captureAt(page: Page, text: string, screen: string, state: string) {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureWithText(page, text, screen, state);
}

test('waiting rate', async ({ page }) => {
  const { carrier, slot } = await createPendingBooking(server, await createWaitingSlot(server));
  await openApp(page, { user: carrier, path: '/requests' });
  await captureWithText(page, 'Waiting €30.00/h', 'waiting-rate', 'request');

  await openApp(page, { user: carrier, path: `/slots/${slot.id}` });
  await captureAt(page, 'Waiting rate', 'waiting-rate', 'slot');

  // No other test has a slot in Tallinn.
  const [lat, lng] = [59.437, 24.7536];
  const owner = await createCarrier(server);
  await addSlot(owner, await addTruck(owner), {
    baseLat: lat,
    baseLng: lng,
    baseName: 'Tallinn',
    waitingRatePerHour: '30.00',
  });
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper, { pickup: { lat, lng, city: 'Tallinn', country: 'EE' } });
  await openApp(page, { user: shipper, path: `/deliveries/${draft.id}/capacity` });
  await captureWithText(page, 'Waiting €30.00/h', 'waiting-rate', 'search');
});

test('time on site and invoice check', async ({ page }) => {
  const job = await createWaitingJob(server);
  await postWaitingPings(job);
  await openApp(page, { user: job.shipper, path: `/deliveries/${job.delivery.id}` });
  await pressButton(page, 'Resize details');
  await captureWithText(page, 'billable waiting', 'waiting-rate', 'on-site');

  const invoice = await invoiceWaitingJob(job);
  await openApp(page, { user: job.carrier, path: `/invoices/${invoice.id}/edit` });
  await captureAt(page, 'Line 2', 'waiting-rate', 'invoice-line');

  await issueInvoice(job.carrier, invoice.id);
  await openApp(page, { user: job.shipper, path: `/invoices/${invoice.id}` });
  await captureAt(page, 'Location confirms', 'invoice-check', 'default');

  await failRequests(page, 'GET /v1/invoices/*/waiting-evidence');
  await openApp(page, { user: job.shipper, path: `/invoices/${invoice.id}` });
  await captureAt(page, 'the waiting record', 'invoice-check', 'error');
});

test('invoice check with differences', async ({ page }) => {
  const job = await createWaitingJob(server);
  const invoice = await invoiceWaitingJob(job, ([freight, waiting]) => [
    { ...freight, unitPrice: '900.00' },
    { ...waiting, qty: 3 },
    { label: 'A2 tolls', qty: 1, unitPrice: '64.20' },
  ]);
  await openApp(page, { user: job.carrier, path: `/invoices/${invoice.id}` });
  await captureAt(page, 'Not confirmed by location', 'invoice-check', 'differences');

  await setNarrowViewport(page);
  await doubleTextSize(page);
  await captureAt(page, 'above the recorded', 'invoice-check', 'large-text');
});
