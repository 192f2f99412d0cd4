import { interpolateBasis, interpolateBasisClosed } from 'd3-interpolate';
import { scaleLinear } from 'd3-scale';

import { normalizeHeading } from '../../src/domain/navigation/geodesy';
import type { ChartPoint } from './chart';

const SEGMENT_COUNT = 2000;

/** A smooth curve guided by waypoints, measured along its length. */
export interface Route {
  lengthM: number;
  getPoint(distanceM: number): ChartPoint;
}

export function getLegLengthM(from: ChartPoint, to: ChartPoint): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function getBearingDeg(from: ChartPoint, to: ChartPoint): number {
  return normalizeHeading((Math.atan2(to[0] - from[0], to[1] - from[1]) * 180) / Math.PI);
}

function createSpline(waypoints: ChartPoint[], createInterpolator: typeof interpolateBasis): Route {
  const interpolateEastM = createInterpolator(waypoints.map(([eastM]) => eastM));
  const interpolateNorthM = createInterpolator(waypoints.map(([, northM]) => northM));
  const getPointAtRatio = (ratio: number): ChartPoint => [
    interpolateEastM(ratio),
    interpolateNorthM(ratio),
  ];

  const ratios = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => index / SEGMENT_COUNT);
  let lengthM = 0;
  const distancesM = ratios.map((ratio, index) => {
    lengthM += getLegLengthM(getPointAtRatio(ratios[index - 1] ?? 0), getPointAtRatio(ratio));
    return lengthM;
  });
  const getRatio = scaleLinear(distancesM, ratios);
  return { lengthM, getPoint: (distanceM) => getPointAtRatio(getRatio(distanceM)) };
}

/** Runs from the first waypoint to the last. */
export function createPassage(waypoints: ChartPoint[]): Route {
  return createSpline(waypoints, interpolateBasis);
}

/** A closed loop: any distance, also a negative one, lies on it. */
export function createCircuit(waypoints: ChartPoint[]): Route {
  const { lengthM, getPoint } = createSpline(waypoints, interpolateBasisClosed);
  return {
    lengthM,
    getPoint: (distanceM) => getPoint(distanceM - Math.floor(distanceM / lengthM) * lengthM),
  };
}
