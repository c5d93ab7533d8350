import { linkDriver, unlinkDriver } from '@fleetbook/mobile/src/features/companies/account.api';
import { createInvite, listInvites } from '@fleetbook/mobile/src/features/companies/companies.api';
import { getDelivery, listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from 'vitest';

import { collectOutcomes } from '../../support/server/collect-outcomes';
import {
  addDriver,
  addDriverRecord,
  addMember,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function createOwnerDriver() {
  const carrier = await createCarrier(server);
  const record = await addDriverRecord(carrier);
  return { ...carrier, member: await linkDriver(carrier, { driverId: record.id }) };
}

test("lists an owner-driver's job as their own", async () => {
  const owner = await createOwnerDriver();

  const { delivery } = await createAssignedJob(server, { carrier: owner, driver: owner });

  expect((await listDeliveries(owner, { assignedToMe: true })).items).toMatchObject([{ id: delivery.id }]);
});

test('returns the same member for a replayed link', async () => {
  const owner = await createOwnerDriver();

  expect(await linkDriver(owner, { driverId: owner.member.driverId })).toEqual(owner.member);
});

test('refuses a second Driver record for one member', async () => {
  const owner = await createOwnerDriver();
  const record = await addDriverRecord(owner);

  await expect(linkDriver(owner, { driverId: record.id })).rejects.toMatchObject({
    code: 'driver-already-linked',
  });
});

test('links one of two members who choose the same record at once', async () => {
  const admin = await createCarrier(server);
  const manager = await addMember(admin, { role: 'carrierManager' });
  const link = { driverId: (await addDriverRecord(admin)).id };

  expect(await collectOutcomes([linkDriver(admin, link), linkDriver(manager, link)])).toEqual([
    'driver-already-linked',
    'ok',
  ]);
});

test("hides another company's Driver record", async () => {
  const record = await addDriverRecord(await createCarrier(server));

  await expect(linkDriver(await createCarrier(server), { driverId: record.id })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test("revokes the record's open invite", async () => {
  const admin = await createCarrier(server);
  const driverId = (await addDriverRecord(admin)).id;
  await createInvite(admin, { role: 'driver', driverId });

  await linkDriver(admin, { driverId });

  expect((await listInvites(admin)).items).toEqual([]);
});

test('returns upcoming jobs to booked when the link is removed', async () => {
  const owner = await createOwnerDriver();
  const { delivery } = await createAssignedJob(server, { carrier: owner, driver: owner });

  await unlinkDriver(owner);

  expect(await getDelivery(owner, delivery.id)).toMatchObject({ status: 'booked' });
});

test('refuses to remove the link during a trip', async () => {
  const owner = await createOwnerDriver();
  await createJobInStatus(server, 'atPickup', { carrier: owner, driver: owner });

  await expect(unlinkDriver(owner)).rejects.toMatchObject({ code: 'trip-in-progress' });
});

test('does not let a driver remove the link', async () => {
  const driver = await addDriver(await createCarrier(server));

  await expect(unlinkDriver(driver)).rejects.toMatchObject({ code: 'forbidden' });
});
