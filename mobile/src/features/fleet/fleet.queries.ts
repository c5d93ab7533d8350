import type { Driver } from '@fleetbook/domain/fleet/drivers.schemas';
import type { ListedTruck, TruckDetail } from '@fleetbook/domain/fleet/schedule.schemas';
import type { Slot, SlotListQuery } from '@fleetbook/domain/fleet/slots.schemas';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readListedCopies } from '../../sync/listed-copies';
import { type PagedQuery, useApiQuery, useListedRecord, usePagedQuery } from '../../sync/use-api-query';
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

/** The truck's copy in the cached lists, which lacks its jobs and last slot. */
export function useListedTruck(truckId: string): ListedTruck | undefined {
  return readListedCopies<ListedTruck>(useQueryClient(), ['trucks', 'list'], truckId)[0];
}

export function useDrivers(archived: boolean): PagedQuery<Driver> {
  return usePagedQuery(['drivers', 'list', { archived }], (client, cursor) =>
    listDrivers(client, { archived, cursor }),
  );
}

export function useDriver(driverId: string): UseQueryResult<Driver> {
  return useListedRecord('drivers', driverId, getDriver);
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
