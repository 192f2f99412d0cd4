import simplify from 'simplify-js';

import { type Coordinate, getAngleDifference, METERS_PER_DEGREE, toRadians } from './geodesy';

const INITIAL_TOLERANCE_M = 1;
const TOLERANCE_GROWTH_FACTOR = 1.5;
/** Douglas–Peucker is quadratic at worst; bounded sections keep the total cost linear. */
const SECTION_LENGTH = 256;
/** A longer path is sampled first, which bounds the cost of the passes. */
const MAXIMUM_POINTS_PER_VERTEX = 32;

interface PlanePoint {
  x: number;
  y: number;
}

/** Meters east (`x`) and north (`y`) of the path's first coordinate. */
interface ProjectedPoint<Source> extends PlanePoint {
  source: Source;
}

/** Equirectangular projection that stays continuous across the antimeridian. */
export function projectPath<Source extends Coordinate>(
  path: readonly Source[],
): ProjectedPoint<Source>[] {
  const [origin] = path;
  if (origin === undefined) return [];
  const metersPerDegreeLon = METERS_PER_DEGREE * Math.cos(toRadians(origin.lat));
  let lonOffsetDeg = 0;
  return path.map((source) => {
    lonOffsetDeg += getAngleDifference(origin.lon + lonOffsetDeg, source.lon);
    const y = (source.lat - origin.lat) * METERS_PER_DEGREE;
    return { x: lonOffsetDeg * metersPerDegreeLon, y, source };
  });
}

function simplifySections<Point extends PlanePoint>(points: Point[], toleranceM: number): Point[] {
  const keptPoints = points.slice(0, 1);
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += SECTION_LENGTH) {
    // Consecutive sections share an end point; simplify-js returns the objects it was given.
    const section = points.slice(startIndex, startIndex + SECTION_LENGTH + 1);
    keptPoints.push(...(simplify(section, toleranceM) as Point[]).slice(1));
  }
  return keptPoints;
}

/** `points` must not be empty. */
function findFurthestPoint<Point extends PlanePoint>(points: Point[], origin: PlanePoint): Point {
  const getSquaredDistance = ({ x, y }: Point): number => (x - origin.x) ** 2 + (y - origin.y) ** 2;
  return points.reduce((furthest, point) =>
    getSquaredDistance(point) > getSquaredDistance(furthest) ? point : furthest,
  );
}

/**
 * Returns `requiredPoints` and at most `sampleCount` others, in their order. From each run of
 * points it takes the one furthest from the previous sample, since a fixed stride can match a lap.
 */
function samplePoints<Point extends PlanePoint>(
  points: Point[],
  sampleCount: number,
  requiredPoints: Point[],
): Point[] {
  const keptPoints = new Set(requiredPoints);
  const runLength = Math.ceil(points.length / sampleCount);
  let sample = points[0];
  for (let index = 0; sample && sampleCount > 0 && index < points.length; index += runLength) {
    sample = findFurthestPoint(points.slice(index, index + runLength), sample);
    keptPoints.add(sample);
  }
  return points.filter((point) => keptPoints.has(point));
}

/** Returns a subset of `path` with its shape and end points. `maximumVertexCount` must be ≥ 2. */
export function simplifyPath<Source extends Coordinate>(
  path: Source[],
  maximumVertexCount: number,
): Source[] {
  if (path.length <= maximumVertexCount) return path;
  const sampleCount = maximumVertexCount * MAXIMUM_POINTS_PER_VERTEX;
  let points = projectPath(path);
  if (points.length > sampleCount) {
    points = samplePoints(points, sampleCount, [...points.slice(0, 1), ...points.slice(-1)]);
  }
  let previousPoints = points;
  let toleranceM = INITIAL_TOLERANCE_M;
  while (points.length > maximumVertexCount) {
    previousPoints = points;
    points = simplifySections(points, toleranceM);
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  }
  // One pass can collapse repeated laps or tacks to a line, so the unused vertices restore them.
  const unusedVertexCount = maximumVertexCount - points.length;
  return samplePoints(previousPoints, unusedVertexCount, points).map((point) => point.source);
}
