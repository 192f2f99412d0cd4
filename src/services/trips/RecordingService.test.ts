import { runEngine } from '../../../test/support/engineActions';
import { countRows } from '../../../test/support/storageActions';
import { getTrips, sendRouteFixes, stopTrip } from '../../../test/support/tripActions';
import { getCoordinateNorthOfOrigin, TestApp } from '../../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchApp();
  app.services.recording.startTrip();
});

async function stopAndReadPoints() {
  const trip = await stopTrip(app);
  return (await app.services.trips.loadReplayTrack(trip.id)).points;
}

describe('logging', () => {
  it('commits the first fix at once', async () => {
    await app.sendFix();
    expect(await countRows(app, 'track_points')).toBe(1);
  });

  it.each([
    [1999, 4.9, 1],
    [2000, 0, 2],
    [500, 5.1, 2],
  ])(
    'after a fix %d ms and %d m later has %d points',
    async (delayMs, distanceM, expectedCount) => {
      await app.sendFix();
      await app.advanceTime(delayMs);
      await app.sendFix(getCoordinateNorthOfOrigin(distanceM));
      expect(await stopAndReadPoints()).toHaveLength(expectedCount);
    },
  );

  it('neither invents a point nor ends the trip in a GPS gap', async () => {
    await sendRouteFixes(app, 1);
    await app.advanceTime(60_000);
    await sendRouteFixes(app, 1);
    expect(await stopAndReadPoints()).toHaveLength(2);
  });

  it('continues with the phone locked', async () => {
    await app.lockPhone();
    await sendRouteFixes(app, 5);
    expect(await countRows(app, 'track_points')).toBe(5);
  });

  it('never logs the compass as the heading', async () => {
    app.services.position.requestCompass();
    app.adapters.locationSource.emitCompassHeading(200);
    expect(app.services.stores.position.getState().compassHeadingDeg).toBe(200);
    await app.sendFix({ headingDeg: null });
    expect(await stopAndReadPoints()).toMatchObject([{ headingDeg: null }]);
  });

  it('sums the distances between points', async () => {
    for (const distanceM of [0, 100, 40]) {
      await app.advanceTime(2000);
      await app.sendFix(getCoordinateNorthOfOrigin(distanceM));
    }
    expect((await stopTrip(app)).distanceM).toBeCloseTo(160);
  });

  it('takes the maximum speed over logged points only', async () => {
    for (const speedMs of [3, 9, 2]) {
      await app.sendFix({ speedMs });
      await app.advanceTime(1000);
    }
    expect((await stopTrip(app)).maxSpeedMs).toBe(3);
  });

  it('stores an outline when the trip stops', async () => {
    await sendRouteFixes(app, 3);
    await stopTrip(app);
    await app.restartApp();
    expect(getTrips(app)[0].outline).toHaveLength(3);
  });

  it('discards a trip without points', () => {
    app.services.recording.stopTrip();
    expect(getTrips(app)).toEqual([]);
  });
});

describe('engine fields', () => {
  const ENGINE_VALUES = { rpm: 3200, coolantC: 80, voltage: 14.2, fuelLph: 12.5 };
  const NO_VALUES = { rpm: null, coolantC: null, voltage: null, fuelLph: null };

  beforeEach(async () => {
    await app.connectModule();
    await runEngine(app, 1000, ENGINE_VALUES);
  });

  it('are filled while the module is connected', async () => {
    await app.sendFix();
    expect(await stopAndReadPoints()).toMatchObject([ENGINE_VALUES]);
  });

  it('come from the selected engine', async () => {
    await app.sendRapidFrame({ engineInstance: 1, rpm: 900 });
    app.services.engine.selectEngine(1);
    await app.sendFix();
    expect(await stopAndReadPoints()).toMatchObject([{ rpm: 900 }]);
  });

  it('are empty after Disconnect', async () => {
    app.services.module.disconnectModule();
    await app.sendFix();
    expect(await stopAndReadPoints()).toMatchObject([NO_VALUES]);
  });

  it('are empty when they expired while timers were suspended', async () => {
    await app.lockPhone();
    await app.advanceTime(6000);
    await app.sendFix();
    expect(await stopAndReadPoints()).toMatchObject([NO_VALUES]);
  });

  it('are empty for a fix from a late batch', async () => {
    await runEngine(app, 20_000, ENGINE_VALUES);
    await app.sendFix({ timestampMs: app.adapters.clock.getTimeMs() - 15_000 });
    expect(await stopAndReadPoints()).toMatchObject([NO_VALUES]);
  });
});
