import { createDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { searchPlaces } from '@fleetbook/mobile/src/features/places/places.api';
import { createDatasetGeocoder } from '@fleetbook/server/adapters/places/dataset-geocoder';
import { importPlaces } from '@fleetbook/server/adapters/places/import-places';
import { expect, test, vi } from 'vitest';

import { buildDeliveryInput, createShipper } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer(async (context) => {
  await importPlaces(context.pool, vi.fn());
  context.geocoder = createDatasetGeocoder(context.database);
});
const shipper = await createShipper(server);

test.each([
  ['lodz', { name: 'Łódź', country: 'PL', timeZone: 'Europe/Warsaw', lat: 51.77058, lng: 19.47395 }],
  ['Łódź', { name: 'Łódź' }],
  ['Warszawa', { name: 'Warsaw' }],
  ['wars', { name: 'Warsaw' }],
  ['Cologne', { name: 'Köln', country: 'DE' }],
  ['Muenchen', { name: 'Munich' }],
  ['Springfield IL', { name: 'Springfield', region: 'Illinois', street: null }],
  ['Paris, Texas', { country: 'US', street: null }],
  ['Annopol 17, 03-236 Warszawa', { name: 'Warsaw', street: 'Annopol 17, 03-236' }],
  ['Warszawa, Annopol 17', { name: 'Warsaw', street: 'Annopol 17' }],
  ['ul. Lipowa 3 Łódź, Polska', { name: 'Łódź', street: 'ul. Lipowa 3' }],
  [
    'Hauptstraße 5\n60311 Frankfurt am Main\nGermany',
    { name: 'Frankfurt am Main', street: 'Hauptstraße 5, 60311' },
  ],
])('lists the expected town first for %j', async (query, expected) => {
  const { items } = await searchPlaces(shipper, { query });

  expect(items[0]).toMatchObject(expected);
});

test.each(['', '%', '__', '60311'])('finds nothing for %j', async (query) => {
  expect((await searchPlaces(shipper, { query })).items).toEqual([]);
});

test("gives a pin that is across a border from its nearest town the pin's own time zone", async () => {
  const delivery = await createDelivery(
    shipper,
    buildDeliveryInput(server, { dropoff: { lat: 38.885, lng: -7.05 } }),
  );

  expect(delivery.dropoff).toMatchObject({ timeZone: 'Europe/Lisbon', isTownCentre: false });
});

test("recognises a stop at a town's centre", async () => {
  const delivery = await createDelivery(shipper, buildDeliveryInput(server));

  expect(delivery.pickup).toMatchObject({ city: 'Warsaw', country: 'PL', isTownCentre: true });
});

test('imports the dataset only once', async () => {
  const reportProgress = vi.fn();

  await importPlaces(server.context.pool, reportProgress);

  expect(reportProgress).not.toHaveBeenCalled();
});

test.each([
  [{ name: 'LODZ', areas: [], country: 'pl' }, ['Łódź, PL']],
  [{ name: 'Warszawa', areas: [], country: 'Polska' }, ['Warsaw, PL']],
  [{ name: 'Berlin', areas: [], country: 'DE' }, ['Berlin, DE']],
  [{ name: 'Leeds', areas: [], country: 'UK' }, ['Leeds, GB']],
  [{ name: 'Springfield', areas: ['IL'], country: 'US' }, ['Springfield, US']],
  [{ name: 'Frankfurt', areas: [], country: 'DE' }, ['Frankfurt am Main, DE', 'Frankfurt (Oder), DE']],
  [{ name: 'Brest', areas: [] }, expect.arrayContaining(['Brest, BY', 'Brest, FR'])],
  [{ name: 'Wilmington', areas: [], country: 'DE' }, []],
  [{ name: 'Warsa', areas: [], country: 'PL' }, []],
])('finds the towns named exactly as in %j', async (query, expected) => {
  const towns = await server.context.geocoder.findTowns(query);

  expect(towns.map(({ name, country }) => `${name}, ${country}`)).toEqual(expected);
});
