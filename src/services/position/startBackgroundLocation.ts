import pLimit from 'p-limit';

import type { BackgroundLocationMode } from '../../platform/LocationSource';
import { setChangedState } from '../../store/setChangedState';
import { RETRY_INTERVAL_MS, type ServiceContext } from '../runtime/ServiceContext';
import { getRequiredBackgroundMode } from './getRequiredBackgroundMode';

/** Keeps the OS's background location updates in the mode that the consumers need. */
export function startBackgroundLocation(context: ServiceContext): void {
  const { locationSource, stores, ticker } = context;
  const runExclusively = pLimit(1);
  /** `unknown` at launch, when an earlier process may have left updates running, and on failure. */
  let appliedMode: BackgroundLocationMode | null | 'unknown' = 'unknown';
  let lastRequiredMode = getRequiredBackgroundMode(context);

  function canStartUpdates(): boolean {
    const { location, isLocationServiceEnabled } = stores.permissions.getState();
    return stores.app.getState().isForeground && location === 'granted' && isLocationServiceEnabled;
  }

  async function applyRequiredMode(): Promise<void> {
    const mode = getRequiredBackgroundMode(context);
    if (mode === appliedMode || (mode !== null && !canStartUpdates())) return;
    try {
      if (mode === null) await locationSource.stopBackgroundUpdates();
      else await locationSource.startBackgroundUpdates(mode);
      appliedMode = mode;
    } catch {
      appliedMode = 'unknown';
    }
    const hasBackgroundStartFailed = mode !== null && appliedMode === 'unknown';
    setChangedState(stores.position, { hasBackgroundStartFailed });
  }

  function syncMode(): void {
    void runExclusively(applyRequiredMode);
  }

  /** The OS ends the updates when location is revoked, which in the background goes unnoticed. */
  function reapplyMode(): void {
    appliedMode = 'unknown';
    syncMode();
  }

  function syncModeIfChanged(): void {
    const requiredMode = getRequiredBackgroundMode(context);
    if (requiredMode === lastRequiredMode) return;
    lastRequiredMode = requiredMode;
    syncMode();
  }

  stores.anchorWatch.subscribe(syncModeIfChanged);
  stores.trips.subscribe(syncModeIfChanged);
  stores.module.subscribe(syncModeIfChanged);
  stores.app.subscribe(reapplyMode);
  stores.permissions.subscribe(reapplyMode);
  ticker.addPeriodicListener(RETRY_INTERVAL_MS, syncMode);
  syncMode();
}
