import { encodeDynamicSentence } from '../../../dev/simulator/encodeFrame';
import { armAtOrigin, sendFixesAt } from '../../../test/support/anchorActions';
import { launchConnectedApp } from '../../../test/support/engineActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;
let player: TestApp['adapters']['alarmPlayer'];

beforeEach(async () => {
  app = await launchConnectedApp();
  player = app.adapters.alarmPlayer;
});

it('starts the sound before any promise settles', () => {
  app.adapters.moduleLink.sendText(encodeDynamicSentence({ coolantC: 98 }));
  expect(player.playingLoop).toBe('siren');
});

it('makes no sound for a warning', async () => {
  await app.sendDynamicFrame({ voltage: 11 });
  expect(player.isAlarmSounding).toBe(false);
});

it('vibrates until the alarm is acknowledged', async () => {
  await app.sendDynamicFrame({ coolantC: 98 });
  expect(app.adapters.vibrator.isVibrating).toBe(true);
  app.acknowledgeFaults();
  expect(app.adapters.vibrator.isVibrating).toBe(false);
});

it('applies a change of sound to a running alarm', async () => {
  await app.sendDynamicFrame({ coolantC: 98 });
  app.services.settings.changeSettings({ alarmSound: 'beeps' });
  expect(player.playingLoop).toBe('beeps');
});

it.each([
  [0, 0.3],
  [0.5, 0.65],
  [1, 1],
])('plays alarmVolume %d at gain %d', async (alarmVolume, expectedGain) => {
  app.services.settings.changeSettings({ alarmVolume });
  await app.sendDynamicFrame({ coolantC: 98 });
  expect(player.volume).toBeCloseTo(expectedGain);
});

it('releases the player when nothing is monitored', async () => {
  app.services.module.disconnectModule();
  await app.advanceTime(250);
  expect(player.playingLoop).toBeNull();
});

describe('an engine alarm and an anchor alarm together', () => {
  beforeEach(async () => {
    await armAtOrigin(app);
    await sendFixesAt(app, 60, 2);
    await app.sendDynamicFrame({ coolantC: 98 });
  });

  it.each([
    ['the fault is acknowledged', () => app.acknowledgeFaults()],
    ['the module is forgotten', () => app.services.module.forgetModule()],
    ['the watch is silenced', () => app.services.anchor.silenceAnchorAlarm()],
    ['the watch is disarmed', () => app.services.anchor.disarmAnchorWatch()],
  ])('keep sounding when only %s', (_title, applyAction) => {
    applyAction();
    expect(player.isAlarmSounding).toBe(true);
  });

  it('stop when both are answered', () => {
    app.acknowledgeFaults();
    app.services.anchor.silenceAnchorAlarm();
    expect(player.isAlarmSounding).toBe(false);
  });
});

describe('Test alarm', () => {
  beforeEach(() => app.services.alarm.startTestAlarm());

  it('plays the chosen sound', () => {
    expect(player.playingLoop).toBe('siren');
  });

  it('ends by itself', async () => {
    await app.advanceTime(4000);
    expect(player.isAlarmSounding).toBe(false);
  });

  it('does not stop a real alarm when it is stopped', async () => {
    await app.sendDynamicFrame({ coolantC: 98 });
    app.services.alarm.stopTestAlarm();
    expect(player.isAlarmSounding).toBe(true);
  });
});
