import type { TimelineEvent } from '@fleetbook/domain/deliveries/timeline.schemas';
import type { Insertable } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { TimelineEvents } from '../../database/tables.generated';

export function readTimelineEvents(
  database: Database,
  deliveryIds: string[],
): Promise<(TimelineEvent & { deliveryId: string })[]> {
  return (
    database
      .selectFrom('timelineEvents as events')
      .select([
        'events.id',
        'events.deliveryId',
        'events.bookingId',
        'events.type',
        'events.at',
        'events.note',
      ])
      .select('events.problem')
      // Subqueries are always index lookups. For a join, the planner can choose to read every member.
      .select(({ selectFrom }) => [
        selectFrom('bookings')
          .innerJoin('companies', 'companies.id', 'bookings.carrierId')
          .select('companies.name')
          .whereRef('bookings.id', '=', 'events.bookingId')
          .as('carrierName'),
        selectFrom('members')
          .select('displayName')
          .whereRef('members.id', '=', 'events.actorId')
          .where('events.isRecordedByOffice', '=', true)
          .as('recordedBy'),
      ])
      .where('events.deliveryId', 'in', deliveryIds)
      .orderBy('events.sequenceNumber')
      .execute()
  );
}

export async function insertTimelineEvent(
  transaction: Transaction,
  event: Insertable<TimelineEvents>,
): Promise<void> {
  await transaction.insertInto('timelineEvents').values(event).execute();
}
