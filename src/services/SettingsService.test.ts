import { TestApp } from '../../test/TestApp';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchApp();
});

function getSettings() {
  return app.services.stores.settings.getState();
}

it('keeps a change across a restart', async () => {
  app.services.settings.changeSettings({ theme: 'light', rpmView: 'digital' });
  await app.restartApp();
  expect(getSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'light', rpmView: 'digital' });
});

it('refuses the whole change if it would put two limits out of order', () => {
  expect(app.services.settings.changeSettings({ theme: 'light', voltLow: 23.6 })).toBe(false);
  expect(getSettings()).toEqual(DEFAULT_SETTINGS);
});

it('accepts both limits of the 24 V preset in one change', () => {
  expect(app.services.settings.changeSettings({ voltLow: 23.6, voltHigh: 30 })).toBe(true);
});

it('leaves a threshold unchanged by unit changes', () => {
  app.services.settings.changeSettings({ coolantWarnC: 93.33 });
  for (const tempUnit of ['F', 'C', 'F'] as const) {
    app.services.settings.changeSettings({ tempUnit });
  }
  expect(getSettings().coolantWarnC).toBe(93.33);
});
