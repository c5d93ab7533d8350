import type { ServerContext } from '../../context';
import type { TaskPayloads } from '../../jobs/enqueue-task';
import { saveDelivery } from '../deliveries/deliveries.queries';
import { publishDeliveryChange } from '../deliveries/delivery-events';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { lockAlertRequester, readAlertedDrafts } from './capacity-alerts.queries';
import { findOffers } from './find-offers';

/** Notifies each shipper who waits for a truck that the slot offers, and turns that alert off. */
export async function checkCapacityAlerts(
  { database, clock }: ServerContext,
  { slotId }: TaskPayloads['checkCapacityAlerts'],
): Promise<void> {
  for (const draft of await readAlertedDrafts(database, slotId, clock.now())) {
    const [offer] = await findOffers(database, draft, { slotId, maxCount: 1 });
    if (!offer) continue;

    await database.transaction().execute(async (transaction) => {
      const requesterUid = await lockAlertRequester(transaction, draft.id);
      if (requesterUid === null) return;

      await saveDelivery(transaction, draft.id, { capacityAlertBy: null }, clock.now());
      await publishDeliveryChange(transaction, draft);
      const { carrierName, price, currency } = offer;
      await enqueueNotification(transaction, {
        type: 'truckAvailable',
        draftId: draft.id,
        requesterUid,
        offer: { carrierName, price, currency },
        actorUid: null,
      });
    });
  }
}
