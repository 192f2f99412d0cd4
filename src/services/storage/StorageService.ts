import pLimit from 'p-limit';

import { NewerSchemaError } from '../../database/migrateDatabase';
import { DEFAULT_ANCHOR_WATCH } from '../../domain/anchor/anchorWatch';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { INITIAL_FAULT_STATE } from '../../store/faultState';
import { INITIAL_PIN_STATE } from '../../store/pinState';
import { isDatabaseUnavailable } from '../../store/storageState';
import { INITIAL_TRIP_STATE } from '../../store/tripState';
import type { AlarmService } from '../alarm/AlarmService';
import type { BarometerService } from '../BarometerService';
import type { FaultService } from '../faults/FaultService';
import type { ModuleService } from '../module/ModuleService';
import type { ScanService } from '../module/ScanService';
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
  scan: ScanService;
  trips: TripService;
}

/** Opens and wipes the stored data as a whole. */
export class StorageService {
  /** Loads and wipes never overlap, so no loaded row reappears after a wipe. */
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly context: ServiceContext,
    private readonly owners: DataOwners,
  ) {}

  /** Opens the database and fills the stores. A failure is reported through the storage store. */
  loadStoredData(): Promise<void> {
    return this.runExclusively(() => this.openAndLoad());
  }

  /** Replaces a database that cannot be opened with an empty one. Settings and the watch stay. */
  replaceDatabase(): Promise<void> {
    const { database, stores } = this.context;
    return this.runExclusively(async () => {
      if (!isDatabaseUnavailable(stores.storage.getState())) return;
      await database.deleteFile();
      await this.openAndLoad();
    });
  }

  /** Stops everything that is running and returns the app to a fresh install. */
  deleteAllData(): Promise<void> {
    const { databaseWrites, fileExporter, keyValueWrites, notifier } = this.context;
    return this.runExclusively(async () => {
      this.resetRunningState();
      databaseWrites.discardWrites();
      keyValueWrites.retryWrites();
      ignoreRejection(notifier.cancelAllNotifications());
      try {
        await this.wipeDatabase();
      } finally {
        // After a failed wipe, this shows the user what is still stored.
        await this.openAndLoad();
        await keyValueWrites.waitUntilSettled();
        fileExporter.deleteExportedFiles();
      }
    });
  }

  private async wipeDatabase(): Promise<void> {
    const { database, stores } = this.context;
    if (isDatabaseUnavailable(stores.storage.getState())) return database.deleteFile();
    // Deleting rows needs free space for the log; deleting the file works on a full disk.
    return database.deleteAllRows().catch(() => database.deleteFile());
  }

  private resetRunningState(): void {
    const { stores } = this.context;
    this.owners.export.cancelExport();
    this.owners.alarm.stopTestAlarm();
    this.owners.module.forgetModule();
    this.owners.scan.resetScan();
    this.owners.barometer.clearReadings();
    stores.trips.setState(INITIAL_TRIP_STATE);
    stores.faults.setState(INITIAL_FAULT_STATE);
    stores.pins.setState(INITIAL_PIN_STATE);
    stores.anchorContext.setState({ swingTrack: [], damage: null });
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
