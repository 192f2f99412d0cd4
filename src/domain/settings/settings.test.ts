import {
  areSettingsValid,
  DEFAULT_SETTINGS,
  parseStoredSettings,
  VOLTAGE_PRESETS,
} from './settings';

it('gives a fresh install the documented defaults', () => {
  expect(parseStoredSettings(undefined)).toMatchObject({
    theme: 'dark',
    tempUnit: 'C',
    speedUnit: 'kn',
    fuelUnit: 'lph',
    pressureUnit: 'hPa',
    rpmView: 'analog',
    alarmVolume: 1,
    keepAwake: true,
    rpmRedline: 5500,
    rpmMax: 7000,
    coolantWarnC: 95,
    voltLow: 11.8,
    voltHigh: 15,
    rememberedModuleId: null,
  });
});

it('offers voltage presets for 12 V and 24 V', () => {
  expect(VOLTAGE_PRESETS).toEqual({
    12: { voltLow: 11.8, voltHigh: 15 },
    24: { voltLow: 23.6, voltHigh: 30 },
  });
});

it.each([
  { voltLow: 15 },
  { voltHigh: 11 },
  { rpmRedline: 7000 },
  { rpmMax: 5000 },
  { alarmVolume: 1.1 },
  { coolantWarnC: Number.NaN },
])('treats the defaults with %p as invalid', (changes) => {
  expect(areSettingsValid({ ...DEFAULT_SETTINGS, ...changes })).toBe(false);
});

it('replaces only the damaged stored fields with their defaults', () => {
  const settings = parseStoredSettings({ tempUnit: 'F', theme: 'sepia', coolantWarnC: '90' });
  expect(settings).toEqual({ ...DEFAULT_SETTINGS, tempUnit: 'F' });
});

it('replaces a stored pair of limits that is out of order', () => {
  expect(parseStoredSettings({ voltLow: 23.6, voltHigh: null })).toEqual(DEFAULT_SETTINGS);
});

it('drops an unknown stored field', () => {
  expect(parseStoredSettings({ depthUnit: 'ft' })).toEqual(DEFAULT_SETTINGS);
});
