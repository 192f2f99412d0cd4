import { createNativeKeyValueStorage } from '../../../src/platform/native/createNativeKeyValueStorage';
import { createNativeSqlDatabase } from '../../../src/platform/native/createNativeSqlDatabase';
import type { PlatformAdapters } from '../../../src/platform/PlatformAdapters';
import { DEVICE_PROFILES } from '../../../test/fakes/deviceProfiles';
import { FakeAppLifecycle } from '../../../test/fakes/FakeAppLifecycle';
import { FakeLocationSource } from '../../../test/fakes/FakeLocationSource';
import { FakeNotifier } from '../../../test/fakes/FakeNotifier';
import { FakePermissions } from '../../../test/fakes/FakePermissions';
import { FakePhoneBattery } from '../../../test/fakes/FakePhoneBattery';
import { FakePressureSensor } from '../../../test/fakes/FakePressureSensor';
import { FakeScreenWakeLock } from '../../../test/fakes/FakeScreenWakeLock';
import { FakeVibrator } from '../../../test/fakes/FakeVibrator';
import { FakeModuleLink } from '../../simulator/FakeModuleLink';
import { PreviewMapView } from '../map/PreviewMapView';
import { BrowserAlarmPlayer } from './BrowserAlarmPlayer';
import { createDownloadExporter } from './createDownloadExporter';
import { PreviewClock } from './PreviewClock';

export interface PreviewAdapters extends PlatformAdapters {
  alarmPlayer: BrowserAlarmPlayer;
  appLifecycle: FakeAppLifecycle;
  clock: PreviewClock;
  locationSource: FakeLocationSource;
  moduleLink: FakeModuleLink;
  notifier: FakeNotifier;
  permissions: FakePermissions;
  phoneBattery: FakePhoneBattery;
  pressureSensor: FakePressureSensor;
  screenWakeLock: FakeScreenWakeLock;
  vibrator: FakeVibrator;
}

/** Audio and storage are the app's own adapters; a browser needs a stand-in for the rest. */
export function createPreviewAdapters(timeMs: number): PreviewAdapters {
  const appLifecycle = new FakeAppLifecycle();
  return {
    alarmPlayer: new BrowserAlarmPlayer(),
    appLifecycle,
    clock: new PreviewClock(timeMs),
    deviceProfile: DEVICE_PROFILES.ios,
    fileExporter: createDownloadExporter(),
    keyValueStorage: createNativeKeyValueStorage(),
    locationSource: new FakeLocationSource(appLifecycle),
    MapView: PreviewMapView,
    moduleLink: new FakeModuleLink(),
    notifier: new FakeNotifier(),
    permissions: new FakePermissions(),
    phoneBattery: new FakePhoneBattery(),
    pressureSensor: new FakePressureSensor(),
    screenWakeLock: new FakeScreenWakeLock(),
    sqlDatabase: createNativeSqlDatabase(),
    vibrator: new FakeVibrator(),
  };
}
