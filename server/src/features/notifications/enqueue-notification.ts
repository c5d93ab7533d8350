import type { TimelineEventType } from '@fleetbook/domain/deliveries/timeline.schemas';
import { sql } from 'kysely';

import type { Transaction } from '../../database/database';

interface BookingNotification {
  /** `lateDriverReport`: a driver reported progress on a job that had been cancelled or reassigned. */
  type: TimelineEventType | 'requestOverdue' | 'lateDriverReport';
  bookingId: string;
  /** The drivers whom the event affects: the assigned one first, then the one replaced. */
  driverIds: string[];
  note: string | null;
}

interface InvoiceNotification {
  type: 'invoiceIssued' | 'invoicePaid' | 'invoiceVoided' | 'invoiceOverdue' | 'paymentReversed';
  invoiceId: string;
}

interface CompanyNotification {
  type: 'ibanChanged';
  companyId: string;
}

export type Notification = (BookingNotification | InvoiceNotification | CompanyNotification) & {
  /** The member who caused the event. Null for a sweep or webhook. */
  actorUid: string | null;
};

export async function enqueueNotification(
  transaction: Transaction,
  notification: Notification,
): Promise<void> {
  await sql`select graphile_worker.add_job('notify', ${JSON.stringify(notification)}::json)`.execute(
    transaction,
  );
}
