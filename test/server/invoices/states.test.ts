import { updateCompany } from '@fleetbook/mobile/src/features/companies/companies.api';
import {
  createInvoice,
  getInvoice,
  issueInvoice,
  voidInvoice,
} from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { sweepOverdueInvoices } from '@fleetbook/server/features/invoices/invoices.jobs';
import { describe, expect, test } from 'vitest';

import { createCarrier } from '../../support/server/factories';
import { createDraftInvoice, createIssuedInvoice } from '../../support/server/invoice-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function sweepAt(timestamp) {
  server.clock.setTime(new Date(timestamp));
  await sweepOverdueInvoices(server.context);
}

describe('send', () => {
  test('numbers and dates the invoice, and shows it to the shipper', async () => {
    const { carrier, shipper, invoice } = await createDraftInvoice(server);

    await issueInvoice(carrier, invoice.id);

    expect(await getInvoice(shipper, invoice.id)).toMatchObject({
      state: 'issued',
      number: '2027-0001',
      issueDate: '2027-01-11',
    });
  });

  test("gives concurrent Sends on 1 January, in the carrier's zone, the first numbers of the year", async () => {
    server.clock.setTime(new Date('2026-12-31T10:00:00Z'));
    const { carrier } = await createIssuedInvoice(server);
    const drafts = [
      await createDraftInvoice(server, { carrier }),
      await createDraftInvoice(server, { carrier }),
    ];
    server.clock.setTime(new Date('2026-12-31T23:30:00Z'));

    const invoices = await Promise.all(drafts.map(({ invoice }) => issueInvoice(carrier, invoice.id)));

    expect(invoices.map(({ number }) => number).sort()).toEqual(['2027-0001', '2027-0002']);
  });

  test('uses one number for a double tap', async () => {
    const { carrier, invoice } = await createDraftInvoice(server);

    await Promise.all([issueInvoice(carrier, invoice.id), issueInvoice(carrier, invoice.id)]);

    expect((await createIssuedInvoice(server, { carrier })).invoice.number).toBe('2027-0002');
  });

  test("freezes both parties' details", async () => {
    const { carrier, shipper, invoice } = await createIssuedInvoice(server);

    await updateCompany(carrier, carrier.company.id, { name: 'Südtrans', iban: 'DE89370400440532013000' });
    await updateCompany(shipper, shipper.company.id, { name: 'Vistula Foods' });

    expect(await getInvoice(shipper, invoice.id)).toEqual(invoice);
  });

  test('uses the details that were changed after the draft was created', async () => {
    const { carrier, invoice } = await createDraftInvoice(server);
    await updateCompany(carrier, carrier.company.id, { iban: 'DE89370400440532013000' });

    expect((await issueInvoice(carrier, invoice.id)).carrier.iban).toBe('DE89370400440532013000');
  });

  test('refuses a total of 0', async () => {
    const { carrier, invoice } = await createDraftInvoice(server, {
      invoiceUpdate: { lines: [{ label: 'Freight', qty: 1, unitPrice: '0' }] },
    });

    await expect(issueInvoice(carrier, invoice.id)).rejects.toMatchObject({ code: 'invalid-input' });
  });

  test('refuses a void invoice', async () => {
    const { carrier, invoice } = await createIssuedInvoice(server);
    await voidInvoice(carrier, invoice.id);

    await expect(issueInvoice(carrier, invoice.id)).rejects.toMatchObject({ code: 'invalid-transition' });
  });
});

describe('void', () => {
  test('keeps the number', async () => {
    const { carrier, invoice } = await createIssuedInvoice(server);

    expect(await voidInvoice(carrier, invoice.id)).toMatchObject({ state: 'void', number: '2027-0001' });
  });

  test('lets the carrier invoice the job again, under the next number', async () => {
    const { carrier, booking, invoice } = await createIssuedInvoice(server);
    await voidInvoice(carrier, invoice.id);

    const replacement = await createInvoice(carrier, { bookingId: booking.id });

    expect((await issueInvoice(carrier, replacement.id)).number).toBe('2027-0002');
  });

  test('accepts an overdue invoice', async () => {
    const { carrier, invoice } = await createIssuedInvoice(server);
    await sweepAt('2027-02-01T00:00:00Z');

    expect((await voidInvoice(carrier, invoice.id)).state).toBe('void');
  });

  test('refuses a draft', async () => {
    const { carrier, invoice } = await createDraftInvoice(server);

    await expect(voidInvoice(carrier, invoice.id)).rejects.toMatchObject({ code: 'invalid-transition' });
  });

  test('refuses the shipper', async () => {
    const { shipper, invoice } = await createIssuedInvoice(server);

    await expect(voidInvoice(shipper, invoice.id)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('overdue sweep', () => {
  test.each([
    ['America/Los_Angeles', '2027-04-01T02:00:00Z', 'issued'],
    ['America/Los_Angeles', '2027-04-01T07:00:00Z', 'overdue'],
    ['Pacific/Auckland', '2027-03-31T10:59:00Z', 'issued'],
    ['Pacific/Auckland', '2027-03-31T11:00:00Z', 'overdue'],
  ])('leaves an invoice due on 31 March in %s, at %s, %s', async (timeZone, timestamp, expectedState) => {
    const carrier = await createCarrier(server, { timeZone });
    const { invoice } = await createIssuedInvoice(server, {
      carrier,
      invoiceUpdate: { dueDate: '2027-03-31' },
    });

    await sweepAt(timestamp);

    expect((await getInvoice(carrier, invoice.id)).state).toBe(expectedState);
  });

  test('leaves a draft past its due date a draft', async () => {
    const { carrier, invoice } = await createDraftInvoice(server);

    await sweepAt('2027-02-01T00:00:00Z');

    expect((await getInvoice(carrier, invoice.id)).state).toBe('draft');
  });
});
