import simplify from 'simplify-js';

import { type Coordinate, getAngleDifference, METERS_PER_DEGREE, toRadians } from './geodesy';

const INITIAL_TOLERANCE_M = 1;
const TOLERANCE_GROWTH_FACTOR = 1.5;
/** Douglas–Peucker is quadratic at worst; bounded sections keep the total cost linear. */
const SECTION_LENGTH = 256;

/** Meters east (`x`) and north (`y`) of the path's first coordinate. */
export interface ProjectedPoint<Source> {
  x: number;
  y: number;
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

function simplifySections<Point extends { x: number; y: number }>(
  points: Point[],
  toleranceM: number,
): Point[] {
  const keptPoints = points.slice(0, 1);
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += SECTION_LENGTH) {
    // Consecutive sections share an end point; simplify-js returns the objects it was given.
    const section = points.slice(startIndex, startIndex + SECTION_LENGTH + 1);
    keptPoints.push(...(simplify(section, toleranceM) as Point[]).slice(1));
  }
  return keptPoints;
}

/** Returns a subset of `path` with its shape and end points. `maximumVertexCount` must be ≥ 2. */
export function simplifyPath<Source extends Coordinate>(
  path: Source[],
  maximumVertexCount: number,
): Source[] {
  if (path.length <= maximumVertexCount) return path;
  let points = projectPath(path);
  let toleranceM = INITIAL_TOLERANCE_M;
  while (points.length > maximumVertexCount) {
    points = simplifySections(points, toleranceM);
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  }
  return points.map((point) => point.source);
}
