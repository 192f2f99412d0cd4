import type { StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AnchorWatch, DEFAULT_ANCHOR_WATCH } from '../domain/anchor/anchorWatch';
import { DEFAULT_SETTINGS, parseStoredSettings, type Settings } from '../domain/settings/settings';
import type { PermissionSnapshot } from '../platform/Permissions';
import { type AlarmState, INITIAL_ALARM_STATE } from './alarmState';
import { type AnchorContextState, INITIAL_ANCHOR_CONTEXT_STATE } from './anchorContextState';
import { type AppState, INITIAL_APP_STATE } from './appState';
import { type BarometerState, INITIAL_BAROMETER_STATE } from './barometerState';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { type EngineDisplayState, INITIAL_ENGINE_DISPLAY_STATE } from './engineDisplayState';
import { type ExportState, INITIAL_EXPORT_STATE } from './exportState';
import { type FaultState, INITIAL_FAULT_STATE } from './faultState';
import { INITIAL_MODULE_STATE, type ModuleState } from './moduleState';
import { INITIAL_PERMISSION_STATE } from './permissionState';
import { INITIAL_PIN_STATE, type PinState } from './pinState';
import { INITIAL_POSITION_STATE, type PositionState } from './positionState';
import { INITIAL_SCAN_STATE, type ScanState } from './scanState';
import { INITIAL_STORAGE_STATE, type StorageState } from './storageState';
import { INITIAL_TRIP_STATE, type TripState } from './tripState';

const SETTINGS_KEY = 'telltale.settings';
/** The watch is kept outside SQLite so that it works when the database does not. */
export const ANCHOR_WATCH_KEY = 'telltale.anchorWatch';

/** Screens read the stores; only services write them. */
export interface Stores {
  alarm: StoreApi<AlarmState>;
  anchorContext: StoreApi<AnchorContextState>;
  /** Saved on every change, and read back by `restoreAnchorWatch`. */
  anchorWatch: StoreApi<AnchorWatch> & { persist: { clearStorage(): void } };
  app: StoreApi<AppState>;
  barometer: StoreApi<BarometerState>;
  engine: StoreApi<EngineDisplayState>;
  export: StoreApi<ExportState>;
  faults: StoreApi<FaultState>;
  module: StoreApi<ModuleState>;
  permissions: StoreApi<PermissionSnapshot>;
  pins: StoreApi<PinState>;
  position: StoreApi<PositionState>;
  scan: StoreApi<ScanState>;
  settings: PersistedStore<Settings>;
  storage: StoreApi<StorageState>;
  trips: StoreApi<TripState>;
}

export function createStores(storage: StateStorage): Stores {
  return {
    alarm: createStore(() => INITIAL_ALARM_STATE),
    anchorContext: createStore(() => INITIAL_ANCHOR_CONTEXT_STATE),
    anchorWatch: createPersistedStore(storage, {
      key: ANCHOR_WATCH_KEY,
      defaultState: DEFAULT_ANCHOR_WATCH,
    }),
    app: createStore(() => INITIAL_APP_STATE),
    barometer: createStore(() => INITIAL_BAROMETER_STATE),
    engine: createStore(() => INITIAL_ENGINE_DISPLAY_STATE),
    export: createStore(() => INITIAL_EXPORT_STATE),
    faults: createStore(() => INITIAL_FAULT_STATE),
    module: createStore(() => INITIAL_MODULE_STATE),
    permissions: createStore(() => INITIAL_PERMISSION_STATE),
    pins: createStore(() => INITIAL_PIN_STATE),
    position: createStore(() => INITIAL_POSITION_STATE),
    scan: createStore(() => INITIAL_SCAN_STATE),
    settings: createPersistedStore(storage, {
      key: SETTINGS_KEY,
      defaultState: DEFAULT_SETTINGS,
      parseStoredState: parseStoredSettings,
    }),
    storage: createStore(() => INITIAL_STORAGE_STATE),
    trips: createStore(() => INITIAL_TRIP_STATE),
  };
}
