import type { AlarmPlayer } from './AlarmPlayer';
import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { DeviceProfile } from './DeviceProfile';
import type { FileExporter } from './FileExporter';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationSource } from './LocationSource';
import type { MapView } from './MapView';
import type { ModuleLink } from './ModuleLink';
import type { Notifier } from './Notifier';
import type { Permissions } from './Permissions';
import type { PhoneBattery } from './PhoneBattery';
import type { PressureSensor } from './PressureSensor';
import type { ScreenWakeLock } from './ScreenWakeLock';
import type { SqlDatabase } from './SqlDatabase';
import type { Vibrator } from './Vibrator';

/** Everything that the services need from the phone. */
export interface ServiceAdapters {
  alarmPlayer: AlarmPlayer;
  appLifecycle: AppLifecycle;
  clock: Clock;
  deviceProfile: DeviceProfile;
  fileExporter: FileExporter;
  keyValueStorage: KeyValueStorage;
  locationSource: LocationSource;
  moduleLink: ModuleLink;
  notifier: Notifier;
  permissions: Permissions;
  phoneBattery: PhoneBattery;
  pressureSensor: PressureSensor;
  screenWakeLock: ScreenWakeLock;
  sqlDatabase: SqlDatabase;
  vibrator: Vibrator;
}

/** Everything that an entry point hands to `startApp`. */
export interface PlatformAdapters extends ServiceAdapters {
  MapView: MapView;
}
