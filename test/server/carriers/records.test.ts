import { cancelBooking, handBackBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { searchCapacity } from '@fleetbook/mobile/src/features/capacity/capacity.api';
import { getCarrier } from '@fleetbook/mobile/src/features/carriers/carriers.api';
import { expect, test } from 'vitest';

import { addOffer } from '../../support/server/capacity-factories';
import {
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  listOffers,
  recordStatus,
} from '../../support/server/factories';
import { addCarrierHistory, createIsolatedSearch } from '../../support/server/matching-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function readRecord({ shipper, carrier }) {
  return (await getCarrier(shipper, carrier.company.id)).record;
}

test("shows the carrier's delivered and on-time jobs in its offer", async () => {
  const { shipper, carrier, draft } = await createIsolatedSearch(server);
  await addCarrierHistory(carrier, { onTimeCount: 2, lateCount: 1 });
  await addOffer(carrier, draft);

  const [offer] = await listOffers(shipper, draft.id);

  expect(offer.carrierRecord).toEqual({ deliveredCount: 3, onTimeCount: 2, handedBackCount: 0 });
});

test('counts a job as on time when only the unloading ends after the window', async () => {
  const job = await createJobInStatus(server, 'atDropoff');
  server.clock.advance({ hours: 19 });

  await recordStatus(job.driver, job.delivery.id, 'delivered');

  expect(await readRecord(job)).toMatchObject({ onTimeCount: 1 });
});

test('counts a replayed Delivered once', async () => {
  const job = await createJobInStatus(server, 'atDropoff');
  const id = crypto.randomUUID();
  await recordStatus(job.driver, job.delivery.id, 'delivered', { id });

  await recordStatus(job.driver, job.delivery.id, 'delivered', { id });

  expect(await readRecord(job)).toMatchObject({ deliveredCount: 1 });
});

test('counts a repeated hand-back once', async () => {
  const job = await createAssignedJob(server);
  await handBackBooking(job.carrier, job.booking.id, { reason: 'Breakdown' });

  await handBackBooking(job.carrier, job.booking.id, { reason: 'Breakdown' });

  expect(await readRecord(job)).toMatchObject({ handedBackCount: 1 });
});

test("does not count the shipper's cancellation against the carrier", async () => {
  const job = await createAssignedJob(server);

  await cancelBooking(job.shipper, job.booking.id);

  expect(await readRecord(job)).toMatchObject({ handedBackCount: 0 });
});

test('sorts by punctuality, with a new carrier last', async () => {
  const { shipper, draft } = await createIsolatedSearch(server);
  const addCarrierOffer = async (name, ratePerKm, history) => {
    const carrier = await createCarrier(server, { name });
    await addCarrierHistory(carrier, history);
    await addOffer(carrier, draft, { slot: { ratePerKm } });
  };
  await Promise.all([
    addCarrierOffer('New', '1.00', { onTimeCount: 1 }),
    addCarrierOffer('Late', '2.00', { onTimeCount: 3, lateCount: 2 }),
    addCarrierOffer('Punctual', '3.00', { onTimeCount: 5 }),
  ]);

  const { items } = await searchCapacity(shipper, draft.id, { sort: 'punctuality' });

  expect(items.map(({ carrierName }) => carrierName)).toEqual(['Punctual', 'Late', 'New']);
});
