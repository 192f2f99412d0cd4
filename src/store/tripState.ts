import type { Recording } from '../domain/trips/recording';
import type { Trip } from '../domain/trips/trip';

export interface TripState {
  recording: Recording | null;
  /** The finished trips, the newest first. */
  trips: Trip[];
}

export const INITIAL_TRIP_STATE: TripState = { recording: null, trips: [] };
