import { readTrackPoints } from '../../database/trackPointRepository';
import { deleteTripRow, readTrips, upsertTrip } from '../../database/tripRepository';
import { nameSchema } from '../../domain/text/textFields';
import { createReplayTrack, type ReplayTrack } from '../../domain/trips/replay';
import { finishTrip, type Trip } from '../../domain/trips/trip';
import type { ServiceContext } from '../runtime/ServiceContext';
import { excludeKnownIds } from '../storage/excludeKnownIds';

/** The finished trips. */
export class TripService {
  constructor(private readonly context: ServiceContext) {}

  /** Also finishes, at its last point, any trip whose recording was interrupted. */
  async loadTrips(): Promise<void> {
    const { database, stores } = this.context;
    const storedTrips = await database.runTask(readTrips);
    const { recording, trips } = stores.trips.getState();
    const newTrips = excludeKnownIds(storedTrips, recording ? [...trips, recording.trip] : trips);
    stores.trips.setState({
      trips: [...trips, ...newTrips.filter(({ state }) => state === 'finished')],
    });
    for (const trip of newTrips.filter(({ state }) => state === 'recording')) {
      const points = await readTrackPoints(database, trip.id);
      this.saveTrip({ ...finishTrip(trip, points), hasInterruptionNotice: true });
    }
  }

  /** Adds a finished trip, or replaces the one with the same id. */
  saveTrip(trip: Trip): void {
    this.context.stores.trips.setState(({ trips }) => ({
      trips: [trip, ...excludeKnownIds(trips, [trip])].sort(
        (left, right) => right.startedAtMs - left.startedAtMs,
      ),
    }));
    this.context.enqueueTransaction(`trip:${trip.id}`, (connection) =>
      upsertTrip(connection, trip),
    );
  }

  /** Trims `name`. Throws if it is empty or too long. */
  renameTrip(tripId: string, name: string): void {
    this.updateTrip(tripId, { name: nameSchema.parse(name) });
  }

  dismissInterruptionNotice(tripId: string): void {
    this.updateTrip(tripId, { hasInterruptionNotice: false });
  }

  deleteTrip(tripId: string): void {
    this.context.stores.trips.setState(({ trips }) => ({
      trips: trips.filter(({ id }) => id !== tripId),
    }));
    this.context.enqueueTransaction(`trip:${tripId}`, (connection) =>
      deleteTripRow(connection, tripId),
    );
  }

  /** Rejects if the trip has no stored points or they cannot be read. */
  async loadReplayTrack(tripId: string): Promise<ReplayTrack> {
    const { database, databaseWrites } = this.context;
    await databaseWrites.waitUntilSettled();
    const track = createReplayTrack(await readTrackPoints(database, tripId));
    if (track === null) throw new Error(`The trip has no stored points: tripId=${tripId}`);
    return track;
  }

  private updateTrip(tripId: string, changes: Partial<Trip>): void {
    const trip = this.context.stores.trips.getState().trips.find(({ id }) => id === tripId);
    if (trip) this.saveTrip({ ...trip, ...changes });
  }
}
