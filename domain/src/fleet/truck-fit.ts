import type { Truck, TruckType } from './trucks.schemas';

export function canCarry(
  truck: Pick<Truck, 'type' | 'payloadKg' | 'palletCapacity'>,
  load: { truckType: TruckType; weightKg: number; pallets: number },
): boolean {
  const hasSpace = truck.palletCapacity === null || truck.palletCapacity >= load.pallets;
  return truck.type === load.truckType && truck.payloadKg >= load.weightKg && hasSpace;
}
