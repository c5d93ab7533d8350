import { requireFound } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { hasPermission } from '@fleetbook/domain/companies/permissions';
import type { CurrentBooking, Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { sql } from 'kysely';
import { jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import { readRequestInsights } from '../bookings/request-insights.queries';
import { readLastPositions } from '../tracking/positions.queries';
import { type DeliveryRow, readDeliveryRow } from './deliveries.queries';
import { readTimelineEvents } from './timeline.queries';

export async function readDelivery(
  database: Database,
  member: Member,
  deliveryId: string,
): Promise<Delivery> {
  const row = await readDeliveryRow(database, member, deliveryId);
  const [delivery] = await addDetails(database, member, [row]);
  return requireFound(delivery, 'delivery', deliveryId);
}

/** Completes rows that `member` can see into API resources, with a fixed number of queries. */
export async function addDetails(
  database: Database,
  member: Member,
  rows: DeliveryRow[],
): Promise<Delivery[]> {
  if (rows.length === 0) return [];

  const deliveryIds = rows.map((row) => row.id);
  const bookingIds = rows.flatMap((row) => row.bookingId ?? []);
  const [shippers, positions, bookings, events, insights] = await Promise.all([
    database
      .selectFrom('companies')
      .select(['id', 'name'])
      .where(
        'id',
        'in',
        rows.map((row) => row.shipperId),
      )
      .execute(),
    readLastPositions(database, deliveryIds),
    readCurrentBookings(database, member, bookingIds),
    readTimelineEvents(database, deliveryIds),
    readRequestInsights(database, member, rows),
  ]);

  return rows.map((row) => ({
    ...row,
    shipperName: requireFound(
      shippers.find(({ id }) => id === row.shipperId),
      'company',
      row.shipperId,
    ).name,
    booking: bookings.find(({ id }) => id === row.bookingId) ?? null,
    requestInsights: insights.get(row.id) ?? null,
    hasCapacityAlert: row.capacityAlertBy !== null,
    lastPos: positions.get(row.id) ?? null,
    timeline: events.filter((event) =>
      member.companyType === 'shipper'
        ? event.deliveryId === row.id
        : event.bookingId === row.bookingId && event.bookingId !== null,
    ),
  }));
}

async function readCurrentBookings(
  database: Database,
  member: Member,
  bookingIds: string[],
): Promise<CurrentBooking[]> {
  if (bookingIds.length === 0) return [];

  const bookings = await database
    .selectFrom('bookings')
    .innerJoin('companies', 'companies.id', 'bookings.carrierId')
    .innerJoin('trucks', 'trucks.id', 'bookings.truckId')
    .select(['bookings.id', 'state', 'carrierId', 'companies.name as carrierName', 'respondBy'])
    .select(({ ref, selectFrom }) => [
      jsonBuildObject({
        price: sql<string>`price::text`,
        currency: ref('bookings.currency'),
        ratePerKm: sql<string>`rate_per_km::text`,
        waitingRatePerHour: sql<string | null>`waiting_rate_per_hour::text`,
        isMinimumCharge: ref('isMinimumCharge'),
        distanceToPickupKm: ref('distanceToPickupKm'),
        counterPrice: sql<string | null>`case when state = 'pending' then counter_price::text end`,
        counterNote: ref('counterNote'),
        isNegotiated: sql<boolean>`price is not distinct from counter_price`,
      }).as('quote'),
      jsonBuildObject({
        id: ref('trucks.id'),
        plate: ref('plate'),
        type: ref('trucks.type'),
        payloadKg: ref('payloadKg'),
      }).as('truck'),
      jsonObjectFrom(
        selectFrom('drivers')
          .select([
            'drivers.id',
            'drivers.name',
            'drivers.phone',
            sql<boolean>`member_id is not null`.as('hasApp'),
          ])
          .whereRef('drivers.id', '=', 'bookings.driverId'),
      ).as('driver'),
    ])
    .where('bookings.id', 'in', bookingIds)
    .execute();

  return hasPermission(member, 'prices.read')
    ? bookings
    : bookings.map((booking) => ({ ...booking, quote: null }));
}
