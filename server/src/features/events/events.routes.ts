import websocket from '@fastify/websocket';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { listenToChannel } from './channel-listener';
import { createEventHub } from './event-hub';
import { EVENT_CHANNEL } from './publish';
import { receiveToken, startHeartbeat, TRY_AGAIN_LATER_CLOSE_CODE } from './sockets';

const MAX_CLIENT_MESSAGE_BYTES = 1024;

export const eventRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(websocket, {
    options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES },
    // ws has already begun to close the socket, with the code that names the client's fault.
    errorHandler: (error, _socket, request) => request.log.info(`Socket failed: ${error.message}`),
  });

  const hub = createEventHub(app.context);
  const listener = await listenToChannel(app.context, EVENT_CHANNEL, {
    // Only publish.ts writes to the channel, so the payload is an InstanceEvent.
    onNotification: (payload) => hub.dispatchEvent(JSON.parse(payload)),
    // A client that is not connected refetches later. One that is connected would miss events unaware.
    onConnectionLost: () =>
      app.websocketServer.clients.forEach((socket) => socket.close(TRY_AGAIN_LATER_CLOSE_CODE)),
  });
  app.addHook('onClose', listener.close);

  // The token comes in the first message, because a URL ends up in logs.
  app.get('/v1/events', { websocket: true, config: { access: 'public' } }, (socket) => {
    if (!listener.isListening()) return socket.close(TRY_AGAIN_LATER_CLOSE_CODE);

    receiveToken(socket, (token) => {
      startHeartbeat(socket);
      hub.addSocket(socket, token);
    });
  });
};
