import { distance } from '@turf/distance';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** `east` is at least `west`, so it exceeds 180 where the bounds cross the antimeridian. */
export interface CoordinateBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** Haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeHeading(headingDeg: number): number {
  return ((headingDeg % 360) + 360) % 360;
}

/** The shortest signed turn from `fromDeg` to `toDeg`, in [−180, 180). Also for longitudes. */
export function getAngleDifference(fromDeg: number, toDeg: number): number {
  return normalizeHeading(toDeg - fromDeg + 180) - 180;
}

/** Returns the equivalent longitude in [−180, 180). */
export function normalizeLongitude(lon: number): number {
  return getAngleDifference(0, lon);
}

/** Flat-earth offset; accurate over the few kilometers of an anchorage. */
export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  const metersPerDegreeLon = METERS_PER_DEGREE * Math.cos(toRadians(origin.lat));
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: normalizeLongitude(origin.lon + eastM / metersPerDegreeLon),
  };
}

/** The inverse of `offsetCoordinate`. */
export function getOffsetM(origin: Coordinate, to: Coordinate): { eastM: number; northM: number } {
  const metersPerDegreeLon = METERS_PER_DEGREE * Math.cos(toRadians(origin.lat));
  return {
    eastM: getAngleDifference(origin.lon, to.lon) * metersPerDegreeLon,
    northM: (to.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function interpolateCoordinate(from: Coordinate, to: Coordinate, ratio: number): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * ratio,
    lon: normalizeLongitude(from.lon + getAngleDifference(from.lon, to.lon) * ratio),
  };
}

/** The bounds of a path, which takes the short way between consecutive coordinates. */
export function getPathBounds(path: readonly [Coordinate, ...Coordinate[]]): CoordinateBounds {
  const [first] = path;
  const bounds = { south: first.lat, west: first.lon, north: first.lat, east: first.lon };
  let unwrappedLon = first.lon;
  for (const { lat, lon } of path) {
    unwrappedLon += getAngleDifference(unwrappedLon, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, unwrappedLon);
    bounds.east = Math.max(bounds.east, unwrappedLon);
  }
  const west = normalizeLongitude(bounds.west);
  return { ...bounds, west, east: west + (bounds.east - bounds.west) };
}
