import { randomUUID } from 'node:crypto';

import { getBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { updateCompany } from '@fleetbook/mobile/src/features/companies/companies.api';
import { deleteSlot, getSlot, listSlots, updateSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { updateTruck } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import { expect, test } from 'vitest';

import { addSlot, addTruck, createCarrier, createPendingBooking } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function createFleet() {
  const carrier = await createCarrier(server);
  return { carrier, truck: await addTruck(carrier) };
}

test.each([
  ['to', { from: '2027-01-12', to: '2027-01-11' }],
  ['from', { from: '2027-02-30' }],
  ['ratePerKm', { ratePerKm: '0.00' }],
  ['ratePerKm', { ratePerKm: '-1.50' }],
  ['ratePerKm', { ratePerKm: 1.5 }],
  ['minCharge', { minCharge: '200.001' }],
  ['baseLat', { baseLat: 91 }],
  ['baseLat', { baseLat: 0, baseLng: 0 }],
])('names %s as invalid in %j', async (field, overrides) => {
  const { carrier, truck } = await createFleet();

  await expect(addSlot(carrier, truck, overrides)).rejects.toMatchObject({
    status: 400,
    fieldErrors: { [field]: expect.any(String) },
  });
});

test.each([
  ['ratePerKm', '', 'Enter the rate per km'],
  ['ratePerKm', '1000000', 'Enter a rate below 1,000,000'],
  ['ratePerKm', '1.23456', 'Use at most 4 decimals'],
  ['minCharge', '', 'Enter an amount, or 0'],
])('explains why %s %j is refused', async (field, value, expectedMessage) => {
  const { carrier, truck } = await createFleet();

  await expect(addSlot(carrier, truck, { [field]: value })).rejects.toMatchObject({
    fieldErrors: { [field]: expectedMessage },
  });
});

test('accepts one day with no minimum charge', async () => {
  const { carrier, truck } = await createFleet();
  const input = { from: '2027-01-12', to: '2027-01-12', minCharge: '0' };

  await expect(addSlot(carrier, truck, input)).resolves.toMatchObject(input);
});

test('leaves a slot unpublished by default', async () => {
  const { carrier, truck } = await createFleet();

  await expect(addSlot(carrier, truck, { published: undefined })).resolves.toMatchObject({
    published: false,
  });
});

test('names the base after the nearest town', async () => {
  const { carrier, truck } = await createFleet();

  await expect(addSlot(carrier, truck)).resolves.toMatchObject({ baseName: 'Warsaw' });
});

test('creates one slot from a replayed request', async () => {
  const { carrier, truck } = await createFleet();
  const slot = await addSlot(carrier, truck, { id: randomUUID() });

  await addSlot(carrier, truck, { id: slot.id });

  expect((await listSlots(carrier)).items).toEqual([slot]);
});

test('refuses an update that moves the first day past the stored last day', async () => {
  const { carrier, truck } = await createFleet();
  const slot = await addSlot(carrier, truck, { to: '2027-01-20' });

  await expect(updateSlot(carrier, slot.id, { from: '2027-01-21' })).rejects.toMatchObject({
    fieldErrors: { to: expect.any(String) },
  });
});

test("keeps a slot's currency after the company's has changed", async () => {
  const { carrier, truck } = await createFleet();
  const slot = await addSlot(carrier, truck);
  await updateCompany(carrier, carrier.company.id, { currency: 'PLN' });

  await updateSlot(carrier, slot.id, { ratePerKm: '1.40' });

  expect(await getSlot(carrier, slot.id)).toEqual({ ...slot, ratePerKm: '1.40', currency: 'EUR' });
});

test('refuses a new slot for an archived truck', async () => {
  const { carrier, truck } = await createFleet();
  await updateTruck(carrier, truck.id, { archived: true });

  await expect(addSlot(carrier, truck)).rejects.toMatchObject({ code: 'archived' });
});

test('refuses to publish the slot of an archived truck', async () => {
  const { carrier, truck } = await createFleet();
  const slot = await addSlot(carrier, truck);
  await updateTruck(carrier, truck.id, { archived: true });

  await expect(updateSlot(carrier, slot.id, { published: true })).rejects.toMatchObject({ code: 'archived' });
});

test('deleting a slot keeps its request and the price', async () => {
  const { carrier, slot, booking } = await createPendingBooking(server);

  await deleteSlot(carrier, slot.id);

  expect((await listSlots(carrier)).items).toEqual([]);
  expect(await getBooking(carrier, booking.id)).toMatchObject({ state: 'pending', price: booking.price });
});

test('pages slots by their last day', async () => {
  const { carrier, truck } = await createFleet();
  const dates = ['2027-01-12', '2027-01-13', '2027-01-14'];
  await Promise.all(dates.toReversed().map((to) => addSlot(carrier, truck, { to })));
  const firstPage = await listSlots(carrier, { limit: 2 });

  const lastPage = await listSlots(carrier, { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items].map(({ to }) => to)).toEqual(dates);
});

test('filters slots by truck, last day and publication', async () => {
  const { carrier, truck } = await createFleet();
  const expectedSlot = await addSlot(carrier, truck, { to: '2027-01-11' });
  await addSlot(carrier, truck, { to: '2027-01-10' });
  await addSlot(carrier, truck, { published: false });
  await addSlot(carrier, await addTruck(carrier));

  const { items } = await listSlots(carrier, {
    truckId: truck.id,
    endsOnOrAfter: '2027-01-11',
    published: true,
  });

  expect(items).toEqual([expectedSlot]);
});
