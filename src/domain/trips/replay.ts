import { bisector } from 'd3-array';

import {
  type Coordinate,
  type CoordinateBounds,
  getAngleDifference,
  getPathBounds,
  interpolateCoordinate,
  normalizeHeading,
} from '../navigation/geodesy';
import { simplifyPath } from '../navigation/simplifyPath';
import { MAXIMUM_LINE_VERTEX_COUNT } from './liveTrail';
import type { TrackPoint } from './trip';

/** Between points further apart than this, the boat's speed and engine values are unknown. */
const MAXIMUM_GAP_MS = 30_000;

type TrackPoints = [TrackPoint, ...TrackPoint[]];

export interface ReplayTrack {
  points: TrackPoints;
  /** The drawn subset of `points`. */
  line: TrackPoint[];
  bounds: CoordinateBounds;
  durationMs: number;
}

export interface ReplayFrame {
  coordinate: Coordinate;
  headingDeg: number | null;
  /** The point whose values apply; null inside a gap. */
  point: TrackPoint | null;
  /** How many vertices of `line` the boat has passed. */
  passedVertexCount: number;
}

const { right: countPointsUpTo } = bisector((point: TrackPoint) => point.timestampMs);

function hasPoints(points: TrackPoint[]): points is TrackPoints {
  return points.length > 0;
}

/** `points` must be in time order. Returns null if there are none. */
export function createReplayTrack(points: TrackPoint[]): ReplayTrack | null {
  if (!hasPoints(points)) return null;
  const [firstPoint] = points;
  return {
    points,
    line: simplifyPath(points, MAXIMUM_LINE_VERTEX_COUNT),
    bounds: getPathBounds(points),
    durationMs: (points.at(-1) ?? firstPoint).timestampMs - firstPoint.timestampMs,
  };
}

function interpolateHeading(from: TrackPoint, to: TrackPoint, ratio: number): number | null {
  if (from.headingDeg === null || to.headingDeg === null) return from.headingDeg;
  const turnDeg = getAngleDifference(from.headingDeg, to.headingDeg);
  return normalizeHeading(from.headingDeg + turnDeg * ratio);
}

/** The boat's state `offsetMs` after the first point. */
export function getReplayFrame({ points, line }: ReplayTrack, offsetMs: number): ReplayFrame {
  const timeMs = points[0].timestampMs + offsetMs;
  const nextIndex = countPointsUpTo(points, timeMs);
  const from = points[nextIndex - 1] ?? points[0];
  const to = points[nextIndex] ?? from;
  const intervalMs = to.timestampMs - from.timestampMs;
  const ratio = intervalMs === 0 ? 0 : (timeMs - from.timestampMs) / intervalMs;
  return {
    coordinate: interpolateCoordinate(from, to, ratio),
    headingDeg: interpolateHeading(from, to, ratio),
    point: intervalMs > MAXIMUM_GAP_MS && ratio > 0 ? null : from,
    passedVertexCount: countPointsUpTo(line, timeMs),
  };
}
