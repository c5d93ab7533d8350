import { hash, randomBytes } from 'node:crypto';

import type { Session } from '@fleetbook/domain/auth/auth.schemas';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { AuthenticatedSession, ServerContext, SessionContext } from '../../context';
import type { Transaction } from '../../database/database';
import { publishAccessChange } from '../events/publish';
import { deleteSessions, insertSession, type SessionFilter, updateSessionLastUse } from './auth.queries';
import { loadSession } from './session-loader';

export const MAX_IDLE_TIME_MS = 90 * millisecondsInDay;

function hashToken(token: string): string {
  return hash('sha256', token, 'hex');
}

export async function createSession(transaction: Transaction, userId: string, now: Date): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(transaction, userId, Buffer.from(hashToken(token), 'hex'), now);
  return { token };
}

export async function authenticateToken(
  { database, pool, clock }: ServerContext,
  token: string,
): Promise<AuthenticatedSession | null> {
  const session = await loadSession({ database, pool }, hashToken(token));
  if (!session) return null;

  const now = clock.now();
  const idleTimeMs = now.getTime() - Date.parse(session.lastUsedAt);
  if (idleTimeMs > MAX_IDLE_TIME_MS) return null;
  // At most one write an hour, so that most requests write nothing.
  if (idleTimeMs > millisecondsInHour) await updateSessionLastUse(database, session.id, now);
  return session;
}

export function signOut(context: SessionContext): Promise<void> {
  return endSessions(context, { id: context.session.id });
}

export function signOutEverywhere(context: SessionContext): Promise<void> {
  return endSessions(context, { userId: context.session.userId });
}

function endSessions({ database, session }: SessionContext, filter: SessionFilter): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await deleteSessions(transaction, filter);
    await publishAccessChange(transaction, session.userId);
  });
}
