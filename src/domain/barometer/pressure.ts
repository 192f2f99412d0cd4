import { least } from 'd3-array';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/elapsedTime';
import type { TimedValue } from '../time/timeSeries';

/** `value` is in hPa. */
export type PressureReading = TimedValue;

export const PRESSURE_SAMPLE_INTERVAL_MS = MINUTE_MS;
export const PRESSURE_RETENTION_MS = 7 * DAY_MS;
export const PRESSURE_CHART_DURATION_MS = DAY_MS;
export const PRESSURE_CHART_GAP_MS = 10 * MINUTE_MS;

const TREND_DURATION_MS = 3 * HOUR_MS;
const TREND_TOLERANCE_MS = 30 * MINUTE_MS;
const STEADY_LIMIT_HPA = 1;

export interface PressureTrend {
  direction: 'rising' | 'steady' | 'falling';
  changeHPa: number;
}

/** Compares the last reading with the one closest to 3 h before; null if none is within 30 min. */
export function getPressureTrend(readings: readonly PressureReading[]): PressureTrend | null {
  const latest = readings.at(-1);
  if (latest === undefined) return null;
  const getDeviationMs = (reading: PressureReading): number =>
    Math.abs(latest.timestampMs - reading.timestampMs - TREND_DURATION_MS);
  const reference = least(readings, getDeviationMs);
  if (reference === undefined || getDeviationMs(reference) > TREND_TOLERANCE_MS) return null;

  // Rounding removes the floating-point residue that would make a change of exactly 1 hPa steady.
  const changeHPa = Number((latest.value - reference.value).toFixed(3));
  if (Math.abs(changeHPa) < STEADY_LIMIT_HPA) return { direction: 'steady', changeHPa };
  return { direction: changeHPa > 0 ? 'rising' : 'falling', changeHPa };
}
