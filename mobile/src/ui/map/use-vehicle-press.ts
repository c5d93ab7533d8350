import { useCallback, useEffect, useRef } from 'react';

import type { MapProps } from '../../ports/map';

/** Returns a function of constant identity, so that a new `onVehiclePress` does not render every marker again. */
export function useVehiclePress(onVehiclePress: MapProps['onVehiclePress']): (vehicleId: string) => void {
  const latestHandler = useRef(onVehiclePress);
  useEffect(() => {
    latestHandler.current = onVehiclePress;
  });
  return useCallback((vehicleId) => latestHandler.current?.(vehicleId), []);
}
