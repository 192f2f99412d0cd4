import { HOUR_MS } from '../../src/domain/time/elapsedTime';
import {
  armAtOrigin,
  getWatchState,
  listScheduledDelaysMs,
  sendFixesAt,
} from '../support/anchorActions';
import { launchConnectedApp, listFaultStates, runEngine } from '../support/engineActions';
import { sendRouteFixes, stopTrip } from '../support/tripActions';
import type { TestApp } from '../TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await launchConnectedApp();
});

describe.each([
  ['back', -HOUR_MS],
  ['forward', HOUR_MS],
])('after the system clock is set %s', (_direction, offsetMs) => {
  function changeClock() {
    app.adapters.clock.changeSystemTime(offsetMs);
  }

  it('detects drift', async () => {
    await armAtOrigin(app);
    changeClock();
    await sendFixesAt(app, 60, 2);
    expect(app.adapters.alarmPlayer.playingLoop).toBe('siren');
  });

  it('is quiet from the next fix inside the circle', async () => {
    await armAtOrigin(app);
    changeClock();
    await sendFixesAt(app, 10);
    expect(getWatchState(app)).toBe('armed');
  });

  it('raises GPS lost within the timeout', async () => {
    await armAtOrigin(app);
    changeClock();
    await app.advanceTime(30_250);
    expect(app.adapters.alarmPlayer.playingLoop).toBe('gpsLost');
  });

  it('ends a mute within its 60 s', async () => {
    await armAtOrigin(app);
    await sendFixesAt(app, 60, 2);
    app.services.anchor.silenceAnchorAlarm();
    changeClock();
    await sendFixesAt(app, 60, 60);
    expect(getWatchState(app)).toBe('alarming');
  });

  it('moves the backup notifications to the new time', async () => {
    await armAtOrigin(app);
    changeClock();
    await app.advanceTime(250);
    const [firstDelayMs] = listScheduledDelaysMs(app);
    expect(firstDelayMs).toBeGreaterThan(0);
    expect(firstDelayMs).toBeLessThanOrEqual(35_000);
  });

  it('shows no stale engine value', async () => {
    changeClock();
    await app.advanceTime(6000);
    expect(app.services.stores.engine.getState().sample.rpm).toBeNull();
  });

  it('does not clear a fault early', async () => {
    await app.sendDynamicFrame({ coolantC: 98 });
    await runEngine(app, 2000, { coolantC: 80 });
    changeClock();
    await runEngine(app, 2000, { coolantC: 80 });
    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH active']);
  });

  it('keeps recording, with the points in time order', async () => {
    app.services.recording.startTrip();
    await sendRouteFixes(app, 3);
    changeClock();
    await sendRouteFixes(app, 3);
    const { points } = await app.services.trips.loadReplayTrack((await stopTrip(app)).id);
    const isLater = points
      .slice(1)
      .map((next, index) => next.timestampMs > points[index].timestampMs);
    expect(isLater).toEqual([true, true, true, true, true]);
  });

  it('keeps sampling the pressure', async () => {
    app.adapters.pressureSensor.emitPressure(1013);
    changeClock();
    await app.repeatEverySecond(60_000, () => app.adapters.pressureSensor.emitPressure(1010));
    expect(app.services.stores.barometer.getState().readings.at(-1)?.value).toBe(1010);
  });
});

it('treats a forward change of 30 s as an outage, and raises GPS lost at the next tick', async () => {
  await armAtOrigin(app);
  app.adapters.clock.changeSystemTime(30_000);
  await app.advanceTime(250);
  expect(app.adapters.alarmPlayer.playingLoop).toBe('gpsLost');
});
