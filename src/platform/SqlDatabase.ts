export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement, binding `parameters` to its `?` placeholders. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** The app's one SQLite file. */
export interface SqlDatabase {
  /** Every successful call resolves to the same connection, until `deleteDatabase`. */
  openConnection(): Promise<SqlConnection>;
  /** Closes the connection and deletes the file; the recovery for a file that cannot be used. */
  deleteDatabase(): Promise<void>;
}
