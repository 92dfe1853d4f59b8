export type SqlValue = string | number | null;

/** One open SQLite connection: expo-sqlite on the phone and in the preview, sql.js in tests. */
export interface SqlConnection {
  /** Runs one statement and returns its rows. */
  executeStatement<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
  closeConnection(): Promise<void>;
}
