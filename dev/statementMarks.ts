import type { SqlConnection, SqlValue } from '../src/database/SqlConnection';

export const STATEMENT_MARK_NAME = 'SQL statement';

/** Marks the end of each statement, for the browser's profiler and the screen benchmark. */
export function addStatementMarks(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    executeStatement: <Row>(statement: string, parameters: SqlValue[]) =>
      connection
        .executeStatement<Row>(statement, parameters)
        .finally(() => performance.mark(STATEMENT_MARK_NAME)),
  };
}
