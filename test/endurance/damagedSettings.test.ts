import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { getWatchState, launchArmedApp } from '../support/anchorActions';
import type { TestApp } from '../TestApp';
import { DAMAGED_TEXTS, restartWithItem } from './damagedItems';

const SETTINGS_KEY = 'telltale.settings';

let app: TestApp;

beforeEach(async () => {
  app = await launchArmedApp();
  app.services.settings.changeSettings({ tempUnit: 'F' });
});

function getSettings() {
  return app.services.stores.settings.getState();
}

it.each(DAMAGED_TEXTS)('uses the defaults for the stored settings %j', async (text) => {
  await restartWithItem(app, SETTINGS_KEY, text);
  expect(getSettings()).toEqual(DEFAULT_SETTINGS);
});

it.each([1, 99])('keeps the intact fields of settings with version %d', async (version) => {
  const state = { speedUnit: 'mph', coolantWarnC: 'hot', alarmVolume: -3 };
  await restartWithItem(app, SETTINGS_KEY, JSON.stringify({ state, version }));
  expect(getSettings()).toEqual({ ...DEFAULT_SETTINGS, speedUnit: 'mph' });
});

it('keeps the anchor watch when the settings are damaged', async () => {
  await restartWithItem(app, SETTINGS_KEY, '{');
  expect(getWatchState(app)).toBe('armed');
});

it('saves a change over damaged settings', async () => {
  await restartWithItem(app, SETTINGS_KEY, '{');
  app.services.settings.changeSettings({ theme: 'light' });
  await app.restartApp();
  expect(getSettings().theme).toBe('light');
});

it('launches with the defaults when the storage cannot be read', async () => {
  jest.spyOn(app.adapters.keyValueStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await app.restartApp();
  expect(getSettings()).toEqual(DEFAULT_SETTINGS);
});
