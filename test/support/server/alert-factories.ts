import { randomUUID } from 'node:crypto';

import { sendProblemReport } from '@fleetbook/mobile/src/features/problems/problems.api';

import { createJobInStatus, getTimeAfter } from './factories';
import { postPings } from './tracking-factories';

export function buildProblemReport(server, overrides = {}) {
  const now = getTimeAfter(server, 0);
  return { id: randomUUID(), type: 'breakdown', at: now, sentAt: now, ...overrides };
}

export function reportProblem({ driver, delivery }, overrides = {}) {
  return sendProblemReport(driver, delivery.id, buildProblemReport(driver.server, overrides));
}

/** For the server of the Jest and Playwright tests. */
export function runAlertSweep(server) {
  return server.fetch(`${server.url}/test/alert-sweeps`, { method: 'POST' });
}

/** A trip from Warsaw to Berlin that has reached the edge of Warsaw, and will arrive about 3 hours late. */
export async function createLateTrip(server, given = {}) {
  const dropoff = { windowStart: getTimeAfter(server, 3), windowEnd: getTimeAfter(server, 6) };
  const job = await createJobInStatus(server, 'inTransit', { ...given, deliveryInput: { dropoff } });
  await postPings(job);
  return job;
}
