import { listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { resolveProblems } from '@fleetbook/mobile/src/features/problems/problems.api';
import { expect, test } from 'vitest';

import { reportProblem } from '../../support/server/alert-factories';
import {
  addDriver,
  createAssignedJob,
  createCarrier,
  createShipper,
  getTimeAfter,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

/** Jobs named by their pickup order. Those in `problemNames` have a problem. */
async function createJobs(names, problemNames) {
  const carrier = await createCarrier(server);
  const parties = { shipper: await createShipper(server), carrier, driver: await addDriver(carrier) };
  const jobs = {};
  for (const [index, cargo] of names.entries()) {
    const pickup = { windowStart: getTimeAfter(server, 1 + index) };
    jobs[cargo] = await createAssignedJob(server, { ...parties, deliveryInput: { cargo, pickup } });
    if (problemNames.includes(cargo)) await reportProblem(jobs[cargo]);
  }
  return { ...parties, jobs };
}

async function listNames(user, query) {
  const { items, nextCursor } = await listDeliveries(user, query);
  const names = items.map(({ cargo }) => cargo);
  return nextCursor === null
    ? names
    : [...names, ...(await listNames(user, { ...query, cursor: nextCursor }))];
}

test.each([
  ['shipper', 'active'],
  ['carrier', 'unfinished'],
])("puts what needs attention first in the %s's list", async (office, group) => {
  const parties = await createJobs(['A', 'B'], ['B']);

  expect(await listNames(parties[office], { group })).toEqual(['B', 'A']);
});

test.each([1, 2, 3])(
  'pages both sections by earliest pickup, without a gap or a repeat, %d at a time',
  async (limit) => {
    const { shipper } = await createJobs(['A', 'B', 'C', 'D', 'E'], ['B', 'E']);

    expect(await listNames(shipper, { group: 'active', limit })).toEqual(['B', 'E', 'A', 'C', 'D']);
  },
);

test('returns a resolved job to its position by pickup', async () => {
  const { shipper, jobs } = await createJobs(['A', 'B'], ['B']);

  await resolveProblems(shipper, jobs.B.delivery.id);

  expect(await listNames(shipper, { group: 'active' })).toEqual(['A', 'B']);
});

test("keeps a driver's jobs in pickup order", async () => {
  const { driver } = await createJobs(['A', 'B'], ['B']);

  expect(await listNames(driver, { group: 'unfinished' })).toEqual(['A', 'B']);
});

test('refuses a malformed cursor in the first section', async () => {
  const shipper = await createShipper(server);

  await expect(listDeliveries(shipper, { group: 'active', cursor: 'attention.x' })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});
