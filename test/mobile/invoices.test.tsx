import { getInvoice, issueInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { fillField, pressButton, pressDialogButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { createJobInStatus, recordStatus } from '../support/server/factories';
import { createDraftInvoice, createIssuedInvoice } from '../support/server/invoice-factories';

/** Opens the editor from the draft's screen. */
async function openEditor(invoiceUpdate?) {
  const job = await createDraftInvoice(server, { invoiceUpdate });
  const app = await renderApp({ user: job.carrier, path: `/invoices/${job.invoice.id}` });
  await pressButton('Edit');
  return { ...job, app };
}

describe('list', () => {
  test('counts a job to invoice as soon as it is delivered', async () => {
    const { carrier, driver, delivery } = await createJobInStatus(server, 'atDropoff');
    await renderApp({ user: carrier, path: '/invoices' });
    await screen.findByText('No invoices yet');

    await act(() => recordStatus(driver, delivery.id, 'delivered'));

    expect(await screen.findByText('1 job to invoice')).toBeOnTheScreen();
  });

  test('opens the prefilled draft of a job to invoice', async () => {
    const { carrier, delivery } = await createJobInStatus(server, 'delivered');
    await renderApp({ user: carrier, path: '/invoices' });
    await pressButton(/1 job to invoice/);

    await pressButton(`Create invoice for ${delivery.reference}`);

    expect(await screen.findByText('Freight matches the booked price')).toBeOnTheScreen();
  });

  test('shows the shipper an invoice as soon as it is sent', async () => {
    const { carrier, shipper, invoice } = await createDraftInvoice(server);
    await renderApp({ user: shipper, path: '/invoices' });
    await screen.findByText('No invoices yet');

    const { number } = await act(() => issueInvoice(carrier, invoice.id));

    expect(await screen.findByText(number)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('sends a draft after confirmation', async () => {
    const { carrier, shipper, invoice } = await createDraftInvoice(server);
    await renderApp({ user: carrier, path: `/invoices/${invoice.id}` });
    await pressButton('Send invoice');

    await pressDialogButton('Send');

    await screen.findByText(/^Invoice \d{4}-0001 sent$/);
    expect((await getInvoice(shipper, invoice.id)).state).toBe('issued');
  });

  test('voids an invoice after confirmation', async () => {
    const { carrier, invoice } = await createIssuedInvoice(server);
    await renderApp({ user: carrier, path: `/invoices/${invoice.id}` });
    await pressButton('Void invoice');

    await pressDialogButton('Void');

    expect(await screen.findByText(/This invoice is void/)).toBeOnTheScreen();
  });

  test('returns the job to invoice when its draft is deleted', async () => {
    const { carrier } = await createDraftInvoice(server);
    await renderApp({ user: carrier, path: '/invoices' });
    await pressButton(/Mazovia Foods/);
    await pressButton('Delete draft');

    await pressDialogButton('Delete');

    expect(await screen.findByText('1 job to invoice')).toBeOnTheScreen();
  });

  test('hands the PDF to the share sheet', async () => {
    const { shipper, invoice } = await createIssuedInvoice(server);
    const app = await renderApp({ user: shipper, path: `/invoices/${invoice.id}` });

    await pressButton('Download PDF');

    await waitFor(() =>
      expect(app.dependencies.sharing.sharedItems).toMatchObject([
        { fileName: `invoice-${invoice.number}.pdf`, mimeType: 'application/pdf' },
      ]),
    );
  });

  test('tells the shipper how far the freight is above the booked price', async () => {
    const lines = [{ label: 'Freight', qty: 1, unitPrice: '900.00' }];
    const { shipper, invoice } = await createIssuedInvoice(server, { invoiceUpdate: { lines } });

    await renderApp({ user: shipper, path: `/invoices/${invoice.id}` });

    expect(await screen.findByText('Freight is €62.86 above the booked €837.14')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('shows the total of the rounded lines while typing', async () => {
    await openEditor({ lines: [{ label: 'Loading', qty: 1.5, unitPrice: '10.01' }] });
    await pressButton('Add line');

    await fillField('Line 2 quantity', '1,5');
    await fillField('Line 2 price', '10.01');
    await fillField('VAT rate', '23');

    expect(await screen.findByRole('button', { name: 'Save draft · €36.95' })).toBeOnTheScreen();
  });

  test('saves the lines that remain after one is removed', async () => {
    const lines = ['Freight', 'Tolls', 'Waiting'].map((label, index) => ({
      label,
      qty: index + 1,
      unitPrice: '10',
    }));
    const { app, carrier, invoice } = await openEditor({ lines });
    await pressButton('Remove line 2');

    await pressButton(/Save draft/);

    await app.waitForPathname(`/invoices/${invoice.id}`);
    expect((await getInvoice(carrier, invoice.id)).lines).toEqual([lines[0], lines[2]]);
  });

  test('asks for a rate when reverse charge is turned off', async () => {
    await openEditor({ isReverseCharge: true });
    fireEvent(await screen.findByRole('switch', { name: /Reverse charge/ }), 'valueChange', false);

    await pressButton(/Save draft/);

    expect(await screen.findByText('Enter a rate, or 0')).toBeOnTheScreen();
  });

  test("shows the server's limit on the total", async () => {
    await openEditor();
    await fillField('Line 1 price', '5000000000');

    await pressButton(/Save draft/);

    expect(await screen.findByText('Keep the total below 1,000,000,000')).toBeOnTheScreen();
  });
});
