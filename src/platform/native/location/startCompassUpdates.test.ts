import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';

import { settlePromises } from '../../../../test/fakes/settlePromises';
import { startCompassUpdates } from './startCompassUpdates';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
}));

async function createHarness(orientation = Orientation.PORTRAIT_UP) {
  const removeWatch = jest.fn();
  jest.mocked(getOrientationAsync).mockResolvedValue(orientation);
  jest.mocked(watchHeadingAsync).mockResolvedValue({ remove: removeWatch });
  const listener = jest.fn();
  const stopUpdates = await startCompassUpdates(listener);

  function emitHeading(trueHeading: number, magHeading = 123): Promise<void> {
    jest.mocked(watchHeadingAsync).mock.lastCall?.[0]({ trueHeading, magHeading, accuracy: 3 });
    return settlePromises();
  }

  return { listener, stopUpdates, removeWatch, emitHeading };
}

it('uses the magnetic heading when the true heading is unknown', async () => {
  const { listener, emitHeading } = await createHarness();

  await emitHeading(-1, 200);

  expect(listener).toHaveBeenCalledWith(200);
});

it('normalizes a negative true heading', async () => {
  const { listener, emitHeading } = await createHarness();

  await emitHeading(-4);

  expect(listener).toHaveBeenCalledWith(356);
});

it.each([
  ['PORTRAIT_UP', 300],
  ['LANDSCAPE_RIGHT', 30],
  ['LANDSCAPE_LEFT', 210],
] as const)('in %s, reports a phone heading of 300° as %d°', async (name, expectedHeadingDeg) => {
  const { listener, emitHeading } = await createHarness(Orientation[name]);

  await emitHeading(300);

  expect(listener).toHaveBeenCalledWith(expectedHeadingDeg);
});

it('removes the native watch when stopped', async () => {
  const { stopUpdates, removeWatch } = await createHarness();

  stopUpdates();

  expect(removeWatch).toHaveBeenCalledTimes(1);
});

it('drops a heading that arrived just before the stop', async () => {
  const { listener, stopUpdates, emitHeading } = await createHarness();

  const delivery = emitHeading(10);
  stopUpdates();
  await delivery;

  expect(listener).not.toHaveBeenCalled();
});
