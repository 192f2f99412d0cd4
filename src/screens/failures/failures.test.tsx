import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp, renderConnectedApp, runInAct } from '../../../test/renderApp';
import { queryRows } from '../../../test/support/storageActions';
import * as coolantModule from '../../domain/engine/coolant';

afterEach(() => jest.restoreAllMocks());

it('leads from an unknown route to the Dashboard', async () => {
  await renderApp('/unknown');

  await pressControl('Go to the Dashboard');

  expect(screen).toHavePathname('/');
});

describe('a render error', () => {
  async function renderFailedDashboard() {
    const app = await renderConnectedApp('/');
    jest.spyOn(console, 'error').mockImplementation();
    const statusSpy = jest.spyOn(coolantModule, 'getCoolantStatus').mockImplementation(() => {
      throw new Error('Injected render error');
    });
    await runInAct(() => app.sendDynamicFrame({ coolantC: 98 }));
    return { app, statusSpy };
  }

  it('returns to the app on Retry', async () => {
    const { statusSpy } = await renderFailedDashboard();
    statusSpy.mockRestore();

    await pressControl('Retry');

    expect(screen.getByLabelText(/^Coolant, 98/)).toBeOnTheScreen();
  });

  it('still lets the user stop a sounding alarm', async () => {
    const { app } = await renderFailedDashboard();

    await pressControl('Stop the sound');

    expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(false);
  });
});

describe('a database that cannot be opened', () => {
  function renderWithUnreadableDatabase() {
    return renderApp('/', {
      configureAdapters: ({ sqlDatabase }) =>
        (sqlDatabase.openError = new Error('file is not a database')),
    });
  }

  it('opens on Retry once the cause is gone', async () => {
    const { app } = await renderWithUnreadableDatabase();
    app.adapters.sqlDatabase.openError = null;

    await pressControl('Retry');

    expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
  });

  it('says so when Retry fails again', async () => {
    await renderWithUnreadableDatabase();

    await pressControl('Retry');

    expect(screen.getByText(/That didn’t help/)).toBeOnTheScreen();
  });

  it('lets the user continue to live engine data', async () => {
    const { app } = await renderWithUnreadableDatabase();
    await pressControl('Continue without it');

    await runInAct(() => app.connectModule());
    await runInAct(() => app.sendRapidFrame({ rpm: 3200 }));

    expect(screen.getByLabelText('RPM, 3200')).toBeOnTheScreen();
  });
});

describe('a database with a newer schema', () => {
  function renderWithNewerSchema() {
    return renderApp('/', {
      configureAdapters: async ({ sqlDatabase }) =>
        (await sqlDatabase.openConnection()).executeScript('PRAGMA user_version = 99'),
    });
  }

  it('asks for an update and leaves the file untouched', async () => {
    const { app } = await renderWithNewerSchema();

    expect(screen.getByText('Update Telltale to open your data')).toBeOnTheScreen();
    expect(await queryRows(app, 'PRAGMA user_version')).toEqual([{ user_version: 99 }]);
  });

  it('is replaced after the user confirms its deletion', async () => {
    await renderWithNewerSchema();

    await pressControl('Delete saved data');
    await pressControl('Delete');

    expect(screen.getByText('Saved data deleted')).toBeOnTheScreen();
  });
});
