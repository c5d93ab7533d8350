import { useState } from 'react';

import type { MapVehicle } from '../../ports/map';

/**
 * Gives each vehicle a constant index, and holds undefined at the index of one that has left.
 *
 * On Android, react-native-maps 1.27 overwrites a child when another is inserted before it, and ignores a
 * removal while another screen covers the map. Both leave markers that no update removes, so the map's
 * children are only ever appended.
 */
export function useMarkerSlots(vehicles: readonly MapVehicle[]): (MapVehicle | undefined)[] {
  const [slotIds, setSlotIds] = useState<readonly string[]>([]);
  const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const assignedIds = new Set(slotIds);
  const newIds = [...vehiclesById.keys()].filter((id) => !assignedIds.has(id));

  if (newIds.length > 0) {
    const reusedIds = slotIds.map((id) => (vehiclesById.has(id) ? id : (newIds.shift() ?? id)));
    setSlotIds([...reusedIds, ...newIds]);
  }
  return slotIds.map((id) => vehiclesById.get(id));
}
