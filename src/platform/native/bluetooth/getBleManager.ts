import { BleManager } from 'react-native-ble-plx';

/**
 * Returns the process's one BleManager: the library's constructor returns the existing instance.
 * The first call creates the native client, which on iOS shows the Bluetooth prompt.
 */
export function getBleManager(): BleManager {
  // With an identifier, iOS relaunches the app for BLE events and hands back its connections.
  return new BleManager({ restoreStateIdentifier: 'telltale-module-link' });
}
