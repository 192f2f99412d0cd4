import type { BrowserApp } from '../../e2e/openApp';
import { pressButton } from '../../e2e/userActions';
import type { ScreenState } from '../ScreenState';

const route = '/anchor';
const swinging = 'anchorSwinging';
const DRAGGING_DURATION_MS = 25_000;

function disarmWatch(app: BrowserApp): Promise<void> {
  return app.evaluate(({ services }) => services.anchor.disarmAnchorWatch());
}

async function disarmAndPressArm(app: BrowserApp): Promise<void> {
  await disarmWatch(app);
  await pressButton(app.page, 'Arm');
}

async function loseGpsSignal(app: BrowserApp, durationMs: number): Promise<void> {
  await app.evaluate(({ simulator }) => (simulator.hasGpsSignal = false));
  await app.advanceTime(durationMs);
}

export default [
  { name: 'anchor-not-set', route, scenario: 'noModule' },
  { name: 'anchor-waiting-for-fix', route, scenario: 'noModule', hasGpsSignal: false },
  { name: 'anchor-set', route, scenario: swinging, prepare: disarmWatch },
  { name: 'anchor-armed', route, scenario: swinging },
  {
    name: 'anchor-test-alarm',
    route,
    scenario: swinging,
    prepare: ({ page }) => pressButton(page, 'Test alarm'),
  },
  {
    name: 'anchor-dragging',
    route,
    scenario: 'anchorDragging',
    prepare: (app) => app.advanceTime(DRAGGING_DURATION_MS),
  },
  {
    name: 'anchor-silenced',
    route,
    scenario: 'anchorDragging',
    prepare: async (app) => {
      await app.advanceTime(DRAGGING_DURATION_MS);
      await pressButton(app.page, 'Silence for 60 s');
      await app.advanceTime(18_000);
    },
  },
  {
    name: 'anchor-gps-lost',
    route,
    scenario: 'anchorGpsLoss',
    prepare: (app) => app.advanceTime(35_000),
  },
  {
    name: 'anchor-alarm-ended',
    route,
    scenario: swinging,
    prepare: async (app) => {
      await app.evaluate(({ services }) => services.anchor.setRadius(10));
      await app.advanceTime(70_000);
      await app.evaluate(({ services }) => services.anchor.setRadius(30));
      await app.advanceTime(2000);
    },
  },
  {
    name: 'anchor-disarm',
    route,
    scenario: swinging,
    prepare: ({ page }) => pressButton(page, 'Disarm'),
  },
  { name: 'anchor-location-denied', route, scenario: 'permissionDenied' },
  {
    name: 'anchor-approximate-location',
    route,
    scenario: 'noModule',
    hasGpsSignal: false,
    permissions: { isLocationPrecise: false },
  },
  {
    name: 'anchor-background-denied',
    route,
    scenario: swinging,
    permissions: { backgroundLocation: 'denied' },
  },
  {
    name: 'anchor-notifications-denied',
    route,
    scenario: swinging,
    permissions: { notifications: 'denied' },
  },
  {
    name: 'anchor-low-battery',
    route,
    scenario: swinging,
    prepare: async (app) => {
      await app.evaluate(
        ({ adapters }) => (adapters.phoneBattery.status = { levelPct: 22, isCharging: false }),
      );
      await disarmAndPressArm(app);
    },
  },
  {
    name: 'anchor-exact-alarm-offer',
    route,
    scenario: swinging,
    deviceProfile: { hasExactAlarmSetting: true },
    prepare: disarmAndPressArm,
  },
  { name: 'anchor-no-imagery', route, scenario: swinging, deviceProfile: { mapProvider: null } },
  {
    name: 'anchor-weak-gps',
    route,
    scenario: 'anchorGpsLoss',
    prepare: (app) => app.advanceTime(15_000),
  },
  {
    name: 'anchor-may-be-outside',
    route,
    scenario: swinging,
    prepare: async (app) => {
      await app.evaluate(({ simulator }) => (simulator.fixOverrides = { accuracyM: 45 }));
      await app.evaluate(({ services }) => services.anchor.setRadius(10));
      await app.advanceTime(2000);
    },
  },
  {
    name: 'anchor-dragging-gps-lost',
    route,
    scenario: 'anchorDragging',
    prepare: async (app) => {
      await app.advanceTime(DRAGGING_DURATION_MS);
      await loseGpsSignal(app, 35_000);
    },
  },
  {
    name: 'anchor-widen',
    route,
    scenario: swinging,
    prepare: ({ page }) => page.getByLabel('Radius', { exact: true }).click(),
  },
  {
    name: 'anchor-panned',
    route,
    scenario: swinging,
    prepare: async ({ page }) => {
      await page.getByTestId('map').hover({ position: { x: 40, y: 80 } });
      await page.mouse.down();
      await page.mouse.move(200, 100, { steps: 4 });
      await page.mouse.up();
    },
  },
  {
    name: 'anchor-arm-outside',
    route,
    scenario: swinging,
    prepare: async (app) => {
      await app.evaluate(({ services }) => services.anchor.setRadius(10));
      await disarmAndPressArm(app);
    },
  },
  {
    name: 'anchor-notification-offer',
    route,
    scenario: swinging,
    permissions: { notifications: 'requestable' },
    prepare: disarmAndPressArm,
  },
  {
    name: 'anchor-not-armed-yet',
    route,
    scenario: swinging,
    permissions: { notifications: 'requestable' },
    prepare: async (app) => {
      await disarmAndPressArm(app);
      await loseGpsSignal(app, 12_000);
      await pressButton(app.page, 'Not now');
    },
  },
  {
    name: 'anchor-background-failure',
    route,
    scenario: swinging,
    prepare: (app) =>
      app.evaluate(({ services }) =>
        services.stores.position.setState({ hasBackgroundStartFailed: true }),
      ),
  },
  {
    name: 'anchor-damaged-watch',
    route,
    scenario: 'noModule',
    prepare: (app) =>
      app.evaluate(({ services }) =>
        services.stores.anchorContext.setState({ damage: 'disarmed' }),
      ),
  },
] satisfies ScreenState[];
