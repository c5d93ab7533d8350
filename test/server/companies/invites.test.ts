import { randomUUID } from 'node:crypto';

import {
  createInvite,
  listInvites,
  revokeInvite,
} from '@fleetbook/mobile/src/features/companies/companies.api';
import { updateDriver } from '@fleetbook/mobile/src/features/fleet/drivers.api';
import { expect, test } from 'vitest';

import {
  addDriver,
  addDriverRecord,
  addMember,
  createCarrier,
  createShipper,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function listOpenInvites(user, query?) {
  return (await listInvites(user, query)).items;
}

async function inviteNewDriver(user) {
  return createInvite(user, { role: 'driver', driverId: (await addDriverRecord(user)).id });
}

test('creates codes of 8 characters that cannot be confused', async () => {
  const admin = await createShipper(server);

  const invites = await Promise.all(
    Array.from({ length: 20 }, () => createInvite(admin, { role: 'dispatcher' })),
  );

  for (const { code } of invites) expect(code).toMatch(/^[^01258BILOSUVZa-z]{8}$/);
});

test('returns the same invite for a replayed create', async () => {
  const admin = await createCarrier(server);
  const input = { id: randomUUID(), role: 'driver', driverId: (await addDriverRecord(admin)).id };
  const invite = await createInvite(admin, input);

  expect(await createInvite(admin, input)).toEqual(invite);
});

test("hides another company's invite from a replayed create", async () => {
  const { id } = await createInvite(await createShipper(server), { role: 'admin' });

  await expect(createInvite(await createShipper(server), { id, role: 'admin' })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test("hides an admin invite from a manager's replayed create", async () => {
  const admin = await createCarrier(server);
  const manager = await addMember(admin, { role: 'carrierManager' });
  const { id } = await createInvite(admin, { role: 'admin' });

  await expect(createInvite(manager, { id, role: 'driver', driverId: randomUUID() })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each([
  ['shipper', { role: 'carrierManager' }, 'role'],
  ['shipper', { role: 'driver', driverId: randomUUID() }, 'role'],
  ['carrier', { role: 'dispatcher' }, 'role'],
  ['carrier', { role: 'driver' }, 'driverId'],
  ['carrier', { role: 'admin', driverId: randomUUID() }, 'driverId'],
])("refuses a %s's invite %j", async (type, input, field) => {
  const admin = await createShipper(server, { type });

  await expect(createInvite(admin, input)).rejects.toMatchObject({
    fieldErrors: { [field]: expect.any(String) },
  });
});

test("refuses an invite for another company's driver", async () => {
  const driver = await addDriverRecord(await createCarrier(server));

  await expect(
    createInvite(await createCarrier(server), { role: 'driver', driverId: driver.id }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('refuses an invite for an archived driver', async () => {
  const admin = await createCarrier(server);
  const driver = await addDriverRecord(admin);
  await updateDriver(admin, driver.id, { archived: true });

  await expect(createInvite(admin, { role: 'driver', driverId: driver.id })).rejects.toMatchObject({
    code: 'archived',
  });
});

test('refuses an invite for a driver who already uses the app', async () => {
  const admin = await createCarrier(server);
  const { driverId } = (await addDriver(admin)).member;

  await expect(createInvite(admin, { role: 'driver', driverId })).rejects.toMatchObject({
    code: 'driver-already-linked',
  });
});

test("replaces a driver's earlier invite", async () => {
  const admin = await createCarrier(server);
  const { driverId } = await inviteNewDriver(admin);

  const invite = await createInvite(admin, { role: 'driver', driverId });

  expect(await listOpenInvites(admin)).toEqual([invite]);
});

test('lets a manager invite a driver', async () => {
  const manager = await addMember(await createCarrier(server), { role: 'carrierManager' });

  expect(await inviteNewDriver(manager)).toMatchObject({ role: 'driver', driverName: 'Marek Kowal' });
});

test.each([
  ['carrier', 'carrierManager'],
  ['shipper', 'dispatcher'],
])("refuses an office invite by a %s's %s", async (type, role) => {
  const member = await addMember(await createShipper(server, { type }), { role });

  await expect(createInvite(member, { role })).rejects.toMatchObject({ code: 'forbidden' });
});

test('shows a manager only the invites of drivers', async () => {
  const admin = await createCarrier(server);
  const manager = await addMember(admin, { role: 'carrierManager' });
  await createInvite(admin, { role: 'admin' });
  const driverInvite = await inviteNewDriver(admin);

  expect(await listOpenInvites(manager)).toEqual([driverInvite]);
});

test('leaves used, expired and foreign invites out of the list', async () => {
  const admin = await createShipper(server);
  await createInvite(admin, { role: 'dispatcher' });
  server.clock.advance({ days: 8 });
  await addMember(admin, { role: 'dispatcher' });
  await createInvite(await createShipper(server), { role: 'dispatcher' });
  const openInvite = await createInvite(admin, { role: 'admin' });

  expect(await listOpenInvites(admin)).toEqual([openInvite]);
});

test('filters the list by driver', async () => {
  const admin = await createCarrier(server);
  const invite = await inviteNewDriver(admin);
  await inviteNewDriver(admin);

  expect(await listOpenInvites(admin, { driverId: invite.driverId })).toEqual([invite]);
});

test('pages the list, newest first', async () => {
  const admin = await createShipper(server);
  const olderInvite = await createInvite(admin, { role: 'admin' });
  server.clock.advance({ minutes: 1 });
  await createInvite(admin, { role: 'admin' });
  const { nextCursor } = await listInvites(admin, { limit: 1 });

  expect(await listInvites(admin, { cursor: nextCursor })).toEqual({
    items: [olderInvite],
    nextCursor: null,
  });
});

test("refuses a manager's revocation of an office invite", async () => {
  const admin = await createCarrier(server);
  const manager = await addMember(admin, { role: 'carrierManager' });
  const invite = await createInvite(admin, { role: 'admin' });

  await expect(revokeInvite(manager, invite.id)).rejects.toMatchObject({ code: 'forbidden' });
});

test("hides another company's invite from revocation", async () => {
  const invite = await createInvite(await createShipper(server), { role: 'admin' });

  await expect(revokeInvite(await createShipper(server), invite.id)).rejects.toMatchObject({
    code: 'not-found',
  });
});
