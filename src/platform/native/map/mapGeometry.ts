import type { LatLng, Region } from 'react-native-maps';

import {
  type Coordinate,
  type CoordinateBounds,
  getAngleDifference,
  METERS_PER_DEGREE,
  normalizeLongitude,
  toRadians,
} from '../../../domain/navigation/geodesy';

/** Leaves room for the markers at the edge of the bounds. */
const FIT_MARGIN_RATIO = 1.2;
/** Bounds can be one point, and imagery has no detail below this span. */
const MINIMUM_SPAN_M = 60;

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

export function toRegion({ south, west, north, east }: CoordinateBounds): Region {
  const latitude = (south + north) / 2;
  const minimumLatitudeDelta = MINIMUM_SPAN_M / METERS_PER_DEGREE;
  const minimumLongitudeDelta = minimumLatitudeDelta / Math.cos(toRadians(latitude));
  return {
    latitude,
    longitude: normalizeLongitude((west + east) / 2),
    latitudeDelta: Math.max((north - south) * FIT_MARGIN_RATIO, minimumLatitudeDelta),
    longitudeDelta: Math.max((east - west) * FIT_MARGIN_RATIO, minimumLongitudeDelta),
  };
}

/** Cuts `path` where it crosses 180°, so that no map can draw that edge the long way round. */
export function splitAtAntimeridian(path: Coordinate[]): LatLng[][] {
  let segment: LatLng[] = [];
  const segments = [segment];
  let previous: Coordinate | null = null;
  for (const coordinate of path) {
    if (previous !== null && Math.abs(coordinate.lon - previous.lon) > 180) {
      const edgeLon = Math.sign(previous.lon) * 180;
      // The step is 0 between 180° and −180°, which name the same meridian.
      const stepDeg = getAngleDifference(previous.lon, coordinate.lon);
      const ratio = stepDeg === 0 ? 0 : (edgeLon - previous.lon) / stepDeg;
      const latitude = previous.lat + (coordinate.lat - previous.lat) * ratio;
      segment.push({ latitude, longitude: edgeLon });
      segment = [{ latitude, longitude: -edgeLon }];
      segments.push(segment);
    }
    segment.push(toLatLng(coordinate));
    previous = coordinate;
  }
  return segments.filter(({ length }) => length >= 2);
}
