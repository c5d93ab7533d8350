import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { addDraft, createJobInStatus, createShipper } from '../../support/server/factories';
import {
  buildRow,
  buildRows,
  downloadCsv,
  importRows,
  previewFile,
} from '../../support/server/import-factories';
import { createDraftInvoice, createIssuedInvoice } from '../../support/server/invoice-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

async function exportRecords(user, resource, query = JANUARY) {
  const { text } = await downloadCsv(user, `/v1/exports/${resource}`, query);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test.each(['shipper', 'carrier'])('exports a delivered job with its price to the %s', async (party) => {
  const job = await createJobInStatus(server, 'delivered');

  const records = await exportRecords(job[party], 'deliveries');

  expect(records).toMatchObject([
    {
      Reference: job.delivery.reference,
      Status: 'Delivered',
      'Pickup from': '2027-01-11 11:00',
      Price: job.booking.price,
      'Delivered at': '2027-01-11 09:00',
    },
  ]);
});

test("selects deliveries by the pickup's local date, both ends included", async () => {
  const shipper = await createShipper(server);
  const pickups = [
    ['2027-01-24', '23:30'],
    ['2027-01-25', '00:30'],
    ['2027-01-26', '23:30'],
    ['2027-01-27', '00:30'],
  ];
  await importRows(
    shipper,
    pickups.map(([date, time]) =>
      buildRow({ 'Pickup date': date, 'Pickup from': time, 'Pickup until': '23:59' }),
    ),
  );

  const records = await exportRecords(shipper, 'deliveries', { from: '2027-01-25', to: '2027-01-26' });

  expect(records.map((record) => record['Pickup from'])).toEqual(['2027-01-26 23:30', '2027-01-25 00:30']);
});

test('exports each delivery once across several pages', async () => {
  const shipper = await createShipper(server);
  const rows = buildRows(250);
  await importRows(shipper, rows);

  const records = await exportRecords(shipper, 'deliveries');

  const listOrderNumbers = (items) => items.map((item) => item['Order number']).sort();
  expect(listOrderNumbers(records)).toEqual(listOrderNumbers(rows));
});

test.each(['=1+1', '+48 601', '-1+1', '@SUM(A1)'])(
  'keeps the cargo %s from running as a formula',
  async (cargo) => {
    const shipper = await createShipper(server);
    await addDraft(shipper, { cargo });

    expect(await exportRecords(shipper, 'deliveries')).toMatchObject([{ Cargo: `'${cargo}` }]);
  },
);

test('keeps separators, quotation marks and line breaks inside their cell', async () => {
  const shipper = await createShipper(server);
  const notes = 'Gate 2, "north";\nring twice';
  await addDraft(shipper, { pickup: { notes } });

  expect(await exportRecords(shipper, 'deliveries')).toMatchObject([{ 'Pickup notes': notes }]);
});

test('writes decimal commas between semicolons', async () => {
  const shipper = await createShipper(server);
  await addDraft(shipper, { weightKg: 950.5 });

  const { text } = await downloadCsv(shipper, '/v1/exports/deliveries', {
    ...JANUARY,
    separator: 'semicolon',
  });

  expect(text).toContain(';Packaged food;950,5;18;');
});

test('starts with a byte-order mark', async () => {
  const { text } = await downloadCsv(await createShipper(server), '/v1/exports/deliveries', JANUARY);

  expect(text).toMatch(/^\ufeffReference,/);
});

test('writes a file that the import reads back', async () => {
  const shipper = await createShipper(server);
  await importRows(shipper, [buildRow({ Cargo: '=Cheese', 'Pickup phone': '+48 601 234 567' })]);

  const { text } = await downloadCsv(shipper, '/v1/exports/deliveries', JANUARY);

  expect((await previewFile(shipper, text)).rows).toMatchObject([{ state: 'duplicate' }]);
});

test.each(['shipper', 'carrier'])('exports an invoice with its totals to the %s', async (party) => {
  const invoiceUpdate = { lines: [{ label: 'Freight', qty: 1, unitPrice: '100.00' }], taxRate: '0.23' };
  const job = await createIssuedInvoice(server, { invoiceUpdate });

  const records = await exportRecords(job[party], 'invoices');

  expect(records).toMatchObject([
    { 'Invoice number': job.invoice.number, Subtotal: '100.00', 'Tax rate (%)': '23', Total: '123.00' },
  ]);
});

test('leaves out an invoice that was issued outside the range', async () => {
  const { carrier } = await createIssuedInvoice(server);

  expect(await exportRecords(carrier, 'invoices', { from: '2027-01-12', to: '2027-01-31' })).toEqual([]);
});

test('leaves out a draft invoice', async () => {
  const { carrier } = await createDraftInvoice(server);

  expect(await exportRecords(carrier, 'invoices')).toEqual([]);
});

test.each(['deliveries', 'invoices'])("leaves out another company's %s", async (resource) => {
  await createIssuedInvoice(server);

  expect(await exportRecords(await createShipper(server), resource)).toEqual([]);
});

test('refuses a range that ends before it starts', async () => {
  const query = { from: '2027-01-31', to: '2027-01-01' };

  const { response } = await downloadCsv(await createShipper(server), '/v1/exports/invoices', query);

  expect(response.status).toBe(400);
});
