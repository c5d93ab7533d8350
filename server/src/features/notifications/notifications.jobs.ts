import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { enqueueTask } from '../../jobs/enqueue-task';
import { createBookingMessages } from './booking-messages';
import { createCapacityMessages } from './capacity-messages';
import { createIbanMessages } from './company-messages';
import { createInvoiceMessages } from './invoice-messages';
import type { AddressedMessage, Notification } from './notification';
import { readRecipients, type Recipient } from './notifications.queries';

/** Enqueues one task for each recipient and channel, so that a retry repeats nothing that succeeded. */
export function dispatchNotification({ database }: ServerContext, notification: Notification): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const notifiedUids = new Set<string>();

    for (const addressed of await createMessages(transaction, notification)) {
      const { message, category, audience } = addressed;
      for (const recipient of await readRecipients(transaction, audience)) {
        const { uid: memberUid, preferences } = recipient;
        if (notifiedUids.has(memberUid) || !isAddressee(recipient, addressed, notification.actorUid))
          continue;
        notifiedUids.add(memberUid);

        if (category !== null && preferences.categories[category].push) {
          await enqueueTask(transaction, 'sendPush', { memberUid, channelId: category, message });
        }
        if (category === null || preferences.categories[category].email) {
          await enqueueTask(transaction, 'sendEmail', { memberUid, message });
        }
      }
    }
  });
}

function createMessages(database: Database, notification: Notification): Promise<AddressedMessage[]> {
  if ('bookingId' in notification) return createBookingMessages(database, notification);
  if ('invoiceId' in notification) return createInvoiceMessages(database, notification);
  if ('draftId' in notification) return createCapacityMessages(database, notification);
  return createIbanMessages(database, notification.companyId, notification.actorUid);
}

function isAddressee(
  { uid, role, preferences }: Recipient,
  { category, deliveryCreatorUid }: AddressedMessage,
  actorUid: string | null,
): boolean {
  if (category === null) return role === 'admin';

  const isColleaguesDelivery = deliveryCreatorUid !== undefined && deliveryCreatorUid !== uid;
  return uid !== actorUid && !(preferences.ownDeliveriesOnly && isColleaguesDelivery);
}
