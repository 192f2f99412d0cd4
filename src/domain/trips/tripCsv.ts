import { format } from 'date-fns/format';

import { KNOTS_PER_METER_PER_SECOND } from '../units/displayUnits';
import type { TrackPoint, Trip } from './trip';

export const CSV_HEADER_LINE =
  'timestamp,lat,lon,speed_kn,heading_deg,rpm,coolant_c,voltage_v,fuel_lph\n';

const TRAILING_ZEROS_PATTERN = /\.?0+$/;

/** Plain decimal notation in every locale, without trailing zeros; a blank for null. */
function formatCsvNumber(value: number | null, maximumDecimalCount: number): string {
  if (value === null) return '';
  const text = value.toFixed(maximumDecimalCount).replace(TRAILING_ZEROS_PATTERN, '');
  return text === '-0' ? '0' : text;
}

export function formatCsvLine(point: TrackPoint): string {
  const speedKn = point.speedMs === null ? null : point.speedMs * KNOTS_PER_METER_PER_SECOND;
  const fields = [
    new Date(point.timestampMs).toISOString(),
    formatCsvNumber(point.lat, 7),
    formatCsvNumber(point.lon, 7),
    formatCsvNumber(speedKn, 2),
    formatCsvNumber(point.headingDeg, 2),
    formatCsvNumber(point.rpm, 1),
    formatCsvNumber(point.coolantC, 2),
    formatCsvNumber(point.voltage, 2),
    formatCsvNumber(point.fuelLph, 1),
  ];
  return `${fields.join(',')}\n`;
}

/** Uses the trip's local start time. */
export function formatCsvFileName(trip: Trip): string {
  return `trip-${format(trip.startedAtMs, 'yyyyMMdd-HHmm')}.csv`;
}
