import pg from 'pg';

import type { ServerContext } from '../../context';

const RECONNECT_DELAY_MS = 1000;
const HEALTH_CHECK_INTERVAL_MS = 10_000;

interface ChannelHandlers {
  onNotification: (payload: string) => void;
  /** Notifications sent from now until `isListening` is true again are lost. */
  onConnectionLost: () => void;
}

export interface ChannelListener {
  isListening: () => boolean;
  close: () => Promise<void>;
}

/** Holds one LISTEN connection outside the pool, and replaces it when it fails. Resolves after the first attempt. */
export async function listenToChannel(
  { pool, logger }: ServerContext,
  channel: string,
  { onNotification, onConnectionLost }: ChannelHandlers,
): Promise<ChannelListener> {
  let currentClient: pg.Client | undefined;
  let isListening = false;
  let timer: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    const client = new pg.Client({ ...pool.options, query_timeout: HEALTH_CHECK_INTERVAL_MS });
    currentClient = client;
    client.on('error', (error) => handleFailure(client, error));
    client.on('notification', ({ payload }) => onNotification(payload ?? ''));
    await client.connect().then(
      () => listen(client),
      (error: unknown) => handleFailure(client, error),
    );
  }

  /** Repeating LISTEN changes nothing, and detects a connection that failed without being closed. */
  async function listen(client: pg.Client): Promise<void> {
    try {
      await client.query(`listen ${channel}`);
    } catch (error) {
      return handleFailure(client, error);
    }
    if (client !== currentClient) return;
    isListening = true;
    timer = setTimeout(() => void listen(client), HEALTH_CHECK_INTERVAL_MS);
  }

  function handleFailure(client: pg.Client, error: unknown): void {
    if (client !== currentClient) return;
    logger.warn(`LISTEN connection failed, reconnecting in ${RECONNECT_DELAY_MS} ms: ${String(error)}`);
    void close();
    onConnectionLost();
    timer = setTimeout(() => void connect(), RECONNECT_DELAY_MS);
  }

  async function close(): Promise<void> {
    const client = currentClient;
    currentClient = undefined;
    isListening = false;
    clearTimeout(timer);
    await client?.end();
  }

  await connect();
  return { isListening: () => isListening, close };
}
