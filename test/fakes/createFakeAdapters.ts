import { FakeModuleLink } from '../../dev/simulator/FakeModuleLink';
import type { DeviceProfile } from '../../src/platform/DeviceProfile';
import type { ServiceAdapters } from '../../src/platform/PlatformAdapters';
import { DEVICE_PROFILES } from './deviceProfiles';
import { FakeAlarmPlayer } from './FakeAlarmPlayer';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeFileExporter } from './FakeFileExporter';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLocationSource } from './FakeLocationSource';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissions } from './FakePermissions';
import { FakePhoneBattery } from './FakePhoneBattery';
import { FakePressureSensor } from './FakePressureSensor';
import { FakeScreenWakeLock } from './FakeScreenWakeLock';
import { FakeVibrator } from './FakeVibrator';
import { InMemorySqlDatabase } from './InMemorySqlDatabase';

export interface FakeAdapters extends ServiceAdapters {
  alarmPlayer: FakeAlarmPlayer;
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  fileExporter: FakeFileExporter;
  keyValueStorage: FakeKeyValueStorage;
  locationSource: FakeLocationSource;
  moduleLink: FakeModuleLink;
  notifier: FakeNotifier;
  permissions: FakePermissions;
  phoneBattery: FakePhoneBattery;
  pressureSensor: FakePressureSensor;
  screenWakeLock: FakeScreenWakeLock;
  sqlDatabase: InMemorySqlDatabase;
  vibrator: FakeVibrator;
}

/** A fresh install in the foreground, with every permission granted and one module in range. */
export function createFakeAdapters(
  deviceProfile: DeviceProfile = DEVICE_PROFILES.android,
): FakeAdapters {
  const appLifecycle = new FakeAppLifecycle();
  return {
    alarmPlayer: new FakeAlarmPlayer(),
    appLifecycle,
    clock: new FakeClock(),
    deviceProfile,
    fileExporter: new FakeFileExporter(),
    keyValueStorage: new FakeKeyValueStorage(),
    locationSource: new FakeLocationSource(appLifecycle),
    moduleLink: new FakeModuleLink(),
    notifier: new FakeNotifier(),
    permissions: new FakePermissions(),
    phoneBattery: new FakePhoneBattery(),
    pressureSensor: new FakePressureSensor(),
    screenWakeLock: new FakeScreenWakeLock(),
    sqlDatabase: new InMemorySqlDatabase(),
    vibrator: new FakeVibrator(),
  };
}

/** Drops what a process owns (timers, listeners, playback, the BLE link) and keeps what the OS owns. */
export function simulateProcessDeath(adapters: FakeAdapters): void {
  adapters.alarmPlayer.simulateProcessDeath();
  adapters.appLifecycle.simulateProcessDeath();
  adapters.clock.simulateProcessDeath();
  adapters.locationSource.simulateProcessDeath();
  adapters.moduleLink.simulateProcessDeath();
  adapters.notifier.simulateProcessDeath();
  adapters.pressureSensor.simulateProcessDeath();
  adapters.screenWakeLock.isHeld = false;
  adapters.vibrator.stopVibration();
}
