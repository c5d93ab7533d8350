import type { Driver } from '@fleetbook/domain/fleet/drivers.schemas';
import type { ListedTruck, TruckDetail } from '@fleetbook/domain/fleet/schedule.schemas';
import type { Slot, SlotListQuery } from '@fleetbook/domain/fleet/slots.schemas';
import type { UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, useApiQuery, usePagedQuery } from '../../sync/use-api-query';
import { getDriver, listDrivers } from './drivers.api';
import { getSlot, listSlots } from './slots.api';
import { getTruck, listTrucks } from './trucks.api';
import { useCompanyDate } from './use-company-date';

export function useTrucks(archived: boolean): PagedQuery<ListedTruck> {
  return usePagedQuery(['trucks', 'list', { archived }], (client, cursor) =>
    listTrucks(client, { archived, cursor }),
  );
}

export function useTruck(truckId: string): UseQueryResult<TruckDetail> {
  return useApiQuery(['trucks', 'detail', truckId], (client) => getTruck(client, truckId));
}

export function useDrivers(archived: boolean): PagedQuery<Driver> {
  return usePagedQuery(['drivers', 'list', { archived }], (client, cursor) =>
    listDrivers(client, { archived, cursor }),
  );
}

export function useDriver(driverId: string): UseQueryResult<Driver> {
  return useApiQuery(['drivers', 'detail', driverId], (client) => getDriver(client, driverId));
}

/** The slots that have not ended. */
export function useCurrentSlots(
  filter: Partial<Pick<SlotListQuery, 'truckId' | 'published' | 'limit'>>,
): PagedQuery<Slot> {
  const endsOnOrAfter = useCompanyDate();
  return usePagedQuery(['slots', 'list', filter], (client, cursor) =>
    listSlots(client, { ...filter, endsOnOrAfter, cursor }),
  );
}

export function useSlot(slotId: string): UseQueryResult<Slot> {
  return useApiQuery(['slots', 'detail', slotId], (client) => getSlot(client, slotId));
}
