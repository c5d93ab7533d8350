import type { Coordinates } from '@fleetbook/domain/places/distance';
import type { Place } from '@fleetbook/domain/places/places.schemas';

export interface Geocoder {
  /** Returns the best matches first. */
  searchPlaces: (query: string) => Promise<Place[]>;
  /** Returns the nearest town with its centre's coordinates, and the time zone at `coordinates`. */
  findNearestTown: (coordinates: Coordinates) => Promise<Place>;
}
