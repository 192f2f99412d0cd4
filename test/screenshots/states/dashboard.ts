import type { ScreenState } from '../ScreenState';

export default [
  { name: 'dashboard-cruise', scenario: 'cruise', route: '/' },
  {
    name: 'dashboard-overheat',
    scenario: 'overheat',
    route: '/',
    prepare: (app) => app.advanceTime(10_000),
  },
] satisfies ScreenState[];
