import { MAX_PINGS_PER_BATCH } from '@fleetbook/domain/tracking/tracking.schemas';

import type { AppDependencies } from '../../ports/dependencies';
import { createApiClient } from '../api-client';
import { calculateBackoffMs } from '../backoff';
import { coalesceCalls } from '../coalesce-calls';
import { hasErrorCode } from '../error-checks';
import { deleteEntries } from './delete-entries';
import type { OutboxEntry, QueueName } from './outbox-entry';
import { type Credentials, readCredentials } from './outbox-owner';
import { appliesToWholeJob, getRefusal, isJobLost } from './refusal';
import { type Batch, sendBatch, takeBatch } from './send-batch';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

interface QueueOptions {
  name: QueueName;
  /** A held entry stops the queue until the next flush. */
  isHeld: (entry: OutboxEntry) => boolean;
  onChange: () => Promise<void>;
  onTripEnded: (deliveryId: string) => Promise<void>;
  onFailure: (error: unknown, retryDelayMs: number) => void;
}

/** Neither function rejects: a failure leaves the entries stored and is passed to `onFailure`. */
export interface OutboxQueue {
  flush: () => Promise<void>;
  /** Does nothing during a backoff. It compares times, because timers are unreliable in the background. */
  flushIfDue: () => Promise<void>;
}

/** Sends the signed-in member's entries of one queue in order, one request at a time. */
export function createOutboxQueue(dependencies: AppDependencies, options: QueueOptions): OutboxQueue {
  const { outboxStore, clock, serverUrl, fetch } = dependencies;
  let failureCount = 0;
  let backoff = { startMs: 0, durationMs: 0 };
  let rejectedToken: string | undefined;

  async function markRefused(ownerId: string, batch: Batch, refusal: string): Promise<void> {
    const { deliveryId, kind } = batch[0].entry;
    if (isJobLost(refusal)) await options.onTripEnded(deliveryId);
    // After refused pings the job's next status is still sent: it makes the server tell the offices.
    const entries =
      kind === 'status' && appliesToWholeJob(refusal)
        ? await outboxStore.readJobEntries(ownerId, deliveryId)
        : batch;
    await outboxStore.setRefusal(entries, refusal);
  }

  async function submitBatch({ ownerId, token }: Credentials, batch: Batch): Promise<void> {
    const client = createApiClient({ baseUrl: serverUrl, fetch, getToken: async () => token });
    try {
      await sendBatch(client, dependencies, batch, options.onTripEnded);
      await deleteEntries(dependencies, batch);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) rejectedToken = token;
      const refusal = getRefusal(error);
      if (refusal === null) throw error;
      await markRefused(ownerId, batch, refusal);
    }
  }

  /** Resolves with false when there is nothing to send. The member can change between two requests. */
  async function submitNextBatch(): Promise<boolean> {
    const credentials = await readCredentials(dependencies);
    if (credentials === null || credentials.token === rejectedToken) return false;

    const batch = takeBatch(
      await outboxStore.readPending(credentials.ownerId, options.name, MAX_PINGS_PER_BATCH),
    );
    if (batch === null || options.isHeld(batch[0].entry)) return false;

    await submitBatch(credentials, batch);
    return true;
  }

  const flush = coalesceCalls(async () => {
    try {
      while (await submitNextBatch()) {
        failureCount = 0;
        backoff.durationMs = 0;
        await options.onChange();
      }
    } catch (error) {
      const durationMs = calculateBackoffMs(failureCount, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
      backoff = { startMs: clock.now().getTime(), durationMs };
      failureCount += 1;
      options.onFailure(error, backoff.durationMs);
    }
  });

  async function flushIfDue(): Promise<void> {
    // The absolute value ends the backoff when the phone's clock is set back.
    if (Math.abs(clock.now().getTime() - backoff.startMs) >= backoff.durationMs) await flush();
  }

  return { flush, flushIfDue };
}
