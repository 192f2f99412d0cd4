import type { PressureReading } from '../domain/barometer/pressure';
import type { SqlConnection } from '../platform/SqlDatabase';
import { toIsoTime } from './toIsoTime';

export function insertPressureReading(
  connection: SqlConnection,
  reading: PressureReading,
): Promise<void> {
  return connection.executeStatement(
    'INSERT OR REPLACE INTO pressure_readings (ts, hpa) VALUES (?, ?)',
    [toIsoTime(reading.timestampMs), reading.value],
  );
}

export function deletePressureReadingsBefore(
  connection: SqlConnection,
  timeMs: number,
): Promise<void> {
  return connection.executeStatement('DELETE FROM pressure_readings WHERE ts < ?', [
    toIsoTime(timeMs),
  ]);
}

/** The readings from `startMs` to `endMs` inclusive, the oldest first. */
export async function readPressureReadings(
  connection: SqlConnection,
  startMs: number,
  endMs: number,
): Promise<PressureReading[]> {
  const rows = await connection.queryRows<{ ts: string; hpa: number }>(
    'SELECT ts, hpa FROM pressure_readings WHERE ts BETWEEN ? AND ? ORDER BY ts',
    [toIsoTime(startMs), toIsoTime(endMs)],
  );
  return rows.map(({ ts, hpa }) => ({ timestampMs: Date.parse(ts), value: hpa }));
}
