import { hasWindowEnded } from '@fleetbook/domain/bookings/booking-rules';
import { MAX_PAGE_SIZE } from '@fleetbook/domain/common/limits';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';

import { useApiQuery } from '../../sync/use-api-query';
import { listDeliveries } from './deliveries.api';

/** After a request is sent, returns the draft with the earliest pickup that can still be booked. */
export function useNextDraft(delivery: Delivery, now: Date): Delivery | undefined {
  const isRequested = delivery.status === 'requested';
  const { data: nextDraft } = useApiQuery(
    ['deliveries', 'nextDraft', delivery.id],
    async (client) => {
      const { items } = await listDeliveries(client, { group: 'draft', limit: MAX_PAGE_SIZE });
      return items.find(({ pickup }) => !hasWindowEnded(pickup, now)) ?? null;
    },
    { enabled: isRequested },
  );
  return isRequested && nextDraft ? nextDraft : undefined;
}
