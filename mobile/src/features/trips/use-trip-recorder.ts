import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { OutboxState } from '../../sync/outbox/outbox';
import { getOwnerId } from '../../sync/outbox/outbox-owner';
import { useMember } from '../../sync/use-session';
import type { TripRecorder } from './trip-recorder';
import type { TrackerState } from './trip-tracker';

export const TripRecorderContext = createContext<TripRecorder | null>(null);

export function useTripRecorder(): TripRecorder {
  const recorder = useContext(TripRecorderContext);
  if (recorder === null) throw new Error('useTripRecorder was called outside TripRecorderContext');
  return recorder;
}

export function useOwnerId(): string {
  return getOwnerId(useMember());
}

export function useOutboxState(): OutboxState {
  return useStore(useTripRecorder().outbox.store);
}

export function useTrackerState(): TrackerState {
  return useStore(useTripRecorder().tracker.store);
}
