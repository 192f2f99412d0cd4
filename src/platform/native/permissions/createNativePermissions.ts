import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { PermissionName, Permissions } from '../../Permissions';
import { isAndroid12OrLater } from '../androidVersion';
import { iosBluetoothPermission, nearbyDevicesPermission } from './bluetoothPermission';
import { openSystemSettings } from './openSystemSettings';
import { createExpoPermissionHandler, type PermissionHandler } from './PermissionHandler';

const UNRESTRICTED_PERMISSION: PermissionHandler = {
  readStatus: async () => 'granted',
  showPrompt: async () => undefined,
};

function createPermissionHandlers(): Record<PermissionName, PermissionHandler> {
  const location = createExpoPermissionHandler(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  );
  const commonHandlers = {
    location,
    backgroundLocation: createExpoPermissionHandler(
      Location.getBackgroundPermissionsAsync,
      Location.requestBackgroundPermissionsAsync,
    ),
    notifications: createExpoPermissionHandler(Notifications.getPermissionsAsync, () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),
  };
  if (Platform.OS === 'ios') {
    return {
      ...commonHandlers,
      bluetooth: iosBluetoothPermission,
      // Barometer always answers "granted". Pedometer reads the Motion & Fitness grant that both need.
      motion: createExpoPermissionHandler(
        Pedometer.getPermissionsAsync,
        Pedometer.requestPermissionsAsync,
      ),
    };
  }
  return {
    ...commonHandlers,
    // Before Android 12, a BLE scan needs the location permission and nothing else.
    bluetooth: isAndroid12OrLater() ? nearbyDevicesPermission : location,
    motion: UNRESTRICTED_PERMISSION,
  };
}

async function readIsLocationPrecise(): Promise<boolean> {
  const { ios, android } = await Location.getForegroundPermissionsAsync();
  return ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
}

export function createNativePermissions(): Permissions {
  const handlers = createPermissionHandlers();
  return {
    readPermissions: async () => ({
      bluetooth: await handlers.bluetooth.readStatus(),
      location: await handlers.location.readStatus(),
      backgroundLocation: await handlers.backgroundLocation.readStatus(),
      notifications: await handlers.notifications.readStatus(),
      motion: await handlers.motion.readStatus(),
      isLocationPrecise: await readIsLocationPrecise(),
      isLocationServiceEnabled: await Location.hasServicesEnabledAsync(),
    }),
    async requestPermission(name) {
      await handlers[name].showPrompt();
    },
    openSystemSettings,
  };
}
