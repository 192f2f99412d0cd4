import type { EngineSample } from '../engine/engineState';
import type { Fix } from '../navigation/fix';
import { getDistanceM } from '../navigation/geodesy';
import { appendToTrail, EMPTY_TRAIL, type LiveTrail } from './liveTrail';
import type { TrackPoint, Trip } from './trip';

const LOG_INTERVAL_MS = 2000;
const LOG_DISTANCE_M = 5;

export interface Recording {
  trip: Trip;
  trail: LiveTrail;
  lastPoint: TrackPoint | null;
  /** Added to fix timestamps once the system clock is set back, to keep the points in time order. */
  clockOffsetMs: number;
}

export function startRecording(trip: Trip): Recording {
  return { trip, trail: EMPTY_TRAIL, lastPoint: null, clockOffsetMs: 0 };
}

function getClockOffsetMs({ lastPoint, clockOffsetMs }: Recording, fix: Fix): number {
  const isInOrder = lastPoint === null || fix.timestampMs + clockOffsetMs > lastPoint.timestampMs;
  return isInOrder ? clockOffsetMs : lastPoint.timestampMs + LOG_INTERVAL_MS - fix.timestampMs;
}

/** Logs `fix` as the new `lastPoint`. Returns null if it is under 2 s and 5 m from the previous. */
export function logFix(
  recording: Recording,
  fix: Fix,
  { rpm, coolantC, voltage, fuelLph }: EngineSample,
): (Recording & { lastPoint: TrackPoint }) | null {
  const { trip, lastPoint } = recording;
  const clockOffsetMs = getClockOffsetMs(recording, fix);
  const timestampMs = fix.timestampMs + clockOffsetMs;
  const legDistanceM = lastPoint === null ? 0 : getDistanceM(lastPoint, fix);
  const isDue =
    lastPoint === null ||
    timestampMs - lastPoint.timestampMs >= LOG_INTERVAL_MS ||
    legDistanceM >= LOG_DISTANCE_M;
  if (!isDue) return null;

  return {
    trip: {
      ...trip,
      startedAtMs: lastPoint === null ? timestampMs : trip.startedAtMs,
      endedAtMs: timestampMs,
      distanceM: trip.distanceM + legDistanceM,
      maxSpeedMs: Math.max(trip.maxSpeedMs, fix.speedMs ?? 0),
      pointCount: trip.pointCount + 1,
    },
    trail: appendToTrail(recording.trail, fix),
    lastPoint: { ...fix, timestampMs, rpm, coolantC, voltage, fuelLph },
    clockOffsetMs,
  };
}
