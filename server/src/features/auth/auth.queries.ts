import type { Selectable } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { SignInCodes } from '../../database/tables.generated';

type SignInCode = Selectable<SignInCodes>;
export type SessionFilter = { id: string } | { userId: string };

export async function replaceSignInCode(database: Database, code: SignInCode): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(code))
    .execute();
}

/** Counts the attempt in the statement that reads the code, so that concurrent attempts cannot exceed the limit. */
export function claimSignInAttempt(
  database: Database,
  email: string,
  maxAttemptCount: number,
  now: Date,
): Promise<SignInCode | undefined> {
  return database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', maxAttemptCount)
    .where('expiresAt', '>', now.toISOString())
    .returningAll()
    .executeTakeFirst();
}

/** Returns false when a concurrent request has used or replaced the code. */
export async function consumeSignInCode(transaction: Transaction, code: SignInCode): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('signInCodes')
    .where('email', '=', code.email)
    .where('codeHash', '=', code.codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function upsertUser(transaction: Transaction, email: string, now: Date): Promise<string> {
  const { id } = await transaction
    .insertInto('users')
    .values({ email, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function insertSession(
  transaction: Transaction,
  userId: string,
  tokenHash: Buffer,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('sessions')
    .values({ userId, tokenHash, lastUsedAt: now.toISOString() })
    .execute();
}

export async function updateSessionLastUse(database: Database, sessionId: string, now: Date): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt: now.toISOString() })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSessions(transaction: Transaction, filter: SessionFilter): Promise<void> {
  await transaction
    .deleteFrom('sessions')
    .where((builder) => builder.and(filter))
    .execute();
}

export async function deleteExpiredRows(database: Database, now: Date, oldestLastUse: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now.toISOString()).execute();
  await database.deleteFrom('rateLimits').where('windowEnd', '<=', now.toISOString()).execute();
  await database.deleteFrom('sessions').where('lastUsedAt', '<', oldestLastUse.toISOString()).execute();
}
