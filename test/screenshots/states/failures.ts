import type { ScreenState } from '../ScreenState';

export default [
  { name: 'failure-unknown-route', route: '/no-such-screen', scenario: 'noModule' },
  {
    name: 'failure-database-unreadable',
    scenario: 'noModule',
    prepare: (app) =>
      app.evaluate(({ services }) =>
        services.stores.storage.setState({ databaseStatus: 'unreadable' }),
      ),
  },
  {
    name: 'failure-database-newer',
    scenario: 'noModule',
    prepare: (app) =>
      app.evaluate(async ({ adapters, services }) => {
        const connection = await adapters.sqlDatabase.openConnection();
        await connection.executeScript('PRAGMA user_version = 99');
        await services.storage.loadStoredData();
      }),
  },
  {
    name: 'failure-write',
    route: '/saved-data',
    scenario: 'noModule',
    prepare: (app) =>
      app.evaluate(({ services }) =>
        services.stores.storage.setState({ isDatabaseWriteFailing: true }),
      ),
  },
] satisfies ScreenState[];
