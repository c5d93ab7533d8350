import type { Database } from '../../database/database';
import { formatMoney } from '../../formats/numbers';
import { formatWindow } from '../../formats/times';
import type { AddressedMessage, CapacityNotification } from './notification';

export async function createCapacityMessages(
  database: Database,
  { type, draftId, requesterUid, offer }: CapacityNotification,
): Promise<AddressedMessage[]> {
  const draft = await database
    .selectFrom('deliveries')
    .select(['shipperId', 'reference', 'pickup', 'dropoff', 'cargo'])
    .where('id', '=', draftId)
    .executeTakeFirst();
  if (!draft) return [];

  const { reference, pickup, dropoff } = draft;
  return [
    {
      category: 'bookings',
      audience: { officeOf: draft.shipperId },
      // Whoever asked for the alert gets it, even if they follow only their own deliveries.
      deliveryCreatorUid: requesterUid,
      message: {
        title: `A truck is available · ${reference} ${pickup.city} → ${dropoff.city}`,
        body: `${offer.carrierName} has a truck for ${formatMoney(offer.price, offer.currency)}. It is not held until you book it.`,
        facts: [
          ['Pickup', formatWindow(pickup)],
          ['Cargo', draft.cargo],
        ],
        path: `/deliveries/${draftId}/capacity`,
        data: { type, deliveryId: draftId },
      },
    },
  ];
}
