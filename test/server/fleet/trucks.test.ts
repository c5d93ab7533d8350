import { randomUUID } from 'node:crypto';

import { getBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { getSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { getTruck, listTrucks, updateTruck } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import { expect, test } from 'vitest';

import {
  addSlot,
  addTruck,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  createPendingBooking,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

test('stores a plate trimmed and in upper case', async () => {
  const truck = await addTruck(await createCarrier(server), { plate: ' wx 4821k ' });

  expect(truck.plate).toBe('WX 4821K');
});

test.each(['wx 4821k', 'WX4821K', 'WX-4821-K', 'WX\u00a04821\u2013K'])(
  'refuses %j beside the plate WX 4821K',
  async (plate) => {
    const carrier = await createCarrier(server);
    await addTruck(carrier, { plate: 'WX 4821K' });

    await expect(addTruck(carrier, { plate })).rejects.toMatchObject({
      code: 'plate-taken',
      fieldErrors: { plate: expect.any(String) },
    });
  },
);

test("refuses to change a plate to an archived truck's", async () => {
  const carrier = await createCarrier(server);
  const [truck, archivedTruck] = await Promise.all([addTruck(carrier), addTruck(carrier)]);
  await updateTruck(carrier, archivedTruck.id, { archived: true });

  await expect(updateTruck(carrier, truck.id, { plate: archivedTruck.plate })).rejects.toMatchObject({
    code: 'plate-taken',
  });
});

test('allows the same plate in another company', async () => {
  const { plate } = await addTruck(await createCarrier(server));

  await expect(addTruck(await createCarrier(server), { plate })).resolves.toMatchObject({ plate });
});

test.each([
  ['plate', ' - '],
  ['plate', 'X'.repeat(21)],
  ['type', 'bicycle'],
  ['payloadKg', 0],
  ['payloadKg', 200_001],
])('refuses %s %j', async (field, value) => {
  await expect(addTruck(await createCarrier(server), { [field]: value })).rejects.toMatchObject({
    status: 400,
    fieldErrors: { [field]: expect.any(String) },
  });
});

test('creates one truck from concurrent replays of a request', async () => {
  const carrier = await createCarrier(server);
  const input = { id: randomUUID(), plate: 'WX 1177C' };

  await Promise.all(Array.from({ length: 10 }, () => addTruck(carrier, input)));

  expect((await listTrucks(carrier)).items).toMatchObject([input]);
});

test("refuses a create with the id of another company's truck", async () => {
  const { id } = await addTruck(await createCarrier(server));

  await expect(addTruck(await createCarrier(server), { id })).rejects.toMatchObject({ code: 'not-found' });
});

test('pages trucks in plate order', async () => {
  const carrier = await createCarrier(server);
  await Promise.all(['C 1', 'A 1', 'B 1'].map((plate) => addTruck(carrier, { plate })));
  const firstPage = await listTrucks(carrier, { limit: 2 });

  const lastPage = await listTrucks(carrier, { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items].map(({ plate }) => plate)).toEqual(['A 1', 'B 1', 'C 1']);
  expect(lastPage.nextCursor).toBeNull();
});

test('lists archived trucks apart from the others', async () => {
  const carrier = await createCarrier(server);
  const [truck, archivedTruck] = await Promise.all([addTruck(carrier), addTruck(carrier)]);

  await updateTruck(carrier, archivedTruck.id, { archived: true });

  expect((await listTrucks(carrier, { archived: false })).items).toMatchObject([{ id: truck.id }]);
  expect((await listTrucks(carrier, { archived: true })).items).toMatchObject([{ id: archivedTruck.id }]);
});

test.each([{ archived: true }, { payloadKg: 7999 }, { type: 'van' }])(
  'refuses %j during an unfinished 8,000 kg job',
  async (update) => {
    const { carrier, truck, delivery } = await createAssignedJob(server);

    await expect(updateTruck(carrier, truck.id, update)).rejects.toMatchObject({
      code: 'has-unfinished-job',
      details: { reference: delivery.reference },
    });

    expect(await getTruck(carrier, truck.id)).toMatchObject(truck);
  },
);

test("allows a payload equal to an unfinished job's weight", async () => {
  const { carrier, truck } = await createAssignedJob(server);

  await expect(updateTruck(carrier, truck.id, { payloadKg: 8000 })).resolves.toMatchObject({
    payloadKg: 8000,
  });
});

test('archives a truck once its job is delivered', async () => {
  const { carrier, truck } = await createJobInStatus(server, 'delivered');

  await expect(updateTruck(carrier, truck.id, { archived: true })).resolves.toMatchObject({ archived: true });
});

test("archiving declines the truck's pending requests", async () => {
  const { shipper, carrier, truck, booking, delivery } = await createPendingBooking(server);

  await updateTruck(carrier, truck.id, { archived: true });

  expect((await getBooking(shipper, booking.id)).state).toBe('declined');
  expect((await getDelivery(shipper, delivery.id)).status).toBe('draft');
});

test("archiving unpublishes the truck's slots and no others", async () => {
  const carrier = await createCarrier(server);
  const slot = await addSlot(carrier, await addTruck(carrier));
  const otherSlot = await addSlot(carrier, await addTruck(carrier));

  await updateTruck(carrier, slot.truckId, { archived: true });

  expect((await getSlot(carrier, slot.id)).published).toBe(false);
  expect((await getSlot(carrier, otherSlot.id)).published).toBe(true);
});

test('restoring a truck leaves its slots unpublished', async () => {
  const carrier = await createCarrier(server);
  const { truckId } = await addSlot(carrier, await addTruck(carrier));
  await updateTruck(carrier, truckId, { archived: true });

  await updateTruck(carrier, truckId, { archived: false });

  expect(await getTruck(carrier, truckId)).toMatchObject({ archived: false, lastSlot: { published: false } });
});
