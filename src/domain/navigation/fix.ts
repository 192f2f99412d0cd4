import { getElapsedMs } from '../time/elapsedTime';
import { KNOTS_PER_METER_PER_SECOND } from '../units/displayUnits';
import { type Coordinate, getDistanceM, normalizeHeading } from './geodesy';

/** A location update as the OS reports it: null or a negative number marks an absent value. */
export interface RawFix extends Coordinate {
  timestampMs: number;
  speedMs: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

/** A fix that passed `acceptFix`. */
export interface Fix extends Coordinate {
  timestampMs: number;
  /** Null only if the fix has no speed of its own and is the first one. */
  speedMs: number | null;
  /** Course over ground. */
  headingDeg: number | null;
  accuracyM: number;
}

const MAXIMUM_ACCURACY_M = 50;
const MINIMUM_SPEED_KN = 0.3;
/** A fix older than this no longer counts as the boat's current position. */
export const FIX_TIMEOUT_MS = 10_000;

function toPresentValue(value: number | null): number | null {
  return value !== null && Number.isFinite(value) && value >= 0 ? value : null;
}

function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

function deriveSpeedMs(rawFix: RawFix, previousFix: Fix | null): number | null {
  if (previousFix === null || rawFix.timestampMs <= previousFix.timestampMs) return null;
  const elapsedSeconds = (rawFix.timestampMs - previousFix.timestampMs) / 1000;
  return getDistanceM(previousFix, rawFix) / elapsedSeconds;
}

/** True if a fix stamped `timestampMs` comes after the one stamped `previousTimestampMs`. */
export function isLaterFix(
  timestampMs: number,
  previousTimestampMs: number,
  nowMs: number,
): boolean {
  // After the system clock is set back, the previous fix lies in the future and the new one does not.
  const latestPlausibleMs = nowMs + FIX_TIMEOUT_MS;
  const isClockSetBack =
    previousTimestampMs > latestPlausibleMs && timestampMs <= latestPlausibleMs;
  return timestampMs > previousTimestampMs || isClockSetBack;
}

/** Returns the normalized fix, or null if `rawFix` is invalid, inaccurate or out of order. */
export function acceptFix(rawFix: RawFix, previousFix: Fix | null, nowMs: number): Fix | null {
  const accuracyM = toPresentValue(rawFix.accuracyM);
  if (!isValidCoordinate(rawFix) || accuracyM === null || accuracyM > MAXIMUM_ACCURACY_M) {
    return null;
  }
  if (previousFix !== null && !isLaterFix(rawFix.timestampMs, previousFix.timestampMs, nowMs)) {
    return null;
  }
  const headingDeg = toPresentValue(rawFix.headingDeg);
  return {
    timestampMs: rawFix.timestampMs,
    lat: rawFix.lat,
    lon: rawFix.lon,
    speedMs: toPresentValue(rawFix.speedMs) ?? deriveSpeedMs(rawFix, previousFix),
    headingDeg: headingDeg === null ? null : normalizeHeading(headingDeg),
    accuracyM,
  };
}

/** The fix's time for timeouts. A GPS timestamp can run ahead of the phone's clock. */
export function getFixTimeMs(fix: Fix, receivedAtMs: number): number {
  return Math.min(fix.timestampMs, receivedAtMs);
}

export function isFixTimeCurrent(fixTimeMs: number, nowMs: number): boolean {
  return getElapsedMs(fixTimeMs, nowMs) < FIX_TIMEOUT_MS;
}

/** Returns 0 below 0.3 kn, where GPS noise outweighs the boat's motion. */
export function suppressSpeedNoise(speedMs: number): number {
  return speedMs * KNOTS_PER_METER_PER_SECOND < MINIMUM_SPEED_KN ? 0 : speedMs;
}
