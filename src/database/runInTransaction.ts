import type { SqlConnection } from '../platform/SqlDatabase';

export async function runInTransaction(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  await connection.executeScript('BEGIN');
  try {
    await task();
    await connection.executeScript('COMMIT');
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK fails; `error` is the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
