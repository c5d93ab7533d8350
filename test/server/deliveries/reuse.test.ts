import { listEarlierStops, repeatDelivery } from '@fleetbook/mobile/src/features/deliveries/reuse.api';
import { expect, test } from 'vitest';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { addDraft, createAssignedJob, createShipper } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

const searchAddresses = async (shipper, query) =>
  (await listEarlierStops(shipper, { query })).items.map(({ address }) => address);

test('repeats a delivery as a draft one week later, with its contacts and without its order number', async () => {
  const deliveryInput = { orderNumber: 'PO-1', pickup: { contactName: 'Darek Mróz' } };
  const { shipper, delivery } = await createAssignedJob(server, { deliveryInput });

  const repeat = await repeatDelivery(shipper, delivery.id);

  expect(repeat).toMatchObject({
    status: 'draft',
    reference: 'D-1002',
    orderNumber: null,
    cargo: delivery.cargo,
    pickup: { contactName: 'Darek Mróz', windowStart: '2027-01-18T10:00:00.000Z' },
  });
});

test('repeats an old delivery on its next weekday, at the same local time in summer', async () => {
  const shipper = await createShipper(server);
  const delivery = await addDraft(shipper);
  server.clock.setTime('2027-03-31T12:00:00Z');

  const repeat = await repeatDelivery(shipper, delivery.id);

  expect(repeat.pickup.windowStart).toBe('2027-04-05T09:00:00.000Z');
});

test('creates one draft when a repeat is sent twice', async () => {
  const shipper = await createShipper(server);
  const [delivery, id] = [await addDraft(shipper), crypto.randomUUID()];
  const first = await repeatDelivery(shipper, delivery.id, { id });

  expect(await repeatDelivery(shipper, delivery.id, { id })).toEqual(first);
});

test('offers an earlier stop once, with its latest contact and pin', async () => {
  const shipper = await createShipper(server);
  await addDraft(shipper, { pickup: { contactName: 'Darek Mróz' } });
  server.clock.advance({ minutes: 1 });
  await addDraft(shipper, { pickup: { contactName: 'Kinga Olek', lat: 52.3 } });

  const { items } = await listEarlierStops(shipper, { query: 'annopol' });

  expect(items).toMatchObject([{ contactName: 'Kinga Olek', lat: 52.3 }]);
});

test('matches the words of a query in any order, without accents', async () => {
  const shipper = await createShipper(server);
  await addDraft(shipper, {
    dropoff: { address: 'Jędrzejowska 45', lat: PLACES.lodz.lat, lng: PLACES.lodz.lng },
  });

  expect(await searchAddresses(shipper, 'lodz, jedrzej')).toEqual(['Jędrzejowska 45']);
});

test('lists the most used stop first for an empty query', async () => {
  const shipper = await createShipper(server);
  await addDraft(shipper, { pickup: { address: 'Annopol 1' } });
  await addDraft(shipper, { pickup: { address: 'Annopol 2' } });

  expect(await searchAddresses(shipper, '')).toEqual(['Westhafenstraße 1', 'Annopol 1', 'Annopol 2']);
});

test("does not offer another company's stops", async () => {
  await addDraft(await createShipper(server));

  expect(await searchAddresses(await createShipper(server), '')).toEqual([]);
});
