import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyDeliveryUpdate } from './delivery-editing';
import { STATUSES_BY_GROUP } from './delivery-status';

function buildDelivery(status) {
  const stop = {
    address: 'Annopol 17',
    city: 'Warsaw',
    country: 'PL',
    lat: 52.2,
    lng: 21,
    windowStart: '2027-01-12T07:00:00.000Z',
    windowEnd: '2027-01-12T11:00:00.000Z',
    contactName: 'Ewa Lis',
  };
  return {
    id: '7f3a1c52-8a0e-4c1b-9d36-5b2f0e6a9c41',
    status,
    pickup: stop,
    dropoff: { ...stop, windowStart: '2027-01-13T07:00:00.000Z', windowEnd: '2027-01-13T11:00:00.000Z' },
    cargo: 'Packaged food',
    weightKg: 8000,
    pallets: 18,
    truckType: 'rigid',
  };
}

const NOT_EDITABLE = expect.objectContaining({ code: 'delivery-not-editable' });

test('keeps the fields of a stop that the update leaves out', () => {
  const delivery = buildDelivery('draft');

  const updated = applyDeliveryUpdate(delivery, { pickup: { notes: 'Gate 3' } });

  expect(updated.pickup).toEqual({ ...delivery.pickup, notes: 'Gate 3' });
});

test('drops the town of a stop that has moved', () => {
  const updated = applyDeliveryUpdate(buildDelivery('draft'), { pickup: { lat: 51.8, lng: 19.5 } });

  expect(updated.pickup).toMatchObject({ city: undefined, country: undefined });
});

test('checks a changed time against the stored ones', () => {
  const update = { pickup: { windowEnd: '2027-01-12T06:00:00Z' } };

  expect(() => applyDeliveryUpdate(buildDelivery('draft'), update)).toThrow(
    expect.objectContaining({ fieldErrors: { 'pickup.windowEnd': 'Choose a time after the start' } }),
  );
});

test.each([
  { cargo: 'Steel' },
  { weightKg: 8001 },
  { pallets: 19 },
  { truckType: 'van' },
  { pickup: { address: 'Annopol 18' } },
  { pickup: { city: 'Marki' } },
  { dropoff: { lat: 52.3 } },
  { dropoff: { windowEnd: '2027-01-13T12:00:00Z' } },
])('refuses %j once a truck is requested', (update) => {
  expect(() => applyDeliveryUpdate(buildDelivery('requested'), update)).toThrow(NOT_EDITABLE);
});

test('accepts a booked time that is repeated with another UTC offset', () => {
  const update = { pickup: { windowStart: '2027-01-12T08:00:00+01:00', notes: 'Gate 3' } };

  expect(applyDeliveryUpdate(buildDelivery('assigned'), update).pickup.notes).toBe('Gate 3');
});

test.each(['delivered', 'cancelled'])('refuses a note on a %s delivery', (status) => {
  expect(() => applyDeliveryUpdate(buildDelivery(status), { pickup: { notes: 'Gate 3' } })).toThrow(
    NOT_EDITABLE,
  );
});

test('accepts any contact and note in any active status', () => {
  const texts = fc.string({ unit: 'grapheme', maxLength: 20 }).map((text) => text.trim());
  const contacts = fc.record({ contactName: texts, notes: texts });
  const property = fc.property(fc.constantFrom(...STATUSES_BY_GROUP.active), contacts, (status, contact) => {
    expect(applyDeliveryUpdate(buildDelivery(status), { dropoff: contact }).dropoff).toMatchObject({
      ...contact,
    });
  });

  fc.assert(property, { seed: 1 });
});
