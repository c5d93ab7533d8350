import type { Database, Transaction } from '../../database/database';
import type { DeliveryRow } from '../deliveries/deliveries.queries';

export async function findLinkToken(database: Database, deliveryId: string): Promise<string | undefined> {
  const link = await database
    .selectFrom('trackingLinks')
    .select('token')
    .where('deliveryId', '=', deliveryId)
    .executeTakeFirst();
  return link?.token;
}

export async function insertLinkIfAbsent(
  transaction: Transaction,
  link: { deliveryId: string; token: string },
): Promise<void> {
  await transaction
    .insertInto('trackingLinks')
    .values(link)
    .onConflict((conflict) => conflict.column('deliveryId').doNothing())
    .execute();
}

export async function deleteLink(transaction: Transaction, deliveryId: string): Promise<void> {
  await transaction.deleteFrom('trackingLinks').where('deliveryId', '=', deliveryId).execute();
}

export function findLinkedDelivery(
  database: Database,
  token: string,
): Promise<(DeliveryRow & { shipperName: string }) | undefined> {
  return database
    .selectFrom('trackingLinks')
    .innerJoin('deliveries', 'deliveries.id', 'trackingLinks.deliveryId')
    .innerJoin('companies', 'companies.id', 'deliveries.shipperId')
    .selectAll('deliveries')
    .select('companies.name as shipperName')
    .where('token', '=', token)
    .executeTakeFirst();
}
