import { createPhotonGeocoder } from '@fleetbook/server/adapters/places/photon-geocoder';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { fixedPlacesGeocoder, PLACES } from '../../../dev/fakes/server/fixed-places';
import { startHttpServer } from '../../support/server/loopback-servers';

async function startGeocoder(answer, timeoutMs?) {
  const server = await startHttpServer(() => answer);
  onTestFinished(server.close);
  const geocoder = createPhotonGeocoder({
    url: server.url,
    dataset: fixedPlacesGeocoder,
    logger: pino({ level: 'silent' }),
    timeoutMs,
  });
  return { ...server, geocoder };
}

function buildAnswer(properties) {
  return {
    json: {
      features: [{ type: 'Feature', geometry: { type: 'Point', coordinates: [21.02, 52.3] }, properties }],
    },
  };
}

test('returns a house with its street line, coordinates and time zone', async () => {
  const properties = {
    type: 'house',
    street: 'Annopol',
    housenumber: '17',
    postcode: '03-236',
    city: 'Warszawa',
    countrycode: 'PL',
  };
  const { geocoder } = await startGeocoder(buildAnswer(properties));

  expect(await geocoder.searchPlaces('Annopol 17')).toMatchObject([
    { name: 'Warszawa', street: 'Annopol 17, 03-236', lat: 52.3, lng: 21.02, timeZone: 'Europe/Warsaw' },
  ]);
});

test('completes a feature without properties from the nearest town', async () => {
  const { geocoder } = await startGeocoder(buildAnswer({}));

  expect(await geocoder.searchPlaces('Annopol')).toMatchObject([
    { name: 'Warsaw', country: 'PL', street: null },
  ]);
});

test('sends the query as one parameter', async () => {
  const { geocoder, requests } = await startGeocoder(buildAnswer({}));

  await geocoder.searchPlaces('A&limit=999 #1');

  expect(requests[0].url.searchParams.get('q')).toBe('A&limit=999 #1');
});

test.each([
  ['answers with an error', { status: 500, json: { message: 'Index missing' } }],
  ['finds nothing', { json: { features: [] } }],
  ['never answers', undefined],
])('uses the bundled dataset when Photon %s', async (_description, answer) => {
  const { geocoder } = await startGeocoder(answer, 100);

  expect(await geocoder.searchPlaces('Berlin')).toEqual([PLACES.berlin]);
});
