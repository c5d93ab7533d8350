import { voidInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { describe, expect, test } from 'vitest';

import { createShipper } from '../../support/server/factories';
import {
  createInvoiceFrom,
  createIssuedInvoice,
  GERMAN_COMPANY,
} from '../../support/server/invoice-factories';
import { readPdf, ROUNDING_EXAMPLE } from '../../support/server/invoice-pdf';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

function readElements(xml, name) {
  return [...xml.matchAll(new RegExp(`<ram:${name}(?: [^>]*)?>([^<]*)<`, 'g'))].map((match) => match[1]);
}

describe('Factur-X', () => {
  test('has the same amounts as the printed invoice', async () => {
    const { xml } = await readPdf(await createIssuedInvoice(server, { invoiceUpdate: ROUNDING_EXAMPLE }));

    expect(readElements(xml, 'LineTotalAmount')).toEqual(['15.02', '15.02', '30.04']);
    expect(readElements(xml, 'TaxTotalAmount')).toEqual(['6.91']);
    expect(readElements(xml, 'GrandTotalAmount')).toEqual(['36.95']);
  });

  test('gives the exemption code of reverse charge', async () => {
    const job = await createIssuedInvoice(server, { shipper: await createShipper(server, GERMAN_COMPANY) });

    const { xml } = await readPdf(job);

    expect(readElements(xml, 'CategoryCode')).toEqual(['AE', 'AE']);
    expect(readElements(xml, 'ExemptionReasonCode')).toEqual(['VATEX-EU-AE']);
  });

  test('gives the note as the ground for an exemption', async () => {
    const invoiceUpdate = { taxRate: '0', taxNote: 'Exempt under art. 113' };

    const { xml } = await readPdf(await createIssuedInvoice(server, { invoiceUpdate }));

    expect(readElements(xml, 'ExemptionReason')).toEqual(['Exempt under art. 113']);
  });

  test('adds the country prefix to a VAT ID that lacks it', async () => {
    const { xml } = await readPdf(await createInvoiceFrom(server, { taxId: '774-000-14-54' }));

    expect(readElements(xml, 'ID')).toContain('PL7740001454');
  });

  test.each([
    ['<b>Ace</b>\u0001& Co', '&lt;b&gt;Ace&lt;/b&gt; &amp; Co'],
    ['R&D; &amp; 中', 'R&amp;D; &amp;amp; 中'],
  ])('keeps the company name %j as text', async (name, expectedXmlText) => {
    const { xml } = await readPdf(await createInvoiceFrom(server, { name }));

    expect(readElements(xml, 'Name')).toContain(expectedXmlText);
  });

  test('is absent when a party has no VAT ID', async () => {
    const address = { street: '1 Main St', postalCode: '90001', city: 'Los Angeles', country: 'US' };

    const { text, xml } = await readPdf(await createInvoiceFrom(server, { taxId: '12-3456789', address }));

    expect(text).toContain('Tax ID 12-3456789');
    expect(xml).toBeUndefined();
  });

  test('is absent from a void invoice', async () => {
    const job = await createIssuedInvoice(server);
    await voidInvoice(job.carrier, job.invoice.id);

    expect((await readPdf(job)).xml).toBeUndefined();
  });
});
