import { cancelBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { DRIVER_STATUSES } from '@fleetbook/domain/deliveries/delivery-status';
import { expect, test } from 'vitest';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { moveNorth } from '../../support/server/capacity-factories';
import {
  addDraft,
  createAssignedJob,
  listOffers,
  recordStatus,
  requestBooking,
} from '../../support/server/factories';
import { buildLane, createReturnLoad } from '../../support/server/matching-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function findOffer({ shipper, draft, truck }) {
  return (await listOffers(shipper, draft.id)).find(({ truckId }) => truckId === truck.id);
}

test('offers a truck near the end of its job as a return load', async () => {
  const search = await createReturnLoad(server, { distanceKm: 149 });

  expect(await findOffer(search)).toMatchObject({ isReturnLoad: true, distanceToPickupKm: 149 });
});

test.each([
  ['the slot does not accept return loads', { slot: { acceptsReturnLoads: false } }],
  ['the pickup is over 150 km from the end of the job', { distanceKm: 151 }],
  ['the pickup starts before the job ends', { startHours: 17 }],
  ['the pickup is over 7 days after the job', { startHours: 18 + 7 * 24 + 1 }],
  ["the pickup is after the slot's last day", { startHours: 48, slot: { to: '2027-01-12' } }],
])('offers no return load when %s', async (_condition, options) => {
  const search = await createReturnLoad(server, options);

  expect(await findOffer(search)).toBeUndefined();
});

test("measures from the town's centre and not from the other customer's site", async () => {
  const search = await createReturnLoad(server, {
    distanceKm: 8,
    jobInput: { dropoff: moveNorth(PLACES.berlin, 5) },
  });

  expect((await findOffer(search)).distanceToPickupKm).toBe(8);
});

test('sends the shipper nothing else about the other job', async () => {
  const { shipper, draft } = await createReturnLoad(server);

  const response = await fetch(`${server.url}/v1/deliveries/${draft.id}/capacity`, {
    headers: { authorization: `Bearer ${await shipper.getToken()}` },
  });

  const text = await response.text();
  expect(text).toContain('"isReturnLoad":true');
  expect(text).not.toMatch(/Berlin|Mazovia|"lat"|"lng"|emptyKm|endsAt/);
});

test('offers no return load from a cancelled job', async () => {
  const search = await createReturnLoad(server);

  await cancelBooking(search.job.shipper, search.job.booking.id);

  expect(await findOffer(search)).toBeUndefined();
});

test('offers a return load as soon as the job is delivered early', async () => {
  const search = await createReturnLoad(server, { startHours: 3 });

  for (const status of DRIVER_STATUSES) await recordStatus(search.job.driver, search.job.delivery.id, status);

  expect(await findOffer(search)).toMatchObject({ isReturnLoad: true });
});

test('offers no return load when a later job takes the truck elsewhere first', async () => {
  const search = await createReturnLoad(server, { startHours: 48 });
  const { carrier, truck, slot } = search;

  await createAssignedJob(server, {
    carrier,
    truck,
    slot,
    deliveryInput: buildLane(server, PLACES.berlin, PLACES.vienna, 20),
  });

  expect(await findOffer(search)).toBeUndefined();
});

test('lists a truck from its base when that is nearer than the end of its job', async () => {
  const { lat, lng } = PLACES.lodz;
  const { shipper, truck } = await createReturnLoad(server, { jobInput: { dropoff: { lat, lng } } });
  const draft = await addDraft(shipper, buildLane(server, PLACES.warsaw, PLACES.berlin, 20));

  expect(await findOffer({ shipper, draft, truck })).toMatchObject({
    isReturnLoad: false,
    distanceToPickupKm: 0,
  });
});

test('shows the carrier the empty kilometres that a return load saves', async () => {
  const { shipper, carrier, draft, slot } = await createReturnLoad(server, { distanceKm: 10 });

  await requestBooking(shipper, draft, slot);

  // Berlin to Warsaw is 620.1 km by road, less 12 km to the pickup.
  expect((await getDelivery(carrier, draft.id)).requestInsights.emptyKmSaved).toBe(608);
});

test("hides the carrier's insights from the shipper", async () => {
  const { shipper, draft, slot } = await createReturnLoad(server);

  await requestBooking(shipper, draft, slot);

  expect((await getDelivery(shipper, draft.id)).requestInsights).toBeNull();
});
