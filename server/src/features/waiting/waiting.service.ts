import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { assessPresence } from '@fleetbook/domain/waiting/presence';
import { getCompletedVisits } from '@fleetbook/domain/waiting/waiting-time';
import type { StopEvidence, WaitingEvidence } from '@fleetbook/domain/waiting/waiting.schemas';

import type { RequestContext } from '../../context';
import type { Database, Transaction } from '../../database/database';
import { readBooking } from '../bookings/bookings.queries';
import { readInvoice } from '../invoices/invoices.queries';
import { readEventRows } from '../tracking/trips.queries';
import { findArchivedPresence, insertArchivedPresence, readStops, readVisitPings } from './waiting.queries';

export async function getWaitingEvidence(
  { database, member }: RequestContext,
  invoiceId: string,
): Promise<WaitingEvidence> {
  requirePermission(member, 'prices.read');
  const { bookingId } = await readInvoice(database, member, invoiceId);
  const { deliveryId, waitingRatePerHour } = await readBooking(database, member, bookingId);
  return { waitingRatePerHour, stops: await readStopEvidence(database, deliveryId) };
}

/** Keeps what the pings show about each stop. Call it in the transaction that deletes them. */
export async function archivePresences(transaction: Transaction, deliveryId: string): Promise<void> {
  for (const stop of await readStopEvidence(transaction, deliveryId)) {
    await insertArchivedPresence(transaction, deliveryId, stop);
  }
}

/** Until the pings are deleted, presence is assessed on each request, because a phone can send them days late. */
async function readStopEvidence(database: Database, deliveryId: string): Promise<StopEvidence[]> {
  const delivery = await readStops(database, deliveryId);
  const timeline = await readEventRows(database, deliveryId);
  const stops: StopEvidence[] = [];
  for (const visit of getCompletedVisits({ ...delivery, timeline })) {
    const presence =
      (await findArchivedPresence(database, deliveryId, visit)) ??
      assessPresence(delivery[visit.stopKind], visit, await readVisitPings(database, deliveryId, visit));
    stops.push({ ...visit, presence });
  }
  return stops;
}
