import type { Database, Transaction } from '../../database/database';

/** Reserves `count` consecutive numbers and returns the first. */
export async function allocateDeliveryNumbers(
  database: Database,
  shipperId: string,
  count: number,
): Promise<number> {
  const { lastDeliveryNumber } = await database
    .updateTable('companies')
    .set((builder) => ({ lastDeliveryNumber: builder('lastDeliveryNumber', '+', count) }))
    .where('id', '=', shipperId)
    .returning('lastDeliveryNumber')
    .executeTakeFirstOrThrow();
  return lastDeliveryNumber - count + 1;
}

export function formatReference(deliveryNumber: number): string {
  return `D-${deliveryNumber}`;
}

export async function allocateReference(transaction: Transaction, shipperId: string): Promise<string> {
  return formatReference(await allocateDeliveryNumbers(transaction, shipperId, 1));
}
