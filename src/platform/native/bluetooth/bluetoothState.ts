import type { State } from 'react-native-ble-plx';

import type { BluetoothState } from '../../ModuleLink';
import type { Unsubscribe } from '../../Unsubscribe';
import { getBleManager } from './getBleManager';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  Unknown: 'unknown',
  // Android reports Resetting while the adapter turns on or off.
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

/** Reports the current state asynchronously, then each change. */
export function watchBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
  const subscription = getBleManager().onStateChange(
    (state) => listener(BLUETOOTH_STATES[state]),
    true,
  );
  return () => subscription.remove();
}

/**
 * On iOS a new client's state is unknown for a moment, and for as long as the Bluetooth prompt is
 * open. A scan or connection started in that time fails.
 */
export function waitForKnownBluetoothState(): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const unsubscribe = watchBluetoothState((state) => {
      if (state === 'unknown') return;
      unsubscribe();
      resolve(state);
    });
  });
}
