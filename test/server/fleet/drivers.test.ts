import { randomUUID } from 'node:crypto';

import { createInvite, listInvites } from '@fleetbook/mobile/src/features/companies/companies.api';
import { getDriver, listDrivers, updateDriver } from '@fleetbook/mobile/src/features/fleet/drivers.api';
import { expect, test } from 'vitest';

import {
  addDriverRecord,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

test.each([
  ['name', '  '],
  ['licenceNo', ''],
  ['phone', 'ask the office'],
])('refuses %s %j', async (field, value) => {
  await expect(addDriverRecord(await createCarrier(server), { [field]: value })).rejects.toMatchObject({
    status: 400,
    fieldErrors: { [field]: expect.any(String) },
  });
});

test('creates one driver from a replayed request', async () => {
  const carrier = await createCarrier(server);
  const driver = await addDriverRecord(carrier, { id: randomUUID() });

  await addDriverRecord(carrier, { id: driver.id });

  expect((await listDrivers(carrier)).items).toEqual([driver]);
});

test('changes only the fields of an update', async () => {
  const carrier = await createCarrier(server);
  const driver = await addDriverRecord(carrier);

  await updateDriver(carrier, driver.id, { phone: '+48 502 000 111' });

  expect(await getDriver(carrier, driver.id)).toEqual({ ...driver, phone: '+48 502 000 111' });
});

test('pages drivers of the same name without a gap or a repeat', async () => {
  const carrier = await createCarrier(server);
  const drivers = await Promise.all([1, 2, 3].map(() => addDriverRecord(carrier)));
  const firstPage = await listDrivers(carrier, { limit: 2 });

  const lastPage = await listDrivers(carrier, { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
    drivers.map(({ id }) => id).toSorted(),
  );
});

test('refuses to archive a driver with an unfinished job', async () => {
  const { carrier, driver, delivery } = await createAssignedJob(server);

  await expect(updateDriver(carrier, driver.member.driverId, { archived: true })).rejects.toMatchObject({
    code: 'has-unfinished-job',
    details: { reference: delivery.reference },
  });
});

test('archives a driver once their job is delivered', async () => {
  const { carrier, driver } = await createJobInStatus(server, 'delivered');

  await updateDriver(carrier, driver.member.driverId, { archived: true });

  expect((await listDrivers(carrier, { archived: false })).items).toEqual([]);
});

test('restores a driver without the invite that archiving revoked', async () => {
  const carrier = await createCarrier(server);
  const driver = await addDriverRecord(carrier);
  await createInvite(carrier, { role: 'driver', driverId: driver.id });
  await updateDriver(carrier, driver.id, { archived: true });

  await updateDriver(carrier, driver.id, { archived: false });

  expect((await listDrivers(carrier, { archived: false })).items).toEqual([driver]);
  expect((await listInvites(carrier)).items).toEqual([]);
});
