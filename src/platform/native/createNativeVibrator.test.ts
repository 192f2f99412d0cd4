import { impactAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { createNativeVibrator } from './createNativeVibrator';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  impactAsync: jest.fn(async () => undefined),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

it('repeats the alarm pattern', () => {
  createNativeVibrator().startVibration();

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

it.each([
  { elapsedMs: 2999, expectedCallCount: 1 },
  { elapsedMs: 3000, expectedCallCount: 2 },
])(
  'has started the pattern $expectedCallCount times after a second call at $elapsedMs ms',
  ({ elapsedMs, expectedCallCount }) => {
    const vibrator = createNativeVibrator();
    vibrator.startVibration();
    jest.advanceTimersByTime(elapsedMs);

    vibrator.startVibration();

    expect(Vibration.vibrate).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('starts the pattern at once after stopVibration', () => {
  const vibrator = createNativeVibrator();
  vibrator.startVibration();
  vibrator.stopVibration();

  vibrator.startVibration();

  expect(Vibration.vibrate).toHaveBeenCalledTimes(2);
});

it('cancels the pattern on stopVibration', () => {
  createNativeVibrator().stopVibration();

  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});

it('skips the haptic while the alarm pattern runs', () => {
  const vibrator = createNativeVibrator();
  vibrator.startVibration();

  vibrator.playHaptic();

  expect(impactAsync).not.toHaveBeenCalled();
});

it('plays the haptic once the alarm pattern has stopped', () => {
  const vibrator = createNativeVibrator();
  vibrator.startVibration();
  vibrator.stopVibration();

  vibrator.playHaptic();

  expect(impactAsync).toHaveBeenCalledTimes(1);
});
