import { launchArmedApp, sendFixesAt } from '../../../test/support/anchorActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;
let player: TestApp['adapters']['alarmPlayer'];

beforeEach(async () => {
  app = await launchArmedApp();
  player = app.adapters.alarmPlayer;
});

describe('a drift alarm whose playback throws', () => {
  beforeEach(async () => {
    player.playbackError = new Error('Session activation failed');
    await sendFixesAt(app, 60, 2);
  });

  it('still vibrates', () => {
    expect(app.adapters.vibrator.isVibrating).toBe(true);
  });

  it('posts an audible notification even in the foreground', () => {
    expect(app.adapters.notifier.postedAlerts).toMatchObject([{ kind: 'alarm' }]);
  });

  it('is retried at the next tick', async () => {
    player.playbackError = null;
    await app.advanceTime(250);
    expect(player.playingLoop).toBe('siren');
  });
});

describe('playback that the OS pauses while the phone is locked', () => {
  beforeEach(() => app.lockPhone());

  it('resumes the alarm at the next fix', async () => {
    await sendFixesAt(app, 60, 2);
    player.simulateInterruption();
    await sendFixesAt(app, 60);
    expect(player.playingLoop).toBe('siren');
  });

  it('resumes the silent loop at the next fix', async () => {
    player.simulateInterruption();
    await sendFixesAt(app, 0);
    expect(player.playingLoop).toBe('silence');
  });

  it('resumes the alarm when the phone is unlocked', async () => {
    await app.advanceTimeWithAudioTicks(30_000);
    player.simulateInterruption();
    await app.unlockPhone();
    expect(player.playingLoop).toBe('gpsLost');
  });
});

it('posts an audible notification in the foreground once an alarm is unanswered for 10 s', async () => {
  await sendFixesAt(app, 60, 11);
  expect(app.adapters.notifier.postedAlerts).toEqual([]);
  await sendFixesAt(app, 60);
  expect(app.adapters.notifier.postedAlerts).toMatchObject([{ kind: 'alarm' }]);
});

it('restarts a vibration that the OS cancelled', async () => {
  await sendFixesAt(app, 60, 2);
  app.adapters.vibrator.isVibrating = false;
  await sendFixesAt(app, 60);
  expect(app.adapters.vibrator.isVibrating).toBe(true);
});
