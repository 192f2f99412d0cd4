import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import type { SqlConnection, SqlDatabase } from '../SqlDatabase';

const DATABASE_NAME = 'telltale.db';

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}

/** Opens the file once: on Android, handles to one file share a connection that any can close. */
export function createNativeSqlDatabase(): SqlDatabase {
  const runSerially = pLimit(1);
  let openHandle: { database: SQLiteDatabase; connection: SqlConnection } | null = null;

  return {
    openConnection: () =>
      runSerially(async () => {
        if (openHandle === null) {
          const database = await openDatabaseAsync(DATABASE_NAME);
          openHandle = { database, connection: createConnection(database) };
        }
        return openHandle.connection;
      }),
    deleteDatabase: () =>
      runSerially(async () => {
        const database = openHandle?.database;
        openHandle = null;
        // expo-sqlite refuses to delete an open database.
        await database?.closeAsync();
        await deleteDatabaseAsync(DATABASE_NAME);
      }),
  };
}
