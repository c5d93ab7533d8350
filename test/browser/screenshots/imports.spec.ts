import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';
import iconv from 'iconv-lite';

import { capture } from '../../support/browser/capture';
import { captureWithText } from '../../support/browser/capture-steps';
import { openApp } from '../../support/browser/open-app';
import {
  doubleTextSize,
  failRequests,
  holdRequests,
  setNarrowViewport,
  setOffline,
} from '../../support/browser/screen-states';
import { pressButton } from '../../support/browser/user-steps';
import { server } from '../../support/running-server';
import { addDraft, createJobInStatus, createShipper } from '../../support/server/factories';
import {
  buildCsv,
  buildRow,
  buildRows,
  importRows,
  previewFile,
  previewRows,
} from '../../support/server/import-factories';
import { createIssuedInvoice } from '../../support/server/invoice-factories';

const SAMPLE = await readFile('docs/samples/deliveries.csv');

async function chooseFile(page: Page, content, name = 'Loads week 10.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (another )?file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('import: choosing a file', async ({ page }) => {
  const shipper = await createShipper(server);
  await addDraft(shipper);
  await openApp(page, { user: shipper, path: '/deliveries?group=draft' });
  await captureWithText(page, 'Berlin, DE', 'import', 'entry');
  await pressButton(page, 'Import or export');
  await pressButton(page, 'Import deliveries');
  await captureWithText(page, 'Turn a spreadsheet into drafts', 'import', 'default');

  await chooseFile(page, buildCsv([buildRow()]).replace('Weight (kg)', 'Mass'));
  await captureWithText(page, 'A column is missing', 'import', 'refused');
  await chooseFile(page, Buffer.alloc(5_000_001));
  await captureWithText(page, 'larger than 5', 'import', 'too-large');
  await holdRequests(page, 'POST /v1/imports');
  await chooseFile(page, SAMPLE);
  await captureWithText(page, 'Reading the file', 'import', 'submitting');

  await setNarrowViewport(page);
  await openApp(page, { user: shipper, path: '/deliveries?group=draft' });
  await captureWithText(page, 'Berlin, DE', 'import', 'entry-narrow');
  await openApp(page, { user: shipper, path: '/imports/new' });
  await expect(page.getByText('Share the template')).toBeVisible();
  await setOffline(page);
  await captureWithText(page, 'Connect to the internet', 'import', 'offline');
});

test('import: from the preview to the drafts', async ({ page }) => {
  await openApp(page, { user: await createShipper(server), path: '/imports/new' });
  await chooseFile(page, SAMPLE);
  await captureWithText(page, 'Berlin, DE', 'import-preview', 'default');
  await page.getByRole('radio', { name: 'To fix 3' }).click();
  await page.getByText('a dozen').scrollIntoViewIfNeeded();
  await capture(page, 'import-preview', 'problems');

  await pressButton(page, /Which town is Brest/);
  await captureWithText(page, 'Brest, Brittany, France', 'import-preview', 'question');
  await page.getByRole('radio', { name: /France/ }).click();
  await page.getByRole('radio', { name: 'Ready 3' }).click();
  await captureWithText(page, 'Berlin, DE', 'import-preview', 'answered');

  const restoreRequests = await failRequests(page, 'POST /v1/imports/*/confirm');
  const confirmDrafts = () =>
    page
      .getByTestId('dialog')
      .getByRole('button', { name: /^Create 3/ })
      .click();
  await pressButton(page, /^Create 3/);
  await captureWithText(page, 'Leave out 2', 'import-preview', 'confirm');
  await confirmDrafts();
  await captureWithText(page, 'Something went wrong', 'import-preview', 'refused');
  await restoreRequests();
  await pressButton(page, /^Create 3/);
  await confirmDrafts();
  await captureWithText(page, '3 drafts created', 'import-preview', 'done');

  await pressButton(page, 'See drafts');
  await expect(page.getByRole('radio', { name: 'Drafts 3' })).toBeChecked();
});

test('import: progress', async ({ page }) => {
  await openApp(page, { user: await createShipper(server), path: '/imports/new' });
  let checkCount = 0;
  await page.route('**/v1/imports/*/check', (route) => (++checkCount === 3 ? undefined : route.fallback()));
  await chooseFile(page, buildCsv(buildRows(1200)));
  await captureWithText(page, '500 of 1,200 rows checked', 'import-preview', 'checking');
});

test('import: other states of the preview', async ({ page }) => {
  const shipper = await createShipper(server);
  const openPreview = ({ id }) => openApp(page, { user: shipper, path: `/imports/${id}` });

  await openPreview(await previewFile(shipper, iconv.encode(buildCsv([buildRow()]), 'windows-1250')));
  await pressButton(page, /Which spelling is right/);
  await captureWithText(page, 'Central European', 'import-preview', 'spelling');

  await importRows(shipper, buildRows(2));
  await openPreview(await previewRows(shipper, buildRows(2)));
  await captureWithText(page, 'Already imported', 'import-preview', 'duplicates');
  await openPreview({ id: crypto.randomUUID() });
  await captureWithText(page, 'No longer available', 'import-preview', 'gone');

  const preview = await previewRows(shipper, buildRows(3).reverse());
  const restoreRequests = await failRequests(page, 'POST /v1/imports/*/check');
  await openPreview(preview);
  await captureWithText(page, /^(Retry|Try again)$/, 'import-preview', 'error');
  await restoreRequests();
  await openPreview(preview);
  await expect(page.getByText('PO-3')).toBeVisible();
  await setOffline(page);
  await captureWithText(page, 'Connect to the internet', 'import-preview', 'offline');
  await setOffline(page, false);

  await setNarrowViewport(page);
  await openPreview(
    await previewFile(shipper, SAMPLE, 'Wielkopolska Żywność, loads for the first week of March.csv'),
  );
  await captureWithText(page, 'Berlin, DE', 'import-preview', 'narrow');
  await doubleTextSize(page);
  await capture(page, 'import-preview', 'large-text');
});

test('export', async ({ page }) => {
  const { carrier } = await createIssuedInvoice(server);
  await createJobInStatus(server, 'delivered', { carrier });
  await openApp(page, { user: carrier, path: '/jobs?group=delivered' });
  await captureWithText(page, 'Export as CSV', 'export', 'entry-jobs');
  await openApp(page, { user: carrier, path: '/invoices' });
  await captureWithText(page, 'Mazovia Foods', 'export', 'entry-invoices');
  await pressButton(page, 'Export as CSV');
  await captureWithText(page, 'Issue date', 'export', 'default');

  const restoreRequests = await failRequests(page, 'GET /v1/exports');
  await pressButton(page, 'Share CSV file');
  await captureWithText(page, 'could not be downloaded', 'export', 'error');
  await restoreRequests();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share CSV file');
  expect((await download).suggestedFilename()).toMatch(/^invoices-.*\.csv$/);

  await setOffline(page);
  await captureWithText(page, 'Connect to the internet', 'export', 'offline');
  await setOffline(page, false);
  await setNarrowViewport(page);
  await doubleTextSize(page);
  await capture(page, 'export', 'large-text');
});
