import { fireEvent, screen } from 'expo-router/testing-library';

import {
  getSettings,
  pressControl,
  renderApp,
  renderAppWithPermissions,
  renderConnectedApp,
  runInAct,
} from '../../../test/renderApp';
import { dragSlider } from '../../../test/sliderActions';
import { armAtOrigin } from '../../../test/support/anchorActions';
import { countRows, savePin } from '../../../test/support/storageActions';

const ROUTE = '/settings';

it.each([
  ['radio', 'degrees Fahrenheit', { tempUnit: 'F' }],
  ['radio', 'miles per hour', { speedUnit: 'mph' }],
  ['radio', 'gallons per hour', { fuelUnit: 'gph' }],
  ['radio', 'inches of mercury', { pressureUnit: 'inHg' }],
  ['radio', 'System', { theme: 'system' }],
  ['radio', 'Digital', { rpmView: 'digital' }],
  ['radio', 'Horn', { alarmSound: 'horn' }],
  ['radio', '24 V', { voltLow: 23.6, voltHigh: 30 }],
  ['switch', 'Keep screen on', { keepAwake: false }],
  ['button', 'Increase coolant alarm', { coolantWarnC: 96 }],
  ['button', 'Decrease low voltage', { voltLow: 11.7 }],
  ['button', 'Increase high voltage', { voltHigh: 15.1 }],
  ['button', 'Decrease redline', { rpmRedline: 5400 }],
  ['button', 'Increase dial maximum', { rpmMax: 7500 }],
] as const)('stores the %s "%s" across a restart', async (role, name, expectedSettings) => {
  const { app } = await renderApp(ROUTE);

  await pressControl(name, role);
  screen.unmount();
  await app.restartApp();

  expect(getSettings(app)).toMatchObject(expectedSettings);
});

it('shows a threshold of 200 °F as 200 °F after switching to °C and back', async () => {
  await renderApp(ROUTE);
  await pressControl('degrees Fahrenheit', 'radio');
  for (let step = 0; step < 3; step += 1) await pressControl('Decrease coolant alarm');

  await pressControl('degrees Celsius', 'radio');
  await pressControl('degrees Fahrenheit', 'radio');

  expect(screen.getByText('200 °F')).toBeOnTheScreen();
});

it('disables the step that would bring rpmMax down to rpmRedline', async () => {
  await renderApp(ROUTE);

  await pressControl('Decrease dial maximum');
  await pressControl('Decrease dial maximum');

  expect(screen.getByRole('button', { name: 'Decrease dial maximum' })).toBeDisabled();
});

it('repeats a step while its button is held', async () => {
  const { app } = await renderApp(ROUTE);
  const button = screen.getByRole('button', { name: 'Decrease redline' });

  fireEvent(button, 'longPress');
  await runInAct(() => app.advanceTime(120));
  await runInAct(() => app.advanceTime(120));
  fireEvent(button, 'pressOut');
  await runInAct(() => app.advanceTime(1000));

  expect(getSettings(app).rpmRedline).toBe(5300);
});

it('tests the chosen sound at the chosen volume', async () => {
  const { app } = await renderApp(ROUTE);
  await pressControl('Beeps', 'radio');
  await dragSlider('Alarm volume', [100, 0]);

  await pressControl('Test alarm');

  expect(app.adapters.alarmPlayer).toMatchObject({ playingLoop: 'beeps', volume: 0.3 });
});

describe('permissions', () => {
  it('requests one that has not been asked for', async () => {
    await renderAppWithPermissions(ROUTE, { notifications: 'requestable' });

    await pressControl('Notifications, Allow');

    expect(screen.getByLabelText('Notifications, Allowed')).toBeOnTheScreen();
  });

  it('opens system settings for a denied one', async () => {
    const { app } = await renderAppWithPermissions(ROUTE, { bluetooth: 'denied' });

    await pressControl('Bluetooth, Not allowed');

    expect(app.adapters.permissions.openedPages).toEqual(['app']);
  });
});

describe('Delete all data', () => {
  it('names the running activities that it would stop', async () => {
    const { app } = await renderApp(ROUTE);
    await runInAct(() => armAtOrigin(app));
    await runInAct(() => app.services.recording.startTrip());

    await pressControl('Delete all data');

    expect(
      screen.getByText('This also stops the anchor watch and the trip recording.'),
    ).toBeOnTheScreen();
  });

  it('separates three running activities with a comma and "and"', async () => {
    const app = await renderConnectedApp(ROUTE);
    await runInAct(() => armAtOrigin(app));
    await runInAct(() => app.services.recording.startTrip());

    await pressControl('Delete all data');

    expect(
      screen.getByText('This also stops the anchor watch, the trip recording and engine alarms.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 1],
    ['Delete everything', 0],
  ])('after "%s" leaves %i pins', async (answer, expectedPinCount) => {
    const { app } = await renderApp(ROUTE);
    await runInAct(() => savePin(app));

    await pressControl('Delete all data');
    await pressControl(answer);

    expect(await countRows(app, 'pins')).toBe(expectedPinCount);
  });
});
