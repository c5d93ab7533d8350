import { MAX_DELIVERY_COUNT } from '@fleetbook/domain/deliveries/deliveries.schemas';
import {
  cancelDelivery,
  getDeliveryCounts,
  listDeliveries,
} from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from 'vitest';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { buildWindows } from '../../support/server/capacity-factories';
import {
  addDraft,
  createAssignedJob,
  createCarrier,
  createPendingBooking,
  createShipper,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

const getIds = (deliveries) => deliveries.map(({ id }) => id);

async function listAllIds(user, query, cursor?) {
  const { items, nextCursor } = await listDeliveries(user, { ...query, cursor });
  return [...getIds(items), ...(nextCursor === null ? [] : await listAllIds(user, query, nextCursor))];
}

function addDraftsOnDays(shipper, dayCounts) {
  return Promise.all(dayCounts.map((dayCount) => addDraft(shipper, buildWindows(server, dayCount))));
}

test('pages the statuses of a group together, by earliest pickup', async () => {
  const shipper = await createShipper(server);
  const third = await createPendingBooking(server, { shipper, deliveryInput: buildWindows(server, 3) });
  const second = await createAssignedJob(server, { shipper, deliveryInput: buildWindows(server, 2) });
  const first = await createPendingBooking(server, { shipper, deliveryInput: buildWindows(server, 1) });
  await addDraft(shipper);

  const ids = await listAllIds(shipper, { group: 'active', limit: 2 });

  expect(ids).toEqual(getIds([first.delivery, second.delivery, third.delivery]));
});

test('pages history by latest pickup', async () => {
  const shipper = await createShipper(server);
  const drafts = await addDraftsOnDays(shipper, [3, 2, 1]);
  await Promise.all(drafts.map(({ id }) => cancelDelivery(shipper, id)));

  expect(await listAllIds(shipper, { group: 'cancelled', limit: 2 })).toEqual(getIds(drafts));
});

test('pages deliveries with the same pickup time without a gap or a repeat', async () => {
  const shipper = await createShipper(server);
  const drafts = await addDraftsOnDays(shipper, [1, 1, 1, 1, 1]);

  expect(await listAllIds(shipper, { group: 'draft', limit: 2 })).toEqual(getIds(drafts).sort());
});

test('repeats nothing when a delivery is added before the cursor', async () => {
  const shipper = await createShipper(server);
  const [, second] = await addDraftsOnDays(shipper, [2, 3]);
  const { nextCursor } = await listDeliveries(shipper, { group: 'draft', limit: 1 });
  await addDraftsOnDays(shipper, [1]);

  expect(await listAllIds(shipper, { group: 'draft' }, nextCursor)).toEqual([second.id]);
});

test.each([
  ['cursor', 'page-2'],
  ['limit', 101],
  ['group', 'late'],
  ['query', 'a\0b'],
])('refuses the parameter %s with the value %j', async (name, value) => {
  const shipper = await createShipper(server);

  const page = listDeliveries(shipper, { [name]: value });

  await expect(page).rejects.toMatchObject({ status: 400, fieldErrors: { [name]: expect.any(String) } });
});

const IN_LODZ = { lat: PLACES.lodz.lat, lng: PLACES.lodz.lng };

test.each([
  ['d-1001', {}],
  ['D1001', {}],
  ['po-77', { orderNumber: 'PO-7731' }],
  ['lodz', { pickup: IN_LODZ }],
  [' ŁÓDŹ ', { dropoff: IN_LODZ }],
  ['100%_', { orderNumber: '100%_' }],
  ['%', { orderNumber: '5%' }],
  ['_', { orderNumber: 'A_1' }],
  ['\\', { orderNumber: 'A\\1' }],
  ['berlin lodz', { pickup: IN_LODZ }],
  ['ło', { pickup: IN_LODZ }],
  ['01', {}],
])('finds only the matching delivery for %j', async (query, overrides) => {
  const shipper = await createShipper(server);
  const matchingDraft = await addDraft(shipper, overrides);
  await addDraft(shipper, { orderNumber: '100500' });

  expect(await listAllIds(shipper, { query })).toEqual([matchingDraft.id]);
});

test("finds a shipper's delivery by its carrier", async () => {
  const carrier = await createCarrier(server, { name: 'Łódź Spedycja' });
  const { shipper, delivery } = await createPendingBooking(server, { carrier });
  await createPendingBooking(server, { shipper });

  expect(await listAllIds(shipper, { query: 'lodz sped' })).toEqual([delivery.id]);
});

test("finds a carrier's job by its shipper", async () => {
  const shipper = await createShipper(server, { name: 'Odra Steel' });
  const { carrier, delivery } = await createPendingBooking(server, { shipper });
  await createPendingBooking(server, { carrier });

  expect(await listAllIds(carrier, { query: 'odra' })).toEqual([delivery.id]);
});

test("does not search another shipper's deliveries", async () => {
  await createPendingBooking(server);

  expect(await listAllIds(await createShipper(server), { query: 'nordtrans' })).toEqual([]);
});

test('counts the deliveries of each group', async () => {
  const { shipper } = await createAssignedJob(server);
  await createPendingBooking(server, { shipper });
  await addDraft(shipper);

  expect(await getDeliveryCounts(shipper)).toEqual({
    draft: 1,
    active: 2,
    requested: 1,
    unfinished: 1,
    upcoming: 1,
    withoutDriver: 0,
    onTheRoad: 0,
    delivered: 0,
    cancelled: 0,
  });
});

test('stops counting at the limit', async () => {
  const shipper = await createShipper(server);
  await addDraftsOnDays(shipper, Array(MAX_DELIVERY_COUNT + 1).fill(1));

  expect(await getDeliveryCounts(shipper)).toMatchObject({ draft: MAX_DELIVERY_COUNT });
});
