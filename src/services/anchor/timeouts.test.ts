import { getWatchState, launchArmedApp, sendFixesAt } from '../../../test/support/anchorActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;

function getLoop() {
  return app.adapters.alarmPlayer.playingLoop;
}

describe.each(['running', 'suspended'])('with timers %s', (timerState) => {
  const advanceTime = (durationMs: number) =>
    timerState === 'running'
      ? app.advanceTime(durationMs)
      : app.advanceTimeWithAudioTicks(durationMs);

  beforeEach(async () => {
    app = await launchArmedApp();
    if (timerState === 'suspended') await app.lockPhone();
  });

  describe('GPS lost', () => {
    it.each([
      [29_000, 'silence'],
      [30_000, 'gpsLost'],
    ])('%d ms after the last fix plays %s', async (durationMs, expectedLoop) => {
      await advanceTime(durationMs);
      expect(getLoop()).toBe(expectedLoop);
    });

    it('is raised by a run of inaccurate fixes', async () => {
      await app.repeatEverySecond(30_000, () => app.sendFix({ accuracyM: 80 }));
      expect(getLoop()).toBe('gpsLost');
    });

    it('ends at the next accepted fix', async () => {
      await advanceTime(30_000);
      await app.sendFix();
      expect(getWatchState(app)).toBe('armed');
    });

    it.each([
      [59_000, 'silence'],
      [60_000, 'gpsLost'],
    ])('%d ms after Silence plays %s', async (durationMs, expectedLoop) => {
      await advanceTime(30_000);
      app.services.anchor.silenceAnchorAlarm();
      await advanceTime(durationMs);
      expect(getLoop()).toBe(expectedLoop);
    });
  });

  describe('a silenced drift alarm', () => {
    beforeEach(async () => {
      await sendFixesAt(app, 60, 2);
      app.services.anchor.silenceAnchorAlarm();
    });

    it.each([
      [59, 'silenced'],
      [60, 'alarming'],
    ])('after %d s outside is %s', async (fixCount, expectedState) => {
      await sendFixesAt(app, 60, fixCount);
      expect(getWatchState(app)).toBe(expectedState);
    });

    it('returns to armed inside the circle', async () => {
      await sendFixesAt(app, 10);
      expect(getWatchState(app)).toBe('armed');
    });

    it('does not mute a new drift within the 60 s', async () => {
      await sendFixesAt(app, 10);
      await sendFixesAt(app, 60, 2);
      expect(getLoop()).toBe('siren');
    });

    it('does not mute GPS lost', async () => {
      await advanceTime(30_000);
      expect(getLoop()).toBe('gpsLost');
    });

    it('is not prolonged by Silence while nothing sounds', async () => {
      await sendFixesAt(app, 60, 30);
      app.services.anchor.silenceAnchorAlarm();
      await sendFixesAt(app, 60, 30);
      expect(getWatchState(app)).toBe('alarming');
    });
  });

  it('does not mute a later alarm by an earlier Silence', async () => {
    app.services.anchor.silenceAnchorAlarm();
    await sendFixesAt(app, 60, 2);
    expect(getLoop()).toBe('siren');
  });
});
