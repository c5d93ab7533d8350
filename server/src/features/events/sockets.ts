import type { WebSocket } from '@fastify/websocket';
import {
  clientMessageSchema,
  HEARTBEAT_INTERVAL_MS,
  type ServerMessage,
} from '@fleetbook/domain/events/events.schemas';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_BUFFERED_BYTES = 256_000;

const POLICY_VIOLATION_CLOSE_CODE = 1008;
export const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

/** Drops a client that has stopped reading. It refetches when it reconnects, so it loses nothing. */
export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** Calls `onToken` with the token in the client's first message, or closes the socket. */
export function receiveToken(socket: WebSocket, onToken: (token: string) => void): void {
  const timer = setTimeout(
    () => socket.close(POLICY_VIOLATION_CLOSE_CODE, `No token within ${AUTHENTICATION_TIMEOUT_MS} ms`),
    AUTHENTICATION_TIMEOUT_MS,
  );
  socket.once('close', () => clearTimeout(timer));
  socket.once('message', (data) => {
    clearTimeout(timer);
    const token = parseToken(String(data));
    if (token === undefined) socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Expected an "authenticate" message');
    else onToken(token);
  });
}

function parseToken(text: string): string | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(text)).token;
  } catch {
    return undefined;
  }
}

/** The message is for the app, which cannot see ping frames. A missing pong frame ends an unresponsive connection. */
export function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}
