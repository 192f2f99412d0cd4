import type { ScreenState } from '../ScreenState';

const route = '/barometer';

export default [
  { name: 'barometer-history', route, scenario: 'sampleHistory' },
  { name: 'barometer-inhg', route, scenario: 'sampleHistory', settings: { pressureUnit: 'inHg' } },
  { name: 'barometer-not-enough-data', route, scenario: 'noModule' },
  {
    name: 'barometer-first-reading',
    route,
    scenario: 'freshInstall',
    prepare: ({ page }) => page.getByText('Allow motion access').click(),
  },
  { name: 'barometer-unavailable', route, scenario: 'noModule', hasPressureSensor: false },
  { name: 'barometer-permission-denied', route, scenario: 'permissionDenied' },
  {
    name: 'barometer-silent',
    route,
    scenario: 'sampleHistory',
    prepare: async (app) => {
      await app.evaluate(({ adapters }) => adapters.pressureSensor.listeners.removeAllListeners());
      await app.advanceTime(240_000);
    },
  },
] satisfies ScreenState[];
