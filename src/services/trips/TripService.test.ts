import { settlePromises } from '../../../test/fakes/settlePromises';
import { countRows } from '../../../test/support/storageActions';
import { getTrips, recordTrip, sendRouteFixes } from '../../../test/support/tripActions';
import { TestApp } from '../../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchApp();
});

it('restores finished trips, the newest first', async () => {
  const firstTrip = await recordTrip(app, 2);
  const secondTrip = await recordTrip(app, 3);
  await app.restartApp();
  expect(getTrips(app)).toEqual([secondTrip, firstTrip]);
});

it('stores a name with accents, emoji and quotes as typed', async () => {
  const name = 'Île d’Or ⛵ "l\'été"; --';
  app.services.trips.renameTrip((await recordTrip(app, 1)).id, ` ${name} `);
  await app.restartApp();
  expect(getTrips(app)).toMatchObject([{ name }]);
});

it('refuses an empty name', async () => {
  const trip = await recordTrip(app, 1);
  expect(() => app.services.trips.renameTrip(trip.id, ' ')).toThrow('Enter a name.');
});

it('deletes only the points of the deleted trip', async () => {
  await recordTrip(app, 2);
  app.services.trips.deleteTrip((await recordTrip(app, 3)).id);
  await settlePromises();
  expect(await countRows(app, 'track_points')).toBe(2);
});

it('rejects the replay of a deleted trip', async () => {
  const trip = await recordTrip(app, 2);
  app.services.trips.deleteTrip(trip.id);
  await expect(app.services.trips.loadReplayTrack(trip.id)).rejects.toThrow('no stored points');
});

it('discards an interrupted trip without points', async () => {
  app.services.recording.startTrip();
  await app.restartApp();
  expect(app.services.stores.trips.getState()).toEqual({ recording: null, trips: [] });
});

describe('an interrupted trip', () => {
  beforeEach(async () => {
    app.services.recording.startTrip();
    await sendRouteFixes(app, 4);
    await app.advanceTime(20_000);
    await app.restartApp('os');
  });

  it('is finished at its last point', () => {
    const endedAtMs = app.adapters.clock.getTimeMs() - 20_000;
    expect(getTrips(app)).toMatchObject([
      { state: 'finished', endedAtMs, pointCount: 4, distanceM: expect.closeTo(30) },
    ]);
  });

  it('gets an outline', () => {
    expect(getTrips(app)[0].outline).toHaveLength(4);
  });

  it('keeps its notice until a user sees it', async () => {
    await app.restartApp();
    expect(getTrips(app)[0].hasInterruptionNotice).toBe(true);
  });

  it('keeps its notice dismissed across a restart', async () => {
    app.services.trips.dismissInterruptionNotice(getTrips(app)[0].id);
    await app.restartApp();
    expect(getTrips(app)[0].hasInterruptionNotice).toBe(false);
  });
});
