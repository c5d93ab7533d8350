import { ApiError } from '@fleetbook/domain/common/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDraft, addDriver, addSlot, addTruck } from '../../support/server/factories';
import { findInvariantViolations } from '../../support/server/state-invariants';
import { startTestServer } from '../../support/server/test-server';
import { createParties } from '../authorization/actors';
import { ACTION_NAMES_BY_STAGE, FLEET_ACTIONS, JOB_ACTIONS } from './random-actions';

const ROUND_COUNT = 60;
const OPEN_JOB_COUNT = 5;

const CANCELLATIONS = { bookingCancelled: 'draft', cancelled: 'cancelled' };
/** The model: for each status, the events that can follow and the status that each leads to. */
const TRANSITIONS = {
  draft: { requested: 'requested', cancelled: 'cancelled' },
  requested: {
    accepted: 'assigned',
    countered: 'requested',
    counterDeclined: 'draft',
    counterExpired: 'draft',
    declined: 'draft',
    expired: 'draft',
    ...CANCELLATIONS,
  },
  booked: { driverChanged: 'assigned', truckChanged: 'booked', handedBack: 'draft', ...CANCELLATIONS },
  assigned: {
    atPickup: 'atPickup',
    driverChanged: 'assigned',
    driverRemoved: 'booked',
    handedBack: 'draft',
    truckChanged: 'assigned',
    ...CANCELLATIONS,
  },
  atPickup: {
    inTransit: 'inTransit',
    arrivalUndone: 'assigned',
    driverChanged: 'atPickup',
    notDelivered: 'cancelled',
  },
  inTransit: { atDropoff: 'atDropoff', driverChanged: 'inTransit', notDelivered: 'cancelled' },
  atDropoff: { delivered: 'delivered', driverChanged: 'atDropoff', notDelivered: 'cancelled' },
};

const server = await startTestServer(({ pool }) => (pool.options.max = 10));
const { pool } = server.context;

/** Few trucks and drivers, and jobs that all overlap, so that most actions meet at a lock. */
async function createFixture() {
  const parties = await createParties(server);
  const { carrier } = parties;
  const trucks = [];
  for (const truck of [await addTruck(carrier), await addTruck(carrier)]) {
    trucks.push({ truck, slot: await addSlot(carrier, truck) });
  }
  const drivers = [parties.driver, await addDriver(carrier)].map((user) => ({ user, ...user.member }));
  return { ...parties, trucks, drivers };
}

async function readJobs({ shipper }) {
  const { rows } = await pool.query(
    `select d.id, d.status, d.distance_km as "distanceKm", d.booking_id as "bookingId", d.driver_id as "driverId",
      i.id as "invoiceId",
      case
        when i.id is not null then 'invoice' || initcap(i.state::text)
        when b.state = 'pending' and b.counter_price is not null then 'countered'
        else d.status::text
      end as stage,
      (select id from payments where invoice_id = i.id order by sequence_number desc limit 1) as "paymentId",
      (select coalesce(json_agg(e order by sequence_number), '[]') from timeline_events e where delivery_id = d.id) as events
    from deliveries d left join bookings b on b.id = d.booking_id
      left join invoices i on i.booking_id = d.booking_id and i.state <> 'void'
    where d.shipper_id = $1 order by d.reference`,
    [shipper.company.id],
  );
  return rows;
}

function replayTimeline(events) {
  let status = 'draft';
  let officeEntries = [];
  for (const { type, is_recorded_by_office: isRecordedByOffice } of events) {
    // A driver's own entry is kept beside the office's, and changes no status.
    if (!isRecordedByOffice && officeEntries.includes(type)) continue;
    if (isRecordedByOffice) officeEntries.push(type);
    if (type === 'arrivalUndone') officeEntries = [];
    status = TRANSITIONS[status]?.[type] ?? `${status}, then ${type}`;
  }
  return status;
}

function createPicker(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 100 * ROUND_COUNT });
  return (items) => items[numbers.pop() % items.length];
}

/** Starts competing actions on each open job and on one paid job, together with one change of the fleet. */
async function runRound(fixture, pick) {
  const jobs = await readJobs(fixture);
  const openJobs = jobs.filter(({ stage }) => stage !== 'cancelled' && stage !== 'invoicePaid');
  const paidJobs = jobs.filter(({ stage }) => stage === 'invoicePaid').slice(-1);

  const requests = [...openJobs, ...paidJobs].flatMap((job) => {
    const names = ACTION_NAMES_BY_STAGE[job.stage];
    const round = pick([
      [names[0], pick(names)],
      [pick(names), names[0], pick(names)],
    ]);
    return round.map((name) => JOB_ACTIONS[name](fixture, job, pick));
  });
  requests.push(pick(Object.values(FLEET_ACTIONS))(fixture, pick));
  if (openJobs.length < OPEN_JOB_COUNT) requests.push(addDraft(fixture.shipper));

  const results = await Promise.allSettled(requests);
  return results.flatMap(({ reason }) => reason ?? []);
}

// The seed fixes the choices. The order in which concurrent requests reach the database differs on each run.
test.each([1, 2])('keeps the state rules under random concurrent actions, seed %i', async (seed) => {
  const fixture = await createFixture();
  const pick = createPicker(seed);

  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const errors = await runRound(fixture, pick);

    // A deadlock or a violated constraint would be a 500.
    expect(errors.filter((error) => !(error instanceof ApiError && error.status < 500))).toEqual([]);
    expect(await findInvariantViolations(pool)).toEqual({});
  }

  const jobs = await readJobs(fixture);
  expect(jobs.map(({ events }) => replayTimeline(events))).toEqual(jobs.map(({ status }) => status));
  expect(jobs.map(({ stage }) => stage)).toContain('invoicePaid');
});
