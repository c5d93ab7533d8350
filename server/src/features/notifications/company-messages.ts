import type { Database } from '../../database/database';
import { getCompany } from '../companies/companies.queries';
import type { AddressedMessage } from './notification';

export async function createIbanMessages(
  database: Database,
  companyId: string,
  actorUid: string | null,
): Promise<AddressedMessage[]> {
  const company = await getCompany(database, companyId);
  const actor = await database
    .selectFrom('members')
    .select('displayName')
    .where('id', '=', actorUid)
    .executeTakeFirst();

  return [
    {
      category: null,
      audience: { officeOf: companyId },
      message: {
        title: `The bank account of ${company.name} was changed`,
        body: `${actor?.displayName ?? 'An admin'} changed the IBAN that new invoices show. If you did not expect this, correct it and review your company's members.`,
        facts: [['IBAN', company.iban ?? 'None']],
        path: '/account',
        data: { type: 'ibanChanged' },
      },
    },
  ];
}
