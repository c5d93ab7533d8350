import { getCapacityHints } from '@fleetbook/mobile/src/features/capacity/capacity.api';
import { setCarrierPreference } from '@fleetbook/mobile/src/features/carriers/carriers.api';
import { updateDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from 'vitest';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { addOffer } from '../../support/server/capacity-factories';
import { addDraft, createCarrier, createShipper, listOffers } from '../../support/server/factories';
import { buildLane, createIsolatedSearch } from '../../support/server/matching-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function readHints(shipper, draft) {
  return (await getCapacityHints(shipper, draft.id)).hints;
}

/** A draft with `input`, and a truck at its pickup that is free on `date` only. */
async function createSearchWithSlotOn(date, input) {
  const [shipper, carrier] = await Promise.all([createShipper(server), createCarrier(server)]);
  const draft = await addDraft(shipper, input);
  await addOffer(carrier, draft, { slot: { from: date, to: date } });
  return { shipper, carrier, draft };
}

test('has no hint when no truck is near', async () => {
  const { shipper, draft } = await createIsolatedSearch(server);

  expect(await readHints(shipper, draft)).toEqual([]);
});

test('counts the trucks that are free a day later', async () => {
  const lane = buildLane(server, PLACES.lisbon, PLACES.berlin, 48);
  const { shipper, carrier, draft } = await createSearchWithSlotOn('2027-01-14', lane);
  await addOffer(carrier, draft, { slot: { from: '2027-01-14', to: '2027-01-20' } });

  expect(await readHints(shipper, draft)).toMatchObject([{ type: 'otherDay', dayOffset: 1, truckCount: 2 }]);
});

test('finds the truck once the windows of the hint are applied', async () => {
  const lane = buildLane(server, PLACES.vienna, PLACES.berlin, 48);
  const { shipper, draft } = await createSearchWithSlotOn('2027-01-12', lane);
  const [{ pickup, dropoff }] = await readHints(shipper, draft);

  await updateDelivery(shipper, draft.id, { pickup, dropoff });

  expect(await listOffers(shipper, draft.id)).toHaveLength(1);
});

test('does not suggest a day in the past', async () => {
  const lane = buildLane(server, PLACES.gdansk, PLACES.berlin, 2);
  const { shipper, draft } = await createSearchWithSlotOn('2027-01-10', lane);

  expect(await readHints(shipper, draft)).toEqual([]);
});

test('keeps the local time of a window that moves across a change of the clocks', async () => {
  const { shipper, draft } = await createSearchWithSlotOn('2027-03-28', {
    pickup: { windowStart: '2027-03-27T08:00:00+01:00', windowEnd: '2027-03-27T10:00:00+01:00' },
    dropoff: { windowStart: '2027-03-27T18:00:00+01:00', windowEnd: '2027-03-27T20:00:00+01:00' },
  });

  expect(await readHints(shipper, draft)).toMatchObject([
    { pickup: { windowStart: '2027-03-28T06:00:00.000Z' } },
  ]);
});

test('names the highest payload of the trucks that are too light', async () => {
  const { shipper, carrier, draft } = await createIsolatedSearch(server, { weightKg: 8000 });
  for (const payloadKg of [5000, 7500]) await addOffer(carrier, draft, { truck: { payloadKg } });

  expect(await readHints(shipper, draft)).toEqual([
    { type: 'lowerWeight', truckCount: 2, maxPayloadKg: 7500 },
  ]);
});

test('names the pallet capacity of a truck that is too small', async () => {
  const { shipper, carrier, draft } = await createIsolatedSearch(server, { pallets: 18 });
  await addOffer(carrier, draft, { truck: { palletCapacity: 15 } });

  expect(await readHints(shipper, draft)).toEqual([
    { type: 'fewerPallets', truckCount: 1, maxPalletCapacity: 15 },
  ]);
});

test('suggests a tractor in place of a rigid truck', async () => {
  const { shipper, carrier, draft } = await createIsolatedSearch(server);
  await addOffer(carrier, draft, { truck: { type: 'tractor' } });

  expect(await readHints(shipper, draft)).toEqual([
    { type: 'otherTruckType', truckCount: 1, truckType: 'tractor' },
  ]);
});

test('suggests no other type in place of a reefer', async () => {
  const { shipper, carrier, draft } = await createIsolatedSearch(server, { truckType: 'reefer' });
  await addOffer(carrier, draft);

  expect(await readHints(shipper, draft)).toEqual([]);
});

test('counts the trucks of blocked carriers', async () => {
  const { shipper, carrier, draft } = await createIsolatedSearch(server);
  await addOffer(carrier, draft);
  await setCarrierPreference(shipper, carrier.company.id, 'blocked');

  expect(await readHints(shipper, draft)).toEqual([{ type: 'blockedCarriers', truckCount: 1 }]);
});
