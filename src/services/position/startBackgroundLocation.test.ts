import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { DEVICE_PROFILES } from '../../../test/fakes/deviceProfiles';
import { settlePromises } from '../../../test/fakes/settlePromises';
import { armAtOrigin, getWatchState } from '../../../test/support/anchorActions';
import { TestApp } from '../../../test/TestApp';

let app: TestApp;

const CONSUMERS = {
  watch: { start: () => armAtOrigin(app), stop: () => app.services.anchor.disarmAnchorWatch() },
  trip: {
    start: () => app.services.recording.startTrip(),
    stop: () => app.services.recording.stopTrip(),
  },
  module: { start: () => app.connectModule(), stop: () => app.services.module.disconnectModule() },
};

beforeEach(async () => {
  app = await TestApp.launchApp();
});

async function readMode() {
  await settlePromises();
  return app.adapters.locationSource.backgroundMode;
}

it.each([
  ['watch', 'navigation'],
  ['trip', 'navigation'],
  ['module', 'lowPower'],
] as const)('runs for a %s in mode %s', async (name, expectedMode) => {
  await CONSUMERS[name].start();
  expect(await readMode()).toBe(expectedMode);
});

it.each([
  ['watch', 'trip', 'navigation'],
  ['watch', 'module', 'lowPower'],
  ['trip', 'watch', 'navigation'],
  ['trip', 'module', 'lowPower'],
  ['module', 'watch', 'navigation'],
  ['module', 'trip', 'navigation'],
] as const)('ending the %s leaves the %s in mode %s', async (endedName, keptName, expectedMode) => {
  await CONSUMERS[keptName].start();
  await CONSUMERS[endedName].start();
  await settlePromises();
  CONSUMERS[endedName].stop();
  expect(await readMode()).toBe(expectedMode);
});

it('stops with the last consumer', async () => {
  for (const { start } of Object.values(CONSUMERS)) await start();
  for (const { stop } of Object.values(CONSUMERS)) stop();
  expect(await readMode()).toBeNull();
});

it('keeps running while a lost module is retried', async () => {
  await app.connectModule();
  await app.advanceTime(20_000);
  expect(await readMode()).toBe('lowPower');
});

it('does not run for a module on iOS', async () => {
  app = await TestApp.launchApp(createFakeAdapters(DEVICE_PROFILES.ios));
  await app.connectModule();
  expect(await readMode()).toBeNull();
});

it('stops the updates of a trip whose process was killed', async () => {
  app.services.recording.startTrip();
  await app.restartApp('os');
  expect(await readMode()).toBeNull();
});

describe('a start that the OS refuses', () => {
  beforeEach(async () => {
    app.adapters.locationSource.backgroundStartError = new Error('Service not allowed');
    await armAtOrigin(app);
  });

  it('is reported to the screens', () => {
    expect(app.services.stores.position.getState().hasBackgroundStartFailed).toBe(true);
  });

  it('is retried after 5 s', async () => {
    app.adapters.locationSource.backgroundStartError = null;
    await app.advanceTime(5000);
    expect(await readMode()).toBe('navigation');
  });
});

describe('a permission that is revoked while armed', () => {
  beforeEach(async () => {
    await armAtOrigin(app);
    await app.lockPhone();
    app.adapters.permissions.setPermissions({ location: 'denied' });
    await app.adapters.locationSource.stopBackgroundUpdates();
  });

  it('raises GPS lost after 30 s', async () => {
    await app.advanceTimeWithAudioTicks(30_000);
    expect(app.adapters.alarmPlayer.playingLoop).toBe('gpsLost');
  });

  it('leaves the watch armed at the next launch', async () => {
    await app.restartApp();
    expect(getWatchState(app)).toBe('armed');
  });

  it('restarts the updates once it is granted again', async () => {
    await app.unlockPhone();
    app.adapters.permissions.setPermissions({ location: 'granted' });
    await app.advanceTime(5000);
    expect(await readMode()).toBe('navigation');
  });

  it('restarts the updates if it was granted again before the app noticed', async () => {
    app.adapters.permissions.setPermissions({ location: 'granted' });
    await app.unlockPhone();
    expect(await readMode()).toBe('navigation');
  });
});
