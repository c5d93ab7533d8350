import type { Transaction } from '../../database/database';

/** The counter row stays locked until commit, so concurrent Sends get consecutive numbers. */
export async function allocateSequenceNumber(
  transaction: Transaction,
  carrierId: string,
  year: number,
): Promise<number> {
  const { lastNumber } = await transaction
    .insertInto('invoiceCounters')
    .values({ carrierId, year, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['carrierId', 'year'])
        .doUpdateSet((builder) => ({ lastNumber: builder('invoiceCounters.lastNumber', '+', 1) })),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber;
}
