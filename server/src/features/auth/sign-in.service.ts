import { randomBytes, scrypt, type ScryptOptions, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import type { Session, SessionInput, SignInCodeInput } from '@fleetbook/domain/auth/auth.schemas';
import { ApiError } from '@fleetbook/domain/common/errors';
import { addMinutes } from 'date-fns/addMinutes';

import type { ServerContext } from '../../context';
import { claimSignInAttempt, consumeSignInCode, replaceSignInCode, upsertUser } from './auth.queries';
import { consumeRateLimit } from './rate-limit';
import { createSession } from './sessions.service';
import { createSignInEmail } from './sign-in-email';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const deriveKey = promisify<string, Buffer, number, ScryptOptions, Buffer>(scrypt);

function hashCode({ settings }: ServerContext, code: string, salt: Buffer): Promise<Buffer> {
  return deriveKey(code, salt, 32, { cost: settings.signInCodeHashCost });
}

export async function sendSignInCode(
  context: ServerContext,
  { email }: SignInCodeInput,
  ip: string,
): Promise<void> {
  await consumeRateLimit(context, `sign-in-codes:ip:${ip}`, context.settings.signInRequestsPerIpPerHour);
  await consumeRateLimit(
    context,
    `sign-in-codes:email:${email}`,
    context.settings.signInCodesPerEmailPerHour,
  );

  const code = context.signInCodeGenerator.generateCode();
  const salt = randomBytes(16);
  await replaceSignInCode(context.database, {
    email,
    salt,
    codeHash: await hashCode(context, code, salt),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES).toISOString(),
  });

  // Sent within the request, because a queued job would store the code.
  try {
    await context.mailer.sendEmail(createSignInEmail(email, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    context.logger.error({ err: error }, 'Cannot send a sign-in email');
    throw new ApiError('service-unavailable', 'The mail server did not accept the sign-in email');
  }
}

export async function signIn(
  context: ServerContext,
  { email, code }: SessionInput,
  ip: string,
): Promise<Session> {
  await consumeRateLimit(context, `sessions:ip:${ip}`, context.settings.signInRequestsPerIpPerHour);
  const now = context.clock.now();
  const invalidCodeError = new ApiError('invalid-sign-in-code', 'The code is wrong, expired or already used');

  const storedCode = await claimSignInAttempt(context.database, email, MAX_ATTEMPT_COUNT, now);
  if (!storedCode || !timingSafeEqual(await hashCode(context, code, storedCode.salt), storedCode.codeHash)) {
    throw invalidCodeError;
  }

  return context.database.transaction().execute(async (transaction) => {
    if (!(await consumeSignInCode(transaction, storedCode))) throw invalidCodeError;
    return createSession(transaction, await upsertUser(transaction, email, now), now);
  });
}
