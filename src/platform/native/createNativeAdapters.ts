import type { PlatformAdapters } from '../PlatformAdapters';
import { createNativeModuleLink } from './bluetooth/createNativeModuleLink';
import { createNativeAlarmPlayer } from './createNativeAlarmPlayer';
import { createNativeAppLifecycle } from './createNativeAppLifecycle';
import { createNativeFileExporter } from './createNativeFileExporter';
import { createNativeKeyValueStorage } from './createNativeKeyValueStorage';
import { createNativePhoneBattery } from './createNativePhoneBattery';
import { createNativePressureSensor } from './createNativePressureSensor';
import { createNativeScreenWakeLock } from './createNativeScreenWakeLock';
import { createNativeSqlDatabase } from './createNativeSqlDatabase';
import { createNativeVibrator } from './createNativeVibrator';
import { createSystemClock } from './createSystemClock';
import { createNativeLocationSource } from './location/createNativeLocationSource';
import { NativeMapView } from './map/NativeMapView';
import { createNativeNotifier } from './notifications/createNativeNotifier';
import { createNativePermissions } from './permissions/createNativePermissions';
import { readDeviceProfile } from './readDeviceProfile';

/** Call this once, while the entry point loads: it defines the tasks that the OS launches the app for. */
export function createNativeAdapters(): PlatformAdapters {
  return {
    alarmPlayer: createNativeAlarmPlayer(),
    appLifecycle: createNativeAppLifecycle(),
    clock: createSystemClock(),
    deviceProfile: readDeviceProfile(),
    fileExporter: createNativeFileExporter(),
    keyValueStorage: createNativeKeyValueStorage(),
    locationSource: createNativeLocationSource(),
    MapView: NativeMapView,
    moduleLink: createNativeModuleLink(),
    notifier: createNativeNotifier(),
    permissions: createNativePermissions(),
    phoneBattery: createNativePhoneBattery(),
    pressureSensor: createNativePressureSensor(),
    screenWakeLock: createNativeScreenWakeLock(),
    sqlDatabase: createNativeSqlDatabase(),
    vibrator: createNativeVibrator(),
  };
}
