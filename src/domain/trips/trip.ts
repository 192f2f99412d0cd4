import { format } from 'date-fns/format';

import type { EngineSample } from '../engine/engineState';
import type { Coordinate } from '../navigation/geodesy';
import { simplifyPath } from '../navigation/simplifyPath';

export interface Trip {
  id: string;
  name: string;
  state: 'recording' | 'finished';
  /** The time of the first point. */
  startedAtMs: number;
  /** The time of the last point. */
  endedAtMs: number;
  distanceM: number;
  maxSpeedMs: number;
  pointCount: number;
  /** The track's shape for the thumbnail; empty until the trip is finished. */
  outline: Coordinate[];
  /** True from the recovery of an interrupted trip until the user dismisses the notice. */
  hasInterruptionNotice: boolean;
}

export interface TrackPoint
  extends Coordinate, Pick<EngineSample, 'rpm' | 'coolantC' | 'voltage' | 'fuelLph'> {
  timestampMs: number;
  speedMs: number | null;
  /** The GPS course, never the compass. */
  headingDeg: number | null;
  accuracyM: number;
}

const OUTLINE_VERTEX_COUNT = 64;

function getPartOfDay(hour: number): string {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** A trip without points, named for example "Sunday morning trip". */
export function createTrip(id: string, nowMs: number): Trip {
  return {
    id,
    name: `${format(nowMs, 'EEEE')} ${getPartOfDay(new Date(nowMs).getHours())} trip`,
    state: 'recording',
    startedAtMs: nowMs,
    endedAtMs: nowMs,
    distanceM: 0,
    maxSpeedMs: 0,
    pointCount: 0,
    outline: [],
    hasInterruptionNotice: false,
  };
}

export function finishTrip(trip: Trip, path: Coordinate[]): Trip {
  const outline = simplifyPath(path, OUTLINE_VERTEX_COUNT).map(({ lat, lon }) => ({ lat, lon }));
  return { ...trip, state: 'finished', outline };
}

export function getTripDurationMs(trip: Trip): number {
  return trip.endedAtMs - trip.startedAtMs;
}
