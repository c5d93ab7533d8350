import type { Truck, TruckType } from './trucks.schemas';

export function canCarry(
  truck: Pick<Truck, 'type' | 'payloadKg'>,
  load: { truckType: TruckType; weightKg: number },
): boolean {
  return truck.type === load.truckType && truck.payloadKg >= load.weightKg;
}
