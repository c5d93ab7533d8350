import { exec, execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { afterAll, expect, onTestFailed, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import { addDraft } from '../support/server/factories';
import { createFleet, signUpCompany } from './accounts';
import { countDeliveredMessages, expectConsistency, expectStoredOnce, readTableChecksums } from './checks';
import { startDeployment } from './deployment';
import { startLiveClient } from './live-client';
import { retryUntilAnswered } from './retry';
import { runTraffic } from './traffic';

const FLEET_COUNT = 4;
const RECONNECTING_CLIENT_COUNT = 2000;
/** Longer than the adapters' timeout of 10 seconds. */
const HANG_DURATION_MS = 12_000;
const FAILURE_DURATION_MS = 5000;

const deployment = await startDeployment();
const { instances, modes } = deployment;
const liveClients = [];
afterAll(() => {
  for (const client of liveClients) client.disconnect();
  return deployment.stop();
});

const shipper = await signUpCompany(deployment, 'shipper');
const fleets = await Promise.all(Array.from({ length: FLEET_COUNT }, () => createFleet(deployment)));
liveClients.push(...instances.map((instance) => startLiveClient(shipper, instance)));
const jobs = [];
const users = { shipper, fleets, jobs, liveClients };

/** Injects the fault under traffic, and then checks every guarantee. */
async function expectRecovery(injectFault) {
  onTestFailed(() => instances.forEach((instance) => console.error(instance.readLog().slice(-5000))));
  const earlierJobCount = jobs.length;

  await runTraffic(users, injectFault);

  await expectStoredOnce(shipper, jobs.slice(earlierJobCount));
  await expectConsistency(deployment, users);
}

/** Resolves when the gateway has charged a card, with a function that sends its withheld answer. */
function waitForCharge() {
  const { stripe } = deployment;
  const { intercept } = stripe;
  return new Promise((resolve) => {
    stripe.intercept = (request, respond) => {
      if (!request.path.endsWith('/confirm')) return respond(request);
      stripe.intercept = intercept;
      const answer = respond(request);
      return new Promise((sendAnswer) => resolve(() => sendAnswer(answer)));
    };
  });
}

// The crashes come first: the jobs that they leave locked are freed after 2 minutes, while the other tests run.
test.each([0, 1])('recovers from SIGKILL of instance %i during a card charge', (index) =>
  expectRecovery(async () => {
    const answerCharge = await waitForCharge();
    await instances[index].stop('SIGKILL');
    answerCharge();
    await deployment.restartInstance(index);
  }),
);

test('recovers from a PostgreSQL crash, without a restart of the instances', () =>
  expectRecovery(async () => {
    const { pool } = deployment.getDatabase();
    const readStartTime = async () =>
      (await pool.query('select pg_postmaster_start_time() as time')).rows[0].time;
    const startTime = await readStartTime();
    // The hanging emails end while the database is down, so the worker cannot record their results.
    modes.smtp = 'hanging';
    const answerCharge = await waitForCharge();
    await sleep(2000);

    const restart = promisify(exec)(process.env.FAULT_DATABASE_RESTART_COMMAND);
    await expect.poll(() => pool.query('select').catch(() => 'down'), { interval: 10 }).toBe('down');
    deployment.failHangingEmails();
    answerCharge();
    modes.smtp = 'working';
    await restart;

    await expect.poll(readStartTime).not.toEqual(startTime);
  }));

test('recovers from dropped LISTEN connections', () =>
  expectRecovery(async () => {
    const readyCounts = liveClients.map(({ readyCount }) => readyCount);

    await deployment.getDatabase().pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query ilike 'listen%'`,
    );

    for (const [index, client] of liveClients.entries()) {
      await expect.poll(() => client.readyCount).toBeGreaterThan(readyCounts[index]);
    }
  }));

test.each([
  ['smtp', 'hanging', 'push'],
  ['smtp', 'failing', 'push'],
  ['push', 'hanging', 'smtp'],
  ['push', 'failing', 'smtp'],
])('while %s is %s, keeps working and notifying by %s', (service, mode, otherChannel) =>
  expectRecovery(async () => {
    modes[service] = mode;
    const earlierJobCount = jobs.length;
    await sleep(mode === 'hanging' ? HANG_DURATION_MS : FAILURE_DURATION_MS);
    await expect.poll(() => jobs.length).toBeGreaterThan(earlierJobCount);

    const finishedJobs = jobs.slice(earlierJobCount);
    await expect
      .poll(() => countDeliveredMessages(deployment, otherChannel, shipper, finishedJobs), {
        timeout: 30_000,
      })
      .not.toContain(0);
    modes[service] = 'working';
  }),
);

test.each(['hanging', 'failing'])('charges each invoice once while the gateway is %s', (mode) =>
  expectRecovery(async () => {
    modes.gateway = mode;
    // The Stripe client tries each request twice.
    await sleep(mode === 'hanging' ? 2 * HANG_DURATION_MS : FAILURE_DURATION_MS);
    modes.gateway = 'working';
  }),
);

test('drops a socket client that stops reading, and keeps serving the others', () =>
  expectRecovery(async () => {
    const socket = new WebSocket(`${instances[0].url.replace('http', 'ws')}/v1/events`);
    socket.on('error', () => undefined);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'authenticate', token: shipper.token }));
    await once(socket, 'message');

    socket.pause();

    // A client that does not read learns of the closed connection only by writing to it.
    await expect.poll(() => (socket.ping(), socket.readyState)).not.toBe(WebSocket.OPEN);
  }));

test(`catches up ${RECONNECTING_CLIENT_COUNT} clients that reconnect together`, async () => {
  const viewer = await signUpCompany(deployment, 'shipper');
  const clients = Array.from({ length: RECONNECTING_CLIENT_COUNT }, (_, index) =>
    startLiveClient(viewer, instances[index % instances.length]),
  );
  onTestFinished(() => clients.forEach((client) => client.disconnect()));
  await expect.poll(() => clients.filter(({ readyCount }) => readyCount === 0).length).toBe(0);

  await expectRecovery(async () => {
    for (const client of clients) client.disconnect();
    const id = crypto.randomUUID();
    await retryUntilAnswered(() => addDraft(viewer, { id }));

    for (const client of clients) client.connect();

    await expect.poll(() => clients.filter(({ statusById }) => statusById[id] !== 'draft').length).toBe(0);
    await expect.poll(() => clients.filter(({ readyCount }) => readyCount < 2).length).toBe(0);
  });
});

test('still sends each position to the clients of both instances', async () => {
  const earlierJobCount = jobs.length;

  await runTraffic(users, () => undefined);

  const lastPingTimes = jobs
    .slice(earlierJobCount)
    .map(({ deliveryId, pingTimes }) => [deliveryId, pingTimes.at(-1)]);
  for (const client of liveClients) {
    await expect.poll(() => client.positionTimeById).toMatchObject(Object.fromEntries(lastPingTimes));
  }
});

test.each(['smtp', 'push'])('has sent every notification by %s', async (channel) => {
  const countMessages = () => countDeliveredMessages(deployment, channel, shipper, jobs);

  await expect.poll(countMessages, { timeout: 200_000 }).not.toContain(0);

  // A message is repeated only when a crash came between sending it and recording that.
  const repeatCount = countMessages().filter((count) => count > 1).length;
  console.log(`${jobs.length} jobs, ${repeatCount} with a repeated Delivered message by ${channel}`);
  expect(repeatCount).toBeLessThanOrEqual(FLEET_COUNT);
});

test('drains on SIGTERM after all these faults', async () => {
  const exits = await Promise.all(instances.map((instance) => instance.stop()));

  expect(exits.map(([exitCode]) => exitCode)).toEqual([0, 0]);
});

test('restores every row from a pg_dump, and works on the restored database', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'fleetbook-dump-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = join(directory, 'fleetbook.dump');
  const original = deployment.getDatabase();
  await deployment.switchDatabase();
  const restored = deployment.getDatabase();

  const runCommand = promisify(execFile);
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, original.url]);
  await runCommand('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restored.url}`, dumpPath]);

  expect(await readTableChecksums(restored.pool)).toEqual(await readTableChecksums(original.pool));
  await Promise.all(instances.map((_instance, index) => deployment.restartInstance(index)));
  await expectStoredOnce(shipper, jobs);
  await expectRecovery(() => undefined);
});
