import { useOutboxConnection } from './use-outbox-connection';
import { useTripTracking } from './use-trip-tracking';

/** Runs the outbox and location tracking on every screen of a member who drives. */
export function TripSupervisor(): null {
  useOutboxConnection();
  useTripTracking();
  return null;
}
