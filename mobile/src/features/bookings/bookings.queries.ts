import type { AssignmentOptions } from '@fleetbook/domain/bookings/bookings.schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../sync/sync-provider';
import { getAssignmentOptions } from './bookings.api';

/** Not cached between openings of the picker: the options also depend on drivers and trucks. */
export function useAssignmentOptions(bookingId: string): UseQueryResult<AssignmentOptions> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['deliveries', 'assignment-options', bookingId],
    queryFn: () => getAssignmentOptions(client, bookingId),
    gcTime: 0,
  });
}
