import { KNOTS_PER_METER_PER_SECOND } from '../units/displayUnits';
import type { Fix } from './fix';

const MINIMUM_COURSE_SPEED_KN = 1;

/** The course over ground; null at or below 1 kn, where it is mostly noise. */
export function getCourseDeg(fix: Fix | null): number | null {
  const speedKn = (fix?.speedMs ?? 0) * KNOTS_PER_METER_PER_SECOND;
  return fix !== null && speedKn > MINIMUM_COURSE_SPEED_KN ? fix.headingDeg : null;
}

/** The GPS course when moving over 1 kn, otherwise the compass; null without either. */
export function selectHeadingDeg(fix: Fix | null, compassHeadingDeg: number | null): number | null {
  return getCourseDeg(fix) ?? compassHeadingDeg;
}

/** For example "020°". */
export function formatHeading(headingDeg: number): string {
  return `${String(Math.round(headingDeg) % 360).padStart(3, '0')}°`;
}
