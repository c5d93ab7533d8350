import { type Resource, resourceSchema, type ServerMessage } from '@fleetbook/domain/events/events.schemas';

import type { AppDependencies } from '../ports/dependencies';
import type { Unsubscribe } from '../ports/subscription';
import { createEventSocket } from './event-socket';
import type { Sync } from './sync';

const CHANGE_BATCH_WINDOW_MS = 150;

/** Keeps the cache and positions current over the socket, while the app is online and in the foreground. */
export function startLiveUpdates(sync: Sync, dependencies: AppDependencies): Unsubscribe {
  const { serverUrl, WebSocket, network, appLifecycle } = dependencies;
  const changedResources = new Set<Resource>();
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchChangedResources(): void {
    void sync.refetchResources([...changedResources]);
    changedResources.clear();
  }

  function handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'ready':
        // Events sent while the socket was closed are lost.
        return void sync.refetchResources(resourceSchema.options);
      case 'changed':
        if (changedResources.size === 0)
          batchTimer = setTimeout(refetchChangedResources, CHANGE_BATCH_WINDOW_MS);
        return void changedResources.add(message.resource);
      case 'positions':
        return sync.livePositions.setState(
          Object.fromEntries(message.positions.map(({ deliveryId, ...position }) => [deliveryId, position])),
        );
      case 'heartbeat':
        return;
    }
  }

  const socket = createEventSocket({
    serverUrl,
    WebSocket,
    getToken: sync.session.getToken,
    onMessage: handleMessage,
    onUnauthenticated: () => void sync.refetchResources(['profile']),
  });

  /** A socket that survived the background or a network change can be dead without knowing it. */
  function resetConnection(): void {
    if (network.isOnline() && appLifecycle.isForeground()) socket.connect();
    else socket.disconnect();
  }

  const subscriptions = [network.subscribe(resetConnection), appLifecycle.subscribe(resetConnection)];
  resetConnection();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    socket.disconnect();
    clearTimeout(batchTimer);
    sync.livePositions.setState({}, true);
  };
}
