import { randomUUID } from 'node:crypto';

import { listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from 'vitest';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import {
  addDraft,
  addMember,
  createCarrier,
  createShipper,
  getTimeAfter,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

test('saves a draft with its road distance', async () => {
  const shipper = await createShipper(server);

  const delivery = await addDraft(shipper);

  expect(delivery).toMatchObject({ status: 'draft', distanceKm: 620.1, booking: null, timeline: [] });
});

test('derives the town, country and time zone of a stop', async () => {
  const shipper = await createShipper(server);

  const { dropoff } = await addDraft(shipper, {
    dropoff: { lat: PLACES.lisbon.lat, lng: PLACES.lisbon.lng },
  });

  expect(dropoff).toMatchObject({ city: 'Lisbon', country: 'PT', timeZone: 'Europe/Lisbon' });
});

test('tells a moved pin from the town centre', async () => {
  const shipper = await createShipper(server);

  const { pickup, dropoff } = await addDraft(shipper, { pickup: { lat: 52.2995, lng: 21.0201 } });

  expect([pickup.isTownCentre, dropoff.isTownCentre]).toEqual([false, true]);
});

test('stores a window as the same instant in UTC', async () => {
  const shipper = await createShipper(server);

  const { pickup } = await addDraft(shipper, { pickup: { windowStart: '2027-01-11T11:00:00+01:00' } });

  expect(pickup.windowStart).toBe('2027-01-11T10:00:00.000Z');
});

test('numbers the deliveries of each shipper on their own', async () => {
  const [shipper, otherShipper] = await Promise.all([createShipper(server), createShipper(server)]);
  await addDraft(otherShipper);

  const drafts = await Promise.all([addDraft(shipper), addDraft(shipper), addDraft(shipper)]);

  expect(drafts.map(({ reference }) => reference).sort()).toEqual(['D-1001', 'D-1002', 'D-1003']);
});

test.each(['<b>Ace</b>', '=1+1', '100%_', 'Two\nlines', 'O\'Neil \\ "Sons"'])(
  'keeps %j as text',
  async (text) => {
    const shipper = await createShipper(server);

    const delivery = await addDraft(shipper, { cargo: text, pickup: { address: text } });

    expect([delivery.cargo, delivery.pickup.address]).toEqual([text, text]);
  },
);

test('creates one delivery for a create that is sent five times at once', async () => {
  const shipper = await createShipper(server);
  const id = randomUUID();

  await Promise.all(Array.from({ length: 5 }, () => addDraft(shipper, { id })));

  expect((await listDeliveries(shipper)).items).toMatchObject([{ id }]);
});

test('answers a replayed create with the stored delivery', async () => {
  const shipper = await createShipper(server);
  const original = await addDraft(shipper);

  const replayed = await addDraft(shipper, { id: original.id, cargo: 'Steel' });

  expect(replayed).toEqual(original);
});

test("does not reveal another shipper's delivery through a replayed id", async () => {
  const { id } = await addDraft(await createShipper(server));
  const otherShipper = await createShipper(server);

  await expect(addDraft(otherShipper, { id })).rejects.toMatchObject({ code: 'not-found' });
});

test('lets a dispatcher create a delivery', async () => {
  const admin = await createShipper(server);
  const dispatcher = await addMember(admin, { role: 'dispatcher' });

  expect(await addDraft(dispatcher)).toMatchObject({ shipperId: admin.company.id });
});

test('refuses a carrier', async () => {
  await expect(addDraft(await createCarrier(server))).rejects.toMatchObject({ code: 'forbidden' });
});

test.each([
  [{ weightKg: 0 }, 'weightKg', 'Enter a weight above 0 kg'],
  [{ weightKg: '8000' }, 'weightKg', 'Enter the weight'],
  [{ weightKg: 200_001 }, 'weightKg', 'Enter at most 200,000 kg'],
  [{ pallets: -1 }, 'pallets', 'Enter 0 or more pallets'],
  [{ pallets: 1.5 }, 'pallets', 'Enter the number of pallets'],
  [{ cargo: '  ' }, 'cargo', 'Describe the cargo'],
  [{ cargo: 'a\0b' }, 'cargo', 'Remove the unreadable characters'],
  [{ orderNumber: 'x'.repeat(201) }, 'orderNumber', 'Use at most 200 characters'],
  [{ truckType: 'ship' }, 'truckType', 'Choose a truck type'],
  [{ pickup: { lat: 0, lng: 0 } }, 'pickup.address', 'Choose a place from the list'],
  [{ pickup: { lat: undefined } }, 'pickup.lat', 'Choose a place from the list'],
  [{ pickup: { lat: 91 } }, 'pickup.lat', 'Choose a place from the list'],
  [{ pickup: { notes: 'x'.repeat(2001) } }, 'pickup.notes', 'Use at most 2,000 characters'],
  [
    { pickup: { contactPhone: 'call me' } },
    'pickup.contactPhone',
    'Enter a phone number, such as +48\u00a0601\u00a0234\u00a0567',
  ],
  [{ pickup: { windowStart: 'tomorrow' } }, 'pickup.windowStart', 'Choose a date and time'],
  [{ pickup: { windowStart: '2027-02-30T08:00:00Z' } }, 'pickup.windowStart', 'Choose a date and time'],
  [
    { pickup: { windowStart: '0000-01-01T08:00:00Z' } },
    'pickup.windowStart',
    'Choose a date between 2000 and 2099',
  ],
  [{ pickup: { windowEnd: getTimeAfter(server, 2) } }, 'pickup.windowEnd', 'Choose a time after the start'],
  [
    { dropoff: { windowEnd: getTimeAfter(server, 11) } },
    'dropoff.windowEnd',
    'Choose a time after the start',
  ],
  [
    { dropoff: { windowStart: getTimeAfter(server, 2) } },
    'dropoff.windowStart',
    'Choose a time after the pickup window starts',
  ],
])('names only the invalid field of input %#', async (overrides, path, message) => {
  const shipper = await createShipper(server);

  const error = await addDraft(shipper, overrides).catch((reason) => reason);

  expect(error.fieldErrors).toEqual({ [path]: message });
});
