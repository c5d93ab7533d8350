import { getBooking, reassignBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import {
  deleteAccount,
  leaveCompany,
  updateProfile,
} from '@fleetbook/mobile/src/features/companies/account.api';
import {
  createInvite,
  getProfile,
  joinCompany,
} from '@fleetbook/mobile/src/features/companies/companies.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { getInvoice } from '@fleetbook/mobile/src/features/invoices/invoices.api';
import { expect, test } from 'vitest';

import { dumpDatabase } from '../../support/server/dump-database';
import {
  addDraft,
  addDriver,
  addMember,
  addSlot,
  addTruck,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  createPendingBooking,
  createShipper,
  createUser,
  listOffers,
} from '../../support/server/factories';
import { createIssuedInvoice } from '../../support/server/invoice-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

test("changes the member's name", async () => {
  const user = await createShipper(server);

  await updateProfile(user, { displayName: ' Ewa Lis-Nowak ' });

  expect((await getProfile(user)).member.displayName).toBe('Ewa Lis-Nowak');
});

test('keeps the account of a member who leaves', async () => {
  const dispatcher = await addMember(await createShipper(server), { role: 'dispatcher' });

  await leaveCompany(dispatcher);

  expect(await getProfile(dispatcher)).toMatchObject({
    email: dispatcher.email,
    member: null,
    company: null,
  });
});

test('ends every session of a deleted account', async () => {
  const phone = await createUser(server);
  const tablet = await createUser(server, phone.email);

  await deleteAccount(phone);

  await expect(getProfile(tablet)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("leaves a deleted driver's name, email, phone and licence number in no table", async () => {
  const { carrier, booking } = await createAssignedJob(server);
  const personalData = { name: 'Zenon Wyjątkowy', phone: '+48 699 111 222', licenceNo: 'ZW/7777/42' };
  const driver = await addDriver(carrier, personalData);
  await reassignBooking(carrier, booking.id, { driverId: driver.member.driverId });
  await server.runQueuedTasks();

  await deleteAccount(driver);

  const rows = await dumpDatabase(server);
  expect([driver.email, ...Object.values(personalData)].filter((text) => rows.includes(text))).toEqual([]);
});

test('erases the name from earlier memberships too', async () => {
  const user = await addMember(await createShipper(server), {
    role: 'dispatcher',
    displayName: 'Irena Dawna',
  });
  await leaveCompany(user);

  await deleteAccount(user);

  expect(await dumpDatabase(server)).not.toContain('Irena Dawna');
});

test("keeps the shipper's delivery and invoice when the whole carrier is deleted", async () => {
  const { shipper, carrier, driver, delivery, invoice } = await createIssuedInvoice(server);
  await deleteAccount(driver);

  await deleteAccount(carrier);

  expect(await getDelivery(shipper, delivery.id)).toMatchObject({
    status: 'delivered',
    proof: delivery.proof,
  });
  expect(await getInvoice(shipper, invoice.id)).toMatchObject({
    state: 'issued',
    total: invoice.total,
    carrier: invoice.carrier,
  });
});

test.each(['driver', 'shipper'])("refuses to delete the %s's account during a trip", async (party) => {
  const job = await createJobInStatus(server, 'inTransit');

  await expect(deleteAccount(job[party])).rejects.toMatchObject({ code: 'trip-in-progress' });
});

test('refuses to delete the last admin while other members remain', async () => {
  const admin = await createShipper(server);
  await addMember(admin, { role: 'dispatcher' });

  await expect(deleteAccount(admin)).rejects.toMatchObject({ code: 'last-admin' });
});

test("stops offering a carrier's trucks when its last member goes", async () => {
  const carrier = await createCarrier(server);
  await addSlot(carrier, await addTruck(carrier));
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper);

  await deleteAccount(carrier);

  expect((await listOffers(shipper, draft.id)).map((offer) => offer.carrierId)).not.toContain(
    carrier.company.id,
  );
});

test("declines a carrier's requests when its last member goes", async () => {
  const { shipper, carrier, booking } = await createPendingBooking(server);

  await leaveCompany(carrier);

  expect(await getBooking(shipper, booking.id)).toMatchObject({
    state: 'declined',
    reason: 'The company has closed its Fleetbook account.',
  });
});

test("returns an accepted delivery to draft when the carrier's last member goes", async () => {
  const { shipper, carrier, driver, delivery } = await createAssignedJob(server);
  await leaveCompany(driver);

  await leaveCompany(carrier);

  expect(await getDelivery(shipper, delivery.id)).toMatchObject({ status: 'draft' });
});

test.each([
  ['pending', createPendingBooking],
  ['accepted', createAssignedJob],
])("cancels a shipper's %s booking when its last member goes", async (_state, createBooking) => {
  const { shipper, carrier, booking } = await createBooking(server);

  await deleteAccount(shipper);

  expect(await getBooking(carrier, booking.id)).toMatchObject({ state: 'cancelled' });
});

test("refuses a company's invite after its last member has gone", async () => {
  const admin = await createShipper(server);
  const invite = await createInvite(admin, { role: 'dispatcher' });

  await leaveCompany(admin);

  await expect(
    joinCompany(await createUser(server), { inviteCode: invite.code, displayName: 'Jan Mazur' }),
  ).rejects.toMatchObject({ code: 'invalid-invite-code' });
});
