import { randomUUID } from 'node:crypto';

import { ApiError, createFieldError, requireFound } from '@fleetbook/domain/common/errors';
import type { Company, CompanyInput, CompanyUpdate } from '@fleetbook/domain/companies/companies.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';

import type { RequestContext, SessionContext } from '../../context';
import { publishAccessChange, publishChange } from '../events/publish';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { getCompany, insertCompany, saveCompany } from './companies.queries';
import { insertMember, lockActor, lockMembership } from './members.queries';

export function createCompany(
  { database, clock, session }: SessionContext,
  input: CompanyInput,
): Promise<Company> {
  const { id = randomUUID(), displayName, iban = null, ...fields } = input;

  return database.transaction().execute(async (transaction) => {
    const member = await lockMembership(transaction, session.userId);
    if (member?.companyId === id) return getCompany(transaction, id);
    if (member) throw new ApiError('already-member', `User ${session.userId} already belongs to a company`);

    const createdAt = clock.now().toISOString();
    const company = requireFound(
      await insertCompany(transaction, { ...fields, id, iban, createdAt }),
      'company',
      id,
    );
    await insertMember(transaction, { userId: session.userId, companyId: id, role: 'admin', displayName });
    await publishAccessChange(transaction, session.userId);
    return company;
  });
}

export function updateCompany(
  { database, member }: RequestContext,
  companyId: string,
  update: CompanyUpdate,
): Promise<Company> {
  requirePermission(member, 'company.manage');
  if (companyId !== member.companyId) throw new ApiError('not-found', `Cannot find company ${companyId}`);
  if (update.type !== undefined && update.type !== member.companyType) {
    throw createFieldError('type', 'A company cannot change between shipper and carrier');
  }

  return database.transaction().execute(async (transaction) => {
    requirePermission(await lockActor(transaction, member), 'company.manage');
    const { iban: previousIban } = await getCompany(transaction, companyId);
    const company = await saveCompany(transaction, companyId, update);

    if (company.iban !== previousIban) {
      await enqueueNotification(transaction, { type: 'ibanChanged', companyId, actorUid: member.uid });
    }
    await publishChange(transaction, 'profile', companyId, { companyIds: [companyId] });
    return company;
  });
}
