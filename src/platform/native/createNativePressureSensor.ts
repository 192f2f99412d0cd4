import { Barometer } from 'expo-sensors';

import type { PressureSensor } from '../PressureSensor';

/** Android only; iOS reports about once a second regardless. */
const UPDATE_INTERVAL_MS = 1000;

export function createNativePressureSensor(): PressureSensor {
  return {
    isAvailable: () => Barometer.isAvailableAsync(),
    watchPressure(listener) {
      Barometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = Barometer.addListener(({ pressure }) => listener(pressure));
      return () => subscription.remove();
    },
  };
}
