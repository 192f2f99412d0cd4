import { settlePromises } from '../fakes/settlePromises';
import { takeSnapshot } from '../scenario/takeSnapshot';
import { launchConnectedApp, launchOverheatingApp } from '../support/engineActions';
import type { TestApp } from '../TestApp';
import { countSubscriptions } from './countSubscriptions';

let app: TestApp;

describe('Bluetooth switched off during an alarm, with the phone locked', () => {
  beforeEach(async () => {
    app = await launchOverheatingApp();
    await app.lockPhone();
    app.adapters.moduleLink.setBluetoothState('off');
    await settlePromises();
  });

  it('is Lost at once', () => {
    expect(takeSnapshot(app)).toMatchObject({
      moduleConnectionState: 'lost',
      engineSample: { coolantC: null },
    });
  });

  it('keeps the alarm', () => {
    expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(true);
  });

  it('notifies the skipper', () => {
    expect(app.adapters.notifier.postedAlerts.at(-1)?.title).toBe('Engine data lost');
  });

  it('makes no attempt while it is off', async () => {
    app.adapters.moduleLink.connectionAttemptCount = 0;
    await app.advanceTimeWithAudioTicks(30_000);
    expect(app.adapters.moduleLink.connectionAttemptCount).toBe(0);
  });

  it('reconnects without a timer when it is switched on', async () => {
    app.adapters.moduleLink.setBluetoothState('on');
    await settlePromises();
    await app.sendRapidFrame({ rpm: 900 });
    expect(takeSnapshot(app).moduleConnectionState).toBe('connected');
  });
});

describe.each([
  [
    'Disconnect and connect',
    async () => {
      app.services.module.disconnectModule();
      await app.connectModule();
    },
  ],
  [
    'a broken link and a retry',
    async () => {
      app.adapters.clock.changeSystemTime(5000);
      app.adapters.moduleLink.dropLink();
      await settlePromises();
    },
  ],
])('1,000 cycles of %s', (_title, runCycle) => {
  it('leak no subscription and deliver each frame once', async () => {
    app = await launchConnectedApp();
    const expectedCounts = countSubscriptions(app);
    for (let index = 0; index < 1000; index += 1) {
      await runCycle();
      await app.sendRapidFrame({ rpm: index });
    }
    expect(countSubscriptions(app)).toEqual(expectedCounts);
    expect(app.services.stores.module.getState().frameCount).toBe(1001);
  });
});

it('leaves no link after 1,000 cycles that never wait for the connection', async () => {
  app = await launchConnectedApp();
  for (let index = 0; index < 1000; index += 1) {
    app.services.module.reconnectModule();
    app.services.module.disconnectModule();
  }
  await settlePromises();
  expect(countSubscriptions(app).link).toBe(0);
});
