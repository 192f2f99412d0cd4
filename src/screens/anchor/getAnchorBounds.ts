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
const MAXIMUM_HALF_SIZE_M = 500_000;

/** A square around the anchor that holds the circle and the boat. */
export function getAnchorBounds(
  anchor: Coordinate,
  radiusM: number,
  boat: Coordinate | null,
): CoordinateBounds {
  const { eastM, northM } = getOffsetM(anchor, boat ?? anchor);
  const requiredRatio = Math.max(radiusM, Math.abs(eastM), Math.abs(northM)) / radiusM;
  const stepCount = Math.ceil(Math.log(requiredRatio) / Math.log(ZOOM_STEP_FACTOR));
  const halfSizeM = Math.min(MAXIMUM_HALF_SIZE_M, radiusM * ZOOM_STEP_FACTOR ** stepCount);
  return getPathBounds([
    offsetCoordinate(anchor, -halfSizeM, -halfSizeM),
    offsetCoordinate(anchor, halfSizeM, halfSizeM),
  ]);
}
