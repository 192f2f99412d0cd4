import type { Pin } from '../domain/pins/pin';
import type { SqlConnection } from '../platform/SqlDatabase';
import { toIsoTime } from './toIsoTime';

type PinRow = Omit<Pin, 'createdAtMs'> & { createdAt: string };

export function upsertPin(connection: SqlConnection, pin: Pin): Promise<void> {
  return connection.executeStatement(
    `INSERT OR REPLACE INTO pins (id, name, note, icon, lat, lon, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [pin.id, pin.name, pin.note, pin.icon, pin.lat, pin.lon, toIsoTime(pin.createdAtMs)],
  );
}

export function deletePinRow(connection: SqlConnection, pinId: string): Promise<void> {
  return connection.executeStatement('DELETE FROM pins WHERE id = ?', [pinId]);
}

/** The oldest first. */
export async function readPins(connection: SqlConnection): Promise<Pin[]> {
  const rows = await connection.queryRows<PinRow>(
    'SELECT id, name, note, icon, lat, lon, created_at AS createdAt FROM pins ORDER BY created_at',
    [],
  );
  return rows.map(({ createdAt, ...fields }) => ({
    ...fields,
    createdAtMs: Date.parse(createdAt),
  }));
}
