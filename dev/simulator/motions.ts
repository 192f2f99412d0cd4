import { toRadians } from '../../src/domain/navigation/geodesy';
import { createCircuit, getBearingDeg } from './route';
import type { ChartPoint } from './chart';

/** Where the boat is and where its bow points, `seconds` after the scenario's start. */
export type Motion = (seconds: number) => { point: ChartPoint; bowHeadingDeg: number };

/** 18.6 kn. */
export const CRUISE_SPEED_MS = 9.57;

/** Clockwise around the main island. */
// prettier-ignore
const CIRCUIT = createCircuit([
  [-1450, 300], [-1050, 1000], [-700, 2200], [900, 2700], [2000, 1500], [2600, 0],
  [2100, -1400], [600, -2100], [-900, -2400], [-1500, -1400], [-1300, -600],
]);

/** Off the west shore of the main island. */
export const ANCHOR_POINT: ChartPoint = [-1018, -50];
const RODE_LENGTH_M = 27;
const DOWNWIND_DEG = 315;
const DRAG_SPEED_MS = 1.5;
const MAXIMUM_DRAG_M = 300;

export const getCruisingState: Motion = (seconds) => {
  const distanceM = seconds * CRUISE_SPEED_MS;
  const point = CIRCUIT.getPoint(distanceM);
  return { point, bowHeadingDeg: getBearingDeg(point, CIRCUIT.getPoint(distanceM + 1)) };
};

function movePoint([eastM, northM]: ChartPoint, bearingDeg: number, distanceM: number): ChartPoint {
  const bearing = toRadians(bearingDeg);
  return [eastM + distanceM * Math.sin(bearing), northM + distanceM * Math.cos(bearing)];
}

/** The boat lies downwind of the anchor, and yaws and surges on its rode. */
export const getSwingingState: Motion = (seconds) => {
  const yawDeg = 38 * Math.sin(seconds / 53) + 12 * Math.sin(seconds / 127);
  const surgeM = 2.5 * Math.sin(seconds / 31) + 1.5 * Math.sin(seconds / 12);
  const point = movePoint(ANCHOR_POINT, DOWNWIND_DEG + yawDeg, RODE_LENGTH_M + surgeM);
  return { point, bowHeadingDeg: getBearingDeg(point, ANCHOR_POINT) };
};

/** Swings until second 0, then drifts downwind until the anchor holds again. */
export const getDraggingState: Motion = (seconds) => {
  if (seconds <= 0) return getSwingingState(seconds);
  const { point, bowHeadingDeg } = getSwingingState(0);
  const dragM = Math.min(seconds * DRAG_SPEED_MS, MAXIMUM_DRAG_M);
  return { point: movePoint(point, DOWNWIND_DEG, dragM), bowHeadingDeg };
};
