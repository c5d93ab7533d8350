import type { CarrierRecord } from '@fleetbook/domain/carriers/carriers.schemas';
import { type AliasableExpression, sql } from 'kysely';

import type { Database, Transaction } from '../../database/database';

/** Selects the record of the carrier in `carrierIdColumn`. A carrier has no row until its first job ends. */
export function selectCarrierRecord(carrierIdColumn: string): AliasableExpression<CarrierRecord> {
  return sql<CarrierRecord>`(
    select json_build_object(
      'deliveredCount', coalesce(max(delivered_count), 0),
      'onTimeCount', coalesce(max(on_time_count), 0),
      'handedBackCount', coalesce(max(handed_back_count), 0)
    )
    from carrier_records
    where carrier_records.carrier_id = ${sql.ref(carrierIdColumn)}
  )`;
}

export async function readCarrierRecords(
  database: Database,
  carrierIds: string[],
): Promise<Map<string, CarrierRecord>> {
  const records = await database
    .selectFrom('carrierRecords')
    .selectAll()
    .where('carrierId', '=', sql<string>`any(${carrierIds})`)
    .execute();
  return new Map(records.map((record) => [record.carrierId, record]));
}

/** Locks the carrier's counters until commit, so call it after the job's own rows are locked. */
export async function incrementCarrierRecord(
  transaction: Transaction,
  carrierId: string,
  increments: Partial<CarrierRecord>,
): Promise<void> {
  await transaction
    .insertInto('carrierRecords')
    .values({ carrierId, ...increments })
    .onConflict((conflict) =>
      conflict.column('carrierId').doUpdateSet({
        deliveredCount: sql`carrier_records.delivered_count + excluded.delivered_count`,
        onTimeCount: sql`carrier_records.on_time_count + excluded.on_time_count`,
        handedBackCount: sql`carrier_records.handed_back_count + excluded.handed_back_count`,
      }),
    )
    .execute();
}
