import type { Driver, DriverInput, DriverUpdate } from '@fleetbook/domain/fleet/drivers.schemas';
import type { Slot, SlotInput, SlotUpdate } from '@fleetbook/domain/fleet/slots.schemas';
import type { Truck, TruckInput, TruckUpdate } from '@fleetbook/domain/fleet/trucks.schemas';
import type { UseMutationResult } from '@tanstack/react-query';

import { useApiMutation } from '../../sync/use-api-mutation';
import { useRetryableCreate } from '../../sync/use-retryable-create';
import { createDriver, updateDriver } from './drivers.api';
import { createSlot, deleteSlot, updateSlot } from './slots.api';
import { createTruck, updateTruck } from './trucks.api';

export function useCreateTruck(): UseMutationResult<Truck, Error, TruckInput> {
  return useApiMutation(useRetryableCreate(createTruck, updateTruck), { invalidates: ['trucks'] });
}

/** Archiving also unpublishes the truck's slots and declines its requests. */
export function useUpdateTruck(truckId: string): UseMutationResult<Truck, Error, TruckUpdate> {
  return useApiMutation((client, update: TruckUpdate) => updateTruck(client, truckId, update), {
    invalidates: ['trucks', 'slots', 'deliveries'],
  });
}

/** A booking's assignment options, which are keyed under `deliveries`, list the new driver too. */
export function useCreateDriver(): UseMutationResult<Driver, Error, DriverInput> {
  return useApiMutation(useRetryableCreate(createDriver, updateDriver), {
    invalidates: ['drivers', 'deliveries'],
  });
}

/** Archiving also revokes the driver's invite. */
export function useUpdateDriver(driverId: string): UseMutationResult<Driver, Error, DriverUpdate> {
  return useApiMutation((client, update: DriverUpdate) => updateDriver(client, driverId, update), {
    invalidates: ['drivers', 'members'],
  });
}

export function useCreateSlot(): UseMutationResult<Slot, Error, SlotInput> {
  return useApiMutation(useRetryableCreate(createSlot, updateSlot), { invalidates: ['slots'] });
}

export function useUpdateSlot(slotId: string): UseMutationResult<Slot, Error, SlotUpdate> {
  return useApiMutation((client, update: SlotUpdate) => updateSlot(client, slotId, update), {
    invalidates: ['slots'],
    // The edit form starts from the cached slot.
    getResultKey: () => ['slots', 'detail', slotId],
  });
}

export function useDeleteSlot(): UseMutationResult<object, Error, string> {
  return useApiMutation(deleteSlot, { invalidates: ['slots'] });
}
