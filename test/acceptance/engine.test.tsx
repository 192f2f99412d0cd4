import { screen } from 'expo-router/testing-library';

import {
  launchPhoneApp,
  openTab,
  pressControl,
  renderApp,
  renderConnectedApp,
  runInAct,
} from '../renderApp';

describe('No module present', () => {
  it.each(['RPM', 'Coolant', 'Battery', 'Fuel rate', 'Trim', 'Engine hours'])(
    'shows "—" and "No module" on the %s tile',
    async (label) => {
      await renderApp('/');

      expect(screen.getByLabelText(`${label}, No module`)).toHaveTextContent(/—/);
    },
  );

  it('shows the GPS speed', async () => {
    const { app } = await renderApp('/');

    await runInAct(() => app.sendFix({ speedMs: 2 }));

    expect(screen.getByLabelText('Speed, 3.9 knots')).toBeOnTheScreen();
  });

  it('shows the pressure', async () => {
    const { app } = await renderApp('/');

    await runInAct(() => app.adapters.pressureSensor.emitPressure(1013.2));

    expect(screen.getByLabelText('Pressure, 1013 hectopascals')).toBeOnTheScreen();
  });
});

describe('Live data', () => {
  it('shows Connected and 3200 rpm as soon as the module that the user picked sends it', async () => {
    const { app } = await renderApp('/');
    await pressControl('Module, Disconnected');
    await pressControl(/Connect to Engine bay/);
    await pressControl('Back');

    await runInAct(() => app.sendText('$PCDIN,01F200,00000000,00,000032FFFF0AFFFF*55\r\n'));

    expect(screen.getByLabelText('Module, Connected')).toBeOnTheScreen();
    expect(screen.getByText('3200')).toBeOnTheScreen();
  });
});

describe('Lost connection', () => {
  it('shows Lost and clears the engine tiles 6 s after the last frame', async () => {
    const app = await renderConnectedApp('/');
    await runInAct(() => app.sendRapidFrame({ rpm: 3200 }));
    await runInAct(() => app.sendDynamicFrame({ coolantC: 80 }));

    await runInAct(() => app.advanceTime(6000));

    expect(screen.getByLabelText('Module, Lost')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^RPM,/)).toHaveTextContent(/—/);
    expect(screen.getByLabelText(/^Coolant,/)).toHaveTextContent(/—/);
  });
});

describe('Coolant alarm', () => {
  async function renderOverheatingDashboard() {
    const app = await renderConnectedApp('/');
    await runInAct(() => app.sendDynamicFrame({ coolantC: 98 }));
    return app;
  }

  it('shows the banner and plays the sound at 98 °C', async () => {
    const app = await renderOverheatingDashboard();

    expect(screen.getByText('Engine overheating · 98 °C')).toBeOnTheScreen();
    expect(app.adapters.alarmPlayer.playingLoop).toBe('siren');
  });

  it('lists a critical fault', async () => {
    await renderOverheatingDashboard();

    await pressControl('Faults, 1 active');

    expect(screen.getByRole('button', { name: /COOLANT-HIGH/ })).toHaveTextContent(/critical/);
  });

  it('stops the sound when the fault is tapped in the banner', async () => {
    const app = await renderOverheatingDashboard();

    await pressControl(/Engine overheating/);

    expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(false);
  });

  it('stops the sound when the fault is tapped in Faults', async () => {
    const app = await renderOverheatingDashboard();
    await pressControl('Faults, 1 active');

    await pressControl(/COOLANT-HIGH/);

    expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(false);
  });

  it('sounds and notifies with the phone locked, timers suspended and no screen mounted', async () => {
    const app = await launchPhoneApp();
    await app.connectModule();
    await app.lockPhone();

    await app.sendDynamicFrame({ coolantC: 98 });

    expect(app.adapters.alarmPlayer.playingLoop).toBe('siren');
    expect([...app.adapters.notifier.shownById.values()]).toMatchObject([
      { kind: 'alarm', title: 'Engine overheating · 98 °C' },
    ]);
  });
});

describe('Temperature units', () => {
  it('shows 80 °C as 176 °F after the unit is switched', async () => {
    const app = await renderConnectedApp('/');
    await runInAct(() => app.sendDynamicFrame({ coolantC: 80 }));

    await openTab('Settings');
    await pressControl('degrees Fahrenheit', 'radio');
    await openTab('Dashboard');

    expect(screen.getByLabelText(/^Coolant,/)).toHaveTextContent(/176°F$/);
  });
});
