import { getTruck, listTrucks } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import { expect, test } from 'vitest';

import {
  addSlot,
  addTruck,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  createPendingBooking,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

function listDates({ days }, state) {
  return days.filter((day) => day.state === state).map((day) => day.date);
}

function buildWindows(windowStart, windowEnd) {
  const midpoint = new Date((Date.parse(windowStart) + Date.parse(windowEnd)) / 2).toISOString();
  return { pickup: { windowStart, windowEnd: midpoint }, dropoff: { windowStart: midpoint, windowEnd } };
}

test("covers 14 days from today in the carrier's time zone", async () => {
  const carrier = await createCarrier(server, { timeZone: 'Pacific/Honolulu' });
  const { id } = await addTruck(carrier);

  const dates = listDates(await getTruck(carrier, id), 'free');

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, '2027-01-10', '2027-01-23']);
});

test("marks the days of each listed truck's published slots as offered", async () => {
  const carrier = await createCarrier(server);
  await addSlot(carrier, await addTruck(carrier, { plate: 'A 1' }), { from: '2027-01-12', to: '2027-01-13' });
  await addSlot(carrier, await addTruck(carrier, { plate: 'B 1' }), { published: false });

  const { items } = await listTrucks(carrier);

  expect(items.map((truck) => listDates(truck, 'offered'))).toEqual([['2027-01-12', '2027-01-13'], []]);
});

test("marks the local days of an accepted job as booked, without the job's end", async () => {
  const deliveryInput = buildWindows('2027-01-13T00:30:00+01:00', '2027-01-15T00:00:00+01:00');
  const { carrier, truck } = await createAssignedJob(server, { deliveryInput });

  expect(listDates(await getTruck(carrier, truck.id), 'booked')).toEqual(['2027-01-13', '2027-01-14']);
});

test.each([
  ['a pending request', () => createPendingBooking(server)],
  ['a delivered job', () => createJobInStatus(server, 'delivered')],
])('books no day and lists no job for %s', async (_name, createJob) => {
  const { carrier, truck } = await createJob();

  const detail = await getTruck(carrier, truck.id);

  expect(listDates(detail, 'booked')).toEqual([]);
  expect(detail.jobs).toEqual([]);
});

test('lists unfinished jobs by pickup time', async () => {
  const laterJob = await createAssignedJob(server, {
    deliveryInput: buildWindows('2027-01-15T08:00:00Z', '2027-01-15T20:00:00Z'),
  });
  const { carrier, truck, delivery } = await createAssignedJob(server, laterJob);

  const { jobs } = await getTruck(carrier, truck.id);

  expect(jobs.map(({ id }) => id)).toEqual([delivery.id, laterJob.delivery.id]);
});

test('returns the slot that ends last', async () => {
  const carrier = await createCarrier(server);
  const truck = await addTruck(carrier);
  const expectedSlot = await addSlot(carrier, truck, { to: '2027-03-01' });
  await addSlot(carrier, truck, { to: '2027-02-01' });

  expect((await getTruck(carrier, truck.id)).lastSlot).toEqual(expectedSlot);
});
