import type { SqlConnection } from '../platform/SqlDatabase';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';

export class NewerSchemaError extends Error {}

/** Applies each missing migration in its own transaction. Leaves a newer database untouched. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version', []);
  const userVersion = row?.user_version ?? 0;
  if (userVersion > migrations.length) {
    throw new NewerSchemaError(
      `Unsupported schema version: userVersion=${userVersion}, maximum=${migrations.length}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < userVersion) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${migration}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
