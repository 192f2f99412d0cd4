import initSqlJs, { type Database, type Statement } from 'sql.js';

import type { SqlConnection, SqlDatabase, SqlValue } from '../../src/platform/SqlDatabase';

/** Faster than sql.js's `getAsObject`, which decodes the column names again for each row. */
function createRow(columnNames: string[], values: unknown[]): object {
  const row: Record<string, unknown> = {};
  columnNames.forEach((name, index) => (row[name] = values[index]));
  return row;
}

/** Real SQLite through sql.js, with injectable failures. */
export class InMemorySqlDatabase implements SqlDatabase {
  /** When set, `openConnection` rejects with it, until `deleteDatabase` clears it. */
  openError: Error | null = null;
  /** When set, `executeStatement` rejects with it. */
  writeError: Error | null = null;
  executedStatementCount = 0;
  private database: Database | null = null;

  async openConnection(): Promise<SqlConnection> {
    if (this.openError) throw this.openError;
    const sqlJs = await initSqlJs();
    const database = (this.database ??= new sqlJs.Database());
    const statementsBySql = new Map<string, Statement>();
    return {
      executeScript: async (sql) => {
        database.exec(sql);
      },
      executeStatement: async (sql, parameters) => {
        if (this.writeError) throw this.writeError;
        this.executedStatementCount += 1;
        const statement = statementsBySql.get(sql) ?? database.prepare(sql);
        statementsBySql.set(sql, statement);
        statement.run(parameters);
      },
      queryRows: async <Row>(sql: string, parameters: SqlValue[]) => {
        const [result] = database.exec(sql, parameters);
        return result?.values.map((values) => createRow(result.columns, values) as Row) ?? [];
      },
    };
  }

  async deleteDatabase(): Promise<void> {
    this.database?.close();
    this.database = null;
    this.openError = null;
  }
}
