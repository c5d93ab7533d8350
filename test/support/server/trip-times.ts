import { createJobInStatus } from './factories';

export const UNREACHABLE_POSITION = { lat: 25.2, lng: 55.3 };

/** Every test starts at 08:00. */
export function buildTimestamp(time) {
  return new Date(`2027-01-11T${time}Z`).toISOString();
}

export function buildPings(...times) {
  return times.map((time) => ({ at: buildTimestamp(time) }));
}

/** The trip starts at 08:00, and the clock then moves to `time`. */
export async function createTripAt(server, time, status = 'inTransit') {
  const job = await createJobInStatus(server, status);
  server.clock.setTime(buildTimestamp(time));
  return job;
}
