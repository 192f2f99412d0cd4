import { screen } from 'expo-router/testing-library';

import {
  pressControl,
  renderApp,
  renderAppWithPermissions,
  runInAct,
} from '../../../test/renderApp';
import type { TestApp } from '../../../test/TestApp';

const ROUTE = '/barometer';

async function recordThreeHourChange(app: TestApp, fromHPa: number, toHPa: number) {
  await runInAct(async () => {
    app.adapters.pressureSensor.emitPressure(fromHPa);
    app.adapters.clock.changeSystemTime(3 * 3_600_000);
    app.adapters.pressureSensor.emitPressure(toHPa);
  });
}

it('shows the first reading without a trend', async () => {
  const { app } = await renderApp(ROUTE);

  await runInAct(() => app.adapters.pressureSensor.emitPressure(1013.24));

  expect(
    screen.getByLabelText('Pressure now, 1013.2 hectopascals, Not enough data yet'),
  ).toBeOnTheScreen();
});

it('shows the 3-hour trend', async () => {
  const { app } = await renderApp(ROUTE);

  await recordThreeHourChange(app, 1015, 1013.2);

  expect(screen.getByLabelText(/Falling, −1\.8 over 3 h$/)).toBeOnTheScreen();
});

it('shows the high and the low in the chosen unit', async () => {
  const { app } = await renderApp(ROUTE);
  await runInAct(() => app.services.settings.changeSettings({ pressureUnit: 'inHg' }));

  await recordThreeHourChange(app, 1000, 1013.2);

  expect(screen.getByLabelText('High, 29.92 inches of mercury')).toBeOnTheScreen();
  expect(screen.getByLabelText('Low, 29.53 inches of mercury')).toBeOnTheScreen();
});

it('shows "Not available on this phone" without a sensor', async () => {
  await renderApp(ROUTE, {
    configureAdapters: ({ pressureSensor }) => (pressureSensor.hasSensor = false),
  });

  expect(screen.getByText('Not available on this phone')).toBeOnTheScreen();
});

it('reports a sensor that sends nothing for 10 s', async () => {
  const { app } = await renderApp(ROUTE);

  await runInAct(() => app.advanceTime(10_000));

  expect(screen.getByText('No pressure readings')).toBeOnTheScreen();
});

it('keeps the chart while the sensor is silent', async () => {
  const { app } = await renderApp(ROUTE);
  await runInAct(() => app.adapters.pressureSensor.emitPressure(1013.2));

  await runInAct(() => app.advanceTime(130_000));

  expect(screen.getByText('Last 24 hours')).toBeOnTheScreen();
});

it('starts the sensor only after the user allows motion access', async () => {
  const { app } = await renderAppWithPermissions(ROUTE, { motion: 'requestable' });
  expect(app.adapters.pressureSensor.listeners.size).toBe(0);

  await pressControl('Allow motion access');

  expect(app.adapters.pressureSensor.listeners.size).toBe(1);
});
