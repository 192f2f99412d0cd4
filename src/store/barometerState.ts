import type { PressureReading } from '../domain/barometer/pressure';

export interface BarometerState {
  /** `silent`: the sensor exists but sends nothing, as on iOS with the motion permission denied. */
  sensorStatus: 'waiting' | 'live' | 'silent' | 'unavailable';
  /** The last 24 hours, the oldest first. */
  readings: PressureReading[];
}

export const INITIAL_BAROMETER_STATE: BarometerState = { sensorStatus: 'waiting', readings: [] };

export function getCurrentPressureHPa({ sensorStatus, readings }: BarometerState): number | null {
  return sensorStatus === 'live' ? (readings.at(-1)?.value ?? null) : null;
}
