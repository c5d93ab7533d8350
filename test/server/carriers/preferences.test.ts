import {
  getCarrier,
  listMarkedCarriers,
  setCarrierPreference,
} from '@fleetbook/mobile/src/features/carriers/carriers.api';
import { expect, test } from 'vitest';

import { addOffer } from '../../support/server/capacity-factories';
import { createCarrier, createShipper, listOffers, requestBooking } from '../../support/server/factories';
import { createIsolatedSearch } from '../../support/server/matching-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function createBlockedOffer() {
  const search = await createIsolatedSearch(server);
  const { slot } = await addOffer(search.carrier, search.draft);
  await setCarrierPreference(search.shipper, search.carrier.company.id, 'blocked');
  return { ...search, slot };
}

test("shows a shipper the carrier's tax ID and town", async () => {
  const [shipper, carrier] = await Promise.all([createShipper(server), createCarrier(server)]);

  expect(await getCarrier(shipper, carrier.company.id)).toMatchObject({
    name: 'Nordtrans',
    taxId: 'PL7740001454',
    city: 'Warsaw',
    country: 'PL',
    preference: 'standard',
  });
});

test('does not show another shipper as a carrier', async () => {
  const [shipper, otherShipper] = await Promise.all([createShipper(server), createShipper(server)]);

  await expect(getCarrier(shipper, otherShipper.company.id)).rejects.toMatchObject({ code: 'not-found' });
});

test('lists a preferred carrier before a cheaper one', async () => {
  const { shipper, carrier, draft } = await createIsolatedSearch(server);
  await addOffer(await createCarrier(server), draft, { slot: { ratePerKm: '1.00' } });
  await addOffer(carrier, draft, { slot: { ratePerKm: '2.00' } });

  await setCarrierPreference(shipper, carrier.company.id, 'preferred');

  expect(await listOffers(shipper, draft.id)).toMatchObject([
    { ratePerKm: '2.00', isPreferred: true },
    { ratePerKm: '1.00', isPreferred: false },
  ]);
});

test('never lists a blocked carrier', async () => {
  const { shipper, draft } = await createBlockedOffer();

  expect(await listOffers(shipper, draft.id)).toEqual([]);
});

test("refuses a request for a blocked carrier's slot", async () => {
  const { shipper, draft, slot } = await createBlockedOffer();

  await expect(requestBooking(shipper, draft, slot)).rejects.toMatchObject({ code: 'slot-unavailable' });
});

test('lists a carrier again once it is unblocked', async () => {
  const { shipper, carrier, draft } = await createBlockedOffer();

  await setCarrierPreference(shipper, carrier.company.id, 'standard');

  expect(await listOffers(shipper, draft.id)).toHaveLength(1);
});

test("ignores another shipper's block", async () => {
  const { shipper, carrier, draft } = await createIsolatedSearch(server);
  await addOffer(carrier, draft);

  await setCarrierPreference(await createShipper(server), carrier.company.id, 'blocked');

  expect(await listOffers(shipper, draft.id)).toHaveLength(1);
});

test('lists only the carriers that the shipper has marked', async () => {
  const { shipper, carrier } = await createBlockedOffer();
  const otherCarrier = await createCarrier(server);
  await setCarrierPreference(await createShipper(server), otherCarrier.company.id, 'preferred');

  expect((await listMarkedCarriers(shipper)).items).toMatchObject([
    { id: carrier.company.id, preference: 'blocked' },
  ]);
});
