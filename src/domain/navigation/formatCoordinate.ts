import type { Coordinate } from './geodesy';

const THOUSANDTHS_PER_DEGREE = 60_000;

function formatAngle(angleDeg: number, degreeDigitCount: number, hemisphere: string): string {
  // Rounding before the split carries 59.9996′ into the next degree.
  const thousandths = Math.round(Math.abs(angleDeg) * THOUSANDTHS_PER_DEGREE);
  const degrees = String(Math.floor(thousandths / THOUSANDTHS_PER_DEGREE));
  const minutes = ((thousandths % THOUSANDTHS_PER_DEGREE) / 1000).toFixed(3);
  return `${degrees.padStart(degreeDigitCount, '0')}° ${minutes.padStart(6, '0')}′ ${hemisphere}`;
}

/** Degrees and decimal minutes, for example "43° 05.250′ N, 006° 09.000′ E". */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${formatAngle(lat, 2, lat < 0 ? 'S' : 'N')}, ${formatAngle(lon, 3, lon < 0 ? 'W' : 'E')}`;
}
