import { InMemorySqlDatabase } from '../../test/fakes/InMemorySqlDatabase';
import { createTrack, TRACK_SHAPES } from '../../test/support/trackPoints';
import { createTrip } from '../domain/trips/trip';
import { Database } from './Database';
import { insertTrackPoint, readTrackPoints } from './trackPointRepository';
import { deleteTripRow, readTrips, upsertTrip } from './tripRepository';

const TRIP = createTrip('trip', 0);

let database: Database;

beforeEach(async () => {
  database = new Database(new InMemorySqlDatabase());
  await database.openDatabase();
});

async function storeTrack(pointCount: number) {
  const points = createTrack(pointCount, TRACK_SHAPES.laps);
  await database.runTransaction(async (connection) => {
    await upsertTrip(connection, TRIP);
    for (const [index, point] of points.entries()) {
      await insertTrackPoint(connection, TRIP.id, index, point);
    }
  });
  return points;
}

it('rolls back a transaction that fails', async () => {
  const transaction = database.runTransaction(async (connection) => {
    await upsertTrip(connection, TRIP);
    throw new Error('disk I/O error');
  });
  await expect(transaction).rejects.toThrow('disk I/O error');
  expect(await database.runTask(readTrips)).toEqual([]);
});

it('runs concurrent transactions one after another', async () => {
  await Promise.all(
    ['First', 'Second'].map((name) =>
      database.runTransaction((connection) => upsertTrip(connection, { ...TRIP, name })),
    ),
  );
  expect(await database.runTask(readTrips)).toEqual([{ ...TRIP, name: 'Second' }]);
});

it.each([2000, 2001])('reads all %d points of a track across pages', async (pointCount) => {
  const expectedPoints = await storeTrack(pointCount);
  expect(await readTrackPoints(database, TRIP.id)).toEqual(expectedPoints);
});

it('keeps the points when their trip is updated', async () => {
  await storeTrack(3);
  await database.runTask((connection) => upsertTrip(connection, { ...TRIP, name: 'Renamed' }));
  expect(await readTrackPoints(database, TRIP.id)).toHaveLength(3);
});

it('deletes the points with their trip', async () => {
  await storeTrack(3);
  await database.runTask((connection) => deleteTripRow(connection, TRIP.id));
  expect(await readTrackPoints(database, TRIP.id)).toEqual([]);
});
