import { ApiError } from '@fleetbook/domain/common/errors';
import { assertNotArchived } from '@fleetbook/domain/fleet/archiving';
import { canCarry } from '@fleetbook/domain/fleet/truck-fit';
import type { Truck } from '@fleetbook/domain/fleet/trucks.schemas';

import type { Transaction } from '../../database/database';
import type { LockedBooking } from './bookings.queries';
import { readTruckBusyUntil } from './holds.queries';

export async function assertTruckAvailable(
  transaction: Transaction,
  { delivery, booking }: LockedBooking,
  truck: Truck,
): Promise<void> {
  assertNotArchived(truck, 'truck');
  if (!canCarry(truck, delivery)) {
    throw new ApiError(
      'truck-unsuitable',
      `The type or payload of truck ${truck.id} does not fit delivery ${delivery.id}`,
    );
  }

  const busyUntil = await readTruckBusyUntil(transaction, booking, truck.id);
  if (busyUntil !== null) {
    throw new ApiError('truck-conflict', 'Truck already booked', {
      details: { plate: truck.plate, busyUntil },
    });
  }
}
