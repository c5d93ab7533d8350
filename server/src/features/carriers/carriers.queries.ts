import type { Carrier, CarrierPreference } from '@fleetbook/domain/carriers/carriers.schemas';
import { type Page, type PageQuery, shortTextSchema } from '@fleetbook/domain/common/common.schemas';
import { requireFound } from '@fleetbook/domain/common/errors';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { DB } from '../../database/tables.generated';
import { selectCarrierRecord } from './records.queries';

const ORDERING = { column: 'name', idColumn: 'id', direction: 'asc', valueSchema: shortTextSchema } as const;

function selectCarriers(database: Database, shipperId: string): SelectQueryBuilder<DB, 'companies', Carrier> {
  const preference = selectPreferences(database, shipperId)
    .select(sql<string>`preference::text`.as('preference'))
    .where('carrierId', '=', sql.ref<string>('companies.id'));
  return database
    .selectFrom('companies')
    .select(['id', 'name', 'taxId', 'createdAt'])
    .select([
      sql<string>`address ->> 'city'`.as('city'),
      sql<string>`address ->> 'country'`.as('country'),
      sql<CarrierPreference>`coalesce(${preference}, 'standard')`.as('preference'),
      selectCarrierRecord('companies.id').as('record'),
    ])
    .where('type', '=', 'carrier');
}

function selectPreferences(
  database: Database,
  shipperId: string,
): SelectQueryBuilder<DB, 'carrierPreferences', object> {
  return database.selectFrom('carrierPreferences').where('shipperId', '=', shipperId);
}

export async function readCarrier(
  database: Database,
  shipperId: string,
  carrierId: string,
): Promise<Carrier> {
  const carrier = await selectCarriers(database, shipperId).where('id', '=', carrierId).executeTakeFirst();
  return requireFound(carrier, 'carrier', carrierId);
}

/** Lists the carriers that the shipper prefers or has blocked. */
export async function readMarkedCarrierPage(
  database: Database,
  shipperId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Carrier>> {
  const carriers = await selectCarriers(database, shipperId)
    .where('id', 'in', selectPreferences(database, shipperId).select('carrierId'))
    .where(isAfterCursor(cursor, ORDERING))
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(carriers, limit, (carrier) => ({ value: carrier.name, id: carrier.id }));
}

export async function readCarrierPreferences(
  database: Database,
  shipperId: string,
): Promise<Map<string, CarrierPreference>> {
  const rows = await selectPreferences(database, shipperId).select(['carrierId', 'preference']).execute();
  return new Map(rows.map(({ carrierId, preference }) => [carrierId, preference]));
}

/** The standard preference is stored as no row. */
export async function saveCarrierPreference(
  transaction: Transaction,
  key: { shipperId: string; carrierId: string },
  preference: CarrierPreference,
): Promise<void> {
  if (preference === 'standard') {
    await transaction
      .deleteFrom('carrierPreferences')
      .where((builder) => builder.and(key))
      .execute();
    return;
  }
  await transaction
    .insertInto('carrierPreferences')
    .values({ ...key, preference })
    .onConflict((conflict) => conflict.columns(['shipperId', 'carrierId']).doUpdateSet({ preference }))
    .execute();
}
