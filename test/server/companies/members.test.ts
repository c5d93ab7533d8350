import { leaveCompany } from '@fleetbook/mobile/src/features/companies/account.api';
import {
  createInvite,
  getProfile,
  joinCompany,
  listInvites,
  listMembers,
  removeMember,
  updateMember,
} from '@fleetbook/mobile/src/features/companies/companies.api';
import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { getDriver } from '@fleetbook/mobile/src/features/fleet/drivers.api';
import { expect, test } from 'vitest';

import { collectOutcomes } from '../../support/server/collect-outcomes';
import {
  addDraft,
  addDriver,
  addMember,
  createAssignedJob,
  createCarrier,
  createJobInStatus,
  createShipper,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function createTeam(role) {
  const admin = await createShipper(server, { displayName: 'Ewa Lis' });
  return { admin, colleague: await addMember(admin, { role, displayName: 'Jan Mazur' }) };
}

test('lists the members by name, with role and email', async () => {
  const { admin, colleague } = await createTeam('dispatcher');

  expect((await listMembers(admin)).items).toMatchObject([
    { displayName: 'Ewa Lis', role: 'admin', email: admin.email },
    { displayName: 'Jan Mazur', role: 'dispatcher', email: colleague.email },
  ]);
});

test('pages the list', async () => {
  const { admin } = await createTeam('dispatcher');
  const { nextCursor } = await listMembers(admin, { limit: 1 });

  expect(await listMembers(admin, { cursor: nextCursor })).toMatchObject({
    items: [{ displayName: 'Jan Mazur' }],
    nextCursor: null,
  });
});

test('lets only an admin list, change and remove members', async () => {
  const { admin, colleague } = await createTeam('dispatcher');

  const outcomes = await collectOutcomes([
    listMembers(colleague),
    updateMember(colleague, colleague.member.uid, { role: 'admin' }),
    removeMember(colleague, admin.member.uid),
  ]);

  expect(outcomes).toEqual(['forbidden', 'forbidden', 'forbidden']);
});

test("hides another company's member", async () => {
  const { colleague } = await createTeam('dispatcher');
  const otherAdmin = await createShipper(server);

  const outcomes = await collectOutcomes([
    updateMember(otherAdmin, colleague.member.uid, { role: 'admin' }),
    removeMember(otherAdmin, colleague.member.uid),
  ]);

  expect(outcomes).toEqual(['not-found', 'not-found']);
});

test("applies a new role to the member's next request", async () => {
  const { admin, colleague } = await createTeam('admin');

  await updateMember(admin, colleague.member.uid, { role: 'dispatcher' });

  await expect(listMembers(colleague)).rejects.toMatchObject({ code: 'forbidden' });
});

test('refuses a role of the other company type', async () => {
  const { admin, colleague } = await createTeam('dispatcher');

  await expect(updateMember(admin, colleague.member.uid, { role: 'carrierManager' })).rejects.toMatchObject({
    fieldErrors: { role: 'A shipper does not have this role' },
  });
});

test('refuses the Driver role for a member without a Driver record', async () => {
  const admin = await createCarrier(server);
  const manager = await addMember(admin, { role: 'carrierManager' });

  await expect(updateMember(admin, manager.member.uid, { role: 'driver' })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('keeps the Driver record of a driver who becomes a manager', async () => {
  const admin = await createCarrier(server);
  const driver = await addDriver(admin);

  await updateMember(admin, driver.member.uid, { role: 'carrierManager' });

  expect((await getProfile(driver)).member).toMatchObject({
    role: 'carrierManager',
    driverId: driver.member.driverId,
  });
});

test.each([
  ['be demoted', (admin) => updateMember(admin, admin.member.uid, { role: 'dispatcher' })],
  ['be removed', (admin) => removeMember(admin, admin.member.uid)],
  ['leave', leaveCompany],
])('does not let the last admin %s while others remain', async (_action, sendRequest) => {
  const { admin } = await createTeam('dispatcher');

  await expect(sendRequest(admin)).rejects.toMatchObject({ code: 'last-admin' });
});

test('keeps one of two admins who leave at once', async () => {
  const { admin, colleague } = await createTeam('admin');
  await addMember(admin, { role: 'dispatcher' });

  expect(await collectOutcomes([leaveCompany(admin), leaveCompany(colleague)])).toEqual(['last-admin', 'ok']);
});

test('keeps one of two admins who demote each other at once', async () => {
  const { admin, colleague } = await createTeam('admin');

  const outcomes = await collectOutcomes([
    updateMember(admin, colleague.member.uid, { role: 'dispatcher' }),
    updateMember(colleague, admin.member.uid, { role: 'dispatcher' }),
  ]);

  expect(outcomes).toEqual(['forbidden', 'ok']);
});

test('keeps one of two admins who remove each other at once', async () => {
  const { admin, colleague } = await createTeam('admin');

  const outcomes = await collectOutcomes([
    removeMember(admin, colleague.member.uid),
    removeMember(colleague, admin.member.uid),
  ]);

  expect(outcomes).toEqual(['membership-required', 'ok']);
});

test("refuses a removed member's next request", async () => {
  const { admin, colleague } = await createTeam('dispatcher');
  const draft = await addDraft(colleague);

  await removeMember(admin, colleague.member.uid);

  await expect(getDelivery(colleague, draft.id)).rejects.toMatchObject({ code: 'membership-required' });
});

test('lets a removed member join another company', async () => {
  const { admin, colleague } = await createTeam('dispatcher');
  await removeMember(admin, colleague.member.uid);
  const invite = await createInvite(await createCarrier(server), { role: 'carrierManager' });

  const member = await joinCompany(colleague, { inviteCode: invite.code, displayName: 'Jan Mazur' });

  expect(member.companyId).toBe(invite.companyId);
});

test.each([
  ['removed', (admin, uid) => removeMember(admin, uid)],
  ['demoted', (admin, uid) => updateMember(admin, uid, { role: 'dispatcher' })],
])('revokes the invites that a %s admin created', async (_change, sendRequest) => {
  const { admin, colleague } = await createTeam('admin');
  await createInvite(colleague, { role: 'admin' });
  const ownInvite = await createInvite(admin, { role: 'dispatcher' });

  await sendRequest(admin, colleague.member.uid);

  expect((await listInvites(admin)).items).toEqual([ownInvite]);
});

test("returns a removed driver's upcoming job to booked", async () => {
  const { shipper, carrier, driver, delivery } = await createAssignedJob(server);

  await removeMember(carrier, driver.member.uid);

  expect(await getDelivery(shipper, delivery.id)).toMatchObject({
    status: 'booked',
    booking: { driver: null },
  });
});

test("keeps a removed driver's record, without the link", async () => {
  const carrier = await createCarrier(server);
  const { member } = await addDriver(carrier);

  await removeMember(carrier, member.uid);

  expect(await getDriver(carrier, member.driverId)).toMatchObject({
    name: 'Marek Kowal',
    memberUid: null,
    archived: false,
  });
});

test('refuses to remove a driver during a trip', async () => {
  const { carrier, driver } = await createJobInStatus(server, 'inTransit');

  await expect(removeMember(carrier, driver.member.uid)).rejects.toMatchObject({ code: 'trip-in-progress' });
});
