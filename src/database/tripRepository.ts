import type { Trip } from '../domain/trips/trip';
import type { SqlConnection } from '../platform/SqlDatabase';
import { toIsoTime } from './toIsoTime';

interface TripRow extends Pick<
  Trip,
  'id' | 'name' | 'state' | 'distanceM' | 'maxSpeedMs' | 'pointCount'
> {
  startedAt: string;
  endedAt: string;
  outlineJson: string;
  hasInterruptionNotice: 0 | 1;
}

/** Not INSERT OR REPLACE: replacing the row would delete the trip's points by cascade. */
export function upsertTrip(connection: SqlConnection, trip: Trip): Promise<void> {
  return connection.executeStatement(
    `INSERT INTO trips (id, name, state, started_at, ended_at, distance_m, max_speed_ms,
                        point_count, outline_json, has_interruption_notice)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, state = excluded.state, ended_at = excluded.ended_at,
       distance_m = excluded.distance_m, max_speed_ms = excluded.max_speed_ms,
       point_count = excluded.point_count, outline_json = excluded.outline_json,
       has_interruption_notice = excluded.has_interruption_notice`,
    [
      trip.id,
      trip.name,
      trip.state,
      toIsoTime(trip.startedAtMs),
      toIsoTime(trip.endedAtMs),
      trip.distanceM,
      trip.maxSpeedMs,
      trip.pointCount,
      JSON.stringify(trip.outline),
      Number(trip.hasInterruptionNotice),
    ],
  );
}

/** Also deletes the trip's points. */
export function deleteTripRow(connection: SqlConnection, tripId: string): Promise<void> {
  return connection.executeStatement('DELETE FROM trips WHERE id = ?', [tripId]);
}

/** The newest first. */
export async function readTrips(connection: SqlConnection): Promise<Trip[]> {
  const rows = await connection.queryRows<TripRow>(
    `SELECT id, name, state, started_at AS startedAt, ended_at AS endedAt, distance_m AS distanceM,
            max_speed_ms AS maxSpeedMs, point_count AS pointCount, outline_json AS outlineJson,
            has_interruption_notice AS hasInterruptionNotice
     FROM trips ORDER BY started_at DESC`,
    [],
  );
  return rows.map(({ startedAt, endedAt, outlineJson, hasInterruptionNotice, ...fields }) => ({
    ...fields,
    startedAtMs: Date.parse(startedAt),
    endedAtMs: Date.parse(endedAt),
    outline: JSON.parse(outlineJson) as Trip['outline'],
    hasInterruptionNotice: hasInterruptionNotice === 1,
  }));
}
