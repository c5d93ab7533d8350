import { randomUUID } from 'node:crypto';

import { sessionSchema } from '@fleetbook/domain/auth/auth.schemas';
import { emptyResponseSchema } from '@fleetbook/domain/common/common.schemas';
import { getProfile } from '@fleetbook/mobile/src/features/companies/companies.api';
import { createServer } from '@fleetbook/server/create-server';
import { expect, onTestFinished, test, vi } from 'vitest';

import { FIXED_SIGN_IN_CODE } from '../../../dev/fakes/server/fixed-code-generator';
import { collectOutcomes } from '../../support/server/collect-outcomes';
import { dumpDatabase } from '../../support/server/dump-database';
import { createClient, createUser } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const WRONG_CODE = '000000';

const server = await startTestServer();

function createEmail() {
  return `${randomUUID()}@example.com`;
}

function requestCode(email, instance = server) {
  return createClient(instance).send({
    method: 'POST',
    path: '/v1/sign-in-codes',
    body: { email },
    responseSchema: emptyResponseSchema.loose(),
  });
}

function verifyCode(email, code = FIXED_SIGN_IN_CODE, instance = server) {
  return createClient(instance).send({
    method: 'POST',
    path: '/v1/sessions',
    body: { email, code },
    responseSchema: sessionSchema,
  });
}

async function createEmailWithCode() {
  const email = createEmail();
  await requestCode(email);
  return email;
}

function sendWrongCodes(email, count) {
  return collectOutcomes(Array.from({ length: count }, () => verifyCode(email, WRONG_CODE)));
}

function generateNextCode(code) {
  vi.spyOn(server.context.signInCodeGenerator, 'generateCode').mockReturnValueOnce(code);
}

/** Starts another instance on the same database, with its own settings and no earlier request counted. */
async function startInstance(settings) {
  await server.context.database.deleteFrom('rateLimits').execute();
  const app = createServer({ ...server.context, settings: { ...server.context.settings, ...settings } });
  onTestFinished(() => app.close());
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

test('emails the code to the address', async () => {
  const email = await createEmailWithCode();

  expect(server.context.mailer.emails.at(-1)).toMatchObject({
    to: email,
    text: expect.stringContaining(FIXED_SIGN_IN_CODE),
  });
});

test('signs in to the same account whatever the case and surrounding spaces of the email', async () => {
  const user = await createUser(server, 'ewa.lis@example.com');

  const sameUser = await createUser(server, '  Ewa.Lis@Example.COM ');

  expect(await getProfile(sameUser)).toEqual(await getProfile(user));
});

test('answers a code request in the same way for a known and an unknown email', async () => {
  const user = await createUser(server);

  expect(await requestCode(user.email)).toEqual(await requestCode(createEmail()));
});

test('refuses a malformed email with a message for its field', async () => {
  await expect(requestCode('ewa@example.com\nBcc: x@example.com')).rejects.toMatchObject({
    fieldErrors: { email: 'Enter an email address, such as name@company.com' },
  });
});

test('refuses the code of another email', async () => {
  await createEmailWithCode();

  await expect(verifyCode(createEmail())).rejects.toMatchObject({ code: 'invalid-sign-in-code' });
});

test('accepts a code for 10 minutes', async () => {
  const email = await createEmailWithCode();
  server.clock.advance({ minutes: 9, seconds: 59 });

  await expect(verifyCode(email)).resolves.toHaveProperty('token');
});

test('refuses a code after 10 minutes', async () => {
  const email = await createEmailWithCode();
  server.clock.advance({ minutes: 10 });

  await expect(verifyCode(email)).rejects.toMatchObject({ code: 'invalid-sign-in-code' });
});

test('creates one session when a code is sent three times at once', async () => {
  const email = await createEmailWithCode();

  const outcomes = await collectOutcomes([verifyCode(email), verifyCode(email), verifyCode(email)]);

  expect(outcomes).toEqual(['invalid-sign-in-code', 'invalid-sign-in-code', 'ok']);
});

test('accepts the right code as the fifth attempt', async () => {
  const email = await createEmailWithCode();
  await sendWrongCodes(email, 4);

  await expect(verifyCode(email)).resolves.toHaveProperty('token');
});

test('refuses the right code after five concurrent wrong attempts', async () => {
  const email = await createEmailWithCode();
  await sendWrongCodes(email, 5);

  await expect(verifyCode(email)).rejects.toMatchObject({ code: 'invalid-sign-in-code' });
});

test('admits only five of 30 concurrent attempts to the comparison', async () => {
  const email = await createEmailWithCode();

  await sendWrongCodes(email, 30);

  const storedCode = await server.context.database
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  expect(storedCode.attemptCount).toBe(5);
});

test('allows new attempts with a new code', async () => {
  const email = await createEmailWithCode();
  await sendWrongCodes(email, 5);

  await requestCode(email);

  await expect(verifyCode(email)).resolves.toHaveProperty('token');
});

test('refuses the earlier code once a new one is sent', async () => {
  const email = await createEmailWithCode();
  generateNextCode('654321');

  await requestCode(email);

  await expect(verifyCode(email)).rejects.toMatchObject({ code: 'invalid-sign-in-code' });
});

test('stores the code in no table or job', async () => {
  generateNextCode('907153');

  await requestCode(createEmail());

  const hexCode = Buffer.from('907153').toString('hex');
  expect(await dumpDatabase(server)).not.toMatch(new RegExp(`\\b907153\\b|${hexCode}`));
});

test('stores different hashes for equal codes', async () => {
  const emails = [await createEmailWithCode(), await createEmailWithCode()];

  const [first, second] = await server.context.database
    .selectFrom('signInCodes')
    .select('codeHash')
    .where('email', 'in', emails)
    .execute();

  expect(first.codeHash).not.toEqual(second.codeHash);
});

test('reports the service as unavailable when the mail server fails', async () => {
  vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValueOnce(new Error('Connection refused'));

  await expect(requestCode(createEmail())).rejects.toMatchObject({ code: 'service-unavailable' });
});

test('limits the codes for one email across instances', async () => {
  const settings = { signInCodesPerEmailPerHour: 3 };
  const instances = [await startInstance(settings), await startInstance(settings)];
  const email = createEmail();

  const outcomes = await collectOutcomes(
    [...instances, ...instances].map((instance) => requestCode(email, instance)),
  );

  expect(outcomes).toEqual(['ok', 'ok', 'ok', 'rate-limited']);
});

test('allows a limited email again after an hour', async () => {
  const instance = await startInstance({ signInCodesPerEmailPerHour: 1 });
  const email = createEmail();
  await requestCode(email, instance);
  server.clock.advance({ hours: 1 });

  await expect(requestCode(email, instance)).resolves.toEqual({});
});

test('limits the code requests from one IP address', async () => {
  const instance = await startInstance({ signInRequestsPerIpPerHour: 2 });

  const outcomes = await collectOutcomes(
    Array.from({ length: 3 }, () => requestCode(createEmail(), instance)),
  );

  expect(outcomes).toEqual(['ok', 'ok', 'rate-limited']);
});

test('limits the sign-in attempts from one IP address', async () => {
  const instance = await startInstance({ signInRequestsPerIpPerHour: 1 });

  const outcomes = await collectOutcomes(
    Array.from({ length: 2 }, () => verifyCode(createEmail(), WRONG_CODE, instance)),
  );

  expect(outcomes).toEqual(['invalid-sign-in-code', 'rate-limited']);
});
