import type { Trip } from '../../src/domain/trips/trip';
import { settlePromises } from '../fakes/settlePromises';
import { getCoordinateNorthOfOrigin, type TestApp } from '../TestApp';

/** Sends one fix a second while the boat moves north from `ORIGIN` at 10 m/s; each one is logged. */
export function sendRouteFixes(app: TestApp, fixCount: number): Promise<void> {
  return app.repeatEverySecond(fixCount * 1000, () => {
    const pointCount = app.services.stores.trips.getState().recording?.trip.pointCount ?? 0;
    return app.sendFix({ ...getCoordinateNorthOfOrigin(pointCount * 10), speedMs: 10 });
  });
}

export async function stopTrip(app: TestApp): Promise<Trip> {
  const trip = app.services.recording.stopTrip();
  if (trip === null) throw new Error('stopTrip returned no trip');
  await settlePromises();
  return trip;
}

export async function recordTrip(app: TestApp, pointCount: number): Promise<Trip> {
  app.services.recording.startTrip();
  await sendRouteFixes(app, pointCount);
  return stopTrip(app);
}

export function getTrips(app: TestApp): Trip[] {
  return app.services.stores.trips.getState().trips;
}
