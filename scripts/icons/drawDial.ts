import { toRadians } from '../../src/domain/navigation/geodesy';

export interface DialColors {
  arcColor: string;
  trackColor: string;
  redlineColor: string;
  needleColor: string;
  /** Null leaves the ticks out, for sizes at which they would blur. */
  tickColor: string | null;
}

/** Angles are in degrees clockwise from straight up. Lengths are for a dial of radius 100. */
const START_DEG = -125;
const NEEDLE_DEG = 32;
const REDLINE_DEG = 76;
const END_DEG = 125;
const GAP_DEG = 3.5;
const ARC_WIDTH = 19;
const ARC_RADIUS = 100 - ARC_WIDTH / 2;
const CORNER_RADIUS = 2.5;
const TICK_ANGLES_DEG = [-120, -90, -60, -30, 0, 60, 90, 120];
/** The dial is open at the bottom, so its visual center lies above its pivot. */
const PIVOT_OFFSET_Y = 15;

function formatPoint(radius: number, angleDeg: number): string {
  const angleRad = toRadians(angleDeg);
  return `${(radius * Math.sin(angleRad)).toFixed(2)} ${(-radius * Math.cos(angleRad)).toFixed(2)}`;
}

/** Draws a ring sector of less than 180°. Its stroke rounds the corners. */
function drawSector(fromDeg: number, toDeg: number, color: string): string {
  const outerRadius = ARC_RADIUS + ARC_WIDTH / 2 - CORNER_RADIUS;
  const innerRadius = ARC_RADIUS - ARC_WIDTH / 2 + CORNER_RADIUS;
  const outline = [
    `M ${formatPoint(outerRadius, fromDeg)}`,
    `A ${outerRadius} ${outerRadius} 0 0 1 ${formatPoint(outerRadius, toDeg)}`,
    `L ${formatPoint(innerRadius, toDeg)}`,
    `A ${innerRadius} ${innerRadius} 0 0 0 ${formatPoint(innerRadius, fromDeg)} Z`,
  ].join(' ');
  return `<path d="${outline}" fill="${color}" stroke="${color}" stroke-width="${2 * CORNER_RADIUS}" />`;
}

function drawTicks(color: string): string {
  const lines = TICK_ANGLES_DEG.map(
    (angleDeg) => `M ${formatPoint(63, angleDeg)} L ${formatPoint(71, angleDeg)}`,
  );
  return `<path d="${lines.join(' ')}" stroke="${color}" stroke-width="3.2" stroke-linecap="round" />`;
}

function drawNeedle(color: string): string {
  return `<g transform="rotate(${NEEDLE_DEG})" stroke="${color}">
    <path d="M -6.2 -12 L -0.7 -71 L 0.7 -71 L 6.2 -12 Z" fill="${color}" stroke-width="3" />
    <circle r="12.5" fill="none" stroke-width="8" />
  </g>`;
}

/** Returns the SVG markup of the app's mark, centered on the origin. */
export function drawDial(colors: DialColors): string {
  return `<g transform="translate(0 ${PIVOT_OFFSET_Y})" stroke-linejoin="round">
    ${drawSector(START_DEG, NEEDLE_DEG, colors.arcColor)}
    ${drawSector(NEEDLE_DEG + 2 * GAP_DEG, REDLINE_DEG - 2 * GAP_DEG, colors.trackColor)}
    ${drawSector(REDLINE_DEG, END_DEG, colors.redlineColor)}
    ${colors.tickColor === null ? '' : drawTicks(colors.tickColor)}
    ${drawNeedle(colors.needleColor)}
  </g>`;
}
