import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { HEARTBEAT_INTERVAL_MS, UNAUTHENTICATED_CLOSE_CODE } from '@fleetbook/domain/events/events.schemas';
import { deleteCurrentSession } from '@fleetbook/mobile/src/features/auth/auth.api';
import { removeMember, updateMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { createServer } from '@fleetbook/server/create-server';
import { publishPositions } from '@fleetbook/server/features/events/publish';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import {
  addDraft,
  addDriver,
  addMember,
  createAssignedJob,
  createJobInStatus,
  createShipper,
  createUser,
  recordStatus,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
import { handOver, postPings } from '../../support/server/tracking-factories';

const server = await startTestServer();

afterEach(() => vi.useRealTimers());

async function openSocket({ url = server.url, ...options } = {}) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/v1/events`, options);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCode = once(socket, 'close').then(([code]) => code);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  async function waitForMessage(isExpected) {
    while (!messages.some(isExpected)) {
      await Promise.race([
        once(socket, 'message'),
        closeCode.then((code) => expect.fail(`Closed with ${code}`)),
      ]);
    }
    return messages.find(isExpected);
  }
  const sendToken = (token) => socket.send(JSON.stringify({ type: 'authenticate', token }));
  return { socket, messages, closeCode, waitForMessage, sendToken };
}

async function subscribe(user, options?) {
  const connection = await openSocket(options);
  connection.sendToken(user.token);
  await connection.waitForMessage(({ type }) => type === 'ready');
  return connection;
}

/** Returns what the socket has received. The pong arrives after everything that the server sent before it. */
async function drainMessages({ socket, messages }) {
  socket.ping();
  await once(socket, 'pong');
  return messages;
}

async function startSecondInstance() {
  const app = createServer(server.context);
  onTestFinished(() => app.close());
  return { app, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** Every value has its longest serialization. */
function buildLongestUpdates(count, companyId) {
  const value = -0.0000012345678901234567;
  const position = { lat: value, lng: value, speedKph: value, heading: value, at: new Date().toISOString() };
  return Array.from({ length: count }, () => ({
    position: { ...position, deliveryId: randomUUID() },
    audience: { companyIds: [companyId, randomUUID()], driverIds: [randomUUID()] },
  }));
}

const isPositions = ({ type }) => type === 'positions';

describe('audiences', () => {
  test.each(['shipper', 'carrier', 'driver'])('tells the %s of a status change', async (role) => {
    const job = await createAssignedJob(server);
    const { waitForMessage } = await subscribe(job[role]);

    await recordStatus(job.driver, job.delivery.id, 'atPickup');

    expect(await waitForMessage(({ id }) => id === job.delivery.id)).toEqual({
      type: 'changed',
      resource: 'deliveries',
      id: job.delivery.id,
    });
  });

  test.each(['shipper', 'carrier'])('sends a position to the %s on another instance', async (role) => {
    const job = await createJobInStatus(server, 'inTransit');
    const { url } = await startSecondInstance();
    const { waitForMessage } = await subscribe(job[role], { url });

    await postPings(job, [{ lng: 20.5 }]);

    expect((await waitForMessage(isPositions)).positions).toEqual([
      {
        deliveryId: job.delivery.id,
        lat: 52.2,
        lng: 20.5,
        speedKph: 80,
        heading: 270,
        at: server.clock.now().toISOString(),
      },
    ]);
  });

  test.each([
    ['another shipper', () => createShipper(server)],
    ['another driver of the carrier', (job) => addDriver(job.carrier)],
    ['the former driver', (job) => job.driver],
  ])('sends no position to %s', async (_user, getUser) => {
    const job = await createJobInStatus(server, 'inTransit');
    const continuedJob = await handOver(job);
    const outsider = await subscribe(await getUser(job));
    const shipper = await subscribe(job.shipper);

    await postPings(continuedJob);

    await shipper.waitForMessage(isPositions);
    expect((await drainMessages(outsider)).filter(isPositions)).toEqual([]);
  });

  test('sends more positions than one notification holds', async () => {
    const shipper = await createShipper(server);
    const { messages, waitForMessage } = await subscribe(shipper);
    const updates = buildLongestUpdates(100, shipper.company.id);

    await publishPositions(server.context.database, updates);

    await waitForMessage(
      ({ positions }) => positions?.at(-1).deliveryId === updates.at(-1).position.deliveryId,
    );
    expect(messages.flatMap(({ positions = [] }) => positions)).toEqual(
      updates.map(({ position }) => position),
    );
  });
});

describe('access', () => {
  test.each([
    ['an unknown token', async () => 'unknown'],
    ['a user without a company', async () => (await createUser(server)).token],
  ])('closes the socket of %s', async (_user, getToken) => {
    const { closeCode, sendToken } = await openSocket();

    sendToken(await getToken());

    expect(await closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
  });

  test('closes the socket at sign-out', async () => {
    const shipper = await createShipper(server);
    const { closeCode } = await subscribe(shipper);

    await deleteCurrentSession(shipper);

    expect(await closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
  });

  test("closes a removed member's socket", async () => {
    const admin = await createShipper(server);
    const dispatcher = await addMember(admin, { role: 'dispatcher' });
    const { closeCode } = await subscribe(dispatcher);

    await removeMember(admin, dispatcher.member.uid);

    expect(await closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
  });

  test('tells a member with a new role that the profile changed, and keeps sending events', async () => {
    const admin = await createShipper(server);
    const dispatcher = await addMember(admin, { role: 'dispatcher' });
    const { waitForMessage } = await subscribe(dispatcher);

    await updateMember(admin, dispatcher.member.uid, { role: 'admin' });

    await waitForMessage(({ resource }) => resource === 'profile');
    const draft = await addDraft(admin);
    expect(await waitForMessage(({ id }) => id === draft.id)).toMatchObject({ resource: 'deliveries' });
  });
});

describe('connection', () => {
  test.each([
    ['is not JSON', 'hello', 1008],
    ['is too large', 'x'.repeat(2000), 1009],
  ])('closes when the first message %s', async (_fault, message, expectedCode) => {
    const { socket, closeCode } = await openSocket();

    socket.send(message);

    expect(await closeCode).toBe(expectedCode);
  });

  test('closes when no token arrives in 10 seconds', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const { closeCode } = await openSocket();

    vi.advanceTimersByTime(10_000);

    expect(await closeCode).toBe(1008);
  });

  test('sends a heartbeat', async () => {
    const shipper = await createShipper(server);
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const connection = await subscribe(shipper);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await drainMessages(connection)).toContainEqual({ type: 'heartbeat' });
  });

  test('drops a client that does not answer the heartbeat', async () => {
    const shipper = await createShipper(server);
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const { closeCode } = await subscribe(shipper, { autoPong: false });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await closeCode).toBe(1006);
  });

  test('drops a client that stops reading', async () => {
    const shipper = await createShipper(server);
    const { app, url } = await startSecondInstance();
    const { socket } = await subscribe(shipper, { url });
    const countConnections = promisify(app.server.getConnections.bind(app.server));
    const updates = buildLongestUpdates(2000, shipper.company.id);

    socket.pause();

    // The kernel buffers several megabytes before the server has to.
    for (let round = 0; round < 100 && (await countConnections()) > 0; round += 1) {
      await publishPositions(server.context.database, updates);
    }
    expect(await countConnections()).toBe(0);
  });

  describe('when the LISTEN connection is lost', () => {
    function terminateListener() {
      return server.context.pool.query(
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
      );
    }

    function subscribeWithRetry(user) {
      return vi.waitFor(() => subscribe(user), { timeout: 10_000, interval: 200 });
    }

    test('closes the sockets', async () => {
      const { closeCode } = await subscribeWithRetry(await createShipper(server));

      await terminateListener();

      expect(await closeCode).toBe(1013);
    });

    test('sends events again once it is restored', async () => {
      const shipper = await createShipper(server);
      const { closeCode } = await subscribeWithRetry(shipper);
      await terminateListener();
      await closeCode;
      const { waitForMessage } = await subscribeWithRetry(shipper);

      const draft = await addDraft(shipper);

      expect(await waitForMessage(({ id }) => id === draft.id)).toMatchObject({ type: 'changed' });
    });
  });
});
