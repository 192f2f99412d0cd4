import { NewerSchemaError } from '../../database/migrateDatabase';
import { DEFAULT_ANCHOR_WATCH } from '../../domain/anchor/anchorWatch';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { INITIAL_FAULT_STATE } from '../../store/faultState';
import { INITIAL_PIN_STATE } from '../../store/pinState';
import { INITIAL_TRIP_STATE } from '../../store/tripState';
import type { AlarmService } from '../alarm/AlarmService';
import type { BarometerService } from '../BarometerService';
import type { FaultService } from '../faults/FaultService';
import type { ModuleService } from '../module/ModuleService';
import type { PinService } from '../PinService';
import { ignoreRejection } from '../runtime/ignoreRejection';
import type { ServiceContext } from '../runtime/ServiceContext';
import type { ExportService } from '../trips/ExportService';
import type { TripService } from '../trips/TripService';

interface DataOwners {
  alarm: AlarmService;
  barometer: BarometerService;
  export: ExportService;
  faults: FaultService;
  module: ModuleService;
  pins: PinService;
  trips: TripService;
}

/** Opens and wipes the stored data as a whole. */
export class StorageService {
  /** The latest load; a wipe waits for it, so that no loaded row reappears afterwards. */
  private loading: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: ServiceContext,
    private readonly owners: DataOwners,
  ) {}

  /** Opens the database and fills the stores. A failure is reported through the storage store. */
  loadStoredData(): Promise<void> {
    this.loading = this.loading.then(() => this.openAndLoad());
    return this.loading;
  }

  /** Replaces a database that cannot be opened with an empty one. Settings and the watch stay. */
  async replaceDatabase(): Promise<void> {
    await this.context.database.deleteFile();
    await this.loadStoredData();
  }

  /** Stops everything that is running and returns the app to a fresh install. */
  async deleteAllData(): Promise<void> {
    const { database, databaseWrites, fileExporter, keyValueWrites, notifier, stores } =
      this.context;
    await this.loading;
    this.resetRunningState();
    databaseWrites.discardWrites();
    ignoreRejection(notifier.cancelAllNotifications());
    try {
      if (stores.storage.getState().databaseStatus === 'open') await database.deleteAllRows();
      else await database.deleteFile();
      fileExporter.deleteExportedFiles();
      await keyValueWrites.waitUntilSettled();
    } finally {
      // After a failed wipe, this shows the user what is still stored.
      await this.loadStoredData();
    }
  }

  private resetRunningState(): void {
    const { stores } = this.context;
    this.owners.export.cancelExport();
    this.owners.alarm.stopTestAlarm();
    this.owners.module.forgetModule();
    stores.trips.setState(INITIAL_TRIP_STATE);
    stores.faults.setState(INITIAL_FAULT_STATE);
    stores.pins.setState(INITIAL_PIN_STATE);
    stores.barometer.setState({ readings: [] });
    stores.anchorContext.setState({ swingTrack: [] });
    stores.anchorWatch.setState(DEFAULT_ANCHOR_WATCH);
    stores.anchorWatch.persist.clearStorage();
    stores.settings.setState(DEFAULT_SETTINGS);
    stores.settings.persist.clearStorage();
  }

  private async openAndLoad(): Promise<void> {
    const { database, databaseWrites, stores } = this.context;
    const { barometer, faults, pins, trips } = this.owners;
    try {
      await database.openDatabase();
      await faults.loadFaults();
      await pins.loadPins();
      await barometer.loadReadings();
      await trips.loadTrips();
      databaseWrites.retryWrites();
      await databaseWrites.waitUntilSettled();
      stores.storage.setState({ databaseStatus: 'open' });
    } catch (error) {
      const databaseStatus = error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable';
      stores.storage.setState({ databaseStatus });
    }
  }
}
