import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '../../ports/dependencies';
import type { EntryGroup, StoredEntry } from '../../ports/outbox-store';
import type { Unsubscribe } from '../../ports/subscription';
import { coalesceCalls } from '../coalesce-calls';
import { type Acknowledgement, createAcknowledgements } from './acknowledgements';
import { deleteEntries } from './delete-entries';
import type { OutboxEntry, QueueName, StatusEntry } from './outbox-entry';
import { createOutboxQueue, type OutboxQueue } from './outbox-queue';

export interface OutboxState {
  /** False until the open member's entries have been read. */
  isLoaded: boolean;
  groups: EntryGroup[];
  acknowledgements: Acknowledgement[];
  /** A stored status that is not sent yet, so that the driver can undo it. The next `flush` releases it. */
  heldStatus: StatusEntry | null;
  /** True from a failed request until nothing is pending. */
  isDelayed: boolean;
}

export interface Outbox {
  store: StoreApi<OutboxState>;
  /** While open, `store` describes this member's entries, and timers and device events trigger flushes. */
  open: (ownerId: string, onFailure: (error: unknown) => void) => Unsubscribe;
  /** Resolves once the entries are durable. It sends nothing. */
  append: (ownerId: string, entries: readonly OutboxEntry[]) => Promise<void>;
  /** Sends both queues now. Never rejects. */
  flush: () => Promise<void>;
  /** Respects the backoff and the held status, and does not wait for photos. Never rejects. */
  flushIfDue: () => Promise<void>;
  retryRefused: (ownerId: string, deliveryId: string) => Promise<void>;
  discard: (
    ownerId: string,
    deliveryId: string,
    isDiscarded: (stored: StoredEntry) => boolean,
  ) => Promise<void>;
}

const CLOSED_STATE: OutboxState = {
  isLoaded: false,
  groups: [],
  acknowledgements: [],
  heldStatus: null,
  isDelayed: false,
};

export function createOutbox(
  dependencies: AppDependencies,
  onTripEnded: (deliveryId: string) => Promise<void>,
): Outbox {
  const { outboxStore, keyValueStorage, network, appLifecycle } = dependencies;
  const store = createStore(() => CLOSED_STATE);
  const retryTimers = new Map<QueueName, ReturnType<typeof setTimeout>>();
  let observer: { ownerId: string; onFailure: (error: unknown) => void } | null = null;

  const refreshState = coalesceCalls(async () => {
    const ownerId = observer?.ownerId;
    if (ownerId === undefined) return;
    // An acknowledgement is written before its entry is deleted, so this order never misses both.
    const groups = await outboxStore.readGroups(ownerId);
    const acknowledgements = await createAcknowledgements(keyValueStorage).read();
    if (observer?.ownerId !== ownerId) return;
    const isDelayed = store.getState().isDelayed && groups.some(({ refusal }) => refusal === null);
    store.setState({ isLoaded: true, groups, acknowledgements, isDelayed });
  });

  function createQueue(name: QueueName): OutboxQueue {
    const queue = createOutboxQueue(dependencies, {
      name,
      isHeld: (entry) => entry.kind === 'status' && entry.id === store.getState().heldStatus?.id,
      onChange: refreshState,
      onTripEnded,
      onFailure(error, retryDelayMs) {
        if (observer === null) return;
        store.setState({ isDelayed: true });
        clearTimeout(retryTimers.get(name));
        retryTimers.set(name, setTimeout(queue.flush, retryDelayMs));
        // A slow photo upload does not mean that the server is unreachable.
        if (name === 'updates') observer.onFailure(error);
      },
    });
    return queue;
  }

  const updateQueue = createQueue('updates');
  const photoQueue = createQueue('photos');

  async function flushOutbox(): Promise<void> {
    store.setState({ heldStatus: null });
    await Promise.all([updateQueue.flush(), photoQueue.flush()]);
  }

  return {
    store,
    flush: flushOutbox,
    open(ownerId, onFailure) {
      observer = { ownerId, onFailure };
      const subscriptions = [
        network.subscribe((isOnline) => isOnline && void flushOutbox()),
        // Also on leaving the foreground, where the timer that releases a held status may not fire.
        appLifecycle.subscribe(() => void flushOutbox()),
      ];
      void refreshState().then(flushOutbox);

      return () => {
        observer = null;
        subscriptions.forEach((unsubscribe) => unsubscribe());
        retryTimers.forEach((timer) => clearTimeout(timer));
        store.setState(CLOSED_STATE);
      };
    },
    async append(ownerId, entries) {
      await outboxStore.append(ownerId, entries);
      await refreshState();
    },
    flushIfDue() {
      void photoQueue.flushIfDue();
      return updateQueue.flushIfDue();
    },
    async retryRefused(ownerId, deliveryId) {
      await outboxStore.setRefusal(await outboxStore.readJobEntries(ownerId, deliveryId), null);
      await refreshState();
      await flushOutbox();
    },
    async discard(ownerId, deliveryId, isDiscarded) {
      const entries = await outboxStore.readJobEntries(ownerId, deliveryId);
      await deleteEntries(dependencies, entries.filter(isDiscarded));
      await refreshState();
    },
  };
}
