import { randomInt } from 'node:crypto';

import { getLocalDate } from '@fleetbook/domain/common/time-zones';

import { addDraft, addSlot, addTruck, getTimeAfter } from './factories';

const KM_PER_DEGREE = 111.195;
const ROAD_DETOUR_FACTOR = 1.2;

/** Returns the point `distanceKm` north of `point`, along the great circle. */
export function moveNorth({ lat, lng }, distanceKm) {
  return { lat: lat + distanceKm / KM_PER_DEGREE, lng };
}

/** Overrides for `addDraft`, with the pickup `dayCount` days from now. */
export function buildWindows(server, dayCount) {
  const getTime = (hours) => getTimeAfter(server, dayCount * 24 + hours);
  return {
    pickup: { windowStart: getTime(0), windowEnd: getTime(4) },
    dropoff: { windowStart: getTime(12), windowEnd: getTime(18) },
  };
}

/** A draft at a random place and date, where the slots of other tests on the shared server never match. */
export function addIsolatedDraft(shipper, { distanceKm = 500, ...overrides } = {}) {
  const origin = { lat: randomInt(-60, 30), lng: randomInt(1, 180) };
  const { pickup, dropoff } = buildWindows(shipper.server, randomInt(30, 3000));
  return addDraft(shipper, {
    pickup: { ...pickup, ...origin },
    dropoff: { ...dropoff, ...moveNorth(origin, distanceKm / ROAD_DETOUR_FACTOR) },
    ...overrides,
  });
}

/** Publishes a slot for the pickup date of `delivery` only, `distanceKm` from its pickup. */
export function addMatchingSlot(carrier, truck, { pickup }, { distanceKm = 0, ...overrides } = {}) {
  const date = getLocalDate(pickup.windowStart, pickup.timeZone);
  const base = moveNorth(pickup, distanceKm);
  return addSlot(carrier, truck, {
    from: date,
    to: date,
    baseLat: base.lat,
    baseLng: base.lng,
    ...overrides,
  });
}

/** A new truck with a matching slot. `truck` and `slot` override their fields. */
export async function addOffer(carrier, delivery, overrides = {}) {
  const truck = await addTruck(carrier, overrides.truck);
  return { truck, slot: await addMatchingSlot(carrier, truck, delivery, overrides.slot) };
}
