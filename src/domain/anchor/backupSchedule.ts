import { GPS_TIMEOUT_MS, MUTE_DURATION_MS } from './anchorTransitions';
import type { ArmedWatch } from './anchorWatch';

/** The OS shows these notifications if the app can no longer run the watch itself. */
export const BACKUP_NOTIFICATION_COUNT = 10;
export const BACKUP_INTERVAL_MS = 30_000;
/** Fixes move the series at most this often, so it trails the GPS timeout by the same margin. */
export const BACKUP_RENEWAL_INTERVAL_MS = 5000;
/** Android drops a past date, and iOS truncates the date to seconds. */
const MINIMUM_LEAD_MS = 2000;

/** The time at which the series starts, which can be in the past. */
export function getBackupOriginMs(armed: ArmedWatch): number {
  const mutedAtMs = armed.gpsLost?.mutedAtMs ?? null;
  if (mutedAtMs !== null) return mutedAtMs + MUTE_DURATION_MS;
  return armed.gpsTimeoutStartMs + GPS_TIMEOUT_MS + BACKUP_RENEWAL_INTERVAL_MS;
}

/** The first time in the series that the OS can still schedule. */
export function getFirstBackupDueMs(originMs: number, nowMs: number): number {
  const missedCount = Math.ceil((nowMs + MINIMUM_LEAD_MS - originMs) / BACKUP_INTERVAL_MS);
  return originMs + Math.max(0, missedCount) * BACKUP_INTERVAL_MS;
}
