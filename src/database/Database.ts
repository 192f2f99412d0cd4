import pLimit from 'p-limit';

import type { SqlConnection, SqlDatabase } from '../platform/SqlDatabase';
import { migrateDatabase } from './migrateDatabase';
import { runInTransaction } from './runInTransaction';

const DELETE_ALL_ROWS_SQL = `
  DELETE FROM track_points;
  DELETE FROM trips;
  DELETE FROM pins;
  DELETE FROM faults;
  DELETE FROM pressure_readings;`;

/** Runs tasks on the one connection in call order, so that transactions never overlap. */
export class Database {
  private readonly runExclusively = pLimit(1);
  private connection: SqlConnection | null = null;

  constructor(private readonly sqlDatabase: SqlDatabase) {}

  /** Rejects with `NewerSchemaError` if a later release wrote the file. */
  openDatabase(): Promise<void> {
    return this.runExclusively(async () => {
      this.connection = null;
      const connection = await this.sqlDatabase.openConnection();
      await migrateDatabase(connection);
      await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
      this.connection = connection;
    });
  }

  /** Rejects while the database is not open. */
  runTask<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.runExclusively(() => {
      if (this.connection === null) throw new Error('The database is not open');
      return task(this.connection);
    });
  }

  runTransaction(task: (connection: SqlConnection) => Promise<void>): Promise<void> {
    return this.runTask((connection) => runInTransaction(connection, () => task(connection)));
  }

  /** Deletes every row, and the free pages and log frames that still hold their bytes. */
  async deleteAllRows(): Promise<void> {
    await this.runTransaction((connection) => connection.executeScript(DELETE_ALL_ROWS_SQL));
    await this.runTask((connection) =>
      connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'),
    );
  }

  /** For a file that cannot be read. Call `openDatabase` afterwards. */
  deleteFile(): Promise<void> {
    return this.runExclusively(() => {
      this.connection = null;
      return this.sqlDatabase.deleteDatabase();
    });
  }
}
