import { MAX_PAGE_SIZE } from '@fleetbook/domain/common/limits';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { isInGroup } from '@fleetbook/domain/deliveries/delivery-status';

import type { PagedQuery } from '../../sync/use-api-query';
import { useDeliveries } from '../deliveries/deliveries.queries';
import { applyOutbox, type Job } from './job';
import { useOutboxState } from './use-trip-recorder';

const RECENT_DELIVERY_COUNT = 30;

export function useUnfinishedDeliveries(): PagedQuery<Delivery> {
  return useDeliveries({ group: 'unfinished', assignedToMe: true, limit: MAX_PAGE_SIZE });
}

export function useRecentlyDeliveredDeliveries(): PagedQuery<Delivery> {
  return useDeliveries({ group: 'delivered', assignedToMe: true, limit: RECENT_DELIVERY_COUNT });
}

/** The job that is on the road, counting unsent statuses. Null for none; undefined while that is unknown. */
export function useCurrentTrip(): Job | null | undefined {
  const deliveries = useUnfinishedDeliveries().data;
  const outboxState = useOutboxState();
  if (deliveries === undefined || !outboxState.isLoaded) return undefined;

  const jobs = deliveries.map((delivery) => applyOutbox(delivery, outboxState));
  return jobs.find(({ status }) => isInGroup(status, 'onTheRoad')) ?? null;
}
