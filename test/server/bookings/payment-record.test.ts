import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { sweepOverdueInvoices } from '@fleetbook/server/features/invoices/invoices.jobs';
import { expect, test } from 'vitest';

import { createPendingBooking, createShipper } from '../../support/server/factories';
import { createIssuedInvoice } from '../../support/server/invoice-factories';
import { createRecordedTransfer, payInvoice } from '../../support/server/payment-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

/** Reads the record as a carrier who has never worked for `shipper` sees it on a request. */
async function readPaymentRecord(shipper) {
  const { carrier, delivery } = await createPendingBooking(server, { shipper });
  return (await getDelivery(carrier, delivery.id)).requestInsights.paymentRecord;
}

test('measures how long the shipper took to pay any carrier', async () => {
  const shipper = await createShipper(server);
  const jobs = await Promise.all(
    ['2027-01-15', '2027-01-21', '2027-01-30'].map((dueDate) =>
      createIssuedInvoice(server, { shipper, invoiceUpdate: { dueDate } }),
    ),
  );
  server.clock.advance({ days: 10 });
  for (const job of jobs) await payInvoice(job);

  expect(await readPaymentRecord(shipper)).toEqual({
    paidCount: 3,
    onTimeCount: 2,
    averageDayCount: 10,
    overdueCount: 0,
  });
});

test('counts an unpaid invoice that is overdue', async () => {
  const { shipper } = await createIssuedInvoice(server, { invoiceUpdate: { dueDate: '2027-01-12' } });
  server.clock.advance({ days: 3 });
  await sweepOverdueInvoices(server.context);

  expect(await readPaymentRecord(shipper)).toMatchObject({ paidCount: 0, overdueCount: 1 });
});

test("leaves out other shippers' invoices", async () => {
  await createRecordedTransfer(server);

  expect(await readPaymentRecord(await createShipper(server))).toMatchObject({ paidCount: 0 });
});
