import { getDelivery, listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { createEventSocket } from '@fleetbook/mobile/src/sync/event-socket';
import { WebSocket } from 'ws';

import { retryUntilAnswered } from './retry';

export async function listAllDeliveries(user, cursor?) {
  const { items, nextCursor } = await listDeliveries(user, { limit: 100, cursor });
  return nextCursor === null ? items : [...items, ...(await listAllDeliveries(user, nextCursor))];
}

/** The app's own socket on one instance. `statusById` changes only when a message prompts a refetch. */
export function startLiveClient(user, instance) {
  const client = { statusById: {}, positionTimeById: {}, readyCount: 0 };
  let lastRefetch = Promise.resolve();

  // One at a time, so that an older answer never replaces a newer one.
  function queueRefetch(fetchDeliveries) {
    lastRefetch = lastRefetch.then(async () => {
      for (const { id, status } of await retryUntilAnswered(fetchDeliveries)) client.statusById[id] = status;
    });
  }

  const socket = createEventSocket({
    serverUrl: instance.url,
    WebSocket,
    getToken: async () => user.token,
    onMessage: ({ type, resource, id, positions = [] }) => {
      for (const { deliveryId, at } of positions) client.positionTimeById[deliveryId] = at;
      if (resource === 'deliveries') queueRefetch(async () => [await getDelivery(user, id)]);
      if (type !== 'ready') return;
      client.readyCount += 1;
      queueRefetch(() => listAllDeliveries(user));
    },
    onUnauthenticated: () => {
      throw new Error('The server refused a valid session, which would sign the user out');
    },
  });
  socket.connect();
  return Object.assign(client, socket);
}
