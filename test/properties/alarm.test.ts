import * as fc from 'fast-check';

import { launchArmedApp, listScheduledDelaysMs } from '../support/anchorActions';
import type { TestApp } from '../TestApp';
import { applyCommand, stepsArbitrary } from './alarmCommands';
import { AlarmModel } from './AlarmModel';

const PROPERTY_OPTIONS = { seed: 30_060, numRuns: 60 };

/** Runs random steps on the app and the model, and checks after each second and each command. */
function checkProperty(checkState: (app: TestApp, model: AlarmModel) => void) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const app = await launchArmedApp();
    await app.connectModule();
    const model = new AlarmModel();
    model.applyCommand({ type: 'fix', distanceM: 0, accuracyM: 5 });
    model.applyCommand({ type: 'arm' });

    for (const { delaySeconds, command } of steps) {
      for (let second = 0; second < delaySeconds; second += 1) {
        await app.advanceTimeWithAudioTicks(1000);
        model.advanceTime(1000);
        checkState(app, model);
      }
      await applyCommand(app, command);
      model.applyCommand(command);
      checkState(app, model);
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

it('sounds the alarm exactly when an unmuted cause exists', async () => {
  await checkProperty((app, model) => {
    expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(model.isAlarmSounding);
  });
});

it('keeps the backup notifications scheduled exactly while the watch is armed', async () => {
  await checkProperty((app, model) => {
    const delaysMs = listScheduledDelaysMs(app);
    expect(delaysMs).toHaveLength(model.isArmed ? 10 : 0);
    if (!model.isArmed) return;

    // Relative to the app's own alarm, the first is at most one renewal early or one interval late.
    const alarmAtMs = model.gpsLost?.mutedUntilMs ?? model.gpsTimeoutStartMs + 30_000;
    const alarmDelayMs = Math.max(0, alarmAtMs - model.nowMs);
    expect(delaysMs[0]).toBeGreaterThanOrEqual(Math.max(0, alarmDelayMs - 5000));
    expect(delaysMs[0]).toBeLessThanOrEqual(alarmDelayMs + 35_000);
  });
});
