import type { Clock } from '../platform/Clock';
import type { DeviceProfile } from '../platform/DeviceProfile';
import type { ServiceAdapters } from '../platform/PlatformAdapters';
import type { Stores } from '../store/createStores';
import { AlarmService } from './alarm/AlarmService';
import { AnchorService } from './anchor/AnchorService';
import { BarometerService } from './BarometerService';
import { FaultDetector } from './faults/FaultDetector';
import { FaultService } from './faults/FaultService';
import { launchServices } from './launchServices';
import { EngineService } from './module/EngineService';
import { ModuleService } from './module/ModuleService';
import { ScanService } from './module/ScanService';
import { PermissionService } from './PermissionService';
import { PinService } from './PinService';
import { PositionService } from './position/PositionService';
import { createServiceContext } from './runtime/ServiceContext';
import { SettingsService } from './SettingsService';
import { StorageService } from './storage/StorageService';
import { ExportService } from './trips/ExportService';
import { RecordingService } from './trips/RecordingService';
import { TripService } from './trips/TripService';

export interface Services {
  stores: Stores;
  clock: Clock;
  deviceProfile: DeviceProfile;
  alarm: AlarmService;
  anchor: AnchorService;
  engine: EngineService;
  export: ExportService;
  faults: FaultService;
  module: ModuleService;
  permissions: PermissionService;
  pins: PinService;
  position: PositionService;
  recording: RecordingService;
  scan: ScanService;
  settings: SettingsService;
  storage: StorageService;
  trips: TripService;
  /** Resolves once the stored data is loaded, or has failed to load. */
  launchCompletion: Promise<void>;
}

/** Wires the services and starts them. They run for the life of the process, with or without React. */
export function createServices(adapters: ServiceAdapters): Services {
  const context = createServiceContext(adapters);
  const permissions = new PermissionService(context);
  const faults = new FaultService(context);
  const faultDetector = new FaultDetector(context, faults);
  const engine = new EngineService(context, faultDetector);
  const module = new ModuleService(context, engine, faults, faultDetector);
  const scan = new ScanService(context);
  const position = new PositionService(context);
  const anchor = new AnchorService(context, position);
  const trips = new TripService(context);
  const recording = new RecordingService(context, trips, engine, position);
  const exportService = new ExportService(context);
  const pins = new PinService(context);
  const barometer = new BarometerService(context);
  // Created last, so that on each tick it sees the timeouts that the others have just evaluated.
  const alarm = new AlarmService(context);
  const dataOwners = { alarm, export: exportService, faults, module, pins, scan, trips };
  const storage = new StorageService(context, { ...dataOwners, barometer });

  return {
    ...dataOwners,
    stores: context.stores,
    clock: adapters.clock,
    deviceProfile: adapters.deviceProfile,
    anchor,
    engine,
    permissions,
    position,
    recording,
    settings: new SettingsService(context),
    storage,
    launchCompletion: launchServices(context, {
      anchor,
      barometer,
      module,
      permissions,
      position,
      storage,
    }),
  };
}
