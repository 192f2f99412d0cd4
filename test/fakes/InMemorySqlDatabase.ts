import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlDatabase, SqlValue } from '../../src/platform/SqlDatabase';

/** Real SQLite through sql.js, with injectable failures. */
export class InMemorySqlDatabase implements SqlDatabase {
  /** When set, `openConnection` rejects with it. */
  openError: Error | null = null;
  /** When set, `executeStatement` rejects with it. */
  writeError: Error | null = null;
  executedStatementCount = 0;
  private database: Database | null = null;

  async openConnection(): Promise<SqlConnection> {
    if (this.openError) throw this.openError;
    const sqlJs = await initSqlJs();
    const database = (this.database ??= new sqlJs.Database());
    return {
      executeScript: async (sql) => {
        database.exec(sql);
      },
      executeStatement: async (sql, parameters) => {
        if (this.writeError) throw this.writeError;
        this.executedStatementCount += 1;
        database.run(sql, parameters);
      },
      queryRows: async <Row>(sql: string, parameters: SqlValue[]) => {
        const statement = database.prepare(sql, parameters);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        statement.free();
        return rows;
      },
    };
  }

  async deleteDatabase(): Promise<void> {
    this.database?.close();
    this.database = null;
    this.openError = null;
  }
}
