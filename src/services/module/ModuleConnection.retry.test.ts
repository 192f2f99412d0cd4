import { SIMULATED_MODULE } from '../../../dev/simulator/FakeModuleLink';
import { settlePromises } from '../../../test/fakes/settlePromises';
import { launchConnectedApp } from '../../../test/support/engineActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;
let link: TestApp['adapters']['moduleLink'];

/** The module leaves the range, and the first retry is pending. */
beforeEach(async () => {
  app = await launchConnectedApp();
  link = app.adapters.moduleLink;
  await app.advanceTime(5000);
  link.setModulesInRange([]);
  await settlePromises();
  link.connectionAttemptCount = 0;
});

async function failAttempts(attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    link.failPendingAttempt();
    await settlePromises();
  }
}

it('retries every 5 s', async () => {
  await app.repeatEverySecond(20_000, () => link.failPendingAttempt());
  expect(link.connectionAttemptCount).toBe(4);
});

it('starts no retry while an attempt is pending', async () => {
  await app.advanceTime(20_000);
  expect(link.connectionAttemptCount).toBe(0);
});

it.each(['disconnectModule', 'forgetModule'] as const)('stops retrying at %s', async (action) => {
  app.services.module[action]();
  await app.advanceTime(20_000);
  expect(link).toMatchObject({ connectionAttemptCount: 0, pendingAttempt: null });
});

describe('with the phone locked', () => {
  beforeEach(() => app.lockPhone());

  it('keeps one attempt pending without a timeout', () => {
    expect(link.pendingAttempt?.request.timeoutMs).toBeNull();
  });

  it('connects without a timer when the module returns', async () => {
    await app.advanceTime(3_600_000);
    link.setModulesInRange([SIMULATED_MODULE]);
    expect(link.isSubscribed).toBe(true);
  });

  it('replaces a failed attempt at once', async () => {
    await failAttempts(1);
    expect(link.pendingAttempt).not.toBeNull();
  });

  it('does not retry in a busy loop when every attempt fails at once', async () => {
    await failAttempts(20);
    expect(link.connectionAttemptCount).toBeLessThan(5);
  });

  it('retries through the audio status tick after a run of failures', async () => {
    await failAttempts(20);
    await app.advanceTimeWithAudioTicks(5000);
    expect(link.pendingAttempt).not.toBeNull();
  });

  it('plays no silent loop while an attempt is pending', async () => {
    await failAttempts(20);
    await app.advanceTimeWithAudioTicks(5000);
    expect(app.adapters.alarmPlayer.playingLoop).toBeNull();
  });
});
