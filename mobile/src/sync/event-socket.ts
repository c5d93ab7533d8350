import {
  type ClientMessage,
  HEARTBEAT_INTERVAL_MS,
  type ServerMessage,
  serverMessageSchema,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@fleetbook/domain/events/events.schemas';

import type { AppDependencies } from '../ports/dependencies';
import { calculateBackoffMs } from './backoff';

const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface EventSocketOptions extends Pick<AppDependencies, 'serverUrl' | 'WebSocket'> {
  getToken: () => Promise<string | null>;
  onMessage: (message: ServerMessage) => void;
  onUnauthenticated: () => void;
}

export interface EventSocket {
  /** Replaces the current connection at once, and keeps reconnecting until `disconnect`. */
  connect: () => void;
  disconnect: () => void;
}

export function createEventSocket(options: EventSocketOptions): EventSocket {
  let currentSocket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    closeConnection();
    const socket = new options.WebSocket(`${options.serverUrl.replace(/^http/, 'ws')}/v1/events`);
    currentSocket = socket;
    restartTimer(openSocket, SILENCE_TIMEOUT_MS);

    socket.onopen = () => {
      sendToken(socket).catch(() => socket.close());
    };
    socket.onmessage = (event) => {
      restartTimer(openSocket, SILENCE_TIMEOUT_MS);
      const message = parseMessage(String(event.data));
      if (message?.type === 'ready') failureCount = 0;
      if (message !== undefined) options.onMessage(message);
    };
    // Every error is followed by a close event.
    socket.onerror = () => undefined;
    socket.onclose = (event) => {
      restartTimer(
        openSocket,
        calculateBackoffMs(failureCount, MIN_RECONNECT_DELAY_MS, MAX_RECONNECT_DELAY_MS),
      );
      failureCount += 1;
      if (event.code === UNAUTHENTICATED_CLOSE_CODE) options.onUnauthenticated();
    };
  }

  async function sendToken(socket: WebSocket): Promise<void> {
    const message: ClientMessage = { type: 'authenticate', token: (await options.getToken()) ?? '' };
    if (socket === currentSocket) socket.send(JSON.stringify(message));
  }

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeConnection(): void {
    clearTimeout(timer);
    if (currentSocket === null) return;
    currentSocket.onopen = currentSocket.onmessage = currentSocket.onclose = null;
    currentSocket.close();
    currentSocket = null;
  }

  return {
    connect: () => {
      failureCount = 0;
      openSocket();
    },
    disconnect: closeConnection,
  };
}

/** Returns undefined for a message that this version of the app does not know. */
function parseMessage(text: string): ServerMessage | undefined {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
