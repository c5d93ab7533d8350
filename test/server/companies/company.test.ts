import { randomUUID } from 'node:crypto';

import {
  createCompany,
  getProfile,
  updateCompany,
} from '@fleetbook/mobile/src/features/companies/companies.api';
import { getSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { expect, test } from 'vitest';

import { collectOutcomes } from '../../support/server/collect-outcomes';
import {
  addMember,
  addSlot,
  addTruck,
  buildCompanyInput,
  createCarrier,
  createShipper,
  createUser,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const NEW_IBAN = 'DE89370400440532013000';

const server = await startTestServer();

async function listEmailRecipients(companyName) {
  await server.runQueuedTasks();
  return server.context.mailer.emails
    .filter((email) => email.subject.includes(companyName))
    .map((email) => email.to);
}

test('makes the creator the admin', async () => {
  const user = await createUser(server);

  const company = await createCompany(user, buildCompanyInput({ displayName: 'Ewa Lis' }));

  expect(await getProfile(user)).toMatchObject({
    company,
    member: { role: 'admin', displayName: 'Ewa Lis' },
  });
});

test('returns the same company for a replayed create', async () => {
  const user = await createUser(server);
  const input = buildCompanyInput({ id: randomUUID() });
  const company = await createCompany(user, input);

  expect(await createCompany(user, input)).toEqual(company);
});

test("refuses a create with another company's id", async () => {
  const { company } = await createShipper(server);
  const user = await createUser(server);

  await expect(createCompany(user, buildCompanyInput({ id: company.id }))).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('gives a user one company when two are created at once', async () => {
  const user = await createUser(server);

  const outcomes = await collectOutcomes([
    createCompany(user, buildCompanyInput()),
    createCompany(user, buildCompanyInput()),
  ]);

  expect(outcomes).toEqual(['already-member', 'ok']);
});

test.each([
  ['name', { name: '  ' }],
  ['currency', { currency: 'XXX' }],
  ['timeZone', { timeZone: 'Europe/Atlantis' }],
  ['iban', { iban: 'DE89370400440532013001' }],
  ['type', { type: 'shipper' }],
])('refuses an update with an invalid %s', async (field, update) => {
  const carrier = await createCarrier(server);

  await expect(updateCompany(carrier, carrier.company.id, update)).rejects.toMatchObject({
    fieldErrors: { [field]: expect.any(String) },
  });
});

test('changes only the fields in the update', async () => {
  const carrier = await createCarrier(server);

  const company = await updateCompany(carrier, carrier.company.id, { name: 'Nordtrans Logistics' });

  expect(company).toEqual({ ...carrier.company, name: 'Nordtrans Logistics' });
});

test('stores an IBAN without spaces and in upper case', async () => {
  const carrier = await createCarrier(server);

  const company = await updateCompany(carrier, carrier.company.id, { iban: ' de89 3704 0044 0532 0130 00' });

  expect(company.iban).toBe(NEW_IBAN);
});

test('refuses an update by a manager', async () => {
  const manager = await addMember(await createCarrier(server), { role: 'carrierManager' });

  await expect(updateCompany(manager, manager.company.id, { iban: NEW_IBAN })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('hides another company from an update', async () => {
  const [carrier, otherCarrier] = [await createCarrier(server), await createCarrier(server)];

  await expect(updateCompany(carrier, otherCarrier.company.id, { iban: NEW_IBAN })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('emails every admin when the IBAN changes', async () => {
  const carrier = await createCarrier(server, { name: 'Baltic Haul' });
  const otherAdmin = await addMember(carrier, { role: 'admin' });
  await addMember(carrier, { role: 'carrierManager' });

  await updateCompany(carrier, carrier.company.id, { iban: NEW_IBAN });

  expect((await listEmailRecipients('Baltic Haul')).sort()).toEqual([carrier.email, otherAdmin.email].sort());
});

test('emails nobody when the same IBAN is saved again', async () => {
  const carrier = await createCarrier(server, { name: 'Vistula Cargo', iban: NEW_IBAN });

  await updateCompany(carrier, carrier.company.id, { iban: NEW_IBAN });

  expect(await listEmailRecipients('Vistula Cargo')).toEqual([]);
});

test("keeps a slot's currency when the company's changes", async () => {
  const carrier = await createCarrier(server, { currency: 'EUR' });
  const slot = await addSlot(carrier, await addTruck(carrier));

  await updateCompany(carrier, carrier.company.id, { currency: 'PLN' });

  expect(await getSlot(carrier, slot.id)).toMatchObject({ currency: 'EUR' });
});
