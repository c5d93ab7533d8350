import type { Resource } from '@fleetbook/domain/events/events.schemas';
import type { Position } from '@fleetbook/domain/tracking/tracking.schemas';
import { sql } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import { splitIntoChunks } from '../../split-into-chunks';

export const EVENT_CHANNEL = 'fleetbook_events';

/** A NOTIFY payload must be under 8,000 bytes, and an update serializes to at most 420. */
const MAX_UPDATES_PER_PAYLOAD = 18;

/** The office members of `companyIds`, and the members linked to `driverIds`. */
export interface Audience {
  companyIds: string[];
  driverIds?: string[];
}

export interface PositionUpdate {
  position: Position & { deliveryId: string };
  audience: Audience;
}

export type InstanceEvent =
  | { type: 'positions'; updates: PositionUpdate[] }
  | { type: 'changed'; resource: Resource; id: string; audience: Audience }
  | { type: 'accessChanged'; userId: string };

async function publishEvents(database: Database, events: InstanceEvent[]): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    database,
  );
}

/** Tells the audience's sockets, on every instance, to refetch. PostgreSQL delivers it at commit. */
export function publishChange(
  transaction: Transaction,
  resource: Resource,
  id: string,
  audience: Audience,
): Promise<void> {
  return publishEvents(transaction, [{ type: 'changed', resource, id, audience }]);
}

/** Makes the user's sockets authenticate again, after a change of session, membership, role or driver link. */
export function publishAccessChange(transaction: Transaction, userId: string): Promise<void> {
  return publishEvents(transaction, [{ type: 'accessChanged', userId }]);
}

export function publishPositions(database: Database, updates: PositionUpdate[]): Promise<void> {
  const chunks = splitIntoChunks(updates, MAX_UPDATES_PER_PAYLOAD);
  return publishEvents(
    database,
    chunks.map((chunk) => ({ type: 'positions', updates: chunk })),
  );
}
