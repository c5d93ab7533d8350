import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { ServerContext } from '../../context';
import { deleteExpiredInvites } from '../companies/invites.queries';
import { deleteExpiredRows } from './auth.queries';
import { MAX_IDLE_TIME_MS } from './sessions.service';

/** Deletes expired sign-in codes, sessions, rate-limit counters and invites. Requests check expiry themselves. */
export async function sweepExpiredCredentials({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await deleteExpiredRows(database, now, subMilliseconds(now, MAX_IDLE_TIME_MS));
  await deleteExpiredInvites(database, now);
}
