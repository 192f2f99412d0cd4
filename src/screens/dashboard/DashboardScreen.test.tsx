import { fireEvent, screen } from 'expo-router/testing-library';

import {
  getSettings,
  pressControl,
  renderApp,
  renderAppWithPermissions,
  renderConnectedApp,
  runInAct,
} from '../../../test/renderApp';

describe('engine tiles', () => {
  it.each([
    [{ voltage: 14.24 }, 'Battery, 14.2 volts'],
    [{ fuelLph: 12.5 }, 'Fuel rate, 12.5 liters per hour'],
    [{ engineHours: 931.4 }, 'Engine hours, 931.4 hours'],
    [{ voltage: 11.5 }, 'Battery low, 11.5 volts'],
    [{ voltage: 14 }, 'Fuel rate, No data'],
    [{ coolantC: 89 }, 'Coolant, 89 degrees Celsius, Alarm at 95 °C'],
    [{ coolantC: 90 }, 'Coolant, 90 degrees Celsius, Running hot · limit 95 °C'],
    [{ coolantC: 95 }, 'Coolant, 95 degrees Celsius, Overheating · limit 95 °C'],
  ])('shows %j as "%s"', async (values, expectedLabel) => {
    const app = await renderConnectedApp('/');

    await runInAct(() => app.sendDynamicFrame(values));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('promises no coolant alarm while the engine sends no coolant value', async () => {
    const app = await renderConnectedApp('/');

    await runInAct(() => app.sendRapidFrame({ rpm: 3200 }));

    expect(screen.getByText('No alarm without data')).toBeOnTheScreen();
  });

  it('keeps the true number above rpmMax', async () => {
    const app = await renderConnectedApp('/');

    await runInAct(() => app.sendRapidFrame({ rpm: 8200 }));

    expect(screen.getByLabelText('RPM, 8200, Redline')).toBeOnTheScreen();
  });

  it('switches the RPM tile to the digital view on a tap', async () => {
    const { app } = await renderApp('/');

    await pressControl(/^RPM/);

    expect(screen.getByText('Redline 5500 · max 7000')).toBeOnTheScreen();
    expect(getSettings(app).rpmView).toBe('digital');
  });
});

describe('engine selector', () => {
  it('is absent with one engine', async () => {
    const app = await renderConnectedApp('/');

    await runInAct(() => app.sendRapidFrame({ rpm: 3200 }));

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('shows the values of the engine that the user picks', async () => {
    const app = await renderConnectedApp('/');
    await runInAct(() => app.sendRapidFrame({ engineInstance: 0, rpm: 3200 }));
    await runInAct(() => app.sendRapidFrame({ engineInstance: 1, rpm: 2900 }));

    await pressControl('Engine 2', 'radio');

    expect(screen.getByLabelText('RPM, 2900')).toBeOnTheScreen();
  });
});

describe('speed tile', () => {
  it('waits for the first fix', async () => {
    await renderApp('/');

    expect(screen.getByLabelText('Speed, Waiting for GPS')).toBeOnTheScreen();
  });

  it('shows "No GPS" 10 s after the last fix', async () => {
    const { app } = await renderApp('/');
    await runInAct(() => app.sendFix({ speedMs: 5 }));

    await runInAct(() => app.advanceTime(10_000));

    expect(screen.getByLabelText('Speed, No GPS')).toBeOnTheScreen();
  });

  it('requests nothing before it has said why it needs location', async () => {
    const { app } = await renderAppWithPermissions('/', { location: 'requestable' });

    await pressControl('Speed, Allow location');

    expect(app.adapters.permissions.requestedNames).toEqual([]);
  });

  it('requests location from its explanation', async () => {
    const { app } = await renderAppWithPermissions('/', { location: 'requestable' });
    await pressControl('Speed, Allow location');

    await runInAct(() => fireEvent.press(screen.getByLabelText('Allow location')));

    expect(app.adapters.permissions.requestedNames).toEqual(['location']);
  });

  it('leads to the location switch while location services are off', async () => {
    const { app } = await renderAppWithPermissions('/', { isLocationServiceEnabled: false });

    await pressControl('Speed, Location is off');
    await pressControl('Open settings');

    expect(app.adapters.permissions.openedPages).toEqual(['locationServices']);
  });

  it('leaves the engine tiles working with location denied', async () => {
    const { app } = await renderAppWithPermissions('/', { location: 'denied' });
    await runInAct(() => app.connectModule());

    await runInAct(() => app.sendRapidFrame({ rpm: 3200 }));

    expect(screen.getByLabelText('RPM, 3200')).toBeOnTheScreen();
  });
});

it('leads from the coolant tile to Module while no module is remembered', async () => {
  await renderApp('/');

  await pressControl(/^Coolant/);

  expect(screen.getByRole('heading', { name: 'Module' })).toBeOnTheScreen();
});

it('promises no coolant alarm while the module is lost', async () => {
  const app = await renderConnectedApp('/');
  await runInAct(() => app.sendDynamicFrame({ coolantC: 80 }));

  await runInAct(() => app.advanceTime(6000));

  expect(screen.getByText('No alarm without data')).toBeOnTheScreen();
});
