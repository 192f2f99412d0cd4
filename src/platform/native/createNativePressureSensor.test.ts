import { Barometer } from 'expo-sensors';

import { createNativePressureSensor } from './createNativePressureSensor';

const mockListeners = new Set<(measurement: { pressure: number }) => void>();

jest.mock('expo-sensors', () => ({
  Barometer: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener(listener: () => void) {
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  },
}));

function emitPressure(pressure: number): void {
  mockListeners.forEach((listener) => listener({ pressure }));
}

it('is unavailable on a phone without a barometer', async () => {
  jest.mocked(Barometer.isAvailableAsync).mockResolvedValue(false);

  expect(await createNativePressureSensor().isAvailable()).toBe(false);
});

it('reports hPa until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createNativePressureSensor().watchPressure(listener);

  emitPressure(1013.2);
  unsubscribe();
  emitPressure(1000);

  expect(listener.mock.calls).toEqual([[1013.2]]);
});
