import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid } from 'react-native';

import { waitForKnownBluetoothState } from '../bluetooth/bluetoothState';
import type { PermissionHandler } from './PermissionHandler';

/** Set once the OS will not show its Bluetooth prompt again. It describes the OS, not user data. */
const PROMPT_EXHAUSTED_KEY = 'bluetoothPromptExhausted';

async function isPromptExhausted(): Promise<boolean> {
  return (await AsyncStorage.getItem(PROMPT_EXHAUSTED_KEY)) === 'true';
}

/** iOS reveals the permission only to a BLE client, and creating the first one shows the prompt. */
export const iosBluetoothPermission: PermissionHandler = {
  async readStatus() {
    if (!(await isPromptExhausted())) return 'requestable';
    return (await waitForKnownBluetoothState()) === 'unauthorized' ? 'denied' : 'granted';
  },
  async showPrompt() {
    await waitForKnownBluetoothState();
    await AsyncStorage.setItem(PROMPT_EXHAUSTED_KEY, 'true');
  },
};

const NEARBY_DEVICES_PERMISSIONS = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
] as const;

/** Android 12 and later. Only the result of a request tells a final refusal from a first one. */
export const nearbyDevicesPermission: PermissionHandler = {
  async readStatus() {
    const grants = await Promise.all(
      NEARBY_DEVICES_PERMISSIONS.map((permission) => PermissionsAndroid.check(permission)),
    );
    if (grants.every(Boolean)) return 'granted';
    return (await isPromptExhausted()) ? 'denied' : 'requestable';
  },
  async showPrompt() {
    const results = await PermissionsAndroid.requestMultiple([...NEARBY_DEVICES_PERMISSIONS]);
    const isFinalRefusal = Object.values(results).includes('never_ask_again');
    await AsyncStorage.setItem(PROMPT_EXHAUSTED_KEY, String(isFinalRefusal));
  },
};
