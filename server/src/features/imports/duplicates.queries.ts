import { sql, type SqlBool } from 'kysely';

import type { Transaction } from '../../database/database';

/**
 * Derives each valid row's delivery id (a version 8 UUID) from the company and the row's fingerprint, so a row is a
 * duplicate exactly when that delivery exists. Equal rows of one file are several truckloads: their count is in the id.
 */
export async function markDuplicates(
  transaction: Transaction,
  importId: string,
  shipperId: string,
): Promise<void> {
  await sql`
    with hashed as materialized (
      select import_id, row_number, encode(sha256(convert_to(
        ${shipperId} || fingerprint || rank() over (partition by fingerprint order by row_number), 'UTF8'
      )), 'hex') as hash
      from import_rows
      where import_id = ${importId} and fingerprint is not null
    ),
    identified as materialized (
      select import_id, row_number, new_id, coalesce(
        (select 'duplicate' from deliveries where id = new_id), 'ready'
      )::import_row_state as new_state
      from hashed, cast(left(hash, 12) || '8' || substr(hash, 13, 3) || '8' || substr(hash, 16, 15) as uuid) as new_id
    )
    update import_rows set delivery_id = new_id, state = new_state
    from identified
    where (import_rows.import_id, import_rows.row_number) = (identified.import_id, identified.row_number)
      and (delivery_id, state) is distinct from (new_id, new_state)
  `.execute(transaction);
}

/** Marks the ready rows that another import has created since `markDuplicates`. */
export async function markNewDuplicates(transaction: Transaction, importId: string): Promise<void> {
  await transaction
    .updateTable('importRows')
    .set({ state: 'duplicate' })
    .where('importId', '=', importId)
    .where('state', '=', 'ready')
    .where(sql<SqlBool>`(select true from deliveries where id = delivery_id)`)
    .execute();
}
