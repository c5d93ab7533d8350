import type { TimelineEvent } from '@fleetbook/domain/deliveries/timeline.schemas';
import type { Insertable } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { TimelineEvents } from '../../database/tables.generated';

export function readTimelineEvents(
  database: Database,
  deliveryIds: string[],
): Promise<(TimelineEvent & { deliveryId: string })[]> {
  return database
    .selectFrom('timelineEvents as events')
    .leftJoin('bookings', 'bookings.id', 'events.bookingId')
    .leftJoin('companies', 'companies.id', 'bookings.carrierId')
    .leftJoin('members', (join) =>
      join.onRef('members.id', '=', 'events.actorId').on('events.isRecordedByOffice', '=', true),
    )
    .select(['events.id', 'events.deliveryId', 'events.bookingId', 'events.type', 'events.at', 'events.note'])
    .select(['events.problem', 'companies.name as carrierName', 'members.displayName as recordedBy'])
    .where('events.deliveryId', 'in', deliveryIds)
    .orderBy('events.sequenceNumber')
    .execute();
}

export async function insertTimelineEvent(
  transaction: Transaction,
  event: Insertable<TimelineEvents>,
): Promise<void> {
  await transaction.insertInto('timelineEvents').values(event).execute();
}
