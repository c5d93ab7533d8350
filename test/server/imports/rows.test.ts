import {
  answerImportQuestion,
  checkImportRows,
  listImportRows,
} from '@fleetbook/mobile/src/features/imports/imports.api';
import { expect, test } from 'vitest';

import { createShipper } from '../../support/server/factories';
import {
  buildCsv,
  buildRow,
  buildRows,
  checkAllRows,
  previewFile,
  previewRows,
  uploadFile,
} from '../../support/server/import-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();
const shipper = await createShipper(server);

const AMBIGUOUS_DATE = { 'Pickup date': '03/04/2027' };
const AMBIGUOUS_TOWN = { 'Drop-off town': 'Brest', 'Drop-off country': '' };

async function previewRow(overrides) {
  return (await previewRows(shipper, [buildRow(overrides)])).rows[0];
}

async function chooseOption(preview, labelText) {
  const [{ id: questionId, options }] = preview.questions;
  const answer = options.find(({ label }) => label.includes(labelText)).value;
  return checkAllRows(shipper, await answerImportQuestion(shipper, preview.id, { questionId, answer }));
}

test('shows the load of a row as it was understood', async () => {
  const { delivery } = await previewRow();

  expect(delivery).toMatchObject({
    cargo: 'Żółty ser, świeży',
    weightKg: 8000.5,
    pallets: 18,
    truckType: 'rigid',
  });
});

test("reads each stop's times in its own zone", async () => {
  const { delivery } = await previewRow();

  expect(delivery).toMatchObject({
    pickup: { windowStart: '2027-01-25T05:00:00.000Z', timeZone: 'Europe/Warsaw' },
    dropoff: { windowStart: '2027-12-28T14:00:00.000Z', timeZone: 'Europe/Lisbon' },
  });
});

test('reads a date without times as the whole day', async () => {
  const { delivery } = await previewRow({ 'Drop-off from': '', 'Drop-off until': '' });

  expect(delivery.dropoff).toMatchObject({
    windowStart: '2027-12-28T00:00:00.000Z',
    windowEnd: '2027-12-28T23:59:00.000Z',
  });
});

test("reads a reefer's temperature range", async () => {
  const { delivery } = await previewRow({ 'Truck type': 'Reefer', 'Min temp': '-20 °C', 'Max temp': '−18' });

  expect(delivery).toMatchObject({ minTemperatureC: -20, maxTemperatureC: -18 });
});

test('moves a postcode before the town to the street line', async () => {
  const { delivery } = await previewRow({ 'Pickup town': '90-743 Łódź' });

  expect(delivery.pickup).toMatchObject({ address: 'Lipowa 3, 90-743', city: 'Łódź' });
});

test('names the row, column and value of a problem', async () => {
  const csv = `Week 4\n\n${buildCsv([buildRow({ Pallets: 'many' })])}`;

  const { rows } = await previewFile(shipper, csv);

  expect(rows).toMatchObject([
    { rowNumber: 4, problems: [{ header: 'Pallets', columnLetter: 'O', value: 'many' }] },
  ]);
});

test.each([
  [{ 'Weight (kg)': '0' }, 'Weight (kg)', 'Enter a weight above 0 kg'],
  [{ Cargo: '' }, 'Cargo', 'Describe the cargo'],
  [{ Cargo: 'Che\0ese' }, 'Cargo', 'unreadable'],
  [{ 'Truck type': 'Bicycle' }, 'Truck type', 'Use one of'],
  [{ 'Pickup phone': 'ask Ewa' }, 'Pickup phone', 'Enter a phone number'],
  [{ 'Drop-off town': 'Lisbonne' }, 'Drop-off town', 'No town has this name'],
  [{ 'Pickup date': '' }, 'Pickup date', 'Enter the date'],
  [{ 'Pickup date': '30/02/2027' }, 'Pickup date', 'Write a date'],
  [{ 'Pickup until': '' }, 'Pickup until', 'Enter the time'],
  [{ 'Pickup until': '05:00' }, 'Pickup until', 'Choose a time after the start'],
  [{ 'Drop-off date': '2027-01-24' }, 'Drop-off from', 'after the pickup'],
  [{ 'Pickup date': '2027-03-28', 'Pickup from': '02:30' }, 'Pickup from', 'The clocks go forward'],
])('reports one problem for %j', async (overrides, header, expectedText) => {
  const { problems } = await previewRow(overrides);

  expect(problems).toMatchObject([{ header, message: expect.stringContaining(expectedText) }]);
});

test('reports a row that an unquoted separator has shifted', async () => {
  const { rows } = await previewFile(shipper, buildCsv([buildRow()]).replace('8000.5', '8000,5'));

  expect(rows[0].problems).toMatchObject([
    { message: expect.stringContaining('more cells than the header') },
  ]);
});

test.each([
  [AMBIGUOUS_DATE, 'Which date is 03/04/2027?'],
  [{ 'Weight (kg)': '1.234' }, 'Which number is 1.234?'],
  [AMBIGUOUS_TOWN, 'Which town is Brest?'],
])('asks instead of guessing for %j', async (overrides, title) => {
  const preview = await previewRows(shipper, [buildRow(overrides), buildRow(overrides)]);

  expect(preview).toMatchObject({ rowCountByState: { problem: 2 }, questions: [{ title, answer: null }] });
});

test("takes the order of day and month from another row's date", async () => {
  const { rows } = await previewRows(shipper, [
    buildRow(AMBIGUOUS_DATE),
    buildRow({ 'Pickup date': '04/25/2027' }),
  ]);

  expect(rows[0].delivery.pickup.windowStart).toBe('2027-03-04T05:00:00.000Z');
});

test('asks when the dates of a file contradict each other', async () => {
  const dates = ['03/04/2027', '04/25/2027', '25/04/2027'];

  const { rows } = await previewRows(
    shipper,
    dates.map((date) => buildRow({ 'Pickup date': date })),
  );

  expect(rows.map(({ state }) => state)).toEqual(['problem', 'ready', 'ready']);
});

test("takes the decimal separator from another row's weight", async () => {
  const { rows } = await previewRows(
    shipper,
    ['1.234', '950,5'].map((text) => buildRow({ 'Weight (kg)': text })),
  );

  expect(rows[0].delivery.weightKg).toBe(1234);
});

test('applies the answer about a date', async () => {
  const preview = await previewRows(shipper, [buildRow(AMBIGUOUS_DATE)]);

  const { rows } = await chooseOption(preview, '3 April 2027');

  expect(rows[0].delivery.pickup.windowStart).toBe('2027-04-03T04:00:00.000Z');
});

test('applies a changed answer about a town', async () => {
  const preview = await chooseOption(await previewRows(shipper, [buildRow(AMBIGUOUS_TOWN)]), 'Belarus');

  const { rows } = await chooseOption(preview, 'France');

  expect(rows[0].delivery.dropoff).toMatchObject({ country: 'FR', timeZone: 'Europe/Paris' });
});

test('refuses an answer that is not an option', async () => {
  const { id } = await previewRows(shipper, [buildRow(AMBIGUOUS_DATE)]);

  const answer = answerImportQuestion(shipper, id, { questionId: 'dateOrder', answer: 'yearFirst' });

  await expect(answer).rejects.toMatchObject({ code: 'invalid-input' });
});

test('checks a large file one batch at a time', async () => {
  const { id } = await uploadFile(shipper, buildCsv(buildRows(300)));

  const { rowCountByState } = await checkImportRows(shipper, id);

  expect(rowCountByState).toMatchObject({ ready: 250, unchecked: 50 });
});

test('pages through the rows of one state', async () => {
  const { id } = await previewRows(shipper, [buildRow({ Cargo: '' }), buildRow(), buildRow({ Cargo: '' })]);
  const { nextCursor } = await listImportRows(shipper, id, { state: 'problem', limit: 1 });

  const page = await listImportRows(shipper, id, { state: 'problem', limit: 1, cursor: nextCursor });

  expect(page).toMatchObject({ items: [{ rowNumber: 4 }], nextCursor: null });
});
