import {
  type Coordinate,
  type CoordinateBounds,
  getOffsetM,
  getPathBounds,
  offsetCoordinate,
} from '../../domain/navigation/geodesy';

/** The view widens in steps, so that the map does not move with every fix of a drifting boat. */
const ZOOM_STEP_FACTOR = 1.25;
/** Keeps the bounds on the globe when the anchor point is from a distant anchorage. */
const MAXIMUM_REACH_M = 500_000;

/** How far the view extends from the anchor on one side, for a boat `offsetM` out on that side. */
function getReachM(radiusM: number, offsetM: number): number {
  const stepCount = Math.ceil(
    Math.log(Math.max(1, offsetM / radiusM)) / Math.log(ZOOM_STEP_FACTOR),
  );
  return Math.min(MAXIMUM_REACH_M, radiusM * ZOOM_STEP_FACTOR ** stepCount);
}

/** Bounds that hold the circle and the boat. */
export function getAnchorBounds(
  anchor: Coordinate,
  radiusM: number,
  boat: Coordinate | null,
): CoordinateBounds {
  const { eastM, northM } = getOffsetM(anchor, boat ?? anchor);
  return getPathBounds([
    offsetCoordinate(anchor, -getReachM(radiusM, -eastM), -getReachM(radiusM, -northM)),
    offsetCoordinate(anchor, getReachM(radiusM, eastM), getReachM(radiusM, northM)),
  ]);
}
