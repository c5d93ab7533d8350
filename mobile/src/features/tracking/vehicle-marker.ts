import { getSignalState } from '@fleetbook/domain/tracking/signal-state';
import type { Position } from '@fleetbook/domain/tracking/tracking.schemas';
import type { Vehicle } from '@fleetbook/domain/tracking/vehicles.schemas';

import type { MapVehicle } from '../../ports/map';
import { formatAge, formatTimeAgo, isJustNow } from '../../ui/format/durations';

/** Below this speed, a phone's heading is noise. */
const MIN_HEADING_SPEED_KPH = 3;

export function createVehicleMarker(vehicle: Vehicle, position: Position, now: Date): MapVehicle {
  const age = isJustNow(position.at, now) ? 'now' : formatAge(position.at, now);
  const isStanding = position.speedKph !== null && position.speedKph < MIN_HEADING_SPEED_KPH;
  return {
    id: vehicle.id,
    position: { lat: position.lat, lng: position.lng },
    heading: isStanding ? null : position.heading,
    label: `${vehicle.reference} · ${age}`,
    isStale: getSignalState(vehicle, position, now) !== 'live',
    accessibilityLabel: `Truck of ${vehicle.reference}, updated ${formatTimeAgo(position.at, now)}`,
  };
}
