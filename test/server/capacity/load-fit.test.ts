import { acceptBooking, getAssignmentOptions } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery, updateDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { updateTruck } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import { expect, test } from 'vitest';

import { addOffer } from '../../support/server/capacity-factories';
import {
  addDraft,
  addDriverRecord,
  addTruck,
  createAssignedJob,
  createCarrier,
  createPendingBooking,
  createShipper,
  listOffers,
} from '../../support/server/factories';
import { createIsolatedSearch } from '../../support/server/matching-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

const CHILLED = { truckType: 'reefer', minTemperatureC: 0, maxTemperatureC: 4 };

async function createChilledJob() {
  const carrier = await createCarrier(server);
  const truck = await addTruck(carrier, { type: 'reefer' });
  return createAssignedJob(server, { carrier, truck, deliveryInput: CHILLED });
}

test.each([
  [17, 0],
  [18, 1],
  [null, 1],
])('for 18 pallets, a pallet capacity of %s gives %i offers', async (palletCapacity, expectedCount) => {
  const { shipper, carrier, draft } = await createIsolatedSearch(server, { pallets: 18 });
  await addOffer(carrier, draft, { truck: { palletCapacity } });

  expect(await listOffers(shipper, draft.id)).toHaveLength(expectedCount);
});

test('refuses a substitute truck with too few pallet spaces', async () => {
  const { carrier, booking } = await createPendingBooking(server);
  const [truck, driver] = [await addTruck(carrier, { palletCapacity: 17 }), await addDriverRecord(carrier)];

  const acceptance = acceptBooking(carrier, booking.id, { driverId: driver.id, truckId: truck.id });

  await expect(acceptance).rejects.toMatchObject({ code: 'truck-unsuitable' });
});

test('leaves a truck with too few pallet spaces out of the substitutes', async () => {
  const { carrier, booking, truck } = await createPendingBooking(server);
  await addTruck(carrier, { palletCapacity: 17 });

  expect((await getAssignmentOptions(carrier, booking.id)).trucks).toMatchObject([{ id: truck.id }]);
});

test("refuses a pallet capacity below that of the truck's unfinished job", async () => {
  const { carrier, truck } = await createAssignedJob(server);

  await expect(updateTruck(carrier, truck.id, { palletCapacity: 17 })).rejects.toMatchObject({
    code: 'has-unfinished-job',
  });
});

test.each(['carrier', 'driver'])('shows the temperature range to the %s', async (role) => {
  const job = await createChilledJob();

  expect(await getDelivery(job[role], job.delivery.id)).toMatchObject(CHILLED);
});

test('refuses to change the temperature range of a booked delivery', async () => {
  const { shipper, delivery } = await createChilledJob();

  await expect(updateDelivery(shipper, delivery.id, { maxTemperatureC: 8 })).rejects.toMatchObject({
    code: 'delivery-not-editable',
  });
});

test('drops the temperature range when the draft no longer needs a reefer', async () => {
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper, CHILLED);

  const updated = await updateDelivery(shipper, draft.id, { truckType: 'rigid' });

  expect(updated).toMatchObject({ minTemperatureC: null, maxTemperatureC: null });
});

test.each([
  [{ minTemperatureC: 5 }, { maxTemperatureC: 'Choose 5 °C or higher' }],
  [{ minTemperatureC: null }, { minTemperatureC: 'Choose the lowest temperature' }],
  [{ minTemperatureC: -31 }, { minTemperatureC: 'Choose a whole number from -30 to 30 °C' }],
])('refuses a range of 0 to 4 °C changed by %j', async (overrides, fieldErrors) => {
  const shipper = await createShipper(server);

  await expect(addDraft(shipper, { ...CHILLED, ...overrides })).rejects.toMatchObject({ fieldErrors });
});
