import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { DEVICE_PROFILES } from '../../../test/fakes/deviceProfiles';
import { TestApp } from '../../../test/TestApp';

async function relaunchByOs(platform: 'ios' | 'android') {
  const app = await TestApp.launchApp(createFakeAdapters(DEVICE_PROFILES[platform]));
  await app.connectModule();
  await app.restartApp('os');
  return app;
}

it('reconnects when iOS relaunches the app in the background', async () => {
  const app = await relaunchByOs('ios');
  expect(app.adapters.moduleLink.isSubscribed).toBe(true);
});

it('opens no link in a background runtime on Android', async () => {
  const app = await relaunchByOs('android');
  expect(app.adapters.moduleLink.isSubscribed).toBe(false);
});

it('ends the location task in a background runtime on Android', async () => {
  const app = await relaunchByOs('android');
  expect(app.adapters.locationSource.backgroundMode).toBeNull();
});

it('reconnects when the user opens an app that Android launched in the background', async () => {
  const app = await relaunchByOs('android');
  await app.unlockPhone();
  expect(app.adapters.moduleLink.isSubscribed).toBe(true);
});
