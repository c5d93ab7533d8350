import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDocumentPicker } from '../../dev/fakes/mobile/fake-document-picker';
import { renderApp } from '../support/mobile/render-app';
import { chooseOption, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createShipper } from '../support/server/factories';
import { buildCsv, buildRow, buildRows, importRows } from '../support/server/import-factories';

async function chooseFile(rows) {
  const { buffer } = Uint8Array.from(Buffer.from(buildCsv(rows)));
  const document = { name: 'loads.csv', sizeBytes: buffer.byteLength, readBytes: async () => buffer };
  await renderApp({
    user: await createShipper(server),
    path: '/imports/new',
    dependencies: { documentPicker: createFakeDocumentPicker(document) },
  });
  await pressButton('Choose file');
}

test('creates the drafts of a file that takes several batches', async () => {
  await chooseFile(buildRows(510));

  await pressButton('Create 510 drafts');

  expect(await screen.findByText('510 drafts created')).toBeOnTheScreen();
});

test('shows the date that the user chose for an ambiguous one', async () => {
  await chooseFile([buildRow({ 'Pickup date': '03/04/2027' })]);
  await pressButton(/Which date is/);

  await chooseOption(/4 March 2027/);

  expect(await screen.findByText(/^4 Mar 2027, 06:00/)).toBeOnTheScreen();
});

test("shares last month's deliveries", async () => {
  const shipper = await createShipper(server, { timeZone: 'UTC' });
  const lastMonthDate = new Date(new Date().setUTCDate(-10)).toISOString().slice(0, 10);
  await importRows(shipper, [buildRow({ 'Pickup date': lastMonthDate, 'Drop-off date': '2099-01-01' })]);
  const { dependencies } = await renderApp({ user: shipper, path: '/export' });
  await chooseOption('Last month');

  fireEvent.press(screen.getByRole('button', { name: 'Share CSV file' }));

  await waitFor(() => expect(dependencies.sharing.sharedItems).toHaveLength(1));
  expect(Buffer.from(dependencies.sharing.sharedItems[0].content).toString()).toContain('PO-1');
});
