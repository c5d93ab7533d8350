import {
  suggestDropoffStart,
  suggestPickupStart,
} from '@fleetbook/mobile/src/features/deliveries/form/suggested-windows';

import { PLACES } from '../../dev/fakes/server/fixed-places';

test.each([
  ['Monday', '2027-01-11', '2027-01-12T08:00'],
  ['Friday', '2027-01-15', '2027-01-18T08:00'],
])('suggests the next working morning for a pickup that is entered on %s', (_weekday, today, expected) => {
  expect(suggestPickupStart(today)).toBe(expected);
});

test.each([
  ['the same day for a short haul', PLACES.lodz, '2027-01-12T13:00'],
  ['the next morning for an arrival after working hours', PLACES.berlin, '2027-01-13T08:00'],
])('suggests a drop-off on %s', (_description, dropoff, expected) => {
  const haul = { pickup: PLACES.warsaw, dropoff, truckType: 'rigid' };

  expect(suggestDropoffStart('2027-01-12T08:00', haul)).toBe(expected);
});
