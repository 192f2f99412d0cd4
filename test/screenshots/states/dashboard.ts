import { pressButton } from '../../e2e/userActions';
import { setEngineValues } from '../preparation';
import type { ScreenState } from '../ScreenState';

const WIDEST_VALUES = {
  rpm: 10_000,
  coolantC: 150,
  voltage: 39.9,
  engineHours: 12_345.6,
  fuelLph: 388.8,
  trimPct: 100,
};

const WIDEST_STATE: Omit<ScreenState, 'name'> = {
  scenario: 'sampleHistory',
  settings: {
    tempUnit: 'F',
    speedUnit: 'kmh',
    fuelUnit: 'gph',
    pressureUnit: 'inHg',
    rpmMax: 10_000,
  },
  prepare: async (app) => {
    await setEngineValues(app, WIDEST_VALUES);
    await app.advanceTime(4000);
  },
};

export default [
  { name: 'dashboard-cruise', scenario: 'sampleHistory' },
  {
    name: 'dashboard-digital',
    settings: { rpmView: 'digital', tempUnit: 'F', fuelUnit: 'gph', pressureUnit: 'inHg' },
  },
  { name: 'dashboard-running-hot', scenario: 'overheat' },
  { name: 'dashboard-overheat', scenario: 'overheat', prepare: (app) => app.advanceTime(12_000) },
  {
    name: 'dashboard-overheat-acknowledged',
    scenario: 'overheat',
    settings: { tempUnit: 'F' },
    prepare: async (app) => {
      await app.advanceTime(12_000);
      await pressButton(app.page, /Engine overheating/);
    },
  },
  { name: 'dashboard-twin-engines', scenario: 'twinEngines' },
  {
    name: 'dashboard-twin-low-voltage',
    scenario: 'twinEngines',
    prepare: (app) => setEngineValues(app, { voltage: 11.4, trimPct: null }),
  },
  { name: 'dashboard-no-module', scenario: 'noModule', settings: { fuelUnit: 'gph' } },
  { name: 'dashboard-fresh-install', scenario: 'freshInstall' },
  {
    name: 'dashboard-location-explanation',
    scenario: 'freshInstall',
    prepare: ({ page }) => pressButton(page, /^Speed/),
  },
  {
    name: 'dashboard-lost',
    scenario: 'dropout',
    hasGpsSignal: false,
    settings: { rpmView: 'digital' },
    prepare: (app) => app.advanceTime(9000),
  },
  { name: 'dashboard-widest', ...WIDEST_STATE },
  { name: 'dashboard-widest-scrolled', ...WIDEST_STATE, topText: 'Pressure' },
] satisfies ScreenState[];
