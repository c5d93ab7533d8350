import type { Coordinates } from '@fleetbook/domain/places/distance';
import type { Place } from '@fleetbook/domain/places/places.schemas';

export interface TownQuery {
  name: string;
  /** Regions or countries, by name or code. Each must match the town. */
  areas: string[];
  /** A name or an ISO 3166 code. */
  country?: string;
}

export interface Geocoder {
  /** Returns the towns with exactly this name, ignoring case and accents, largest first. */
  findTowns: (query: TownQuery) => Promise<Place[]>;
  /** Returns the best matches first. */
  searchPlaces: (query: string) => Promise<Place[]>;
  /** Returns the nearest town with its centre's coordinates, and the time zone at `coordinates`. */
  findNearestTown: (coordinates: Coordinates) => Promise<Place>;
}
