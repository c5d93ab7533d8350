import { setCapacityAlert } from '@fleetbook/mobile/src/features/capacity/capacity.api';
import { setCarrierPreference } from '@fleetbook/mobile/src/features/carriers/carriers.api';
import { cancelDelivery, getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { updateSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { expect, test } from 'vitest';

import { addOffer } from '../../support/server/capacity-factories';
import { createPendingBooking, requestBooking } from '../../support/server/factories';
import { watchInbox } from '../../support/server/inbox';
import { createIsolatedSearch } from '../../support/server/matching-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function createAlert() {
  const search = await createIsolatedSearch(server);
  await setCapacityAlert(search.shipper, search.draft.id, true);
  return { ...search, inbox: await watchInbox(search.shipper) };
}

test('tells the shipper the carrier and price when a matching slot is published', async () => {
  const { carrier, draft, inbox } = await createAlert();

  await addOffer(carrier, draft);

  expect(await inbox.readPushes()).toMatchObject([
    {
      body: expect.stringContaining('Nordtrans has a truck for €675.00'),
      data: { type: 'truckAvailable', path: `/deliveries/${draft.id}/capacity` },
    },
  ]);
});

test('notifies once for several matching slots', async () => {
  const { carrier, draft, inbox } = await createAlert();

  await Promise.all([addOffer(carrier, draft), addOffer(carrier, draft), addOffer(carrier, draft)]);

  expect(await inbox.readPushes()).toHaveLength(1);
});

test('notifies when a saved slot is published later', async () => {
  const { carrier, draft, inbox } = await createAlert();
  const { slot } = await addOffer(carrier, draft, { slot: { published: false } });

  await updateSlot(carrier, slot.id, { published: true });

  expect(await inbox.readPushes()).toHaveLength(1);
});

test.each([
  ['is not published', { slot: { published: false } }],
  ['is too far away', { slot: { distanceKm: 151 } }],
  ['has a truck that is too light', { truck: { payloadKg: 5000 } }],
])('sends nothing for a slot that %s', async (_condition, overrides) => {
  const { carrier, draft, inbox } = await createAlert();

  await addOffer(carrier, draft, overrides);

  expect(await inbox.readPushes()).toEqual([]);
});

test.each([
  ['turned the alert off', ({ shipper, draft }) => setCapacityAlert(shipper, draft.id, false)],
  ['cancelled the delivery', ({ shipper, draft }) => cancelDelivery(shipper, draft.id)],
  [
    'blocked the carrier',
    ({ shipper, carrier }) => setCarrierPreference(shipper, carrier.company.id, 'blocked'),
  ],
])('sends nothing once the shipper has %s', async (_condition, change) => {
  const alert = await createAlert();
  await change(alert);

  await addOffer(alert.carrier, alert.draft);

  expect(await alert.inbox.readPushes()).toEqual([]);
});

test('turns the alert off when the shipper requests a truck', async () => {
  const { shipper, carrier, draft } = await createAlert();
  const { slot } = await addOffer(carrier, draft);

  await requestBooking(shipper, draft, slot);

  expect((await getDelivery(shipper, draft.id)).hasCapacityAlert).toBe(false);
});

test('refuses an alert for a delivery that is not a draft', async () => {
  const { shipper, delivery } = await createPendingBooking(server);

  await expect(setCapacityAlert(shipper, delivery.id, true)).rejects.toMatchObject({
    code: 'invalid-transition',
  });
});
