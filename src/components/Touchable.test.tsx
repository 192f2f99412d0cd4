import { fireEvent, screen } from 'expo-router/testing-library';

import {
  getSettings,
  pressControl,
  renderApp,
  renderConnectedApp,
  runInAct,
} from '../../test/renderApp';
import { listFaultStates } from '../../test/support/engineActions';

const OVER_TEMPERATURE_AND_LOW_COOLANT_BITS = 0b100_0010;

function touchAtFixedPoint(control) {
  fireEvent(control, 'pressIn', { nativeEvent: { pageX: 200, pageY: 130 } });
}

async function tapControl(control) {
  touchAtFixedPoint(control);
  await runInAct(() => fireEvent.press(control));
}

function tapAtFixedPoint(name: string | RegExp) {
  return tapControl(screen.getByRole('button', { name }));
}

it.each([
  [180, ['ENG-07 active', 'ENG-02 acknowledged']],
  [800, ['ENG-02 acknowledged', 'ENG-07 acknowledged']],
])(
  'with two critical faults, taps on the banner %i ms apart leave %j',
  async (intervalMs, expectedStates) => {
    const app = await renderConnectedApp('/');
    await runInAct(() =>
      app.sendDynamicFrame({ statusWord1: OVER_TEMPERATURE_AND_LOW_COOLANT_BITS }),
    );

    await tapAtFixedPoint(/Tap to stop the sound/);
    jest.setSystemTime(Date.now() + intervalMs);
    await tapAtFixedPoint(/Tap to stop the sound/);

    expect(listFaultStates(app)).toEqual(expectedStates);
  },
);

it('accepts quick taps on the same control', async () => {
  const { app } = await renderApp('/settings');

  await tapAtFixedPoint('Increase coolant alarm');
  await tapAtFixedPoint('Increase coolant alarm');

  expect(getSettings(app).coolantWarnC).toBe(97);
});

it('accepts a tap right after a swipe that began on another control', async () => {
  const { app } = await renderApp('/settings');

  touchAtFixedPoint(screen.getByRole('button', { name: 'Increase redline' }));
  await tapAtFixedPoint('Increase coolant alarm');

  expect(getSettings(app).coolantWarnC).toBe(96);
});

it('keeps a dialog open when the double tap that opened it lands on its scrim', async () => {
  await renderApp('/settings');

  await tapAtFixedPoint('Delete all data');
  await tapControl(screen.getByTestId('dialog-scrim', { includeHiddenElements: true }));

  expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
});

it('does not answer the next arming question with a double tap', async () => {
  const { app } = await renderApp('/anchor', { deviceProfile: { hasExactAlarmSetting: true } });
  app.adapters.phoneBattery.status = { levelPct: 22, isCharging: false };
  await runInAct(() => app.sendFix());
  await pressControl('Set anchor here');
  await pressControl('Arm');

  await tapAtFixedPoint('Not now');
  await tapAtFixedPoint('Cancel');

  expect(screen.getByText('Phone battery at 22 %')).toBeOnTheScreen();
});
