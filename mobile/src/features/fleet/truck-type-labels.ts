import { TRUCK_TYPES, type TruckType } from '@fleetbook/domain/fleet/trucks.schemas';

export const TRUCK_TYPE_LABELS: Record<TruckType, string> = {
  van: 'Van',
  rigid: 'Rigid',
  tractor: 'Tractor',
  reefer: 'Reefer',
  flatbed: 'Flatbed',
};

export const TRUCK_TYPE_OPTIONS = TRUCK_TYPES.map((value) => ({ value, label: TRUCK_TYPE_LABELS[value] }));
