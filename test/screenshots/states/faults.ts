import { pressButton } from '../../e2e/userActions';
import { setEngineValues } from '../preparation';
import type { ScreenState } from '../ScreenState';

const route = '/faults';
const WATER_IN_FUEL_BIT = 1 << 8;

export default [
  { name: 'faults-empty', route },
  {
    name: 'faults-list',
    route,
    scenario: 'sampleHistory',
    prepare: async (app) => {
      await setEngineValues(app, { coolantC: 98, statusWord1: WATER_IN_FUEL_BIT });
      await pressButton(app.page, /Water in fuel/);
    },
    topText: 'Active · 2',
  },
  {
    name: 'faults-24-volt-offer',
    route,
    scenario: 'twinEngines',
    prepare: (app) => setEngineValues(app, { voltage: 27.8 }),
  },
] satisfies ScreenState[];
