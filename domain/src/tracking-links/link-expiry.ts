import { addHours } from 'date-fns/addHours';

import type { DeliveryStatus } from '../deliveries/delivery-status';
import type { TimelineEvent } from '../deliveries/timeline.schemas';
import { getStatusTime } from '../tracking/trip-history';

export const LINK_HOURS_AFTER_DELIVERY = 48;

interface LinkedDelivery {
  status: DeliveryStatus;
  timeline: Pick<TimelineEvent, 'type' | 'at'>[];
}

/** Returns undefined until the delivery is delivered. */
export function calculateLinkExpiry({ timeline }: LinkedDelivery): Date | undefined {
  const deliveredAt = getStatusTime(timeline, 'delivered');
  return deliveredAt === undefined ? undefined : addHours(deliveredAt, LINK_HOURS_AFTER_DELIVERY);
}

export function hasLinkEnded(delivery: LinkedDelivery, now: Date): boolean {
  const expiry = calculateLinkExpiry(delivery);
  return delivery.status === 'cancelled' || (expiry !== undefined && now >= expiry);
}
