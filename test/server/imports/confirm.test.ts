import { deleteDelivery, listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { checkImportRows, confirmImport } from '@fleetbook/mobile/src/features/imports/imports.api';
import { sweepExpiredImports } from '@fleetbook/server/features/imports/imports.jobs';
import iconv from 'iconv-lite';
import { expect, onTestFinished, test } from 'vitest';

import { addDraft, createShipper, getTimeAfter } from '../../support/server/factories';
import {
  buildCsv,
  buildRow,
  buildRows,
  importRows,
  previewFile,
  previewRows,
  uploadFile,
} from '../../support/server/import-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function listDrafts(shipper) {
  return (await listDeliveries(shipper, { group: 'draft' })).items;
}

async function listOrderNumbers(shipper) {
  return (await listDrafts(shipper)).map(({ orderNumber }) => orderNumber).sort();
}

test('creates no draft before the confirmation', async () => {
  const shipper = await createShipper(server);

  await previewRows(shipper, [buildRow()]);

  expect(await listDrafts(shipper)).toEqual([]);
});

test('creates the draft that the preview showed', async () => {
  const shipper = await createShipper(server);
  const { id, rows } = await previewRows(shipper, [buildRow()]);

  await confirmImport(shipper, id);

  expect(await listDrafts(shipper)).toMatchObject([rows[0].delivery]);
});

test('leaves out the rows with problems', async () => {
  const shipper = await createShipper(server);

  await importRows(shipper, [buildRow(), buildRow({ 'Order number': 'PO-2', Cargo: '' })]);

  expect(await listOrderNumbers(shipper)).toEqual(['PO-1']);
});

test("continues the company's references across batches", async () => {
  const shipper = await createShipper(server);
  const earlierDraft = await addDraft(shipper);

  await importRows(shipper, buildRows(260));

  const { items } = await listDeliveries(shipper, { query: 'PO-260' });
  expect(items).toMatchObject([{ reference: `D-${Number(earlierDraft.reference.slice(2)) + 260}` }]);
});

test('marks every row of a file that was imported before', async () => {
  const shipper = await createShipper(server);
  await importRows(shipper, buildRows(2));

  const result = await importRows(shipper, buildRows(2));

  expect(result).toMatchObject({ createdCount: 0, rowCountByState: { duplicate: 2 } });
});

test('adds only the new rows of a corrected file', async () => {
  const shipper = await createShipper(server);
  await importRows(shipper, [buildRow(), buildRow({ 'Order number': 'PO-2', Cargo: '' })]);

  await importRows(shipper, buildRows(2).reverse());

  expect(await listOrderNumbers(shipper)).toEqual(['PO-1', 'PO-2']);
});

test('creates one draft for each of two equal rows', async () => {
  const shipper = await createShipper(server);

  await importRows(shipper, [buildRow(), buildRow()]);

  expect(await listOrderNumbers(shipper)).toEqual(['PO-1', 'PO-1']);
});

test('imports a row again after its draft was deleted', async () => {
  const shipper = await createShipper(server);
  await importRows(shipper, [buildRow()]);
  await deleteDelivery(shipper, (await listDrafts(shipper))[0].id);

  const { createdCount } = await importRows(shipper, [buildRow()]);

  expect(createdCount).toBe(1);
});

test('creates each draft once when two uploads of a file are confirmed together', async () => {
  const shipper = await createShipper(server);
  const previews = [await previewRows(shipper, buildRows(2)), await previewRows(shipper, buildRows(2))];

  const results = await Promise.all(previews.map(({ id }) => confirmImport(shipper, id)));

  expect(results.map(({ createdCount }) => createdCount).sort()).toEqual([0, 2]);
});

test('answers a repeated confirmation with the first result', async () => {
  const shipper = await createShipper(server);
  const result = await importRows(shipper, [buildRow()]);

  expect(await confirmImport(shipper, result.id)).toEqual(result);
});

test('refuses to confirm unchecked rows', async () => {
  const shipper = await createShipper(server);
  const { id } = await uploadFile(shipper, buildCsv([buildRow()]));

  await expect(confirmImport(shipper, id)).rejects.toMatchObject({ code: 'invalid-transition' });
});

test('refuses to confirm before the spelling of a legacy encoding is chosen', async () => {
  const shipper = await createShipper(server);
  const { id } = await previewFile(shipper, iconv.encode(buildCsv([buildRow()]), 'windows-1250'));

  await expect(confirmImport(shipper, id)).rejects.toMatchObject({ code: 'invalid-transition' });
});

test('creates no draft when the database refuses a row of a later batch', async () => {
  const shipper = await createShipper(server);
  const { id } = await previewRows(shipper, [...buildRows(260), buildRow({ Pallets: '777' })]);
  await server.context.pool.query(
    'ALTER TABLE deliveries ADD CONSTRAINT injected_fault CHECK (pallets <> 777)',
  );
  onTestFinished(() => server.context.pool.query('ALTER TABLE deliveries DROP CONSTRAINT injected_fault'));

  await expect(confirmImport(shipper, id)).rejects.toMatchObject({ code: 'internal-error' });

  expect(await listDrafts(shipper)).toEqual([]);
});

test('deletes an uploaded file after a day', async () => {
  const shipper = await createShipper(server);
  const { id } = await previewRows(shipper, [buildRow()]);
  server.clock.setTime(new Date(getTimeAfter(server, 25)));

  await sweepExpiredImports(server.context);

  await expect(checkImportRows(shipper, id)).rejects.toMatchObject({ code: 'not-found' });
});
