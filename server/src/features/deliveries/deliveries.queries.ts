import { requireFound } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import {
  type Expression,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
  type Updateable,
} from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { DB, Deliveries } from '../../database/tables.generated';

export type DeliveryRow = Selectable<Deliveries>;

export function isVisibleTo(member: Member): Expression<SqlBool> {
  if (member.companyType === 'shipper') return sql`deliveries.shipper_id = ${member.companyId}`;
  if (member.role === 'driver') return sql`deliveries.driver_id = ${member.driverId}`;
  return sql`deliveries.carrier_id = ${member.companyId}`;
}

function selectDelivery(
  database: Database,
  deliveryId: string,
): SelectQueryBuilder<DB, 'deliveries', DeliveryRow> {
  return database.selectFrom('deliveries').selectAll().where('id', '=', deliveryId);
}

export function findDeliveryRow(
  database: Database,
  member: Member,
  deliveryId: string,
): Promise<DeliveryRow | undefined> {
  return selectDelivery(database, deliveryId).where(isVisibleTo(member)).executeTakeFirst();
}

export async function readDeliveryRow(
  database: Database,
  member: Member,
  deliveryId: string,
): Promise<DeliveryRow> {
  return requireFound(await findDeliveryRow(database, member, deliveryId), 'delivery', deliveryId);
}

export async function lockDelivery(
  transaction: Transaction,
  member: Member,
  deliveryId: string,
): Promise<DeliveryRow> {
  const delivery = await selectDelivery(transaction, deliveryId)
    .where(isVisibleTo(member))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(delivery, 'delivery', deliveryId);
}

/** Locks without an access check, for a caller that has reached the delivery through its own booking. */
export async function lockDeliveryById(transaction: Transaction, deliveryId: string): Promise<DeliveryRow> {
  const delivery = await selectDelivery(transaction, deliveryId).forNoKeyUpdate().executeTakeFirst();
  return requireFound(delivery, 'delivery', deliveryId);
}

export async function insertDeliveryIfAbsent(
  transaction: Transaction,
  delivery: Insertable<Deliveries> | Insertable<Deliveries>[],
): Promise<void> {
  await transaction
    .insertInto('deliveries')
    .values(delivery)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

export function saveDelivery(
  transaction: Transaction,
  deliveryId: string,
  update: Updateable<Deliveries>,
  now: Date,
): Promise<DeliveryRow> {
  return transaction
    .updateTable('deliveries')
    .set({ ...update, updatedAt: now.toISOString() })
    .where('id', '=', deliveryId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteDeliveryRow(transaction: Transaction, deliveryId: string): Promise<void> {
  await transaction.deleteFrom('deliveries').where('id', '=', deliveryId).execute();
}
