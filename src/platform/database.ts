export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize access to it. */
export interface DatabaseConnection {
  /** Runs a script of one or more statements without parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters?: readonly SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens the database file `name` in the data directory, creating it when it is missing. */
  open(name: string): Promise<DatabaseConnection>;
  /** Deletes the closed database `name` and its journal files. A missing database is not an error. */
  remove(name: string): Promise<void>;
}
