import { randomUUID } from 'node:crypto';

import { ApiError, requireFound } from '@fleetbook/domain/common/errors';
import type { Company, CompanyInput, Profile } from '@fleetbook/domain/companies/companies.schemas';

import type { SessionContext } from '../../context';
import { getCompany, insertCompany } from './companies.queries';
import { insertMember, lockMembership } from './members.queries';

export async function getProfile({ database, session }: SessionContext): Promise<Profile> {
  const { userId, email, member } = session;
  return { id: userId, email, member, company: member && (await getCompany(database, member.companyId)) };
}

export function createCompany(
  { database, clock, session }: SessionContext,
  input: CompanyInput,
): Promise<Company> {
  const { id = randomUUID(), displayName, iban = null, ...fields } = input;

  return database.transaction().execute(async (transaction) => {
    const member = await lockMembership(transaction, session.userId);
    if (member?.companyId === id) return getCompany(transaction, id);
    if (member) throw new ApiError('already-member', `User ${session.userId} already belongs to a company`);

    const company = await insertCompany(transaction, {
      ...fields,
      id,
      iban,
      createdAt: clock.now().toISOString(),
    });
    const createdCompany = requireFound(company, 'company', id);
    await insertMember(transaction, { userId: session.userId, companyId: id, role: 'admin', displayName });
    return createdCompany;
  });
}
