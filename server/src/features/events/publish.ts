import type { Resource } from '@fleetbook/domain/events/events.schemas';
import { sql } from 'kysely';

import type { Database, Transaction } from '../../database/database';

const EVENT_CHANNEL = 'fleetbook_events';

/** The office members of `companyIds`, and the members linked to `driverIds`. */
export interface Audience {
  companyIds: string[];
  driverIds?: string[];
}

type InstanceEvent =
  | { type: 'changed'; resource: Resource; id: string; audience: Audience }
  | { type: 'accessChanged'; userId: string };

async function publishEvent(database: Database, event: InstanceEvent): Promise<void> {
  await sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(database);
}

/** Tells the audience's sockets, on every instance, to refetch. PostgreSQL delivers it at commit. */
export function publishChange(
  transaction: Transaction,
  resource: Resource,
  id: string,
  audience: Audience,
): Promise<void> {
  return publishEvent(transaction, { type: 'changed', resource, id, audience });
}

/** Makes the user's sockets authenticate again, after a change of session, membership, role or driver link. */
export function publishAccessChange(transaction: Transaction, userId: string): Promise<void> {
  return publishEvent(transaction, { type: 'accessChanged', userId });
}
