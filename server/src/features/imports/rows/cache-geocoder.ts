import type { Geocoder } from '../../../ports/geocoder';

/** A file names the same few towns in most of its rows. */
export function cacheGeocoder(geocoder: Geocoder): Geocoder {
  return {
    ...geocoder,
    findTowns: memoize(geocoder.findTowns, JSON.stringify),
    findNearestTown: memoize(geocoder.findNearestTown, ({ lat, lng }) => `${lat},${lng}`),
  };
}

function memoize<Input, Result>(
  compute: (input: Input) => Result,
  getKey: (input: Input) => string,
): (input: Input) => Result {
  const resultByKey = new Map<string, Result>();
  return (input) => {
    const result = resultByKey.get(getKey(input)) ?? compute(input);
    resultByKey.set(getKey(input), result);
    return result;
  };
}
