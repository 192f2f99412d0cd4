import { settlePromises } from '../../../test/fakes/settlePromises';
import {
  getWatchState,
  launchArmedApp,
  listScheduledDelaysMs,
  sendFixesAt,
} from '../../../test/support/anchorActions';
import { getCoordinateNorthOfOrigin, ORIGIN, type TestApp } from '../../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchArmedApp();
});

/** Time passes without a process, and then one is launched. */
async function relaunchAfter(durationMs: number, launchedBy: 'user' | 'os') {
  await app.lockPhone();
  await app.advanceTime(durationMs);
  await app.restartApp(launchedBy);
}

async function silenceDrift() {
  await sendFixesAt(app, 60, 2);
  app.services.anchor.silenceAnchorAlarm();
}

describe.each(['user', 'os'] as const)('a launch by the %s', (launchedBy) => {
  it.each([
    ['off', null, () => app.services.anchor.disarmAnchorWatch()],
    ['armed', 'silence', () => sendFixesAt(app, 10)],
    ['alarming', 'siren', () => sendFixesAt(app, 60, 2)],
    ['alarming', 'gpsLost', () => app.advanceTime(30_000)],
    ['silenced', 'silence', silenceDrift],
  ])('resumes a watch that is %s and plays %p', async (expectedState, expectedLoop, enterState) => {
    await enterState();
    await app.restartApp(launchedBy);
    expect(getWatchState(app)).toBe(expectedState);
    expect(app.adapters.alarmPlayer.playingLoop).toBe(expectedLoop);
  });

  it('keeps the anchor point and the radius', async () => {
    app.services.anchor.setRadius(75);
    await app.restartApp(launchedBy);
    expect(app.services.stores.anchorWatch.getState()).toMatchObject({
      anchor: ORIGIN,
      radiusM: 75,
    });
  });

  it('keeps the deadline of a mute', async () => {
    await silenceDrift();
    await relaunchAfter(50_000, launchedBy);
    await sendFixesAt(app, 60, 9);
    expect(getWatchState(app)).toBe('silenced');
    await sendFixesAt(app, 60);
    expect(getWatchState(app)).toBe('alarming');
  });

  it('leaves the background updates running', async () => {
    await app.restartApp(launchedBy);
    await app.advanceTime(10_000);
    expect(app.adapters.locationSource.backgroundMode).toBe('navigation');
  });
});

describe('a launch by the user', () => {
  it('restarts the GPS timeout', async () => {
    await relaunchAfter(600_000, 'user');
    await app.advanceTime(29_000);
    expect(getWatchState(app)).toBe('armed');
    await app.advanceTime(1000);
    expect(getWatchState(app)).toBe('alarming');
  });

  it('sounds at once if the mute ended without a process', async () => {
    await silenceDrift();
    await relaunchAfter(60_000, 'user');
    expect(app.adapters.alarmPlayer.playingLoop).toBe('siren');
  });
});

describe('a launch by the OS', () => {
  it('keeps the GPS timeout', async () => {
    await relaunchAfter(20_000, 'os');
    await app.advanceTime(10_000);
    expect(getWatchState(app)).toBe('alarming');
  });

  it('makes no call that is allowed only in the foreground', async () => {
    const startUpdates = jest.spyOn(app.adapters.locationSource, 'startBackgroundUpdates');
    await app.restartApp('os');
    await sendFixesAt(app, 10, 10);
    expect(startUpdates).not.toHaveBeenCalled();
    expect(app.adapters.locationSource.foregroundSubscriptionCount).toBe(0);
  });

  it('applies the Silence action of a notification', async () => {
    await sendFixesAt(app, 60, 2);
    await app.restartApp('os');
    app.adapters.notifier.pressSilenceAction();
    await settlePromises();
    expect(getWatchState(app)).toBe('silenced');
  });
});

describe('a new runtime for each fix', () => {
  async function deliverFixAfter(durationMs: number, distanceM: number) {
    await relaunchAfter(durationMs, 'os');
    await app.sendFix(getCoordinateNorthOfOrigin(distanceM));
  }

  it('notifies of drift at the second fix outside', async () => {
    await deliverFixAfter(5000, 60);
    await deliverFixAfter(5000, 60);
    expect(app.adapters.notifier.postedAlerts).toMatchObject([{ title: 'Anchor dragging' }]);
  });

  it('counts a fix that is delivered to two runtimes once', async () => {
    await deliverFixAfter(5000, 60);
    await deliverFixAfter(0, 60);
    expect(getWatchState(app)).toBe('armed');
  });

  it('raises GPS lost from inaccurate fixes', async () => {
    await relaunchAfter(30_000, 'os');
    await app.sendFix({ accuracyM: 80 });
    expect(app.adapters.notifier.postedAlerts).toMatchObject([{ title: 'GPS lost' }]);
  });

  it('moves the backup series before the runtime ends', async () => {
    await relaunchAfter(20_000, 'os');
    await app.advanceTime(500);
    await app.sendFix();
    expect(listScheduledDelaysMs(app)[0]).toBe(35_000);
  });
});
