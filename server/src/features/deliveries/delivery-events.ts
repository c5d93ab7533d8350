import { randomUUID } from 'node:crypto';

import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import type { TimelineEventType } from '@fleetbook/domain/deliveries/timeline.schemas';
import type { Problem } from '@fleetbook/domain/problems/problems.schemas';
import type { Updateable } from 'kysely';

import type { Transaction } from '../../database/database';
import type { Deliveries } from '../../database/tables.generated';
import type { Clock } from '../../ports/clock';
import { clearEndedAlerts } from '../alerts/clear-alerts';
import { publishChange } from '../events/publish';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { type DeliveryRow, saveDelivery } from './deliveries.queries';
import { insertTimelineEvent } from './timeline.queries';

/** A request's context, or a sweep's, which has no member. */
export interface ActorContext {
  clock: Clock;
  member?: Member;
}

interface DeliveryEvent {
  type: TimelineEventType;
  update?: Updateable<Deliveries>;
  note?: string;
  problem?: Problem;
  id?: string;
  /** When the event happened, if the phone recorded it before now. */
  at?: Date;
  isRecordedByOffice?: boolean;
}

/** Every change of a locked delivery's state goes through here: update, timeline, sockets, notification, alerts. */
export async function applyDeliveryEvent(
  { clock, member }: ActorContext,
  transaction: Transaction,
  before: DeliveryRow,
  event: DeliveryEvent,
): Promise<DeliveryRow> {
  const now = clock.now();
  const after = await saveDelivery(transaction, before.id, event.update ?? {}, now);
  const bookingId = after.bookingId ?? before.bookingId;
  const actorUid = member?.uid ?? null;
  const note = event.note || null;

  await insertTimelineEvent(transaction, {
    id: event.id ?? randomUUID(),
    deliveryId: after.id,
    bookingId,
    driverId: after.driverId,
    type: event.type,
    at: (event.at ?? now).toISOString(),
    receivedAt: now.toISOString(),
    actorId: actorUid,
    isRecordedByOffice: event.isRecordedByOffice ?? false,
    note,
    problem: event.problem,
  });
  await publishDeliveryChange(transaction, after, before);
  if (bookingId !== null) {
    const driverIds = collectIds([after.driverId, before.driverId]);
    await enqueueNotification(transaction, {
      type: event.type,
      bookingId,
      driverIds,
      actorUid,
      note,
      problemType: event.problem?.type,
    });
  }
  return clearEndedAlerts(transaction, after, now);
}

type Parties = Pick<DeliveryRow, 'id' | 'shipperId'> & Partial<Pick<DeliveryRow, 'carrierId' | 'driverId'>>;

/** Also tells the carrier and driver of `before`, whose lists lose the delivery. */
export function publishDeliveryChange(
  transaction: Transaction,
  after: Parties,
  before = after,
): Promise<void> {
  return publishChange(transaction, 'deliveries', after.id, {
    companyIds: collectIds([after.shipperId, after.carrierId, before.carrierId]),
    driverIds: collectIds([after.driverId, before.driverId]),
  });
}

function collectIds(ids: (string | null | undefined)[]): string[] {
  return [...new Set(ids.filter((id) => typeof id === 'string'))];
}
