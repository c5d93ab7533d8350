import { HEARTBEAT_INTERVAL_MS } from '@fleetbook/domain/events/events.schemas';
import { ConnectionError } from '@fleetbook/mobile/src/sync/api-client';
import { startConnectionRecovery } from '@fleetbook/mobile/src/sync/connection-recovery';
import { startLiveUpdates } from '@fleetbook/mobile/src/sync/live-updates';
import { TOKEN_KEY } from '@fleetbook/mobile/src/sync/session-storage';
import { createSync } from '@fleetbook/mobile/src/sync/sync';
import { QueryObserver } from '@tanstack/react-query';

import { createFakeDependencies } from '../../../dev/fakes/mobile/fake-dependencies';
import { UnconnectedWebSocket } from '../../../dev/fakes/mobile/unconnected-web-socket';

const PROFILE = { id: 'user-1', email: 'ewa@example.com', member: null, company: null };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The test plays the server's side of each socket in `sockets`. */
async function createSignedInSync() {
  const sockets = [];
  class ScriptedWebSocket extends UnconnectedWebSocket {
    send = jest.fn();
    constructor(url) {
      super(url);
      sockets.push(this);
    }
    receive(message) {
      this.onmessage({ data: JSON.stringify(message) });
    }
  }
  const fetch = jest.fn(async () => new Response(JSON.stringify(PROFILE)));
  const dependencies = createFakeDependencies({ WebSocket: ScriptedWebSocket, fetch });
  await dependencies.secureStorage.setItem(TOKEN_KEY, 'secret-token');
  const sync = createSync(dependencies);
  await sync.session.restore();
  return { sync, dependencies, sockets, fetch };
}

async function startSocket() {
  const context = await createSignedInSync();
  startLiveUpdates(context.sync, context.dependencies);
  return context;
}

/** Mounts a query whose data is the number of its fetches so far. */
async function observeQuery(sync, resource, queryFn = undefined) {
  let fetchCount = 0;
  const observer = new QueryObserver(sync.queryCache.queryClient, {
    queryKey: [resource, 'list'],
    queryFn: queryFn ?? (async () => ++fetchCount),
  });
  observer.subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
  return () => observer.getCurrentResult().data;
}

describe('socket', () => {
  test('sends the token as the first message and not in the URL', async () => {
    const { sockets } = await startSocket();

    sockets[0].onopen();
    await jest.advanceTimersByTimeAsync(0);

    expect(sockets[0].url).toBe('ws://localhost/v1/events');
    expect(sockets[0].send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret-token"}');
  });

  test('reconnects within a second of a close', async () => {
    const { sockets } = await startSocket();

    sockets[0].onclose({ code: 1006 });
    await jest.advanceTimersByTimeAsync(1000);

    expect(sockets).toHaveLength(2);
  });

  test('is replaced after two missed heartbeats', async () => {
    const { sockets } = await startSocket();

    await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS);

    expect(sockets.map((socket) => socket.readyState === socket.CLOSED)).toEqual([true, false]);
  });

  test('stays open while heartbeats arrive', async () => {
    const { sockets } = await startSocket();

    for (let count = 0; count < 5; count++) {
      await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
      sockets[0].receive({ type: 'heartbeat' });
    }

    expect(sockets).toHaveLength(1);
  });

  test('is replaced at once after a network change', async () => {
    const { sockets, dependencies } = await startSocket();

    dependencies.network.setOnline(true);

    expect(sockets).toHaveLength(2);
  });

  test('is replaced at once when the app returns to the foreground', async () => {
    const { sockets, dependencies } = await startSocket();
    dependencies.appLifecycle.setForeground(false);

    dependencies.appLifecycle.setForeground(true);

    expect(sockets).toHaveLength(2);
  });
});

describe('events', () => {
  test('a new connection refetches every open query', async () => {
    const { sync, sockets } = await startSocket();
    const getTruckFetchCount = await observeQuery(sync, 'trucks');
    const getInvoiceFetchCount = await observeQuery(sync, 'invoices');

    sockets[0].receive({ type: 'ready' });
    await jest.advanceTimersByTimeAsync(0);

    expect([getTruckFetchCount(), getInvoiceFetchCount()]).toEqual([2, 2]);
  });

  test('a burst of changes refetches only its resource, once', async () => {
    const { sync, sockets } = await startSocket();
    const getTruckFetchCount = await observeQuery(sync, 'trucks');
    const getInvoiceFetchCount = await observeQuery(sync, 'invoices');

    for (let id = 0; id < 50; id++) sockets[0].receive({ type: 'changed', resource: 'trucks', id: `${id}` });
    await jest.advanceTimersByTimeAsync(1000);

    expect([getTruckFetchCount(), getInvoiceFetchCount()]).toEqual([2, 1]);
  });

  test("a change during a query's first fetch restarts it", async () => {
    const { sync, sockets } = await startSocket();
    const queryFn = jest
      .fn()
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockResolvedValue('current');
    const getData = await observeQuery(sync, 'trucks', queryFn);

    sockets[0].receive({ type: 'changed', resource: 'trucks', id: '1' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(getData()).toBe('current');
  });

  test("a position keeps the other deliveries' positions", async () => {
    const { sync, sockets } = await startSocket();
    const position = { lat: 52.2, lng: 21, speedKph: null, heading: null, at: '2027-01-11T09:00:00Z' };
    sockets[0].receive({ type: 'positions', positions: [{ ...position, deliveryId: 'first' }] });

    sockets[0].receive({ type: 'positions', positions: [{ ...position, deliveryId: 'second' }] });

    expect(sync.livePositions.getState()).toEqual({ first: position, second: position });
  });
});

test('repeats a failed read when the server answers again without a network change', async () => {
  const { sync, dependencies, fetch } = await createSignedInSync();
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  startConnectionRecovery(sync, dependencies);
  const queryFn = jest
    .fn()
    .mockRejectedValueOnce(new ConnectionError('No response'))
    .mockResolvedValue('current');
  const getData = await observeQuery(sync, 'trucks', queryFn);

  await jest.advanceTimersByTimeAsync(6000);

  expect(getData()).toBe('current');
});
