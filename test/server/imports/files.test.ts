import { readFile } from 'node:fs/promises';

import { answerImportQuestion, getTemplateUrl } from '@fleetbook/mobile/src/features/imports/imports.api';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { createShipper } from '../../support/server/factories';
import {
  buildCsv,
  buildRow,
  buildRows,
  checkAllRows,
  downloadCsv,
  previewFile,
  uploadFile,
} from '../../support/server/import-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();
const shipper = await createShipper(server);

const ROWS = buildRows(2);
const CSV = buildCsv(ROWS);
const [HEADER_LINE, ...DATA_LINES] = CSV.trim().split('\n');

async function readDeliveries(content) {
  return (await previewFile(shipper, content)).rows.map((row) => row.delivery ?? row.problems);
}

function buildSheet(rows) {
  return [Object.keys(rows[0]), ...rows.map(Object.values)];
}

function buildWorkbook(...sheets) {
  return writeXlsxFile(sheets.map((data, index) => ({ data, sheet: `Sheet ${index + 1}` }))).toBuffer();
}

function buildDateCell(isoText, format) {
  return { type: Date, value: new Date(`${isoText}Z`), format };
}

function createFileRefusal(text) {
  return { code: 'invalid-input', fieldErrors: { file: expect.stringContaining(text) } };
}

const cleanDeliveries = await readDeliveries(CSV);

test.each([
  ['semicolons and decimal commas', buildCsv(ROWS, { delimiter: ';' }).replaceAll('8000.5', '8 000,5')],
  ['tabs in UTF-16', iconv.encode(buildCsv(ROWS, { delimiter: '\t' }), 'utf16')],
  ['a byte-order mark and CRLF', buildCsv(ROWS, { bom: true, record_delimiter: 'windows' })],
  ['upper-case headers', CSV.replace(HEADER_LINE, HEADER_LINE.toUpperCase().replaceAll(' ', '_'))],
  ['reversed columns', buildCsv(ROWS, { columns: Object.keys(ROWS[0]).reverse() })],
  ['a title above the header', `Loads, week 4, by Ewa\n\n${buildCsv(ROWS, { delimiter: ';' })}`],
  [
    'empty rows and a repeated header',
    [HEADER_LINE, DATA_LINES[0], '', ',,,', HEADER_LINE, DATA_LINES[1]].join('\n'),
  ],
  [
    'a row of units and a total',
    [HEADER_LINE, `${','.repeat(13)}kg,-,`, ...DATA_LINES, `Total${','.repeat(13)}16001,36,`].join('\n'),
  ],
  [
    'other date spellings',
    CSV.replaceAll('2027-01-25', '25.01.2027').replaceAll('2027-12-28', '28 Dec 2027'),
  ],
])('reads a file with %s like a clean one', async (_description, content) => {
  expect(await readDeliveries(content)).toEqual(cleanDeliveries);
});

test('reads a Windows-1252 file like a clean one', async () => {
  const content = iconv.encode(
    buildCsv([buildRow({ 'Pickup town': 'Kraków', Cargo: 'Süße Äpfel' })]),
    'windows-1252',
  );

  expect(await readDeliveries(content)).toMatchObject([{ pickup: { city: 'Kraków' }, cargo: 'Süße Äpfel' }]);
});

test('reads a Windows-1250 file like a clean one once the user has chosen its spelling', async () => {
  const { id, questions } = await previewFile(shipper, iconv.encode(CSV, 'windows-1250'));
  const answer = questions[0].options.find(({ label }) => label.startsWith('Łódź, Żółty')).value;

  const { rows } = await checkAllRows(
    shipper,
    await answerImportQuestion(shipper, id, { questionId: 'encoding', answer }),
  );

  expect(rows.map((row) => row.delivery)).toEqual(cleanDeliveries);
});

test("reads a workbook's date, time and number cells like a clean file", async () => {
  const typedCells = {
    'Pickup date': buildDateCell('2027-01-25T00:00', 'dd/mm/yyyy'),
    'Pickup from': buildDateCell('1899-12-30T06:00', 'hh:mm'),
    'Drop-off until': buildDateCell('2027-12-28T17:30', 'dd/mm/yyyy hh:mm'),
    'Weight (kg)': 8000.5,
  };

  const workbook = await buildWorkbook(buildSheet(ROWS.map((row) => ({ ...row, ...typedCells }))));

  expect(await readDeliveries(workbook)).toEqual(cleanDeliveries);
});

test('reads the first sheet with deliveries and names the later ones', async () => {
  const workbook = await buildWorkbook([['Cover']], buildSheet(ROWS), buildSheet([buildRow()]));

  expect(await uploadFile(shipper, workbook)).toMatchObject({ rowCount: 2, ignoredSheets: ['Sheet 3'] });
});

test('names the columns that it does not import', async () => {
  const { ignoredColumns } = await uploadFile(shipper, buildCsv([buildRow({ 'Cost centre': '410' })]));

  expect(ignoredColumns).toEqual(['Cost centre']);
});

test.each(['comma', 'semicolon'])('accepts the template with the separator %s', async (separator) => {
  const { pathname, searchParams } = new URL(getTemplateUrl(shipper, separator));
  const { text } = await downloadCsv(shipper, pathname, searchParams);

  expect(await previewFile(shipper, text)).toMatchObject({ rows: [{ state: 'ready' }], ignoredColumns: [] });
});

test('finds two ready rows and two questions in the documented sample', async () => {
  const preview = await previewFile(shipper, await readFile('docs/samples/deliveries.csv'));

  expect(preview).toMatchObject({ rowCountByState: { ready: 2, problem: 3 }, questions: { length: 2 } });
});

test.each([
  ['no content', '', 'The file is empty'],
  ['no header', DATA_LINES.join('\n'), 'No row names the columns'],
  ['no rows', HEADER_LINE, 'no deliveries'],
  ['a missing column', CSV.replace('Weight (kg)', 'Weight (lb)'), 'missing: Weight (kg)'],
  ['one column twice', buildCsv([buildRow({ Goods: 'Cheese' })]), 'Columns M and Q both mean Cargo'],
  ['an open quotation mark', `${CSV}"PO-3,Lipowa 3\n`, 'Row 4 has a quotation mark'],
  ['5,001 rows', buildCsv(buildRows(5001)), 'at most 5,000 rows'],
  ['a damaged archive', 'PK\x03\x04 and nothing else', 'damaged'],
])('refuses a file with %s and names the cause', async (_description, content, expectedText) => {
  await expect(uploadFile(shipper, content)).rejects.toMatchObject(createFileRefusal(expectedText));
});

test('refuses a file over 5 MB', async () => {
  await expect(uploadFile(shipper, Buffer.alloc(5_000_001))).rejects.toMatchObject({
    code: 'payload-too-large',
  });
});

test('refuses a small workbook that unpacks to a huge one', async () => {
  const workbook = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(31_000_000) }, { level: 1 });

  await expect(uploadFile(shipper, workbook)).rejects.toMatchObject(createFileRefusal('more than 30 MB'));
});

test('refuses a workbook with a cell in the last row and column', async () => {
  const entries = unzipSync(await buildWorkbook(buildSheet(ROWS)));
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  entries[sheetPath] = Buffer.from(
    Buffer.from(entries[sheetPath]).toString().replace('</sheetData>', lastRow),
  );

  await expect(uploadFile(shipper, zipSync(entries))).rejects.toMatchObject(createFileRefusal('far outside'));
});
