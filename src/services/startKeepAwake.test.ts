import { TestApp } from '../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchApp();
});

it('keeps the screen on by default', () => {
  expect(app.adapters.screenWakeLock.isHeld).toBe(true);
});

it('releases the screen when the setting is switched off', () => {
  app.services.settings.changeSettings({ keepAwake: false });
  expect(app.adapters.screenWakeLock.isHeld).toBe(false);
});

it('holds the screen only in the foreground', async () => {
  await app.lockPhone();
  expect(app.adapters.screenWakeLock.isHeld).toBe(false);
  await app.unlockPhone();
  expect(app.adapters.screenWakeLock.isHeld).toBe(true);
});
