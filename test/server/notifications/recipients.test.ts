import {
  acceptBooking,
  cancelBooking,
  declineBooking,
  reassignBooking,
} from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { removeMember, updateCompany } from '@fleetbook/mobile/src/features/companies/companies.api';
import { issueInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { sweepUnansweredRequests } from '@fleetbook/server/features/bookings/bookings.jobs';
import { expect, test } from 'vitest';

import {
  addDriver,
  addMember,
  createAssignedJob,
  createCarrier,
  createPendingBooking,
  createShipper,
  recordStatus,
} from '../../support/server/factories';
import { watchInbox } from '../../support/server/inbox';
import { createDraftInvoice } from '../../support/server/invoice-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

const readTitles = async (inbox) => (await inbox.readPushes()).map(({ title }) => title.split(' · ')[0]);

test('pushes a new request to the carrier, with its price and screen', async () => {
  const carrier = await createCarrier(server);
  const inbox = await watchInbox(carrier);

  const { delivery } = await createPendingBooking(server, { carrier });

  expect(await inbox.readPushes()).toMatchObject([
    {
      title: 'New request · D-1001 Warsaw → Berlin',
      body: expect.stringContaining('€837.14'),
      channelId: 'bookings',
      data: { path: `/deliveries/${delivery.id}` },
    },
  ]);
});

test('tells the driver of a new job without its price', async () => {
  const { carrier, booking } = await createPendingBooking(server);
  const driver = await addDriver(carrier);
  const inbox = await watchInbox(driver);

  await acceptBooking(carrier, booking.id, { driverId: driver.member.driverId });

  const messages = [...(await inbox.readPushes()), ...(await inbox.readEmails())];
  expect(messages).toHaveLength(2);
  expect(JSON.stringify(messages)).not.toContain(booking.price);
});

test('emails the shipper the reason for a decline', async () => {
  const { shipper, carrier, booking } = await createPendingBooking(server);
  const inbox = await watchInbox(shipper);

  await declineBooking(carrier, booking.id, { reason: 'Truck in the workshop' });

  expect(await inbox.readEmails()).toMatchObject([
    { text: expect.stringContaining('Reason: Truck in the workshop') },
  ]);
});

test("pushes a driver's status to both offices", async () => {
  const { shipper, carrier, driver, delivery } = await createAssignedJob(server);
  const inboxes = [await watchInbox(shipper), await watchInbox(carrier)];

  await recordStatus(driver, delivery.id, 'atPickup');

  for (const inbox of inboxes) {
    expect(await inbox.readPushes()).toMatchObject([
      { data: { type: 'status', deliveryId: delivery.id, status: 'atPickup' } },
    ]);
  }
});

test('does not notify the member who caused the event', async () => {
  const { driver, delivery } = await createAssignedJob(server);
  const inbox = await watchInbox(driver);

  await recordStatus(driver, delivery.id, 'atPickup');

  expect([...(await inbox.readPushes()), ...(await inbox.readEmails())]).toEqual([]);
});

test('tells the carrier and the driver of a cancellation', async () => {
  const { shipper, carrier, driver, booking } = await createAssignedJob(server);
  const [carrierInbox, driverInbox] = [await watchInbox(carrier), await watchInbox(driver)];

  await cancelBooking(shipper, booking.id);

  expect([await readTitles(carrierInbox), await readTitles(driverInbox)]).toEqual([
    ['Booking cancelled'],
    ['Job cancelled'],
  ]);
});

test('tells both drivers of a reassignment', async () => {
  const { carrier, driver, booking } = await createAssignedJob(server);
  const nextDriver = await addDriver(carrier, { name: 'Olena Shevchuk' });
  const [previousInbox, nextInbox] = [await watchInbox(driver), await watchInbox(nextDriver)];

  await reassignBooking(carrier, booking.id, { driverId: nextDriver.member.driverId });

  expect([await readTitles(previousInbox), await readTitles(nextInbox)]).toEqual([
    ['Job reassigned'],
    ['New job'],
  ]);
});

test('tells the shipper once that a request is overdue', async () => {
  const { shipper } = await createPendingBooking(server);
  const inbox = await watchInbox(shipper);
  server.clock.advance({ hours: 4 });

  await Promise.all([sweepUnansweredRequests(server.context), sweepUnansweredRequests(server.context)]);

  expect(await readTitles(inbox)).toEqual(['No reply yet']);
});

test('tells the shipper that a request has expired', async () => {
  const { shipper } = await createPendingBooking(server);
  const inbox = await watchInbox(shipper);
  server.clock.advance({ hours: 28 });

  await sweepUnansweredRequests(server.context);

  expect(await readTitles(inbox)).toEqual(['Request expired']);
});

test('sends nothing to a member who was removed after the event', async () => {
  const carrier = await createCarrier(server);
  const manager = await addMember(carrier, { role: 'carrierManager' });
  const inbox = await watchInbox(manager);
  await createPendingBooking(server, { carrier });

  await removeMember(carrier, manager.member.uid);

  expect([...(await inbox.readPushes()), ...(await inbox.readEmails())]).toEqual([]);
});

test('attaches the PDF to the email of an issued invoice', async () => {
  const { shipper, carrier, invoice } = await createDraftInvoice(server);
  const inbox = await watchInbox(shipper);

  await issueInvoice(carrier, invoice.id);

  const [{ attachments }] = await inbox.readEmails();
  expect(attachments[0].content.subarray(0, 5).toString()).toBe('%PDF-');
});

test('emails every admin, and no manager, when the IBAN changes', async () => {
  const carrier = await createCarrier(server);
  const members = [
    carrier,
    await addMember(carrier, { role: 'admin' }),
    await addMember(carrier, { role: 'carrierManager' }),
  ];
  const inboxes = [];
  for (const member of members) inboxes.push(await watchInbox(member));

  await updateCompany(carrier, carrier.company.id, { iban: 'DE89370400440532013000' });

  const emailCounts = [];
  for (const inbox of inboxes) emailCounts.push((await inbox.readEmails()).length);
  expect(emailCounts).toEqual([1, 1, 0]);
});

test("keeps markup in a company's name as text in an email", async () => {
  const [shipper, carrier] = [
    await createShipper(server, { name: '<b>Ace</b>' }),
    await createCarrier(server),
  ];
  const inbox = await watchInbox(carrier);

  await createPendingBooking(server, { shipper, carrier });

  const [{ html }] = await inbox.readEmails();
  expect(html).toContain('&lt;b&gt;Ace&lt;/b&gt;');
  expect(html).not.toContain('<b>Ace');
});
