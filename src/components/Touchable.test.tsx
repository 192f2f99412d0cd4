import { fireEvent, screen } from 'expo-router/testing-library';

import { getSettings, renderApp, renderConnectedApp, runInAct } from '../../test/renderApp';
import { listFaultStates } from '../../test/support/engineActions';

const OVER_TEMPERATURE_AND_LOW_COOLANT_BITS = 0b100_0010;

async function tapAtFixedPoint(name: string | RegExp) {
  const control = screen.getByRole('button', { name });
  fireEvent(control, 'pressIn', { nativeEvent: { pageX: 200, pageY: 130 } });
  await runInAct(() => fireEvent.press(control));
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
