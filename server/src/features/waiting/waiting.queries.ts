import type { PresencePing } from '@fleetbook/domain/waiting/presence';
import type { Presence, StopEvidence, StopVisit } from '@fleetbook/domain/waiting/waiting.schemas';

import type { Database, Transaction } from '../../database/database';
import type { DeliveryRow } from '../deliveries/deliveries.queries';

export function readStops(
  database: Database,
  deliveryId: string,
): Promise<Pick<DeliveryRow, 'pickup' | 'dropoff'>> {
  return database
    .selectFrom('deliveries')
    .select(['pickup', 'dropoff'])
    .where('id', '=', deliveryId)
    .executeTakeFirstOrThrow();
}

export function readVisitPings(
  database: Database,
  deliveryId: string,
  { arrivedAt, leftAt }: StopVisit,
): Promise<PresencePing[]> {
  return database
    .selectFrom('pings')
    .select(['lat', 'lng', 'correctedAt as at', 'accuracyMeters'])
    .where('deliveryId', '=', deliveryId)
    .where('isPlausible', '=', true)
    .where((builder) => builder.between('correctedAt', arrivedAt, leftAt))
    .orderBy('correctedAt')
    .execute();
}

export async function findArchivedPresence(
  database: Database,
  deliveryId: string,
  { stopKind }: StopVisit,
): Promise<Presence | undefined> {
  const row = await database
    .selectFrom('archivedPresences')
    .select('presence')
    .where((builder) => builder.and({ deliveryId, stopKind }))
    .executeTakeFirst();
  return row?.presence;
}

export async function insertArchivedPresence(
  transaction: Transaction,
  deliveryId: string,
  { stopKind, presence }: StopEvidence,
): Promise<void> {
  await transaction.insertInto('archivedPresences').values({ deliveryId, stopKind, presence }).execute();
}
