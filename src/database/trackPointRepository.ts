import type { TrackPoint } from '../domain/trips/trip';
import type { SqlConnection } from '../platform/SqlDatabase';
import type { Database } from './Database';
import { toIsoTime } from './toIsoTime';

const PAGE_SIZE = 2000;

type TrackPointRow = Omit<TrackPoint, 'timestampMs'> & { ts: string };

/** `pointIndex` counts a trip's points from 0, without gaps. */
export function insertTrackPoint(
  connection: SqlConnection,
  tripId: string,
  pointIndex: number,
  point: TrackPoint,
): Promise<void> {
  return connection.executeStatement(
    `INSERT OR REPLACE INTO track_points (trip_id, point_index, ts, lat, lon, speed_ms,
       heading_deg, accuracy_m, rpm, coolant_c, voltage, fuel_lph)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      tripId,
      pointIndex,
      toIsoTime(point.timestampMs),
      point.lat,
      point.lon,
      point.speedMs,
      point.headingDeg,
      point.accuracyM,
      point.rpm,
      point.coolantC,
      point.voltage,
      point.fuelLph,
    ],
  );
}

async function readPage(
  connection: SqlConnection,
  tripId: string,
  startIndex: number,
): Promise<TrackPoint[]> {
  const rows = await connection.queryRows<TrackPointRow>(
    `SELECT ts, lat, lon, speed_ms AS speedMs, heading_deg AS headingDeg, accuracy_m AS accuracyM,
            rpm, coolant_c AS coolantC, voltage, fuel_lph AS fuelLph
     FROM track_points WHERE trip_id = ? AND point_index >= ? ORDER BY point_index LIMIT ?`,
    [tripId, startIndex, PAGE_SIZE],
  );
  return rows.map((row) => ({
    timestampMs: Date.parse(row.ts),
    lat: row.lat,
    lon: row.lon,
    speedMs: row.speedMs,
    headingDeg: row.headingDeg,
    accuracyM: row.accuracyM,
    rpm: row.rpm,
    coolantC: row.coolantC,
    voltage: row.voltage,
    fuelLph: row.fuelLph,
  }));
}

/** Each page is its own task, so a long trip never holds up the writes of a fault or a recording. */
export async function forEachTrackPage(
  database: Database,
  tripId: string,
  onPage: (points: TrackPoint[]) => void,
): Promise<void> {
  for (let startIndex = 0; ; startIndex += PAGE_SIZE) {
    const points = await database.runTask((connection) => readPage(connection, tripId, startIndex));
    onPage(points);
    if (points.length < PAGE_SIZE) return;
  }
}

export async function readTrackPoints(database: Database, tripId: string): Promise<TrackPoint[]> {
  const allPoints: TrackPoint[] = [];
  await forEachTrackPage(database, tripId, (points) => allPoints.push(...points));
  return allPoints;
}
