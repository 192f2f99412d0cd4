import { screen } from 'expo-router/testing-library';

import { SIMULATED_MODULE } from '../../../dev/simulator/FakeModuleLink';
import {
  getSettings,
  pressControl,
  renderApp,
  renderAppWithPermissions,
  renderConnectedApp,
  runInAct,
} from '../../../test/renderApp';
import { listFaultStates } from '../../../test/support/engineActions';

const ROUTE = '/module';

function renderWithNothingInRange() {
  return renderApp(ROUTE, {
    configureAdapters: ({ moduleLink }) => moduleLink.setModulesInRange([]),
  });
}

it('lists a module by name and signal strength', async () => {
  await renderApp(ROUTE);

  expect(screen.getByRole('button', { name: 'Connect to Engine bay −58 dBm' })).toBeOnTheScreen();
});

it('reports that a finished scan found nothing', async () => {
  const { app } = await renderWithNothingInRange();

  await runInAct(() => app.advanceTime(15_000));

  expect(screen.getByText('No modules found')).toBeOnTheScreen();
});

it('stops scanning when the user leaves', async () => {
  const { app } = await renderApp(ROUTE);

  await pressControl('Back');

  expect(app.adapters.moduleLink.scanListeners.size).toBe(0);
});

it('counts valid and rejected frames', async () => {
  const app = await renderConnectedApp(ROUTE);

  await runInAct(() => app.sendRapidFrame({ rpm: 3200 }));
  await runInAct(() => app.sendRapidFrame({ rpm: 3200 }));
  await runInAct(() => app.sendRapidFrame({ rpm: 12_000 }));

  expect(screen.getByLabelText('Frames, 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rejected, 1')).toBeOnTheScreen();
});

it('explains a device that connects but sends no engine data', async () => {
  const app = await renderConnectedApp(ROUTE);

  await runInAct(() => app.advanceTime(11_000));

  expect(screen.getByText('No engine data')).toBeOnTheScreen();
});

it('closes the link on Disconnect', async () => {
  const app = await renderConnectedApp(ROUTE);

  await pressControl('Disconnect');

  expect(app.adapters.moduleLink.isSubscribed).toBe(false);
});

it('reopens the link on Reconnect', async () => {
  const app = await renderConnectedApp(ROUTE);
  await pressControl('Disconnect');

  await pressControl('Reconnect');

  expect(app.adapters.moduleLink.isSubscribed).toBe(true);
});

describe('picking another module while an engine is overheating', () => {
  async function pickOtherModule() {
    const otherModule = { id: 'other', name: 'HMSoft', rssiDbm: -80 };
    const { app } = await renderApp(ROUTE, {
      configureAdapters: ({ moduleLink }) =>
        moduleLink.setModulesInRange([SIMULATED_MODULE, otherModule]),
    });
    await pressControl(/Connect to Engine bay/);
    await runInAct(() => app.sendDynamicFrame({ coolantC: 98 }));
    await pressControl(/Connect to HMSoft/);
    return app;
  }

  it('keeps the current module until the user confirms', async () => {
    const app = await pickOtherModule();

    expect(getSettings(app).rememberedModuleId).toBe(SIMULATED_MODULE.id);
  });

  it('ends the faults of the replaced module', async () => {
    const app = await pickOtherModule();

    await pressControl('Switch module');

    expect(listFaultStates(app)).toEqual(['COOLANT-HIGH cleared']);
  });
});

it('forgets the module after confirmation', async () => {
  const app = await renderConnectedApp(ROUTE);

  await pressControl('Forget');
  await pressControl('Forget module');

  expect(getSettings(app).rememberedModuleId).toBeNull();
});

it('shows "Turn on Bluetooth" while Bluetooth is off', async () => {
  const { app } = await renderApp(ROUTE);

  await runInAct(() => app.adapters.moduleLink.setBluetoothState('off'));

  expect(screen.getByText('Turn on Bluetooth')).toBeOnTheScreen();
});

it('scans as soon as the user allows Bluetooth', async () => {
  await renderAppWithPermissions(ROUTE, { bluetooth: 'requestable' });

  await pressControl('Allow Bluetooth');

  expect(screen.getByText('Engine bay')).toBeOnTheScreen();
});

it('opens system settings when the Bluetooth permission is denied', async () => {
  const { app } = await renderAppWithPermissions(ROUTE, { bluetooth: 'denied' });

  await pressControl('Open settings');

  expect(app.adapters.permissions.openedPages).toEqual(['app']);
});

it('starts the foreground service once the location that it needs is allowed', async () => {
  const { app } = await renderApp(ROUTE, {
    deviceProfile: { requiresForegroundService: true },
    configureAdapters: ({ permissions }) => permissions.setPermissions({ location: 'requestable' }),
  });
  await pressControl(/Connect to Engine bay/);

  await pressControl('Allow location');

  expect(app.adapters.locationSource.backgroundMode).toBe('lowPower');
});

it('explains that an older Android needs location switched on to scan', async () => {
  await renderApp(ROUTE, {
    deviceProfile: { requiresLocationForScan: true },
    configureAdapters: ({ permissions }) =>
      permissions.setPermissions({ isLocationServiceEnabled: false }),
  });

  expect(screen.getByText(/finds Bluetooth modules only while location is on/)).toBeOnTheScreen();
});
