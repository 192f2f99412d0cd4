import type { BrowserApp } from '../../e2e/openApp';
import { longPressMap, pressButton, typeText } from '../../e2e/userActions';
import { LONGEST_NAME } from '../preparation';
import type { ScreenState } from '../ScreenState';

const route = '/map';

async function recordForSeconds(app: BrowserApp, seconds: number): Promise<void> {
  await pressButton(app.page, 'Record trip');
  await app.advanceTime(seconds * 1000);
}

async function savePin({ page }: BrowserApp): Promise<void> {
  await longPressMap(page);
  await typeText(page, 'Name', LONGEST_NAME);
  await pressButton(page, 'Save');
}

async function editPin(app: BrowserApp): Promise<void> {
  await savePin(app);
  await app.page.getByLabel(`Pin ${LONGEST_NAME}`).click();
}

export default [
  { name: 'map-idle', route, scenario: 'noModule' },
  {
    name: 'map-recording',
    route,
    scenario: 'sampleHistory',
    prepare: (app) => recordForSeconds(app, 75),
  },
  {
    name: 'map-heading-up-alarm',
    route,
    scenario: 'overheat',
    prepare: async (app) => {
      await pressButton(app.page, 'North up');
      await recordForSeconds(app, 60);
    },
  },
  {
    name: 'map-no-gps',
    route,
    scenario: 'noModule',
    prepare: async (app) => {
      await app.evaluate(
        ({ simulator }) =>
          Object.assign(simulator, { hasGpsSignal: false, hasCompass: false }) && null,
      );
      await app.evaluate(({ services }) =>
        services.stores.position.setState({ compassHeadingDeg: null }),
      );
      await pressButton(app.page, 'North up');
      await recordForSeconds(app, 12);
    },
  },
  {
    name: 'map-trip-finished',
    route,
    scenario: 'noModule',
    prepare: async (app) => {
      await recordForSeconds(app, 20);
      await pressButton(app.page, 'Stop recording');
    },
  },
  { name: 'map-location-request', route, scenario: 'freshInstall' },
  {
    name: 'map-location-off',
    route,
    scenario: 'noModule',
    permissions: { isLocationServiceEnabled: false },
  },
  {
    name: 'map-no-background-location',
    route,
    scenario: 'noModule',
    permissions: { backgroundLocation: 'requestable' },
    prepare: (app) => recordForSeconds(app, 20),
  },
  { name: 'map-no-imagery', route, scenario: 'noModule', deviceProfile: { mapProvider: null } },
  { name: 'map-pin-new', route, scenario: 'noModule', prepare: ({ page }) => longPressMap(page) },
  {
    name: 'map-pin-invalid',
    route,
    scenario: 'noModule',
    prepare: async ({ page }) => {
      await longPressMap(page);
      await typeText(page, 'Name', `${LONGEST_NAME}ranée`);
    },
  },
  { name: 'map-pin-saved', route, scenario: 'noModule', prepare: savePin },
  { name: 'map-pin-edit', route, scenario: 'noModule', prepare: editPin },
  {
    name: 'map-pin-delete',
    route,
    scenario: 'noModule',
    prepare: async (app) => {
      await editPin(app);
      await pressButton(app.page, 'Delete');
    },
  },
  {
    name: 'map-pin-discard',
    route,
    scenario: 'noModule',
    prepare: async ({ page }) => {
      await longPressMap(page);
      await typeText(page, 'Name', 'Reef');
      await pressButton(page, 'Cancel');
    },
  },
  {
    name: 'map-pin-alarm',
    route,
    prepare: async ({ page, evaluate, advanceTime }) => {
      await longPressMap(page);
      await typeText(page, 'Name', 'Reef');
      await evaluate(({ simulator }) => simulator.setEngineValues({ coolantC: 98 }));
      await advanceTime(500);
    },
  },
  {
    name: 'map-alarm-and-notice',
    route,
    scenario: 'overheat',
    permissions: { backgroundLocation: 'requestable' },
    prepare: (app) => recordForSeconds(app, 20),
  },
] satisfies ScreenState[];
