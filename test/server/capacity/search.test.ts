import { searchCapacity } from '@fleetbook/mobile/src/features/capacity/capacity.api';
import { cancelDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { updateTruck } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import { expect, test } from 'vitest';

import {
  addIsolatedDraft,
  addMatchingSlot,
  addOffer,
  buildWindows,
} from '../../support/server/capacity-factories';
import {
  addDraft,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  createPendingBooking,
  createShipper,
  listOffers,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

/** Without `draftInput`, the draft is where no other test has a slot. */
async function createSearch(draftInput?) {
  const [shipper, carrier] = await Promise.all([createShipper(server), createCarrier(server)]);
  const draft = await (draftInput ? addDraft(shipper, draftInput) : addIsolatedDraft(shipper));
  return { shipper, carrier, draft };
}

async function findOffer(shipper, draft, truck) {
  const offers = await listOffers(shipper, draft.id);
  return offers.find(({ truckId }) => truckId === truck.id);
}

test('describes the carrier, truck, rate and price of an offer', async () => {
  const { shipper, carrier, draft } = await createSearch();
  const { slot } = await addOffer(carrier, draft, { slot: { distanceKm: 12, ratePerKm: '1.35' } });

  expect(await listOffers(shipper, draft.id)).toMatchObject([
    {
      slotId: slot.id,
      carrierName: 'Nordtrans',
      truckType: 'rigid',
      payloadKg: 12_000,
      distanceToPickupKm: 12,
      ratePerKm: '1.35',
      price: '675.00',
      currency: 'EUR',
      isMinimumCharge: false,
      isAlreadyRequested: false,
    },
  ]);
});

test("prices 100.1 km at 155 JPY as 15,516 JPY, in the carrier's currency", async () => {
  const shipper = await createShipper(server);
  const draft = await addIsolatedDraft(shipper, { distanceKm: 100.1 });
  await addOffer(await createCarrier(server, { currency: 'JPY' }), draft, { slot: { ratePerKm: '155' } });

  expect(await listOffers(shipper, draft.id)).toMatchObject([{ price: '15516', currency: 'JPY' }]);
});

test.each([
  [1, 'a payload equal to the weight', { truck: { payloadKg: 8000 } }],
  [0, 'a payload 1 kg under the weight', { truck: { payloadKg: 7999 } }],
  [0, 'another truck type', { truck: { type: 'reefer' } }],
  [1, 'a base 149.9 km away', { slot: { distanceKm: 149.9 } }],
  [0, 'a base 150.1 km away', { slot: { distanceKm: 150.1 } }],
  [0, 'an unpublished slot', { slot: { published: false } }],
])('lists %i offers for %s', async (expectedCount, _description, overrides) => {
  const { shipper, carrier, draft } = await createSearch();
  await addOffer(carrier, draft, overrides);

  expect(await listOffers(shipper, draft.id)).toHaveLength(expectedCount);
});

test('lists a base across the antimeridian', async () => {
  const { shipper, carrier, draft } = await createSearch({ pickup: { lat: -16.8, lng: 179.9 } });
  const { truck } = await addOffer(carrier, draft, { slot: { baseLng: -179.9 } });

  expect(await findOffer(shipper, draft, truck)).toMatchObject({ distanceToPickupKm: 21 });
});

test.each([
  ['2027-01-12', '2027-01-12', false],
  ['2027-01-12', '2027-01-13', true],
  ['2027-01-13', '2027-01-14', true],
  ['2027-01-14', '2027-01-15', false],
])(
  'matches a slot from %s to %s with a pickup at 00:30 on 13 January in Warsaw: %s',
  async (from, to, expected) => {
    const { shipper, carrier, draft } = await createSearch({
      pickup: { windowStart: '2027-01-12T23:30:00Z', windowEnd: '2027-01-13T04:00:00Z' },
      dropoff: buildWindows(server, 2).dropoff,
    });
    const { truck } = await addOffer(carrier, draft, { slot: { from, to } });

    expect((await findOffer(shipper, draft, truck)) !== undefined).toBe(expected);
  },
);

test('leaves out an archived truck', async () => {
  const { shipper, carrier, draft } = await createSearch();
  const { truck } = await addOffer(carrier, draft);
  await updateTruck(carrier, truck.id, { archived: true });

  expect(await listOffers(shipper, draft.id)).toEqual([]);
});

test('lists a truck once, at its lowest price', async () => {
  const { shipper, carrier, draft } = await createSearch();
  const { truck } = await addOffer(carrier, draft, { slot: { ratePerKm: '1.50' } });
  await addMatchingSlot(carrier, truck, draft, { ratePerKm: '1.20', distanceKm: 80 });

  expect(await listOffers(shipper, draft.id)).toMatchObject([{ price: '600.00' }]);
});

test('leaves out a truck that holds an overlapping job', async () => {
  const { shipper, truck } = await createAssignedJob(server);

  expect(await findOffer(shipper, await addDraft(shipper), truck)).toBeUndefined();
});

test('lists a truck from the moment its hold ends', async () => {
  const { shipper, truck, delivery } = await createAssignedJob(server);
  const { pickup, dropoff } = buildWindows(server, 1);
  const draft = await addDraft(shipper, {
    pickup: { ...pickup, windowStart: delivery.dropoff.windowEnd },
    dropoff,
  });

  expect(await findOffer(shipper, draft, truck)).toBeDefined();
});

test('lists a truck whose overlapping job is delivered', async () => {
  const { shipper, truck } = await createJobInStatus(server, 'delivered');

  expect(await findOffer(shipper, await addDraft(shipper), truck)).toBeDefined();
});

test('lists a truck whose overlapping job is cancelled', async () => {
  const { shipper, truck, delivery } = await createAssignedJob(server);
  await cancelDelivery(shipper, delivery.id);

  expect(await findOffer(shipper, await addDraft(shipper), truck)).toBeDefined();
});

test('marks a truck that the shipper has requested for the same time', async () => {
  const { shipper, truck } = await createPendingBooking(server);

  expect(await findOffer(shipper, await addDraft(shipper), truck)).toMatchObject({
    isAlreadyRequested: true,
  });
});

test('does not mark a truck that the shipper has requested for another day', async () => {
  const { shipper, truck } = await createPendingBooking(server);
  const draft = await addDraft(shipper, buildWindows(server, 3));

  expect(await findOffer(shipper, draft, truck)).toMatchObject({ isAlreadyRequested: false });
});

test("does not reveal another shipper's request", async () => {
  const { truck } = await createPendingBooking(server);
  const { shipper, draft } = await createSearch({});

  expect(await findOffer(shipper, draft, truck)).toMatchObject({ isAlreadyRequested: false });
});

test("lists the shipper's currency before a lower amount in another", async () => {
  const { shipper, carrier, draft } = await createSearch();
  await addOffer(await createCarrier(server, { currency: 'CHF' }), draft, { slot: { ratePerKm: '1' } });
  await addOffer(carrier, draft, { slot: { ratePerKm: '2' } });

  expect(await listOffers(shipper, draft.id)).toMatchObject([{ currency: 'EUR' }, { currency: 'CHF' }]);
});

test('sorts by distance on request', async () => {
  const { shipper, carrier, draft } = await createSearch();
  await addOffer(carrier, draft, { slot: { ratePerKm: '1', distanceKm: 90 } });
  await addOffer(carrier, draft, { slot: { ratePerKm: '2', distanceKm: 5 } });

  const { items } = await searchCapacity(shipper, draft.id, { sort: 'distance' });

  expect(items).toMatchObject([{ distanceToPickupKm: 5 }, { distanceToPickupKm: 90 }]);
});

test('continues the ranking on the next page', async () => {
  const { shipper, carrier, draft } = await createSearch();
  await Promise.all(['3', '1', '2'].map((ratePerKm) => addOffer(carrier, draft, { slot: { ratePerKm } })));
  const { nextCursor } = await searchCapacity(shipper, draft.id, { limit: 2 });

  const page = await searchCapacity(shipper, draft.id, { limit: 2, cursor: nextCursor });

  expect(page).toMatchObject({ items: [{ price: '1500.00' }], nextCursor: null });
});

test('lists a fitting truck that ranks after many cheaper trucks that are too small', async () => {
  const { shipper, carrier, draft } = await createSearch();
  const smallOffer = { truck: { payloadKg: 1000 }, slot: { ratePerKm: '1' } };
  await Promise.all(Array.from({ length: 5 }, () => addOffer(carrier, draft, smallOffer)));
  const { truck } = await addOffer(carrier, draft, { slot: { ratePerKm: '2' } });

  const page = await searchCapacity(shipper, draft.id, { limit: 1 });

  expect(page).toMatchObject({ items: [{ truckId: truck.id }], nextCursor: null });
});

test('refuses once the pickup window has ended', async () => {
  const { shipper, draft } = await createSearch({});
  server.clock.setTime(draft.pickup.windowEnd);

  await expect(searchCapacity(shipper, draft.id)).rejects.toMatchObject({ code: 'pickup-window-ended' });
});

test("refuses another shipper's delivery", async () => {
  const { draft } = await createSearch();

  await expect(searchCapacity(await createShipper(server), draft.id)).rejects.toMatchObject({
    code: 'not-found',
  });
});

test("does not show a carrier its competitors' offers", async () => {
  const { carrier, delivery } = await createPendingBooking(server);

  await expect(searchCapacity(carrier, delivery.id)).rejects.toMatchObject({ code: 'forbidden' });
});
