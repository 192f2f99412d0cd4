import type { AnchorService } from './anchor/AnchorService';
import { restoreAnchorWatch } from './anchor/restoreAnchorWatch';
import { startAnchorNotifications } from './anchor/startAnchorNotifications';
import { startBackupNotifications } from './anchor/startBackupNotifications';
import type { BarometerService } from './BarometerService';
import { startEngineNotifications } from './faults/startEngineNotifications';
import type { ModuleService } from './module/ModuleService';
import type { PermissionService } from './PermissionService';
import type { PositionService } from './position/PositionService';
import { startBackgroundLocation } from './position/startBackgroundLocation';
import type { ServiceContext } from './runtime/ServiceContext';
import { startKeepAwake } from './startKeepAwake';
import type { StorageService } from './storage/StorageService';

interface LaunchedServices {
  anchor: AnchorService;
  barometer: BarometerService;
  module: ModuleService;
  permissions: PermissionService;
  position: PositionService;
  storage: StorageService;
}

/** Restores everything that alarms depend on. None of it is in the database. */
async function resumeMonitoring(
  context: ServiceContext,
  services: LaunchedServices,
): Promise<void> {
  const { appLifecycle, stores, ticker } = context;
  await Promise.all([
    stores.settings.persist.rehydrate(),
    services.permissions.refreshPermissions(),
  ]);
  await restoreAnchorWatch(context);

  stores.app.setState({ isForeground: appLifecycle.isForeground(), isRestored: true });
  appLifecycle.addForegroundListener((isForeground) => {
    stores.app.setState({ isForeground });
    ticker.runTick();
  });
  services.anchor.resumeWatch();
  services.module.resumeMonitoring();

  // On the default state, these would stop an armed watch's location updates and notifications.
  startBackgroundLocation(context);
  startBackupNotifications(context);
  startAnchorNotifications(context);
  startEngineNotifications(context);
  startKeepAwake(context);
  ticker.startTicking();
  // After a launch by the OS, the fixes that it delivers are evaluated before any timeout.
  if (stores.app.getState().isForeground) ticker.runTick();
}

export async function launchServices(
  context: ServiceContext,
  services: LaunchedServices,
): Promise<void> {
  const { alarmPlayer, keyValueWrites, locationSource, notifier, ticker } = context;
  const resumption = resumeMonitoring(context, services);

  // Registered before the first await: the OS may have launched the app to deliver these events.
  locationSource.addFixListener(async (rawFixes) => {
    await resumption;
    services.position.receiveFixes(rawFixes);
    await keyValueWrites.waitUntilSettled();
  });
  notifier.addSilenceListener(
    () => void resumption.then(() => services.anchor.silenceAnchorAlarm()),
  );
  alarmPlayer.addStatusListener(() => ticker.runTick());

  await resumption;
  await services.storage.loadStoredData();
  await services.barometer.startSampling();
}
