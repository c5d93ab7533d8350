import { dateSchema, type Page } from '@fleetbook/domain/common/common.schemas';
import { requireFound } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import type { Slot, SlotListQuery } from '@fleetbook/domain/fleet/slots.schemas';
import type { TruckType } from '@fleetbook/domain/fleet/trucks.schemas';
import type { SelectQueryBuilder } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { DB } from '../../database/tables.generated';

const ORDERING = { column: 'toDate', idColumn: 'id', direction: 'asc', valueSchema: dateSchema } as const;

function selectSlots(database: Database, member: Member): SelectQueryBuilder<DB, 'slots', Slot> {
  return database
    .selectFrom('slots')
    .select([
      'id',
      'carrierId',
      'truckId',
      'fromDate as from',
      'toDate as to',
      'published',
      'acceptsReturnLoads',
    ])
    .select(['baseLat', 'baseLng', 'baseName', 'ratePerKm', 'minCharge', 'waitingRatePerHour', 'currency'])
    .where('carrierId', '=', member.companyId);
}

export async function readSlotPage(
  database: Database,
  member: Member,
  query: SlotListQuery,
): Promise<Page<Slot>> {
  const slots = await selectSlots(database, member)
    .where((builder) => builder.and({ truckId: query.truckId, published: query.published }))
    .where('toDate', '>=', query.endsOnOrAfter ?? '-infinity')
    .where(isAfterCursor(query.cursor, ORDERING))
    .orderBy('toDate')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return createPage(slots, query.limit, (slot) => ({ value: slot.to, id: slot.id }));
}

export async function readSlot(database: Database, member: Member, slotId: string): Promise<Slot> {
  const slot = await selectSlots(database, member).where('id', '=', slotId).executeTakeFirst();
  return requireFound(slot, 'slot', slotId);
}

export function findLastSlot(database: Database, member: Member, truckId: string): Promise<Slot | undefined> {
  return selectSlots(database, member)
    .where('truckId', '=', truckId)
    .orderBy('toDate', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function insertSlotIfAbsent(
  transaction: Transaction,
  slot: Slot,
  truckType: TruckType,
): Promise<void> {
  const { from, to, ...fields } = slot;
  await transaction
    .insertInto('slots')
    .values({ ...fields, fromDate: from, toDate: to, truckType })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

export async function saveSlot(transaction: Transaction, { from, to, ...fields }: Slot): Promise<void> {
  await transaction
    .updateTable('slots')
    .set({ ...fields, fromDate: from, toDate: to })
    .where('id', '=', fields.id)
    .execute();
}

export async function deleteSlotRow(transaction: Transaction, slotId: string): Promise<void> {
  // The delete sets `bookings.slot_id` to null, and the lock order puts a delivery before its booking.
  await transaction
    .selectFrom('deliveries')
    .select('id')
    .where('id', 'in', transaction.selectFrom('bookings').select('deliveryId').where('slotId', '=', slotId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await transaction.deleteFrom('slots').where('id', '=', slotId).execute();
}

export async function unpublishTruckSlots(transaction: Transaction, truckId: string): Promise<void> {
  await transaction.updateTable('slots').set({ published: false }).where('truckId', '=', truckId).execute();
}
