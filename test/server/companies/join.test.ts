import {
  createInvite,
  joinCompany,
  revokeInvite,
} from '@fleetbook/mobile/src/features/companies/companies.api';
import { getDriver, updateDriver } from '@fleetbook/mobile/src/features/fleet/drivers.api';
import { expect, test } from 'vitest';

import { collectOutcomes } from '../../support/server/collect-outcomes';
import { addDriverRecord, createCarrier, createShipper, createUser } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function createOpenInvite() {
  const admin = await createShipper(server);
  return { admin, invite: await createInvite(admin, { role: 'dispatcher' }), user: await createUser(server) };
}

async function createDriverInvite() {
  const admin = await createCarrier(server);
  const driver = await addDriverRecord(admin);
  const invite = await createInvite(admin, { role: 'driver', driverId: driver.id });
  return { admin, driver, invite, user: await createUser(server) };
}

function joinWithCode(user, inviteCode) {
  return joinCompany(user, { inviteCode, displayName: 'Jan Mazur' });
}

test("gives the new member the invite's company and role", async () => {
  const { admin, invite, user } = await createOpenInvite();

  expect(await joinWithCode(user, invite.code)).toMatchObject({
    companyId: admin.company.id,
    role: 'dispatcher',
    displayName: 'Jan Mazur',
  });
});

test('ignores case, spaces and hyphens in the code', async () => {
  const { invite, user } = await createOpenInvite();
  const typedCode = ` ${invite.code.slice(0, 4)} - ${invite.code.slice(4)} `.toLowerCase();

  expect(await joinWithCode(user, typedCode)).toMatchObject({ companyId: invite.companyId });
});

test('links a driver to the Driver record', async () => {
  const { admin, driver, invite, user } = await createDriverInvite();

  const member = await joinWithCode(user, invite.code);

  expect(await getDriver(admin, driver.id)).toMatchObject({ memberUid: member.uid });
});

test('admits one of eight users who send the same code at once', async () => {
  const { invite } = await createOpenInvite();
  const users = await Promise.all(Array.from({ length: 8 }, () => createUser(server)));

  const outcomes = await collectOutcomes(users.map((user) => joinWithCode(user, invite.code)));

  expect(outcomes).toEqual([...Array(7).fill('invalid-invite-code'), 'ok']);
});

test('returns the same member for a replayed join', async () => {
  const { invite, user } = await createOpenInvite();
  const member = await joinWithCode(user, invite.code);

  expect(await joinWithCode(user, invite.code)).toEqual(member);
});

test('accepts a code for 7 days', async () => {
  const { invite, user } = await createOpenInvite();
  server.clock.advance({ days: 6, hours: 23, minutes: 59 });

  await expect(joinWithCode(user, invite.code)).resolves.toMatchObject({ active: true });
});

test('refuses a code after 7 days', async () => {
  const { invite, user } = await createOpenInvite();
  server.clock.advance({ days: 7 });

  await expect(joinWithCode(user, invite.code)).rejects.toMatchObject({ code: 'invalid-invite-code' });
});

test('refuses a revoked code', async () => {
  const { admin, invite, user } = await createOpenInvite();
  await revokeInvite(admin, invite.id);

  await expect(joinWithCode(user, invite.code)).rejects.toMatchObject({ code: 'invalid-invite-code' });
});

test('refuses to revoke a code that has been used', async () => {
  const { admin, invite, user } = await createOpenInvite();
  await joinWithCode(user, invite.code);

  await expect(revokeInvite(admin, invite.id)).rejects.toMatchObject({ code: 'invalid-transition' });
});

test('refuses the code of a driver who has since been archived', async () => {
  const { admin, driver, invite, user } = await createDriverInvite();
  await updateDriver(admin, driver.id, { archived: true });

  await expect(joinWithCode(user, invite.code)).rejects.toMatchObject({ code: 'invalid-invite-code' });
});

test('refuses a member of another company', async () => {
  const { invite } = await createOpenInvite();

  await expect(joinWithCode(await createCarrier(server), invite.code)).rejects.toMatchObject({
    code: 'already-member',
  });
});

test('refuses even the right code after ten wrong ones in an hour', async () => {
  const { invite, user } = await createOpenInvite();
  await collectOutcomes(Array.from({ length: 10 }, () => joinWithCode(user, '00000000')));

  await expect(joinWithCode(user, invite.code)).rejects.toMatchObject({ code: 'rate-limited' });
});
