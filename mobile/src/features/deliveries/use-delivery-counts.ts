import type { DeliveryCounts } from '@fleetbook/domain/deliveries/deliveries.schemas';

import { useApiQuery } from '../../sync/use-api-query';
import { getDeliveryCounts } from './deliveries.api';

export function useDeliveryCounts(options: { enabled?: boolean } = {}): DeliveryCounts | undefined {
  return useApiQuery(['deliveries', 'counts'], getDeliveryCounts, options).data;
}
