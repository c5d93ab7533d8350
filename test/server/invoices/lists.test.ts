import { updateCompany } from '@fleetbook/mobile/src/features/companies/companies.api';
import {
  deleteInvoice,
  getInvoice,
  getInvoiceSummary,
  listInvoices,
  listUninvoicedJobs,
  voidInvoice,
} from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { sweepOverdueInvoices } from '@fleetbook/server/features/invoices/invoices.jobs';
import { describe, expect, test } from 'vitest';

import { createCarrier, createJobInStatus, createShipper } from '../../support/server/factories';
import { createDraftInvoice, createIssuedInvoice } from '../../support/server/invoice-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

function listIds({ items }) {
  return items.map(({ id }) => id);
}

function buildUpdate(unitPrice, dueDate = '2027-02-01') {
  return { lines: [{ label: 'Freight', qty: 1, unitPrice }], dueDate };
}

describe('visibility', () => {
  test('hides a draft from the shipper', async () => {
    const { shipper, invoice } = await createDraftInvoice(server);

    await expect(getInvoice(shipper, invoice.id)).rejects.toMatchObject({ code: 'not-found' });
  });

  test("leaves drafts out of the shipper's list and summary", async () => {
    const { shipper } = await createDraftInvoice(server);

    expect((await listInvoices(shipper, { state: 'draft' })).items).toEqual([]);
    expect((await getInvoiceSummary(shipper)).draftCount).toBe(0);
  });

  test.each([
    ['carrier', createCarrier],
    ['shipper', createShipper],
  ])('hides an invoice from another %s', async (_, createCompany) => {
    const { invoice } = await createIssuedInvoice(server);

    await expect(getInvoice(await createCompany(server), invoice.id)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test.each([
    ['an invoice', (driver, invoice) => getInvoice(driver, invoice.id)],
    ['the list', (driver) => listInvoices(driver)],
    ['the summary', (driver) => getInvoiceSummary(driver)],
    ['the jobs to invoice', (driver) => listUninvoicedJobs(driver)],
  ])('refuses the driver %s', async (_, sendRequest) => {
    const { driver, invoice } = await createIssuedInvoice(server);

    await expect(sendRequest(driver, invoice)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('list', () => {
  test('filters by state', async () => {
    const { carrier, invoice } = await createIssuedInvoice(server);
    await createDraftInvoice(server, { carrier });

    expect(listIds(await listInvoices(carrier, { state: 'issued' }))).toEqual([invoice.id]);
  });

  test('pages from the newest to the oldest', async () => {
    const { carrier, invoice: older } = await createIssuedInvoice(server);
    server.clock.setTime(new Date('2027-01-12T08:00:00Z'));
    const { invoice: newer } = await createIssuedInvoice(server, { carrier });

    const firstPage = await listInvoices(carrier, { limit: 1 });
    const secondPage = await listInvoices(carrier, { limit: 1, cursor: firstPage.nextCursor });

    expect([listIds(firstPage), listIds(secondPage), secondPage.nextCursor]).toEqual([
      [newer.id],
      [older.id],
      null,
    ]);
  });
});

describe('summary', () => {
  test('totals the outstanding and overdue amounts of each currency', async () => {
    const { carrier, shipper } = await createIssuedInvoice(server, {
      invoiceUpdate: buildUpdate('100.10', '2027-01-11'),
    });
    await createIssuedInvoice(server, { carrier, shipper, invoiceUpdate: buildUpdate('200.20') });
    await updateCompany(carrier, carrier.company.id, { currency: 'PLN' });
    await createIssuedInvoice(server, { carrier, shipper, invoiceUpdate: buildUpdate('900') });
    server.clock.setTime(new Date('2027-01-12T08:00:00Z'));
    await sweepOverdueInvoices(server.context);

    const { balances } = await getInvoiceSummary(shipper);

    expect(balances).toEqual([
      { currency: 'EUR', outstanding: '300.30', overdue: '100.10' },
      { currency: 'PLN', outstanding: '900.00', overdue: '0.00' },
    ]);
  });

  test('leaves drafts and void invoices out of the balances', async () => {
    const { carrier, invoice } = await createIssuedInvoice(server);
    await voidInvoice(carrier, invoice.id);
    await createDraftInvoice(server, { carrier });

    expect(await getInvoiceSummary(carrier)).toEqual({
      balances: [],
      draftCount: 1,
      issuedCount: 0,
      overdueCount: 0,
      uninvoicedJobCount: 1,
    });
  });
});

describe('jobs to invoice', () => {
  test('lists only delivered jobs without an invoice', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'delivered');
    await createJobInStatus(server, 'inTransit', { carrier });
    await createDraftInvoice(server, { carrier });

    expect(listIds(await listUninvoicedJobs(carrier))).toEqual([delivery.id]);
  });

  test('lists a job again once its draft is deleted', async () => {
    const { carrier, delivery, invoice } = await createDraftInvoice(server);

    await deleteInvoice(carrier, invoice.id);

    expect(listIds(await listUninvoicedJobs(carrier))).toEqual([delivery.id]);
  });

  test('continues on the next page', async () => {
    const first = await createJobInStatus(server, 'delivered');
    server.clock.setTime(new Date('2027-01-12T08:00:00Z'));
    const second = await createJobInStatus(server, 'delivered', { carrier: first.carrier });
    const { nextCursor } = await listUninvoicedJobs(first.carrier, { limit: 1 });

    expect(listIds(await listUninvoicedJobs(first.carrier, { cursor: nextCursor }))).toEqual([
      second.delivery.id,
    ]);
  });
});
