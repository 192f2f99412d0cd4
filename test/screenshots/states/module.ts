import type { BrowserApp } from '../../e2e/openApp';
import { pressButton } from '../../e2e/userActions';
import type { ScreenState } from '../ScreenState';

const route = '/module';

async function rescanWithNothingInRange(app: BrowserApp): Promise<void> {
  await app.advanceTime(16_000);
  await app.evaluate(({ adapters }) => adapters.moduleLink.setModulesInRange([]));
  await pressButton(app.page, 'Scan again');
}

export default [
  { name: 'module-connected', route, scenario: 'corruptFrames' },
  { name: 'module-list', route, scenario: 'noModule' },
  { name: 'module-scanning', route, scenario: 'noModule', prepare: rescanWithNothingInRange },
  {
    name: 'module-none-found',
    route,
    scenario: 'noModule',
    prepare: async (app) => {
      await rescanWithNothingInRange(app);
      await app.advanceTime(16_000);
    },
  },
  {
    name: 'module-connecting',
    route,
    scenario: 'noModule',
    prepare: ({ page }) => pressButton(page, /Connect to Engine bay/),
  },
  {
    name: 'module-no-engine-data',
    route,
    scenario: 'noModule',
    prepare: async (app) => {
      await pressButton(app.page, /Connect to HMSoft/);
      await app.advanceTime(11_000);
    },
  },
  {
    name: 'module-lost',
    route,
    prepare: async (app) => {
      await app.evaluate(({ adapters }) => adapters.moduleLink.setModulesInRange([]));
      await app.advanceTime(1000);
    },
  },
  { name: 'module-disconnected', route, prepare: ({ page }) => pressButton(page, 'Disconnect') },
  { name: 'module-forget', route, prepare: ({ page }) => pressButton(page, 'Forget') },
  {
    name: 'module-bluetooth-off',
    route,
    scenario: 'bluetoothOff',
    prepare: (app) => app.advanceTime(10_000),
  },
  { name: 'module-permission-request', route, scenario: 'freshInstall' },
  { name: 'module-permission-denied', route, scenario: 'permissionDenied' },
  {
    name: 'module-lock-screen-warnings',
    route,
    deviceProfile: { requiresForegroundService: true },
    permissions: { location: 'requestable', notifications: 'requestable' },
  },
  {
    name: 'module-switch',
    route,
    prepare: ({ page }) => pressButton(page, /Connect to HMSoft/),
  },
  {
    name: 'module-scan-failed',
    route,
    scenario: 'noModule',
    prepare: (app) =>
      app.evaluate(({ services }) =>
        services.stores.scan.setState({ scanStatus: 'failed', discoveredModules: [] }),
      ),
  },
] satisfies ScreenState[];
