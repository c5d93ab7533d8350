import type { WebSocket } from '@fastify/websocket';
import { UNAUTHENTICATED_CLOSE_CODE } from '@fleetbook/domain/events/events.schemas';

import type { AuthenticatedSession, ServerContext } from '../../context';
import { authenticateToken } from '../auth/sessions.service';
import type { InstanceEvent, PositionUpdate } from './publish';
import { sendMessage, TRY_AGAIN_LATER_CLOSE_CODE } from './sockets';
import { createSubscriberIndex } from './subscriber-index';

interface Subscriber {
  socket: WebSocket;
  token: string;
}

interface EventHub {
  addSocket: (socket: WebSocket, token: string) => void;
  dispatchEvent: (event: InstanceEvent) => void;
}

/** Forwards each event to the sockets of this instance whose members may see it. */
export function createEventHub(context: ServerContext): EventHub {
  const index = createSubscriberIndex<Subscriber>();
  /** For each authentication in progress, the users whose access has changed since it began. */
  const pendingAuthentications = new Set<Set<string>>();

  /** An access change that commits during the query can be missing from its result, so the query repeats. */
  async function subscribe(subscriber: Subscriber): Promise<void> {
    const changedUserIds = new Set<string>();
    pendingAuthentications.add(changedUserIds);
    try {
      const session = await authenticateToken(context, subscriber.token);
      if (session && changedUserIds.has(session.userId)) await subscribe(subscriber);
      else admitSubscriber(subscriber, session);
    } catch (error) {
      context.logger.error({ err: error }, 'Socket authentication failed');
      subscriber.socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
    } finally {
      pendingAuthentications.delete(changedUserIds);
    }
  }

  function admitSubscriber(subscriber: Subscriber, session: AuthenticatedSession | null): void {
    const { socket } = subscriber;
    if (socket.readyState !== socket.OPEN) return;
    if (!session?.member) return socket.close(UNAUTHENTICATED_CLOSE_CODE);

    index.add(subscriber, session.userId, session.member);
    sendMessage(socket, { type: 'ready' });
  }

  /** The sockets receive nothing until they pass. The next `ready` makes them refetch what they missed. */
  function reauthenticateUser(userId: string): void {
    for (const changedUserIds of pendingAuthentications) changedUserIds.add(userId);

    for (const subscriber of index.findByUser(userId)) {
      index.remove(subscriber);
      void subscribe(subscriber).then(() =>
        sendMessage(subscriber.socket, { type: 'changed', resource: 'profile', id: userId }),
      );
    }
  }

  function dispatchPositions(updates: PositionUpdate[]): void {
    const positionsBySocket = new Map<WebSocket, PositionUpdate['position'][]>();
    for (const { position, audience } of updates) {
      for (const { socket } of index.findByAudience(audience)) {
        positionsBySocket.set(socket, [...(positionsBySocket.get(socket) ?? []), position]);
      }
    }
    for (const [socket, positions] of positionsBySocket)
      sendMessage(socket, { type: 'positions', positions });
  }

  return {
    addSocket(socket, token) {
      const subscriber = { socket, token };
      socket.once('close', () => index.remove(subscriber));
      void subscribe(subscriber);
    },
    dispatchEvent(event) {
      if (event.type === 'accessChanged') return reauthenticateUser(event.userId);
      if (event.type === 'positions') return dispatchPositions(event.updates);
      // During an upgrade, a newer instance can publish a type that this one does not know.
      if (event.type !== 'changed') return;

      for (const { socket } of index.findByAudience(event.audience)) {
        sendMessage(socket, { type: 'changed', resource: event.resource, id: event.id });
      }
    },
  };
}
