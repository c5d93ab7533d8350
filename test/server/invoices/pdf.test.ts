import { randomUUID } from 'node:crypto';

import { createInvoice, voidInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { buildSepaPayload } from '@fleetbook/server/features/invoices/pdf/sepa-transfer';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { createJobInStatus, createShipper, recordStatus } from '../../support/server/factories';
import {
  createDraftInvoice,
  createInvoiceFrom,
  createIssuedInvoice,
  GERMAN_COMPANY,
} from '../../support/server/invoice-factories';
import { readPdf, requestPdf, ROUNDING_EXAMPLE } from '../../support/server/invoice-pdf';
import { startTestServer } from '../../support/server/test-server';
import { putPhoto } from '../../support/server/tracking-factories';

const server = await startTestServer();

async function createInvoiceWithProof(proof) {
  const job = await createJobInStatus(server, 'atDropoff');
  await recordStatus(job.driver, job.delivery.id, 'delivered', { proof });
  return { ...job, invoice: await createInvoice(job.carrier, { bookingId: job.booking.id }) };
}

describe('download', () => {
  test('sends the shipper a PDF named after the invoice', async () => {
    const { shipper, invoice } = await createIssuedInvoice(server);

    const response = await requestPdf(shipper, invoice);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename="invoice-2027-0001.pdf"',
    });
  });

  test("hides a draft's PDF from the shipper", async () => {
    const { shipper, invoice } = await createDraftInvoice(server);

    expect((await requestPdf(shipper, invoice)).status).toBe(404);
  });

  test('refuses the driver', async () => {
    const { driver, invoice } = await createIssuedInvoice(server);

    expect((await requestPdf(driver, invoice)).status).toBe(403);
  });
});

describe('printed text', () => {
  test('has the mandatory VAT content, the delivery, the proof and the bank details', async () => {
    const job = await createIssuedInvoice(server, {
      deliveryInput: { orderNumber: 'PO-77120' },
      invoiceUpdate: { taxRate: '0.23' },
    });

    const { text } = await readPdf(job);

    for (const expectedText of [
      'Invoice 2027-0001',
      'Issue date 11 January 2027',
      'Date of supply 11 January 2027',
      'Due date 25 January 2027',
      'From Nordtrans Poleczki 23 02-822 Warsaw, Poland VAT ID PL7740001454',
      'Bill to Mazovia Foods Annopol 17 03-236 Warsaw, Poland VAT ID PL5260250274',
      'Freight Warsaw → Berlin',
      'D-1001',
      'Order number PO-77120',
      'Westhafenstraße 1',
      'Received by J. Weber',
      'IBAN PL61 1090 1014 0000 0712 1981 2874',
      'Transfer reference 2027-0001',
    ]) {
      expect(text).toContain(expectedText);
    }
  });

  test('has rounded lines that add up to the total', async () => {
    const { text } = await readPdf(await createIssuedInvoice(server, { invoiceUpdate: ROUNDING_EXAMPLE }));

    expect(text).toContain(
      'Loading 1.5 €10.01 €15.02 Unloading 1.5 €10.01 €15.02 Subtotal €30.04 VAT 23% €6.91 Total €36.95',
    );
  });

  test('has whole amounts in yen', async () => {
    const lines = [{ label: 'Freight', qty: 100.1, unit: 'km', unitPrice: '155' }];

    const { text } = await readPdf(await createInvoiceFrom(server, { currency: 'JPY' }, { lines }));

    expect(text).toContain('Freight 100.1 km JP¥155 JP¥15,516');
  });

  test("has the due date of the carrier's calendar in a zone behind UTC", async () => {
    const job = await createInvoiceFrom(
      server,
      { timeZone: 'America/Los_Angeles' },
      { dueDate: '2027-03-31' },
    );

    expect((await readPdf(job)).text).toContain('Due date 31 March 2027');
  });

  test("states reverse charge in English and in the carrier's language", async () => {
    const job = await createIssuedInvoice(server, { shipper: await createShipper(server, GERMAN_COMPANY) });

    expect((await readPdf(job)).text).toContain('Reverse charge / odwrotne obciążenie');
  });

  test.each([
    'Łódź Spedycja',
    'Șoseaua Țării Őrség Ğİı',
    'Μεταφορές Αθηνών ΑΕ',
    'Транспорт Їжак Ђорђе',
    'თბილისის ტრანსპორტი',
    'Երեւան Տրանս',
    '<b>Ace</b> =1+1 100%_',
  ])('has the company name %s', async (name) => {
    expect((await readPdf(await createInvoiceFrom(server, { name }))).text).toContain(`From ${name}`);
  });

  test('shows the code point of a character that no embedded font has', async () => {
    const { text } = await readPdf(await createInvoiceFrom(server, { name: '中 Cargo' }));

    expect(text).toContain('From [U+4E2D] Cargo');
  });

  test('marks a draft', async () => {
    expect((await readPdf(await createDraftInvoice(server))).text).toContain('DRAFT Not a tax invoice');
  });

  test('marks a void invoice', async () => {
    const job = await createIssuedInvoice(server);
    await voidInvoice(job.carrier, job.invoice.id);

    expect((await readPdf(job)).text).toContain('VOID Do not pay this invoice');
  });
});

describe('100 lines', () => {
  const lines = Array.from({ length: 100 }, (_, index) => ({
    label: `Item ${index + 1}: ${'pallet exchange at the dock '.repeat(index % 4)}`.trim(),
    qty: index + 1,
    unitPrice: '12.34',
  }));

  test('prints each line whole on one page', async () => {
    const { pages } = await readPdf(await createIssuedInvoice(server, { invoiceUpdate: { lines } }));

    const pageCounts = lines.map(
      ({ label, qty }) => pages.filter((page) => page.includes(`${label} ${qty} €12.34`)).length,
    );
    expect(pageCounts).toEqual(lines.map(() => 1));
  });

  test('repeats the column headings and numbers the pages', async () => {
    const { pages } = await readPdf(await createIssuedInvoice(server, { invoiceUpdate: { lines } }));

    expect(pages[1]).toMatch(/^Description Quantity/);
    expect(pages[1]).toContain(`Page 2 of ${pages.length}`);
  });
});

describe('proof', () => {
  test('embeds the photo at a reduced size', async () => {
    const photoId = randomUUID();
    const job = await createInvoiceWithProof({
      recipient: 'J. Weber',
      photoIds: [photoId],
      signature: 'M20 90 L60 20 L80 95 L120 30 L150 80 L280 50',
    });
    const photo = sharp({ create: { width: 2000, height: 1500, channels: 3, background: '#8899AA' } });
    await putPhoto(job.driver, job.delivery.id, photoId, await photo.jpeg().toBuffer());

    const response = await requestPdf(job.carrier, job.invoice);

    const content = Buffer.from(await response.arrayBuffer());
    const jpeg = content.subarray(content.indexOf('ffd8ff', 0, 'hex'));
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1000, height: 750 });
  });

  test('prints the proof when the signature has an incomplete command', async () => {
    const job = await createInvoiceWithProof({
      recipient: 'J. Weber',
      note: 'Dock 4',
      signature: 'M1 L. . M',
    });

    expect((await readPdf(job)).text).toContain('Received by J. Weber');
  });
});

describe('SEPA QR code', () => {
  test('holds the account, amount and reference on the lines that EPC069-12 assigns', async () => {
    const { invoice } = await createInvoiceFrom(server, { name: 'Nord\ntrans' }, ROUNDING_EXAMPLE);

    expect(buildSepaPayload(invoice)).toBe(
      'BCD\n002\n1\nSCT\n\nNord trans\nPL61109010140000071219812874\nEUR36.95\n\n\n2027-0001',
    );
  });

  test('is absent from an invoice in złoty', async () => {
    const { text } = await readPdf(await createInvoiceFrom(server, { currency: 'PLN' }));

    expect(text).toContain('IBAN PL61');
    expect(text).not.toContain('SEPA QR code');
  });
});
