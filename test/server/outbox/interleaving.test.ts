import { DRIVER_STATUSES } from '@fleetbook/domain/deliveries/delivery-status';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { answerWithError, createDriverPhone, loseResponse } from '../../support/server/driver-phone';
import {
  createAssignedJob,
  createCarrier,
  createShipper,
  getTimeAfter,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { listPings } from '../../support/server/tracking-factories';

const server = await startTestServer();

const ACTIONS = ['tap', 'fixes', 'fixes', 'flush', 'flush', 'restart'];
const FAULTS = [
  'none',
  'none',
  'offline',
  'lostResponse',
  'timeout',
  'error500',
  'error502',
  'killBefore',
  'killAfter',
];

/** Runs `actions`; each request meets the next of `faults`. Returns the entries in recorded and in arrival order. */
async function runTrip(job, actions, faults) {
  const phone = await createDriverPhone(job);
  const remainingFaults = [...faults];
  const remainingStatuses = [...DRIVER_STATUSES];
  const recorded = [];
  const arrived = new Set();
  const lateRequests = [];
  let onKill;

  const kill = () => new Promise(() => onKill());
  const faultHandlers = {
    none: (_request, send) => send(),
    offline: () => Promise.reject(new TypeError('Network request failed')),
    lostResponse: loseResponse,
    // The request still reaches the server, but only after the phone's retry.
    timeout: (_request, send) => {
      lateRequests.push(send);
      throw new DOMException('The operation was aborted', 'AbortError');
    },
    error500: answerWithError(500, 'internal-error'),
    error502: (_request, send) => send().then(() => new Response('<h1>Bad gateway</h1>', { status: 502 })),
    killBefore: kill,
    killAfter: (_request, send) => send().then(kill),
  };
  phone.intercept = (request, send) =>
    faultHandlers[remainingFaults.shift() ?? 'none'](request, () => {
      const { status, at, pings = [] } = request.body;
      (status ? [`${status} ${at}`] : pings.map((ping) => `ping ${ping.at}`)).forEach((key) =>
        arrived.add(key),
      );
      return send();
    });

  const actionHandlers = {
    async tap() {
      const status = remainingStatuses.shift();
      if (status === undefined) return;
      server.clock.advance({ seconds: 5 });
      recorded.push(`${status} ${getTimeAfter(server, 0)}`);
      await phone.tap(status);
    },
    async fixes() {
      const fixes = phone.buildFixes(3, { stepMeters: 400 });
      const isOnTrip = remainingStatuses.length > 0 && remainingStatuses[0] !== 'atPickup';
      if (isOnTrip) recorded.push(...fixes.map(({ at }) => `ping ${at}`));
      await phone.location.emitFixes(fixes);
    },
    flush: phone.flush,
    restart: async () => phone.restart(),
  };
  for (const action of actions) {
    const killed = new Promise((resolve) => (onKill = () => resolve('killed')));
    if ((await Promise.race([actionHandlers[action](), killed])) === 'killed') phone.restart();
  }

  remainingFaults.length = 0;
  await phone.flush();
  for (const send of lateRequests) await send();
  return { recorded, arrived: [...arrived], unsent: await phone.listUnsent() };
}

test(
  'the server ends with every entry exactly once and in order, whatever fails in between',
  { timeout: 180_000 },
  async () => {
    const companies = { shipper: await createShipper(server), carrier: await createCarrier(server) };
    const property = fc.asyncProperty(
      fc.array(fc.constantFrom(...ACTIONS), { minLength: 10, maxLength: 30 }),
      fc.array(fc.constantFrom(...FAULTS), { minLength: 5, maxLength: 25 }),
      async (actions, faults) => {
        const job = await createAssignedJob(server, companies);

        const { recorded, arrived, unsent } = await runTrip(job, actions, faults);

        const { timeline } = await getDelivery(job.shipper, job.delivery.id);
        const stored = [
          ...timeline.filter(({ type }) => DRIVER_STATUSES.includes(type)),
          ...(await listPings(job.shipper, job.delivery.id)).map(({ at }) => ({ type: 'ping', at })),
        ].sort((first, second) => first.at.localeCompare(second.at));
        expect(stored.map(({ type, at }) => `${type} ${at}`)).toEqual(recorded);
        expect(arrived).toEqual(recorded);
        expect(unsent).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 20270111, numRuns: 25 });
  },
);
