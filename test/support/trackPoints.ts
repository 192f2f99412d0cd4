import { type Coordinate, offsetCoordinate } from '../../src/domain/navigation/geodesy';
import type { TrackPoint } from '../../src/domain/trips/trip';
import { ORIGIN } from '../TestApp';

/** A deterministic value in [−1, 1] that is unrelated to the value for `seed` + 1. */
function getNoise(seed: number): number {
  return (Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

/** Each maps a point's index to its coordinate. */
export const TRACK_SHAPES = {
  /** Circles of 50 m radius, about one a minute. */
  laps: (index) => offsetCoordinate(ORIGIN, 50 * Math.cos(index / 9.7), 50 * Math.sin(index / 9.7)),
  /** Northwards in tacks that are 100 m wide. */
  zigzag: (index) => offsetCoordinate(ORIGIN, Math.abs((index % 40) - 20) * 5, index * 0.5),
  /** A slow meander with up to 10 m of GPS noise. */
  noisy: (index) =>
    offsetCoordinate(
      ORIGIN,
      3000 * Math.sin(index / 2000) + 10 * getNoise(index),
      index * 0.3 + 10 * getNoise(index + 0.5),
    ),
} satisfies Record<string, (index: number) => Coordinate>;

/** By default a stationary point at `ORIGIN` and time 0, without engine values. */
export function createTrackPoint(values: Partial<TrackPoint> = {}): TrackPoint {
  return {
    ...ORIGIN,
    timestampMs: 0,
    speedMs: 0,
    headingDeg: null,
    accuracyM: 5,
    rpm: null,
    coolantC: null,
    voltage: null,
    fuelLph: null,
    ...values,
  };
}

/** One point a second. */
export function createTrack(
  pointCount: number,
  getCoordinate: (index: number) => Coordinate,
): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) =>
    createTrackPoint({ ...getCoordinate(index), timestampMs: index * 1000 }),
  );
}
