import type { BookingListQuery } from '@fleetbook/domain/bookings/bookings.schemas';
import { type Page, timestampSchema } from '@fleetbook/domain/common/common.schemas';
import { requireFound } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import type { Insertable, Selectable, SelectQueryBuilder, Updateable } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { Bookings, DB } from '../../database/tables.generated';
import { type DeliveryRow, lockDeliveryById } from '../deliveries/deliveries.queries';

export type BookingRow = Selectable<Bookings>;
type NamedBookingRow = BookingRow & { carrierName: string };

export interface LockedBooking {
  delivery: DeliveryRow;
  booking: BookingRow;
}

const ORDERING = {
  column: 'bookings.createdAt',
  idColumn: 'bookings.id',
  direction: 'desc',
  valueSchema: timestampSchema,
} as const;

function selectBookings(
  database: Database,
  member: Member,
): SelectQueryBuilder<DB, 'bookings' | 'companies', NamedBookingRow> {
  return database
    .selectFrom('bookings')
    .innerJoin('companies', 'companies.id', 'bookings.carrierId')
    .selectAll('bookings')
    .select('companies.name as carrierName')
    .where(member.companyType === 'shipper' ? 'shipperId' : 'carrierId', '=', member.companyId);
}

export async function readBookingPage(
  database: Database,
  member: Member,
  query: BookingListQuery,
): Promise<Page<NamedBookingRow>> {
  const bookings = await selectBookings(database, member)
    .where((builder) => builder.and({ deliveryId: query.deliveryId, state: query.state }))
    .where(isAfterCursor(query.cursor, ORDERING))
    .orderBy('bookings.createdAt', 'desc')
    .orderBy('bookings.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return createPage(bookings, query.limit, (booking) => ({ value: booking.createdAt, id: booking.id }));
}

export function findBooking(
  database: Database,
  member: Member,
  bookingId: string,
): Promise<NamedBookingRow | undefined> {
  return selectBookings(database, member).where('bookings.id', '=', bookingId).executeTakeFirst();
}

export async function readBooking(
  database: Database,
  member: Member,
  bookingId: string,
): Promise<NamedBookingRow> {
  return requireFound(await findBooking(database, member, bookingId), 'booking', bookingId);
}

export async function lockDeliveryAndBooking(
  transaction: Transaction,
  { id, deliveryId }: Pick<BookingRow, 'id' | 'deliveryId'>,
): Promise<LockedBooking> {
  const delivery = await lockDeliveryById(transaction, deliveryId);
  const booking = await transaction
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return { delivery, booking };
}

/** Throws `not-found` unless the member's company is a party to the booking. */
export async function lockOwnBooking(
  transaction: Transaction,
  member: Member,
  bookingId: string,
): Promise<LockedBooking> {
  return lockDeliveryAndBooking(transaction, await readBooking(transaction, member, bookingId));
}

/** Ordered by delivery, which is the order for locking them. */
export function readPendingBookings(
  database: Database,
  filter: { truckId: string } | { dueBy: Date },
): Promise<BookingRow[]> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('state', '=', 'pending')
    .where((builder) =>
      'truckId' in filter
        ? builder('truckId', '=', filter.truckId)
        : builder('respondBy', '<=', filter.dueBy.toISOString()),
    )
    .orderBy('deliveryId')
    .execute();
}

/** Returns undefined when the id is taken. */
export function insertBooking(
  transaction: Transaction,
  booking: Insertable<Bookings>,
): Promise<BookingRow | undefined> {
  return transaction
    .insertInto('bookings')
    .values(booking)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function saveBooking(
  transaction: Transaction,
  bookingId: string,
  update: Updateable<Bookings>,
): Promise<void> {
  await transaction.updateTable('bookings').set(update).where('id', '=', bookingId).execute();
}
