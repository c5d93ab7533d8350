import type { AlertType } from '@fleetbook/domain/alerts/alerts.schemas';
import type { Offer } from '@fleetbook/domain/capacity/capacity.schemas';
import type { TimelineEventType } from '@fleetbook/domain/deliveries/timeline.schemas';
import type { NotificationCategory } from '@fleetbook/domain/notifications/notifications.schemas';
import type { ProblemType } from '@fleetbook/domain/problems/problems.schemas';

export interface BookingNotification {
  /** `lateDriverReport`: a driver reported progress on a job that had been cancelled or reassigned. */
  type:
    | TimelineEventType
    | Exclude<AlertType, 'problem'>
    | 'requestOverdue'
    | 'counterAccepted'
    | 'lateDriverReport';
  bookingId: string;
  /** The drivers whom the event affects: the assigned one first, then the one replaced. */
  driverIds: string[];
  note: string | null;
  problemType?: ProblemType;
  estimatedArrival?: string;
}

export interface InvoiceNotification {
  type: 'invoiceIssued' | 'invoicePaid' | 'invoiceVoided' | 'invoiceOverdue' | 'paymentReversed';
  invoiceId: string;
}

export interface CapacityNotification {
  type: 'truckAvailable';
  draftId: string;
  /** The member who turned the alert on. */
  requesterUid: string;
  offer: Pick<Offer, 'carrierName' | 'price' | 'currency'>;
}

interface CompanyNotification {
  type: 'ibanChanged';
  companyId: string;
}

/** An event, as the transaction that causes it enqueues it. */
export type Notification = (
  BookingNotification | InvoiceNotification | CapacityNotification | CompanyNotification
) & {
  /** The member who caused the event. Null for a sweep or webhook. */
  actorUid: string | null;
};

/** What a recipient reads, as a push and as an email. */
export interface Message {
  title: string;
  body: string;
  /** Labelled values that the email lists. */
  facts: [label: string, value: string][];
  /** The screen that a tap opens. */
  path: string;
  data: Record<string, string>;
  attachedInvoiceId?: string;
}

/** A message with the members who should get it, before their preferences are applied. */
export interface AddressedMessage {
  message: Message;
  /** Null for a security notice, which goes by email to every admin, whoever caused it. */
  category: NotificationCategory | null;
  audience: { officeOf: string } | { driverId: string };
  /** The member who created the delivery, when the audience is the shipper's office. */
  deliveryCreatorUid?: string;
}
