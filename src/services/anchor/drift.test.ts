import {
  getWatchState,
  launchArmedApp,
  launchDriftingApp,
  sendFixesAt,
} from '../../../test/support/anchorActions';
import { getCoordinateNorthOfOrigin, type TestApp } from '../../../test/TestApp';

let app: TestApp;

function getEndedAlarm() {
  return app.services.stores.anchorWatch.getState().armed?.endedAlarm;
}

describe('a watch with a radius of 40 m and fixes accurate to 5 m', () => {
  beforeEach(async () => {
    app = await launchArmedApp();
  });

  it.each([
    [[60], 'armed'],
    [[45.1, 45.1], 'alarming'],
    [[44.9, 44.9, 44.9], 'armed'],
    [[60, 44, 60], 'armed'],
    [[60, 60, 40.1], 'alarming'],
    [[60, 60, 39.9], 'armed'],
    [[60, 60, 0, 60], 'armed'],
  ])('after fixes at %j m is %s', async (distancesM, expectedState) => {
    for (const distanceM of distancesM) await sendFixesAt(app, distanceM);
    expect(getWatchState(app)).toBe(expectedState);
  });

  it('does not count an inaccurate fix', async () => {
    await sendFixesAt(app, 60);
    await app.advanceTime(1000);
    await app.sendFix({ ...getCoordinateNorthOfOrigin(500), accuracyM: 51 });
    expect(getWatchState(app)).toBe('armed');
  });

  it('does not reset the count at an inaccurate fix', async () => {
    await sendFixesAt(app, 60);
    await app.advanceTime(1000);
    await app.sendFix({ accuracyM: 51 });
    await sendFixesAt(app, 60);
    expect(getWatchState(app)).toBe('alarming');
  });

  it('counts a duplicated fix once', async () => {
    await sendFixesAt(app, 60);
    await app.sendFix(getCoordinateNorthOfOrigin(60));
    expect(getWatchState(app)).toBe('armed');
  });

  it('applies a smaller radius while armed', async () => {
    app.services.anchor.setRadius(20);
    await sendFixesAt(app, 30, 2);
    expect(getWatchState(app)).toBe('alarming');
  });

  it('measures the short way across 180°', async () => {
    app.services.anchor.setAnchorPoint({ lat: -16.8, lon: 179.9999 });
    await app.repeatEverySecond(3000, () => app.sendFix({ lat: -16.8, lon: -179.9999 }));
    expect(getWatchState(app)).toBe('armed');
  });
});

describe('a drift alarm', () => {
  beforeEach(async () => {
    app = await launchDriftingApp();
  });

  it('plays the chosen sound', () => {
    expect(app.adapters.alarmPlayer.playingLoop).toBe('siren');
  });

  it('stops at Disarm', () => {
    app.services.anchor.disarmAnchorWatch();
    expect(app.adapters.alarmPlayer.playingLoop).toBeNull();
  });

  it('ends at the next fix after the radius is enlarged', async () => {
    app.services.anchor.setRadius(80);
    await sendFixesAt(app, 60);
    expect(getWatchState(app)).toBe('armed');
  });

  describe('that ends by itself', () => {
    beforeEach(async () => {
      await sendFixesAt(app, 75);
      await sendFixesAt(app, 10);
    });

    it('leaves a report of when it happened and how far the boat went', () => {
      const nowMs = app.adapters.clock.getTimeMs();
      expect(getEndedAlarm()).toEqual({
        cause: 'drift',
        startedAtMs: nowMs - 2000,
        endedAtMs: nowMs,
        maximumDistanceM: expect.closeTo(75),
      });
    });

    it('keeps its report through a later GPS outage', async () => {
      await app.advanceTime(30_000);
      await sendFixesAt(app, 10);
      expect(getEndedAlarm()?.cause).toBe('drift');
    });

    it('loses its report when the user dismisses it', () => {
      app.services.anchor.dismissEndedAlarm();
      expect(getEndedAlarm()).toBeNull();
    });
  });
});
