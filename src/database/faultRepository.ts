import type { Fault } from '../domain/faults/fault';
import type { SqlConnection } from '../platform/SqlDatabase';
import { toIsoTime } from './toIsoTime';

interface FaultRow extends Pick<Fault, 'id' | 'code' | 'engineInstance' | 'state' | 'peakValue'> {
  firstSeen: string;
  lastSeen: string;
  acknowledgedAt: string | null;
}

export function upsertFault(connection: SqlConnection, fault: Fault): Promise<void> {
  return connection.executeStatement(
    `INSERT OR REPLACE INTO faults
       (id, code, engine_instance, state, first_seen, last_seen, acknowledged_at, peak_value)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      fault.id,
      fault.code,
      fault.engineInstance,
      fault.state,
      toIsoTime(fault.firstSeenMs),
      toIsoTime(fault.lastSeenMs),
      fault.acknowledgedAtMs === null ? null : toIsoTime(fault.acknowledgedAtMs),
      fault.peakValue,
    ],
  );
}

/** The most recently seen first. */
export async function readFaults(connection: SqlConnection): Promise<Fault[]> {
  const rows = await connection.queryRows<FaultRow>(
    `SELECT id, code, engine_instance AS engineInstance, state, first_seen AS firstSeen,
            last_seen AS lastSeen, acknowledged_at AS acknowledgedAt, peak_value AS peakValue
     FROM faults ORDER BY last_seen DESC`,
    [],
  );
  return rows.map(({ firstSeen, lastSeen, acknowledgedAt, ...fields }) => ({
    ...fields,
    firstSeenMs: Date.parse(firstSeen),
    lastSeenMs: Date.parse(lastSeen),
    acknowledgedAtMs: acknowledgedAt === null ? null : Date.parse(acknowledgedAt),
  }));
}
