import type { Coordinates } from '@fleetbook/domain/places/distance';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapStop {
  /** A pickup is drawn as a ring, a drop-off as a square. */
  kind: 'pickup' | 'dropoff';
  position: Coordinates;
  accessibilityLabel: string;
}

export interface MapVehicle {
  id: string;
  position: Coordinates;
  /** Degrees clockwise from north; null draws a truck icon in place of the arrow. */
  heading: number | null;
  /** Shown under the marker, such as "D-1042 · 12 s". */
  label?: string;
  isStale: boolean;
  accessibilityLabel: string;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapProps {
  accessibilityLabel: string;
  stops?: readonly MapStop[];
  /** Markers are compared by value, so only one whose fields changed is rendered again. */
  vehicles?: readonly MapVehicle[];
  onVehiclePress?: (vehicleId: string) => void;
  /** The driven path, as a solid line. */
  trail?: readonly Coordinates[];
  /** The path ahead, as a dotted line. */
  remainingRoute?: readonly Coordinates[];
  /** The camera shows these on mount and whenever `fitKey` changes; otherwise the user controls it. */
  fitCoordinates: readonly Coordinates[];
  fitKey: string | number;
  /** The area in points that headers and sheets cover. The map adds its own margin for markers. */
  edgePadding?: Partial<EdgePadding>;
  /** Enables pin picking: street-level zoom, a pin fixed at the centre, and a call after each user gesture. */
  onCenterChange?: (center: Coordinates) => void;
  /** Defaults to `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}
