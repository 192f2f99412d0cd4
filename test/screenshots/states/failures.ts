import type { BrowserApp } from '../../e2e/openApp';
import { pressButton } from '../../e2e/userActions';
import type { ScreenState } from '../ScreenState';

const scenario = 'noModule';

async function reloadDatabaseAfter({ page }: BrowserApp, sql: string): Promise<void> {
  await page.evaluate(async (script) => {
    const phone = await window.phoneStartup;
    await phone?.services.storage.loadStoredData();
    await (await phone?.adapters.sqlDatabase.openConnection())?.executeScript(script);
    await phone?.services.storage.loadStoredData();
  }, sql);
}

export default [
  { name: 'failure-unknown-route', route: '/no-such-screen', scenario },
  {
    name: 'failure-database-unreadable',
    scenario,
    prepare: (app) => reloadDatabaseAfter(app, 'DROP TABLE pins'),
  },
  {
    name: 'failure-database-newer',
    scenario,
    prepare: (app) => reloadDatabaseAfter(app, 'PRAGMA user_version = 99'),
  },
  {
    name: 'failure-write',
    route: '/saved-data',
    scenario,
    prepare: async (app) => {
      await reloadDatabaseAfter(app, 'PRAGMA query_only = ON');
      await app.evaluate(({ services }) => services.pins.deletePin('reef'));
    },
  },
  {
    name: 'failure-render',
    scenario: 'overheat',
    expectedErrorPattern: /TypeError/,
    prepare: async (app) => {
      await app.advanceTime(12_000);
      // No unit has this key, so the fuel rate tile throws.
      await app.evaluate(
        ({ services }) => void services.stores.settings.setState({ fuelUnit: undefined }),
      );
    },
  },
  {
    name: 'failure-database-deleted',
    scenario,
    prepare: async (app) => {
      await reloadDatabaseAfter(app, 'DROP TABLE pins');
      await pressButton(app.page, 'Delete saved data');
      await pressButton(app.page, 'Delete');
      await app.page.getByText('Saved data deleted').waitFor();
    },
  },
] satisfies ScreenState[];
