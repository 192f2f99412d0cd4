import type { Pin, PinFields } from '../../src/domain/pins/pin';
import { ORIGIN, type TestApp } from '../TestApp';

export async function queryRows<Row>(app: TestApp, sql: string): Promise<Row[]> {
  const connection = await app.adapters.sqlDatabase.openConnection();
  return connection.queryRows<Row>(sql, []);
}

export async function countRows(app: TestApp, tableName: string): Promise<number> {
  return (await queryRows(app, `SELECT 1 FROM ${tableName}`)).length;
}

/** Saves a pin at `ORIGIN`, by default named "Reef". Returns its draft. */
export function savePin(app: TestApp, fields: Partial<PinFields> = {}): Pin {
  const pin = app.services.pins.createDraftPin(ORIGIN);
  app.services.pins.savePin(pin, { name: 'Reef', note: '', icon: 'hazard', ...fields });
  return pin;
}

export function getPins(app: TestApp): Pin[] {
  return app.services.stores.pins.getState().pins;
}
