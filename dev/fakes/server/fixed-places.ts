import { calculateGreatCircleKm } from '@fleetbook/domain/places/distance';
import type { Place } from '@fleetbook/domain/places/places.schemas';
import type { Geocoder } from '@fleetbook/server/ports/geocoder';

function createPlace(
  name: string,
  region: string,
  country: string,
  lat: number,
  lng: number,
  timeZone: string,
): Place {
  return { name, region, country, lat, lng, timeZone, street: null };
}

/** Town centres from GeoNames (CC BY 4.0). */
export const PLACES = {
  warsaw: createPlace('Warsaw', 'Mazovia', 'PL', 52.22977, 21.01178, 'Europe/Warsaw'),
  lodz: createPlace('Łódź', 'Łódź Voivodeship', 'PL', 51.77058, 19.47395, 'Europe/Warsaw'),
  plock: createPlace('Płock', 'Mazovia', 'PL', 52.54682, 19.70638, 'Europe/Warsaw'),
  poznan: createPlace('Poznań', 'Greater Poland', 'PL', 52.40692, 16.92993, 'Europe/Warsaw'),
  gdansk: createPlace('Gdańsk', 'Pomerania', 'PL', 54.35227, 18.64912, 'Europe/Warsaw'),
  krakow: createPlace('Kraków', 'Lesser Poland', 'PL', 50.06143, 19.93658, 'Europe/Warsaw'),
  wroclaw: createPlace('Wrocław', 'Lower Silesia', 'PL', 51.1, 17.03333, 'Europe/Warsaw'),
  berlin: createPlace('Berlin', 'Berlin', 'DE', 52.52437, 13.41053, 'Europe/Berlin'),
  dresden: createPlace('Dresden', 'Saxony', 'DE', 51.05089, 13.73832, 'Europe/Berlin'),
  munich: createPlace('Munich', 'Bavaria', 'DE', 48.13743, 11.57549, 'Europe/Berlin'),
  prague: createPlace('Prague', 'Prague', 'CZ', 50.08804, 14.42076, 'Europe/Prague'),
  brno: createPlace('Brno', 'South Moravian', 'CZ', 49.19522, 16.60796, 'Europe/Prague'),
  vienna: createPlace('Vienna', 'Vienna', 'AT', 48.20849, 16.37208, 'Europe/Vienna'),
  lisbon: createPlace('Lisbon', 'Lisbon', 'PT', 38.71667, -9.13333, 'Europe/Lisbon'),
  brestBelarus: createPlace('Brest', 'Brest', 'BY', 52.10894, 23.71749, 'Europe/Minsk'),
  brestFrance: createPlace('Brest', 'Brittany', 'FR', 48.39029, -4.48628, 'Europe/Paris'),
};

function isSameName(left: string, right: string): boolean {
  return left.localeCompare(right, 'en', { sensitivity: 'base' }) === 0;
}

export const fixedPlacesGeocoder: Geocoder = {
  searchPlaces: async (query) => {
    const prefix = query.toLowerCase();
    return Object.entries(PLACES)
      .filter(
        ([asciiName, place]) => asciiName.startsWith(prefix) || place.name.toLowerCase().startsWith(prefix),
      )
      .map(([, place]) => place);
  },
  findTowns: async ({ name, areas, country }) =>
    Object.values(PLACES).filter(
      (place) =>
        isSameName(place.name, name) &&
        (country === undefined ? areas : [...areas, country]).every((area) =>
          isSameName(place.country, area),
        ),
    ),
  findNearestTown: async (coordinates) =>
    Object.values(PLACES).reduce((nearest, place) =>
      calculateGreatCircleKm(place, coordinates) < calculateGreatCircleKm(nearest, coordinates)
        ? place
        : nearest,
    ),
};
