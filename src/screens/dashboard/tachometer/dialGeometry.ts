import { toRadians } from '../../../domain/navigation/geodesy';

/** The dial is drawn in these units, and scaled to the tile. Angles run clockwise from 12 o'clock. */
export const DIAL_WIDTH = 272;
export const DIAL_HEIGHT = 214;
export const DIAL_CENTER = DIAL_WIDTH / 2;
export const DIAL_VIEW_BOX = `0 0 ${DIAL_WIDTH} ${DIAL_HEIGHT}`;
const ARC_RADIUS = 129;
export const ARC_THICKNESS = 13;
export const SWEEP_DEG = 240;
export const START_DEG = -SWEEP_DEG / 2;
export const ARC_LENGTH = ARC_RADIUS * toRadians(SWEEP_DEG);

/** The share of the sweep for `rpm`. Above `rpmMax` the needle stops. */
export function getDialRatio(rpm: number, rpmMax: number): number {
  return Math.min(1, rpm / rpmMax);
}

export function getDialPoint(ratio: number, radius: number): { x: number; y: number } {
  const angle = toRadians(START_DEG + ratio * SWEEP_DEG);
  return { x: DIAL_CENTER + radius * Math.sin(angle), y: DIAL_CENTER - radius * Math.cos(angle) };
}

export function getArcPath(startRatio: number, endRatio: number): string {
  const start = getDialPoint(startRatio, ARC_RADIUS);
  const end = getDialPoint(endRatio, ARC_RADIUS);
  const largeArcFlag = Number((endRatio - startRatio) * SWEEP_DEG > 180);
  return `M${start.x} ${start.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
