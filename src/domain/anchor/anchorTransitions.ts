import { type Fix, getFixTimeMs, isLaterFix } from '../navigation/fix';
import { type Coordinate, getDistanceM } from '../navigation/geodesy';
import { getElapsedMs } from '../time/elapsedTime';
import {
  type AlarmCause,
  type AnchorWatch,
  type ArmedWatch,
  getAnchorWatchState,
  MAXIMUM_RADIUS_M,
  MINIMUM_RADIUS_M,
} from './anchorWatch';

export const GPS_TIMEOUT_MS = 30_000;
export const MUTE_DURATION_MS = 60_000;
const DRIFT_FIX_COUNT = 2;

function updateArmed(watch: AnchorWatch, changes: Partial<ArmedWatch>): AnchorWatch {
  return watch.armed === null ? watch : { ...watch, armed: { ...watch.armed, ...changes } };
}

export function moveAnchor(
  watch: AnchorWatch,
  anchor: Coordinate,
  boat: Coordinate | null,
): AnchorWatch {
  const movedWatch = { ...watch, anchor: { lat: anchor.lat, lon: anchor.lon } };
  if (boat === null) return movedWatch;
  return updateArmed(movedWatch, { lastDistanceM: getDistanceM(anchor, boat) });
}

export function changeRadius(watch: AnchorWatch, radiusM: number): AnchorWatch {
  const limitedRadiusM = Math.min(MAXIMUM_RADIUS_M, Math.max(MINIMUM_RADIUS_M, radiusM));
  return { ...watch, radiusM: Math.round(limitedRadiusM) };
}

export function armWatch(watch: AnchorWatch, fix: Fix, nowMs: number): AnchorWatch {
  if (watch.anchor === null || watch.armed !== null) return watch;
  const armed = {
    armedAtMs: nowMs,
    lastDistanceM: getDistanceM(watch.anchor, fix),
    lastFixTimestampMs: fix.timestampMs,
    gpsTimeoutStartMs: getFixTimeMs(fix, nowMs),
    outsideFixCount: 0,
    drift: null,
    gpsLost: null,
    endedAlarm: null,
  };
  return { ...watch, armed };
}

function evaluateGpsRecovery(armed: ArmedWatch, fixTimeMs: number, nowMs: number): ArmedWatch {
  // A late batch can hold a fix that is already older than the timeout.
  if (armed.gpsLost === null || nowMs - fixTimeMs >= GPS_TIMEOUT_MS) return armed;
  const endedAlarm = {
    cause: 'gpsLost' as const,
    startedAtMs: armed.gpsLost.startedAtMs,
    // Not `fixTimeMs`, which in a late batch can precede `startedAtMs`.
    endedAtMs: nowMs,
    maximumDistanceM: armed.lastDistanceM,
  };
  // A report of drift matters more to the skipper, so a GPS outage does not replace it.
  const hasDriftReport = armed.endedAlarm?.cause === 'drift';
  return { ...armed, gpsLost: null, endedAlarm: hasDriftReport ? armed.endedAlarm : endedAlarm };
}

function evaluateDrift(armed: ArmedWatch, radiusM: number, fixTimeMs: number): ArmedWatch {
  const { drift, lastDistanceM } = armed;
  if (drift === null) {
    if (armed.outsideFixCount < DRIFT_FIX_COUNT) return armed;
    const newDrift = { startedAtMs: fixTimeMs, mutedAtMs: null, maximumDistanceM: lastDistanceM };
    return { ...armed, drift: newDrift };
  }
  const maximumDistanceM = Math.max(drift.maximumDistanceM, lastDistanceM);
  if (lastDistanceM > radiusM) return { ...armed, drift: { ...drift, maximumDistanceM } };
  // Until it is dismissed, the report covers every drift, so a small one cannot hide a large one.
  const earlierReport = armed.endedAlarm?.cause === 'drift' ? armed.endedAlarm : null;
  const endedAlarm = {
    cause: 'drift' as const,
    startedAtMs: earlierReport?.startedAtMs ?? drift.startedAtMs,
    endedAtMs: fixTimeMs,
    maximumDistanceM: Math.max(maximumDistanceM, earlierReport?.maximumDistanceM ?? 0),
  };
  return { ...armed, drift: null, endedAlarm };
}

export function evaluateAnchorFix(watch: AnchorWatch, fix: Fix, nowMs: number): AnchorWatch {
  const { anchor, armed, radiusM } = watch;
  if (anchor === null || armed === null) return watch;
  if (!isLaterFix(fix.timestampMs, armed.lastFixTimestampMs, nowMs)) return watch;

  const fixTimeMs = getFixTimeMs(fix, nowMs);
  const distanceM = getDistanceM(anchor, fix);
  const measuredWatch = {
    ...armed,
    lastDistanceM: distanceM,
    lastFixTimestampMs: fix.timestampMs,
    gpsTimeoutStartMs: fixTimeMs,
    outsideFixCount: distanceM > radiusM + fix.accuracyM ? armed.outsideFixCount + 1 : 0,
  };
  const recoveredWatch = evaluateGpsRecovery(measuredWatch, fixTimeMs, nowMs);
  return { ...watch, armed: evaluateDrift(recoveredWatch, radiusM, fixTimeMs) };
}

export function restartGpsTimeout(watch: AnchorWatch, nowMs: number): AnchorWatch {
  return updateArmed(watch, { gpsTimeoutStartMs: nowMs });
}

function expireMute<Cause extends AlarmCause>(cause: Cause | null, nowMs: number): Cause | null {
  if (cause === null || cause.mutedAtMs === null) return cause;
  const isExpired = getElapsedMs(cause.mutedAtMs, nowMs) >= MUTE_DURATION_MS;
  return isExpired ? { ...cause, mutedAtMs: null } : cause;
}

/** Raises GPS lost and ends expired mutes. Returns `watch` itself if neither is due. */
export function evaluateAnchorTimeouts(watch: AnchorWatch, nowMs: number): AnchorWatch {
  const { armed } = watch;
  if (armed === null) return watch;
  // The system clock was set back.
  if (armed.gpsTimeoutStartMs > nowMs) return restartGpsTimeout(watch, nowMs);

  const gpsDeadlineMs = armed.gpsTimeoutStartMs + GPS_TIMEOUT_MS;
  const drift = expireMute(armed.drift, nowMs);
  const gpsLost =
    armed.gpsLost === null && nowMs >= gpsDeadlineMs
      ? { startedAtMs: gpsDeadlineMs, mutedAtMs: null }
      : expireMute(armed.gpsLost, nowMs);
  const isUnchanged = drift === armed.drift && gpsLost === armed.gpsLost;
  return isUnchanged ? watch : updateArmed(watch, { drift, gpsLost });
}

/** Mutes the causes present now; a later cause sounds at once. */
export function muteCauses(watch: AnchorWatch, nowMs: number): AnchorWatch {
  if (watch.armed === null || getAnchorWatchState(watch) !== 'alarming') return watch;
  const { drift, gpsLost } = watch.armed;
  return updateArmed(watch, {
    drift: drift && { ...drift, mutedAtMs: nowMs },
    gpsLost: gpsLost && { ...gpsLost, mutedAtMs: nowMs },
  });
}

export function removeEndedAlarm(watch: AnchorWatch): AnchorWatch {
  return updateArmed(watch, { endedAlarm: null });
}
