import type { Carrier, CarrierPreferenceInput } from '@fleetbook/domain/carriers/carriers.schemas';
import type { Page, PageQuery } from '@fleetbook/domain/common/common.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';

import type { RequestContext } from '../../context';
import { publishChange } from '../events/publish';
import { readCarrier, readMarkedCarrierPage, saveCarrierPreference } from './carriers.queries';

export function listMarkedCarriers(
  { database, member }: RequestContext,
  query: PageQuery,
): Promise<Page<Carrier>> {
  requirePermission(member, 'deliveries.manage');
  return readMarkedCarrierPage(database, member.companyId, query);
}

export function getCarrier({ database, member }: RequestContext, carrierId: string): Promise<Carrier> {
  requirePermission(member, 'deliveries.manage');
  return readCarrier(database, member.companyId, carrierId);
}

export function setCarrierPreference(
  { database, member }: RequestContext,
  carrierId: string,
  { preference }: CarrierPreferenceInput,
): Promise<Carrier> {
  requirePermission(member, 'deliveries.manage');
  const shipperId = member.companyId;

  return database.transaction().execute(async (transaction) => {
    const carrier = await readCarrier(transaction, shipperId, carrierId);
    await saveCarrierPreference(transaction, { shipperId, carrierId }, preference);
    // The preference changes the offers for the shipper's deliveries.
    await publishChange(transaction, 'deliveries', carrierId, { companyIds: [shipperId] });
    return { ...carrier, preference };
  });
}
