import { DeviceEventEmitter, NativeModules } from 'react-native';

import { MockBleClient } from './MockBleClient';

let currentClient = new MockBleClient();

// The library reads NativeModules.BlePlx once, so import this module before anything that loads it.
NativeModules.BlePlx = new Proxy({}, { get: (_target, key) => Reflect.get(currentClient, key) });

/** Gives react-native-ble-plx a new native client, as in a new process. */
export function installMockBleClient(): MockBleClient {
  DeviceEventEmitter.removeAllListeners();
  jest.requireActual('react-native-ble-plx').BleManager.sharedInstance = null;
  currentClient = new MockBleClient();
  return currentClient;
}
