import { deleteCurrentSession } from '@fleetbook/mobile/src/features/auth/auth.api';
import { deleteAllSessions } from '@fleetbook/mobile/src/features/companies/account.api';
import { createInvite, getProfile } from '@fleetbook/mobile/src/features/companies/companies.api';
import { sweepExpiredCredentials } from '@fleetbook/server/features/auth/auth.jobs';
import { authenticateToken } from '@fleetbook/server/features/auth/sessions.service';
import { sendSignInCode } from '@fleetbook/server/features/auth/sign-in.service';
import { expect, test, vi } from 'vitest';

import { collectOutcomes } from '../../support/server/collect-outcomes';
import { dumpDatabase } from '../../support/server/dump-database';
import { createClient, createShipper, createUser } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

test('refuses an unknown token', async () => {
  await expect(getProfile(createClient(server, 'unknown'))).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('stores the token in no table', async () => {
  const { token } = await createUser(server);

  const encodings = [
    token,
    Buffer.from(token).toString('hex'),
    Buffer.from(token, 'base64url').toString('hex'),
  ];
  expect(await dumpDatabase(server)).not.toMatch(new RegExp(encodings.join('|')));
});

test('ends a session that was unused for more than 90 days', async () => {
  const user = await createUser(server);
  server.clock.advance({ hours: 90 * 24, seconds: 1 });

  await expect(getProfile(user)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('counts the 90 days from the last use', async () => {
  const user = await createUser(server);
  server.clock.advance({ days: 89 });
  await getProfile(user);
  server.clock.advance({ days: 89 });

  await expect(getProfile(user)).resolves.toMatchObject({ email: user.email });
});

test('signs out only the current device', async () => {
  const phone = await createUser(server);
  const tablet = await createUser(server, phone.email);

  await deleteCurrentSession(phone);

  await expect(getProfile(phone)).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(getProfile(tablet)).resolves.toMatchObject({ email: phone.email });
});

test("signs out all of the user's devices and nobody else's", async () => {
  const phone = await createUser(server);
  const tablet = await createUser(server, phone.email);
  const otherUser = await createUser(server);

  await deleteAllSessions(phone);

  expect(await collectOutcomes([phone, tablet].map(getProfile))).toEqual([
    'unauthenticated',
    'unauthenticated',
  ]);
  await expect(getProfile(otherUser)).resolves.toMatchObject({ email: otherUser.email });
});

test('gives each of several concurrent lookups its own session', async () => {
  const [first, second] = [await createUser(server), await createUser(server)];
  const tokens = [second.token, 'unknown', first.token, second.token];

  const sessions = await Promise.all(tokens.map((token) => authenticateToken(server.context, token)));

  expect(sessions.map((session) => session?.email)).toEqual([
    second.email,
    undefined,
    first.email,
    second.email,
  ]);
});

test('reads concurrent lookups with one query', async () => {
  const users = [await createUser(server), await createUser(server), await createUser(server)];
  const connect = vi.spyOn(server.context.pool, 'connect');

  await Promise.all(users.map((user) => authenticateToken(server.context, user.token)));

  expect(connect).toHaveBeenCalledOnce();
});

test.each(['signInCodes', 'sessions', 'rateLimits', 'invites'])(
  'deletes expired rows from %s',
  async (table) => {
    await createInvite(await createShipper(server), { role: 'dispatcher' });
    await sendSignInCode(server.context, { email: 'unused@example.com' }, '127.0.0.1');
    server.clock.advance({ years: 1 });

    await sweepExpiredCredentials(server.context);

    expect(await server.context.database.selectFrom(table).selectAll().execute()).toEqual([]);
  },
);

test('deletes no row that is still valid', async () => {
  await createInvite(await createShipper(server), { role: 'dispatcher' });
  await sendSignInCode(server.context, { email: 'unused@example.com' }, '127.0.0.1');
  const rowsBefore = await dumpDatabase(server);

  await sweepExpiredCredentials(server.context);

  expect(await dumpDatabase(server)).toBe(rowsBefore);
});
